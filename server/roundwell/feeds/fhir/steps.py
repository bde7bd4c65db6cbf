"""Dosage.sequence: equal numbers run together, and different numbers follow each other."""

from dataclasses import replace
from datetime import datetime
from itertools import combinations
from math import gcd

from roundwell.feeds.fhir.course import ONE_MINUTE, CourseDefaults
from roundwell.feeds.fhir.dosage import Regimen, read_regimen
from roundwell.feeds.fhir.dosage_types import Dosage
from roundwell.feeds.fhir.errors import ElementError, prefix_errors
from roundwell.feeds.fhir.recurrence import Recurrence
from roundwell.orders.models import DoseSource
from roundwell.orders.schedule import WEEKDAYS
from roundwell.organisations.round_times import RoundTimes


def read_regimens(
    dosages: list[Dosage],
    dose_source: DoseSource,
    defaults: CourseDefaults,
    round_times: RoundTimes,
) -> list[Regimen]:
    """Return a regimen for each dosage, in the order of `dosages`."""
    regimens: dict[int, Regimen] = {}
    previous_step: list[int] = []
    for step in group_steps(dosages):
        if previous_step:
            step_start = find_step_end(previous_step, regimens) + ONE_MINUTE
            defaults = replace(defaults, start=step_start)
        for index in step:
            with prefix_errors(f"dosageInstruction[{index}]"):
                regimens[index] = read_regimen(dosages[index], dose_source, defaults, round_times)
                if previous_step:
                    check_later_bounds(dosages[index], [dosages[other] for other in previous_step])
                    check_later_start(regimens[index], step_start)
        check_concurrent(step, regimens)
        previous_step = step
    return [regimens[index] for index in range(len(dosages))]


def group_steps(dosages: list[Dosage]) -> list[list[int]]:
    """Return the indexes of the dosages of each step, first step first."""
    sequences = [dosage.sequence for dosage in dosages]
    numbers = sorted({sequence for sequence in sequences if sequence is not None})
    if not numbers:
        return [list(range(len(dosages)))]
    if None in sequences:
        raise ElementError(
            f"dosageInstruction[{sequences.index(None)}].sequence",
            "is required when another dosage has one",
        )
    return [
        [index for index, sequence in enumerate(sequences) if sequence == number]
        for number in numbers
    ]


def find_step_end(step: list[int], regimens: dict[int, Regimen]) -> datetime:
    ends = []
    for index in step:
        end = regimens[index].course.end
        if end is None:
            raise ElementError(
                f"dosageInstruction[{index}].sequence",
                "this step has no end, but another follows it; add bounds or count, "
                "or give dosages of the same days the same sequence",
            )
        ends.append(end)
    return max(ends)


def check_later_bounds(dosage: Dosage, previous_dosages: list[Dosage]) -> None:
    # Swiss CH EMED numbers the doses of one day 1, 2, ... and puts their shared dates on the first.
    repeat = dosage.timing.repeat
    has_bounds = repeat.bounds_period or repeat.bounds_duration or repeat.count
    if not has_bounds and any(other.timing.repeat.bounds_period for other in previous_dosages):
        raise ElementError(
            "sequence",
            "a step without bounds after a step with boundsPeriod can follow it or share its "
            "dates; add boundsPeriod.start",
        )


def check_later_start(regimen: Regimen, step_start: datetime) -> None:
    if regimen.course.start < step_start:
        raise ElementError("sequence", "this step starts before the previous step has ended")


def check_concurrent(step: list[int], regimens: dict[int, Regimen]) -> None:
    for first, second in combinations(step, 2):
        if can_coincide(regimens[first], regimens[second]):
            raise ElementError(
                f"dosageInstruction[{second}].timing",
                f"can't be told apart from dosageInstruction[{first}]; "
                "give concurrent dosages different times, days or bounds",
            )


def can_coincide(first: Regimen, second: Regimen) -> bool:
    if not first.course.overlaps(second.course):
        return False
    if first.recurrence is None or second.recurrence is None:
        # An as-needed dosage can go with a scheduled one, but two would not share their limits.
        return first.recurrence is None and second.recurrence is None
    shares_day = any(
        (first_day - second_day) % gcd(first_interval, second_interval) == 0
        for first_day, first_interval in list_day_series(first.recurrence, first.course.start)
        for second_day, second_interval in list_day_series(second.recurrence, second.course.start)
    )
    has_distinct_times = (
        first.has_named_times
        and second.has_named_times
        and set(first.recurrence.times).isdisjoint(second.recurrence.times)
    )
    return shares_day and not has_distinct_times


def list_day_series(recurrence: Recurrence, start: datetime) -> list[tuple[int, int]]:
    """Return the dose days as pairs of one day's ordinal and the interval at which it repeats."""
    if recurrence.weekdays and recurrence.interval_days == 1:
        # Ordinal 1 is a Monday.
        return [(WEEKDAYS.index(weekday) + 1, 7) for weekday in recurrence.weekdays]
    return [(start.toordinal(), recurrence.interval_days)]
