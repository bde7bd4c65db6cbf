from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from roundwell.anticoagulation.time_in_range import calculate_time_in_range

FIRST_OF_MAY = datetime(2027, 5, 1, 8, tzinfo=UTC)


def calculate_percent(values_by_day):
    return calculate_time_in_range(
        [(FIRST_OF_MAY + timedelta(days=day), Decimal(value)) for day, value in values_by_day],
        target_min=Decimal("2.0"),
        target_max=Decimal("3.0"),
    )


@pytest.mark.parametrize(
    ("first_value", "second_value", "expected_percent"),
    [
        ("2.5", "3.5", 50),
        ("3.5", "2.5", 50),
        ("3.0", "3.0", 100),
        ("2.0", "2.0", 100),
        ("3.1", "3.1", 0),
        ("3.5", "4.5", 0),
        ("1.0", "4.0", 33),
    ],
)
def test_interpolates_between_two_values(first_value, second_value, expected_percent):
    assert calculate_percent([(0, first_value), (30, second_value)]) == expected_percent


def test_one_value_gives_no_figure():
    assert calculate_percent([(0, "2.5")]) is None


def test_values_at_the_same_instant_give_no_figure():
    assert calculate_percent([(0, "2.5"), (0, "2.6")]) is None


def test_weights_intervals_by_duration_in_chronological_order():
    assert calculate_percent([(40, "4.0"), (0, "2.0"), (30, "3.0")]) == 75


def test_includes_a_gap_of_56_days():
    assert calculate_percent([(0, "2.5"), (56, "2.5")]) == 100


def test_skips_a_gap_of_57_days():
    assert calculate_percent([(0, "2.0"), (10, "3.0"), (67, "6.0")]) == 100
