"""The pure rules of as-needed doses."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal

from roundwell.administrations.models import CancellationCause
from roundwell.orders.models import MedicationOrder, OrderStatus
from roundwell.orders.schedule import is_within_period

ROLLING_WINDOW = timedelta(hours=24)


def find_as_needed_cause(
    order: MedicationOrder, dose: Decimal | None, local_prepared_at: datetime
) -> CancellationCause | None:
    """Return why the order does not allow this dose, or None if it does."""
    is_in_period = is_within_period(order, local_prepared_at.date(), local_prepared_at.time())
    if order.status is OrderStatus.STOPPED or not is_in_period:
        return CancellationCause.ORDER_STOPPED
    if not order.is_as_needed or order.dose is None or dose is None:
        return CancellationCause.SCHEDULE_CHANGED
    is_in_range = order.dose <= dose <= (order.max_dose or order.dose)
    return None if is_in_range else CancellationCause.SCHEDULE_CHANGED


def get_min_interval(order: MedicationOrder) -> timedelta:
    return timedelta(minutes=order.min_interval_minutes or 0)


def exceeds_limits(
    order: MedicationOrder, acted_at: datetime, other_dose_times: Sequence[datetime]
) -> bool:
    """Judge a dose against earlier and later ones, since offline records arrive out of order."""
    if any(abs(acted_at - other) < get_min_interval(order) for other in other_dose_times):
        return True
    max_count = order.max_administrations_per_24_hours
    if max_count is None:
        return False
    dose_times = [acted_at, *other_dose_times]
    window_starts = [start for start in dose_times if start <= acted_at < start + ROLLING_WINDOW]
    return any(
        sum(start <= dose_time < start + ROLLING_WINDOW for dose_time in dose_times) > max_count
        for start in window_starts
    )
