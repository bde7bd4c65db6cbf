"""The deadlines of a dose, and the statuses that follow from them and the clock."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from roundwell.administrations.models import AdministrationStatus
from roundwell.orders.schedule import convert_to_instant

EARLY_WINDOW = timedelta(minutes=60)
LATE_WINDOW = timedelta(minutes=60)
PREPARED_DOSE_LIFETIME = timedelta(hours=2)

UNSIGNED_STATUSES = (AdministrationStatus.DUE, AdministrationStatus.POSTPONED)
SIGNED_STATUSES = (AdministrationStatus.GIVEN, AdministrationStatus.NOT_GIVEN)


def derive_status(
    stored_status: AdministrationStatus,
    *,
    due_at: datetime,
    missed_after: datetime | None,
    is_as_needed: bool,
    now: datetime,
) -> AdministrationStatus:
    if stored_status not in UNSIGNED_STATUSES:
        return stored_status
    if is_as_needed and now >= due_at + PREPARED_DOSE_LIFETIME:
        return AdministrationStatus.CANCELLED
    if missed_after is not None and now > missed_after:
        return AdministrationStatus.MISSED
    return stored_status


def get_signable_from(day: date, due_at: datetime, time_zone: ZoneInfo) -> datetime:
    """A dose can be signed all through its own day, and within the early window before that."""
    return min(convert_to_instant(day, time.min, time_zone), due_at - EARLY_WINDOW)
