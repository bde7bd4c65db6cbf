from typing import TypeVar
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.errors import NotFoundError
from roundwell.tables import Table

Record = TypeVar("Record", bound=Table)


async def get_record(session: AsyncSession, table: type[Record], record_id: UUID) -> Record:
    """Load a row of any organisation: the dev routes have no access control."""
    record = await session.get(table, record_id)
    if record is None:
        raise NotFoundError(f"no {table.__name__} has id {record_id}")
    return record
