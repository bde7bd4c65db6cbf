"""Turns rows of `ADMINISTRATIONS` into response bodies, with their checks and reports."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime
from types import SimpleNamespace
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Select, Uuid, any_, bindparam, select
from sqlmodel import col

from roundwell.administrations.checks import CHECKS, build_check_response
from roundwell.administrations.events import REPORTS
from roundwell.administrations.models import Administration, AdministrationEvent, DoubleCheck
from roundwell.administrations.schemas import (
    AdministrationResponse,
    DoubleCheckResponse,
    ReportResponse,
)
from roundwell.administrations.status import EARLY_WINDOW, derive_status
from roundwell.bodies import Body, BodyQuery
from roundwell.organisations.models import User
from roundwell.rows import ColumnValues, Executor, fetch_rows, group_rows, list_columns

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
    executor: Executor, statement: Executable, administration_ids: list[UUID]
) -> list[ColumnValues]:
    if not administration_ids:
        return []
    return await fetch_rows(executor, statement, {"administration_ids": administration_ids})


async def fetch_checks(
    executor: Executor, administration_ids: list[UUID], now: datetime
) -> defaultdict[UUID, list[DoubleCheckResponse]]:
    rows = await fetch_related_rows(executor, SELECT_CHECKS, administration_ids)
    return group_rows(rows, "administration_id", lambda row: build_check_response(row, now))


async def fetch_reports(
    executor: Executor, administration_ids: list[UUID]
) -> defaultdict[UUID, list[ReportResponse]]:
    rows = await fetch_related_rows(executor, SELECT_REPORTS, administration_ids)
    return group_rows(rows, "administration_id", ReportResponse.model_validate)


async def attach_checks_and_reports(
    executor: Executor, rows: Sequence[ColumnValues], now: datetime
) -> None:
    checks = await fetch_checks(executor, [row["id"] for row in rows if row["high_risk"]], now)
    reports = await fetch_reports(executor, [row["id"] for row in rows if row["has_reports"]])
    for row in rows:
        row["double_checks"] = checks[row["id"]]
        row["reports"] = reports[row["id"]]


def derive_fields(administration: Body, now: datetime) -> Body:
    """Set the fields that follow from the stored ones, as they read at `now`."""
    administration.early_before = administration.due_at - EARLY_WINDOW
    administration.status = derive_status(
        administration.status,
        due_at=administration.due_at,
        missed_after=administration.missed_after,
        is_as_needed=administration.is_as_needed,
        now=now,
    )
    return administration


def build_response(row: ColumnValues, now: datetime) -> AdministrationResponse:
    return AdministrationResponse.model_validate(derive_fields(SimpleNamespace(**row), now))


def build_administration_query(statement: Select[Any]) -> BodyQuery:
    return BodyQuery(
        AdministrationResponse,
        statement,
        caller_fields=("early_before", "double_checks", "reports"),
        extra_column="has_reports",
    )


async def fetch_administrations(
    executor: Executor, query: BodyQuery, params: Mapping[str, Any], now: datetime
) -> list[Body]:
    """Checks and reports take one further query each, and none if no row can have any."""
    pairs = await query.fetch_pairs(executor, params)
    checks = await fetch_checks(executor, [body.id for body, _ in pairs if body.high_risk], now)
    reports = await fetch_reports(executor, [body.id for body, has_reports in pairs if has_reports])
    for body, has_reports in pairs:
        body.double_checks = checks[body.id] if body.high_risk else ()
        body.reports = reports[body.id] if has_reports else ()
    return [derive_fields(body, now) for body, _ in pairs]
