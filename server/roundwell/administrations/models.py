from datetime import date, datetime, time
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Column, Identity, Index, UniqueConstraint, text
from sqlmodel import Field

from roundwell.orders.models import Medication
from roundwell.tables import Table, build_enum_type


class AdministrationStatus(StrEnum):
    DUE = "due"
    POSTPONED = "postponed"
    GIVEN = "given"
    NOT_GIVEN = "not_given"
    CANCELLED = "cancelled"
    # Derived from `missed_after` on read; never stored.
    MISSED = "missed"


class NotGivenReason(StrEnum):
    REFUSED = "refused"
    ABSENT = "absent"
    UNAVAILABLE = "unavailable"
    CLINICAL_HOLD = "clinical_hold"
    OTHER = "other"


class CancellationCause(StrEnum):
    ORDER_STOPPED = "order_stopped"
    SCHEDULE_CHANGED = "schedule_changed"
    UNLINKED = "unlinked"
    HOSPITAL = "hospital"
    LEAVE = "leave"


class EventKind(StrEnum):
    GIVEN = "given"
    NOT_GIVEN = "not_given"
    POSTPONED = "postponed"
    CORRECTED = "corrected"
    # A "Given" that did not change the status.
    REPORTED = "reported"
    PREPARED = "prepared"
    EFFECT_NOTED = "effect_noted"


class ReportKind(StrEnum):
    POSSIBLE_DOUBLE_DOSE = "possible_double_dose"
    WITHOUT_CHECK = "without_check"
    CONFLICT = "conflict"


class CheckStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    # Also derived from `expires_at` on read.
    EXPIRED = "expired"
    WITHDRAWN = "withdrawn"
    # The dose changed, or was signed without this check, after the request.
    VOIDED = "voided"


# The predicates of partial indexes. A query repeats them as literals, because the generic plan of
# a prepared statement can't match a parameter against a partial index.
IS_GIVEN = text("administration.status = 'given'")
IS_UNSIGNED = text("administration.status IN ('due', 'postponed')")
IS_FLAGGED = text(
    "(administration.has_reports OR administration.exceeds_limit"
    " OR administration.later_advised_dose IS NOT NULL)"
)


class Administration(Medication, table=True):
    __table_args__ = (
        # Deferred, because moving 08:00 and 12:00 to 12:00 and 16:00 passes through a duplicate.
        UniqueConstraint(
            "order_id", "scheduled_date", "paired_time", deferrable=True, initially="DEFERRED"
        ),
        Index(None, "patient_id", "scheduled_date"),
        Index("ix_administration_given", "order_id", "acted_at", postgresql_where=IS_GIVEN),
        Index("ix_administration_unsigned", "patient_id", postgresql_where=IS_UNSIGNED),
        Index("ix_administration_flagged", "patient_id", postgresql_where=IS_FLAGGED),
        CheckConstraint("status <> 'missed'", name="missed_is_derived"),
        CheckConstraint(
            "status <> 'given' OR NOT high_risk OR double_check_id IS NOT NULL",
            name="high_risk_is_checked",
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    order_id: UUID = Field(foreign_key="medication_order.id")
    patient_id: UUID = Field(foreign_key="patient.id")
    # The local date and time that the dose is scheduled for. No time on an as-needed dose.
    scheduled_date: date
    scheduled_time: time | None
    # The time in the order's schedule that this row accounts for. It differs from `scheduled_time`
    # when that time moved after the dose was signed or missed, and is null when it was removed.
    paired_time: time | None = None
    due_at: datetime
    # Null on a dose that can't be missed: as needed, or advised at 0 mg.
    missed_after: datetime | None
    signable_from: datetime
    postpone_until: datetime | None
    status: AdministrationStatus = Field(
        default=AdministrationStatus.DUE, sa_type=build_enum_type(AdministrationStatus)
    )
    version: int = 1
    is_changed: bool = False
    is_outdated: bool = False
    is_scheduled_before_link: bool = False
    cancellation_cause: CancellationCause | None = Field(
        default=None, sa_type=build_enum_type(CancellationCause)
    )
    acted_at: datetime | None = None
    recorded_at: datetime | None = None
    acted_by: UUID | None = Field(default=None, foreign_key="app_user.id")
    reason: NotGivenReason | None = Field(default=None, sa_type=build_enum_type(NotGivenReason))
    note: str | None = None
    # No foreign key, because `double_check` references this table.
    double_check_id: UUID | None = None
    is_corrected: bool = False
    # The dose is the one that the anticoagulation service named by phone.
    is_dose_phoned: bool = False
    has_reports: bool = False
    indication: str | None = None
    effect: str | None = None
    exceeds_limit: bool = False
    # The dose that advice named for this day after a different dose had been given.
    later_advised_dose: Decimal | None = None


class AdministrationEvent(Table, table=True):
    """Append-only. The id is the client's request id, which makes a replay idempotent."""

    __tablename__ = "administration_event"

    id: UUID = Field(primary_key=True)
    sequence_number: int | None = Field(
        default=None, sa_column=Column(BigInteger, Identity(), nullable=False)
    )
    administration_id: UUID = Field(foreign_key="administration.id", index=True)
    user_id: UUID = Field(foreign_key="app_user.id")
    kind: EventKind = Field(sa_type=build_enum_type(EventKind))
    acted_at: datetime
    recorded_at: datetime
    # The administration's status and version after this event.
    status: AdministrationStatus = Field(sa_type=build_enum_type(AdministrationStatus))
    version: int
    dose: Decimal | None = None
    reason: NotGivenReason | None = Field(default=None, sa_type=build_enum_type(NotGivenReason))
    note: str | None = None
    postpone_minutes: int | None = None
    correction_reason: str | None = None
    double_check_id: UUID | None = None
    report_kind: ReportKind | None = Field(default=None, sa_type=build_enum_type(ReportKind))
    # The error code that the request was answered with, so that a replay gets the same answer.
    refusal_code: str | None = None


class DoubleCheck(Table, table=True):
    __tablename__ = "double_check"
    __table_args__ = (
        CheckConstraint("checker_id <> requested_by", name="checker_is_not_requester"),
        Index(
            "uq_double_check_pending",
            "administration_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
        Index(None, "checker_id", "created_at"),
        Index(None, "requested_by", "created_at"),
    )

    id: UUID = Field(primary_key=True)
    administration_id: UUID = Field(foreign_key="administration.id", index=True)
    requested_by: UUID = Field(foreign_key="app_user.id")
    checker_id: UUID = Field(foreign_key="app_user.id")
    status: CheckStatus = Field(default=CheckStatus.PENDING, sa_type=build_enum_type(CheckStatus))
    # The dose that the checker sees: the administration's, or the one named by phone.
    dose: Decimal | None
    photo_id: UUID | None = None
    note: str | None = None
    created_at: datetime
    expires_at: datetime
    decided_at: datetime | None = None
    approval_expires_at: datetime | None = None
