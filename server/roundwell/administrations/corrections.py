"""Replacing a signed entry. The earlier entry stays in the events."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.entries import record_entry
from roundwell.administrations.limits import is_over_limit
from roundwell.administrations.models import AdministrationStatus, EventKind
from roundwell.administrations.refusals import Refusal
from roundwell.administrations.reports import refuse_with_report
from roundwell.administrations.requests import CorrectionRequest
from roundwell.administrations.responses import build_response
from roundwell.administrations.rules import check_reason, find_approval_id, find_dose_refusal
from roundwell.administrations.schemas import AdministrationResponse
from roundwell.administrations.status import SIGNED_STATUSES
from roundwell.administrations.writes import (
    Write,
    WriteResult,
    begin_write,
    build_conflict,
    replay_write,
)
from roundwell.auth.dependencies import Actor
from roundwell.clock import check_not_in_future
from roundwell.errors import ForbiddenError
from roundwell.orders.schedule import convert_to_instant
from roundwell.rows import ColumnValues


def get_prescribed_dose(write: Write) -> Decimal | None:
    """Return the dose from the order or advice. A phoned dose belongs to the entry instead."""
    return None if write.row["is_dose_phoned"] else write.row["dose"]


def find_check_id(
    write: Write, current: AdministrationResponse, request: CorrectionRequest
) -> UUID | None:
    """A given dose keeps its check. A new check may precede the dose or the correction."""
    dose = request.dose or current.dose
    if current.status is AdministrationStatus.GIVEN and dose == current.dose:
        return current.double_check_id
    user_id = write.actor.id
    return find_approval_id(
        current, user_id=user_id, dose=dose, at=request.acted_at
    ) or find_approval_id(current, user_id=user_id, dose=dose, at=write.now)


def find_refusal(
    write: Write, current: AdministrationResponse, request: CorrectionRequest
) -> Refusal | None:
    """Raises ForbiddenError only on a current version: a stale one may be the author's own."""
    if not write.is_team_patient:
        return Refusal.PATIENT_UNLINKED
    if current.version != request.version:
        return Refusal.VERSION_CONFLICT
    if current.status not in SIGNED_STATUSES:
        return Refusal.NOT_SIGNED
    if current.acted_by != write.actor.id and not write.actor.is_coordinator:
        raise ForbiddenError("only the entry's author or a coordinator can correct it")
    if request.status != "due" and request.acted_at < current.signable_from:
        return Refusal.NOT_SIGNABLE_YET
    if request.status != "given":
        return None
    if refusal := find_dose_refusal(
        prescribed_dose=get_prescribed_dose(write),
        entered_dose=request.dose or current.dose,
        note=request.note or request.correction_reason,
    ):
        return refusal
    if current.high_risk and find_check_id(write, current, request) is None:
        return Refusal.DOUBLE_CHECK_REQUIRED
    return None


def is_unrecorded_dose(
    write: Write, current: AdministrationResponse, request: CorrectionRequest
) -> bool:
    """Tell a statement that medicine was given from an edit of the entry that already says so."""
    is_same_entry = current.version == request.version or current.acted_by == write.actor.id
    is_recorded = current.status is AdministrationStatus.GIVEN and is_same_entry
    return request.status == "given" and not is_recorded


def get_reopened_status(
    current: AdministrationResponse, time_zone: ZoneInfo
) -> AdministrationStatus:
    """A postponement outlasts the entry that followed it."""
    if current.scheduled_time is None:
        return AdministrationStatus.DUE
    scheduled_at = convert_to_instant(current.scheduled_date, current.scheduled_time, time_zone)
    is_postponed = current.due_at != scheduled_at
    return AdministrationStatus.POSTPONED if is_postponed else AdministrationStatus.DUE


async def build_changes(
    session: AsyncSession, write: Write, current: AdministrationResponse, request: CorrectionRequest
) -> ColumnValues:
    status = AdministrationStatus(request.status)
    changes: ColumnValues = {
        "status": status,
        "is_corrected": True,
        "acted_at": request.acted_at,
        "reason": request.reason if status is AdministrationStatus.NOT_GIVEN else None,
        "note": request.note,
    }
    # Correcting a detail, such as the time, leaves the entry in the name of who gave the dose.
    if status is not current.status:
        changes["acted_by"] = write.actor.id
    if status is AdministrationStatus.GIVEN:
        return changes | {
            "dose": get_prescribed_dose(write) or request.dose or current.dose,
            "is_dose_phoned": get_prescribed_dose(write) is None,
            "double_check_id": find_check_id(write, current, request),
            "exceeds_limit": await is_over_limit(
                session, administration=current, acted_at=request.acted_at
            ),
        }
    changes |= {
        "dose": get_prescribed_dose(write),
        "is_dose_phoned": False,
        "double_check_id": None,
        "exceeds_limit": False,
        "effect": None,
        "later_advised_dose": None,
    }
    if status is AdministrationStatus.DUE:
        changes["status"] = get_reopened_status(current, write.actor.time_zone)
        changes |= {"acted_at": None, "acted_by": None, "recorded_at": None, "note": None}
    return changes


async def correct_administration(
    session: AsyncSession,
    *,
    actor: Actor,
    administration_id: UUID,
    request: CorrectionRequest,
    now: datetime,
) -> WriteResult:
    check_not_in_future("actedAt", request.acted_at, now)
    if request.status == "not_given":
        check_reason(request.reason, request.note)
    write = await begin_write(
        session, actor=actor, administration_id=administration_id, request_id=request.id, now=now
    )
    if write.is_replay:
        return await replay_write(session, write)
    current = build_response(write.row, now)
    if refusal := find_refusal(write, current, request):
        if is_unrecorded_dose(write, current, request):
            return await refuse_with_report(session, write, request, refusal)
        raise build_conflict(write, refusal)
    return await record_entry(
        session,
        write,
        changes=await build_changes(session, write, current, request),
        event={
            "kind": EventKind.CORRECTED,
            "acted_at": request.acted_at,
            "note": request.note,
            "correction_reason": request.correction_reason,
        },
    )
