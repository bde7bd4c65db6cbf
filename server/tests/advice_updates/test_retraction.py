from roundwell.audit.models import AuditEntry
from tests.support.anticoagulation import (
    build_days,
    feed_advice,
    list_advice,
    list_measurements,
    post_advice,
    post_retraction,
    record_measurement,
)
from tests.support.deliveries import list_received_bodies
from tests.support.rounds import read_error


async def test_author_retracts_a_value(nurse_client, measurement):
    response = await post_retraction(nurse_client, measurement)

    assert response.json()["retractedAt"] == "2027-01-11T07:00:00Z"


async def test_coordinator_can_retract(coordinator_client, measurement):
    assert (await post_retraction(coordinator_client, measurement)).status_code == 200


async def test_other_nurse_cannot_retract(checker_client, measurement):
    assert (await post_retraction(checker_client, measurement)).status_code == 403


async def test_outsider_cannot_retract(outsider_client, measurement):
    assert (await post_retraction(outsider_client, measurement)).status_code == 404


async def test_service_gets_one_retraction_after_the_value(
    nurse_client, measurement, provider_endpoints, send_deliveries
):
    await post_retraction(nurse_client, measurement)
    await post_retraction(nurse_client, measurement)

    await send_deliveries()

    bodies = list_received_bodies(provider_endpoints["anticoagulation"])
    assert [(body["id"], body["status"]) for body in bodies] == [
        (measurement["id"], "final"),
        (measurement["id"], "entered-in-error"),
    ]


async def test_pharmacy_gets_the_retraction_of_a_shared_value(
    nurse_client, anticoagulated_patient, provider_endpoints, send_deliveries
):
    shared = await record_measurement(
        nurse_client, anticoagulated_patient, isSharedWithPharmacy=True
    )

    await post_retraction(nurse_client, shared)
    await send_deliveries()

    bodies = list_received_bodies(provider_endpoints["pharmacy"])
    assert [body["status"] for body in bodies] == ["final", "entered-in-error"]


async def test_pharmacy_gets_no_retraction_of_a_value_that_was_not_shared(
    nurse_client, anticoagulated_patient, measurement, provider_endpoints, send_deliveries
):
    shared = await record_measurement(
        nurse_client, anticoagulated_patient, isSharedWithPharmacy=True
    )

    await post_retraction(nurse_client, measurement)
    await send_deliveries()

    bodies = list_received_bodies(provider_endpoints["pharmacy"])
    assert [body["id"] for body in bodies] == [shared["id"]]


async def test_undelivered_retraction_shows_as_failed(
    nurse_client, anticoagulated_patient, measurement, provider_endpoints, send_deliveries
):
    await send_deliveries()
    provider_endpoints["anticoagulation"].respond(503)

    await post_retraction(nurse_client, measurement)
    await send_deliveries()

    [retracted] = await list_measurements(nurse_client, anticoagulated_patient)
    assert retracted["sendStatus"] == "failed"


async def test_retraction_ends_pending_advice(nurse_client, measurement, send_deliveries):
    await send_deliveries()

    response = await post_retraction(nurse_client, measurement)

    assert response.json()["adviceExpectedOn"] is None


async def test_value_sent_after_its_retraction_awaits_no_advice(
    nurse_client, anticoagulated_patient, measurement, send_deliveries
):
    await post_retraction(nurse_client, measurement)

    await send_deliveries()

    [retracted] = await list_measurements(nurse_client, anticoagulated_patient)
    assert (retracted["sendStatus"], retracted["adviceExpectedOn"]) == ("sent", None)


async def test_no_advice_supplies_doses_after_retraction(
    nurse_client, anticoagulation_client, earlier_measurement, measurement, list_doses
):
    await feed_advice(anticoagulation_client, earlier_measurement, days=build_days(3, 3))
    await feed_advice(anticoagulation_client, measurement, days=build_days(6, 6))

    await post_retraction(nurse_client, measurement)

    assert await list_doses() == [None, None]


async def test_history_marks_advice_for_a_retracted_value(
    nurse_client, anticoagulation_client, anticoagulated_patient, measurement
):
    await feed_advice(anticoagulation_client, measurement)

    await post_retraction(nurse_client, measurement)

    [advice] = await list_advice(nurse_client, anticoagulated_patient)
    assert (advice["isCurrent"], advice["isMeasurementRetracted"]) == (False, True)


async def test_retraction_of_another_value_keeps_the_current_advice(
    nurse_client, anticoagulation_client, earlier_measurement, measurement, list_doses
):
    await feed_advice(anticoagulation_client, earlier_measurement, days=build_days(3, 3))

    await post_retraction(nurse_client, measurement)

    assert await list_doses() == [3, 3]


async def test_new_advice_for_the_previous_value_applies_after_retraction(
    nurse_client, anticoagulation_client, earlier_measurement, measurement, list_doses
):
    await feed_advice(anticoagulation_client, measurement, days=build_days(6, 6))
    await post_retraction(nurse_client, measurement)

    await feed_advice(anticoagulation_client, earlier_measurement, days=build_days(3, 3))

    assert await list_doses() == [3, 3]


async def test_advice_for_a_retracted_value_is_refused(
    nurse_client, anticoagulation_client, measurement
):
    await post_retraction(nurse_client, measurement)

    response = await post_advice(anticoagulation_client, measurement)

    assert read_error(response) == (409, "measurement_retracted")


async def test_retraction_is_audited(coordinator_client, coordinator, measurement, list_rows):
    await post_retraction(coordinator_client, measurement)

    [entry] = await list_rows(AuditEntry, AuditEntry.action == "inr_retracted")

    assert (entry.user_id, str(entry.subject_id)) == (coordinator.id, measurement["id"])


async def test_retraction_does_not_repeat_the_sent_value(
    nurse_client, measurement, provider_endpoints, send_deliveries
):
    await send_deliveries()

    await post_retraction(nurse_client, measurement)
    await send_deliveries()

    bodies = list_received_bodies(provider_endpoints["anticoagulation"])
    assert [body["status"] for body in bodies] == ["final", "entered-in-error"]
