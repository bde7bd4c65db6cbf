from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.auth.dependencies import CurrentReader
from roundwell.bodies import encode_response
from roundwell.snapshots import service
from roundwell.snapshots.schemas import PatientSnapshot

MAX_PATIENTS_PER_REQUEST = 50

router = APIRouter(tags=["snapshots"])


@router.get("/patient-snapshots", response_model=list[PatientSnapshot])
async def list_snapshots(
    patient_ids: Annotated[list[UUID], Query(alias="id", max_length=MAX_PATIENTS_PER_REQUEST)],
    reader: CurrentReader,
) -> Response:
    """The ids of other teams' patients are omitted."""
    async with AsyncSession(reader.connection) as session:
        snapshots = await service.list_snapshots(
            session, actor=reader.actor, patient_ids=patient_ids, now=reader.now
        )
    return encode_response(snapshots)
