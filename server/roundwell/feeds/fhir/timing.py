"""Dosage.timing, checked and reduced to one Repeat that includes what timing.code says."""

from decimal import Decimal

from roundwell.feeds.fhir.datatypes import CodeableConcept, Element
from roundwell.feeds.fhir.dosage_types import Repeat, Timing
from roundwell.feeds.fhir.errors import ElementError
from roundwell.feeds.fhir.quantities import TimeSpan

ABBREVIATION_SYSTEM_SUFFIX = "gtsabbreviation"
# This extension only says whether the times are exact; the others add cycles or days of the month.
EXACT_TIMING_URL = "http://hl7.org/fhir/StructureDefinition/timing-exact"


def build_repeat(frequency: int, period: int, unit: str, *when: str) -> Repeat:
    return Repeat.model_validate(
        {"frequency": frequency, "period": period, "periodUnit": unit, "when": list(when)}
    )


ABBREVIATIONS = {
    "qd": build_repeat(1, 1, "d"),
    "bid": build_repeat(2, 1, "d"),
    "tid": build_repeat(3, 1, "d"),
    "qid": build_repeat(4, 1, "d"),
    "am": build_repeat(1, 1, "d", "morn"),
    "pm": build_repeat(1, 1, "d", "aft"),
    "bed": build_repeat(1, 1, "d", "hs"),
    "qod": build_repeat(1, 2, "d"),
    "wk": build_repeat(1, 1, "wk"),
    "mo": build_repeat(1, 1, "mo"),
    **{f"q{hours}h": build_repeat(1, hours, "h") for hours in (1, 2, 3, 4, 6, 8, 12)},
}


def read_repeat(timing: Timing) -> Repeat:
    if timing.event:
        raise ElementError("event", "is not supported; use repeat.boundsPeriod and timeOfDay")
    repeat = timing.repeat
    refuse_extensions(timing, "extension")
    refuse_extensions(repeat, "repeat.extension")
    if repeat.time_of_day and repeat.when:
        raise ElementError("repeat.when", "must not be combined with timeOfDay")
    if (repeat.period or repeat.period_max) and not repeat.period_unit:
        raise ElementError("repeat.periodUnit", "is required with period")
    if (repeat.duration or repeat.duration_max) and not repeat.duration_unit:
        raise ElementError("repeat.durationUnit", "is required with duration")
    if timing.code and (abbreviation := find_abbreviation(timing.code)):
        repeat = merge_abbreviation(repeat, abbreviation)
    elif timing.code and not (repeat.period or repeat.period_max):
        # Without a period, named times count as daily, while this code may mean weekly.
        raise ElementError("code", "is not a standard abbreviation; add frequency and period")
    if repeat.period_unit in ("mo", "a"):
        raise ElementError("repeat.periodUnit", "monthly and yearly periods are not supported")
    return repeat


def refuse_extensions(element: Element, expression: str) -> None:
    for index, extension in enumerate(element.extension):
        if extension.url != EXACT_TIMING_URL:
            raise ElementError(
                f"{expression}[{index}]", f"{extension.url!r} may change the schedule"
            )


def find_abbreviation(concept: CodeableConcept) -> Repeat | None:
    codes = {
        coding.code
        for coding in concept.coding
        if coding.code in ABBREVIATIONS
        and (not coding.system or coding.system.lower().endswith(ABBREVIATION_SYSTEM_SUFFIX))
    }
    if len(codes) > 1:
        raise ElementError("code", "holds several different abbreviations")
    return next((ABBREVIATIONS[code] for code in codes), None)


def get_period(repeat: Repeat) -> TimeSpan | None:
    if repeat.period and repeat.period_unit:
        return TimeSpan(repeat.period, repeat.period_unit)
    return None


def get_minutes_per_dose(repeat: Repeat) -> Decimal | None:
    period = get_period(repeat)
    return period.minutes / (repeat.frequency or 1) if period else None


def merge_abbreviation(repeat: Repeat, abbreviation: Repeat) -> Repeat:
    merged = repeat.model_copy()
    if repeat.period is None:
        merged.period = abbreviation.period
        merged.period_unit = repeat.period_unit or abbreviation.period_unit
    merged.frequency = repeat.frequency or abbreviation.frequency
    if not repeat.has_named_times:
        merged.when = abbreviation.when
    if get_minutes_per_dose(merged) != get_minutes_per_dose(abbreviation):
        raise ElementError("code", "contradicts the frequency and period in repeat")
    return merged
