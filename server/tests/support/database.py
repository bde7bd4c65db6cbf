"""Throwaway databases on the PostgreSQL server at DATABASE_URL."""

import asyncio
import os
import sys
from contextlib import asynccontextmanager
from pathlib import Path
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, text

from roundwell.settings import DatabaseSettings
from roundwell.tables import Table

SERVER_DIRECTORY = Path(__file__).parents[2]
SERVER_URL = make_url(os.environ.get("DATABASE_URL") or "postgresql://")
APPEND_ONLY_TABLES = ("administration_event", "audit_entry")


def build_database_url(name):
    return SERVER_URL.set(database=name).render_as_string(hide_password=False)


async def run_alembic(alembic_command, database_url, *arguments):
    settings = DatabaseSettings(database_url=database_url)
    config = Config(
        SERVER_DIRECTORY / "alembic.ini", stdout=sys.stdout, attributes={"settings": settings}
    )
    # The migration environment starts its own event loop.
    await asyncio.to_thread(alembic_command, config, *arguments)


@asynccontextmanager
async def create_test_database():
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    name = f"roundwell_test_{uuid4().hex}"
    connection = await asyncpg.connect(build_database_url("postgres"))
    await connection.execute(f"CREATE DATABASE {name}")
    try:
        await connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
        await run_alembic(command.upgrade, build_database_url(name), "head")
        yield build_database_url(name)
    finally:
        await connection.execute(f"DROP DATABASE {name} WITH (FORCE)")
        await connection.close()


async def delete_all_rows(session_factory):
    """DELETE is many times faster than TRUNCATE on tables this small."""
    statements = [
        "SET LOCAL lock_timeout = '10s'",
        *(f"ALTER TABLE {name} DISABLE TRIGGER append_only" for name in APPEND_ONLY_TABLES),
        *(f"DELETE FROM {table.name}" for table in reversed(Table.metadata.sorted_tables)),
        *(f"ALTER TABLE {name} ENABLE TRIGGER append_only" for name in APPEND_ONLY_TABLES),
    ]
    async with session_factory.begin() as session:
        await session.exec(text(f"DO $$ BEGIN {'; '.join(statements)}; END $$"))


async def wait_until_blocked_or_done(session, task):
    """Return once `task` waits for a lock that `session` holds, or has finished."""
    statement = text(
        "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    is_blocked = False
    while not (is_blocked or task.done()):
        is_blocked = (await session.exec(statement)).first() is not None
