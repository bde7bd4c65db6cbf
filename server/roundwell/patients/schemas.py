from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from roundwell.feed_spellings import fold_code
from roundwell.organisations.models import ProviderKind
from roundwell.patients.models import AbsenceKind
from roundwell.schemas import ApiResponse, NormalizedText


def normalize_care_number(care_number: str) -> str:
    return fold_code(care_number).replace(" ", "").upper()


CareNumber = Annotated[
    str,
    StringConstraints(min_length=1, max_length=64),
    NormalizedText,
    AfterValidator(normalize_care_number),
]


class PatientResponse(ApiResponse):
    id: UUID
    revision: int
    team_id: UUID
    care_number: str
    name: str
    birth_date: date
    anticoagulant: bool


class AbsenceResponse(ApiResponse):
    id: UUID
    kind: AbsenceKind
    starts_at: datetime
    ends_at: datetime | None
    note: str | None


class ProviderResponse(ApiResponse):
    id: UUID
    kind: ProviderKind
    name: str
    phone: str | None
