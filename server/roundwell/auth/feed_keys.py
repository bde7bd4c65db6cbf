"""The keys with which pharmacies and anticoagulation services call the feeds."""

import hashlib
import secrets
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.errors import NotFoundError
from roundwell.organisations.models import FeedKey


def hash_feed_key(key: str) -> str:
    # A key has 256 random bits, so it needs neither a salt nor a slow hash.
    return hashlib.sha256(key.encode()).hexdigest()


async def create_feed_key(
    session: AsyncSession, *, provider_id: UUID, now: datetime, key: str | None = None
) -> str:
    """Store the hash of `key`, a random one by default, and return the key."""
    key = key or f"rw_{secrets.token_urlsafe(32)}"
    feed_key = FeedKey(provider_id=provider_id, key_hash=hash_feed_key(key), created_at=now)
    session.add(feed_key)
    await record_audit_entry(
        session, action=AuditAction.FEED_KEY_CREATED, subject_id=feed_key.id, now=now
    )
    return key


async def list_feed_keys(session: AsyncSession, *, provider_id: UUID) -> list[FeedKey]:
    statement = select(FeedKey).where(FeedKey.provider_id == provider_id)
    return list(await session.exec(statement.order_by(col(FeedKey.created_at))))


async def revoke_feed_key(session: AsyncSession, *, key_id: UUID, now: datetime) -> None:
    feed_key = await session.get(FeedKey, key_id)
    if feed_key is None:
        raise NotFoundError(f"no feed key has id {key_id}")
    if feed_key.revoked_at is None:
        feed_key.revoked_at = now
        await record_audit_entry(
            session, action=AuditAction.FEED_KEY_REVOKED, subject_id=key_id, now=now
        )
