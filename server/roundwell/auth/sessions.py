"""Creating, renewing and revoking sign-in sessions."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.auth.models import SignInSession
from roundwell.errors import UnauthenticatedError


class SignInError(UnauthenticatedError):
    """The caller gets one message for every cause, so that it can't probe for accounts."""

    def __init__(self, reason: str) -> None:
        super().__init__("the ID token was not accepted", code="sign_in_failed")
        self.reason = reason


async def create_sign_in_session(
    session: AsyncSession, *, user_id: UUID, now: datetime, id_token_hash: str | None = None
) -> UUID:
    session_id = uuid4()
    result = await session.exec(
        insert(SignInSession)
        .values(
            id=session_id,
            user_id=user_id,
            id_token_hash=id_token_hash,
            created_at=now,
            renewed_at=now,
        )
        .on_conflict_do_nothing()
    )
    if result.rowcount == 0:
        raise SignInError("the ID token was used before")
    await record_audit_entry(
        session, action=AuditAction.SIGNED_IN, user_id=user_id, subject_id=session_id, now=now
    )
    return session_id


async def renew_sign_in_session(session: AsyncSession, *, session_id: UUID, now: datetime) -> None:
    await session.exec(
        update(SignInSession).where(col(SignInSession.id) == session_id).values(renewed_at=now)
    )


async def revoke_sign_in_session(session: AsyncSession, *, session_id: UUID, now: datetime) -> None:
    await session.exec(
        update(SignInSession).where(col(SignInSession.id) == session_id).values(revoked_at=now)
    )


async def revoke_user_sessions(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    await session.exec(
        update(SignInSession)
        .where(col(SignInSession.user_id) == user_id, col(SignInSession.revoked_at).is_(None))
        .values(revoked_at=now)
    )
