from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.anticoagulation.models import AdviceRead, DosingAdvice
from roundwell.anticoagulation.queries import get_advice_response
from roundwell.anticoagulation.schemas import AdviceReceipt
from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.auth.dependencies import Actor
from roundwell.patients.records import lock_owning_patient


async def mark_advice_read(
    session: AsyncSession, *, actor: Actor, advice_id: UUID, now: datetime
) -> AdviceReceipt:
    patient = await lock_owning_patient(
        session,
        actor=actor,
        statement=select(DosingAdvice.patient_id).where(DosingAdvice.id == advice_id),
        record_name=f"advice {advice_id}",
    )

    if await session.get(AdviceRead, (advice_id, actor.id)) is None:
        session.add(AdviceRead(advice_id=advice_id, user_id=actor.id, read_at=now))
        advice = await session.get_one(DosingAdvice, advice_id)
        if advice.read_by is None:
            advice.read_by = actor.id
            advice.read_at = now
        await record_audit_entry(
            session,
            action=AuditAction.ADVICE_READ,
            now=now,
            user_id=actor.id,
            patient_id=patient.id,
            subject_id=advice_id,
        )
    response = await get_advice_response(session, advice_id=advice_id, user_id=actor.id)
    return AdviceReceipt(**dict(response), patient_revision=patient.revision)
