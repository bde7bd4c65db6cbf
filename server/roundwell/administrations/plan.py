"""The pure part of generation: which rows a patient lacks, and which must change."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, time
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
from roundwell.administrations.models import Administration, CancellationCause
from roundwell.administrations.request_pairing import iterate_given_keys
from roundwell.administrations.row_pairing import is_reported_as_given, pair_rows
from roundwell.administrations.status import LATE_WINDOW, UNSIGNED_STATUSES
from roundwell.orders.models import DoseSource, MedicationOrder, OrderStatus
from roundwell.orders.schedule import ONE_DAY, list_dose_times
from roundwell.rows import ColumnValues, select_differences

# A change to one of these columns increments `version`, so that a request based on the earlier
# values is refused.
VERSIONED_COLUMNS = frozenset({*MEDICATION_COLUMNS, "status", "due_at"})


@dataclass(frozen=True)
class Plan:
    new_rows: list[ColumnValues]
    # Administration id -> the columns that must change, which are none when it is up to date.
    changes: dict[UUID, ColumnValues]
    generated_through: date | None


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


def list_advice_given_days(rows: Sequence[Administration]) -> set[date]:
    """Advice names one dose a day, so an order that replaces another must not repeat it."""
    advised_rows = (row for row in rows if row.dose_source is DoseSource.ADVICE)
    return {row.scheduled_date for row in advised_rows if is_reported_as_given(row)}


def plan_row_changes(
    row: Administration,
    order: MedicationOrder,
    state: PatientState,
    *,
    paired_time: time | None,
    advice_given_days: set[date],
) -> ColumnValues:
    if row.is_as_needed:
        values = get_prepared_values(row, order, state)
    else:
        values = get_expected_values(row, order, paired_time, state)
        is_repeat = (
            order.dose_source is DoseSource.ADVICE and row.scheduled_date in advice_given_days
        )
        if is_repeat and values.get("status") in UNSIGNED_STATUSES and not row.has_reports:
            values = get_cancelled_values(CancellationCause.SCHEDULE_CHANGED)
        values["paired_time"] = paired_time
    changes = select_differences(row, values)
    if not VERSIONED_COLUMNS.isdisjoint(changes):
        changes["version"] = row.version + 1
    return changes


def list_generation_days(state: PatientState, rows: Sequence[Administration] = ()) -> list[date]:
    """Return today and tomorrow, preceded by the days that downtime left out.

    Around midnight, a process whose clock is ahead may have generated a later day. That day is
    included, so that it follows changes and is never generated a second time.
    """
    generated_through = state.generated_through or state.today
    first_day = min(state.today, generated_through + ONE_DAY)
    last_day = max(state.today + ONE_DAY, generated_through, *(row.scheduled_date for row in rows))
    return [first_day + offset * ONE_DAY for offset in range((last_day - first_day).days + 1)]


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


def plan_administrations(
    orders: Sequence[MedicationOrder], rows: Sequence[Administration], state: PatientState
) -> Plan:
    paired_times = pair_rows(orders, rows, state.today)
    advice_given_days = list_advice_given_days(rows)
    orders_by_id = {order.id: order for order in orders}
    changes = {
        row.id: plan_row_changes(
            row,
            orders_by_id[row.order_id],
            state,
            paired_time=paired_times[row.id],
            advice_given_days=advice_given_days,
        )
        for row in rows
    }
    if not state.is_linked:
        return Plan(new_rows=[], changes=changes, generated_through=None)

    days = list_generation_days(state, rows)
    existing_keys = {(row.order_id, row.scheduled_date, paired_times[row.id]) for row in rows}
    existing_keys.update(iterate_given_keys(orders, rows, paired_times, days))
    new_rows = [
        new_row
        for order in orders
        for day in days
        if order.dose_source is not DoseSource.ADVICE or day not in advice_given_days
        for new_row in plan_day(order, day, state)
        if (order.id, day, new_row["paired_time"]) not in existing_keys
    ]
    return Plan(new_rows=new_rows, changes=changes, generated_through=days[-1])
