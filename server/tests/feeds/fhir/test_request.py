import pytest

from tests.support.fhir import (
    DOSAGE_PATH,
    DOSE_SOURCE_URL,
    HIGH_RISK_URL,
    build_bundle,
    build_dosage,
    build_quantity,
    build_request,
    get_refused_element,
    map_dosage,
    map_orders,
)

MODIFIER = {"modifierExtension": [{"url": "urn:stop-type"}]}
ADVICE_EXTENSION = {"url": DOSE_SOURCE_URL, "valueCode": "advice"}
MEDICATION = {
    "resourceType": "Medication",
    "id": "m1",
    "code": {"coding": [{"code": "1", "display": "Metformin"}]},
    "form": {"text": "Tablet"},
    "ingredient": [{"strength": {"numerator": build_quantity(500, "mg")}}],
}


def build_referring_request(reference, **elements):
    return build_request(
        medicationCodeableConcept=None, medicationReference={"reference": reference}, **elements
    )


@pytest.mark.parametrize(
    "status", ["on-hold", "stopped", "cancelled", "completed", "entered-in-error"]
)
def test_stop_status_gives_no_order_whatever_the_dosage_holds(status):
    assert map_orders(build_request({"timing": "unreadable"}, status=status)) == []


@pytest.mark.parametrize(
    ("elements", "element"),
    [
        ({"status": "draft"}, "status"),
        ({"status": "unknown"}, "status"),
        ({"intent": "proposal"}, "intent"),
        ({"intent": "plan"}, "intent"),
        ({"intent": "option"}, "intent"),
        ({"doNotPerform": True}, "doNotPerform"),
        ({"DoNotPerform": "TRUE"}, "doNotPerform"),
        (MODIFIER, "modifierExtension"),
        ({"implicitRules": "urn:rules"}, "implicitRules"),
        ({"effectiveDosePeriod": {"end": "2027-02-01"}}, "effectiveDosePeriod"),
        ({"id": None}, "id"),
        ({"dosageInstruction": []}, "dosageInstruction"),
        ({"medicationCodeableConcept": {"coding": [{"code": "1"}]}}, "medicationCodeableConcept"),
        ({"extension": [{"url": f"{HIGH_RISK_URL}y"}]}, "extension[0].url"),
        ({"extension": [{"url": HIGH_RISK_URL}]}, "extension[0].valueBoolean"),
        ({"extension": [ADVICE_EXTENSION]}, "dosageInstruction[0].doseAndRate"),
    ],
)
def test_request_that_is_no_plain_order_is_refused(elements, element):
    assert get_refused_element(build_request(**elements)) == f"MedicationRequest.{element}"


@pytest.mark.parametrize(
    ("elements", "parent"), [(MODIFIER, ""), ({"timing": MODIFIER}, ".timing")]
)
def test_modifier_extension_inside_a_dosage_is_refused(elements, parent):
    request = build_request(build_dosage(**elements))

    assert get_refused_element(request) == f"{DOSAGE_PATH}{parent}.modifierExtension"


def test_order_is_high_risk_without_the_extension():
    assert map_dosage(build_dosage())["highRisk"] is True


def test_extension_marks_an_order_as_normal_risk():
    extension = {"url": HIGH_RISK_URL, "valueBoolean": False}

    assert map_dosage(build_dosage(), extension=[extension])["highRisk"] is False


def test_advice_order_needs_no_dose():
    order = map_dosage(build_dosage(doseAndRate=None), extension=[ADVICE_EXTENSION])

    assert (order["doseSource"], order["dose"], order["unit"]) == ("advice", None, "mg")


def test_instructions_hold_every_text_of_the_dosage():
    dosage = build_dosage(
        {"when": ["ACM"], "offset": 30, "duration": 20, "durationUnit": "min"},
        text="One a day",
        patientInstruction="Sit upright",
        additionalInstruction=[{"text": "With water"}],
        site={"text": "Left arm"},
    )

    order = map_dosage(dosage, note=[{"text": "Review in May"}])

    assert order["instructions"].splitlines() == [
        "One a day",
        "Sit upright",
        "With water",
        "30 minutes before breakfast",
        "Each administration lasts 20 minutes",
        "Site: Left arm",
        "Review in May",
    ]


@pytest.mark.parametrize(
    ("route", "expected"),
    [
        ({"coding": [{"display": "Oral Route (qualifier value)"}]}, "oral"),
        ({"coding": [{"code": "34206005"}]}, "subcutaneous"),
        (None, "route not specified"),
    ],
)
def test_route_becomes_a_word(route, expected):
    assert map_dosage(build_dosage(route=route))["route"] == expected


