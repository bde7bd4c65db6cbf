"""Given, not given, postpone, and the report of a dose given without a double check."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.entries import record_entry
from roundwell.administrations.limits import is_over_limit
from roundwell.administrations.models import AdministrationStatus, EventKind
from roundwell.administrations.refusals import Refusal
from roundwell.administrations.reports import record_report, refuse_with_report
from roundwell.administrations.requests import Action, ActRequest
from roundwell.administrations.responses import build_response
from roundwell.administrations.rules import (
    check_reason,
    find_approval_id,
    find_given_refusal,
    find_not_given_refusal,
    find_postpone_refusal,
)
from roundwell.administrations.status import LATE_WINDOW
from roundwell.administrations.writes import (
    Write,
    WriteResult,
    begin_write,
    build_conflict,
    build_receipt,
    record_event,
    replay_write,
)
from roundwell.auth.dependencies import Actor
from roundwell.clock import check_not_in_future
from roundwell.errors import InvalidFieldError


async def sign_given(session: AsyncSession, write: Write, request: ActRequest) -> WriteResult:
    administration = build_response(write.row, request.acted_at)
    dose = request.dose or administration.dose
    check_id = find_approval_id(
        administration, user_id=write.actor.id, dose=dose, at=request.acted_at
    )
    exceeds_limit = await is_over_limit(
        session, administration=administration, acted_at=request.acted_at
    )
    if refusal := find_given_refusal(
        administration, request, has_approval=check_id is not None, exceeds_limit=exceeds_limit
    ):
        return await refuse_with_report(session, write, request, refusal)
    changes = {
        "status": AdministrationStatus.GIVEN,
        "acted_at": request.acted_at,
        "acted_by": write.actor.id,
        "note": request.note,
        "dose": administration.dose or request.dose,
        "is_dose_phoned": administration.dose is None,
        "double_check_id": check_id,
        "exceeds_limit": exceeds_limit,
    }
    return await record_entry(session, write, changes=changes, event={"kind": EventKind.GIVEN})


async def sign_not_given(session: AsyncSession, write: Write, request: ActRequest) -> WriteResult:
    check_reason(request.reason, request.note)
    if refusal := find_not_given_refusal(build_response(write.row, request.acted_at), request):
        raise build_conflict(write, refusal)
    changes = {
        "status": AdministrationStatus.NOT_GIVEN,
        "acted_at": request.acted_at,
        "acted_by": write.actor.id,
        "reason": request.reason,
        "note": request.note,
    }
    return await record_entry(session, write, changes=changes, event={"kind": EventKind.NOT_GIVEN})


async def postpone_dose(session: AsyncSession, write: Write, request: ActRequest) -> WriteResult:
    if request.postpone_minutes is None:
        raise InvalidFieldError("postponeMinutes", "is required for postpone")
    administration = build_response(write.row, request.acted_at)
    postponement = timedelta(minutes=request.postpone_minutes)
    if refusal := find_postpone_refusal(administration, request, postponement):
        raise build_conflict(write, refusal)
    due_at = administration.due_at + postponement
    version = administration.version + 1
    await record_event(
        session,
        write,
        changes={
            "status": AdministrationStatus.POSTPONED,
            "version": version,
            "due_at": due_at,
            "missed_after": None if administration.missed_after is None else due_at + LATE_WINDOW,
            "postpone_until": None,
            "acted_at": request.acted_at,
            "acted_by": write.actor.id,
            "recorded_at": write.now,
        },
        event={
            "kind": EventKind.POSTPONED,
            "acted_at": request.acted_at,
            "postpone_minutes": request.postpone_minutes,
            "note": request.note,
        },
    )
    return await build_receipt(session, write, event_version=version)


async def report_given(session: AsyncSession, write: Write, request: ActRequest) -> WriteResult:
    await record_report(session, write, request, refusal=None)
    return await build_receipt(session, write, event_version=write.row["version"])


ACTION_HANDLERS = {
    Action.GIVEN: sign_given,
    Action.NOT_GIVEN: sign_not_given,
    Action.POSTPONE: postpone_dose,
    Action.REPORT_GIVEN: report_given,
}


async def act_on_administration(
    session: AsyncSession,
    *,
    actor: Actor,
    administration_id: UUID,
    request: ActRequest,
    now: datetime,
) -> WriteResult:
    check_not_in_future("actedAt", request.acted_at, now)
    write = await begin_write(
        session, actor=actor, administration_id=administration_id, request_id=request.id, now=now
    )
    if write.is_replay:
        return await replay_write(session, write)
    if write.is_team_patient:
        return await ACTION_HANDLERS[request.action](session, write, request)
    if request.action in (Action.GIVEN, Action.REPORT_GIVEN):
        return await refuse_with_report(session, write, request, Refusal.PATIENT_UNLINKED)
    raise build_conflict(write, Refusal.PATIENT_UNLINKED)
