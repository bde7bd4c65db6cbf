"""When a dosage starts and ends. All datetimes here are naive local times in whole minutes."""

from calendar import monthrange
from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta
from itertools import islice
from zoneinfo import ZoneInfo

from roundwell.feeds.fhir.datatypes import Period, Quantity
from roundwell.feeds.fhir.dosage_types import Repeat
from roundwell.feeds.fhir.errors import ElementError, prefix_errors
from roundwell.feeds.fhir.quantities import TimeSpan
from roundwell.feeds.fhir.recurrence import Recurrence
from roundwell.orders.input import MINUTES_PER_DAY

ONE_MINUTE = timedelta(minutes=1)
LAST_MINUTE = time(23, 59)
MAX_COURSE_DAYS = 36_500


@dataclass(frozen=True)
class Course:
    """Both bounds are inclusive."""

    start: datetime
    end: datetime | None

    def overlaps(self, other: "Course") -> bool:
        latest_start = max(self.start, other.start)
        return all(end is None or end >= latest_start for end in (self.end, other.end))


@dataclass(frozen=True)
class CourseDefaults:
    """What applies to a dosage that has no boundsPeriod of its own."""

    time_zone: ZoneInfo
    received_on: date
    authored_on: date | datetime | None
    # From the request's period extension, or the end of the previous step.
    start: datetime | None = None
    end: datetime | None = None


def convert_start(value: date | datetime | None, time_zone: ZoneInfo) -> datetime | None:
    if not isinstance(value, datetime):
        return datetime.combine(value, time.min) if value else None
    local = value.astimezone(time_zone).replace(tzinfo=None)
    minute = local.replace(second=0, microsecond=0)
    return minute if minute == local else minute + ONE_MINUTE


def convert_end(value: date | datetime | None, time_zone: ZoneInfo) -> datetime | None:
    if not isinstance(value, datetime):
        return datetime.combine(value, LAST_MINUTE) if value else None
    return value.astimezone(time_zone).replace(tzinfo=None, second=0, microsecond=0)


def read_period(
    period: Period | None, time_zone: ZoneInfo
) -> tuple[datetime | None, datetime | None]:
    if period is None:
        return None, None
    if period.extension:
        raise ElementError("extension", "is not supported on a period; send start and end")
    return convert_start(period.start, time_zone), convert_end(period.end, time_zone)


def read_course(repeat: Repeat, recurrence: Recurrence | None, defaults: CourseDefaults) -> Course:
    """Return the course of a scheduled dosage, or of an as-needed one without `recurrence`."""
    if repeat.bounds_range:
        raise ElementError("boundsRange", "the length of a course must be exact")
    if repeat.bounds_period and repeat.bounds_duration:
        raise ElementError("boundsDuration", "must not be combined with boundsPeriod")
    with prefix_errors("boundsPeriod"):
        own_start, own_end = read_period(repeat.bounds_period, defaults.time_zone)
    start = choose_start(repeat, recurrence, own_start or defaults.start, defaults)
    ends = [own_end, defaults.end]
    if repeat.bounds_duration:
        with prefix_errors("boundsDuration"):
            ends.append(add_duration(start, repeat.bounds_duration) - ONE_MINUTE)
    if recurrence:
        start = anchor_start(recurrence, start)
        ends.append(find_last_dose(recurrence, start, repeat.count) if repeat.count else None)
    end = min(filter(None, ends), default=None)
    if end and end < start:
        raise ElementError("boundsPeriod", f"ends before its start, {start:%Y-%m-%d %H:%M}")
    return Course(start, end)


def choose_start(
    repeat: Repeat, recurrence: Recurrence | None, start: datetime | None, defaults: CourseDefaults
) -> datetime:
    if start:
        return start
    skips_days = recurrence is not None and recurrence.interval_days > 1
    if skips_days and not repeat.day_of_week:
        raise ElementError(
            "boundsPeriod.start", "is required to tell on which days a dose every N days falls"
        )
    if authored_at := convert_start(defaults.authored_on, defaults.time_zone):
        return authored_at
    # The day of receipt changes when a message is sent again, so nothing is counted from it.
    if skips_days or repeat.bounds_duration or (recurrence and repeat.count):
        raise ElementError(
            "boundsDuration" if repeat.bounds_duration else "boundsPeriod.start",
            "a counted course needs boundsPeriod.start or MedicationRequest.authoredOn",
        )
    return datetime.combine(defaults.received_on, time.min)


def anchor_start(recurrence: Recurrence, start: datetime) -> datetime:
    """Return a start whose date is a dose day, because an interval is counted from that date."""
    if recurrence.interval_days == 1:
        return start
    if recurrence.weekdays:
        first_dose = next(replace(recurrence, interval_days=1).iterate_doses(start))
        return max(start, datetime.combine(first_dose.date(), time.min))
    if start.time() > recurrence.times[-1]:
        raise ElementError(
            "boundsPeriod.start",
            f"{start:%Y-%m-%d %H:%M} is after that day's dose at {recurrence.times[-1]:%H:%M}, so "
            "the first dose day is ambiguous; send the date of the first dose",
        )
    return start


def find_last_dose(recurrence: Recurrence, start: datetime, dose_count: int) -> datetime:
    if dose_count * recurrence.interval_days > MAX_COURSE_DAYS:
        raise ElementError("count", f"the course must not exceed {MAX_COURSE_DAYS} days")
    return next(islice(recurrence.iterate_doses(start), dose_count - 1, None))


def add_duration(start: datetime, duration: Quantity) -> datetime:
    span = TimeSpan.from_quantity(duration)
    if span.minutes > MAX_COURSE_DAYS * MINUTES_PER_DAY:
        raise ElementError("value", f"the course must not exceed {MAX_COURSE_DAYS} days")
    if (span.months or span.minutes) % 1:
        raise ElementError("value", f"must be whole months or minutes, got {span}")
    if span.months is None:
        return start + timedelta(minutes=int(span.minutes))
    year, month_index = divmod(start.year * 12 + start.month - 1 + int(span.months), 12)
    day = min(start.day, monthrange(year, month_index + 1)[1])
    return start.replace(year=year, month=month_index + 1, day=day)
