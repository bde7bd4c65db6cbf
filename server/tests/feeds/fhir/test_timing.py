from datetime import date, timedelta

import pytest
from hypothesis import assume, given, settings
from hypothesis import strategies as st

from roundwell.feeds.fhir.errors import ElementError
from roundwell.orders.input import OrderInput
from roundwell.orders.schedule import list_dose_times
from tests.support.fhir import (
    DOSAGE_PATH,
    REPEAT_PATH,
    build_dosage,
    build_frequency,
    build_request,
    get_refused_element,
    map_dosage,
)

FROM_MONDAY = {"boundsPeriod": {"start": "2027-01-11"}}
HOURS_PER_UNIT = {"h": 1, "d": 24, "wk": 168}


def build_coded_dosage(code, **repeat):
    return build_dosage(timing={"code": {"coding": [{"code": code}]}, "repeat": repeat})


@pytest.mark.parametrize(
    ("repeat", "expected"),
    [
        ({"timeOfDay": ["20:00:00", "07:30:00"]}, ["07:30", "20:00"]),
        (build_frequency(1, 1, "d"), ["08:00"]),
        (build_frequency(2, 1, "d"), ["08:00", "18:00"]),
        (build_frequency(3, 24, "h"), ["08:00", "14:00", "22:00"]),
        (build_frequency(4, 1, "d"), ["08:00", "12:00", "18:00", "22:00"]),
        (build_frequency(1, 6, "h"), ["02:00", "08:00", "14:00", "20:00"]),
        ({"period": 12, "periodUnit": "h"}, ["08:00", "20:00"]),
        (build_frequency(1, 12, "h") | {"timeOfDay": ["10:00", "22:00"]}, ["10:00", "22:00"]),
        ({"when": ["MORN", "NIGHT"]}, ["08:00", "22:00"]),
        ({"when": ["ACM"], "offset": 30}, ["07:30"]),
        ({"when": ["PCV"], "offset": 30}, ["18:30"]),
        ({"when": ["HS"], "offset": 60}, ["21:00"]),
        (build_frequency(3, 1, "d") | {"when": ["AC"]}, ["08:00", "12:00", "18:00"]),
    ],
)
def test_daily_timing_gives_its_times(repeat, expected):
    order = map_dosage(build_dosage(repeat))

    assert (order["schedule"], order["weekdays"], order["intervalDays"]) == (expected, None, None)


@pytest.mark.parametrize(
    ("repeat", "expected"),
    [
        (build_frequency(1, 1, "wk") | {"dayOfWeek": ["tue"]}, ["tue"]),
        (build_frequency(2, 1, "wk") | {"dayOfWeek": ["fri", "tue"]}, ["tue", "fri"]),
        (build_frequency(1, 1, "d") | {"dayOfWeek": ["mon"]}, ["mon"]),
        ({"dayOfWeek": ["sun"]}, ["sun"]),
    ],
)
def test_weekly_timing_keeps_its_weekdays(repeat, expected):
    order = map_dosage(build_dosage(repeat))

    assert (order["weekdays"], order["schedule"]) == (expected, ["08:00"])


@pytest.mark.parametrize(("period", "unit", "expected"), [(2, "d", 2), (72, "h", 3), (1, "wk", 7)])
def test_period_of_several_days_is_counted_from_the_start(period, unit, expected):
    order = map_dosage(build_dosage(build_frequency(1, period, unit) | FROM_MONDAY))

    assert (order["intervalDays"], order["startDate"]) == (expected, "2027-01-11")


def test_fortnightly_dose_starts_on_its_weekday():
    repeat = build_frequency(1, 2, "wk") | FROM_MONDAY | {"dayOfWeek": ["thu"]}

    order = map_dosage(build_dosage(repeat))

    assert (order["intervalDays"], order["startDate"]) == (14, "2027-01-14")


