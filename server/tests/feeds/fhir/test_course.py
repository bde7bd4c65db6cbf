import pytest

from tests.support.fhir import (
    REPEAT_PATH,
    build_dosage,
    build_frequency,
    build_request,
    get_refused_element,
    map_dosage,
    map_orders,
)

MORNING = {"timeOfDay": ["08:00"]}
EVENING = {"timeOfDay": ["20:00"]}


def build_bounds(**period):
    return {"boundsPeriod": period}


def build_duration(value, code="d"):
    return {"boundsDuration": {"value": value, "code": code}}


def get_bounds(order):
    return order["startDate"], order["startTime"], order["endDate"], order["endTime"]


def test_date_bounds_cover_whole_days():
    order = map_dosage(build_dosage(MORNING | build_bounds(start="2027-01-11", end="2027-01-13")))

    assert get_bounds(order) == ("2027-01-11", None, "2027-01-13", None)


def test_instant_bounds_become_local_minutes_within_them():
    bounds = build_bounds(start="2027-01-11T23:30:10Z", end="2027-07-01T05:59:59Z")

    order = map_dosage(build_dosage(MORNING | bounds))

    assert get_bounds(order) == ("2027-01-12", "00:31:00", "2027-07-01", "07:59:00")


def test_authored_on_is_the_default_start():
    assert (
        map_dosage(build_dosage(), authoredOn="1998-05-02T10:00:00Z")["startDate"] == "1998-05-02"
    )


def test_day_received_is_the_start_without_authored_on():
    assert map_dosage(build_dosage())["startDate"] == "2027-01-11"


@pytest.mark.parametrize(
    ("value", "code", "expected"),
    [(5, "d", "2027-01-15"), (2, "wk", "2027-01-24"), (1, "mo", "2027-02-10")],
)
def test_duration_includes_the_first_day(value, code, expected):
    dosage = build_dosage(MORNING | build_duration(value, code))

    assert map_dosage(dosage, authoredOn="2027-01-11")["endDate"] == expected


def test_duration_from_an_evening_keeps_every_morning_dose():
    dosage = build_dosage(MORNING | build_duration(2))

    order = map_dosage(dosage, authoredOn="2027-01-11T18:00:00+01:00")

    assert get_bounds(order) == ("2027-01-11", "18:00:00", "2027-01-13", "17:59:00")


def test_count_ends_at_the_last_dose():
    dosage = build_dosage(build_frequency(2, 1, "d") | {"count": 5})

    order = map_dosage(dosage, authoredOn="2027-01-11")

    assert get_bounds(order) == ("2027-01-11", None, "2027-01-13", "08:00:00")


def test_dispensing_window_is_not_the_course():
    dispense_request = {"validityPeriod": {"start": "2027-01-01", "end": "2027-02-01"}}

    assert map_dosage(build_dosage(), dispenseRequest=dispense_request)["endDate"] is None


def test_period_extension_bounds_the_course():
    url = "http://hl7.org/fhir/5.0/StructureDefinition/extension-MedicationRequest.effectiveDosePeriod"
    extension = {"url": url, "valuePeriod": {"start": "2027-02-01", "end": "2027-02-07"}}

    order = map_dosage(build_dosage(), extension=[extension])

    assert get_bounds(order) == ("2027-02-01", None, "2027-02-07", None)


@pytest.mark.parametrize(
    ("repeat", "element"),
    [
        (build_duration(5), "boundsDuration"),
        ({"count": 5}, "boundsPeriod.start"),
        ({"boundsRange": {"low": {"value": 5, "code": "d"}}}, "boundsRange"),
        (build_bounds(start="2027-01"), "boundsPeriod.start"),
        (build_bounds(start="2027-01-11T08:00:00"), "boundsPeriod.start"),
        (build_bounds(start="2027-01-11", end="2027-01-10"), "boundsPeriod"),
        (
            build_frequency(1, 3, "d") | build_bounds(start="2027-01-11T19:00:00+01:00"),
            "boundsPeriod.start",
        ),
    ],
)
def test_ambiguous_course_is_refused_with_its_element(repeat, element):
    request = build_request(build_dosage(MORNING | repeat))

    assert get_refused_element(request) == f"{REPEAT_PATH}.{element}"


