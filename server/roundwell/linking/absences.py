"""Periods in hospital or on leave, during which doses are cancelled instead of missed."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.generation import synchronize_administrations
from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.auth.dependencies import Actor
from roundwell.errors import ConflictError, IdAlreadyUsedError, InvalidFieldError
from roundwell.linking.schemas import AbsenceRequest
from roundwell.patients.models import Absence, Patient
from roundwell.patients.records import lock_team_record
from roundwell.patients.service import lock_team_patient
from roundwell.schemas import MAX_INSTANT

# A mistyped month or year must not cancel the missed doses of that whole period.
MAX_BACKDATING = timedelta(days=14)


def has_overlap(first: Absence, second: Absence) -> bool:
    earliest_end = min(first.ends_at or MAX_INSTANT, second.ends_at or MAX_INSTANT)
    return max(first.starts_at, second.starts_at) < earliest_end


def check_period(request: AbsenceRequest, now: datetime) -> None:
    if request.ends_at is not None and request.ends_at <= request.starts_at:
        raise InvalidFieldError(
            "endsAt", f"must be after startsAt, got {request.ends_at.isoformat()}"
        )
    if request.starts_at < now - MAX_BACKDATING:
        raise InvalidFieldError(
            "startsAt",
            f"must be at most {MAX_BACKDATING.days} days ago, got {request.starts_at.isoformat()}",
        )


async def apply_absence(
    session: AsyncSession,
    absence: Absence,
    *,
    actor: Actor,
    patient: Patient,
    action: AuditAction,
    now: datetime,
) -> None:
    others = await session.exec(
        select(Absence).where(Absence.patient_id == patient.id, Absence.id != absence.id)
    )
    if any(has_overlap(absence, other) for other in others):
        raise ConflictError("absence_overlaps", "the period overlaps another absence")
    await synchronize_administrations(
        session, patient=patient, now=now, changed_from=absence.ends_at
    )
    end = absence.ends_at.isoformat() if absence.ends_at else "further notice"
    await record_audit_entry(
        session,
        action=action,
        now=now,
        user_id=actor.id,
        patient_id=patient.id,
        subject_id=absence.id,
        detail=f"{absence.kind} from {absence.starts_at.isoformat()} until {end}",
    )


async def create_absence(
    session: AsyncSession, *, actor: Actor, patient_id: UUID, request: AbsenceRequest, now: datetime
) -> Absence:
    patient = await lock_team_patient(session, actor=actor, patient_id=patient_id)
    if stored := await session.get(Absence, request.id):
        if stored.patient_id != patient_id:
            raise IdAlreadyUsedError(request.id)
        return stored
    check_period(request, now)
    absence = Absence(**request.model_dump(), patient_id=patient_id, created_by=actor.id)
    session.add(absence)
    await apply_absence(
        session, absence, actor=actor, patient=patient, action=AuditAction.ABSENCE_CREATED, now=now
    )
    return absence


async def end_absence(
    session: AsyncSession, *, actor: Actor, absence_id: UUID, ends_at: datetime, now: datetime
) -> Absence:
    """An end at or before the start withdraws the absence."""
    absence, patient = await lock_team_record(session, Absence, actor=actor, record_id=absence_id)
    absence.ends_at = max(ends_at, absence.starts_at)
    await apply_absence(
        session, absence, actor=actor, patient=patient, action=AuditAction.ABSENCE_ENDED, now=now
    )
    return absence
