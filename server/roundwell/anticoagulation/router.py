from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from roundwell.anticoagulation import measurements
from roundwell.anticoagulation.advice_reads import mark_advice_read
from roundwell.anticoagulation.queries import list_advice_responses, list_measurement_responses
from roundwell.anticoagulation.schemas import (
    AdviceReceipt,
    AdviceResponse,
    InrReceipt,
    InrRequest,
    InrResponse,
)
from roundwell.auth.dependencies import CurrentUser
from roundwell.clock import Now
from roundwell.database import Database
from roundwell.patients.service import get_team_patient

router = APIRouter(tags=["anticoagulation"])

PatientIdQuery = Annotated[UUID, Query(alias="patientId")]


@router.post("/inr")
async def create_measurement(
    actor: CurrentUser, session: Database, now: Now, body: InrRequest
) -> InrReceipt:
    """409: meter_result_used (another patient), meter_result_duplicate, id_already_used."""
    return await measurements.record_measurement(session, actor=actor, request=body, now=now)


@router.get("/inr")
async def list_measurements(
    actor: CurrentUser, session: Database, patient_id: PatientIdQuery
) -> list[InrResponse]:
    """Newest first, retracted values included."""
    await get_team_patient(session, actor=actor, patient_id=patient_id)
    return await list_measurement_responses(session, patient_id=patient_id)


@router.post("/inr/{measurement_id}/resend")
async def resend_measurement(
    actor: CurrentUser, session: Database, now: Now, measurement_id: UUID
) -> InrResponse:
    """Has no effect unless sendStatus is failed."""
    return await measurements.resend_measurement(
        session, actor=actor, measurement_id=measurement_id, now=now
    )


@router.get("/advice")
async def list_advice(
    actor: CurrentUser, session: Database, patient_id: PatientIdQuery
) -> list[AdviceResponse]:
    """Newest first, the current advice included."""
    await get_team_patient(session, actor=actor, patient_id=patient_id)
    return await list_advice_responses(session, patient_id=patient_id, user_id=actor.id)


@router.post("/advice/{advice_id}/read")
async def read_advice(
    actor: CurrentUser, session: Database, now: Now, advice_id: UUID
) -> AdviceReceipt:
    return await mark_advice_read(session, actor=actor, advice_id=advice_id, now=now)
