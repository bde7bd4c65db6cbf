from datetime import datetime, time
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from roundwell.tables import JSON_DOCUMENT, Table, build_enum_type


class ProviderKind(StrEnum):
    PHARMACY = "pharmacy"
    ANTICOAGULATION = "anticoagulation"


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Organisation(Table, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str = Field(unique=True)
    time_zone: str
    administrator_email: str | None = None
    # The FHIR identifier system under which pharmacies send care numbers.
    care_number_system: str | None = None
    push_relay_url: str | None = None
    push_relay_secret: str | None = None
    # Overrides of the default round times: round name -> HH:MM.
    round_times: dict[str, str] = Field(default_factory=dict, sa_type=JSON_DOCUMENT)


class Team(Table, table=True):
    __table_args__ = (UniqueConstraint("organisation_id", "name"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    organisation_id: UUID = Field(foreign_key="organisation.id")
    name: str
    coordinator_phone: str | None = None


class User(Table, table=True):
    # "user" is a reserved word in SQL.
    __tablename__ = "app_user"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    organisation_id: UUID = Field(foreign_key="organisation.id")
    external_subject: str = Field(unique=True)
    name: str
    is_coordinator: bool = False
    on_duty_until: datetime | None = None
    push_token: str | None = Field(default=None, unique=True)
    push_platform: PushPlatform | None = Field(default=None, sa_type=build_enum_type(PushPlatform))
    deactivated_at: datetime | None = None


class TeamMembership(Table, table=True):
    __tablename__ = "team_membership"

    user_id: UUID = Field(foreign_key="app_user.id", primary_key=True)
    team_id: UUID = Field(foreign_key="team.id", primary_key=True, index=True)


class Provider(Table, table=True):
    """A pharmacy, or the one anticoagulation service, of an organisation."""

    __table_args__ = (
        UniqueConstraint("organisation_id", "name"),
        Index(
            "uq_provider_anticoagulation_service",
            "organisation_id",
            unique=True,
            postgresql_where=text("kind = 'anticoagulation'"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    organisation_id: UUID = Field(foreign_key="organisation.id")
    kind: ProviderKind = Field(sa_type=build_enum_type(ProviderKind))
    name: str
    phone: str | None = None
    delivery_url: str | None = None
    signing_secret: str | None = None
    # Local time before which a sent INR receives advice the same day.
    cut_off_time: time | None = None


class FeedKey(Table, table=True):
    __tablename__ = "feed_key"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    provider_id: UUID = Field(foreign_key="provider.id")
    key_hash: str = Field(unique=True)
    created_at: datetime
    revoked_at: datetime | None = None
