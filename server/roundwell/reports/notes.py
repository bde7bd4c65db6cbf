"""The chart's notes: the history of every dose that was more than a plain "Given"."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from roundwell.administrations.models import AdministrationStatus, CheckStatus, EventKind
from roundwell.administrations.schemas import AdministrationResponse, EventResponse
from roundwell.reports import wording
from roundwell.reports.records import ChartRecords

LATE_RECORDING = timedelta(minutes=60)


@dataclass(frozen=True)
class Note:
    administration_id: UUID
    dose: str
    recorded_at: datetime
    entry: str
    author: str
    remarks: str


def list_notes(records: ChartRecords) -> list[Note]:
    notes = []
    for dose in sorted(records.administrations, key=lambda dose: (dose.due_at, dose.drug)):
        events = [
            event
            for event in records.events.get(dose.id, [])
            if event.kind is not EventKind.PREPARED
        ]
        dose_notes = list_rejection_notes(dose)
        if dose_notes or list_flags(dose) or not all(map(is_routine, events)):
            dose_notes += [build_note(dose, event, records.state.time_zone) for event in events]
        notes += sorted(dose_notes, key=lambda note: note.recorded_at)
    return notes


def is_routine(event: EventResponse) -> bool:
    is_recorded_late = event.recorded_at - event.acted_at > LATE_RECORDING
    return event.kind is EventKind.GIVEN and not event.note and not is_recorded_late


def list_flags(dose: AdministrationResponse) -> list[str]:
    """Return what must be said about a dose that was given."""
    flags = []
    if dose.is_as_needed:
        flags.append(f"For: {dose.indication}" if dose.indication else "As needed")
    if dose.exceeds_limit:
        flags.append("Over the as-needed limit")
    if dose.later_advised_dose is not None:
        advised = wording.format_dose(dose.later_advised_dose, dose.unit)
        flags.append(f"Later advice for this day: {advised}")
    return flags


def describe_dose(dose: AdministrationResponse) -> str:
    day = wording.format_date(dose.scheduled_date, dose.scheduled_time)
    return f"{day} · {wording.format_drug_name(dose.drug, dose.strength)}"


def list_rejection_notes(dose: AdministrationResponse) -> list[Note]:
    return [
        Note(
            administration_id=dose.id,
            dose=describe_dose(dose),
            recorded_at=check.decided_at,
            entry="Double check rejected",
            author=check.checker_name,
            remarks=check.note or "",
        )
        for check in dose.double_checks
        if check.status is CheckStatus.REJECTED and check.decided_at
    ]


def build_note(dose: AdministrationResponse, event: EventResponse, time_zone: ZoneInfo) -> Note:
    remarks = [
        *(list_flags(dose) if event.kind is EventKind.GIVEN else []),
        f"Checked by {event.checker_name}" if event.checker_name else None,
        f"Reason for correction: {event.correction_reason}" if event.correction_reason else None,
        event.note,
    ]
    return Note(
        administration_id=dose.id,
        dose=describe_dose(dose),
        recorded_at=event.recorded_at,
        entry=describe_event(dose, event, time_zone),
        author=event.user_name,
        remarks=" · ".join(filter(None, remarks)),
    )


def describe_event(dose: AdministrationResponse, event: EventResponse, time_zone: ZoneInfo) -> str:
    if event.kind is EventKind.POSTPONED:
        return f"Postponed by {event.postpone_minutes} min"
    if event.kind is EventKind.EFFECT_NOTED:
        return "Effect noted"
    acted_at = wording.format_instant(event.acted_at, time_zone)
    amount = None if event.dose is None else wording.format_dose(event.dose, dose.unit)
    if event.report_kind:
        return ", ".join(filter(None, [wording.REPORT_LABELS[event.report_kind], amount, acted_at]))
    prefix = "Corrected to: " if event.kind is EventKind.CORRECTED else ""
    if event.status is AdministrationStatus.GIVEN:
        return f"{prefix}Given {amount}, {acted_at}"
    if event.reason:
        return f"{prefix}Not given ({wording.REASON_LABELS[event.reason].lower()}), {acted_at}"
    return f"{prefix}Not signed"
