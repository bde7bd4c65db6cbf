"""The connection pools and the transaction of a request."""

from collections.abc import AsyncIterator
from typing import Annotated, Any

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.connections import open_connection, register_disconnect_handlers
from roundwell.settings import DatabaseSettings

POOL_TIMEOUT_SECONDS = 10
# Without any overflow, each checkout from a fully grown pool starts a task and a timer.
POOL_OVERFLOW = 1

SessionFactory = async_sessionmaker[AsyncSession]


def create_engine(settings: DatabaseSettings, **options: Any) -> AsyncEngine:
    # asyncpg parses the URL itself, because SQLAlchemy refuses libpq options such as sslmode.
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=lambda: open_connection(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=POOL_OVERFLOW,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # The connection that was used last is the likeliest to have a statement prepared.
        pool_use_lifo=True,
        hide_parameters=True,
        **options,
    )
    register_disconnect_handlers(engine)
    return engine


def create_read_engine(settings: DatabaseSettings) -> AsyncEngine:
    """A pool without the round trips of BEGIN and COMMIT, for the most frequent reads.

    They see the same as in a transaction, where each statement also takes its own snapshot. A
    burst of reads cannot take the connections that writes need.
    """
    return create_engine(settings, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True)


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


async def open_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    """Commit when the route returns; roll back when it raises."""
    session_factory: SessionFactory = request.app.state.session_factory
    async with session_factory.begin() as session:
        yield session


# The function scope commits before the response is sent: the app deletes a write on success.
Database = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