@pytest.mark.parametrize(
    ("repeat", "element"),
    [
        ({}, ""),
        ({"count": 1}, ""),
        ({"frequency": 2}, ".period"),
        ({"frequency": 1, "period": 1}, ".periodUnit"),
        (build_frequency(1, 1, "mo") | FROM_MONDAY, ".periodUnit"),
        (build_frequency(1, 1, "wk"), ".boundsPeriod.start"),
        (build_frequency(3, 1, "wk") | FROM_MONDAY, ".dayOfWeek"),
        (build_frequency(1, 1, "wk") | {"dayOfWeek": ["mon", "thu"]}, ".frequency"),
        (build_frequency(1, 3, "d") | FROM_MONDAY | {"dayOfWeek": ["mon"]}, ".dayOfWeek"),
        ({"periodUnit": "wk", "when": ["MORN"]}, ".period"),
        (build_frequency(1, 5, "h"), ".period"),
        (build_frequency(1, 90, "min"), ".period"),
        (build_frequency(1, 36, "h") | FROM_MONDAY, ".period"),
        (build_frequency(2, 12, "h"), ".frequency"),
        (build_frequency(5, 1, "d"), ".frequency"),
        (build_frequency(3, 1, "d") | {"timeOfDay": ["08:00"]}, ".frequency"),
        (build_frequency(1, 12, "h") | {"timeOfDay": ["08:00", "12:00"]}, ".period"),
        (build_frequency(1, 1, "d") | {"frequencyMax": 2}, ".frequencyMax"),
        (build_frequency(1, 4, "h") | {"periodMax": 6}, ".periodMax"),
        ({"timeOfDay": ["08:00"], "when": ["MORN"]}, ".when"),
        ({"timeOfDay": ["08:00:30"]}, ".timeOfDay[0]"),
        ({"when": ["AC"]}, ".when"),
        ({"when": ["MORN", "CM"]}, ".when"),
        ({"when": ["BRUNCH"]}, ".when[0]"),
        ({"when": ["CM"], "offset": 10}, ".offset"),
        ({"when": ["NIGHT"], "offset": 180}, ".offset"),
        ({"timeOfDay": ["08:00"], "offset": 10}, ".offset"),
        ({"timeOfDay": ["08:00"], "duration": 2, "durationUnit": "wk"}, ".duration"),
        ({"timeOfDay": ["08:00"], "dayOfMonth": [1]}, ".dayOfMonth"),
        ({"timeOfDay": ["08:00"], "extension": [{"url": "urn:cycle"}]}, ".extension[0]"),
    ],
)
def test_inexact_timing_is_refused_with_its_element(repeat, element):
    assert get_refused_element(build_request(build_dosage(repeat))) == REPEAT_PATH + element


@pytest.mark.parametrize(
    ("code", "expected"),
    [("BID", ["08:00", "18:00"]), ("Q8H", ["00:00", "08:00", "16:00"]), ("BED", ["22:00"])],
)
def test_timing_code_gives_standard_times(code, expected):
    assert map_dosage(build_coded_dosage(code))["schedule"] == expected


def test_weekly_code_beside_a_time_of_day_stays_weekly():
    dosage = build_coded_dosage("WK", timeOfDay=["09:00"], **FROM_MONDAY)

    assert map_dosage(dosage)["intervalDays"] == 7


def test_timing_code_that_contradicts_repeat_is_refused():
    request = build_request(build_coded_dosage("WK", **build_frequency(1, 1, "d")))

    assert get_refused_element(request) == f"{DOSAGE_PATH}.timing.code"


def test_unknown_timing_code_beside_a_time_of_day_is_refused():
    request = build_request(build_coded_dosage("WEEKLY", timeOfDay=["09:00"]))

    assert get_refused_element(request) == f"{DOSAGE_PATH}.timing.code"


def test_timing_event_is_refused():
    request = build_request(build_dosage(timing={"event": ["2027-01-11T08:00:00Z"]}))

    assert get_refused_element(request) == f"{DOSAGE_PATH}.timing.event"


@settings(derandomize=True, database=None, deadline=None, max_examples=150)
@given(
    frequency=st.integers(1, 4),
    period=st.sampled_from([1, 2, 3, 6, 7, 12, 24, 48]),
    unit=st.sampled_from(list(HOURS_PER_UNIT)),
    weekdays=st.sampled_from([[], ["tue"], ["mon", "thu"]]),
    times=st.sampled_from([[], ["08:00"], ["08:00", "20:00"]]),
)
def test_accepted_timing_never_exceeds_its_frequency(frequency, period, unit, weekdays, times):
    repeat = build_frequency(frequency, period, unit) | FROM_MONDAY
    try:
        mapped = map_dosage(build_dosage(repeat | {"dayOfWeek": weekdays, "timeOfDay": times}))
    except ElementError:
        assume(False)
    period_hours = period * HOURS_PER_UNIT[unit]
    days = [date(2027, 1, 11) + timedelta(days=offset) for offset in range(period_hours)]

    order = OrderInput.model_validate(mapped)

    assert sum(len(list_dose_times(order, day)) for day in days) <= frequency * 24
