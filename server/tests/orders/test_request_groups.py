"""The orders that derive from one FHIR request are replaced together."""

from datetime import timedelta

import pytest

from roundwell.administrations.order_messages import apply_order_message
from roundwell.errors import InvalidFieldError
from roundwell.orders.input import OrderMessage
from roundwell.orders.models import MedicationOrder
from tests.support.rounds import build_message, build_order


@pytest.fixture
def send_request(run_service, pharmacy, clock):
    async def send(*pharmacy_refs, request_ref="R", **fields):
        orders = [build_order(pharmacyRef=ref) for ref in pharmacy_refs]
        await run_service(
            apply_order_message,
            pharmacy_id=pharmacy.id,
            organisation_id=pharmacy.organisation_id,
            message=OrderMessage.model_validate(build_message(*orders, **fields)),
            request_refs={request_ref: pharmacy_refs},
            now=clock.now,
        )

    return send


@pytest.fixture
def get_order_statuses(list_rows):
    async def get_statuses():
        return {order.pharmacy_ref: order.status for order in await list_rows(MedicationOrder)}

    return get_statuses


async def test_later_version_stops_the_order_that_it_dropped(send_request, get_order_statuses):
    await send_request("R#1", "R#2")

    await send_request("R#1")

    assert await get_order_statuses() == {"R#1": "active", "R#2": "stopped"}


async def test_version_without_orders_stops_only_its_own(send_request, get_order_statuses):
    await send_request("R#1")
    await send_request("S#1", request_ref="S")

    await send_request()

    assert await get_order_statuses() == {"R#1": "stopped", "S#1": "active"}


async def test_earlier_version_neither_adds_nor_stops_an_order(
    send_request, get_order_statuses, clock
):
    await send_request("R#1", issued_at=clock.now)

    await send_request("R#2", issued_at=clock.now - timedelta(minutes=1))

    assert await get_order_statuses() == {"R#1": "active"}


async def test_stop_for_another_patient_is_refused(send_request):
    await send_request("R#1")

    with pytest.raises(InvalidFieldError, match="another patient"):
        await send_request(careNumber="C2002")
