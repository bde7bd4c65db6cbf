"""Turns rows of `ADMINISTRATIONS` into response bodies, with their checks and reports."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Uuid, any_, bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.checks import CHECKS, build_check_response
from roundwell.administrations.events import REPORTS
from roundwell.administrations.models import Administration, AdministrationEvent, DoubleCheck
from roundwell.administrations.schemas import AdministrationResponse, ReportResponse
from roundwell.administrations.status import EARLY_WINDOW, derive_status
from roundwell.organisations.models import User
from roundwell.rows import ColumnValues, fetch_rows, group_rows, list_columns

ADMINISTRATIONS = (
    select(
        *list_columns(Administration, AdministrationResponse),
        col(Administration.has_reports),
        col(User.name).label("acted_by_name"),
    )
    .outerjoin_from(Administration, User)
    .order_by(col(Administration.due_at), col(Administration.drug), col(Administration.id))
)

ANY_ADMINISTRATION_ID = any_(bindparam("administration_ids", type_=ARRAY(Uuid)))
SELECT_CHECKS = CHECKS.where(col(DoubleCheck.administration_id) == ANY_ADMINISTRATION_ID)
SELECT_REPORTS = REPORTS.where(col(AdministrationEvent.administration_id) == ANY_ADMINISTRATION_ID)


async def fetch_related_rows(
    session: AsyncSession, statement: Executable, administration_ids: list[UUID]
) -> list[ColumnValues]:
    if not administration_ids:
        return []
    return await fetch_rows(session, statement, {"administration_ids": administration_ids})


async def attach_checks_and_reports(
    session: AsyncSession, rows: Sequence[ColumnValues], now: datetime
) -> None:
    """Takes one query for each of the two, and none if no row can have any."""
    high_risk_ids = [row["id"] for row in rows if row["high_risk"]]
    reported_ids = [row["id"] for row in rows if row["has_reports"]]
    check_rows = await fetch_related_rows(session, SELECT_CHECKS, high_risk_ids)
    report_rows = await fetch_related_rows(session, SELECT_REPORTS, reported_ids)
    checks = group_rows(check_rows, "administration_id", lambda row: build_check_response(row, now))
    reports = group_rows(report_rows, "administration_id", ReportResponse.model_validate)
    for row in rows:
        row["double_checks"] = checks.get(row["id"], [])
        row["reports"] = reports.get(row["id"], [])


def derive_fields(row: ColumnValues, now: datetime) -> ColumnValues:
    """Return the fields of the response as they read at `now`."""
    status = derive_status(
        row["status"],
        due_at=row["due_at"],
        missed_after=row["missed_after"],
        is_as_needed=row["is_as_needed"],
        now=now,
    )
    return row | {"status": status, "early_before": row["due_at"] - EARLY_WINDOW}


def build_response(row: ColumnValues, now: datetime) -> AdministrationResponse:
    return AdministrationResponse.model_validate(derive_fields(row, now))


async def fetch_administrations(
    session: AsyncSession, statement: Executable, params: Mapping[str, Any], now: datetime
) -> list[AdministrationResponse]:
    rows = await fetch_rows(session, statement, params)
    await attach_checks_and_reports(session, rows, now)
    return [build_response(row, now) for row in rows]
