import asyncio
from uuid import uuid4

import httpx
import pytest
from sqlmodel import select, text

from roundwell.deliveries import dispatcher as dispatcher_module
from roundwell.deliveries.models import Delivery, DeliveryTopic
from roundwell.deliveries.queue import claim_deliveries
from roundwell.deliveries.service import retry_deliveries_now
from tests.support.servers import wait_until


class BlockedEndpoint:
    """Answers only once it is released."""

    def __init__(self, route, status_code):
        self.called = asyncio.Event()
        self.released = asyncio.Event()
        self.status_code = status_code
        route.side_effect = self.answer

    async def answer(self, _request):
        self.called.set()
        await self.released.wait()
        return httpx.Response(self.status_code)


@pytest.fixture
def statuses():
    return []


@pytest.fixture
def listeners(statuses):
    async def record_status(_session, *, status, **_arguments):
        statuses.append(status)

    return {DeliveryTopic.ANNOUNCEMENT: record_status}


@pytest.fixture
def start_blocked_attempt(create_dispatcher, provider_endpoints, listeners):
    async def start(status_code=200):
        endpoint = BlockedEndpoint(provider_endpoints["pharmacy"], status_code)
        dispatcher = create_dispatcher(listeners)
        await dispatcher.start_due_deliveries()
        await asyncio.wait_for(endpoint.called.wait(), 30)
        return dispatcher, endpoint

    return start


async def test_concurrent_workers_send_each_message_once(
    enqueue_message, send_messages, provider_endpoints
):
    delivery_ids = [str(await enqueue_message(subject_id=uuid4())) for _ in range(30)]

    await asyncio.gather(send_messages(), send_messages(), send_messages())

    calls = provider_endpoints["pharmacy"].calls
    assert sorted(call.request.headers["Idempotency-Key"] for call in calls) == sorted(delivery_ids)


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(59, "queued"), (60, "sent")])
async def test_message_of_a_dead_worker_is_sent_after_its_lease(
    enqueue_message,
    send_messages,
    run_service,
    list_rows,
    pharmacy,
    clock,
    elapsed_seconds,
    expected_status,
):
    await enqueue_message()
    await run_service(claim_deliveries, recipient_id=pharmacy.id, now=clock.now)
    clock.advance(seconds=elapsed_seconds)

    await send_messages()

    assert [delivery.status for delivery in await list_rows(Delivery)] == [expected_status]


async def test_slow_recipient_does_not_delay_another(
    enqueue_message, start_blocked_attempt, anticoagulation_service, list_rows
):
    await enqueue_message()
    dispatcher, endpoint = await start_blocked_attempt()
    other_id = await enqueue_message(provider_id=anticoagulation_service.id)

    await dispatcher.start_due_deliveries()
    await wait_until(lambda: list_rows(Delivery, Delivery.status == "sent"))

    sent = await list_rows(Delivery, Delivery.status == "sent")
    endpoint.released.set()
    await dispatcher.wait_until_idle()
    assert [delivery.id for delivery in sent] == [other_id]


async def test_no_connection_is_held_while_a_recipient_is_called(
    enqueue_message, start_blocked_attempt, app
):
    await enqueue_message()

    dispatcher, endpoint = await start_blocked_attempt()

    connection_count = app.state.engine.pool.checkedout()
    endpoint.released.set()
    await dispatcher.wait_until_idle()
    assert connection_count == 0


async def test_stop_finishes_the_attempt_in_progress_and_starts_no_other(
    enqueue_message, start_blocked_attempt, list_rows
):
    first_id = await enqueue_message("first")
    second_id = await enqueue_message("second")
    dispatcher, endpoint = await start_blocked_attempt()

    endpoint.released.set()
    await dispatcher.stop()

    statuses = {delivery.id: delivery.status for delivery in await list_rows(Delivery)}
    assert statuses == {first_id: "sent", second_id: "queued"}


async def test_late_failure_does_not_replace_the_result_of_another_worker(
    enqueue_message, start_blocked_attempt, send_messages, provider_endpoints, list_rows, clock
):
    await enqueue_message()
    dispatcher, endpoint = await start_blocked_attempt(503)
    clock.advance(seconds=60)
    provider_endpoints["pharmacy"].side_effect = [httpx.Response(200)]
    await send_messages()

    endpoint.released.set()
    await dispatcher.wait_until_idle()

    assert [delivery.status for delivery in await list_rows(Delivery)] == ["sent"]


