"""The administrations of a snapshot: a recent window, and older ones that still need someone."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, bindparam, exists, func, or_, select, union_all
from sqlalchemy.orm import Mapped
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.events import IS_REPORT
from roundwell.administrations.models import (
    IS_FLAGGED,
    IS_UNSIGNED,
    Administration,
    AdministrationEvent,
    DoubleCheck,
)
from roundwell.administrations.responses import (
    ADMINISTRATIONS,
    build_administration_query,
    fetch_administrations,
)
from roundwell.attention.models import Acknowledgement, AttentionKind
from roundwell.attention.queries import RECENT_PERIOD
from roundwell.auth.dependencies import Actor
from roundwell.bodies import Body
from roundwell.orders.schedule import ONE_DAY
from roundwell.patients.service import ANY_PATIENT_ID


def is_unacknowledged(kind: AttentionKind, subject_id: Mapped[UUID]) -> ColumnElement[bool]:
    acknowledgements = exists().where(
        col(Acknowledgement.subject_id) == subject_id, col(Acknowledgement.kind) == kind
    )
    return ~acknowledgements.correlate_except(Acknowledgement)


ROW_ID = col(Administration.id)
PATIENT_ROW_IDS = select(ROW_ID).where(col(Administration.patient_id) == ANY_PATIENT_ID)

# This condition and each select below are served by one index, so none reads the signed history.
IS_RECENT = and_(
    col(Administration.patient_id) == ANY_PATIENT_ID,
    col(Administration.scheduled_date) >= bindparam("first_date"),
    col(Administration.due_at) >= bindparam("window_start"),
)
MISSED_IDS = PATIENT_ROW_IDS.where(
    IS_UNSIGNED,
    col(Administration.missed_after).is_not(None),
    col(Administration.due_at) < bindparam("window_start"),
    is_unacknowledged(AttentionKind.MISSED_DOSE, ROW_ID),
)
FLAGGED_IDS = PATIENT_ROW_IDS.where(
    IS_FLAGGED,
    or_(
        and_(
            col(Administration.exceeds_limit),
            is_unacknowledged(AttentionKind.LIMIT_EXCEEDED, ROW_ID),
        ),
        and_(
            col(Administration.later_advised_dose).is_not(None),
            is_unacknowledged(AttentionKind.ADVICE_DIFFERS, ROW_ID),
        ),
    ),
)
REPORTED_IDS = PATIENT_ROW_IDS.join(AdministrationEvent).where(
    col(Administration.has_reports),
    IS_REPORT,
    is_unacknowledged(AttentionKind.REPORT, col(AdministrationEvent.id)),
)
# The app reads the user's double checks from the snapshots.
CHECKED_IDS = PATIENT_ROW_IDS.join(DoubleCheck).where(
    or_(
        col(DoubleCheck.checker_id) == bindparam("user_id"),
        col(DoubleCheck.requested_by) == bindparam("user_id"),
    ),
    col(DoubleCheck.created_at) >= bindparam("window_start"),
)
OLDER_IDS = union_all(MISSED_IDS, FLAGGED_IDS, REPORTED_IDS, CHECKED_IDS).cte()
# An array instead of a join, for which the planner can choose to scan the whole table.
ANY_OLDER_ID = any_(func.array(select(OLDER_IDS.c.id).scalar_subquery()))
SELECT_SNAPSHOT_ROWS = ADMINISTRATIONS.where(or_(IS_RECENT, ROW_ID == ANY_OLDER_ID))
SNAPSHOT_ROWS_QUERY = build_administration_query(SELECT_SNAPSHOT_ROWS)


async def list_administrations_by_patient(
    session: AsyncSession, *, actor: Actor, patient_ids: Sequence[UUID], now: datetime
) -> dict[UUID, list[Body]]:
    window_start = now - RECENT_PERIOD
    params: dict[str, Any] = {
        "patient_ids": patient_ids,
        "window_start": window_start,
        # A dose can be postponed past midnight.
        "first_date": window_start.astimezone(actor.time_zone).date() - ONE_DAY,
        "user_id": actor.id,
    }
    by_patient: dict[UUID, list[Body]] = {key: [] for key in patient_ids}
    for administration in await fetch_administrations(session, SNAPSHOT_ROWS_QUERY, params, now):
        by_patient[administration.patient_id].append(administration)
    return by_patient
