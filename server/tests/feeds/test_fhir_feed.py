import json

import pytest

from roundwell.orders.models import FeedRefusal
from roundwell.patients.models import Patient
from tests.support.fhir import (
    CARE_NUMBER_SYSTEM,
    DOSE_SOURCE_URL,
    build_allergy,
    build_bundle,
    build_dosage,
    build_frequency,
    build_patient,
    build_request,
    post_bundle,
)

MORNING = build_dosage({"timeOfDay": ["08:00"]})
EVENING = build_dosage({"timeOfDay": ["20:00"]}, dose=250)
BY_CARE_NUMBER = {"identifier": {"system": CARE_NUMBER_SYSTEM, "value": "c 1001"}}


pytestmark = pytest.mark.usefixtures("care_number_system")


def get_expressions(response):
    return [issue["expression"] for issue in response.json()["issue"]]


async def test_bundle_creates_its_patient(pharmacy_client, list_rows):
    await post_bundle(pharmacy_client, build_request())

    (patient,) = await list_rows(Patient)
    assert (patient.care_number, patient.name) == ("C1001", "Maria Visser")


async def test_each_dosage_is_stored_as_an_order(pharmacy_client, list_orders):
    await post_bundle(pharmacy_client, build_request(MORNING, EVENING))

    assert await list_orders() == [("rx-1#1", ["08:00"], "active"), ("rx-1#2", ["20:00"], "active")]


async def test_later_version_stops_the_dosage_that_it_dropped(pharmacy_client, list_orders):
    await post_bundle(pharmacy_client, build_request(MORNING, EVENING))

    await post_bundle(pharmacy_client, build_request(EVENING))

    assert await list_orders() == [
        ("rx-1#1", ["08:00"], "stopped"),
        ("rx-1#2", ["20:00"], "active"),
    ]


async def test_dosage_added_in_front_leaves_the_stored_order_alone(pharmacy_client, list_orders):
    await post_bundle(pharmacy_client, build_request(EVENING))

    await post_bundle(pharmacy_client, build_request(MORNING, EVENING))

    assert await list_orders() == [("rx-1#1", ["20:00"], "active"), ("rx-1#2", ["08:00"], "active")]


async def test_earlier_version_changes_nothing(pharmacy_client, list_orders):
    latest = build_request(MORNING, meta={"lastUpdated": "2027-01-10T12:00:00Z"})
    earlier = build_request(MORNING, EVENING, meta={"lastUpdated": "2027-01-09T12:00:00Z"})
    await post_bundle(pharmacy_client, latest)

    await post_bundle(pharmacy_client, earlier)

    assert await list_orders() == [("rx-1#1", ["08:00"], "active")]


async def test_stop_applies_without_a_readable_dosage(pharmacy_client, list_orders):
    await post_bundle(pharmacy_client, build_request())
    stop = build_request({"text": "Stop"}, status="stopped", subject=BY_CARE_NUMBER)

    await pharmacy_client.post("/feed/fhir", json=stop)

    assert await list_orders() == [("rx-1#1", ["08:00"], "stopped")]


async def test_advice_order_can_be_replaced_in_one_bundle(pharmacy_client):
    extensions = [{"url": DOSE_SOURCE_URL, "valueCode": "advice"}]
    request = build_request(build_dosage(doseAndRate=None), extension=extensions)
    await post_bundle(pharmacy_client, request)

    response = await post_bundle(
        pharmacy_client, request | {"id": "rx-2"}, request | {"status": "stopped"}
    )

    assert response.json()["pharmacyRefs"] == ["rx-2#1"]


async def test_refused_request_rolls_back_its_whole_bundle(pharmacy_client, list_rows):
    future = build_request(id="rx-2", meta={"lastUpdated": "2030-01-01T00:00:00Z"})

    response = await post_bundle(pharmacy_client, build_request(), future)

    assert get_expressions(response) == [["Bundle.entry[2].resource.meta.lastUpdated"]]
    assert await list_rows(Patient) == []


async def test_refusal_is_an_operation_outcome(pharmacy_client):
    response = await pharmacy_client.post("/feed/fhir", content=b"<MedicationRequest/>")

    assert response.status_code == 422
    assert response.headers["content-type"] == "application/fhir+json"
    assert response.json()["resourceType"] == "OperationOutcome"


@pytest.mark.parametrize(
    "document",
    [
        build_bundle(build_patient(), build_request(modifierExtension=[{"url": "urn:stop"}])),
        build_bundle(build_patient(birthDate="1941-03-15"), build_request()),
        build_request(status="stopped"),
    ],
    ids=["modifier extension", "other birth date", "known request with an unresolved subject"],
)
async def test_refusal_for_a_known_patient_is_recorded(pharmacy_client, list_rows, document):
    await post_bundle(pharmacy_client, build_request())

    await pharmacy_client.post("/feed/fhir", json=document)

    assert [refusal.pharmacy_refs for refusal in await list_rows(FeedRefusal)] == [["rx-1"]]


