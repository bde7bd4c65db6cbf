"""Stops that arrive before the FHIR request that they stop, and so have no order to mark."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.orders.models import StoppedRequest
from roundwell.orders.versions import is_superseded


async def list_later_stops(
    session: AsyncSession,
    *,
    patient_id: UUID,
    pharmacy_id: UUID,
    request_refs: Collection[str],
    issued_at: datetime | None,
) -> set[str]:
    """Return those of `request_refs` that were stopped after `issued_at`."""
    if not request_refs:
        return set()
    stops = await session.exec(
        select(StoppedRequest).where(
            StoppedRequest.patient_id == patient_id,
            StoppedRequest.pharmacy_id == pharmacy_id,
            col(StoppedRequest.request_ref).in_(request_refs),
        )
    )
    return {stop.request_ref for stop in stops if is_superseded(issued_at, stop.issued_at)}


async def record_stops(
    session: AsyncSession,
    *,
    patient_id: UUID,
    pharmacy_id: UUID,
    request_refs: Collection[str],
    issued_at: datetime,
) -> None:
    for request_ref in request_refs:
        await session.merge(
            StoppedRequest(
                patient_id=patient_id,
                pharmacy_id=pharmacy_id,
                request_ref=request_ref,
                issued_at=issued_at,
            )
        )
