"""Everything that one run starts, and stops again whatever its outcome."""

import secrets
import sys
from collections.abc import AsyncIterator, Mapping
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass, field
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
from pydantic import SecretStr

from faults.accounts import Accounts, create_accounts
from faults.cluster import Cluster, start_cluster
from faults.processes import SERVER_DIRECTORY, ServerProcess, start_process
from faults.runtime import LOOPBACK, reserve_port, run_command
from faults.sinks import HttpSink, Sink, SmtpSink
from roundwell.clock import read_system_clock
from roundwell.database import create_engine, create_session_factory
from roundwell.settings import DatabaseSettings

SESSION_SECRET = SecretStr(secrets.token_urlsafe(32))
SINK_CLASSES: dict[str, type[Sink]] = {
    "anticoagulation": HttpSink,
    "pharmacy": HttpSink,
    "relay": HttpSink,
    "smtp": SmtpSink,
}
REQUEST_TIMEOUT_SECONDS = 60
ACCOUNT_REQUESTS_PER_HOUR = 100


@dataclass
class Stack:
    cluster: Cluster
    sinks: Mapping[str, Sink]
    accounts: Accounts
    client: httpx.AsyncClient
    environment: dict[str, str]
    log_directory: Path
    processes: list[ServerProcess] = field(default_factory=list)

    async def start_module(self, *arguments: str, name: str, ready_text: str) -> ServerProcess:
        log_path = self.log_directory / f"{name}-{secrets.token_hex(2)}.log"
        process = await start_process(*arguments, environment=self.environment, log_path=log_path)
        self.processes.append(process)
        await process.wait_for_log(ready_text)
        return process

    async def start_api(self) -> ServerProcess:
        return await self.start_module(
            "uvicorn",
            "--factory",
            "roundwell.main:create_production_app",
            f"--host={LOOPBACK}",
            f"--port={self.client.base_url.port}",
            name="api",
            ready_text="Uvicorn running",
        )

    async def start_worker(self) -> ServerProcess:
        return await self.start_module(
            "roundwell.worker", name="worker", ready_text="worker_started"
        )

    async def stop_processes(self) -> None:
        for process in self.processes:
            await process.stop()

    async def send_request(
        self, method: str, path: str, token: str, body: object = None
    ) -> httpx.Response:
        return await self.client.request(method, path, json=body, headers=build_headers(token))


def build_headers(token: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {token}"}


def build_environment(
    cluster: Cluster, smtp_port: int, closed_port: int, photo_directory: str
) -> dict[str, str]:
    """Inherits nothing, so that no setting of the shell can point a run at a real server."""
    return {
        "DATABASE_URL": cluster.url,
        "ROUNDWELL_SESSION_SECRET": SESSION_SECRET.get_secret_value(),
        "ROUNDWELL_OIDC_ISSUER": f"http://{LOOPBACK}:{closed_port}",
        "ROUNDWELL_OIDC_CLIENT_ID": "roundwell-app",
        "ROUNDWELL_SMTP_HOST": LOOPBACK,
        "ROUNDWELL_SMTP_PORT": str(smtp_port),
        "ROUNDWELL_SMTP_SECURITY": "none",
        "ROUNDWELL_MAIL_SENDER": "roundwell@linden.example",
        "ROUNDWELL_FALLBACK_ADMINISTRATOR_EMAIL": "accounts@linden.example",
        "ROUNDWELL_PHOTO_DIRECTORY": photo_directory,
        # A repeated request counts too, and every request of a run has one address.
        "ROUNDWELL_ACCOUNT_REQUESTS_PER_HOUR": str(ACCOUNT_REQUESTS_PER_HOUR),
    }


async def prepare_database(cluster: Cluster, sinks: Mapping[str, Sink]) -> Accounts:
    await run_command(
        *(sys.executable, "-m", "alembic", "upgrade", "head"),
        directory=SERVER_DIRECTORY,
        environment={"DATABASE_URL": cluster.url},
    )
    engine = create_engine(DatabaseSettings(database_url=cluster.url))
    async with create_session_factory(engine).begin() as session:
        accounts = await create_accounts(
            session, sinks=sinks, secret=SESSION_SECRET, now=read_system_clock()
        )
    await engine.dispose()
    return accounts


@asynccontextmanager
async def start_stack(log_directory: Path) -> AsyncIterator[Stack]:
    """Yield a migrated database and running sinks. The run starts its own API and workers."""
    async with AsyncExitStack() as resources:
        api_port = resources.enter_context(reserve_port())
        closed_port = resources.enter_context(reserve_port())
        photo_directory = resources.enter_context(TemporaryDirectory(prefix="roundwell-photos-"))
        cluster = await resources.enter_async_context(start_cluster())
        sinks: dict[str, Sink] = {}
        for name, sink_class in SINK_CLASSES.items():
            sinks[name] = sink_class(resources.enter_context(reserve_port()))
            await sinks[name].start()
            resources.callback(sinks[name].stop)
        client = httpx.AsyncClient(
            base_url=f"http://{LOOPBACK}:{api_port}",
            timeout=REQUEST_TIMEOUT_SECONDS,
            trust_env=False,
        )
        stack = Stack(
            cluster=cluster,
            sinks=sinks,
            accounts=await prepare_database(cluster, sinks),
            client=await resources.enter_async_context(client),
            environment=build_environment(
                cluster, sinks["smtp"].port, closed_port, photo_directory
            ),
            log_directory=log_directory,
        )
        resources.push_async_callback(stack.stop_processes)
        yield stack
