from uuid import uuid4

import pytest

from roundwell.account_requests.models import AccountRequest
from roundwell.auth.models import RateLimitCounter, SignInSession
from roundwell.deliveries.models import Delivery, DeliveryTopic
from roundwell.deliveries.service import enqueue_provider_message
from roundwell.operations.retention import delete_expired_rows

FORM = {"name": "Zoë", "email": "zoe@linden.example", "organisation": "Linden", "team": "North"}


@pytest.fixture
def count_rows_after(run_service, list_rows, clock):
    async def count_rows(model, **duration):
        clock.advance(**duration)
        await run_service(delete_expired_rows, now=clock.now)
        return len(await list_rows(model))

    return count_rows


@pytest.mark.usefixtures("nurse_client")
@pytest.mark.parametrize(("days", "expected_count"), [(7, 1), (8, 0)])
async def test_session_is_kept_for_a_week(count_rows_after, days, expected_count):
    assert await count_rows_after(SignInSession, days=days) == expected_count


async def test_renewal_extends_the_retention_of_a_session(count_rows_after, nurse_client, clock):
    clock.advance(days=7)
    await nurse_client.post("/auth/renew")

    assert await count_rows_after(SignInSession, days=7) == 1


@pytest.mark.parametrize(
    ("model", "hours", "expected_count"),
    [
        (RateLimitCounter, 0.5, 1),
        (RateLimitCounter, 2, 0),
        (AccountRequest, 90 * 24, 1),
        (AccountRequest, 91 * 24, 0),
    ],
)
async def test_rows_of_an_account_request_are_kept_for_their_period(
    count_rows_after, anonymous_client, model, hours, expected_count
):
    await anonymous_client.post("/account-requests", json=FORM)

    assert await count_rows_after(model, hours=hours) == expected_count


@pytest.mark.parametrize(
    ("topic", "status_code", "days", "expected_count"),
    [
        (DeliveryTopic.ANNOUNCEMENT, 200, 30, 1),
        (DeliveryTopic.ANNOUNCEMENT, 200, 31, 0),
        (DeliveryTopic.ANNOUNCEMENT, 503, 31, 1),
        (DeliveryTopic.INR, 200, 31, 1),
    ],
)
async def test_delivery_is_deleted_after_thirty_days_unless_unsent_or_inr(
    count_rows_after,
    run_service,
    send_deliveries,
    provider_endpoints,
    pharmacy,
    clock,
    topic,
    status_code,
    days,
    expected_count,
):
    provider_endpoints["pharmacy"].respond(status_code)
    await run_service(
        enqueue_provider_message,
        topic=topic,
        provider_id=pharmacy.id,
        subject_id=uuid4(),
        payload={},
        now=clock.now,
    )
    await send_deliveries(listeners={})

    assert await count_rows_after(Delivery, days=days) == expected_count


@pytest.mark.usefixtures("checker_client")
async def test_renewal_does_not_extend_another_session(count_rows_after, nurse_client, clock):
    clock.advance(days=7)
    await nurse_client.post("/auth/renew")

    assert await count_rows_after(SignInSession, days=1) == 1
