from datetime import date, datetime
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from reportlab.pdfbase.ttfonts import TTFError
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.auth.dependencies import Actor
from roundwell.reports.pdf import render_chart
from roundwell.reports.pdf_style import register_fonts
from roundwell.reports.records import load_chart_records
from roundwell.settings import Settings


def check_fonts(settings: Settings) -> None:
    """Fail at startup instead of at the first export."""
    try:
        register_fonts(settings.chart_font_path, settings.chart_bold_font_path)
    except TTFError as error:
        raise ValueError(
            "ROUNDWELL_CHART_FONT_PATH and ROUNDWELL_CHART_BOLD_FONT_PATH must name TrueType "
            f"files: {error}"
        ) from error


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
