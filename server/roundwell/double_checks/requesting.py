"""The request for a double check."""

from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.models import (
    Administration,
    AdministrationStatus,
    CheckStatus,
    DoubleCheck,
)
from roundwell.administrations.schemas import DoubleCheckResponse
from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.auth.dependencies import Actor
from roundwell.deliveries.schemas import PushData, PushKind
from roundwell.deliveries.service import enqueue_push
from roundwell.double_checks.models import Photo
from roundwell.double_checks.queries import (
    get_administration_patient_id,
    get_check_response,
    select_team_members_on_duty,
)
from roundwell.double_checks.schemas import DoubleCheckRequest
from roundwell.double_checks.service import require_not_cancelled
from roundwell.errors import ConflictError, IdAlreadyUsedError, InvalidFieldError
from roundwell.organisations.models import User
from roundwell.patients.service import lock_team_patient

REQUEST_LIFETIME = timedelta(minutes=30)


def require_check_needed(administration: Administration) -> None:
    if not administration.high_risk:
        reason = "is not high risk"
    elif administration.status == AdministrationStatus.GIVEN:
        reason = "is already given"
    elif administration.dose == 0:
        reason = "has a dose of 0"
    else:
        return
    raise ConflictError("check_not_needed", f"administration {administration.id} {reason}")


def resolve_dose(stored_dose: Decimal | None, requested_dose: Decimal | None) -> Decimal:
    """Return the dose that the checker sees."""
    if stored_dose is None:
        if requested_dose is None:
            raise ConflictError("dose_required", "dose is required: no advice covers this day")
        return requested_dose
    if requested_dose not in (None, stored_dose):
        raise ConflictError("dose_mismatch", f"dose must be {stored_dose}, got {requested_dose}")
    return stored_dose


async def validate_photo(session: AsyncSession, *, request: DoubleCheckRequest) -> None:
    if request.photo_id is None:
        return
    photo = await session.get(Photo, request.photo_id)
    if photo is None or photo.administration_id != request.administration_id:
        raise InvalidFieldError(
            "photoId", f"must be a photo of administration {request.administration_id}"
        )


async def require_no_pending_check(
    session: AsyncSession, *, administration_id: UUID, now: datetime
) -> None:
    checks = await session.exec(
        select(DoubleCheck).where(
            DoubleCheck.administration_id == administration_id,
            DoubleCheck.status == CheckStatus.PENDING,
        )
    )
    check = checks.first()
    if check is None:
        return
    current = await get_check_response(session, check_id=check.id, now=now)
    if current.status == CheckStatus.PENDING:
        raise ConflictError("check_already_pending", f"check {check.id} is pending", current)
    # Stores the derived expiry, because the unique index allows one pending row.
    check.status = current.status
    await session.flush()


async def request_check(
    session: AsyncSession, *, actor: Actor, request: DoubleCheckRequest, now: datetime
) -> DoubleCheckResponse:
    patient_id = await get_administration_patient_id(
        session, actor=actor, administration_id=request.administration_id
    )
    if request.checker_id == actor.id:
        raise InvalidFieldError("checkerId", "must not be the requester")
    # The checker is locked before the patient, the order that going off duty uses too.
    checkers = await session.exec(
        select_team_members_on_duty(patient_id, now)
        .where(User.id == request.checker_id)
        .with_for_update(read=True, of=User)
    )
    await lock_team_patient(session, actor=actor, patient_id=patient_id)

    stored = await session.get(DoubleCheck, request.id)
    if stored is not None:
        if (stored.administration_id, stored.requested_by) != (request.administration_id, actor.id):
            raise IdAlreadyUsedError(request.id)
        return await get_check_response(session, check_id=request.id, now=now)

    administration = await session.get_one(Administration, request.administration_id)
    require_not_cancelled(administration, now)
    require_check_needed(administration)
    dose = resolve_dose(administration.dose, request.dose)
    await validate_photo(session, request=request)
    await require_no_pending_check(session, administration_id=administration.id, now=now)
    checker = checkers.first()
    if checker is None:
        raise ConflictError(
            "checker_unavailable", f"user {request.checker_id} is not an on-duty team member"
        )

    session.add(
        DoubleCheck(
            **request.model_dump(exclude={"dose"}),
            dose=dose,
            requested_by=actor.id,
            created_at=now,
            expires_at=now + REQUEST_LIFETIME,
        )
    )
    data = PushData(
        kind=PushKind.CHECK_REQUESTED, patient_id=patient_id, administration_id=administration.id
    )
    await enqueue_push(session, user_ids=[checker.id], data=data, now=now)
    await record_audit_entry(
        session,
        action=AuditAction.CHECK_REQUESTED,
        now=now,
        user_id=actor.id,
        patient_id=patient_id,
        subject_id=request.id,
        detail=f"{administration.drug} {dose} {administration.unit}, checker {checker.name}",
    )
    return await get_check_response(session, check_id=request.id, now=now)