def test_steps_follow_their_sequence_whatever_the_array_order():
    request = build_request(
        build_dosage(MORNING, dose=30, sequence=2),
        build_dosage(MORNING | build_duration(3), dose=40, sequence=1),
        authoredOn="2027-01-11",
    )

    orders = map_orders(request)

    assert [(order["dose"], order["startDate"], order["endDate"]) for order in orders] == [
        (30, "2027-01-14", None),
        (40, "2027-01-11", "2027-01-13"),
    ]


@pytest.mark.parametrize(
    ("first", "second"),
    [
        (MORNING, EVENING),
        ({"dayOfWeek": ["mon"]}, {"dayOfWeek": ["tue"]}),
        (MORNING | build_bounds(end="2027-01-12"), MORNING | build_bounds(start="2027-01-13")),
        (
            build_frequency(1, 2, "d") | build_bounds(start="2027-01-11"),
            build_frequency(1, 2, "d") | build_bounds(start="2027-01-12"),
        ),
    ],
)
def test_distinct_concurrent_dosages_give_an_order_each(first, second):
    orders = map_orders(build_request(build_dosage(first), build_dosage(second)))

    assert [order["pharmacyRef"] for order in orders] == ["rx-1#1", "rx-1#2"]


@pytest.mark.parametrize(
    ("first", "second"),
    [
        (MORNING, MORNING),
        (build_frequency(1, 1, "d"), EVENING),
        (
            build_frequency(1, 2, "d") | build_bounds(start="2027-01-11"),
            build_frequency(1, 3, "d") | build_bounds(start="2027-01-12"),
        ),
    ],
)
def test_concurrent_dosages_that_can_coincide_are_refused(first, second):
    request = build_request(build_dosage(first), build_dosage(second))

    assert get_refused_element(request) == "MedicationRequest.dosageInstruction[1].timing"


@pytest.mark.parametrize(
    ("first", "second", "second_sequence", "refused_index"),
    [
        (MORNING, EVENING, 2, 0),
        (MORNING, EVENING, None, 1),
        (MORNING | build_bounds(end="2027-01-20"), EVENING, 2, 1),
        (
            MORNING | build_bounds(end="2027-01-20"),
            EVENING | build_bounds(start="2027-01-20"),
            2,
            1,
        ),
    ],
    ids=["no end", "missing number", "bounds on the first step only", "overlap"],
)
def test_unclear_steps_are_refused(first, second, second_sequence, refused_index):
    request = build_request(
        build_dosage(first, sequence=1), build_dosage(second, sequence=second_sequence)
    )

    element = get_refused_element(request)

    assert element == f"MedicationRequest.dosageInstruction[{refused_index}].sequence"


def test_duration_whose_unit_contradicts_its_code_is_refused():
    duration = {"boundsDuration": {"value": 2, "unit": "days", "code": "wk"}}
    request = build_request(build_dosage(MORNING | duration), authoredOn="2027-01-11")

    assert get_refused_element(request) == f"{REPEAT_PATH}.boundsDuration.unit"


def test_duration_without_a_unit_is_refused():
    dosage = build_dosage(MORNING | {"boundsDuration": {"value": 5}})
    request = build_request(dosage, authoredOn="2027-01-11")

    assert get_refused_element(request) == f"{REPEAT_PATH}.boundsDuration.code"


def test_step_with_a_duration_follows_a_step_with_dates():
    request = build_request(
        build_dosage(MORNING | build_bounds(start="2027-01-11", end="2027-01-13"), sequence=1),
        build_dosage(MORNING | build_duration(2), dose=250, sequence=2),
    )

    _, second_order = map_orders(request)

    assert get_bounds(second_order) == ("2027-01-14", None, "2027-01-15", None)


def test_interval_may_start_at_the_minute_of_its_first_dose():
    repeat = MORNING | build_frequency(1, 3, "d") | build_bounds(start="2027-01-11T08:00:00+01:00")

    assert get_bounds(map_dosage(build_dosage(repeat))) == ("2027-01-11", "08:00:00", None, None)
