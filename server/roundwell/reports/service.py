from datetime import date, datetime
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.auth.dependencies import Actor
from roundwell.reports.pdf import render_chart
from roundwell.reports.records import load_chart_records
from roundwell.settings import Settings


async def export_chart(
    session: AsyncSession,
    *,
    actor: Actor,
    patient_id: UUID,
    month: date,
    settings: Settings,
    now: datetime,
) -> bytes:
    """Return the PDF for the month that starts on `month`."""
    records = await load_chart_records(
        session, actor=actor, patient_id=patient_id, month=month, now=now
    )
    pdf = await run_in_threadpool(
        render_chart, records, settings.chart_font_path, settings.chart_bold_font_path
    )
    await record_audit_entry(
        session,
        action=AuditAction.CHART_EXPORTED,
        now=now,
        user_id=actor.id,
        patient_id=patient_id,
        detail=f"{month:%Y-%m}",
    )
    return pdf
