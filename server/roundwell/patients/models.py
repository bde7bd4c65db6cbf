from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlmodel import Field

from roundwell.tables import TEXT_ARRAY, Table, build_enum_type


class AbsenceKind(StrEnum):
    HOSPITAL = "hospital"
    LEAVE = "leave"


class Patient(Table, table=True):
    __table_args__ = (
        UniqueConstraint("organisation_id", "care_number"),
        Index(None, "organisation_id", "generated_through"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    organisation_id: UUID = Field(foreign_key="organisation.id")
    care_number: str
    name: str
    birth_date: date
    anticoagulant: bool = False
    # The union of the pharmacies' lists. Null means not recorded; empty means none known.
    allergies: list[str] | None = Field(default=None, sa_type=TEXT_ARRAY)
    # The `issuedAt` of the last message that set the details, which a delayed one must not undo.
    details_issued_at: datetime | None = None
    team_id: UUID | None = Field(default=None, foreign_key="team.id", index=True)
    # Incremented by every write, so that the app can tell which snapshots are outdated.
    revision: int = 1
    # The last local date whose administrations exist. Null while the patient is unlinked.
    generated_through: date | None = None


class PatientLink(Table, table=True):
    """A period in which a team cared for a patient."""

    __tablename__ = "patient_link"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    patient_id: UUID = Field(foreign_key="patient.id", index=True)
    team_id: UUID = Field(foreign_key="team.id")
    linked_at: datetime
    unlinked_at: datetime | None = None


class Absence(Table, table=True):
    __table_args__ = (CheckConstraint("ends_at >= starts_at", name="period"),)

    id: UUID = Field(primary_key=True)
    patient_id: UUID = Field(foreign_key="patient.id", index=True)
    kind: AbsenceKind = Field(sa_type=build_enum_type(AbsenceKind))
    starts_at: datetime
    ends_at: datetime | None = None
    note: str | None = None
    created_by: UUID = Field(foreign_key="app_user.id")
