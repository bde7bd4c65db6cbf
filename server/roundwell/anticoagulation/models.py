from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from roundwell.deliveries.models import SendStatus
from roundwell.tables import JSON_DOCUMENT, TEXT_ARRAY, Table, build_enum_type


class InrSource(StrEnum):
    METER = "meter"
    MANUAL = "manual"


class InrRemark(StrEnum):
    BLEEDING = "bleeding"
    MISSED_DOSES = "missed_doses"
    NEW_MEDICINE = "new_medicine"


class InrMeasurement(Table, table=True):
    __tablename__ = "inr_measurement"
    __table_args__ = (
        CheckConstraint("value BETWEEN 0.8 AND 8.0", name="value_range"),
        Index(None, "patient_id", "measured_at"),
        Index("ix_inr_measurement_failed", "id", postgresql_where=text("send_status = 'failed'")),
        Index(
            "uq_inr_measurement_meter_result",
            "meter_result_key",
            unique=True,
            postgresql_where=text("retracted_at IS NULL"),
        ),
    )

    id: UUID = Field(primary_key=True)
    patient_id: UUID = Field(foreign_key="patient.id")
    value: Decimal = Field(max_digits=3, decimal_places=1)
    measured_at: datetime
    recorded_at: datetime
    source: InrSource = Field(sa_type=build_enum_type(InrSource))
    meter_serial: str | None = None
    meter_record_id: str | None = None
    # Identifies one result of one meter within an organisation.
    meter_result_key: str | None = None
    entered_by: UUID = Field(foreign_key="app_user.id")
    remarks: list[str] = Field(default_factory=list, sa_type=TEXT_ARRAY)
    note: str | None = None
    is_shared_with_pharmacy: bool = False
    send_status: SendStatus = Field(default=SendStatus.QUEUED, sa_type=build_enum_type(SendStatus))
    sent_at: datetime | None = None
    advice_expected_on: date | None = None
    retracted_at: datetime | None = None
    retracted_by: UUID | None = Field(default=None, foreign_key="app_user.id")


class DosingAdvice(Table, table=True):
    __tablename__ = "dosing_advice"
    __table_args__ = (
        Index(
            "uq_dosing_advice_current",
            "patient_id",
            unique=True,
            postgresql_where=text("is_current"),
        ),
    )

    id: UUID = Field(primary_key=True)
    patient_id: UUID = Field(foreign_key="patient.id", index=True)
    measurement_id: UUID = Field(foreign_key="inr_measurement.id", index=True)
    issued_at: datetime
    received_at: datetime
    # Only the current advice supplies doses.
    is_current: bool
    # ISO date -> dose in mg, as a decimal string.
    doses_by_date: dict[str, str] = Field(sa_type=JSON_DOCUMENT)
    next_measurement_date: date
    target_min: Decimal | None = None
    target_max: Decimal | None = None
    # The first reader.
    read_by: UUID | None = Field(default=None, foreign_key="app_user.id")
    read_at: datetime | None = None


class AdviceRead(Table, table=True):
    __tablename__ = "advice_read"

    advice_id: UUID = Field(foreign_key="dosing_advice.id", primary_key=True)
    user_id: UUID = Field(foreign_key="app_user.id", primary_key=True)
    read_at: datetime
