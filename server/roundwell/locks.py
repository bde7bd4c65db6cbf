"""Locks on something that has no row to lock."""

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession


async def acquire_advisory_lock(session: AsyncSession, key: str) -> None:
    """Wait for other transactions that hold `key`, and hold it until this one ends."""
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtext(key))))
