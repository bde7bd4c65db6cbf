"""The column values that one row should have, given its order and the patient's state."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from roundwell.administrations.models import (
    Administration,
    AdministrationStatus,
    CancellationCause,
)
from roundwell.administrations.status import LATE_WINDOW, UNSIGNED_STATUSES, get_signable_from
from roundwell.anticoagulation.advice import get_advised_dose
from roundwell.anticoagulation.models import DosingAdvice
from roundwell.orders.models import DoseSource, Medication, MedicationOrder, OrderStatus
from roundwell.orders.schedule import convert_to_instant, find_next_dose, list_dose_times
from roundwell.patients.models import Absence
from roundwell.rows import ColumnValues, select_differences

MAX_POSTPONEMENT = timedelta(minutes=60)
MIN_POSTPONEMENT = timedelta(minutes=1)
ABSENCE_CAUSES = (CancellationCause.HOSPITAL, CancellationCause.LEAVE)
MEDICATION_COLUMNS = tuple(Medication.model_fields)


@dataclass(frozen=True)
class PatientState:
    now: datetime
    time_zone: ZoneInfo
    is_linked: bool
    generated_through: date | None
    advice: DosingAdvice | None
    absences: Sequence[Absence]

    @property
    def today(self) -> date:
        return self.now.astimezone(self.time_zone).date()

    @property
    def is_newly_linked(self) -> bool:
        return self.is_linked and self.generated_through is None


def copy_medication(order: MedicationOrder) -> ColumnValues:
    return {column: getattr(order, column) for column in MEDICATION_COLUMNS}


def get_medication(order: MedicationOrder, day: date, state: PatientState) -> ColumnValues:
    if order.dose_source is DoseSource.ADVICE:
        return copy_medication(order) | {"dose": get_advised_dose(state.advice, day)}
    return copy_medication(order)


def find_absence_cause(state: PatientState, due_at: datetime) -> CancellationCause | None:
    for absence in state.absences:
        if absence.starts_at <= due_at and (absence.ends_at is None or due_at < absence.ends_at):
            return CancellationCause(absence.kind.value)
    return None


def find_order_cause(
    order: MedicationOrder, day: date, local_time: time | None
) -> CancellationCause | None:
    if order.status is OrderStatus.STOPPED:
        return CancellationCause.ORDER_STOPPED
    if local_time not in list_dose_times(order, day):
        return CancellationCause.SCHEDULE_CHANGED
    return None


def get_cancelled_values(cause: CancellationCause) -> ColumnValues:
    return {"status": AdministrationStatus.CANCELLED, "cancellation_cause": cause}


def get_postpone_until(
    order: MedicationOrder, day: date, local_time: time, time_zone: ZoneInfo
) -> datetime | None:
    due_at = convert_to_instant(day, local_time, time_zone)
    latest = due_at + MAX_POSTPONEMENT
    if next_dose_at := find_next_dose(order, day, local_time, time_zone):
        latest = min(latest, next_dose_at - MIN_POSTPONEMENT)
    return latest if latest > due_at else None


def get_scheduled_values(
    order: MedicationOrder, day: date, local_time: time, state: PatientState
) -> ColumnValues:
    """Return the values of a dose that is due at its scheduled time."""
    medication = get_medication(order, day, state)
    due_at = convert_to_instant(day, local_time, state.time_zone)
    is_before_link = state.is_newly_linked and due_at < state.now
    missed_after = (state.now if is_before_link else due_at) + LATE_WINDOW
    return medication | {
        "scheduled_time": local_time,
        "due_at": due_at,
        "missed_after": None if medication["dose"] == 0 else missed_after,
        "signable_from": get_signable_from(day, due_at, state.time_zone),
        "postpone_until": get_postpone_until(order, day, local_time, state.time_zone),
        "status": AdministrationStatus.DUE,
        "cancellation_cause": None,
        "is_scheduled_before_link": is_before_link,
    }


def collides_with_next_dose(
    order: MedicationOrder, day: date, local_time: time, state: PatientState
) -> bool:
    """Tell whether a dose that moves to this past time would be open together with the next."""
    if state.now <= convert_to_instant(day, local_time, state.time_zone) + LATE_WINDOW:
        return False
    next_dose_at = find_next_dose(order, day, local_time, state.time_zone)
    return next_dose_at is not None and next_dose_at <= state.now + LATE_WINDOW


def get_open_values(
    row: Administration, order: MedicationOrder, paired_time: time | None, state: PatientState
) -> ColumnValues:
    """Return the values of an unsigned row that follows its order: due, postponed or cancelled."""
    day = row.scheduled_date
    if not state.is_linked:
        return get_cancelled_values(CancellationCause.UNLINKED)
    cause = find_order_cause(order, day, paired_time)
    if cause or paired_time is None:
        return get_cancelled_values(cause or CancellationCause.SCHEDULE_CHANGED)

    values = get_scheduled_values(order, day, paired_time, state)
    is_moved = paired_time != row.scheduled_time
    if is_moved and collides_with_next_dose(order, day, paired_time, state):
        return get_cancelled_values(CancellationCause.SCHEDULE_CHANGED)
    if is_moved:
        values |= {"acted_at": None, "acted_by": None, "recorded_at": None}
    elif row.due_at != values["due_at"]:
        values |= {
            "status": AdministrationStatus.POSTPONED,
            "due_at": row.due_at,
            "postpone_until": None,
        }

    if values["dose"] != 0:
        # A dose that becomes due in the past gets the full late window from now.
        has_new_deadline = is_moved or row.missed_after is None or state.is_newly_linked
        new_deadline = max(values["due_at"], state.now) + LATE_WINDOW
        values["missed_after"] = new_deadline if has_new_deadline else row.missed_after
    values["is_scheduled_before_link"] |= row.is_scheduled_before_link
    if is_moved or select_differences(row, get_medication(order, day, state)):
        values["is_changed"] = True
    # The row still follows its order, because the absence can turn out to have ended earlier.
    if cause := find_absence_cause(state, values["due_at"]):
        values |= get_cancelled_values(cause)
    return values


def is_missed_after_return(row: Administration, state: PatientState) -> bool:
    """Tell whether a past row was cancelled for an absence that no longer covers it."""
    return (
        row.cancellation_cause in ABSENCE_CAUSES
        and row.paired_time == row.scheduled_time
        and find_absence_cause(state, row.due_at) is None
        and is_overdue(row, state)
    )


def get_reopened_values(
    row: Administration, order: MedicationOrder, paired_time: time | None, state: PatientState
) -> ColumnValues:
    """Return the values of a cancelled row, which reopens unless its time has passed."""
    if row.has_reports:
        return {}
    if is_missed_after_return(row, state):
        reopened = {"status": AdministrationStatus.DUE, "cancellation_cause": None}
        return reopened | get_overdue_values(row, order, state)
    values = get_open_values(row, order, paired_time, state)
    is_relinked = (
        state.is_newly_linked
        and row.cancellation_cause is CancellationCause.UNLINKED
        and row.scheduled_date >= state.today
    )
    has_passed = state.now > values.get("due_at", row.due_at) + LATE_WINDOW
    return {} if has_passed and not is_relinked else values


def get_overdue_values(
    row: Administration, order: MedicationOrder, state: PatientState
) -> ColumnValues:
    """A missed row keeps its dose and time as the record of what was due."""
    if cause := find_absence_cause(state, row.due_at):
        return get_cancelled_values(cause)
    is_unscheduled = find_order_cause(order, row.scheduled_date, row.scheduled_time) is not None
    differences = select_differences(row, get_medication(order, row.scheduled_date, state))
    return {"is_outdated": is_unscheduled or bool(differences)}


def get_given_values(row: Administration, state: PatientState) -> ColumnValues:
    advised_dose = get_advised_dose(state.advice, row.scheduled_date)
    if row.dose_source is not DoseSource.ADVICE or advised_dose is None:
        return {}
    return {"later_advised_dose": None if advised_dose == row.dose else advised_dose}


def is_overdue(row: Administration, state: PatientState) -> bool:
    if row.missed_after is not None:
        return state.now > row.missed_after
    # A 0 mg dose is never missed, but new advice can't apply to it once its day has passed.
    return row.scheduled_date < state.today and state.now > row.due_at + LATE_WINDOW


def get_expected_values(
    row: Administration, order: MedicationOrder, paired_time: time | None, state: PatientState
) -> ColumnValues:
    if row.status is AdministrationStatus.GIVEN:
        return get_given_values(row, state)
    if row.status is AdministrationStatus.CANCELLED:
        return get_reopened_values(row, order, paired_time, state)
    if row.status not in UNSIGNED_STATUSES:
        return {}
    if is_overdue(row, state):
        return get_overdue_values(row, order, state)
    return get_open_values(row, order, paired_time, state)
