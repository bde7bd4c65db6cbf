import asyncio
import json
from pathlib import Path

import pytest

from tests.support.anticoagulation import METER_RESULT, post_retraction, record_measurement
from tests.support.deliveries import list_received_bodies

VALIDATOR_PATH = Path(__file__).parents[1] / "support" / "validate-fhir.mjs"

pytestmark = pytest.mark.usefixtures("anticoagulation_service")


async def list_validation_issues(resource):
    process = await asyncio.create_subprocess_exec(
        "node", VALIDATOR_PATH, stdin=asyncio.subprocess.PIPE, stdout=asyncio.subprocess.PIPE
    )
    output, _ = await process.communicate(json.dumps(resource).encode())
    return json.loads(output)


@pytest.fixture
def send_observation(nurse_client, anticoagulated_patient, provider_endpoints, send_deliveries):
    async def send(**fields):
        await record_measurement(nurse_client, anticoagulated_patient, **fields)
        await send_deliveries()
        [observation] = list_received_bodies(provider_endpoints["anticoagulation"])
        return observation

    return send


async def test_observation_with_every_optional_element_is_valid_fhir(send_observation):
    observation = await send_observation(**METER_RESULT, remarks=["bleeding"], note="Nosebleed")

    assert await list_validation_issues(observation) == []


async def test_retraction_is_valid_fhir(
    nurse_client, measurement, provider_endpoints, send_deliveries
):
    await post_retraction(nurse_client, measurement)
    await send_deliveries()

    _, retraction = list_received_bodies(provider_endpoints["anticoagulation"])

    assert await list_validation_issues(retraction) == []


async def test_validator_reports_an_observation_without_status(send_observation):
    observation = await send_observation()
    del observation["status"]

    [issue] = await list_validation_issues(observation)

    assert issue["expression"] == ["Observation.status"]


@pytest.mark.parametrize(("source", "expected_code"), [("meter", "46418-0"), ("manual", "34714-6")])
async def test_loinc_code_follows_the_source(send_observation, source, expected_code):
    [coding] = (await send_observation(source=source))["code"]["coding"]

    assert (coding["system"], coding["code"]) == ("http://loinc.org", expected_code)


async def test_value_has_the_ucum_unit(send_observation):
    assert (await send_observation())["valueQuantity"] == {
        "value": 2.7,
        "unit": "INR",
        "system": "http://unitsofmeasure.org",
        "code": "{INR}",
    }


@pytest.mark.parametrize(
    ("measured_at", "expected_time"),
    [
        ("2027-01-11T06:45:00.123Z", "2027-01-11T07:45:00+01:00"),
        ("2026-07-11T06:45:00Z", "2026-07-11T08:45:00+02:00"),
    ],
)
async def test_time_has_the_offset_of_the_organisation(
    send_observation, measured_at, expected_time
):
    assert (await send_observation(measuredAt=measured_at))["effectiveDateTime"] == expected_time


async def test_remarks_become_notes(send_observation):
    observation = await send_observation(remarks=["new_medicine", "bleeding"], note="Antibiotic")

    assert [note["text"] for note in observation["note"]] == [
        "Bleeding or bruising",
        "New medicine",
        "Antibiotic",
    ]


@pytest.mark.usefixtures("care_number_system")
async def test_subject_is_identified_by_care_number_and_birth_date(
    send_observation, anticoagulated_patient
):
    [subject] = (await send_observation())["contained"]

    assert subject["birthDate"] == anticoagulated_patient["birthDate"]
    assert subject["identifier"] == [
        {
            "system": "https://linden.example/care-number",
            "value": anticoagulated_patient["careNumber"],
        }
    ]
