"""Announcements as response bodies. Callers check the team's access."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, func
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.announcements.models import Announcement, AnnouncementRead, AnnouncementShare
from roundwell.announcements.schemas import AnnouncementResponse, AnnouncementShareResponse
from roundwell.organisations.models import Provider, TeamMembership, User
from roundwell.patients.models import Patient
from roundwell.patients.service import ANY_PATIENT_ID

Teammate = aliased(User)

TEAMMATE_IDS = func.array(
    select(TeamMembership.user_id)
    .join(Teammate, col(Teammate.id) == TeamMembership.user_id)
    .where(
        TeamMembership.team_id == Patient.team_id,
        TeamMembership.user_id != Announcement.author_id,
        col(Teammate.deactivated_at).is_(None),
    )
    .scalar_subquery()
)
READER_IDS = func.array(
    select(AnnouncementRead.user_id)
    .where(
        AnnouncementRead.announcement_id == Announcement.id,
        AnnouncementRead.version == Announcement.version,
    )
    .scalar_subquery()
)
SELECT_ANNOUNCEMENTS = (
    select(Announcement, col(User.name), TEAMMATE_IDS, READER_IDS)
    .join(User, col(User.id) == Announcement.author_id)
    .join(Patient, col(Patient.id) == Announcement.patient_id)
    .order_by(col(Announcement.created_at).desc(), col(Announcement.id))
)
SELECT_PATIENT_ANNOUNCEMENTS = SELECT_ANNOUNCEMENTS.where(
    col(Announcement.patient_id) == ANY_PATIENT_ID,
    col(Announcement.deleted_at).is_(None),
)
SELECT_SHARES = (
    select(AnnouncementShare.announcement_id, Provider.name, AnnouncementShare.send_status)
    .join(Provider, col(Provider.id) == AnnouncementShare.provider_id)
    .where(col(AnnouncementShare.announcement_id).in_(bindparam("announcement_ids")))
    .order_by(Provider.name)
)

AnnouncementRow = tuple[Announcement, str, list[UUID], list[UUID]]


async def build_responses(
    session: AsyncSession, *, rows: Sequence[AnnouncementRow], user_id: UUID
) -> list[AnnouncementResponse]:
    if not rows:
        return []
    shares: defaultdict[UUID, list[AnnouncementShareResponse]] = defaultdict(list)
    share_rows = await session.exec(
        SELECT_SHARES, params={"announcement_ids": [row[0].id for row in rows]}
    )
    for announcement_id, provider_name, send_status in share_rows:
        shares[announcement_id].append(
            AnnouncementShareResponse(provider_name=provider_name, send_status=send_status)
        )
    return [
        AnnouncementResponse(
            **announcement.model_dump(),
            author_name=author_name,
            is_read=user_id == announcement.author_id or user_id in reader_ids,
            read_count=len(set(reader_ids) & set(teammate_ids)),
            teammate_count=len(teammate_ids),
            shares=shares[announcement.id],
        )
        for announcement, author_name, teammate_ids, reader_ids in rows
    ]


async def get_announcement_response(
    session: AsyncSession, *, announcement_id: UUID, user_id: UUID
) -> AnnouncementResponse:
    rows = await session.exec(SELECT_ANNOUNCEMENTS.where(Announcement.id == announcement_id))
    [response] = await build_responses(session, rows=rows.all(), user_id=user_id)
    return response


async def list_announcements_by_patient(
    session: AsyncSession, *, patient_ids: Sequence[UUID], user_id: UUID
) -> dict[UUID, list[AnnouncementResponse]]:
    """Return a list, newest first, for every id in `patient_ids`."""
    rows = await session.exec(SELECT_PATIENT_ANNOUNCEMENTS, params={"patient_ids": patient_ids})
    responses: dict[UUID, list[AnnouncementResponse]] = {
        patient_id: [] for patient_id in patient_ids
    }
    for response in await build_responses(session, rows=rows.all(), user_id=user_id):
        responses[response.patient_id].append(response)
    return responses
