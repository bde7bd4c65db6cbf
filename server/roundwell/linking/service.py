"""Finding a patient by care number, and linking and unlinking a team."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.generation import (
    catch_up_administrations,
    synchronize_administrations,
)
from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.auth.dependencies import Actor
from roundwell.errors import ConflictError, NotFoundError
from roundwell.linking.schemas import PatientLookupResponse
from roundwell.organisations.models import Team
from roundwell.patients.models import Patient, PatientLink
from roundwell.patients.service import find_patient, lock_patient, lock_team_patient

UNKNOWN_CARE_NUMBER = "no patient has this careNumber"


async def look_up_patient(
    session: AsyncSession, *, actor: Actor, care_number: str, now: datetime
) -> PatientLookupResponse | None:
    """Audits the look-up whether or not it finds a patient."""
    patient = await find_patient(
        session, organisation_id=actor.organisation_id, care_number=care_number
    )
    await record_audit_entry(
        session,
        action=AuditAction.PATIENT_LOOKED_UP,
        now=now,
        user_id=actor.id,
        patient_id=patient.id if patient else None,
        detail=care_number,
    )
    if patient is None:
        return None
    team = await session.get_one(Team, patient.team_id) if patient.team_id else None
    return PatientLookupResponse(
        care_number=patient.care_number,
        name=patient.name,
        birth_date=patient.birth_date,
        linked_team_id=patient.team_id,
        linked_team_name=team.name if team else None,
    )


async def link_patient(
    session: AsyncSession, *, actor: Actor, care_number: str, team_id: UUID, now: datetime
) -> Patient:
    """Linking a patient to the team that already has it changes nothing."""
    if team_id not in actor.team_ids:
        raise NotFoundError(f"team {team_id} was not found")
    patient = await find_patient(
        session, organisation_id=actor.organisation_id, care_number=care_number
    )
    if patient is None:
        raise NotFoundError(UNKNOWN_CARE_NUMBER)
    patient = await lock_patient(session, patient_id=patient.id)
    if patient.team_id == team_id:
        return patient
    if patient.team_id is not None:
        raise ConflictError("linked_to_other_team", "the patient's team must unlink it first")

    patient.team_id = team_id
    session.add(PatientLink(patient_id=patient.id, team_id=team_id, linked_at=now))
    await synchronize_administrations(session, patient=patient, now=now)
    await record_audit_entry(
        session,
        action=AuditAction.PATIENT_LINKED,
        now=now,
        user_id=actor.id,
        patient_id=patient.id,
        subject_id=team_id,
    )
    return patient


async def unlink_patient(
    session: AsyncSession, *, actor: Actor, patient_id: UUID, now: datetime
) -> None:
    patient = await lock_team_patient(session, actor=actor, patient_id=patient_id)
    await catch_up_administrations(session, patient=patient, now=now)
    await record_audit_entry(
        session,
        action=AuditAction.PATIENT_UNLINKED,
        now=now,
        user_id=actor.id,
        patient_id=patient_id,
        subject_id=patient.team_id,
    )
    patient.team_id = None
    await session.exec(
        update(PatientLink)
        .where(col(PatientLink.patient_id) == patient_id, col(PatientLink.unlinked_at).is_(None))
        .values(unlinked_at=now)
    )
    await synchronize_administrations(session, patient=patient, now=now)
