"""A statement that medicine was given is kept, also when it can't change the status."""

from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.entries import synchronize_after_write
from roundwell.administrations.models import EventKind, ReportKind
from roundwell.administrations.refusals import Refusal
from roundwell.administrations.requests import ActRequest, CorrectionRequest
from roundwell.administrations.responses import attach_checks_and_reports, build_response
from roundwell.administrations.rules import classify_report
from roundwell.administrations.writes import Write, build_conflict, record_event
from roundwell.deliveries.schemas import PushData, PushKind
from roundwell.errors import ConflictError
from roundwell.orders.models import DoseSource
from roundwell.patients.pushes import enqueue_team_push


async def record_report(
    session: AsyncSession,
    write: Write,
    request: ActRequest | CorrectionRequest,
    *,
    refusal: Refusal | None,
) -> None:
    """`refusal` is None when the user chose to report a dose instead of signing it."""
    administration = build_response(write.row, write.now)
    is_without_check = administration.high_risk and refusal in (None, Refusal.DOUBLE_CHECK_REQUIRED)
    kind = classify_report(
        administration, user_id=write.actor.id, is_without_check=is_without_check
    )
    await record_event(
        session,
        write,
        changes={"has_reports": True},
        event={
            "kind": EventKind.REPORTED,
            "acted_at": request.acted_at,
            # Never the row's dose, which may have changed since the phone showed it.
            "dose": request.dose,
            "note": request.note,
            "report_kind": kind,
            "refusal_code": refusal,
        },
    )
    # An order that replaced this one must not offer the day's advised dose again.
    if administration.dose_source is DoseSource.ADVICE:
        await synchronize_after_write(session, write)
    if kind is ReportKind.POSSIBLE_DOUBLE_DOSE:
        data = PushData(
            kind=PushKind.ATTENTION_NEEDED,
            patient_id=administration.patient_id,
            administration_id=administration.id,
        )
        await enqueue_team_push(session, data=data, coordinators_only=True, now=write.now)


async def refuse_with_report(
    session: AsyncSession, write: Write, request: ActRequest | CorrectionRequest, refusal: Refusal
) -> ConflictError:
    await record_report(session, write, request, refusal=refusal)
    await attach_checks_and_reports(session, [write.row], write.now)
    return build_conflict(write, refusal)
