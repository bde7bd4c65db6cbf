"""Per order, the latest dose or report on a row from before the snapshot's window."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, false, select, true, union_all
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.events import IS_REPORT
from roundwell.administrations.models import IS_GIVEN, Administration, AdministrationEvent
from roundwell.administrations.schemas import LastGiven
from roundwell.attention.queries import RECENT_PERIOD
from roundwell.bodies import Body, BodyQuery
from roundwell.orders.models import MedicationOrder
from roundwell.organisations.models import User
from roundwell.patients.service import ANY_PATIENT_ID

ROW_COLUMNS = (
    col(Administration.patient_id),
    col(Administration.order_id),
    col(Administration.drug),
)
IS_BEFORE_WINDOW = col(Administration.due_at) < bindparam("window_start")

LATEST_DOSE = (
    select(*ROW_COLUMNS, col(Administration.acted_at), col(Administration.acted_by))
    .where(col(Administration.order_id) == MedicationOrder.id, IS_GIVEN, IS_BEFORE_WINDOW)
    .order_by(col(Administration.acted_at).desc())
    .limit(1)
    .lateral()
)
LATEST_DOSES = (
    select(LATEST_DOSE, false().label("is_report"))
    .join_from(MedicationOrder, LATEST_DOSE, true())
    .where(col(MedicationOrder.patient_id) == ANY_PATIENT_ID)
)
REPORTED_DOSES = (
    select(
        *ROW_COLUMNS, col(AdministrationEvent.acted_at), col(AdministrationEvent.user_id), true()
    )
    .join_from(Administration, AdministrationEvent)
    .where(
        col(Administration.patient_id) == ANY_PATIENT_ID,
        col(Administration.has_reports),
        IS_BEFORE_WINDOW,
        IS_REPORT,
    )
)
DOSES = union_all(LATEST_DOSES, REPORTED_DOSES).subquery()
SELECT_LAST_GIVEN = (
    select(DOSES, col(User.name).label("user_name"))
    .join_from(DOSES, User, col(User.id) == DOSES.c.acted_by)
    .distinct(DOSES.c.order_id)
    .order_by(DOSES.c.order_id, DOSES.c.acted_at.desc())
)
LAST_GIVEN_QUERY = BodyQuery(LastGiven, SELECT_LAST_GIVEN, extra_column="patient_id")


async def list_last_given_by_patient(
    session: AsyncSession, *, patient_ids: Sequence[UUID], now: datetime
) -> dict[UUID, list[Body]]:
    params = {"patient_ids": patient_ids, "window_start": now - RECENT_PERIOD}
    return await LAST_GIVEN_QUERY.fetch_groups(session, params)
