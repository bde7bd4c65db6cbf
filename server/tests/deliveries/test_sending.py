import hashlib
import hmac
import json
from uuid import uuid4

import httpx
import pytest

from roundwell.deliveries.models import Delivery, DeliveryTopic
from roundwell.deliveries.queue import compute_backoff
from roundwell.deliveries.service import retry_deliveries_now
from roundwell.organisations.models import ProviderKind


def list_texts(route):
    return [json.loads(call.request.content)["text"] for call in route.calls]


async def test_message_is_signed_over_timestamp_key_and_body(
    enqueue_message, send_messages, provider_endpoints
):
    delivery_id = await enqueue_message("é")

    await send_messages()

    request = provider_endpoints["pharmacy"].calls.last.request
    content = f'1799650800.{delivery_id}.{{"text": "é"}}'.encode()
    digest = hmac.new(b"pharmacy-signing-secret", content, hashlib.sha256).hexdigest()
    assert request.headers["Roundwell-Timestamp"] == "1799650800"
    assert request.headers["Roundwell-Signature"] == f"sha256={digest}"


async def test_inr_is_sent_as_fhir(enqueue_message, send_messages, provider_endpoints):
    await enqueue_message(topic=DeliveryTopic.INR)

    await send_messages()

    headers = provider_endpoints["pharmacy"].calls.last.request.headers
    assert (headers["Content-Type"], headers["Roundwell-Topic"]) == ("application/fhir+json", "inr")


async def test_sent_message_is_not_sent_again(
    enqueue_message, send_messages, provider_endpoints, clock
):
    await enqueue_message()
    await send_messages()
    clock.advance(days=1)

    await send_messages()

    assert provider_endpoints["pharmacy"].call_count == 1


@pytest.mark.parametrize(
    ("outcome", "expected_error"),
    [
        (httpx.Response(503, text="Maria Visser is unknown"), "HTTP 503"),
        (httpx.Response(307, headers={"Location": "https://relay.test/messages"}), "HTTP 307"),
        (httpx.ConnectError("refused"), "ConnectError"),
        (httpx.ReadTimeout("timed out"), "ReadTimeout"),
    ],
)
async def test_any_outcome_but_2xx_fails_the_attempt(
    enqueue_message, send_messages, provider_endpoints, list_rows, outcome, expected_error
):
    provider_endpoints["pharmacy"].side_effect = [outcome]
    await enqueue_message()

    await send_messages()

    [delivery] = await list_rows(Delivery)
    assert (delivery.status, delivery.last_error) == ("failed", expected_error)


async def test_message_for_a_provider_without_url_stays_scheduled(
    enqueue_message, send_messages, create_provider, organisation, list_rows
):
    provider = await create_provider(organisation, ProviderKind.PHARMACY, "Offline Pharmacy")
    await enqueue_message(provider_id=provider.id)

    await send_messages()

    [delivery] = await list_rows(Delivery)
    assert delivery.status == "failed"
    assert delivery.next_attempt_at.isoformat() == "2027-01-11T07:00:02+00:00"


@pytest.mark.parametrize(("elapsed_seconds", "expected_call_count"), [(1, 1), (2, 2)])
async def test_retry_waits_for_the_backoff(
    enqueue_message, send_messages, provider_endpoints, clock, elapsed_seconds, expected_call_count
):
    provider_endpoints["pharmacy"].respond(503)
    await enqueue_message()
    await send_messages()
    clock.advance(seconds=elapsed_seconds)

    await send_messages()

    assert provider_endpoints["pharmacy"].call_count == expected_call_count


def test_backoff_doubles_up_to_five_minutes():
    seconds = [compute_backoff(count).total_seconds() for count in (1, 2, 3, 8, 9, 100_000)]

    assert seconds == [2, 4, 8, 256, 300, 300]


async def test_requested_retry_is_immediate_and_keeps_the_idempotency_key(
    enqueue_message, send_messages, provider_endpoints, run_service, list_rows, clock
):
    route = provider_endpoints["pharmacy"].respond(503)
    await enqueue_message()
    await send_messages()
    [delivery] = await list_rows(Delivery)

    await run_service(retry_deliveries_now, subject_id=delivery.subject_id, now=clock.now)
    await send_messages()

    keys = [call.request.headers["Idempotency-Key"] for call in route.calls]
    assert keys == [str(delivery.id)] * 2


async def test_failed_message_holds_back_later_ones_about_its_subject(
    enqueue_message, send_messages, provider_endpoints, clock
):
    route = provider_endpoints["pharmacy"].respond(503)
    await enqueue_message("created")
    await enqueue_message("deleted")
    await send_messages()
    route.respond(200)
    clock.advance(seconds=2)

    await send_messages()

    assert list_texts(route) == ["created", "created", "deleted"]


async def test_failed_message_does_not_hold_back_another_provider(
    enqueue_message, send_messages, provider_endpoints, anticoagulation_service
):
    provider_endpoints["pharmacy"].respond(503)
    await enqueue_message("first")
    await enqueue_message("second", provider_id=anticoagulation_service.id)

    await send_messages()

    assert list_texts(provider_endpoints["anticoagulation"]) == ["second"]


async def test_failed_message_does_not_hold_back_another_subject(
    enqueue_message, send_messages, provider_endpoints
):
    route = provider_endpoints["pharmacy"].respond(503)
    await enqueue_message("first")
    await send_messages()
    await enqueue_message("second", subject_id=uuid4())

    await send_messages()

    assert list_texts(route) == ["first", "second"]
