"""The background process: `python -m roundwell.worker`. Any number of them can run at once."""

import asyncio
import signal
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, timedelta
from functools import partial

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from roundwell.administrations.daily_generation import generate_due_days
from roundwell.announcements.sharing import update_share_status
from roundwell.anticoagulation.sending import send_unaddressed_measurements, update_send_status
from roundwell.attention.missed_doses import push_missed_doses
from roundwell.clock import Clock, read_system_clock
from roundwell.database import SessionFactory, create_engine, create_session_factory
from roundwell.deliveries.dispatcher import Dispatcher
from roundwell.deliveries.models import DeliveryTopic
from roundwell.deliveries.sender import Sender, create_http_client
from roundwell.deliveries.service import DeliveryListener
from roundwell.double_checks.photos import delete_expired_photos
from roundwell.logs import configure_logging
from roundwell.operations.health import JobName, record_heartbeat
from roundwell.operations.retention import delete_expired_rows
from roundwell.settings import Settings

DELIVERY_LISTENERS: dict[DeliveryTopic, DeliveryListener] = {
    DeliveryTopic.INR: update_send_status,
    DeliveryTopic.ANNOUNCEMENT: update_share_status,
}

logger = structlog.get_logger()


@dataclass(frozen=True)
class Job:
    name: JobName
    interval: timedelta
    run: Callable[[], Awaitable[None]]


def build_jobs(
    session_factory: SessionFactory, dispatcher: Dispatcher, settings: Settings, clock: Clock
) -> list[Job]:
    async def run_in_transaction(service: Callable[..., Awaitable[None]]) -> None:
        async with session_factory.begin() as session:
            await service(session, now=clock())

    delete_photos = partial(
        delete_expired_photos,
        photo_directory=settings.photo_directory,
        retention_days=settings.photo_retention_days,
    )
    return [
        Job(JobName.DELIVERIES, timedelta(seconds=0.5), dispatcher.start_due_deliveries),
        Job(
            JobName.GENERATION,
            timedelta(minutes=1),
            lambda: generate_due_days(session_factory, now=clock()),
        ),
        Job(
            JobName.UNADDRESSED_MEASUREMENTS,
            timedelta(minutes=1),
            lambda: send_unaddressed_measurements(session_factory, now=clock()),
        ),
        Job(
            JobName.MISSED_DOSES,
            timedelta(seconds=30),
            lambda: run_in_transaction(push_missed_doses),
        ),
        Job(JobName.PHOTO_RETENTION, timedelta(hours=1), lambda: run_in_transaction(delete_photos)),
        Job(
            JobName.ROW_RETENTION,
            timedelta(hours=1),
            lambda: run_in_transaction(delete_expired_rows),
        ),
    ]


async def run_job(job: Job, session_factory: SessionFactory, clock: Clock) -> None:
    try:
        await job.run()
        async with session_factory.begin() as session:
            await record_heartbeat(session, job_name=job.name, interval=job.interval, now=clock())
    except asyncio.CancelledError:
        # APScheduler would log the shutdown as a failure. The job's transaction was rolled back.
        logger.info("job_cancelled", job=job.name)
    except Exception:
        logger.exception("job_failed", job=job.name)


@asynccontextmanager
async def start_worker(settings: Settings, clock: Clock) -> AsyncIterator[None]:
    """Run the jobs during the block, and finish the deliveries in progress after it."""
    engine = create_engine(settings)
    session_factory = create_session_factory(engine)
    async with create_http_client() as http_client:
        sender = Sender(session_factory, http_client, settings, clock)
        dispatcher = Dispatcher(sender, DELIVERY_LISTENERS)
        scheduler = AsyncIOScheduler(timezone=UTC)
        for job in build_jobs(session_factory, dispatcher, settings, clock):
            scheduler.add_job(
                run_job,
                "interval",
                args=(job, session_factory, clock),
                name=job.name,
                seconds=job.interval.total_seconds(),
                next_run_time=read_system_clock(),
                misfire_grace_time=None,
            )
        scheduler.start()
        try:
            yield
        finally:
            scheduler.shutdown()
            await dispatcher.stop()
            await engine.dispose()


async def run_worker(settings: Settings, clock: Clock = read_system_clock) -> None:
    """Run until SIGINT or SIGTERM."""
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)
    async with start_worker(settings, clock):
        logger.info("worker_started")
        await stop_requested.wait()
    logger.info("worker_stopped")


if __name__ == "__main__":
    environment_settings = Settings()
    configure_logging(environment_settings.log_level)
    asyncio.run(run_worker(environment_settings))
