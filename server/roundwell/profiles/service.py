from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.auth.dependencies import Actor
from roundwell.auth.sessions import revoke_sign_in_session, revoke_user_sessions
from roundwell.double_checks.service import expire_checks_for_checker
from roundwell.locks import acquire_advisory_lock
from roundwell.organisations.models import Organisation, Team, User
from roundwell.patients.service import ANY_TEAM_ID
from roundwell.profiles.schemas import ProfileResponse, PushRegistration, TeamResponse
from roundwell.rows import Executor, execute_statement, fetch_rows, list_columns

DUTY_DURATION = timedelta(hours=12)
CLEAR_PUSH_TOKEN = update(User).values(push_token=None, push_platform=None)
SELECT_PROFILE = (
    select(col(User.on_duty_until), col(Organisation.name))
    .join_from(User, Organisation)
    .where(col(User.id) == bindparam("user_id"))
)
SELECT_TEAMS = (
    select(*list_columns(Team, TeamResponse))
    .where(col(Team.id) == ANY_TEAM_ID)
    .order_by(col(Team.name))
)


async def get_profile(executor: Executor, *, actor: Actor, now: datetime) -> ProfileResponse:
    result = await execute_statement(executor, SELECT_PROFILE, {"user_id": actor.id})
    on_duty_until, organisation_name = result.one()
    is_on_duty = on_duty_until is not None and now < on_duty_until
    teams = await fetch_rows(executor, SELECT_TEAMS, {"team_ids": actor.team_ids})
    return ProfileResponse(
        id=actor.id,
        name=actor.name,
        is_coordinator=actor.is_coordinator,
        on_duty=is_on_duty,
        on_duty_until=on_duty_until if is_on_duty else None,
        organisation_name=organisation_name,
        time_zone=actor.time_zone.key,
        teams=[TeamResponse.model_validate(team) for team in teams],
    )


async def set_duty(
    session: AsyncSession, *, user_id: UUID, is_on_duty: bool, now: datetime
) -> None:
    if not is_on_duty:
        await expire_checks_for_checker(session, checker_id=user_id, now=now)
    on_duty_until = now + DUTY_DURATION if is_on_duty else None
    await session.exec(
        update(User).where(col(User.id) == user_id).values(on_duty_until=on_duty_until)
    )


async def register_push_token(
    session: AsyncSession, *, user_id: UUID, registration: PushRegistration
) -> None:
    """Phones are shared, so the token is taken from the user who had it before."""
    # Orders concurrent registrations of one token, which would violate its unique constraint.
    await acquire_advisory_lock(session, registration.token)
    await session.exec(CLEAR_PUSH_TOKEN.where(col(User.push_token) == registration.token))
    await session.exec(
        update(User)
        .where(col(User.id) == user_id)
        .values(push_token=registration.token, push_platform=registration.platform)
    )


async def sign_out(session: AsyncSession, *, actor: Actor, now: datetime) -> None:
    await set_duty(session, user_id=actor.id, is_on_duty=False, now=now)
    await session.exec(CLEAR_PUSH_TOKEN.where(col(User.id) == actor.id))
    await revoke_sign_in_session(session, session_id=actor.session_id, now=now)
    await record_audit_entry(
        session,
        action=AuditAction.SIGNED_OUT,
        user_id=actor.id,
        subject_id=actor.session_id,
        now=now,
    )


async def deactivate_user(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    await set_duty(session, user_id=user_id, is_on_duty=False, now=now)
    await session.exec(CLEAR_PUSH_TOKEN.where(col(User.id) == user_id).values(deactivated_at=now))
    await revoke_user_sessions(session, user_id=user_id, now=now)
    await record_audit_entry(
        session, action=AuditAction.USER_DEACTIVATED, subject_id=user_id, now=now
    )


async def reactivate_user(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    await session.exec(update(User).where(col(User.id) == user_id).values(deactivated_at=None))
    await record_audit_entry(
        session, action=AuditAction.USER_REACTIVATED, subject_id=user_id, now=now
    )
