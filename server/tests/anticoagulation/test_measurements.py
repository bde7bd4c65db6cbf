import asyncio

import pytest

from roundwell.audit.models import AuditEntry
from tests.support.anticoagulation import (
    METER_RESULT,
    list_measurements,
    post_measurement,
    post_resend,
    post_retraction,
    record_measurement,
)
from tests.support.rounds import CARE_NUMBER, build_message, read_error, read_invalid_fields

pytestmark = pytest.mark.usefixtures("anticoagulation_service")


async def test_new_value_is_queued(measurement):
    assert (measurement["value"], measurement["enteredByName"]) == (2.7, "Nora Visser")
    assert (measurement["sendStatus"], measurement["adviceExpectedOn"]) == ("queued", None)


@pytest.mark.parametrize("value", [0.8, 3, 4.5])
async def test_value_up_to_4_5_needs_no_confirmation(nurse_client, anticoagulated_patient, value):
    measurement = await record_measurement(nurse_client, anticoagulated_patient, value=value)

    assert measurement["value"] == value


async def test_value_above_4_5_needs_confirmation(nurse_client, anticoagulated_patient):
    response = await post_measurement(nurse_client, anticoagulated_patient, value=4.6)

    assert read_invalid_fields(response) == ["isHighValueConfirmed"]


@pytest.mark.parametrize("value", [4.6, 8.0])
async def test_confirmed_high_value_is_stored(nurse_client, anticoagulated_patient, value):
    measurement = await record_measurement(
        nurse_client, anticoagulated_patient, value=value, isHighValueConfirmed=True
    )

    assert measurement["value"] == value


@pytest.mark.parametrize("value", [0.5, 0.7, 2.75, 8.1, 9.5, 27, "NaN", None])
async def test_invalid_value_is_refused_without_rounding(
    nurse_client, anticoagulated_patient, value
):
    response = await post_measurement(
        nurse_client, anticoagulated_patient, value=value, isHighValueConfirmed=True
    )

    assert read_invalid_fields(response) == ["value"]


@pytest.mark.parametrize(
    ("measured_at", "expected_status"),
    [("2027-01-11T07:02:00Z", 200), ("2027-01-11T07:02:01Z", 422), ("2027-01-11T06:00:00", 422)],
)
async def test_time_needs_an_offset_and_is_at_most_2_minutes_ahead(
    nurse_client, anticoagulated_patient, measured_at, expected_status
):
    response = await post_measurement(nurse_client, anticoagulated_patient, measuredAt=measured_at)

    assert response.status_code == expected_status


async def test_list_is_by_measurement_time_newest_first(nurse_client, anticoagulated_patient):
    await record_measurement(nurse_client, anticoagulated_patient, value=2.1)
    await record_measurement(
        nurse_client, anticoagulated_patient, value=3.3, measuredAt="2026-01-04T09:00:00Z"
    )

    measurements = await list_measurements(nurse_client, anticoagulated_patient)

    assert [item["value"] for item in measurements] == [2.1, 3.3]


async def test_replay_stores_nothing(nurse_client, anticoagulated_patient, measurement):
    await record_measurement(nurse_client, anticoagulated_patient, id=measurement["id"])

    assert len(await list_measurements(nurse_client, anticoagulated_patient)) == 1


async def test_id_with_another_value_is_refused(nurse_client, anticoagulated_patient, measurement):
    response = await post_measurement(
        nurse_client, anticoagulated_patient, id=measurement["id"], value=3.1
    )

    assert read_error(response) == (409, "id_already_used")


async def test_id_of_another_patient_is_refused(nurse_client, linked_patient, measurement):
    response = await post_measurement(nurse_client, linked_patient, id=measurement["id"])

    assert read_error(response) == (409, "id_already_used")


async def test_meter_result_is_stored_once_per_patient(nurse_client, anticoagulated_patient):
    await record_measurement(nurse_client, anticoagulated_patient, **METER_RESULT)

    response = await post_measurement(nurse_client, anticoagulated_patient, **METER_RESULT)

    assert read_error(response) == (409, "meter_result_duplicate")


@pytest.mark.parametrize(
    "difference",
    [{}, {"measuredAt": "2027-01-11T06:46:00Z"}, {"source": "manual"}],
    ids=["identical", "corrected time", "typed into the meter"],
)
async def test_meter_result_of_another_patient_is_refused(
    nurse_client, anticoagulated_patient, linked_patient, difference
):
    await record_measurement(nurse_client, anticoagulated_patient, **METER_RESULT)

    response = await post_measurement(nurse_client, linked_patient, **METER_RESULT | difference)

    assert read_error(response) == (409, "meter_result_used")


async def test_meter_result_without_record_id_is_recognised_by_its_time(
    nurse_client, anticoagulated_patient, linked_patient
):
    result = METER_RESULT | {"meterRecordId": None}
    await record_measurement(nurse_client, anticoagulated_patient, **result)

    response = await post_measurement(
        nurse_client, linked_patient, **result, measuredAt="2027-01-11T06:45:00Z"
    )

    assert read_error(response) == (409, "meter_result_used")


