"""What one box of the grid shows."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from roundwell.administrations.models import AdministrationStatus, CancellationCause
from roundwell.administrations.schemas import AdministrationResponse
from roundwell.reports import wording
from roundwell.reports.initials import find_used_check


@dataclass(frozen=True)
class Cell:
    # Either a circled code or a bold text, such as initials, above up to two small lines.
    code: str = ""
    text: str = ""
    details: tuple[str, ...] = ()
    has_note: bool = False
    is_shaded: bool = False


EMPTY_BOX = Cell()
NO_DOSE = Cell(is_shaded=True)


def build_cancelled_cell(cause: CancellationCause | None, *, has_note: bool = False) -> Cell:
    code = wording.ABSENCE_CODES.get(cause) if cause else None
    return Cell(code=code or wording.CANCELLED_CODE, has_note=has_note, is_shaded=True)


def build_cell(
    dose: AdministrationResponse,
    initials: Mapping[UUID, str],
    time_zone: ZoneInfo,
    *,
    has_note: bool,
) -> Cell:
    signer = initials[dose.acted_by] if dose.acted_by else ""
    if dose.status is AdministrationStatus.GIVEN and dose.acted_at:
        details = [wording.format_time(dose.acted_at, time_zone)]
        if check := find_used_check(dose):
            details.append(f"✓{initials[check.checker_id]}")
        return Cell(text=signer, details=tuple(details), has_note=has_note)
    # An empty box would invite a second dose.
    if dose.reports:
        return Cell(code=wording.REPORTED_CODE, has_note=True)
    if dose.status is AdministrationStatus.NOT_GIVEN and dose.reason:
        return Cell(code=wording.REASON_CODES[dose.reason], details=(signer,), has_note=has_note)
    if dose.status is AdministrationStatus.CANCELLED:
        return build_cancelled_cell(dose.cancellation_cause, has_note=has_note)
    if dose.status is AdministrationStatus.MISSED:
        return Cell(code=wording.MISSED_CODE, has_note=has_note)
    if dose.status is AdministrationStatus.POSTPONED:
        due_time = wording.format_time(dose.due_at, time_zone)
        return Cell(code=wording.POSTPONED_CODE, details=(due_time,), has_note=has_note)
    return NO_DOSE if dose.dose == 0 else Cell(has_note=has_note)
