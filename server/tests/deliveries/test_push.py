import json
from uuid import UUID

import pytest

from roundwell.deliveries.models import Delivery
from roundwell.deliveries.push import PUSH_TEXTS
from roundwell.deliveries.schemas import PushData, PushKind
from roundwell.deliveries.service import enqueue_push

PATIENT_ID = "11111111-1111-4111-8111-111111111111"


@pytest.fixture
def push_to_nurse(run_service, nurse, clock):
    data = PushData(kind=PushKind.ADVICE_RECEIVED, patient_id=UUID(PATIENT_ID))
    return lambda: run_service(enqueue_push, user_ids=[nurse.id], data=data, now=clock.now)


def test_every_kind_has_a_text():
    assert set(PUSH_TEXTS) == set(PushKind)


async def test_relay_receives_the_token_a_fixed_text_and_ids(
    enable_push, nurse, push_to_nurse, send_deliveries, provider_endpoints
):
    await enable_push(nurse)
    await push_to_nurse()

    await send_deliveries()

    assert json.loads(provider_endpoints["relay"].calls.last.request.content) == {
        "token": f"token-{nurse.id}",
        "platform": "android",
        "title": "New dosing advice",
        "body": "Open Roundwell to read it.",
        "data": {"kind": "advice_received", "patientId": PATIENT_ID, "administrationId": None},
    }


async def test_no_push_is_stored_without_a_relay(nurse_client, push_to_nurse, list_rows):
    await nurse_client.put("/me/push-token", json={"token": "phone", "platform": "ios"})

    await push_to_nurse()

    assert await list_rows(Delivery) == []


async def test_no_push_is_stored_for_a_user_without_token(
    enable_push, checker, push_to_nurse, list_rows
):
    await enable_push(checker)

    await push_to_nurse()

    assert await list_rows(Delivery) == []


async def test_waiting_push_is_dropped_after_sign_out(
    enable_push, nurse, nurse_client, push_to_nurse, send_deliveries, provider_endpoints
):
    await enable_push(nurse)
    await push_to_nurse()
    await nurse_client.post("/auth/sign-out")

    await send_deliveries()

    assert provider_endpoints["relay"].call_count == 0


async def test_push_older_than_thirty_minutes_is_dropped(
    enable_push, nurse, push_to_nurse, send_deliveries, provider_endpoints, list_rows, clock
):
    await enable_push(nurse)
    await push_to_nurse()
    clock.advance(minutes=31)

    await send_deliveries()

    [delivery] = await list_rows(Delivery)
    assert (provider_endpoints["relay"].call_count, delivery.next_attempt_at) == (0, None)
