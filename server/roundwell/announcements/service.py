from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.announcements.models import Announcement, AnnouncementPriority, AnnouncementRead
from roundwell.announcements.queries import get_announcement_response
from roundwell.announcements.schemas import (
    AnnouncementContent,
    AnnouncementRequest,
    AnnouncementResponse,
)
from roundwell.announcements.sharing import synchronize_shares
from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.auth.dependencies import Actor
from roundwell.deliveries.schemas import PushData, PushKind
from roundwell.errors import (
    ForbiddenError,
    IdAlreadyUsedError,
    InvalidFieldError,
    NotFoundError,
)
from roundwell.patients.models import Patient
from roundwell.patients.pushes import enqueue_team_push
from roundwell.patients.records import lock_team_record
from roundwell.patients.service import lock_team_patient
from roundwell.schemas import WriteReceipt


def require_author(announcement: Announcement, actor: Actor) -> None:
    if announcement.author_id != actor.id:
        raise ForbiddenError(f"only its author can change announcement {announcement.id}")


async def publish_change(
    session: AsyncSession,
    *,
    announcement: Announcement,
    patient: Patient,
    action: AuditAction,
    was_shared: bool,
    now: datetime,
) -> None:
    """Tell the providers and the team about the author's change, and audit it."""
    if announcement.shared or was_shared:
        await synchronize_shares(session, announcement=announcement, patient=patient, now=now)
    if announcement.priority == AnnouncementPriority.IMPORTANT and announcement.deleted_at is None:
        await enqueue_team_push(
            session,
            data=PushData(kind=PushKind.ANNOUNCEMENT_POSTED, patient_id=patient.id),
            excluded_user_id=announcement.author_id,
            now=now,
        )
    audience = "shared" if announcement.shared else "not shared"
    await record_audit_entry(
        session,
        action=action,
        now=now,
        user_id=announcement.author_id,
        patient_id=patient.id,
        subject_id=announcement.id,
        # An edit overwrites the row, so the trail is the only record of what the team was told.
        detail=f"version {announcement.version}, {announcement.priority}, {audience}: "
        f"{announcement.title}: {announcement.body}",
    )


async def create_announcement(
    session: AsyncSession, *, actor: Actor, request: AnnouncementRequest, now: datetime
) -> AnnouncementResponse:
    patient = await lock_team_patient(session, actor=actor, patient_id=request.patient_id)
    announcement = await session.get(Announcement, request.id)
    if announcement is None:
        announcement = Announcement(
            **request.model_dump(), author_id=actor.id, created_at=now, updated_at=now
        )
        session.add(announcement)
        await publish_change(
            session,
            announcement=announcement,
            patient=patient,
            action=AuditAction.ANNOUNCEMENT_CREATED,
            was_shared=False,
            now=now,
        )
    elif (announcement.patient_id, announcement.author_id) != (patient.id, actor.id):
        raise IdAlreadyUsedError(request.id)
    return await get_announcement_response(session, announcement_id=request.id, user_id=actor.id)


async def update_announcement(
    session: AsyncSession,
    *,
    actor: Actor,
    announcement_id: UUID,
    content: AnnouncementContent,
    now: datetime,
) -> AnnouncementResponse:
    announcement, patient = await lock_team_record(
        session, Announcement, actor=actor, record_id=announcement_id
    )
    if announcement.deleted_at is not None:
        raise NotFoundError(f"announcement {announcement_id} is deleted")
    require_author(announcement, actor)

    values = content.model_dump()
    if values != announcement.model_dump(include=set(values)):
        was_shared = announcement.shared
        announcement.sqlmodel_update(values)
        announcement.version += 1
        announcement.updated_at = now
        await publish_change(
            session,
            announcement=announcement,
            patient=patient,
            action=AuditAction.ANNOUNCEMENT_UPDATED,
            was_shared=was_shared,
            now=now,
        )
    return await get_announcement_response(
        session, announcement_id=announcement_id, user_id=actor.id
    )


async def delete_announcement(
    session: AsyncSession, *, actor: Actor, announcement_id: UUID, now: datetime
) -> None:
    announcement, patient = await lock_team_record(
        session, Announcement, actor=actor, record_id=announcement_id
    )
    require_author(announcement, actor)
    if announcement.deleted_at is not None:
        return
    was_shared = announcement.shared
    announcement.shared = False
    announcement.version += 1
    announcement.deleted_at = now
    await publish_change(
        session,
        announcement=announcement,
        patient=patient,
        action=AuditAction.ANNOUNCEMENT_DELETED,
        was_shared=was_shared,
        now=now,
    )


async def mark_announcement_read(
    session: AsyncSession, *, actor: Actor, announcement_id: UUID, version: int, now: datetime
) -> WriteReceipt:
    """Accepts a deleted announcement, because the mark may have waited in the app's queue."""
    announcement, patient = await lock_team_record(
        session, Announcement, actor=actor, record_id=announcement_id
    )
    if version > announcement.version:
        raise InvalidFieldError("version", f"must be at most {announcement.version}, got {version}")

    mark = await session.get(AnnouncementRead, (announcement_id, actor.id))
    if mark is None or mark.version < version:
        await session.merge(
            AnnouncementRead(
                announcement_id=announcement_id, user_id=actor.id, version=version, read_at=now
            )
        )
        await record_audit_entry(
            session,
            action=AuditAction.ANNOUNCEMENT_READ,
            now=now,
            user_id=actor.id,
            patient_id=patient.id,
            subject_id=announcement_id,
            detail=f"version {version}",
        )
    return WriteReceipt(patient_revision=patient.revision)
