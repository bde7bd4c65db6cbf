"""How the chart writes doses, dates and reasons, in the same words as the app."""

from datetime import date, datetime, time
from decimal import Decimal
from zoneinfo import ZoneInfo

from roundwell.administrations.models import CancellationCause, NotGivenReason, ReportKind
from roundwell.decimals import format_decimal

NO_BREAK_SPACE = "\u00a0"

REASON_LABELS = {
    NotGivenReason.REFUSED: "Patient refused",
    NotGivenReason.ABSENT: "Patient not at home",
    NotGivenReason.UNAVAILABLE: "Medicine not available",
    NotGivenReason.CLINICAL_HOLD: "Held on clinical advice",
    NotGivenReason.OTHER: "Other reason",
}
REPORT_LABELS = {
    ReportKind.POSSIBLE_DOUBLE_DOSE: "Reported as given: possible double dose",
    ReportKind.WITHOUT_CHECK: "Reported as given without a double check",
    ReportKind.CONFLICT: "Reported as given after the dose had changed",
}

# One letter each, so that a code is never taken for initials, which have at least two.
REASON_CODES = {
    NotGivenReason.REFUSED: "R",
    NotGivenReason.ABSENT: "A",
    NotGivenReason.UNAVAILABLE: "N",
    NotGivenReason.CLINICAL_HOLD: "C",
    NotGivenReason.OTHER: "O",
}
MISSED_CODE = "M"
POSTPONED_CODE = "P"
REPORTED_CODE = "!"
CANCELLED_CODE = "X"
ABSENCE_CODES = {CancellationCause.HOSPITAL: "H", CancellationCause.LEAVE: "L"}
CODE_LABELS = {
    **{code: REASON_LABELS[reason] for reason, code in REASON_CODES.items()},
    MISSED_CODE: "Missed: nothing recorded",
    POSTPONED_CODE: "Postponed to the time shown",
    REPORTED_CODE: "Reported as given: see the notes",
    ABSENCE_CODES[CancellationCause.HOSPITAL]: "In hospital",
    ABSENCE_CODES[CancellationCause.LEAVE]: "On leave",
    CANCELLED_CODE: "Cancelled: order stopped or changed, or patient unlinked",
}

COUNTED_UNITS = (
    *("ampoule", "application", "capsule", "dose", "drop", "inhalation", "injection"),
    *("lozenge", "piece", "puff", "sachet", "spray", "syringe", "tablet", "vial"),
)
PLURAL_UNITS = {
    **{unit: f"{unit}s" for unit in COUNTED_UNITS},
    "patch": "patches",
    "pessary": "pessaries",
    "suppository": "suppositories",
}


def format_dose(amount: Decimal, unit: str) -> str:
    if amount == 1 and unit == "units":
        unit = "unit"
    elif amount > 1:
        unit = PLURAL_UNITS.get(unit, unit)
    return f"{format_decimal(amount)}{NO_BREAK_SPACE}{unit}"


def format_drug_name(drug: str, strength: str) -> str:
    return drug if strength in drug else f"{drug} {strength}"


def format_date(day: date, local_time: time | None = None) -> str:
    text = f"{day.day} {day:%b %Y}"
    return text if local_time is None else f"{text} {local_time:%H:%M}"


def format_time(instant: datetime, time_zone: ZoneInfo) -> str:
    return f"{instant.astimezone(time_zone):%H:%M}"


def format_instant(instant: datetime, time_zone: ZoneInfo) -> str:
    local = instant.astimezone(time_zone)
    return format_date(local.date(), local.time())


def format_interval(minutes: int) -> str:
    hours, remainder = divmod(minutes, 60)
    parts = [f"{hours} h" if hours else "", f"{remainder} min" if remainder else ""]
    return " ".join(filter(None, parts))


def format_allergies(allergies: list[str] | None) -> str:
    if allergies is None:
        return "Allergies not recorded"
    return f"Allergies: {'; '.join(allergies)}" if allergies else "No known allergies"
