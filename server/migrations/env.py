"""Runs the migrations against DATABASE_URL."""

import asyncio
from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Connection

import roundwell
from roundwell.database import create_engine
from roundwell.settings import DatabaseSettings
from roundwell.tables import Table


def import_models() -> None:
    for path in sorted(Path(roundwell.__file__).parent.glob("*/models.py")):
        import_module(f"roundwell.{path.parent.name}.models")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Table.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    engine = create_engine(context.config.attributes.get("settings") or DatabaseSettings())
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


import_models()
asyncio.run(migrate_database())
