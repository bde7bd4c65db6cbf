from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, col

from roundwell.administrations.models import Administration
from roundwell.tables import Table, build_enum_type


class AttentionKind(StrEnum):
    """The comments name the record that `subject_id` refers to."""

    MISSED_DOSE = "missed_dose"  # administration
    REPORT = "report"  # administration event
    LIMIT_EXCEEDED = "limit_exceeded"  # administration
    ADVICE_DIFFERS = "advice_differs"  # administration
    INR_SEND_FAILED = "inr_send_failed"  # measurement
    ADVICE_LATE = "advice_late"  # measurement
    MEASUREMENT_OVERDUE = "measurement_overdue"  # advice
    FEED_REFUSED = "feed_refused"  # feed refusal


class Acknowledgement(Table, table=True):
    __table_args__ = (Index(None, "patient_id", "acknowledged_at"),)

    id: UUID = Field(primary_key=True)
    patient_id: UUID = Field(foreign_key="patient.id")
    kind: AttentionKind = Field(sa_type=build_enum_type(AttentionKind))
    subject_id: UUID = Field(index=True)
    note: str
    user_id: UUID = Field(foreign_key="app_user.id")
    acknowledged_at: datetime


class MissedDoseAlert(Table, table=True):
    """Marks a missed dose whose push is enqueued. The primary key makes that happen once."""

    __tablename__ = "missed_dose_alert"

    administration_id: UUID = Field(
        foreign_key="administration.id", primary_key=True, ondelete="CASCADE"
    )


# Literal SQL, because PostgreSQL can't match a partial index to a condition with parameters.
IS_UNSIGNED_HIGH_RISK = text("high_risk AND status IN ('due', 'postponed')")
Index(
    "ix_administration_unsigned_high_risk",
    col(Administration.missed_after),
    postgresql_where=IS_UNSIGNED_HIGH_RISK,
)