async def test_retry_requested_during_a_failing_attempt_is_made_and_reported(
    enqueue_message,
    start_blocked_attempt,
    send_messages,
    provider_endpoints,
    run_service,
    list_rows,
    statuses,
    clock,
):
    provider_endpoints["pharmacy"].respond(503)
    await enqueue_message()
    await send_messages()
    [delivery] = await list_rows(Delivery)
    clock.advance(seconds=2)
    dispatcher, endpoint = await start_blocked_attempt(503)

    await run_service(retry_deliveries_now, subject_id=delivery.subject_id, now=clock.now)
    endpoint.released.set()
    await dispatcher.wait_until_idle()

    assert provider_endpoints["pharmacy"].call_count == 3
    assert statuses == ["failed"]


async def test_listener_is_called_only_when_the_status_changes(
    enqueue_message, send_deliveries, provider_endpoints, listeners, statuses, clock
):
    provider_endpoints["pharmacy"].side_effect = map(httpx.Response, (503, 503, 200))
    await enqueue_message()

    for _ in range(3):
        await send_deliveries(listeners=listeners)
        clock.advance(minutes=1)

    assert statuses == ["failed", "sent"]


async def test_listener_runs_before_the_delivery_row_is_locked(
    enqueue_message, send_deliveries, session_factory
):
    unlocked_ids = []

    async def list_unlocked_deliveries(_session, **_arguments):
        async with session_factory() as other_session:
            statement = select(Delivery.id).with_for_update(skip_locked=True)
            unlocked_ids.extend(await other_session.exec(statement))

    delivery_id = await enqueue_message()

    await send_deliveries(listeners={DeliveryTopic.ANNOUNCEMENT: list_unlocked_deliveries})

    assert unlocked_ids == [delivery_id]


async def test_result_is_not_stored_when_its_listener_fails(
    enqueue_message, send_deliveries, list_rows
):
    async def raise_error(_session, **_arguments):
        raise RuntimeError

    await enqueue_message()

    await send_deliveries(listeners={DeliveryTopic.ANNOUNCEMENT: raise_error})

    assert [delivery.status for delivery in await list_rows(Delivery)] == ["queued"]


async def test_message_is_not_sent_again_after_a_lost_database_connection(
    enqueue_message, send_deliveries, send_messages, provider_endpoints, clock, monkeypatch
):
    monkeypatch.setattr(dispatcher_module, "RECORD_RETRY_DELAY_SECONDS", 0)
    statements = iter(["SELECT pg_terminate_backend(pg_backend_pid())", "SELECT 1"])

    async def lose_connection_once(session, **_arguments):
        await session.exec(text(next(statements)))

    await enqueue_message()
    await send_deliveries(listeners={DeliveryTopic.ANNOUNCEMENT: lose_connection_once})
    clock.advance(minutes=2)

    await send_messages()

    assert provider_endpoints["pharmacy"].call_count == 1


async def test_retry_keeps_the_backoff_of_another_subject(
    enqueue_message, send_messages, provider_endpoints, run_service, clock
):
    provider_endpoints["pharmacy"].respond(503)
    await enqueue_message()
    await send_messages()

    await run_service(retry_deliveries_now, subject_id=uuid4(), now=clock.now)
    await send_messages()

    assert provider_endpoints["pharmacy"].call_count == 1


async def test_failed_message_does_not_delay_one_about_another_subject(
    enqueue_message, send_messages, provider_endpoints, list_rows
):
    provider_endpoints["pharmacy"].respond(503)
    await enqueue_message()
    await send_messages()
    provider_endpoints["pharmacy"].respond(200)
    other_id = await enqueue_message(subject_id=uuid4())

    await send_messages()

    sent = await list_rows(Delivery, Delivery.status == "sent")
    assert [delivery.id for delivery in sent] == [other_id]


async def test_claim_holds_no_message_for_another_recipient(
    enqueue_message, run_service, pharmacy, anticoagulation_service, clock
):
    pharmacy_message_id = await enqueue_message()
    await enqueue_message(provider_id=anticoagulation_service.id)

    claimed = await run_service(claim_deliveries, recipient_id=pharmacy.id, now=clock.now)

    assert [delivery.id for delivery in claimed] == [pharmacy_message_id]
