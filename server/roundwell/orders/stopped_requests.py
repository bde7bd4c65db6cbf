"""Stops that arrive before the FHIR request that they stop, and so have no order to mark."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.orders.models import StoppedRequest
from roundwell.orders.versions import is_superseded


async def list_later_stops(
    session: AsyncSession,
    *,
    pharmacy_id: UUID,
    request_refs: Collection[str],
    issued_at: datetime | None,
) -> set[str]:
    """Return those of `request_refs` that were stopped after `issued_at`."""
    if not request_refs:
        return set()
    stops = await session.exec(
        select(StoppedRequest).where(
            StoppedRequest.pharmacy_id == pharmacy_id,
            col(StoppedRequest.request_ref).in_(request_refs),
        )
    )
    return {stop.request_ref for stop in stops if is_superseded(issued_at, stop.issued_at)}


async def record_stops(
    session: AsyncSession,
    *,
    pharmacy_id: UUID,
    request_refs: Collection[str],
    issued_at: datetime,
) -> None:
    """Keep the latest stop of each request."""
    for request_ref in request_refs:
        await session.exec(
            insert(StoppedRequest)
            .values(pharmacy_id=pharmacy_id, request_ref=request_ref, issued_at=issued_at)
            .on_conflict_do_update(
                index_elements=["pharmacy_id", "request_ref"],
                set_={"issued_at": func.greatest(StoppedRequest.issued_at, issued_at)},
            )
        )