async def test_unpaired_surrogate_is_refused(pharmacy_client):
    body = json.dumps(build_bundle(build_patient(), build_allergy("\ud800")))

    response = await pharmacy_client.post("/feed/fhir", content=body)

    assert get_expressions(response) == [["Bundle.entry[1].resource.code.text"]]


async def test_new_patient_without_a_patient_resource_is_refused(pharmacy_client):
    response = await pharmacy_client.post("/feed/fhir", json=build_request(subject=BY_CARE_NUMBER))

    assert get_expressions(response) == [["MedicationRequest.subject"]]


async def test_bundle_about_two_patients_is_refused(pharmacy_client):
    other_request = build_request(id="rx-2", subject={"reference": "Patient/p2"})

    response = await post_bundle(
        pharmacy_client, build_request(), build_patient("C2002", id="p2"), other_request
    )

    assert get_expressions(response) == [["Bundle.entry[3].resource.subject"]]


@pytest.mark.parametrize(
    ("resource", "expected"),
    [
        (build_request(), ["Penicillin"]),
        (build_allergy("Latex"), ["Penicillin", "Latex"]),
        (build_allergy("penicillin", verificationStatus={"coding": [{"code": "refuted"}]}), []),
        (build_allergy("", code={"coding": [{"code": "716186003"}]}), ["Penicillin"]),
    ],
    ids=["omitted", "added", "refuted", "no known allergy"],
)
async def test_allergy_stays_until_it_is_withdrawn(pharmacy_client, list_rows, resource, expected):
    await post_bundle(pharmacy_client, build_allergy("Penicillin"))

    await post_bundle(pharmacy_client, resource)

    assert [patient.allergies for patient in await list_rows(Patient)] == [expected]


async def test_no_known_allergy_is_recorded_as_an_empty_list(pharmacy_client, list_rows):
    await post_bundle(pharmacy_client, build_allergy("", code={"coding": [{"code": "716186003"}]}))

    assert [patient.allergies for patient in await list_rows(Patient)] == [[]]


async def test_other_organisation_cannot_stop_an_order(
    pharmacy_client, other_organisation_pharmacy_client, list_orders
):
    await post_bundle(pharmacy_client, build_request())

    await post_bundle(other_organisation_pharmacy_client, build_request(status="stopped"))

    assert await list_orders() == [("rx-1#1", ["08:00"], "active")]


async def test_preview_stores_nothing(pharmacy_client, list_rows):
    bundle = build_bundle(build_patient(), build_request())

    response = await pharmacy_client.post("/feed/fhir/preview", json=bundle)

    assert len(response.json()["orders"]) == 1
    assert await list_rows(Patient) == []


async def test_preview_uses_its_own_organisations_round_times(
    pharmacy_client, update_organisations
):
    await update_organisations(round_times={"evening": "19:30"})
    request = build_request(build_dosage(build_frequency(2, 1, "d")))

    response = await pharmacy_client.post("/feed/fhir/preview", json=request)

    assert response.json()["orders"][0]["schedule"] == ["08:00", "19:30"]


@pytest.mark.parametrize("path", ["/feed/fhir", "/feed/fhir/preview"])
async def test_anticoagulation_key_is_refused(anticoagulation_client, path):
    response = await anticoagulation_client.post(path, json=build_request())

    assert response.status_code == 403


async def test_allergy_of_another_pharmacy_stays_that_pharmacys_to_withdraw(
    pharmacy_client, second_pharmacy_client, list_rows
):
    await post_bundle(pharmacy_client, build_allergy("Penicillin"))
    await post_bundle(second_pharmacy_client, build_allergy("Latex"))
    refuted = build_allergy("Penicillin", verificationStatus={"coding": [{"code": "refuted"}]})

    await post_bundle(pharmacy_client, refuted)

    assert [patient.allergies for patient in await list_rows(Patient)] == [["Latex"]]


@pytest.mark.parametrize(
    "other_identifier",
    [
        {"system": CARE_NUMBER_SYSTEM, "value": "C0001", "use": "old"},
        {"system": "urn:insurer", "value": "C0001"},
    ],
    ids=["former care number", "other system"],
)
async def test_only_the_current_care_number_identifies_the_patient(
    pharmacy_client, other_identifier
):
    patient = build_patient(
        identifier=[other_identifier, {"system": CARE_NUMBER_SYSTEM, "value": "C1001"}]
    )

    response = await pharmacy_client.post("/feed/fhir", json=build_bundle(patient, build_request()))

    assert response.json() == {"careNumber": "C1001", "pharmacyRefs": ["rx-1#1"]}


async def test_equal_request_id_at_another_pharmacy_has_its_own_references(
    pharmacy_client, second_pharmacy_client
):
    await post_bundle(pharmacy_client, build_request(MORNING, EVENING))

    response = await post_bundle(second_pharmacy_client, build_request(EVENING))

    assert response.json()["pharmacyRefs"] == ["rx-1#1"]
