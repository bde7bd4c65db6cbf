from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.anticoagulation.models import AdviceRead, DosingAdvice
from roundwell.anticoagulation.queries import get_advice_response
from roundwell.anticoagulation.schemas import AdviceReceipt
from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.auth.dependencies import Actor
from roundwell.patients.records import lock_team_record


async def mark_advice_read(
    session: AsyncSession, *, actor: Actor, advice_id: UUID, now: datetime
) -> AdviceReceipt:
    advice, patient = await lock_team_record(
        session, DosingAdvice, actor=actor, record_id=advice_id
    )

    if await session.get(AdviceRead, (advice_id, actor.id)) is None:
        session.add(AdviceRead(advice_id=advice_id, user_id=actor.id, read_at=now))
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
