"""The connection pool and the transaction of a request."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.connections import open_connection, register_disconnect_handlers
from roundwell.settings import DatabaseSettings

POOL_TIMEOUT_SECONDS = 10

SessionFactory = async_sessionmaker[AsyncSession]


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    # asyncpg parses the URL itself, because SQLAlchemy refuses libpq options such as sslmode.
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=lambda: open_connection(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )
    register_disconnect_handlers(engine)
    return engine


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


def create_autocommit_session_factory(engine: AsyncEngine) -> SessionFactory:
    return create_session_factory(engine.execution_options(isolation_level="AUTOCOMMIT"))


async def open_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    """Commit when the route returns; roll back when it raises.

    A GET writes at most one audit entry, so it omits the round trips of BEGIN and COMMIT. It reads
    the same either way, because under READ COMMITTED each statement has its own snapshot.
    """
    state = request.app.state
    session_factory: SessionFactory = (
        state.autocommit_session_factory if request.method == "GET" else state.session_factory
    )
    async with session_factory.begin() as session:
        yield session


# The function scope commits before the response is sent: the app deletes a write on success.
Database = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
