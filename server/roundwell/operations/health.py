"""The worker's heartbeats, which the health check reads."""

from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.operations.models import JobHeartbeat

STALL_TOLERANCE = timedelta(minutes=2)


class JobName(StrEnum):
    DELIVERIES = "deliveries"
    GENERATION = "generation"
    UNADDRESSED_MEASUREMENTS = "unaddressed_measurements"
    MISSED_DOSES = "missed_doses"
    PHOTO_RETENTION = "photo_retention"
    ROW_RETENTION = "row_retention"


async def record_heartbeat(
    session: AsyncSession, *, job_name: JobName, interval: timedelta, now: datetime
) -> None:
    values = {"stalled_after": now + interval + STALL_TOLERANCE}
    await session.exec(
        insert(JobHeartbeat)
        .values(job_name=job_name, **values)
        .on_conflict_do_update(index_elements=["job_name"], set_=values)
    )


async def list_stalled_jobs(session: AsyncSession, *, now: datetime) -> list[JobName]:
    """A job that has never completed counts as stalled."""
    statement = select(JobHeartbeat.job_name).where(JobHeartbeat.stalled_after >= now)
    running_jobs = set(await session.exec(statement))
    return [job_name for job_name in JobName if job_name not in running_jobs]
