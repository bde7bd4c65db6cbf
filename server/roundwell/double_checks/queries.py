"""Checks and possible checkers as response bodies."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from roundwell.administrations.checks import CHECKS, build_check_response
from roundwell.administrations.models import Administration, DoubleCheck
from roundwell.administrations.schemas import DoubleCheckResponse
from roundwell.auth.dependencies import Actor
from roundwell.double_checks.schemas import CheckerResponse
from roundwell.organisations.models import TeamMembership, User
from roundwell.patients.models import Patient
from roundwell.patients.records import get_team_patient_id
from roundwell.rows import fetch_rows

INBOX_PERIOD = timedelta(hours=24)


async def get_administration_patient_id(
    session: AsyncSession, *, actor: Actor, administration_id: UUID
) -> UUID:
    return await get_team_patient_id(
        session,
        actor=actor,
        statement=select(Administration.patient_id).where(Administration.id == administration_id),
        record_name=f"administration {administration_id}",
    )


def select_team_members_on_duty(patient_id: UUID, now: datetime) -> SelectOfScalar[User]:
    return (
        select(User)
        .join(TeamMembership)
        .join(Patient, col(Patient.team_id) == TeamMembership.team_id)
        .where(
            Patient.id == patient_id,
            col(User.on_duty_until) > now,
            col(User.deactivated_at).is_(None),
        )
    )


async def list_checkers(
    session: AsyncSession, *, actor: Actor, administration_id: UUID, now: datetime
) -> list[CheckerResponse]:
    patient_id = await get_administration_patient_id(
        session, actor=actor, administration_id=administration_id
    )
    users = await session.exec(
        select_team_members_on_duty(patient_id, now).where(User.id != actor.id).order_by(User.name)
    )
    return [CheckerResponse.model_validate(user) for user in users]


async def get_check_response(
    session: AsyncSession, *, check_id: UUID, now: datetime
) -> DoubleCheckResponse:
    await session.flush()
    [row] = await fetch_rows(session, CHECKS.where(col(DoubleCheck.id) == check_id))
    return build_check_response(row, now)


async def list_received_checks(
    session: AsyncSession, *, actor: Actor, now: datetime
) -> list[DoubleCheckResponse]:
    rows = await fetch_rows(
        session,
        CHECKS.join(Administration, col(Administration.id) == DoubleCheck.administration_id)
        .join(Patient, col(Patient.id) == Administration.patient_id)
        .where(
            col(DoubleCheck.checker_id) == actor.id,
            col(DoubleCheck.created_at) >= now - INBOX_PERIOD,
            col(Patient.team_id).in_(actor.team_ids),
        ),
    )
    return [build_check_response(row, now) for row in reversed(rows)]
