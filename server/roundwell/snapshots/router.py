from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from roundwell.auth.dependencies import CurrentUser
from roundwell.bodies import encode_response
from roundwell.clock import Now
from roundwell.database import Database
from roundwell.snapshots import service
from roundwell.snapshots.schemas import PatientSnapshot

MAX_PATIENTS_PER_REQUEST = 50

router = APIRouter(tags=["snapshots"])


@router.get("/patient-snapshots", response_model=list[PatientSnapshot])
async def list_snapshots(
    patient_ids: Annotated[list[UUID], Query(alias="id", max_length=MAX_PATIENTS_PER_REQUEST)],
    actor: CurrentUser,
    session: Database,
    now: Now,
) -> Response:
    """The ids of other teams' patients are omitted."""
    snapshots = await service.list_snapshots(session, actor=actor, patient_ids=patient_ids, now=now)
    return encode_response(snapshots)
