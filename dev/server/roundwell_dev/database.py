"""Creating, recreating and migrating the development database."""

from pathlib import Path
from urllib.parse import unquote, urlsplit

import asyncpg
from alembic import command
from alembic.config import Config

import roundwell

ALEMBIC_CONFIG_PATH = Path(roundwell.__file__).parents[1] / "alembic.ini"
CONNECT_TIMEOUT_SECONDS = 5
# A database comment that marks the content as disposable.
DEVELOPMENT_MARKER = "Roundwell development data"


class DatabaseSetupError(Exception):
    """Its message is one sentence that tells the developer what to do."""


def get_database_name(database_url: str) -> str:
    name = unquote(urlsplit(database_url).path.lstrip("/"))
    if not name:
        raise DatabaseSetupError("DATABASE_URL must end in a database name: add /roundwell_dev.")
    return name


def quote_identifier(name: str) -> str:
    return '"{}"'.format(name.replace('"', '""'))


async def connect_to_database(database_url: str, name: str) -> asyncpg.Connection:
    return await asyncpg.connect(database_url, database=name, timeout=CONNECT_TIMEOUT_SECONDS)


async def recreate_database(database_url: str, name: str) -> None:
    server = await connect_to_database(database_url, "postgres")
    try:
        await server.execute(f"DROP DATABASE IF EXISTS {quote_identifier(name)} WITH (FORCE)")
        await server.execute(f"CREATE DATABASE {quote_identifier(name)}")
    finally:
        await server.close()


async def has_rows(connection: asyncpg.Connection) -> bool:
    tables = await connection.fetch(
        "SELECT relid::regclass::text FROM pg_stat_user_tables WHERE relname <> 'alembic_version'"
    )
    for (table_name,) in tables:
        if await connection.fetchval(f"SELECT EXISTS (SELECT FROM {table_name})"):
            return True
    return False


async def mark_database(database_url: str, name: str) -> None:
    """Mark the database as development data. Refuse an unmarked one that has rows."""
    connection = await connect_to_database(database_url, name)
    try:
        comment = await connection.fetchval(
            "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = $1", name
        )
        if comment == DEVELOPMENT_MARKER:
            return
        if await has_rows(connection):
            raise DatabaseSetupError(
                f"Database {name} holds data that these scripts did not create: "
                "drop it yourself, or name another database in DATABASE_URL."
            )
        await connection.execute(
            f"COMMENT ON DATABASE {quote_identifier(name)} IS '{DEVELOPMENT_MARKER}'"
        )
    finally:
        await connection.close()


async def is_creation_needed(database_url: str, name: str, *, is_reset: bool) -> bool:
    try:
        await mark_database(database_url, name)
    except asyncpg.InvalidCatalogNameError:
        return True
    return is_reset


async def ensure_database(database_url: str, *, is_reset: bool) -> None:
    name = get_database_name(database_url)
    try:
        if await is_creation_needed(database_url, name, is_reset=is_reset):
            await recreate_database(database_url, name)
            await mark_database(database_url, name)
    except OSError as error:
        raise DatabaseSetupError(
            "PostgreSQL does not answer: start it, or set DATABASE_URL to its address."
        ) from error
    except (asyncpg.PostgresError, asyncpg.ClientConfigurationError) as error:
        raise DatabaseSetupError(
            f"PostgreSQL refused ({error}): set DATABASE_URL with a role that can create databases."
        ) from error


def migrate_database() -> None:
    command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")