@pytest.mark.parametrize("difference", [{"meterSerial": "SN-2002"}, {"meterRecordId": "18"}])
async def test_other_meter_result_with_the_same_value_is_stored(
    nurse_client, anticoagulated_patient, linked_patient, difference
):
    await record_measurement(nurse_client, anticoagulated_patient, **METER_RESULT)

    response = await post_measurement(nurse_client, linked_patient, **METER_RESULT | difference)

    assert response.status_code == 200


async def test_concurrent_requests_store_a_meter_result_for_one_patient(
    nurse_client, anticoagulated_patient, linked_patient
):
    responses = await asyncio.gather(
        post_measurement(nurse_client, anticoagulated_patient, **METER_RESULT),
        post_measurement(nurse_client, linked_patient, **METER_RESULT),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_retracted_meter_result_can_be_stored_for_the_right_patient(
    nurse_client, anticoagulated_patient, linked_patient
):
    mistake = await record_measurement(nurse_client, linked_patient, **METER_RESULT)
    await post_retraction(nurse_client, mistake)

    response = await post_measurement(nurse_client, anticoagulated_patient, **METER_RESULT)

    assert response.status_code == 200


async def test_value_is_audited(measurement, nurse, list_rows):
    [entry] = await list_rows(AuditEntry, AuditEntry.subject_id == measurement["id"])

    assert (entry.action, entry.user_id) == ("inr_recorded", nurse.id)
    assert entry.detail == "INR 2.7, manual"


async def test_outsider_cannot_record(outsider_client, anticoagulated_patient):
    assert (await post_measurement(outsider_client, anticoagulated_patient)).status_code == 404


@pytest.mark.parametrize("path", ["/inr", "/advice"])
async def test_outsider_cannot_list(outsider_client, anticoagulated_patient, path):
    response = await outsider_client.get(path, params={"patientId": anticoagulated_patient["id"]})

    assert response.status_code == 404


async def test_outsider_cannot_resend(outsider_client, measurement):
    assert (await post_resend(outsider_client, measurement)).status_code == 404


async def test_meter_result_of_another_organisation_blocks_nothing(
    nurse_client,
    anticoagulated_patient,
    other_organisation_pharmacy_client,
    other_organisation_client,
    other_organisation_team,
):
    await record_measurement(nurse_client, anticoagulated_patient, **METER_RESULT)
    await other_organisation_pharmacy_client.post("/feed/orders", json=build_message())
    link = {"careNumber": CARE_NUMBER, "teamId": str(other_organisation_team.id)}
    patient = (await other_organisation_client.post("/patients/link", json=link)).json()

    response = await post_measurement(other_organisation_client, patient, **METER_RESULT)

    assert response.status_code == 200


async def test_id_of_a_colleague_is_refused(checker_client, anticoagulated_patient, measurement):
    response = await post_measurement(checker_client, anticoagulated_patient, id=measurement["id"])

    assert read_error(response) == (409, "id_already_used")


@pytest.mark.usefixtures("measurement")
async def test_list_holds_no_value_of_another_patient(nurse_client, linked_patient):
    assert await list_measurements(nurse_client, linked_patient) == []


@pytest.mark.usefixtures("other_team_patient")
async def test_team_with_a_patient_of_its_own_cannot_list_the_values_of_another(
    other_team_client, measurement
):
    response = await other_team_client.get("/inr", params={"patientId": measurement["patientId"]})

    assert response.status_code == 404


async def test_team_with_a_value_of_its_own_cannot_resend_that_of_another(
    other_team_client, other_team_patient, measurement
):
    await record_measurement(other_team_client, other_team_patient)

    response = await post_resend(other_team_client, measurement)

    assert response.status_code == 404


async def test_duplicate_meter_result_is_not_confused_with_that_of_another_patient(
    nurse_client, anticoagulated_patient, linked_patient
):
    other_result = METER_RESULT | {"meterSerial": "SN-0001"}
    await record_measurement(nurse_client, linked_patient, **other_result)
    await record_measurement(nurse_client, anticoagulated_patient, **METER_RESULT)

    response = await post_measurement(nurse_client, anticoagulated_patient, **METER_RESULT)

    assert response.json()["code"] == "meter_result_duplicate"


async def test_duplicate_meter_result_is_not_confused_with_a_retracted_one(
    nurse_client, anticoagulated_patient, linked_patient
):
    mistake = await record_measurement(nurse_client, linked_patient, **METER_RESULT)
    await post_retraction(nurse_client, mistake)
    await record_measurement(nurse_client, anticoagulated_patient, **METER_RESULT)

    response = await post_measurement(nurse_client, anticoagulated_patient, **METER_RESULT)

    assert response.json()["code"] == "meter_result_duplicate"
