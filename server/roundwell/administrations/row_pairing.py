"""Applies the pairing of old and new times to the stored rows of changed orders."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, time
from uuid import UUID

from roundwell.administrations.models import Administration, AdministrationStatus
from roundwell.administrations.pairing import PreviousDose, pair_doses
from roundwell.orders.models import MedicationOrder
from roundwell.orders.schedule import ONE_DAY, parse_schedule

# Administration id -> the time in its order's schedule that it accounts for.
PairedTimes = dict[UUID, time | None]


def is_reported_as_given(row: Administration) -> bool:
    return row.status is AdministrationStatus.GIVEN or row.has_reports


def is_removed(row: Administration) -> bool:
    """Tell whether the row was cancelled because its time left the schedule."""
    is_cancelled = row.status is AdministrationStatus.CANCELLED
    return is_cancelled and row.paired_time is None and not row.has_reports


def list_previous_doses(
    rows: Sequence[Administration], old_times: list[time], new_times: list[time]
) -> list[PreviousDose]:
    doses = []
    for row in rows:
        if row.scheduled_time is None or is_removed(row):
            continue
        # A dose given at 08:00 that stood for 09:00 stands for 08:00 again when that time returns.
        is_own_time_added = row.scheduled_time in new_times and row.scheduled_time not in old_times
        local_time = row.scheduled_time
        if row.paired_time is not None and not is_own_time_added:
            local_time = row.paired_time
        doses.append(PreviousDose(local_time, row.id, is_reported_as_given(row)))
    times_with_row = {row.paired_time for row in rows}
    return doses + [PreviousDose(old) for old in old_times if old not in times_with_row]


def pair_day(order: MedicationOrder, rows: Sequence[Administration]) -> PairedTimes:
    old_times = parse_schedule(order.paired_schedule)
    new_times = parse_schedule(order.schedule)
    pairs = pair_doses(list_previous_doses(rows, old_times, new_times), new_times)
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
    """Pair from yesterday on, because a dose stays open past midnight."""
    changed_orders = {
        order.id: order for order in orders if order.schedule != order.paired_schedule
    }
    days: defaultdict[tuple[UUID, date], list[Administration]] = defaultdict(list)
    for row in rows:
        if row.order_id in changed_orders and row.scheduled_date >= today - ONE_DAY:
            days[row.order_id, row.scheduled_date].append(row)
    paired_times = {row.id: row.paired_time for row in rows}
    for (order_id, _), day_rows in days.items():
        paired_times |= pair_day(changed_orders[order_id], day_rows)
    return paired_times
