"""Timing.repeat.when: events of the day, placed on the organisation's round times."""

from dataclasses import dataclass

from roundwell.feeds.fhir.dosage_types import Repeat
from roundwell.feeds.fhir.errors import ElementError
from roundwell.orders.input import MINUTES_PER_DAY
from roundwell.organisations.round_times import RoundName, RoundTimes

BEFORE, DURING, AFTER = -1, 0, 1


@dataclass(frozen=True)
class DayEvent:
    wording: str
    # None for "a meal": the frequency then says which meals.
    round_name: RoundName | None
    offset_direction: int = AFTER


DAY_EVENTS = {
    "wake": DayEvent("on waking", RoundName.WAKING),
    "phs": DayEvent("after sleep", RoundName.WAKING),
    "morn": DayEvent("in the morning", RoundName.MORNING),
    "morn.early": DayEvent("in the early morning", RoundName.WAKING),
    "morn.late": DayEvent("in the late morning", RoundName.MORNING),
    "noon": DayEvent("at noon", RoundName.NOON),
    "aft": DayEvent("in the afternoon", RoundName.AFTERNOON),
    "aft.early": DayEvent("in the early afternoon", RoundName.AFTERNOON),
    "aft.late": DayEvent("in the late afternoon", RoundName.AFTERNOON),
    "eve": DayEvent("in the evening", RoundName.EVENING),
    "eve.early": DayEvent("in the early evening", RoundName.EVENING),
    "eve.late": DayEvent("in the late evening", RoundName.BEDTIME),
    "night": DayEvent("at night", RoundName.BEDTIME),
    "hs": DayEvent("before sleep", RoundName.BEDTIME, BEFORE),
    "c": DayEvent("with a meal", None, DURING),
    "cm": DayEvent("with breakfast", RoundName.BREAKFAST, DURING),
    "cd": DayEvent("with lunch", RoundName.LUNCH, DURING),
    "cv": DayEvent("with dinner", RoundName.DINNER, DURING),
    "ac": DayEvent("before a meal", None, BEFORE),
    "acm": DayEvent("before breakfast", RoundName.BREAKFAST, BEFORE),
    "acd": DayEvent("before lunch", RoundName.LUNCH, BEFORE),
    "acv": DayEvent("before dinner", RoundName.DINNER, BEFORE),
    "pc": DayEvent("after a meal", None),
    "pcm": DayEvent("after breakfast", RoundName.BREAKFAST),
    "pcd": DayEvent("after lunch", RoundName.LUNCH),
    "pcv": DayEvent("after dinner", RoundName.DINNER),
}

MEALS_BY_FREQUENCY = {
    1: (RoundName.BREAKFAST,),
    2: (RoundName.BREAKFAST, RoundName.DINNER),
    3: (RoundName.BREAKFAST, RoundName.LUNCH, RoundName.DINNER),
}


def get_round_minute(round_times: RoundTimes, name: RoundName) -> int:
    return round_times[name].hour * 60 + round_times[name].minute


def list_events(repeat: Repeat) -> list[DayEvent]:
    for index, code in enumerate(repeat.when):
        if code not in DAY_EVENTS:
            raise ElementError(f"when[{index}]", f"{code!r} is not an R4 EventTiming code")
    events = [DAY_EVENTS[code] for code in repeat.when]
    if repeat.offset and not (events and all(event.offset_direction for event in events)):
        raise ElementError("offset", "needs a when code other than C, CM, CD and CV")
    return events


def list_event_minutes(
    repeat: Repeat, doses_per_day: int | None, round_times: RoundTimes
) -> list[int]:
    """Return the minute of the day of each dose that `repeat.when` names."""
    minutes = [
        get_round_minute(round_times, name) + event.offset_direction * repeat.offset
        for event in list_events(repeat)
        for name in list_rounds(event, repeat, doses_per_day)
    ]
    if not all(0 <= minute < MINUTES_PER_DAY for minute in minutes):
        raise ElementError("offset", f"{repeat.offset} minutes moves a dose to another day")
    return minutes


def list_rounds(
    event: DayEvent, repeat: Repeat, doses_per_day: int | None
) -> tuple[RoundName, ...]:
    if event.round_name:
        return (event.round_name,)
    if len(repeat.when) > 1 or doses_per_day not in MEALS_BY_FREQUENCY:
        raise ElementError(
            "when", "C, AC and PC must stand alone, with a frequency of 1 to 3 a day"
        )
    return MEALS_BY_FREQUENCY[doses_per_day]


def describe_events(repeat: Repeat) -> str:
    wording = ", ".join(event.wording for event in list_events(repeat))
    return f"{repeat.offset} minutes {wording}" if repeat.offset else wording
