from datetime import UTC, date, datetime, time

import pytest

from roundwell.orders.models import MedicationOrder
from roundwell.orders.schedule import convert_to_instant, find_next_dose, list_dose_times
from tests.support.clock import TIME_ZONE


def build_stored_order(**overrides):
    fields = {"schedule": ["08:00", "20:00"], "start_date": date(2027, 1, 11)}
    return MedicationOrder(**fields | overrides)


def list_january_days(order):
    return [day for day in range(1, 32) if list_dose_times(order, date(2027, 1, day))]


def test_end_date_is_inclusive():
    order = build_stored_order(end_date=date(2027, 1, 13))

    assert list_january_days(order) == [11, 12, 13]


def test_weekdays_select_the_days():
    order = build_stored_order(weekdays=["mon", "sun"])

    assert list_january_days(order) == [11, 17, 18, 24, 25, 31]


def test_interval_counts_from_the_start_date():
    order = build_stored_order(interval_days=9)

    assert list_january_days(order) == [11, 20, 29]


def test_start_time_bounds_only_the_first_day():
    order = build_stored_order(start_time=time(20, 0))

    assert list_dose_times(order, date(2027, 1, 11)) == [time(20, 0)]
    assert list_dose_times(order, date(2027, 1, 12)) == [time(8, 0), time(20, 0)]


def test_end_time_bounds_only_the_last_day():
    order = build_stored_order(end_date=date(2027, 1, 12), end_time=time(8, 0))

    assert list_dose_times(order, date(2027, 1, 11)) == [time(8, 0), time(20, 0)]
    assert list_dose_times(order, date(2027, 1, 12)) == [time(8, 0)]


@pytest.mark.parametrize(
    ("day", "local_time", "expected"),
    [
        (date(2027, 3, 27), time(8, 0), datetime(2027, 3, 27, 7, 0, tzinfo=UTC)),
        (date(2027, 3, 28), time(8, 0), datetime(2027, 3, 28, 6, 0, tzinfo=UTC)),
        (date(2027, 3, 28), time(2, 30), datetime(2027, 3, 28, 1, 30, tzinfo=UTC)),
        (date(2027, 10, 31), time(2, 30), datetime(2027, 10, 31, 0, 30, tzinfo=UTC)),
    ],
)
def test_local_time_has_one_instant_when_the_clocks_change(day, local_time, expected):
    assert convert_to_instant(day, local_time, TIME_ZONE) == expected


def test_next_dose_after_the_last_of_a_day_is_on_the_next_day():
    next_dose = find_next_dose(build_stored_order(), date(2027, 1, 11), time(20, 0), TIME_ZONE)

    assert next_dose == datetime(2027, 1, 12, 7, 0, tzinfo=UTC)
