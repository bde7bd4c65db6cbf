"""One patient's audit entries and administration events, as a single CSV table."""

import csv
import io
from collections.abc import Iterable
from dataclasses import astuple, dataclass, fields
from datetime import datetime
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.models import Administration, AdministrationEvent, DoubleCheck
from roundwell.audit.models import AuditEntry
from roundwell.decimals import format_decimal
from roundwell.organisations.models import Provider, User

FORMULA_PREFIXES = ("=", "+", "-", "@")


@dataclass(frozen=True)
class TrailRow:
    recorded_at: datetime
    actor: str
    action: str
    record_id: UUID | None
    drug: str | None = None
    dose: Decimal | None = None
    unit: str | None = None
    due_at: datetime | None = None
    acted_at: datetime | None = None
    status: str | None = None
    checker: str | None = None
    detail: str | None = None


async def list_audit_rows(session: AsyncSession, *, patient_id: UUID) -> list[TrailRow]:
    statement = (
        select(AuditEntry, User.name, Provider.name)
        .outerjoin(User, col(User.id) == AuditEntry.user_id)
        .outerjoin(Provider, col(Provider.id) == AuditEntry.provider_id)
        .where(AuditEntry.patient_id == patient_id)
        .order_by(col(AuditEntry.id))
    )
    return [
        TrailRow(
            recorded_at=entry.recorded_at,
            actor=user_name or provider_name or "command line",
            action=entry.action,
            record_id=entry.subject_id,
            detail=entry.detail,
        )
        for entry, user_name, provider_name in await session.exec(statement)
    ]


def describe_event(event: AdministrationEvent) -> str:
    details = {
        "reason": event.reason,
        "note": event.note,
        "postponed minutes": event.postpone_minutes,
        "correction reason": event.correction_reason,
        "report": event.report_kind,
        "refusal": event.refusal_code,
    }
    return "; ".join(f"{label}: {value}" for label, value in details.items() if value)


async def list_event_rows(session: AsyncSession, *, patient_id: UUID) -> list[TrailRow]:
    checker = aliased(User)
    statement = (
        select(AdministrationEvent, Administration, User.name, checker.name)
        .join(Administration, col(Administration.id) == AdministrationEvent.administration_id)
        .join(User, col(User.id) == AdministrationEvent.user_id)
        .outerjoin(DoubleCheck, col(DoubleCheck.id) == AdministrationEvent.double_check_id)
        .outerjoin(checker, col(checker.id) == DoubleCheck.checker_id)
        .where(Administration.patient_id == patient_id)
        .order_by(col(AdministrationEvent.sequence_number))
    )
    return [
        TrailRow(
            recorded_at=event.recorded_at,
            actor=user_name,
            action=f"administration_{event.kind}",
            record_id=administration.id,
            drug=f"{administration.drug} {administration.strength}".strip(),
            # Never the row's dose, which may have changed since the event.
            dose=event.dose,
            unit=administration.unit,
            due_at=administration.due_at,
            acted_at=event.acted_at,
            status=event.status,
            checker=checker_name,
            detail=describe_event(event),
        )
        for event, administration, user_name, checker_name in await session.exec(statement)
    ]


async def list_trail_rows(session: AsyncSession, *, patient_id: UUID) -> list[TrailRow]:
    audit_rows = await list_audit_rows(session, patient_id=patient_id)
    event_rows = await list_event_rows(session, patient_id=patient_id)
    return sorted(audit_rows + event_rows, key=lambda row: row.recorded_at)


def format_value(value: object, time_zone: ZoneInfo) -> str:
    if value is None:
        return ""
    if isinstance(value, datetime):
        return value.astimezone(time_zone).isoformat(timespec="seconds")
    if isinstance(value, Decimal):
        return format_decimal(value)
    return escape_formulas(str(value))


def escape_formulas(text: str) -> str:
    """Put an apostrophe wherever a spreadsheet could start a cell with a formula.

    That includes the text after a semicolon, the column separator in many European locales.
    """
    parts = " ".join(text.split()).split(";")
    return ";".join(
        f"'{part}" if part.lstrip(' "').startswith(FORMULA_PREFIXES) else part for part in parts
    )


def render_trail_csv(rows: Iterable[TrailRow], time_zone: ZoneInfo) -> str:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(field.name for field in fields(TrailRow))
    writer.writerows([format_value(value, time_zone) for value in astuple(row)] for row in rows)
    return output.getvalue()
