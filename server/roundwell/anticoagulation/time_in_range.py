"""Time in therapeutic range by linear interpolation (Rosendaal et al., 1993)."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal
from itertools import pairwise

MAX_GAP = timedelta(days=56)


def calculate_time_in_range(
    values: Iterable[tuple[datetime, Decimal]], *, target_min: Decimal, target_max: Decimal
) -> int | None:
    """Return the rounded percentage, or None when no two values are within `MAX_GAP`."""
    total_seconds = seconds_in_range = Decimal(0)
    for (start, start_value), (end, end_value) in pairwise(sorted(values)):
        if end - start > MAX_GAP:
            continue
        seconds = Decimal((end - start).total_seconds())
        total_seconds += seconds
        seconds_in_range += seconds * calculate_fraction_in_range(
            start_value, end_value, target_min=target_min, target_max=target_max
        )
    if total_seconds == 0:
        return None
    return int((100 * seconds_in_range / total_seconds).to_integral_value(ROUND_HALF_UP))


def calculate_fraction_in_range(
    start_value: Decimal, end_value: Decimal, *, target_min: Decimal, target_max: Decimal
) -> Decimal:
    low, high = sorted((start_value, end_value))
    if low == high:
        return Decimal(1 if target_min <= low <= target_max else 0)
    overlap = min(high, target_max) - max(low, target_min)
    return max(overlap, Decimal(0)) / (high - low)
