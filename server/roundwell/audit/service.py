from datetime import datetime
from uuid import UUID

from sqlmodel import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.audit.models import AuditAction, AuditEntry


async def record_audit_entry(
    session: AsyncSession,
    *,
    action: AuditAction,
    now: datetime,
    user_id: UUID | None = None,
    provider_id: UUID | None = None,
    patient_id: UUID | None = None,
    subject_id: UUID | None = None,
    detail: str | None = None,
) -> None:
    await session.exec(
        insert(AuditEntry).values(
            recorded_at=now,
            action=action,
            user_id=user_id,
            provider_id=provider_id,
            patient_id=patient_id,
            subject_id=subject_id,
            detail=detail,
        )
    )
