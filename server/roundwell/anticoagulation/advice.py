"""The advice that supplies a patient's doses."""

from collections.abc import Sequence
from datetime import date, datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.anticoagulation.models import DosingAdvice, InrMeasurement

SELECT_CURRENT_ADVICE = select(DosingAdvice).where(
    col(DosingAdvice.patient_id).in_(bindparam("patient_ids")), col(DosingAdvice.is_current)
)


class AdviceRank(NamedTuple):
    """Orders advice: first by the time of its measurement, then by its own."""

    measured_at: datetime
    issued_at: datetime


async def find_highest_rank(session: AsyncSession, *, patient_id: UUID) -> AdviceRank | None:
    """Return the rank of the patient's latest advice, ignoring retracted measurements."""
    rows = await session.exec(
        select(InrMeasurement.measured_at, DosingAdvice.issued_at)
        .join_from(DosingAdvice, InrMeasurement)
        .where(DosingAdvice.patient_id == patient_id, col(InrMeasurement.retracted_at).is_(None))
        .order_by(col(InrMeasurement.measured_at).desc(), col(DosingAdvice.issued_at).desc())
        .limit(1)
    )
    row = rows.first()
    return None if row is None else AdviceRank(*row)


async def get_current_advice_by_patient(
    session: AsyncSession, *, patient_ids: Sequence[UUID]
) -> dict[UUID, DosingAdvice]:
    """Return the current advice of those patients who have one."""
    rows = await session.exec(SELECT_CURRENT_ADVICE, params={"patient_ids": patient_ids})
    return {advice.patient_id: advice for advice in rows}


async def get_current_advice(session: AsyncSession, *, patient_id: UUID) -> DosingAdvice | None:
    advice_by_patient = await get_current_advice_by_patient(session, patient_ids=[patient_id])
    return advice_by_patient.get(patient_id)


def get_advised_dose(advice: DosingAdvice | None, day: date) -> Decimal | None:
    """Return the mg for `day`, or None when `advice` does not cover it."""
    if advice is None:
        return None
    dose = advice.doses_by_date.get(day.isoformat())
    return None if dose is None else Decimal(dose)
