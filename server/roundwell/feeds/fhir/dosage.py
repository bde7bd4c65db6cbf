"""One Dosage, read into the parts of one order."""

from dataclasses import dataclass

from roundwell.feeds.fhir.course import Course, CourseDefaults, read_course
from roundwell.feeds.fhir.datatypes import CodeableConcept
from roundwell.feeds.fhir.dosage_types import Dosage, Repeat
from roundwell.feeds.fhir.dose import Dose, read_dose
from roundwell.feeds.fhir.errors import ElementError, prefix_errors
from roundwell.feeds.fhir.instructions import list_instructions, read_label
from roundwell.feeds.fhir.limits import (
    FrequencyLimit,
    check_duration,
    check_period_limit,
    read_period_limit,
    read_timing_limit,
)
from roundwell.feeds.fhir.recurrence import Recurrence, read_recurrence
from roundwell.feeds.fhir.timing import read_repeat
from roundwell.orders.models import DoseSource
from roundwell.organisations.round_times import RoundTimes

UNSPECIFIED_ROUTE = "route not specified"
SNOMED_ROUTES = {
    "26643006": "oral",
    "34206005": "subcutaneous",
    "78421000": "intramuscular",
    "47625008": "intravenous",
    "37839007": "sublingual",
    "37161004": "rectal",
    "16857009": "vaginal",
    "45890007": "transdermal",
    "6064005": "topical",
    "46713006": "nasal",
    "54485002": "ophthalmic",
}
# Plain extensions that nevertheless restrict when a dose may be given.
RESTRICTING_EXTENSION_MARKERS = ("/extension-Dosage.", "/dosage-conditions", "/dosage-minimumGap")


@dataclass(frozen=True)
class Regimen:
    # None when advice supplies the dose.
    dose: Dose | None
    route: str
    # None for an as-needed dosage.
    recurrence: Recurrence | None
    has_named_times: bool
    course: Course
    indication: str | None
    limits: list[FrequencyLimit]
    instructions: list[str]


def read_regimen(
    dosage: Dosage, dose_source: DoseSource, defaults: CourseDefaults, round_times: RoundTimes
) -> Regimen:
    refuse_restricting_extensions(dosage)
    dose = read_dose_from_source(dosage, dose_source)
    with prefix_errors("timing"):
        repeat = read_repeat(dosage.timing)
    with prefix_errors("timing.repeat"):
        recurrence = None if dosage.is_as_needed else read_recurrence(repeat, round_times)
        course = read_course(repeat, recurrence, defaults)
    period_limit = read_period_limit(dosage, dose) if dose else None
    if recurrence is None:
        check_as_needed(dosage, repeat)
        limits = [limit for limit in (period_limit, read_timing_limit(repeat)) if limit]
    else:
        limits = []
        check_duration(repeat, recurrence, course)
        if period_limit:
            check_period_limit(period_limit, recurrence, course)
    reason = dosage.as_needed_codeable_concept
    return Regimen(
        dose=dose,
        route=read_route(dosage.route),
        recurrence=recurrence,
        has_named_times=repeat.has_named_times,
        course=course,
        indication=reason.label if reason else None,
        limits=limits,
        instructions=list_instructions(dosage, repeat),
    )


def refuse_restricting_extensions(dosage: Dosage) -> None:
    for index, extension in enumerate(dosage.extension):
        if any(marker in extension.url for marker in RESTRICTING_EXTENSION_MARKERS):
            raise ElementError(f"extension[{index}]", f"{extension.url!r} is not supported")


def read_dose_from_source(dosage: Dosage, dose_source: DoseSource) -> Dose | None:
    if dose_source is DoseSource.ORDER:
        return read_dose(dosage)
    if dosage.dose_and_rate:
        raise ElementError("doseAndRate", "must be absent when the dose source is advice")
    return None


def check_as_needed(dosage: Dosage, repeat: Repeat) -> None:
    if dosage.as_needed_boolean is False:
        raise ElementError("asNeededBoolean", "false contradicts asNeededCodeableConcept")
    if repeat.day_of_week:
        raise ElementError("timing.repeat.dayOfWeek", "is not supported on an as-needed dosage")


def read_route(route: CodeableConcept | None) -> str:
    if route is None:
        return UNSPECIFIED_ROUTE
    coded_routes = (SNOMED_ROUTES[code] for code in route.codes if code in SNOMED_ROUTES)
    return route.label or next(coded_routes, None) or read_label(route, "route")
