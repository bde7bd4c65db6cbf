"""The times and days of a scheduled dosage."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from decimal import Decimal
from itertools import count, pairwise

from roundwell.feeds.fhir.dosage_types import Repeat
from roundwell.feeds.fhir.errors import ElementError
from roundwell.feeds.fhir.event_timing import get_round_minute, list_event_minutes
from roundwell.feeds.fhir.quantities import TimeSpan
from roundwell.feeds.fhir.timing import get_period
from roundwell.orders.input import MAX_INTERVAL_DAYS, MINUTES_PER_DAY
from roundwell.orders.models import Weekday
from roundwell.orders.schedule import WEEKDAYS
from roundwell.organisations.round_times import RoundName, RoundTimes

ONE_DAY = TimeSpan(Decimal(1), "d")
ONE_WEEK = TimeSpan(Decimal(1), "wk")
ROUNDS_BY_FREQUENCY = {
    1: (RoundName.MORNING,),
    2: (RoundName.MORNING, RoundName.EVENING),
    3: (RoundName.MORNING, RoundName.AFTERNOON, RoundName.BEDTIME),
    4: (RoundName.MORNING, RoundName.NOON, RoundName.EVENING, RoundName.BEDTIME),
}


@dataclass(frozen=True)
class Recurrence:
    times: tuple[time, ...]
    # Empty for every day of the week.
    weekdays: tuple[Weekday, ...]
    # Counted from the start date. Above 1 with a weekday, the start date is that weekday.
    interval_days: int

    def iterate_doses(self, start: datetime) -> Iterator[datetime]:
        """Yield the local time of each dose from `start` on, without end."""
        for day_offset in count(step=self.interval_days):
            day = start.date() + timedelta(days=day_offset)
            if not self.weekdays or WEEKDAYS[day.weekday()] in self.weekdays:
                doses = (datetime.combine(day, dose_time) for dose_time in self.times)
                yield from (dose for dose in doses if dose >= start)


def read_recurrence(repeat: Repeat, round_times: RoundTimes) -> Recurrence:
    refuse_ranges(repeat)
    weekdays = tuple(weekday for weekday in Weekday if weekday in repeat.day_of_week)
    period = get_period(repeat) or infer_period(repeat)
    if period.minutes < MINUTES_PER_DAY:
        interval_days = 1
        minutes = list_evenly_spaced_minutes(repeat, period, round_times)
    else:
        interval_days, doses_per_day = read_day_pattern(repeat, period, len(weekdays))
        minutes = list_daily_minutes(repeat, doses_per_day, round_times)
    if len(set(minutes)) < len(minutes):
        raise ElementError("timeOfDay" if repeat.time_of_day else "when", "two doses share a time")
    times = tuple(time(*divmod(minute, 60)) for minute in sorted(minutes))
    return Recurrence(times, weekdays, interval_days)


def refuse_ranges(repeat: Repeat) -> None:
    ranges = {
        "frequencyMax": (repeat.frequency, repeat.frequency_max),
        "periodMax": (repeat.period, repeat.period_max),
        "countMax": (repeat.count, repeat.count_max),
    }
    for name, (minimum, maximum) in ranges.items():
        if maximum not in (None, minimum):
            raise ElementError(name, "a scheduled dosage must be exact; a range needs asNeeded")


def infer_period(repeat: Repeat) -> TimeSpan:
    """Return the period that named times or weekdays imply."""
    if repeat.day_of_week and repeat.period_unit == "wk":
        return ONE_WEEK
    if repeat.has_named_times and repeat.period_unit in (None, "d"):
        return ONE_DAY
    if repeat.day_of_week and repeat.period_unit is None and repeat.frequency in (None, 1):
        return ONE_DAY
    raise ElementError(
        "period" if repeat.frequency or repeat.period_unit else "",
        "needs period with periodUnit, timeOfDay, when, dayOfWeek or a standard timing.code",
    )


def read_day_pattern(
    repeat: Repeat, period: TimeSpan, weekday_count: int
) -> tuple[int, int | None]:
    """Return the days between dose days, and the doses on such a day if `frequency` gives them."""
    days, remainder = divmod(period.minutes, MINUTES_PER_DAY)
    if remainder or days > MAX_INTERVAL_DAYS:
        raise ElementError(
            "period", f"must be 1 to {MAX_INTERVAL_DAYS} whole days or divide a day, got {period}"
        )
    if days == 1:
        return 1, repeat.frequency
    if weekday_count and (days % 7 or (days > 7 and weekday_count > 1)):
        raise ElementError("dayOfWeek", f"does not fit a period of {period}")
    interval_days = 1 if weekday_count and days == 7 else int(days)
    if repeat.frequency is None:
        return interval_days, None
    doses_per_day, surplus = divmod(repeat.frequency, weekday_count or 1)
    named_time_count = len(repeat.time_of_day or repeat.when)
    is_weekly_without_days = days % 7 == 0 and not weekday_count
    if surplus or (
        doses_per_day > 1 and (doses_per_day != named_time_count or is_weekly_without_days)
    ):
        raise ElementError(
            "frequency" if weekday_count else "dayOfWeek",
            f"{repeat.frequency} per {period} needs dayOfWeek and times that add up to it",
        )
    return interval_days, doses_per_day


def list_named_minutes(
    repeat: Repeat, doses_per_day: int | None, round_times: RoundTimes
) -> list[int]:
    times = map(time.fromisoformat, repeat.time_of_day)
    minutes = [dose_time.hour * 60 + dose_time.minute for dose_time in times]
    minutes += list_event_minutes(repeat, doses_per_day, round_times)
    if minutes and doses_per_day not in (None, len(minutes)):
        raise ElementError(
            "frequency",
            f"frequency and period give {doses_per_day} a day, but {len(minutes)} times are named",
        )
    return minutes


def list_daily_minutes(
    repeat: Repeat, doses_per_day: int | None, round_times: RoundTimes
) -> list[int]:
    if minutes := list_named_minutes(repeat, doses_per_day, round_times):
        return minutes
    rounds = ROUNDS_BY_FREQUENCY.get(doses_per_day or 1)
    if rounds is None:
        raise ElementError(
            "frequency", f"{doses_per_day} times a day has no standard round times; add timeOfDay"
        )
    return [get_round_minute(round_times, name) for name in rounds]


def list_evenly_spaced_minutes(
    repeat: Repeat, period: TimeSpan, round_times: RoundTimes
) -> list[int]:
    if period.minutes % 60 or MINUTES_PER_DAY % period.minutes:
        raise ElementError("period", f"must be whole hours that divide 24, got {period}")
    if repeat.frequency not in (None, 1):
        raise ElementError("frequency", f"must be 1 with a period of {period}")
    step = int(period.minutes)
    if minutes := list_named_minutes(repeat, MINUTES_PER_DAY // step, round_times):
        if any(later - earlier != step for earlier, later in pairwise(sorted(minutes))):
            raise ElementError("period", f"the named times are not {period} apart")
        return minutes
    first_minute = get_round_minute(round_times, RoundName.MORNING) % step
    return list(range(first_minute, MINUTES_PER_DAY, step))
