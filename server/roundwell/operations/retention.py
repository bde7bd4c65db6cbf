"""Deletes rows whose retention period has ended. Care records and the audit trail are kept."""

from datetime import datetime, timedelta

from sqlmodel import col, delete, func
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.account_requests.models import AccountRequest
from roundwell.auth.models import RateLimitCounter, SignInSession
from roundwell.deliveries.models import Delivery, DeliveryTopic

SESSION_RETENTION = timedelta(days=7)
DELIVERY_RETENTION = timedelta(days=30)
ACCOUNT_REQUEST_RETENTION = timedelta(days=90)


async def delete_expired_rows(session: AsyncSession, *, now: datetime) -> None:
    for statement in (
        delete(RateLimitCounter).where(col(RateLimitCounter.window_end) < now),
        delete(SignInSession).where(col(SignInSession.renewed_at) < now - SESSION_RETENTION),
        delete(Delivery).where(
            col(Delivery.next_attempt_at).is_(None),
            # A retraction finds its recipients in the measurement's deliveries.
            col(Delivery.topic) != DeliveryTopic.INR,
            func.coalesce(Delivery.sent_at, Delivery.created_at) < now - DELIVERY_RETENTION,
        ),
        delete(AccountRequest).where(
            col(AccountRequest.created_at) < now - ACCOUNT_REQUEST_RETENTION
        ),
    ):
        await session.exec(statement.execution_options(synchronize_session=False))
