"""Orders as response bodies. Callers check the team's access."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.bodies import Body, BodyQuery
from roundwell.orders.models import MedicationOrder, OrderStatus
from roundwell.orders.schemas import OrderResponse
from roundwell.organisations.models import Provider
from roundwell.patients.service import ANY_PATIENT_ID
from roundwell.rows import list_columns

# An order stays active through its whole last day. Takes the parameter `today`.
IS_ACTIVE = (col(MedicationOrder.status) == OrderStatus.ACTIVE) & or_(
    col(MedicationOrder.end_date).is_(None), col(MedicationOrder.end_date) >= bindparam("today")
)
SELECT_ACTIVE_ORDERS = (
    select(
        *list_columns(MedicationOrder, OrderResponse),
        col(MedicationOrder.patient_id),
        col(Provider.name).label("pharmacy_name"),
    )
    .join_from(MedicationOrder, Provider)
    .where(col(MedicationOrder.patient_id) == ANY_PATIENT_ID, IS_ACTIVE)
    .order_by(col(MedicationOrder.drug), col(MedicationOrder.start_date), col(MedicationOrder.id))
)
ACTIVE_ORDERS_QUERY = BodyQuery(OrderResponse, SELECT_ACTIVE_ORDERS, extra_column="patient_id")


async def list_active_orders_by_patient(
    session: AsyncSession, *, patient_ids: Sequence[UUID], today: date
) -> dict[UUID, list[Body]]:
    params = {"patient_ids": patient_ids, "today": today}
    return await ACTIVE_ORDERS_QUERY.fetch_groups(session, params)
