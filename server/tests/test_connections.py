import asyncio

import pytest
from sqlalchemy import text

from roundwell import database
from roundwell.database import Database
from tests.support.clients import create_client
from tests.support.rounds import read_error
from tests.support.servers import wait_until


async def test_refused_connection_is_503_with_retry_after(create_configured_app, closed_port):
    app = create_configured_app(database_url=f"postgresql://127.0.0.1:{closed_port}/roundwell")

    response = await create_client(app).post(
        "/auth/sign-in", json={"idToken": "token", "nonce": "nonce"}
    )

    assert read_error(response) == (503, "database_unavailable")
    assert response.headers["Retry-After"] == "1"


async def test_connection_lost_during_a_query_is_503(create_configured_app):
    app = create_configured_app()

    @app.post("/terminate")
    async def terminate_connection(session: Database):
        await session.exec(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    response = await create_client(app).post("/terminate")

    assert read_error(response) == (503, "database_unavailable")


async def test_connection_that_closed_in_the_pool_is_replaced(create_configured_app, run_service):
    app = create_configured_app()
    async with app.state.engine.connect() as connection:
        pooled_connection = (await connection.get_raw_connection()).driver_connection
    statement = text(f"SELECT pg_terminate_backend({pooled_connection.get_server_pid()})")

    async def is_closed():
        return pooled_connection.is_closed()

    await run_service(lambda session: session.exec(statement))
    await wait_until(is_closed)

    assert (await create_client(app).get("/health")).status_code == 200


async def test_exhausted_pool_is_503(create_configured_app, monkeypatch):
    monkeypatch.setattr(database, "POOL_TIMEOUT_SECONDS", 0.01)
    app = create_configured_app(database_pool_size=1)

    # The second is the overflow connection.
    async with app.state.engine.connect(), app.state.engine.connect():
        response = await create_client(app).get("/health")

    assert read_error(response) == (503, "database_unavailable")


async def test_cancelled_query_is_not_reported_as_a_lost_connection(session_factory):
    async with session_factory() as session:
        await session.connection()

        with pytest.raises(TimeoutError):
            await asyncio.wait_for(session.exec(text("SELECT pg_sleep(60)")), 0.01)
