from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from roundwell.organisations.models import PushPlatform
from roundwell.schemas import ApiRequest, ApiResponse, NormalizedText


class TeamResponse(ApiResponse):
    id: UUID
    name: str
    coordinator_phone: str | None


class ProfileResponse(ApiResponse):
    id: UUID
    name: str
    is_coordinator: bool
    on_duty: bool
    on_duty_until: datetime | None
    organisation_name: str
    time_zone: str
    teams: list[TeamResponse]


class ProfileUpdate(ApiRequest):
    on_duty: bool


class PushRegistration(ApiRequest):
    token: Annotated[str, StringConstraints(min_length=1, max_length=512), NormalizedText]
    platform: PushPlatform
