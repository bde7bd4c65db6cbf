"""Pairs given doses across the orders of one FHIR request, so that none is offered twice.

A later version of a request can split, merge or succeed its dosages. A time then leaves one order
and appears in another, where it has no row yet.
"""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date, time
from uuid import UUID

from roundwell.administrations.models import Administration
from roundwell.administrations.pairing import PreviousDose, pair_doses
from roundwell.administrations.row_pairing import PairedTimes, is_reported_as_given
from roundwell.orders.models import MedicationOrder, OrderStatus
from roundwell.orders.schedule import is_dosing_day, parse_schedule

# An order's id, a local date and a time in that order's schedule.
DoseKey = tuple[UUID, date, time | None]


def list_retained_times(order: MedicationOrder, day: date) -> list[time]:
    """An order that starts later retains its times: its given doses have not moved elsewhere."""
    has_ended = order.status is OrderStatus.STOPPED or day > (order.end_date or date.max)
    skips_day = day >= order.start_date and not is_dosing_day(order, day)
    return [] if has_ended or skips_day else parse_schedule(order.schedule)


def pair_request_day(
    orders: Sequence[MedicationOrder],
    rows: Sequence[Administration],
    paired_times: PairedTimes,
    day: date,
) -> set[DoseKey]:
    order_ids = {order.id for order in orders}
    row_keys = [
        (row, (row.order_id, day, paired_times[row.id]))
        for row in rows
        if row.order_id in order_ids and row.scheduled_date == day
    ]
    retained_keys = {
        (order.id, day, local_time)
        for order in orders
        for local_time in list_retained_times(order, day)
    }
    moved_doses = [
        PreviousDose(row.scheduled_time, row.id, is_given=True)
        for row, key in row_keys
        if row.scheduled_time and is_reported_as_given(row) and key not in retained_keys
    ]
    keys_without_row = retained_keys - {key for _, key in row_keys}
    pairs = pair_doses(moved_doses, sorted({local_time for _, _, local_time in keys_without_row}))
    return {key for key in keys_without_row if key[2] in pairs}


def iterate_given_keys(
    orders: Sequence[MedicationOrder],
    rows: Sequence[Administration],
    paired_times: PairedTimes,
    days: Sequence[date],
) -> Iterator[DoseKey]:
    """Yield the doses that were already given on another order of the same request."""
    orders_by_request = defaultdict(list)
    for order in orders:
        if order.request_ref is not None:
            orders_by_request[order.pharmacy_id, order.request_ref].append(order)
    for request_orders in orders_by_request.values():
        for day in days:
            yield from pair_request_day(request_orders, rows, paired_times, day)
