from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from roundwell.deliveries.models import SendStatus
from roundwell.tables import Table, build_enum_type


class AnnouncementPriority(StrEnum):
    NORMAL = "normal"
    IMPORTANT = "important"


class Announcement(Table, table=True):
    id: UUID = Field(primary_key=True)
    patient_id: UUID = Field(foreign_key="patient.id", index=True)
    author_id: UUID = Field(foreign_key="app_user.id")
    title: str = Field(max_length=80)
    body: str = Field(max_length=2000)
    priority: AnnouncementPriority = Field(sa_type=build_enum_type(AnnouncementPriority))
    shared: bool
    version: int = 1
    created_at: datetime
    updated_at: datetime
    deleted_at: datetime | None = None


class AnnouncementRead(Table, table=True):
    __tablename__ = "announcement_read"

    announcement_id: UUID = Field(foreign_key="announcement.id", primary_key=True)
    user_id: UUID = Field(foreign_key="app_user.id", primary_key=True)
    # The version that was read. An edit increments the announcement's, which makes it unread.
    version: int
    read_at: datetime


class AnnouncementShare(Table, table=True):
    """The state of the latest message about an announcement to one provider."""

    __tablename__ = "announcement_share"

    announcement_id: UUID = Field(foreign_key="announcement.id", primary_key=True)
    provider_id: UUID = Field(foreign_key="provider.id", primary_key=True)
    delivery_id: UUID
    send_status: SendStatus = Field(sa_type=build_enum_type(SendStatus))
