"""Creating, renewing and revoking sign-in sessions."""

import hashlib
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.auth.models import SignInSession
from roundwell.errors import UnauthenticatedError
from roundwell.organisations.models import User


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


async def sign_in_subject(
    session: AsyncSession, *, subject: str, id_token: str, now: datetime
) -> UUID:
    """Start a session for the subject of a verified ID token, and return the session's id."""
    statement = select(User.id).where(
        User.external_subject == subject, col(User.deactivated_at).is_(None)
    )
    user_id = (await session.exec(statement)).first()
    if user_id is None:
        raise SignInError("no active user has the ID token's subject")
    # The signature is left out because one token can have several valid spellings of it.
    signed_content, _, _ = id_token.rpartition(".")
    id_token_hash = hashlib.sha256(signed_content.encode()).hexdigest()
    return await create_sign_in_session(
        session, user_id=user_id, id_token_hash=id_token_hash, now=now
    )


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
