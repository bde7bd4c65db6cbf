"""Notifications to the team that cares for a patient."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.deliveries.schemas import PushData
from roundwell.deliveries.service import enqueue_push
from roundwell.organisations.models import TeamMembership, User
from roundwell.patients.models import Patient


async def enqueue_team_push(
    session: AsyncSession,
    *,
    data: PushData,
    now: datetime,
    coordinators_only: bool = False,
    excluded_user_id: UUID | None = None,
) -> None:
    """Push to the team of `data.patient_id`; to nobody while that patient is unlinked."""
    statement = (
        select(User.id)
        .join(TeamMembership)
        .join(Patient, col(Patient.team_id) == TeamMembership.team_id)
        .where(
            Patient.id == data.patient_id,
            col(User.id).is_distinct_from(excluded_user_id),
            col(User.deactivated_at).is_(None),
        )
    )
    if coordinators_only:
        statement = statement.where(col(User.is_coordinator))
    user_ids = (await session.exec(statement)).all()
    await enqueue_push(session, user_ids=user_ids, data=data, now=now)
