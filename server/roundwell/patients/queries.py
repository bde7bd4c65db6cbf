"""Patients and absences as response bodies."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.auth.dependencies import Actor
from roundwell.bodies import Body, BodyQuery
from roundwell.patients.models import Absence, Patient
from roundwell.patients.schemas import AbsenceResponse, PatientResponse
from roundwell.patients.service import ANY_PATIENT_ID, IS_TEAM_PATIENT
from roundwell.rows import Executor, fetch_rows, group_rows, list_columns

SELECT_TEAM_PATIENTS = (
    select(*list_columns(Patient, PatientResponse))
    .where(IS_TEAM_PATIENT)
    .order_by(col(Patient.name), col(Patient.id))
)
TEAM_PATIENTS_QUERY = BodyQuery(PatientResponse, SELECT_TEAM_PATIENTS)
SELECT_ABSENCES = (
    select(col(Absence.patient_id), *list_columns(Absence, AbsenceResponse))
    .where(
        col(Absence.patient_id) == ANY_PATIENT_ID,
        or_(col(Absence.ends_at).is_(None), col(Absence.ends_at) > bindparam("now")),
        # A withdrawn absence ends when it starts.
        col(Absence.ends_at).is_distinct_from(col(Absence.starts_at)),
    )
    .order_by(col(Absence.starts_at))
)


async def list_team_patients(executor: Executor, *, actor: Actor) -> list[Body]:
    return await TEAM_PATIENTS_QUERY.fetch_bodies(executor, {"team_ids": actor.team_ids})


async def list_absences_by_patient(
    session: AsyncSession, *, patient_ids: Sequence[UUID], now: datetime
) -> dict[UUID, list[AbsenceResponse]]:
    """Return the current and planned absences."""
    rows = await fetch_rows(session, SELECT_ABSENCES, {"patient_ids": patient_ids, "now": now})
    return group_rows(rows, "patient_id", AbsenceResponse.model_validate)
