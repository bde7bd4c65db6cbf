from uuid import UUID

from fastapi import APIRouter, Response

from roundwell.auth.dependencies import Coordinator, CurrentUser
from roundwell.clock import Now
from roundwell.database import Database
from roundwell.errors import NotFoundError
from roundwell.linking import absences, service
from roundwell.linking.schemas import (
    AbsenceEndRequest,
    AbsenceRequest,
    LinkRequest,
    PatientLookupRequest,
    PatientLookupResponse,
)
from roundwell.patients.schemas import AbsenceResponse, PatientResponse

router = APIRouter(tags=["linking"])


@router.post("/patients/lookup", response_model=PatientLookupResponse)
async def look_up_patient(
    body: PatientLookupRequest, actor: Coordinator, session: Database, now: Now
) -> PatientLookupResponse | Response:
    """A POST, so that the care number stays out of URLs and logs."""
    patient = await service.look_up_patient(
        session, actor=actor, care_number=body.care_number, now=now
    )
    # Returned instead of raised, so that the audit entry commits.
    return patient or NotFoundError(service.UNKNOWN_CARE_NUMBER).to_response()


@router.post("/patients/link")
async def link_patient(
    body: LinkRequest, actor: Coordinator, session: Database, now: Now
) -> PatientResponse:
    patient = await service.link_patient(
        session, actor=actor, care_number=body.care_number, team_id=body.team_id, now=now
    )
    return PatientResponse.model_validate(patient)


@router.post("/patients/{patient_id}/unlink", status_code=204)
async def unlink_patient(patient_id: UUID, actor: Coordinator, session: Database, now: Now) -> None:
    """Cancels the open administrations and keeps the history."""
    await service.unlink_patient(session, actor=actor, patient_id=patient_id, now=now)


@router.post("/patients/{patient_id}/absences")
async def create_absence(
    patient_id: UUID, body: AbsenceRequest, actor: CurrentUser, session: Database, now: Now
) -> AbsenceResponse:
    absence = await absences.create_absence(
        session, actor=actor, patient_id=patient_id, request=body, now=now
    )
    return AbsenceResponse.model_validate(absence)


@router.post("/absences/{absence_id}/end")
async def end_absence(
    absence_id: UUID, body: AbsenceEndRequest, actor: CurrentUser, session: Database, now: Now
) -> AbsenceResponse:
    """An `endsAt` at or before `startsAt` withdraws the absence."""
    absence = await absences.end_absence(
        session, actor=actor, absence_id=absence_id, ends_at=body.ends_at, now=now
    )
    return AbsenceResponse.model_validate(absence)
