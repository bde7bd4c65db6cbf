"""When an order applies, as pure functions of its fields."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from roundwell.orders.models import MedicationOrder, Weekday

ONE_DAY = timedelta(days=1)
WEEKDAYS = list(Weekday)


def convert_to_instant(day: date, local_time: time, time_zone: ZoneInfo) -> datetime:
    """Return the UTC instant of a local time.

    A time that the clocks skip moves forward by the gap; a repeated one is its first occurrence.
    """
    return datetime.combine(day, local_time, time_zone).astimezone(UTC)


def parse_schedule(schedule: list[str]) -> list[time]:
    return [time.fromisoformat(entry) for entry in schedule]


def is_within_period(order: MedicationOrder, day: date, local_time: time) -> bool:
    """Compare with the order's start and end, which are both inclusive."""
    start = (order.start_date, order.start_time or time.min)
    end = (order.end_date or date.max, order.end_time or time.max)
    return start <= (day, local_time) <= end


def is_dosing_day(order: MedicationOrder, day: date) -> bool:
    if order.weekdays and WEEKDAYS[day.weekday()] not in order.weekdays:
        return False
    return (day - order.start_date).days % (order.interval_days or 1) == 0


def list_dose_times(order: MedicationOrder, day: date) -> list[time]:
    """Return the order's local times on `day`, whatever its status."""
    if not is_dosing_day(order, day):
        return []
    times = parse_schedule(order.schedule)
    return [local_time for local_time in times if is_within_period(order, day, local_time)]


def find_next_dose(
    order: MedicationOrder, day: date, local_time: time, time_zone: ZoneInfo
) -> datetime | None:
    """Return the instant of the dose that follows this one on the same or the next day."""
    for next_day in (day, day + ONE_DAY):
        for next_time in list_dose_times(order, next_day):
            if (next_day, next_time) > (day, local_time):
                return convert_to_instant(next_day, next_time, time_zone)
    return None
