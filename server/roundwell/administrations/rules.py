"""The pure rules for signing. Each takes the administration as it read at `actedAt`."""

from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from roundwell.administrations.models import (
    AdministrationStatus,
    CheckStatus,
    NotGivenReason,
    ReportKind,
)
from roundwell.administrations.refusals import Refusal
from roundwell.administrations.requests import ActRequest
from roundwell.administrations.schemas import AdministrationResponse
from roundwell.administrations.status import SIGNED_STATUSES
from roundwell.clock import CLOCK_TOLERANCE
from roundwell.errors import InvalidFieldError


def check_reason(reason: NotGivenReason | None, note: str | None) -> None:
    if reason is None:
        raise InvalidFieldError("reason", "is required for not_given")
    if reason is NotGivenReason.OTHER and note is None:
        raise InvalidFieldError("note", "is required when reason is other")


def find_approval_id(
    administration: AdministrationResponse, *, user_id: UUID, dose: Decimal | None, at: datetime
) -> UUID | None:
    """Return the check that allows this user to give this dose at this instant."""
    for check in reversed(administration.double_checks):
        if (
            check.status is CheckStatus.APPROVED
            and (check.requested_by, check.dose) == (user_id, dose)
            and check.decided_at is not None
            and check.approval_expires_at is not None
            and check.decided_at - CLOCK_TOLERANCE <= at <= check.approval_expires_at
        ):
            return check.id
    return None


def find_state_refusal(
    administration: AdministrationResponse, request: ActRequest
) -> Refusal | None:
    """Return the refusal that applies to any action. The most specific cause comes first."""
    if administration.status in SIGNED_STATUSES:
        return Refusal.ALREADY_SIGNED
    if administration.status is AdministrationStatus.CANCELLED:
        return Refusal.CANCELLED
    if administration.version != request.version:
        return Refusal.VERSION_CONFLICT
    if request.acted_at < administration.signable_from:
        return Refusal.NOT_SIGNABLE_YET
    return None


def find_late_entry_refusal(
    administration: AdministrationResponse, request: ActRequest
) -> Refusal | None:
    if administration.status is not AdministrationStatus.MISSED:
        return None
    if request.note is None:
        return Refusal.LATE_NOTE_REQUIRED
    if administration.is_outdated and not request.is_outdated_confirmed:
        return Refusal.OUTDATED_CONFIRMATION_REQUIRED
    return None


def find_dose_refusal(
    *, prescribed_dose: Decimal | None, entered_dose: Decimal | None, note: str | None
) -> Refusal | None:
    if prescribed_dose is None:
        return Refusal.DOSE_REQUIRED if entered_dose is None or note is None else None
    if prescribed_dose == 0:
        return Refusal.ZERO_DOSE
    return None if entered_dose in (None, prescribed_dose) else Refusal.DOSE_MISMATCH


def find_given_refusal(
    administration: AdministrationResponse,
    request: ActRequest,
    *,
    has_approval: bool,
    exceeds_limit: bool,
) -> Refusal | None:
    if refusal := find_state_refusal(administration, request) or find_dose_refusal(
        prescribed_dose=administration.dose, entered_dose=request.dose, note=request.note
    ):
        return refusal
    if administration.high_risk and not has_approval:
        return Refusal.DOUBLE_CHECK_REQUIRED
    if request.acted_at < administration.early_before and not request.is_early_confirmed:
        return Refusal.EARLY_CONFIRMATION_REQUIRED
    if exceeds_limit and not request.is_limit_confirmed:
        return Refusal.LIMIT_CONFIRMATION_REQUIRED
    return find_late_entry_refusal(administration, request)


def find_not_given_refusal(
    administration: AdministrationResponse, request: ActRequest
) -> Refusal | None:
    return find_state_refusal(administration, request) or find_late_entry_refusal(
        administration, request
    )


def find_postpone_refusal(
    administration: AdministrationResponse, request: ActRequest, postponement: timedelta
) -> Refusal | None:
    if refusal := find_state_refusal(administration, request):
        return refusal
    if administration.status is AdministrationStatus.POSTPONED:
        return Refusal.ALREADY_POSTPONED
    latest_due_at = administration.postpone_until
    new_due_at = administration.due_at + postponement
    if latest_due_at is None or not request.acted_at < new_due_at <= latest_due_at:
        return Refusal.POSTPONE_NOT_ALLOWED
    return None


def classify_report(
    administration: AdministrationResponse, *, user_id: UUID, is_without_check: bool
) -> ReportKind:
    is_reported_by_colleague = any(report.user_id != user_id for report in administration.reports)
    if administration.status is AdministrationStatus.GIVEN or is_reported_by_colleague:
        return ReportKind.POSSIBLE_DOUBLE_DOSE
    return ReportKind.WITHOUT_CHECK if is_without_check else ReportKind.CONFLICT
