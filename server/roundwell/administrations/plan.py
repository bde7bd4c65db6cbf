"""The pure part of generation: which rows a patient lacks, and which must change."""

from collections.abc import Iterator, Sequence
from datetime import date, time, timedelta
from uuid import UUID, uuid4

from roundwell.administrations.as_needed_rules import find_as_needed_cause
from roundwell.administrations.expected_values import (
    MEDICATION_COLUMNS,
    PatientState,
    copy_medication,
    find_absence_cause,
    get_cancelled_values,
    get_expected_values,
    get_scheduled_values,
)
from roundwell.administrations.models import (
    Administration,
    AdministrationStatus,
    CancellationCause,
)
from roundwell.administrations.pairing import PreviousDose, pair_doses
from roundwell.administrations.status import LATE_WINDOW, UNSIGNED_STATUSES
from roundwell.orders.models import DoseSource, MedicationOrder, OrderStatus
from roundwell.orders.schedule import ONE_DAY, list_dose_times, parse_schedule
from roundwell.rows import ColumnValues, select_differences

# A change to one of these columns increments `version`, so that a request based on the earlier
# values is refused.
VERSIONED_COLUMNS = frozenset({*MEDICATION_COLUMNS, "status", "due_at"})

PairedTimes = dict[UUID, time | None]


def is_reported_as_given(row: Administration) -> bool:
    return row.status is AdministrationStatus.GIVEN or row.has_reports


def is_removed(row: Administration) -> bool:
    """Tell whether the row is only the trace of a time that left the schedule."""
    is_cancelled = row.status is AdministrationStatus.CANCELLED
    return is_cancelled and row.paired_time is None and not row.has_reports


def pair_day(order: MedicationOrder, rows: Sequence[Administration]) -> PairedTimes:
    """Pair one day's rows with the order's changed schedule."""
    old_times = parse_schedule(order.paired_schedule)
    new_times = parse_schedule(order.schedule)

    doses = []
    for row in rows:
        is_own_time_added = row.scheduled_time in set(new_times) - set(old_times)
        local_time = row.paired_time if not is_own_time_added else None
        if not is_removed(row) and (local_time := local_time or row.scheduled_time):
            doses.append(PreviousDose(local_time, row.id, is_reported_as_given(row)))
    times_with_row = {row.paired_time for row in rows}
    doses += [PreviousDose(old_time) for old_time in old_times if old_time not in times_with_row]

    pairs = pair_doses(doses, new_times)
    removed_row_ids = {row.scheduled_time: row.id for row in rows if is_removed(row)}
    paired_times: PairedTimes = {row.id: None for row in rows}
    for new_time in new_times:
        paired_id = pairs[new_time].administration_id if new_time in pairs else None
        if row_id := paired_id or removed_row_ids.get(new_time):
            paired_times[row_id] = new_time
    return paired_times


def pair_rows(
    orders: Sequence[MedicationOrder], rows: Sequence[Administration], today: date
) -> PairedTimes:
    paired_times = {row.id: row.paired_time for row in rows}
    for order in orders:
        if order.schedule == order.paired_schedule:
            continue
        order_rows = [row for row in rows if row.order_id == order.id and not row.is_as_needed]
        for day in {row.scheduled_date for row in order_rows if row.scheduled_date >= today}:
            paired_times |= pair_day(order, [r for r in order_rows if r.scheduled_date == day])
    return paired_times


def get_prepared_values(
    row: Administration, order: MedicationOrder, state: PatientState
) -> ColumnValues:
    """A prepared as-needed dose is cancelled instead of changed: the nurse prepares a new one."""
    if row.status not in UNSIGNED_STATUSES:
        return {}
    if not state.is_linked:
        return get_cancelled_values(CancellationCause.UNLINKED)
    if cause := find_as_needed_cause(order, row.dose, row.due_at.astimezone(state.time_zone)):
        return get_cancelled_values(cause)
    if select_differences(row, copy_medication(order) | {"dose": row.dose}):
        return get_cancelled_values(CancellationCause.SCHEDULE_CHANGED)
    return {}


def plan_row_changes(
    row: Administration, order: MedicationOrder, paired_time: time | None, state: PatientState
) -> ColumnValues:
    """Return the columns of `row` that must change, which is none when it is up to date."""
    if row.is_as_needed:
        values = get_prepared_values(row, order, state)
    else:
        values = get_expected_values(row, order, paired_time, state) | {"paired_time": paired_time}
    changes = select_differences(row, values)
    if not VERSIONED_COLUMNS.isdisjoint(changes):
        changes["version"] = row.version + 1
    return changes


def list_generation_days(state: PatientState) -> list[date]:
    """Return today and tomorrow, preceded by the days that downtime left out."""
    first_day = state.today
    if state.generated_through is not None:
        first_day = min(first_day, state.generated_through + ONE_DAY)
    day_count = (state.today - first_day).days + 2
    return [first_day + timedelta(days=offset) for offset in range(day_count)]


def is_generated(day: date, state: PatientState) -> bool:
    return state.generated_through is not None and day <= state.generated_through


def plan_day(order: MedicationOrder, day: date, state: PatientState) -> Iterator[ColumnValues]:
    """Yield a new row for each of the order's times on `day`."""
    if order.status is OrderStatus.STOPPED:
        return
    for local_time in list_dose_times(order, day):
        values = get_scheduled_values(order, day, local_time, state)
        if is_generated(day, state) and state.now > values["due_at"] + LATE_WINDOW:
            continue
        if cause := find_absence_cause(state, values["due_at"]):
            values |= get_cancelled_values(cause)
        yield values | {
            "id": uuid4(),
            "order_id": order.id,
            "patient_id": order.patient_id,
            "scheduled_date": day,
            "paired_time": local_time,
        }


def plan_new_rows(
    orders: Sequence[MedicationOrder],
    rows: Sequence[Administration],
    paired_times: PairedTimes,
    state: PatientState,
) -> list[ColumnValues]:
    if not state.is_linked:
        return []
    existing_keys = {(row.order_id, row.scheduled_date, paired_times[row.id]) for row in rows}
    # Advice names one dose a day, so an order that replaces another must not repeat it.
    advice_given_days = {
        row.scheduled_date
        for row in rows
        if row.dose_source is DoseSource.ADVICE and is_reported_as_given(row)
    }
    return [
        new_row
        for order in orders
        for day in list_generation_days(state)
        if order.dose_source is not DoseSource.ADVICE or day not in advice_given_days
        for new_row in plan_day(order, day, state)
        if (order.id, day, new_row["paired_time"]) not in existing_keys
    ]
