"""Checks an as-needed dose against the order's other doses, reported ones included."""

from datetime import datetime

from sqlalchemy import union_all
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.as_needed_rules import (
    ROLLING_WINDOW,
    exceeds_limits,
    get_min_interval,
)
from roundwell.administrations.events import IS_REPORT
from roundwell.administrations.models import IS_GIVEN, Administration, AdministrationEvent
from roundwell.administrations.schemas import AdministrationResponse
from roundwell.orders.models import MedicationOrder
from roundwell.rows import fetch_rows


async def is_over_limit(
    session: AsyncSession, *, administration: AdministrationResponse, acted_at: datetime
) -> bool:
    if not administration.is_as_needed:
        return False
    order = await session.get_one(MedicationOrder, administration.order_id)
    margin = max(ROLLING_WINDOW, get_min_interval(order))
    period = (acted_at - margin, acted_at + margin)
    # Reports on the dose itself are earlier attempts to sign this same dose.
    is_other_dose = (col(Administration.order_id) == order.id) & (
        col(Administration.id) != administration.id
    )
    given = select(Administration.acted_at).where(
        is_other_dose, IS_GIVEN, col(Administration.acted_at).between(*period)
    )
    reported = (
        select(AdministrationEvent.acted_at)
        .join(Administration)
        .where(
            is_other_dose,
            Administration.patient_id == order.patient_id,
            col(Administration.has_reports),
            IS_REPORT,
            col(AdministrationEvent.acted_at).between(*period),
        )
    )
    rows = await fetch_rows(session, union_all(given, reported))
    return exceeds_limits(order, acted_at, [row["acted_at"] for row in rows])
