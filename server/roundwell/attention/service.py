from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from roundwell.administrations.models import Administration, AdministrationEvent, EventKind
from roundwell.anticoagulation.models import DosingAdvice, InrMeasurement
from roundwell.attention.models import Acknowledgement, AttentionKind
from roundwell.attention.schemas import AcknowledgementRequest
from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.auth.dependencies import Actor
from roundwell.errors import IdAlreadyUsedError, NotFoundError
from roundwell.orders.models import FeedRefusal
from roundwell.patients.service import lock_team_patient
from roundwell.schemas import WriteReceipt


def select_subject_patient(kind: AttentionKind, subject_id: UUID) -> SelectOfScalar[UUID]:
    match kind:
        case (
            AttentionKind.MISSED_DOSE | AttentionKind.LIMIT_EXCEEDED | AttentionKind.ADVICE_DIFFERS
        ):
            return select(Administration.patient_id).where(Administration.id == subject_id)
        case AttentionKind.REPORT:
            return (
                select(Administration.patient_id)
                .join(AdministrationEvent)
                .where(
                    AdministrationEvent.id == subject_id,
                    AdministrationEvent.kind == EventKind.REPORTED,
                )
            )
        case AttentionKind.INR_SEND_FAILED | AttentionKind.ADVICE_LATE:
            return select(InrMeasurement.patient_id).where(InrMeasurement.id == subject_id)
        case AttentionKind.MEASUREMENT_OVERDUE:
            return select(DosingAdvice.patient_id).where(DosingAdvice.id == subject_id)
        case AttentionKind.FEED_REFUSED:
            return select(FeedRefusal.patient_id).where(FeedRefusal.id == subject_id)


async def acknowledge_item(
    session: AsyncSession, *, actor: Actor, request: AcknowledgementRequest, now: datetime
) -> WriteReceipt:
    """Accepts an item that is resolved or acknowledged already, so that no note is lost."""
    patient = await lock_team_patient(session, actor=actor, patient_id=request.patient_id)
    patient_ids = await session.exec(select_subject_patient(request.kind, request.subject_id))
    if patient_ids.first() != patient.id:
        raise NotFoundError(
            f"patient {patient.id} has no subject {request.subject_id} of kind {request.kind}"
        )

    stored = await session.get(Acknowledgement, request.id)
    if stored is None:
        session.add(Acknowledgement(**request.model_dump(), user_id=actor.id, acknowledged_at=now))
        await record_audit_entry(
            session,
            action=AuditAction.ITEM_ACKNOWLEDGED,
            now=now,
            user_id=actor.id,
            patient_id=patient.id,
            subject_id=request.subject_id,
            detail=f"{request.kind}: {request.note}",
        )
    elif (stored.user_id, stored.kind, stored.subject_id) != (
        actor.id,
        request.kind,
        request.subject_id,
    ):
        raise IdAlreadyUsedError(request.id)
    return WriteReceipt(patient_revision=patient.revision)
