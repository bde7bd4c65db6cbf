from fastapi import APIRouter, Response

from roundwell.auth.dependencies import CurrentReader
from roundwell.bodies import encode_response
from roundwell.patients.queries import list_team_patients
from roundwell.patients.schemas import PatientResponse

router = APIRouter(tags=["patients"])


@router.get("/patients", response_model=list[PatientResponse])
async def list_patients(reader: CurrentReader) -> Response:
    """The patients of the user's teams, each with the revision of its snapshot."""
    return encode_response(await list_team_patients(reader.connection, actor=reader.actor))
