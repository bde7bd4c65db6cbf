"""Storing outgoing messages in the caller's transaction."""

from collections.abc import Collection
from datetime import datetime
from typing import Any, Protocol
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.deliveries.models import Delivery, DeliveryTopic, SendStatus
from roundwell.deliveries.schemas import PushData
from roundwell.organisations.models import Organisation, User


class DeliveryListener(Protocol):
    """Called when an attempt changes a delivery's status, in the transaction that stores it.

    It runs before the delivery row is locked, so it can lock a patient in the order that
    requests do: patient first, delivery second.
    """

    async def __call__(
        self, session: AsyncSession, *, delivery: Delivery, status: SendStatus, now: datetime
    ) -> None: ...


async def enqueue_provider_message(
    session: AsyncSession,
    *,
    topic: DeliveryTopic,
    provider_id: UUID,
    subject_id: UUID,
    payload: dict[str, Any],
    now: datetime,
) -> UUID:
    """Return the delivery's id. Messages with one subject and provider arrive in order."""
    delivery = Delivery(
        topic=topic,
        provider_id=provider_id,
        subject_id=subject_id,
        payload=payload,
        created_at=now,
        next_attempt_at=now,
    )
    session.add(delivery)
    await session.flush()
    return delivery.id


async def enqueue_push(
    session: AsyncSession, *, user_ids: Collection[UUID], data: PushData, now: datetime
) -> None:
    """Skips each user who has no push token or whose organisation has no relay."""
    recipients = await session.exec(
        select(User.id, User.organisation_id)
        .join(Organisation)
        .where(
            col(User.id).in_(user_ids),
            col(User.push_token).is_not(None),
            col(Organisation.push_relay_url).is_not(None),
        )
    )
    session.add_all(
        Delivery(
            topic=DeliveryTopic.PUSH,
            organisation_id=organisation_id,
            subject_id=user_id,
            payload=data.model_dump(mode="json", by_alias=True),
            created_at=now,
            next_attempt_at=now,
        )
        for user_id, organisation_id in recipients
    )


async def enqueue_mail(
    session: AsyncSession,
    *,
    subject_id: UUID,
    recipient: str,
    subject: str,
    body: str,
    now: datetime,
) -> None:
    session.add(
        Delivery(
            topic=DeliveryTopic.MAIL,
            subject_id=subject_id,
            payload={"recipient": recipient, "subject": subject, "body": body},
            created_at=now,
            next_attempt_at=now,
        )
    )


async def retry_deliveries_now(session: AsyncSession, *, subject_id: UUID, now: datetime) -> None:
    """Skip the remaining backoff of a subject's unsent messages."""
    await session.exec(
        update(Delivery)
        .where(col(Delivery.subject_id) == subject_id, col(Delivery.next_attempt_at).is_not(None))
        .values(status=SendStatus.QUEUED, next_attempt_at=now)
    )
