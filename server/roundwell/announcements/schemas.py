from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from roundwell.announcements.models import AnnouncementPriority
from roundwell.deliveries.models import SendStatus
from roundwell.schemas import ApiRequest, ApiResponse, NormalizedText, Version


class AnnouncementContent(ApiRequest):
    title: Annotated[str, StringConstraints(min_length=1, max_length=80), NormalizedText]
    body: Annotated[str, StringConstraints(min_length=1, max_length=2000), NormalizedText]
    priority: AnnouncementPriority = AnnouncementPriority.NORMAL
    shared: bool = False


class AnnouncementRequest(AnnouncementContent):
    id: UUID
    patient_id: UUID


class AnnouncementReadRequest(ApiRequest):
    version: Version


class AnnouncementShareResponse(ApiResponse):
    provider_name: str
    send_status: SendStatus


class AnnouncementResponse(ApiResponse):
    id: UUID
    patient_id: UUID
    author_id: UUID
    author_name: str
    title: str
    body: str
    priority: AnnouncementPriority
    shared: bool
    version: int
    created_at: datetime
    updated_at: datetime
    # For the requesting user. Always true for the author.
    is_read: bool
    # Both counts exclude the author.
    read_count: int
    teammate_count: int
    shares: list[AnnouncementShareResponse]
