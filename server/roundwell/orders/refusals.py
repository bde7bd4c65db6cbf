"""Pharmacy messages that could not be processed, which the patient's team must know about."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select as select_columns
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.orders.models import FeedRefusal
from roundwell.orders.schemas import FeedRefusalResponse
from roundwell.orders.versions import is_superseded
from roundwell.organisations.models import Provider
from roundwell.patients.service import ANY_PATIENT_ID, find_patient, lock_patient
from roundwell.rows import fetch_rows, group_rows, list_columns

IS_UNRESOLVED = col(FeedRefusal.resolved_at).is_(None)
SELECT_UNRESOLVED_REFUSALS = (
    select_columns(
        *list_columns(FeedRefusal, FeedRefusalResponse),
        col(FeedRefusal.patient_id),
        col(Provider.name).label("pharmacy_name"),
        col(Provider.phone).label("pharmacy_phone"),
    )
    .join_from(FeedRefusal, Provider)
    .where(col(FeedRefusal.patient_id) == ANY_PATIENT_ID, IS_UNRESOLVED)
    .order_by(col(FeedRefusal.received_at))
)


async def list_pharmacy_refusals(
    session: AsyncSession, *, patient_id: UUID, pharmacy_id: UUID
) -> Sequence[FeedRefusal]:
    refusals = await session.exec(
        select(FeedRefusal).where(
            FeedRefusal.patient_id == patient_id,
            FeedRefusal.pharmacy_id == pharmacy_id,
            IS_UNRESOLVED,
        )
    )
    return refusals.all()


async def record_feed_refusal(
    session: AsyncSession,
    *,
    pharmacy_id: UUID,
    organisation_id: UUID,
    care_number: str,
    pharmacy_refs: Collection[str],
    issued_at: datetime | None,
    now: datetime,
) -> None:
    """Does nothing for an unknown patient. A retried message replaces its earlier refusal."""
    patient = await find_patient(session, organisation_id=organisation_id, care_number=care_number)
    if patient is None:
        return
    await lock_patient(session, patient_id=patient.id)
    sorted_refs = sorted(set(pharmacy_refs))
    refusals = await list_pharmacy_refusals(session, patient_id=patient.id, pharmacy_id=pharmacy_id)
    for refusal in refusals:
        if refusal.pharmacy_refs == sorted_refs and not is_superseded(issued_at, refusal.issued_at):
            refusal.resolved_at = now
    session.add(
        FeedRefusal(
            patient_id=patient.id,
            pharmacy_id=pharmacy_id,
            pharmacy_refs=sorted_refs,
            issued_at=issued_at,
            received_at=now,
        )
    )


async def resolve_feed_refusals(
    session: AsyncSession,
    *,
    patient_id: UUID,
    pharmacy_id: UUID,
    accepted_refs: Collection[str],
    issued_at: datetime | None,
    now: datetime,
) -> None:
    """Resolve each refusal once all the orders that it named have been accepted.

    One that named no order stays until the team acknowledges it.
    """
    refusals = await list_pharmacy_refusals(session, patient_id=patient_id, pharmacy_id=pharmacy_id)
    for refusal in refusals:
        # A delayed or repeated earlier version lacks the change that was refused.
        if is_superseded(issued_at, refusal.issued_at):
            continue
        outstanding_refs = [ref for ref in refusal.pharmacy_refs if ref not in accepted_refs]
        if refusal.pharmacy_refs and not outstanding_refs:
            refusal.resolved_at = now
        refusal.pharmacy_refs = outstanding_refs


async def list_refusals_by_patient(
    session: AsyncSession, *, patient_ids: Sequence[UUID]
) -> dict[UUID, list[FeedRefusalResponse]]:
    rows = await fetch_rows(session, SELECT_UNRESOLVED_REFUSALS, {"patient_ids": patient_ids})
    return group_rows(rows, "patient_id", FeedRefusalResponse.model_validate)
