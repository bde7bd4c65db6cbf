from fastapi import APIRouter

from roundwell.clock import Now
from roundwell.database import Database
from roundwell.operations.health import list_stalled_jobs
from roundwell.operations.schemas import HealthResponse

router = APIRouter(tags=["operations"])


@router.get("/health")
async def get_health(session: Database, now: Now) -> HealthResponse:
    """200 while the database answers, also with a stalled worker; otherwise 503."""
    stalled_jobs = await list_stalled_jobs(session, now=now)
    return HealthResponse(
        status="worker_stalled" if stalled_jobs else "ok", stalled_jobs=stalled_jobs
    )
