"""Allergies are kept per pharmacy, so that one pharmacy can't erase what another reported."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.orders.models import AllergyList
from roundwell.orders.versions import is_superseded
from roundwell.organisations.models import Provider


async def find_pharmacy_allergies(
    session: AsyncSession, *, patient_id: UUID, pharmacy_id: UUID
) -> list[str] | None:
    stored = await session.get(AllergyList, (patient_id, pharmacy_id))
    return None if stored is None else stored.allergies


async def store_pharmacy_allergies(
    session: AsyncSession,
    *,
    patient_id: UUID,
    pharmacy_id: UUID,
    allergies: list[str],
    issued_at: datetime | None,
    now: datetime,
) -> None:
    stored = await session.get(AllergyList, (patient_id, pharmacy_id))
    if stored is None or not is_superseded(issued_at, stored.issued_at):
        await session.merge(
            AllergyList(
                patient_id=patient_id,
                pharmacy_id=pharmacy_id,
                allergies=allergies,
                issued_at=issued_at or now,
            )
        )


async def list_all_allergies(session: AsyncSession, *, patient_id: UUID) -> list[str]:
    """Return the union of the pharmacies' lists, each name once whatever its letter case."""
    allergy_lists = await session.exec(
        select(AllergyList)
        .join(Provider)
        .where(AllergyList.patient_id == patient_id)
        .order_by(col(Provider.name))
    )
    names: dict[str, str] = {}
    for allergy_list in allergy_lists:
        for name in allergy_list.allergies:
            names.setdefault(name.casefold(), name)
    return list(names.values())