@pytest.mark.parametrize(
    "document",
    [
        build_referring_request("#m1", contained=[MEDICATION]),
        build_bundle(MEDICATION, build_referring_request("Medication/m1")),
        build_bundle(MEDICATION, build_referring_request("Medication/m1/_history/2")),
    ],
)
def test_medication_reference_gives_drug_strength_and_form(document):
    (order,) = map_orders(document)

    assert (order["drug"], order["strength"], order["form"]) == ("Metformin", "500 mg", "Tablet")


def test_medication_outside_the_message_is_refused():
    bundle = build_bundle(MEDICATION, build_referring_request("Medication/m2"))

    assert get_refused_element(bundle) == "Bundle.entry[1].resource.medicationReference"


def test_two_versions_of_a_request_in_one_bundle_are_refused():
    bundle = build_bundle(build_request(), build_request(status="stopped"))

    assert get_refused_element(bundle) == "Bundle.entry[1].resource.id"


def test_bundle_with_more_than_200_orders_is_refused():
    bundle = build_bundle(*(build_request(id=f"rx-{number}") for number in range(201)))

    assert get_refused_element(bundle) == "Bundle.entry"


def test_other_resource_type_is_refused():
    assert get_refused_element({"resourceType": "MedicationStatement"}) == "Resource.resourceType"


@pytest.mark.parametrize("method", ["DELETE", "PATCH"])
def test_entry_that_deletes_or_patches_is_refused(method):
    entry = {"resource": build_request(), "request": {"method": method}}

    assert (
        get_refused_element(build_bundle() | {"entry": [entry]}) == "Bundle.entry[0].request.method"
    )


def test_nested_bundle_is_refused():
    bundle = build_bundle(build_request(), build_bundle(build_request(id="rx-2", status="stopped")))

    assert get_refused_element(bundle) == "Bundle.entry[1].resource"


def test_reference_to_two_different_medications_is_refused():
    other_medication = MEDICATION | {"code": {"text": "Methotrexate"}}
    bundle = build_bundle(MEDICATION, other_medication, build_referring_request("Medication/m1"))

    assert get_refused_element(bundle) == "Bundle.entry[2].resource"


def test_medication_that_was_entered_in_error_is_refused():
    request = build_referring_request(
        "#m1", contained=[MEDICATION | {"status": "entered-in-error"}]
    )

    assert get_refused_element(request) == "MedicationRequest.contained[0].status"


def test_strength_of_a_combination_names_each_ingredient():
    ingredients = [
        {"itemCodeableConcept": {"text": name}, "strength": {"numerator": build_quantity(mg, "mg")}}
        for name, mg in [("Paracetamol", 500), ("Codeine", 30)]
    ]
    medication = MEDICATION | {"code": {"text": "Co-codamol"}, "ingredient": ingredients}

    (order,) = map_orders(build_referring_request("#m1", contained=[medication]))

    assert order["strength"] == "Paracetamol 500 mg + Codeine 30 mg"


def test_extension_that_restricts_a_dosage_is_refused():
    extension = {"url": "http://hl7.org/fhir/StructureDefinition/dosage-conditions"}
    request = build_request(build_dosage(extension=[extension]))

    assert get_refused_element(request) == f"{DOSAGE_PATH}.extension[0]"


def test_repeated_high_risk_extension_is_refused():
    extensions = [{"url": HIGH_RISK_URL, "valueBoolean": value} for value in (True, False)]

    assert (
        get_refused_element(build_request(extension=extensions))
        == "MedicationRequest.extension[1].url"
    )


def test_identifier_of_190_characters_is_accepted():
    request = build_request(id=None, identifier=[{"system": "urn:rx", "value": "1" * 183}])

    (order,) = map_orders(request)

    assert order["pharmacyRef"] == f"urn:rx|{'1' * 183}#1"


def test_identifier_of_191_characters_is_refused():
    request = build_request(id=None, identifier=[{"system": "urn:rx", "value": "1" * 184}])

    assert get_refused_element(request) == "MedicationRequest.identifier"


def test_duration_with_only_a_maximum_is_described_by_that_maximum():
    dosage = build_dosage({"timeOfDay": ["08:00"], "durationMax": 20, "durationUnit": "min"})

    assert map_dosage(dosage)["instructions"] == "Each administration lasts 20 minutes"


def test_medication_without_a_name_is_refused_when_one_ingredient_has_none():
    ingredients = [{"itemCodeableConcept": {"text": "Paracetamol"}}, *MEDICATION["ingredient"]]
    medication = MEDICATION | {"code": None, "ingredient": ingredients}

    request = build_referring_request("#m1", contained=[medication])

    assert get_refused_element(request) == "MedicationRequest.contained[0].code"
