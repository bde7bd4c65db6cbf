from uuid import UUID

from fastapi import APIRouter

from roundwell.announcements import service
from roundwell.announcements.queries import list_announcements_by_patient
from roundwell.announcements.schemas import (
    AnnouncementContent,
    AnnouncementReadRequest,
    AnnouncementRequest,
    AnnouncementResponse,
)
from roundwell.auth.dependencies import Coordinator, CurrentUser
from roundwell.clock import Now
from roundwell.database import Database
from roundwell.patients.service import get_team_patient
from roundwell.schemas import WriteReceipt

router = APIRouter(tags=["announcements"])


@router.get("/patients/{patient_id}/announcements")
async def list_announcements(
    actor: CurrentUser, session: Database, patient_id: UUID
) -> list[AnnouncementResponse]:
    await get_team_patient(session, actor=actor, patient_id=patient_id)
    announcements = await list_announcements_by_patient(
        session, patient_ids=[patient_id], user_id=actor.id
    )
    return announcements[patient_id]


@router.post("/announcements")
async def create_announcement(
    actor: Coordinator, session: Database, now: Now, body: AnnouncementRequest
) -> AnnouncementResponse:
    return await service.create_announcement(session, actor=actor, request=body, now=now)


@router.put("/announcements/{announcement_id}")
async def update_announcement(
    actor: CurrentUser,
    session: Database,
    now: Now,
    announcement_id: UUID,
    body: AnnouncementContent,
) -> AnnouncementResponse:
    """Author only. A change makes the announcement unread again."""
    return await service.update_announcement(
        session, actor=actor, announcement_id=announcement_id, content=body, now=now
    )


@router.delete("/announcements/{announcement_id}", status_code=204)
async def delete_announcement(
    actor: CurrentUser, session: Database, now: Now, announcement_id: UUID
) -> None:
    """Author only."""
    await service.delete_announcement(
        session, actor=actor, announcement_id=announcement_id, now=now
    )


@router.post("/announcements/{announcement_id}/read")
async def read_announcement(
    actor: CurrentUser,
    session: Database,
    now: Now,
    announcement_id: UUID,
    body: AnnouncementReadRequest,
) -> WriteReceipt:
    return await service.mark_announcement_read(
        session, actor=actor, announcement_id=announcement_id, version=body.version, now=now
    )
