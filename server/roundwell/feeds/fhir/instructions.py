"""The text of a dosage, and in words whatever the order's own fields can't hold."""

from collections.abc import Iterator
from decimal import Decimal

from roundwell.decimals import format_decimal
from roundwell.feeds.fhir.datatypes import CodeableConcept
from roundwell.feeds.fhir.dosage_types import Dosage, Repeat
from roundwell.feeds.fhir.errors import ElementError, prefix_errors
from roundwell.feeds.fhir.event_timing import describe_events
from roundwell.feeds.fhir.quantities import TimeSpan, describe_quantity


def list_instructions(dosage: Dosage, repeat: Repeat) -> list[str]:
    with prefix_errors("timing.repeat"):
        timing_lines = list(describe_timing(repeat, is_as_needed=dosage.is_as_needed))
    lines = [
        dosage.text,
        dosage.patient_instruction,
        *(
            read_label(concept, f"additionalInstruction[{index}]")
            for index, concept in enumerate(dosage.additional_instruction)
        ),
        dosage.timing.code.label if dosage.timing.code else None,
        *timing_lines,
        f"Site: {read_label(dosage.site, 'site')}" if dosage.site else None,
        f"Method: {read_label(dosage.method, 'method')}" if dosage.method else None,
        *describe_maximums(dosage),
    ]
    return [line for line in lines if line]


def read_label(concept: CodeableConcept, expression: str) -> str:
    if concept.label is None:
        raise ElementError(expression, "needs text or a display; codes are not looked up")
    return concept.label


def describe_span(minimum: Decimal | None, maximum: Decimal | None, unit: str | None) -> str | None:
    largest = maximum or minimum
    if not (largest and unit):
        return None
    span = TimeSpan(largest, unit)
    return f"{format_decimal(minimum)} to {span}" if minimum and minimum != largest else str(span)


def describe_timing(repeat: Repeat, *, is_as_needed: bool) -> Iterator[str]:
    if events := describe_events(repeat):
        yield events.capitalize()
    if duration := describe_span(repeat.duration, repeat.duration_max, repeat.duration_unit):
        yield f"Each administration lasts {duration}"
    if not is_as_needed:
        return
    if repeat.time_of_day:
        yield f"At {', '.join(repeat.time_of_day)}"
    dose_count = repeat.frequency_max or repeat.frequency
    period = describe_span(repeat.period, repeat.period_max, repeat.period_unit)
    if period and (dose_count or not repeat.has_named_times):
        times = "once" if dose_count in (None, 1) else f"{dose_count} times"
        yield f"At most {times} in {period}"
    if total_count := repeat.count_max or repeat.count:
        yield f"Maximum number of doses in total: {total_count}"


def describe_maximums(dosage: Dosage) -> Iterator[str]:
    if dosage.max_dose_per_administration:
        yield f"Maximum per dose: {describe_quantity(dosage.max_dose_per_administration)}"
    ratio = dosage.max_dose_per_period
    if ratio and ratio.numerator and ratio.denominator:
        with prefix_errors("maxDosePerPeriod.denominator"):
            span = TimeSpan.from_quantity(ratio.denominator)
        yield f"Maximum in {span}: {describe_quantity(ratio.numerator)}"
    if dosage.max_dose_per_lifetime:
        yield f"Lifetime maximum: {describe_quantity(dosage.max_dose_per_lifetime)}"
