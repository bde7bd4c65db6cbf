"""The ways in which a pending check ends: a decision, a withdrawal or the checker leaving."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.models import (
    Administration,
    AdministrationStatus,
    CheckStatus,
    DoubleCheck,
)
from roundwell.administrations.schemas import DoubleCheckResponse
from roundwell.administrations.status import derive_status
from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.auth.dependencies import Actor
from roundwell.deliveries.schemas import PushData, PushKind
from roundwell.deliveries.service import enqueue_push
from roundwell.double_checks.queries import get_check_response
from roundwell.double_checks.schemas import DecisionRequest
from roundwell.errors import ConflictError, ForbiddenError, InvalidFieldError
from roundwell.organisations.models import User
from roundwell.patients.models import Patient
from roundwell.patients.records import get_team_patient_id
from roundwell.patients.service import lock_patient, lock_team_patient

APPROVAL_LIFETIME = timedelta(minutes=60)


def require_not_cancelled(administration: Administration, now: datetime) -> None:
    status = derive_status(
        administration.status,
        due_at=administration.due_at,
        missed_after=administration.missed_after,
        is_as_needed=administration.is_as_needed,
        now=now,
    )
    if status == AdministrationStatus.CANCELLED:
        raise ConflictError("cancelled", f"administration {administration.id} is cancelled")


def require_pending(check: DoubleCheckResponse) -> None:
    if check.status != CheckStatus.PENDING:
        code = "check_expired" if check.status == CheckStatus.EXPIRED else "check_not_pending"
        raise ConflictError(code, f"check {check.id} is {check.status}, not pending", check)


async def lock_check(
    session: AsyncSession, *, actor: Actor, check_id: UUID
) -> tuple[DoubleCheck, Patient]:
    patient_id = await get_team_patient_id(
        session,
        actor=actor,
        statement=select(Administration.patient_id)
        .join(DoubleCheck)
        .where(DoubleCheck.id == check_id),
        record_name=f"check {check_id}",
    )
    patient = await lock_team_patient(session, actor=actor, patient_id=patient_id)
    return await session.get_one(DoubleCheck, check_id), patient


async def void_earlier_approvals(session: AsyncSession, *, check: DoubleCheck) -> None:
    """A requester who has been told not to give the dose can't use an earlier approval of it."""
    await session.exec(
        update(DoubleCheck)
        .where(
            col(DoubleCheck.administration_id) == check.administration_id,
            col(DoubleCheck.requested_by) == check.requested_by,
            col(DoubleCheck.status) == CheckStatus.APPROVED,
        )
        .values(status=CheckStatus.VOIDED)
    )


async def decide_check(
    session: AsyncSession, *, actor: Actor, check_id: UUID, request: DecisionRequest, now: datetime
) -> DoubleCheckResponse:
    """Repeating a decision returns the first result."""
    decision = CheckStatus(request.decision)
    check, patient = await lock_check(session, actor=actor, check_id=check_id)
    if check.checker_id != actor.id:
        raise ForbiddenError(f"only its checker can decide check {check_id}")
    if decision == CheckStatus.REJECTED and request.note is None:
        raise InvalidFieldError("note", "is required when decision is rejected")
    current = await get_check_response(session, check_id=check_id, now=now)
    if current.status == decision:
        return current
    require_pending(current)
    require_not_cancelled(await session.get_one(Administration, check.administration_id), now)

    check.status = decision
    check.note = request.note
    check.decided_at = now
    if decision == CheckStatus.APPROVED:
        check.approval_expires_at = now + APPROVAL_LIFETIME
    else:
        await void_earlier_approvals(session, check=check)

    data = PushData(
        kind=PushKind.CHECK_DECIDED,
        patient_id=patient.id,
        administration_id=check.administration_id,
    )
    await enqueue_push(session, user_ids=[check.requested_by], data=data, now=now)
    await record_audit_entry(
        session,
        action=AuditAction.CHECK_DECIDED,
        now=now,
        user_id=actor.id,
        patient_id=patient.id,
        subject_id=check_id,
        detail=request.decision if request.note is None else f"{request.decision}: {request.note}",
    )
    return await get_check_response(session, check_id=check_id, now=now)


async def withdraw_check(
    session: AsyncSession, *, actor: Actor, check_id: UUID, now: datetime
) -> DoubleCheckResponse:
    """A check that has already ended without a decision is returned unchanged."""
    check, patient = await lock_check(session, actor=actor, check_id=check_id)
    if check.requested_by != actor.id:
        raise ForbiddenError(f"only its requester can withdraw check {check_id}")
    current = await get_check_response(session, check_id=check_id, now=now)
    if current.status in (CheckStatus.WITHDRAWN, CheckStatus.EXPIRED, CheckStatus.VOIDED):
        return current
    require_pending(current)

    check.status = CheckStatus.WITHDRAWN
    await record_audit_entry(
        session,
        action=AuditAction.CHECK_WITHDRAWN,
        now=now,
        user_id=actor.id,
        patient_id=patient.id,
        subject_id=check_id,
    )
    return await get_check_response(session, check_id=check_id, now=now)


async def expire_checks_for_checker(
    session: AsyncSession, *, checker_id: UUID, now: datetime
) -> None:
    """Call before updating the user's row, in the transaction that takes the user off duty."""
    # Waits for requests that have found the user on duty, and makes later ones wait.
    await session.exec(select(User.id).where(User.id == checker_id).with_for_update(key_share=True))
    rows = await session.exec(
        select(DoubleCheck, Administration.patient_id)
        .join(Administration)
        .where(
            DoubleCheck.checker_id == checker_id,
            DoubleCheck.status == CheckStatus.PENDING,
            DoubleCheck.expires_at > now,
        )
        # Transactions that lock patients in the same order can't deadlock.
        .order_by(col(Administration.patient_id))
    )
    for check, patient_id in rows.all():
        await lock_patient(session, patient_id=patient_id)
        await session.refresh(check)
        if check.status == CheckStatus.PENDING:
            check.status = CheckStatus.EXPIRED
            check.expires_at = now
            await record_audit_entry(
                session,
                action=AuditAction.CHECK_EXPIRED,
                now=now,
                user_id=checker_id,
                patient_id=patient_id,
                subject_id=check.id,
                detail="checker went off duty",
            )
