"""Which stored order each dosage of a later version of a request continues.

A dosage has no id, and its index shifts when another is added or dropped. Matching by index alone
would move the 08:00 order to 18:00, and the evening dose would count as already given.
"""

from collections.abc import Callable, Sequence
from itertools import count

from roundwell.feeds.fhir.orders import MappedRequest, build_pharmacy_ref
from roundwell.orders.input import OrderInput
from roundwell.orders.models import MedicationOrder, OrderStatus

Order = OrderInput | MedicationOrder

# From the closest match to the loosest. An as-needed order is one with an empty schedule.
MATCH_KEYS: tuple[Callable[[Order], object], ...] = (
    lambda order: (order.schedule, order.weekdays, order.start_date),
    lambda order: (order.schedule, order.weekdays),
    lambda order: order.schedule,
    lambda order: bool(order.schedule),
)


def assign_pharmacy_refs(
    request: MappedRequest, stored_orders: Sequence[MedicationOrder]
) -> list[OrderInput]:
    unmatched = sorted(
        (order for order in stored_orders if order.request_ref == request.request_ref),
        key=lambda order: (order.status is OrderStatus.STOPPED, order.start_date, order.schedule),
    )
    used_refs = {order.pharmacy_ref for order in unmatched}
    refs: dict[int, str] = {}
    # Sorted like `unmatched`, so that the earliest dosage continues the earliest order.
    indexed_orders = sorted(
        enumerate(request.orders), key=lambda item: (item[1].start_date, item[1].schedule)
    )
    for get_key in MATCH_KEYS:
        for index, order in indexed_orders:
            matches = [stored for stored in unmatched if get_key(stored) == get_key(order)]
            if matches and index not in refs:
                refs[index] = matches[0].pharmacy_ref
                unmatched.remove(matches[0])
    candidates = (build_pharmacy_ref(request.request_ref, number) for number in count(1))
    new_refs = (ref for ref in candidates if ref not in used_refs)
    return [
        order.model_copy(update={"pharmacy_ref": refs.get(index) or next(new_refs)})
        for index, order in enumerate(request.orders)
    ]
