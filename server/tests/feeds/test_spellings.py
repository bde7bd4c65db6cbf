from datetime import date, time
from decimal import Decimal

import pytest

from roundwell.feed_spellings import parse_date, parse_instant, parse_number, parse_time
from roundwell.orders.input_vocabulary import normalize_route, normalize_unit


@pytest.mark.parametrize("value", ["0.5", "0,5", " 0.500 ", ".5", Decimal("5E-1")])
def test_number_spellings_give_the_same_decimal(value):
    assert parse_number(value) == Decimal("0.5")


@pytest.mark.parametrize("value", ["1,000", "1.250"])
def test_number_that_may_hold_a_thousands_separator_is_refused(value):
    with pytest.raises(ValueError, match="decimals or thousands"):
        parse_number(value)


@pytest.mark.parametrize("value", [True, "5 mg", "1-2", "NaN", float("inf"), Decimal("1E999999")])
def test_value_that_is_no_plain_number_is_refused(value):
    with pytest.raises(ValueError, match="number"):
        parse_number(value)


@pytest.mark.parametrize(
    "value",
    [
        *("2027-01-14", "2027/1/14", "20270114", "14-01-2027", "01/14/2027", "14 Jan 2027"),
        *("JANUARY 14, 2027", " 2027-01-14 ", "2027-01-14T00:00:00", "2027-01-14 00:00"),
    ],
)
def test_date_spellings_give_the_same_date(value):
    assert parse_date(value) == date(2027, 1, 14)


def test_date_with_day_and_month_in_either_order_is_refused():
    with pytest.raises(ValueError, match="can mean 2027-01-02 or 2027-02-01"):
        parse_date("01/02/2027")


@pytest.mark.parametrize("value", ["14-01-27", "2027-02-30", "2027-01-13T23:00:00Z", 46401])
def test_value_that_names_no_single_date_is_refused(value):
    with pytest.raises(ValueError, match="YYYY-MM-DD"):
        parse_date(value)


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("8:00", time(8)),
        ("08:00:00", time(8)),
        ("0830", time(8, 30)),
        ("8.30", time(8, 30)),
        ("8:05 PM", time(20, 5)),
        ("12 am", time(0)),
        ("12:30pm", time(12, 30)),
    ],
)
def test_time_spellings_give_their_time(value, expected):
    assert parse_time(value) == expected


@pytest.mark.parametrize("value", ["8", 8, "24:00", "08:60", "08:00:30", "13:00 pm", "08:00Z"])
def test_value_that_names_no_local_minute_is_refused(value):
    with pytest.raises(ValueError, match="HH:MM"):
        parse_time(value)


def test_instant_without_an_offset_is_refused():
    with pytest.raises(ValueError, match="UTC offset"):
        parse_instant("2027-01-11T08:00:00")


@pytest.mark.parametrize(
    ("spelling", "expected"),
    [
        ("MG", "mg"),
        ("\uff4d\uff47", "mg"),
        ("µg", "mcg"),
        ("ml", "mL"),
        ("I.U.", "units"),
        ("Tablets", "tablet"),
    ],
)
def test_unit_spellings_are_normalized(spelling, expected):
    assert normalize_unit(spelling) == expected


def test_unlisted_unit_keeps_its_letter_case():
    assert normalize_unit("MU") == "MU"


@pytest.mark.parametrize(
    ("spelling", "expected"), [("P.O.", "oral"), ("SC", "subcutaneous"), ("Left Eye", "left eye")]
)
def test_route_spellings_are_normalized(spelling, expected):
    assert normalize_route(spelling) == expected
