"""Team-scoped access to a patient by way of one of its records."""

from typing import Protocol, TypeVar
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from roundwell.auth.dependencies import Actor
from roundwell.errors import NotFoundError
from roundwell.patients.models import Patient
from roundwell.patients.service import lock_team_patient


class PatientRecord(Protocol):
    id: UUID
    patient_id: UUID


Record = TypeVar("Record", bound=PatientRecord)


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


async def lock_team_record(
    session: AsyncSession, table: type[Record], *, actor: Actor, record_id: UUID
) -> tuple[Record, Patient]:
    """Lock the record's patient, and only then read the record, so that it is current."""
    patient_id = await get_team_patient_id(
        session,
        actor=actor,
        statement=select(table.patient_id).where(table.id == record_id),
        record_name=f"{table.__name__} {record_id}",
    )
    patient = await lock_team_patient(session, actor=actor, patient_id=patient_id)
    return await session.get_one(table, record_id), patient
