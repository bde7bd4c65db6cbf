"""Team-scoped access to a patient by way of one of its records."""

from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from roundwell.auth.dependencies import Actor
from roundwell.errors import NotFoundError
from roundwell.patients.models import Patient
from roundwell.patients.service import lock_team_patient


async def get_team_patient_id(
    session: AsyncSession, *, actor: Actor, statement: SelectOfScalar[UUID], record_name: str
) -> UUID:
    """Run `statement`, which selects a record's patient_id, within the actor's teams.

    Another team's record gives the same error as an unknown one.
    """
    patient_ids = await session.exec(
        statement.join(Patient).where(col(Patient.team_id).in_(actor.team_ids))
    )
    patient_id = patient_ids.first()
    if patient_id is None:
        raise NotFoundError(f"{record_name} was not found")
    return patient_id


async def lock_owning_patient(
    session: AsyncSession, *, actor: Actor, statement: SelectOfScalar[UUID], record_name: str
) -> Patient:
    """Lock the patient whose id `get_team_patient_id` finds."""
    patient_id = await get_team_patient_id(
        session, actor=actor, statement=statement, record_name=record_name
    )
    return await lock_team_patient(session, actor=actor, patient_id=patient_id)
