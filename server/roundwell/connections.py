"""Opens database connections and reports their loss as DatabaseUnavailableError."""

from collections.abc import Callable
from datetime import date, datetime, time
from decimal import Decimal
from functools import lru_cache

import asyncpg
from sqlalchemy import event
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.pool import ConnectionPoolEntry

from roundwell.errors import DatabaseUnavailableError

CONNECT_TIMEOUT_SECONDS = 5
# PostgreSQL's classes for a broken connection and for a session that the server ended.
DISCONNECT_SQLSTATE_PREFIXES = ("08", "57P")
# asyncpg's own decoders take up to four times as long, and a team's snapshots hold 10,000 such
# values. Most are repeats, since the doses of a round have the same times.
TEXT_DECODERS: dict[str, Callable[[str], object]] = {
    "numeric": lru_cache(Decimal),
    "timestamptz": lru_cache(datetime.fromisoformat),
    "date": lru_cache(date.fromisoformat),
    "time": lru_cache(time.fromisoformat),
}
ISO_SETTINGS = {"datestyle": "ISO", "timezone": "UTC"}


async def open_connection(database_url: str) -> asyncpg.Connection:
    try:
        connection = await asyncpg.connect(
            database_url, timeout=CONNECT_TIMEOUT_SECONDS, server_settings=ISO_SETTINGS
        )
        for name, decoder in TEXT_DECODERS.items():
            await connection.set_type_codec(name, schema="pg_catalog", encoder=str, decoder=decoder)
    except (OSError, asyncpg.PostgresError) as error:
        raise DatabaseUnavailableError(error) from error
    return connection


def discard_closed_connection(
    _dbapi_connection: object, entry: ConnectionPoolEntry, _proxy: object
) -> None:
    """Unlike `pool_pre_ping`, this costs no round trip: asyncpg notices a closed socket itself."""
    if entry.driver_connection is not None and entry.driver_connection.is_closed():
        raise DisconnectionError


def convert_disconnect(context: ExceptionContext) -> None:
    error = context.original_exception
    sqlstate = getattr(error, "sqlstate", None) or ""
    if isinstance(error, OSError) or sqlstate.startswith(DISCONNECT_SQLSTATE_PREFIXES):
        context.is_disconnect = True  # type: ignore[misc]  # Documented as writable.
    # SQLAlchemy also counts a task's cancellation as a disconnect, and that must propagate.
    if context.is_disconnect and isinstance(error, Exception):
        raise DatabaseUnavailableError(error) from error


def register_disconnect_handlers(engine: AsyncEngine) -> None:
    event.listen(engine.sync_engine, "checkout", discard_closed_connection)
    event.listen(engine.sync_engine, "handle_error", convert_disconnect)
