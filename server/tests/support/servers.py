"""Fixtures that serve the API on loopback, in this process or in processes of their own."""

import asyncio
import json
import os
import socket
import sys
from dataclasses import dataclass

import pytest
import uvicorn
from pydantic import SecretStr

from tests.support.database import SERVER_DIRECTORY

TIMEOUT_SECONDS = 60


async def wait_until(condition):
    """Poll an async function until it returns a true value."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await condition():  # noqa: ASYNC110 (the condition is in another process)
            await asyncio.sleep(0.02)


@pytest.fixture
def closed_port():
    """A loopback port that is reserved for the test and refuses connections."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]


@pytest.fixture
async def live_url(create_configured_app):
    """The WebSocket address of an app that shares the test's database and clock."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(create_configured_app(), log_config=None))
        serving = asyncio.create_task(server.serve([listener]))
        yield f"ws://127.0.0.1:{listener.getsockname()[1]}/live"
        server.should_exit = True
        await serving


@dataclass
class PythonProcess:
    process: asyncio.subprocess.Process

    async def wait_for_log(self, event_prefix):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                record = json.loads(await self.process.stdout.readline())
                if record["event"].startswith(event_prefix):
                    return record

    async def stop(self):
        if self.process.returncode is None:
            self.process.terminate()
        await asyncio.wait_for(self.process.communicate(), TIMEOUT_SECONDS)
        return self.process.returncode


def build_environment(settings):
    variables = {
        f"ROUNDWELL_{name.upper()}": (
            value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        )
        for name, value in settings
        if value is not None
    }
    return os.environ | variables | {"DATABASE_URL": settings.database_url}


@pytest.fixture
async def start_process(app):
    """Run a Python module with the test's settings and the system clock."""
    processes = []

    async def start(*arguments):
        process = await asyncio.create_subprocess_exec(
            sys.executable,
            "-m",
            *arguments,
            cwd=SERVER_DIRECTORY,
            env=build_environment(app.state.settings),
            stdout=asyncio.subprocess.PIPE,
        )
        processes.append(PythonProcess(process))
        return processes[-1]

    yield start
    await asyncio.gather(*(process.stop() for process in processes))


@pytest.fixture
def start_api_process(start_process):
    """Return a production API process and its host and port."""

    async def start():
        process = await start_process(
            "uvicorn", "--factory", "roundwell.main:create_production_app", "--port", "0"
        )
        record = await process.wait_for_log("Uvicorn running on")
        return process, record["event"].split("http://")[1].split()[0]

    return start
