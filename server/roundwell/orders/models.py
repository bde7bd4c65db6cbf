from datetime import date, datetime, time
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlmodel import Field

from roundwell.tables import TEXT_ARRAY, Table, build_enum_type


class OrderStatus(StrEnum):
    ACTIVE = "active"
    STOPPED = "stopped"


class DoseSource(StrEnum):
    ORDER = "order"
    ADVICE = "advice"


class Weekday(StrEnum):
    """Declared in the order of `date.weekday()`."""

    MONDAY = "mon"
    TUESDAY = "tue"
    WEDNESDAY = "wed"
    THURSDAY = "thu"
    FRIDAY = "fri"
    SATURDAY = "sat"
    SUNDAY = "sun"


class Medication(Table):
    """The columns that an order has and that each of its administrations copies."""

    drug: str
    strength: str
    form: str | None = None
    # Null on an order whose dose comes from advice, and on a day that the advice does not cover.
    dose: Decimal | None
    unit: str
    route: str
    instructions: str | None = None
    high_risk: bool
    dose_source: DoseSource = Field(default=DoseSource.ORDER, sa_type=build_enum_type(DoseSource))
    tablet_mg: Decimal | None = None
    is_as_needed: bool = False


class MedicationOrder(Medication, table=True):
    __tablename__ = "medication_order"
    __table_args__ = (
        UniqueConstraint("pharmacy_id", "pharmacy_ref"),
        CheckConstraint("(dose IS NULL) = (dose_source = 'advice')", name="dose_source"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    patient_id: UUID = Field(foreign_key="patient.id", index=True)
    pharmacy_id: UUID = Field(foreign_key="provider.id")
    pharmacy_ref: str
    # The FHIR MedicationRequest that this order derives from.
    request_ref: str | None = None
    status: OrderStatus = Field(sa_type=build_enum_type(OrderStatus))
    # Sorted local times, HH:MM. Empty for an as-needed order.
    schedule: list[str] = Field(sa_type=TEXT_ARRAY)
    # The schedule that the existing administrations were generated from or last paired with.
    paired_schedule: list[str] = Field(default_factory=list, sa_type=TEXT_ARRAY)
    weekdays: list[str] | None = Field(default=None, sa_type=TEXT_ARRAY)
    interval_days: int | None = None
    start_date: date
    start_time: time | None = None
    end_date: date | None = None
    end_time: time | None = None
    indication: str | None = None
    max_dose: Decimal | None = None
    min_interval_minutes: int | None = None
    max_administrations_per_24_hours: int | None = None
    issued_at: datetime


class StoppedRequest(Table, table=True):
    """The stop of a FHIR request that had no orders, kept so that a delayed version adds none.

    It names no patient, because it can also precede the message that creates the patient.
    """

    __tablename__ = "stopped_request"

    pharmacy_id: UUID = Field(foreign_key="provider.id", primary_key=True)
    request_ref: str = Field(primary_key=True)
    issued_at: datetime


class AllergyList(Table, table=True):
    """A patient's allergies as one pharmacy knows them."""

    __tablename__ = "allergy_list"

    patient_id: UUID = Field(foreign_key="patient.id", primary_key=True)
    pharmacy_id: UUID = Field(foreign_key="provider.id", primary_key=True)
    allergies: list[str] = Field(sa_type=TEXT_ARRAY)
    issued_at: datetime


class FeedRefusal(Table, table=True):
    """A pharmacy message about a known patient that could not be processed."""

    __tablename__ = "feed_refusal"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    patient_id: UUID = Field(foreign_key="patient.id", index=True)
    pharmacy_id: UUID = Field(foreign_key="provider.id")
    # The orders or FHIR requests that the message named and that no later message has supplied.
    pharmacy_refs: list[str] = Field(sa_type=TEXT_ARRAY)
    # Null when the message had no readable issue time.
    issued_at: datetime | None = None
    received_at: datetime
    resolved_at: datetime | None = None
