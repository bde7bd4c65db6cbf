import pytest

from roundwell.worker import start_worker
from tests.support.clients import create_client
from tests.support.servers import wait_until


@pytest.fixture
def get_health(anonymous_client):
    async def get():
        return (await anonymous_client.get("/health")).json()

    return get


@pytest.fixture
def run_every_job(get_health, settings, clock):
    async def is_healthy():
        return (await get_health())["status"] == "ok"

    async def run():
        async with start_worker(settings, clock):
            await wait_until(is_healthy)

    return run


async def test_health_is_200_but_stalled_when_no_worker_has_run(anonymous_client):
    response = await anonymous_client.get("/health")

    assert (response.status_code, response.json()["status"]) == (200, "worker_stalled")


async def test_health_is_ok_once_every_job_has_run(run_every_job, get_health):
    await run_every_job()

    assert await get_health() == {"status": "ok", "stalledJobs": []}


async def test_health_names_the_jobs_that_are_overdue(run_every_job, get_health, clock):
    await run_every_job()

    clock.advance(minutes=2, seconds=31)

    assert (await get_health())["stalledJobs"] == ["deliveries", "missed_doses"]


async def test_health_is_503_without_a_database(create_configured_app, closed_port):
    app = create_configured_app(database_url=f"postgresql://127.0.0.1:{closed_port}/roundwell")

    response = await create_client(app).get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


async def test_worker_process_exits_cleanly_on_sigterm(start_process):
    worker = await start_process("roundwell.worker")
    await worker.wait_for_log("worker_started")

    assert await worker.stop() == 0
