from fastapi import APIRouter

from roundwell.clock import Now
from roundwell.database import Database
from roundwell.errors import ApiError
from roundwell.operations.health import list_stalled_jobs
from roundwell.operations.schemas import HealthResponse

router = APIRouter(tags=["operations"])


@router.get("/health")
async def get_health(session: Database, now: Now) -> HealthResponse:
    """200 while the database answers, also with a stalled worker; otherwise 503."""
    try:
        stalled_jobs = await list_stalled_jobs(session, now=now)
    # A failed connection raises errors of the OS, of asyncpg or of SQLAlchemy.
    except Exception as error:
        message = f"the database query failed with {type(error).__name__}"
        raise ApiError(503, "database_unavailable", message) from error
    return HealthResponse(
        status="worker_stalled" if stalled_jobs else "ok", stalled_jobs=stalled_jobs
    )
