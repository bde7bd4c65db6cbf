"""Pairs a day's doses with the times of a changed schedule, so that none is offered twice."""

from dataclasses import dataclass
from datetime import time
from uuid import UUID


@dataclass(frozen=True)
class PreviousDose:
    local_time: time
    # None for a time that has no row, such as one that had passed when the order arrived.
    administration_id: UUID | None = None
    is_given: bool = False


def get_distance_minutes(first: time, second: time) -> int:
    return abs((first.hour - second.hour) * 60 + first.minute - second.minute)


def pair_doses(doses: list[PreviousDose], times: list[time]) -> dict[time, PreviousDose]:
    """Return the dose that each of the sorted `times` continues. An added time has none.

    Equally many doses and times pair in order. Otherwise times were added or removed: an unchanged
    time keeps its dose, and the others pair in order.
    """
    if len(doses) == len(times):
        return pair_in_order(doses, times)

    unchanged: dict[time, PreviousDose] = {}
    moved_doses = []
    for dose in sorted(doses, key=lambda dose: not dose.is_given):
        if dose.local_time in times and dose.local_time not in unchanged:
            unchanged[dose.local_time] = dose
        else:
            moved_doses.append(dose)
    new_times = [local_time for local_time in times if local_time not in unchanged]
    return unchanged | pair_in_order(select_continued_doses(moved_doses, new_times), new_times)


def select_continued_doses(doses: list[PreviousDose], times: list[time]) -> list[PreviousDose]:
    """Keep at most one dose per time: given doses first, then those nearest to a new time."""

    def get_rank(dose: PreviousDose) -> tuple[bool, int]:
        distances = (get_distance_minutes(dose.local_time, local_time) for local_time in times)
        return not dose.is_given, min(distances, default=0)

    return sorted(doses, key=get_rank)[: len(times)]


def pair_in_order(doses: list[PreviousDose], times: list[time]) -> dict[time, PreviousDose]:
    """Give each dose the nearest time that leaves enough later times for the later doses."""
    pairs = {}
    first_index = 0
    for dose_index, dose in enumerate(sorted(doses, key=lambda dose: dose.local_time)):
        later_dose_count = len(doses) - dose_index - 1
        candidates = times[first_index : len(times) - later_dose_count]
        distances = [get_distance_minutes(dose.local_time, candidate) for candidate in candidates]
        paired_index = first_index + distances.index(min(distances))
        pairs[times[paired_index]] = dose
        first_index = paired_index + 1
    return pairs
