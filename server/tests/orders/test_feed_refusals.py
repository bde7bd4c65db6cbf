import json
from datetime import timedelta

import pytest

from roundwell.orders.models import FeedRefusal
from tests.support.rounds import build_message, build_order, get_snapshot


@pytest.fixture
async def patient(create_linked_patient):
    return await create_linked_patient(build_order(), build_order(pharmacyRef="RX-2"))


@pytest.fixture
def send_invalid_orders(pharmacy_client):
    async def send(*pharmacy_refs, **fields):
        orders = [build_order(pharmacyRef=ref, dose=-1) for ref in pharmacy_refs]
        response = await pharmacy_client.post("/feed/orders", json=build_message(*orders, **fields))
        assert response.status_code == 422

    return send


@pytest.fixture
def list_refusals(patient, nurse_client):
    async def list_snapshot_refusals():
        return (await get_snapshot(nurse_client, patient))["feedRefusals"]

    return list_snapshot_refusals


async def test_team_sees_whom_to_call_about_a_refused_message(send_invalid_orders, list_refusals):
    await send_invalid_orders("RX-1")

    [refusal] = await list_refusals()

    assert refusal["pharmacyName"] == "Canal Pharmacy"
    assert refusal["pharmacyPhone"] == "+31 20 555 0101"


async def test_retried_message_shows_once(send_invalid_orders, list_refusals):
    await send_invalid_orders("RX-1")

    await send_invalid_orders("RX-1")

    assert len(await list_refusals()) == 1


async def test_refusal_stays_while_one_of_its_orders_is_outstanding(
    send_invalid_orders, send_orders, list_refusals
):
    await send_invalid_orders("RX-1", "RX-2")

    await send_orders(build_order())

    assert len(await list_refusals()) == 1


async def test_refusal_is_resolved_once_all_its_orders_are_accepted(
    send_invalid_orders, send_orders, list_refusals
):
    await send_invalid_orders("RX-1", "RX-2")

    await send_orders(build_order())
    await send_orders(build_order(pharmacyRef="RX-2"))

    assert await list_refusals() == []


async def test_superseded_order_resolves_no_refusal(
    send_invalid_orders, send_orders, list_refusals, clock
):
    await send_invalid_orders("RX-1")

    await send_orders(build_order(), issued_at=clock.now - timedelta(days=1))

    assert len(await list_refusals()) == 1


async def test_refusal_that_names_no_order_is_not_resolved_by_another_order(
    pharmacy_client, send_orders, list_refusals
):
    message = build_message(build_order(pharmacyRef=None, status="stopped"))
    await pharmacy_client.post("/feed/orders", json=message)

    await send_orders(build_order(pharmacyRef="RX-2"))

    assert len(await list_refusals()) == 1


async def test_stop_with_a_mistyped_care_number_is_shown_to_the_team_of_the_order(
    pharmacy_client, list_refusals
):
    message = build_message(build_order(status="stopped"), careNumber="C1010")

    await pharmacy_client.post("/feed/orders", json=message)

    assert len(await list_refusals()) == 1


@pytest.mark.parametrize(("accepted_minutes_ago", "expected_count"), [(11, 1), (10, 0)])
async def test_version_issued_before_the_refused_one_resolves_no_refusal(
    send_invalid_orders, send_orders, list_refusals, clock, accepted_minutes_ago, expected_count
):
    clock.advance(hours=1)
    await send_invalid_orders("RX-1", issued_at=clock.now - timedelta(minutes=10))

    await send_orders(build_order(), issued_at=clock.now - timedelta(minutes=accepted_minutes_ago))

    assert len(await list_refusals()) == expected_count


async def test_refusal_of_an_older_version_does_not_replace_that_of_a_later_one(
    send_invalid_orders, send_orders, list_refusals, clock
):
    earlier_issued_at = clock.now
    clock.advance(hours=1)
    await send_invalid_orders("RX-1", issued_at=clock.now)
    await send_invalid_orders("RX-1", issued_at=earlier_issued_at)

    await send_orders(build_order(), issued_at=earlier_issued_at)

    assert len(await list_refusals()) == 1


async def test_refusal_for_a_future_issued_at_is_resolved_by_a_correct_one(
    send_invalid_orders, send_orders, list_refusals, clock
):
    await send_invalid_orders("RX-1", issued_at=clock.now + timedelta(hours=1))

    await send_orders(build_order(), issued_at=clock.now)

    assert await list_refusals() == []


@pytest.mark.parametrize(
    "name", ["Zoë Visser".encode("cp1252"), b"Maria\nVisser"], ids=["windows-1252", "line break"]
)
async def test_message_with_unreadable_text_is_shown_to_the_team(
    pharmacy_client, list_refusals, name
):
    body = json.dumps(build_message(build_order(status="stopped"))).encode()

    await pharmacy_client.post("/feed/orders", content=body.replace(b"Maria Visser", name))

    assert len(await list_refusals()) == 1


async def test_order_from_another_pharmacy_resolves_no_refusal(
    send_invalid_orders, second_pharmacy_client, list_refusals
):
    await send_invalid_orders("RX-1")

    await second_pharmacy_client.post("/feed/orders", json=build_message(build_order()))

    assert len(await list_refusals()) == 1


async def test_equal_reference_at_another_pharmacy_is_not_shown_to_the_team(
    second_pharmacy_client, list_refusals
):
    message = build_message(build_order(dose=-1), careNumber="C2002")

    await second_pharmacy_client.post("/feed/orders", json=message)

    assert await list_refusals() == []


async def test_order_for_another_patient_resolves_no_refusal(
    send_invalid_orders, send_orders, list_refusals
):
    await send_invalid_orders("RX-3")

    await send_orders(build_order(pharmacyRef="RX-3"), careNumber="C2002")

    assert len(await list_refusals()) == 1


async def test_refusal_for_another_patient_of_the_pharmacy_is_not_shown(
    send_orders, send_invalid_orders, list_refusals
):
    await send_orders(careNumber="C3003")

    await send_invalid_orders("RX-3", careNumber="C3003")

    assert await list_refusals() == []


@pytest.mark.usefixtures("patient")
async def test_replaced_refusal_keeps_its_resolution_time(send_invalid_orders, list_rows, clock):
    await send_invalid_orders("RX-1")
    await send_invalid_orders("RX-1")
    replaced_at = clock.now
    clock.advance(minutes=5)

    await send_invalid_orders("RX-1")

    assert len(await list_rows(FeedRefusal, FeedRefusal.resolved_at == replaced_at)) == 1
