from datetime import timedelta

import pytest

from tests.support.rounds import build_message, build_order, get_snapshot


@pytest.fixture
async def patient(create_linked_patient):
    return await create_linked_patient(build_order(), build_order(pharmacyRef="RX-2"))


@pytest.fixture
def send_invalid_orders(pharmacy_client):
    async def send(*pharmacy_refs):
        orders = [build_order(pharmacyRef=ref, dose=-1) for ref in pharmacy_refs]
        response = await pharmacy_client.post("/feed/orders", json=build_message(*orders))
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
