"""The codes with which a write to an administration is refused."""

from enum import StrEnum


class Refusal(StrEnum):
    VERSION_CONFLICT = "version_conflict"
    ALREADY_SIGNED = "already_signed"
    NOT_SIGNED = "not_signed"
    CANCELLED = "cancelled"
    ALREADY_POSTPONED = "already_postponed"
    POSTPONE_NOT_ALLOWED = "postpone_not_allowed"
    NOT_SIGNABLE_YET = "not_signable_yet"
    EARLY_CONFIRMATION_REQUIRED = "early_confirmation_required"
    OUTDATED_CONFIRMATION_REQUIRED = "outdated_confirmation_required"
    LIMIT_CONFIRMATION_REQUIRED = "limit_confirmation_required"
    LATE_NOTE_REQUIRED = "late_note_required"
    DOSE_REQUIRED = "dose_required"
    DOSE_MISMATCH = "dose_mismatch"
    ZERO_DOSE = "zero_dose"
    DOUBLE_CHECK_REQUIRED = "double_check_required"
    PATIENT_UNLINKED = "patient_unlinked"


REFUSAL_MESSAGES = {
    Refusal.VERSION_CONFLICT: "version differs from current.version",
    Refusal.ALREADY_SIGNED: "the administration is already signed",
    Refusal.NOT_SIGNED: "the administration has no entry that this request can apply to",
    Refusal.CANCELLED: "the administration is cancelled",
    Refusal.ALREADY_POSTPONED: "an administration can be postponed only once",
    Refusal.POSTPONE_NOT_ALLOWED: "the new dueAt must follow actedAt and not exceed postponeUntil",
    Refusal.NOT_SIGNABLE_YET: "actedAt precedes signableFrom",
    Refusal.EARLY_CONFIRMATION_REQUIRED: "actedAt precedes earlyBefore; set isEarlyConfirmed",
    Refusal.OUTDATED_CONFIRMATION_REQUIRED: (
        "the order or advice changed after the dose was missed; set isOutdatedConfirmed"
    ),
    Refusal.LIMIT_CONFIRMATION_REQUIRED: (
        "the dose exceeds minIntervalMinutes or maxAdministrationsPer24Hours; set isLimitConfirmed"
    ),
    Refusal.LATE_NOTE_REQUIRED: "note is required when actedAt is after missedAfter",
    Refusal.DOSE_REQUIRED: "dose and note are required on a day that no advice covers",
    Refusal.DOSE_MISMATCH: "dose differs from current.dose",
    Refusal.ZERO_DOSE: "the advised dose is 0 mg",
    Refusal.DOUBLE_CHECK_REQUIRED: (
        "a high-risk dose needs an approval for this user and dose that is valid at actedAt"
    ),
    Refusal.PATIENT_UNLINKED: "the patient is no longer linked to the user's team",
}
