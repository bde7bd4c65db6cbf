from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from roundwell.auth.dependencies import CurrentUser
from roundwell.clock import Now
from roundwell.database import Database
from roundwell.reports import service
from roundwell.settings import AppSettings

PDF_MEDIA_TYPE = "application/pdf"
PDF_CONTENT = {PDF_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}

Month = Annotated[str, Query(pattern=r"^2[01][0-9]{2}-(0[1-9]|1[0-2])$", description="YYYY-MM")]

router = APIRouter(tags=["reports"])


@router.get(
    "/patients/{patient_id}/administration-chart",
    response_class=Response,
    responses={200: {"content": PDF_CONTENT}},
)
async def export_chart(
    actor: CurrentUser,
    session: Database,
    settings: AppSettings,
    now: Now,
    patient_id: UUID,
    month: Month,
) -> Response:
    first_day = date.fromisoformat(f"{month}-01")
    pdf = await service.export_chart(
        session, actor=actor, patient_id=patient_id, month=first_day, settings=settings, now=now
    )
    disposition = f'attachment; filename="administration-chart-{month}.pdf"'
    return Response(pdf, media_type=PDF_MEDIA_TYPE, headers={"Content-Disposition": disposition})
