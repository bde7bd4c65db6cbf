from fastapi import APIRouter

from roundwell.auth.dependencies import CurrentUser
from roundwell.database import Database
from roundwell.patients.queries import list_team_patients
from roundwell.patients.schemas import PatientResponse

router = APIRouter(tags=["patients"])


@router.get("/patients")
async def list_patients(actor: CurrentUser, session: Database) -> list[PatientResponse]:
    """The patients of the user's teams, each with the revision of its snapshot."""
    return await list_team_patients(session, actor=actor)
