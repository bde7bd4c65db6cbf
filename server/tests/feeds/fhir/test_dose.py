import pytest

from tests.support.fhir import (
    DOSAGE_PATH,
    build_dosage,
    build_frequency,
    build_maximum,
    build_quantity,
    build_request,
    get_refused_element,
    map_dosage,
)

ONE_TO_TWO_TABLETS = {
    "doseRange": {"low": build_quantity(1, "TAB"), "high": build_quantity(2, "TAB")}
}


def build_as_needed(repeat=None, **elements):
    return build_dosage(repeat or {}, asNeededBoolean=True, **elements)


@pytest.mark.parametrize(
    ("quantity", "expected"),
    [
        ({"unit": "TAB", "code": "TAB"}, "tablet"),
        ({"code": "ug"}, "mcg"),
        ({"unit": "Milligramm", "code": "mg"}, "mg"),
        ({"code": "[iU]"}, "units"),
        ({"unit": "Brausetablette", "code": "1"}, "Brausetablette"),
    ],
)
def test_unit_comes_from_the_display_or_the_code(quantity, expected):
    dosage = build_dosage(doseAndRate=[{"doseQuantity": {"value": 1} | quantity}])

    assert map_dosage(dosage)["unit"] == expected


def test_ordered_dose_is_chosen_among_several():
    entries = [
        {"type": {"coding": [{"code": "calculated"}]}, "doseQuantity": build_quantity(1, "TAB")},
        {"type": {"coding": [{"code": "ordered"}]}, "doseQuantity": build_quantity(500, "mg")},
    ]

    assert map_dosage(build_dosage(doseAndRate=entries))["dose"] == 500


@pytest.mark.parametrize(
    ("entries", "element"),
    [
        ([], ""),
        (
            [{"doseQuantity": build_quantity(1, "mg")}, {"doseQuantity": build_quantity(2, "mg")}],
            "",
        ),
        ([{}], "[0].doseQuantity"),
        ([{"doseQuantity": {"value": 1}}], "[0].doseQuantity.unit"),
        ([{"doseQuantity": build_quantity(0, "mg")}], "[0].doseQuantity.value"),
        ([{"doseQuantity": build_quantity(1, "mg/kg")}], "[0].doseQuantity.unit"),
        ([{"doseQuantity": build_quantity(1, "mg") | {"code": "mg/m2"}}], "[0].doseQuantity.unit"),
        ([{"doseQuantity": build_quantity(1, "mg") | {"code": "g"}}], "[0].doseQuantity.unit"),
        ([{"doseQuantity": {"value": 1, "comparator": "<"}}], "[0].doseQuantity.comparator"),
        ([{"rateQuantity": build_quantity(50, "mL/h")}], "[0].rateQuantity"),
        ([ONE_TO_TWO_TABLETS], "[0].doseRange"),
    ],
)
def test_inexact_dose_is_refused_with_its_element(entries, element):
    request = build_request(build_dosage(doseAndRate=entries))

    assert get_refused_element(request) == f"{DOSAGE_PATH}.doseAndRate{element}"


def test_as_needed_dosage_has_an_indication_and_no_schedule():
    order = map_dosage(build_dosage({}, asNeededCodeableConcept={"text": "Pain"}))

    assert (order["asNeeded"]["indication"], order["schedule"]) == ("Pain", [])


def test_as_needed_range_gives_dose_and_max_dose():
    order = map_dosage(build_as_needed(doseAndRate=[ONE_TO_TWO_TABLETS]))

    assert (order["dose"], order["asNeeded"]["maxDose"]) == (1, 2)


def test_as_needed_period_is_the_minimum_interval():
    order = map_dosage(build_as_needed(build_frequency(1, 4, "h") | {"periodMax": 6}))

    assert order["asNeeded"]["minIntervalMinutes"] == 240


def test_daily_maximum_is_converted_to_a_number_of_doses():
    order = map_dosage(build_as_needed(maxDosePerPeriod=build_maximum(3, "g", hours=24)))

    assert order["asNeeded"]["maxAdministrationsPer24Hours"] == 6


def test_daily_maximum_counts_the_top_of_a_range():
    dosage = build_as_needed(
        doseAndRate=[ONE_TO_TWO_TABLETS], maxDosePerPeriod=build_maximum(8, "TAB", hours=24)
    )

    assert map_dosage(dosage)["asNeeded"]["maxAdministrationsPer24Hours"] == 4


def test_maximum_in_another_unit_is_kept_in_the_instructions():
    dosage = build_as_needed(
        dose=1, unit="tablet", maxDosePerPeriod=build_maximum(4, "g", hours=24)
    )

    assert map_dosage(dosage)["instructions"] == "Maximum in 24 hours: 4 g"


@pytest.mark.parametrize(
    ("dosage", "element"),
    [
        (
            build_as_needed(maxDosePerPeriod=build_maximum(4, "mg", 24)),
            "maxDosePerPeriod.numerator",
        ),
        (
            build_dosage(maxDosePerAdministration=build_quantity(5, "mg")),
            "maxDosePerAdministration",
        ),
        (
            build_dosage(build_frequency(4, 1, "d"), maxDosePerPeriod=build_maximum(1.5, "g", 24)),
            "maxDosePerPeriod",
        ),
        (
            build_dosage(
                {"timeOfDay": ["01:00", "23:00"]}, maxDosePerPeriod=build_maximum(500, "mg", 4)
            ),
            "maxDosePerPeriod",
        ),
    ],
    ids=["below one dose", "per administration", "daily total", "interval across midnight"],
)
def test_dosage_above_its_own_maximum_is_refused(dosage, element):
    assert get_refused_element(build_request(dosage)) == f"{DOSAGE_PATH}.{element}"


def test_schedule_exactly_at_its_maximum_is_accepted():
    dosage = build_dosage(build_frequency(1, 6, "h"), maxDosePerPeriod=build_maximum(2, "g", 24))

    assert len(map_dosage(dosage)["schedule"]) == 4


def test_as_needed_dosage_on_certain_weekdays_is_refused():
    request = build_request(build_as_needed({"dayOfWeek": ["mon"]}))

    assert get_refused_element(request) == f"{DOSAGE_PATH}.timing.repeat.dayOfWeek"


def test_range_whose_bounds_have_unrelated_units_is_refused():
    dose_range = {"low": build_quantity(1, "TAB"), "high": build_quantity(1000, "mg")}
    request = build_request(build_as_needed(doseAndRate=[{"doseRange": dose_range}]))

    assert get_refused_element(request) == f"{DOSAGE_PATH}.doseAndRate[0].doseRange.high"


def test_maximum_for_part_of_a_day_is_no_daily_maximum():
    order = map_dosage(build_as_needed(maxDosePerPeriod=build_maximum(1000, "mg", hours=6)))

    assert order["asNeeded"]["maxAdministrationsPer24Hours"] is None


def test_two_concurrent_as_needed_dosages_are_refused():
    request = build_request(build_as_needed(), build_as_needed(dose=1000))

    assert get_refused_element(request) == "MedicationRequest.dosageInstruction[1].timing"
