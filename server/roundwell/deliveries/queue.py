"""Claiming due deliveries and storing the results of their attempts."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.deliveries.models import Delivery, SendStatus
from roundwell.deliveries.sender import SendFailure

# Longer than an attempt can take. After it, another worker takes over from one that died.
LEASE_DURATION = timedelta(seconds=60)
MAX_BACKOFF_SECONDS = 300
BATCH_SIZE = 8

# A provider, an organisation's push relay, or null for the mail server.
RECIPIENT_ID: ColumnElement[UUID | None] = func.coalesce(
    Delivery.provider_id, Delivery.organisation_id
)
EarlierDelivery = aliased(Delivery)
HAS_UNSENT_PREDECESSOR = exists().where(
    col(EarlierDelivery.subject_id) == Delivery.subject_id,
    col(EarlierDelivery.provider_id) == Delivery.provider_id,
    col(EarlierDelivery.sequence_number) < col(Delivery.sequence_number),
    col(EarlierDelivery.next_attempt_at).is_not(None),
)


def build_due_condition(now: datetime) -> ColumnElement[bool]:
    return and_(
        col(Delivery.next_attempt_at) <= now,
        or_(col(Delivery.leased_until).is_(None), col(Delivery.leased_until) <= now),
        ~HAS_UNSENT_PREDECESSOR,
    )


def compute_backoff(attempt_count: int) -> timedelta:
    return timedelta(seconds=min(2**attempt_count, MAX_BACKOFF_SECONDS))


async def list_due_recipients(session: AsyncSession, *, now: datetime) -> list[UUID | None]:
    return list(await session.exec(select(RECIPIENT_ID).where(build_due_condition(now)).distinct()))


async def claim_deliveries(
    session: AsyncSession, *, recipient_id: UUID | None, now: datetime
) -> list[Delivery]:
    statement = (
        select(Delivery)
        .where(build_due_condition(now), RECIPIENT_ID.is_not_distinct_from(recipient_id))
        # First attempts go before the retries that an outage has left behind.
        .order_by(col(Delivery.attempt_count), col(Delivery.sequence_number))
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    deliveries = list(await session.exec(statement))
    for delivery in deliveries:
        delivery.leased_until = now + LEASE_DURATION
        delivery.attempt_count += 1
    return deliveries


async def store_result(
    session: AsyncSession, *, claimed: Delivery, failure: SendFailure | None, now: datetime
) -> bool:
    """Return False, storing nothing, when another worker has claimed the delivery since."""
    delivery = await session.get_one(Delivery, claimed.id, with_for_update=True)
    if delivery.attempt_count != claimed.attempt_count:
        return False

    delivery.leased_until = None
    delivery.last_error = failure.reason if failure else None
    is_retry_requested = delivery.status != claimed.status
    if failure is None:
        delivery.status = SendStatus.SENT
        delivery.sent_at = now
        delivery.next_attempt_at = None
    elif not is_retry_requested:
        delivery.status = SendStatus.FAILED
        retry_at = now + compute_backoff(delivery.attempt_count)
        delivery.next_attempt_at = None if failure.is_permanent else retry_at
    return True
