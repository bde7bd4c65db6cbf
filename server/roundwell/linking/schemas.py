from datetime import date
from uuid import UUID

from roundwell.patients.models import AbsenceKind
from roundwell.patients.schemas import CareNumber
from roundwell.schemas import ApiRequest, ApiResponse, Instant, OptionalNote


class PatientLookupRequest(ApiRequest):
    care_number: CareNumber


class PatientLookupResponse(ApiResponse):
    care_number: str
    name: str
    birth_date: date
    linked_team_id: UUID | None
    linked_team_name: str | None


class LinkRequest(ApiRequest):
    care_number: CareNumber
    team_id: UUID


class AbsenceRequest(ApiRequest):
    id: UUID
    kind: AbsenceKind
    starts_at: Instant
    ends_at: Instant | None = None
    note: OptionalNote = None


class AbsenceEndRequest(ApiRequest):
    ends_at: Instant
