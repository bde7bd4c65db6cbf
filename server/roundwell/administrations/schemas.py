"""Response bodies. The request bodies are in `requests.py`."""

from datetime import date, datetime, time
from uuid import UUID

from pydantic import Field

from roundwell.administrations.models import (
    AdministrationStatus,
    CancellationCause,
    CheckStatus,
    EventKind,
    NotGivenReason,
    ReportKind,
)
from roundwell.orders.schemas import MedicationResponse
from roundwell.schemas import ApiResponse, Number, WriteReceipt


class DoubleCheckResponse(ApiResponse):
    id: UUID
    administration_id: UUID
    requested_by: UUID
    requested_by_name: str
    checker_id: UUID
    checker_name: str
    status: CheckStatus
    dose: Number | None
    photo_id: UUID | None
    note: str | None
    created_at: datetime
    expires_at: datetime
    decided_at: datetime | None
    approval_expires_at: datetime | None


class ReportResponse(ApiResponse):
    id: UUID
    kind: ReportKind
    acted_at: datetime
    user_id: UUID
    user_name: str
    note: str | None


class AdministrationResponse(MedicationResponse):
    id: UUID
    order_id: UUID
    patient_id: UUID
    scheduled_date: date
    scheduled_time: time | None
    due_at: datetime
    missed_after: datetime | None = Field(description="An open dose is missed after this instant.")
    early_before: datetime = Field(description="Given before this instant needs confirmation.")
    signable_from: datetime = Field(description="Nothing can be signed before this instant.")
    postpone_until: datetime | None = Field(
        description="The latest dueAt that postponing may give; null if it is not possible."
    )
    status: AdministrationStatus
    version: int
    is_changed: bool = Field(description="The order or advice changed while the dose was open.")
    is_outdated: bool = Field(description="The order or advice changed after the dose was missed.")
    is_scheduled_before_link: bool
    cancellation_cause: CancellationCause | None
    acted_at: datetime | None
    recorded_at: datetime | None
    acted_by: UUID | None
    acted_by_name: str | None
    reason: NotGivenReason | None
    note: str | None
    double_check_id: UUID | None
    is_corrected: bool
    indication: str | None
    effect: str | None
    exceeds_limit: bool
    later_advised_dose: Number | None
    double_checks: list[DoubleCheckResponse] = Field(description="Oldest first.")
    reports: list[ReportResponse] = Field(description="Oldest first.")


class AdministrationReceipt(AdministrationResponse, WriteReceipt):
    event_version: int = Field(
        description="The version that this request produced, also when it is a replay."
    )


class LastGiven(ApiResponse):
    order_id: UUID
    drug: str
    acted_at: datetime
    user_name: str
    is_report: bool


class EventResponse(ApiResponse):
    id: UUID
    kind: EventKind
    status: AdministrationStatus
    acted_at: datetime
    recorded_at: datetime
    user_id: UUID
    user_name: str
    dose: Number | None
    reason: NotGivenReason | None
    note: str | None
    postpone_minutes: int | None
    correction_reason: str | None
    checker_name: str | None
    report_kind: ReportKind | None
