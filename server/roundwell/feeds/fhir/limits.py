"""A dosage's maximums: checked against a schedule, or turned into as-needed limits."""

from bisect import bisect_left
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from itertools import islice, pairwise, takewhile
from math import ceil

from roundwell.feeds.fhir.course import Course
from roundwell.feeds.fhir.datatypes import Quantity
from roundwell.feeds.fhir.dosage_types import Dosage, Repeat
from roundwell.feeds.fhir.dose import Dose
from roundwell.feeds.fhir.errors import ElementError, prefix_errors
from roundwell.feeds.fhir.quantities import Amount, TimeSpan, get_unit_spelling, read_value
from roundwell.feeds.fhir.recurrence import Recurrence
from roundwell.orders.input import MINUTES_PER_DAY
from roundwell.orders.input_vocabulary import find_unit

# Enough doses to hold a whole week of any schedule twice.
SAMPLED_DOSE_COUNT = 2 * 7 * 24


@dataclass(frozen=True)
class FrequencyLimit:
    dose_count: int
    minutes: Decimal


def count_doses_within(maximum: Quantity | None, dose: Dose, expression: str) -> int | None:
    """Return how many of the largest dose fit in `maximum`; None if the units don't convert."""
    if maximum is None:
        return None
    spelling = get_unit_spelling(maximum) or ""
    with prefix_errors(expression):
        amount = Amount(read_value(maximum), find_unit(spelling) or spelling)
    value = amount.convert_to(dose.unit)
    if value is None:
        return None
    if value < dose.largest.value:
        raise ElementError(expression, f"{amount} is below one dose of {dose.largest}")
    return int(value / dose.largest.value)


def read_period_limit(dosage: Dosage, dose: Dose) -> FrequencyLimit | None:
    """Check that one dose fits each maximum, and return maxDosePerPeriod as a number of doses."""
    count_doses_within(dosage.max_dose_per_administration, dose, "maxDosePerAdministration")
    count_doses_within(dosage.max_dose_per_lifetime, dose, "maxDosePerLifetime")
    ratio = dosage.max_dose_per_period
    if ratio is None:
        return None
    if ratio.numerator is None or ratio.denominator is None:
        raise ElementError("maxDosePerPeriod", "needs a numerator and a denominator")
    dose_count = count_doses_within(ratio.numerator, dose, "maxDosePerPeriod.numerator")
    with prefix_errors("maxDosePerPeriod.denominator"):
        span = TimeSpan.from_quantity(ratio.denominator)
    return FrequencyLimit(dose_count, span.minutes) if dose_count else None


def list_sample_doses(recurrence: Recurrence, course: Course) -> list[int]:
    """Return the first doses of the course, in minutes after its start."""
    doses = islice(recurrence.iterate_doses(course.start), SAMPLED_DOSE_COUNT)
    return [
        (dose - course.start) // timedelta(minutes=1)
        for dose in takewhile(lambda dose: dose <= (course.end or datetime.max), doses)  # noqa: DTZ901
    ]


def check_period_limit(limit: FrequencyLimit, recurrence: Recurrence, course: Course) -> None:
    doses = list_sample_doses(recurrence, course)
    for index, minute in enumerate(doses):
        if bisect_left(doses, ceil(minute + limit.minutes)) - index > limit.dose_count:
            raise ElementError("maxDosePerPeriod", "the schedule exceeds this maximum")


def check_duration(repeat: Repeat, recurrence: Recurrence, course: Course) -> None:
    """Refuse a duration that outlasts the next dose: its sender meant the course's length."""
    if not (repeat.duration and repeat.duration_unit):
        return
    duration = TimeSpan(repeat.duration, repeat.duration_unit)
    gaps = (later - earlier for earlier, later in pairwise(list_sample_doses(recurrence, course)))
    if any(duration.minutes > gap for gap in gaps):
        raise ElementError(
            "timing.repeat.duration",
            f"one administration of {duration} would outlast the next dose; "
            "the length of a course belongs in boundsDuration",
        )


def read_timing_limit(repeat: Repeat) -> FrequencyLimit | None:
    """Return the most frequent use that the timing of an as-needed dosage allows."""
    named_time_count = len(repeat.time_of_day or repeat.when)
    dose_count = repeat.frequency_max or repeat.frequency
    period = repeat.period or repeat.period_max
    if period and repeat.period_unit:
        minutes = TimeSpan(period, repeat.period_unit).minutes
        is_daily = minutes == MINUTES_PER_DAY
        return FrequencyLimit(dose_count or (is_daily and named_time_count) or 1, minutes)
    if dose_count and not named_time_count:
        raise ElementError("timing.repeat.period", "is required with frequency")
    return None


def find_min_interval_minutes(limits: list[FrequencyLimit]) -> int | None:
    intervals = (ceil(limit.minutes) for limit in limits if limit.dose_count == 1)
    return max(intervals, default=None)


def find_max_per_24_hours(limits: list[FrequencyLimit]) -> int | None:
    # No day can hold more than a longer period allows.
    counts = (limit.dose_count for limit in limits if limit.minutes >= MINUTES_PER_DAY)
    return min((count for count in counts if count <= MINUTES_PER_DAY), default=None)
