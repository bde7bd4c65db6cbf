from uuid import uuid4

import pytest

from roundwell.audit.models import AuditEntry
from tests.support.anticoagulation import feed_advice
from tests.support.attention import post_acknowledgement
from tests.support.rounds import build_message, get_snapshot, list_events, read_error


async def acknowledge_missed_dose(client, dose, **fields):
    return await post_acknowledgement(client, dose["patientId"], "missed_dose", dose, **fields)


async def test_team_sees_an_acknowledgement_once_after_a_replay(
    nurse_client, checker_client, linked_patient, normal_dose, clock
):
    clock.advance(hours=2)
    acknowledgement_id = str(uuid4())

    await acknowledge_missed_dose(nurse_client, normal_dose, id=acknowledgement_id)
    replay = await acknowledge_missed_dose(nurse_client, normal_dose, id=acknowledgement_id)

    assert replay.status_code == 200
    assert (await get_snapshot(checker_client, linked_patient))["acknowledgements"] == [
        {
            "id": acknowledgement_id,
            "kind": "missed_dose",
            "subjectId": normal_dose["id"],
            "note": "Doctor informed",
            "userName": "Nora Visser",
            "acknowledgedAt": "2027-01-11T09:00:00Z",
        }
    ]


async def test_notes_of_two_nurses_are_both_kept(
    nurse_client, checker_client, linked_patient, normal_dose
):
    await acknowledge_missed_dose(nurse_client, normal_dose)
    await acknowledge_missed_dose(checker_client, normal_dose)

    assert len((await get_snapshot(nurse_client, linked_patient))["acknowledgements"]) == 2


async def test_old_acknowledgement_stays_while_its_subject_is_in_the_snapshot(
    nurse_client, anticoagulated_patient, measurement, clock
):
    await post_acknowledgement(nurse_client, measurement["patientId"], "advice_late", measurement)

    clock.advance(days=3)

    [kept] = (await get_snapshot(nurse_client, anticoagulated_patient))["acknowledgements"]
    assert kept["subjectId"] == measurement["id"]


async def test_old_acknowledgement_leaves_with_its_subject(
    nurse_client, linked_patient, normal_dose, clock
):
    await acknowledge_missed_dose(nurse_client, normal_dose)

    clock.advance(days=3)

    assert (await get_snapshot(nurse_client, linked_patient))["acknowledgements"] == []


async def test_report_can_be_acknowledged(nurse_client, high_risk_dose, post_action):
    reported = await post_action(
        high_risk_dose,
        "report_given",
        note="Nobody on duty",
    )
    [report] = reported.json()["reports"]

    response = await post_acknowledgement(
        nurse_client, high_risk_dose["patientId"], "report", report
    )

    assert response.status_code == 200


async def test_overdue_measurement_is_acknowledged_on_its_advice(
    nurse_client, anticoagulation_client, measurement
):
    advice = await feed_advice(anticoagulation_client, measurement)

    response = await post_acknowledgement(
        nurse_client, measurement["patientId"], "measurement_overdue", advice
    )

    assert response.status_code == 200


async def test_feed_refusal_can_be_acknowledged(nurse_client, pharmacy_client, linked_patient):
    identity = {name: linked_patient[name] for name in ("careNumber", "name", "birthDate")}
    await pharmacy_client.post("/feed/orders", json={"patient": identity, "orders": [{}]})
    [refusal] = (await get_snapshot(nurse_client, linked_patient))["feedRefusals"]

    response = await post_acknowledgement(
        nurse_client, linked_patient["id"], "feed_refused", refusal
    )

    assert response.status_code == 200


async def test_blank_note_is_refused(nurse_client, normal_dose):
    assert (await acknowledge_missed_dose(nurse_client, normal_dose, note=" ")).status_code == 422


async def test_subject_of_another_patient_is_refused(nurse_client, linked_patient, measurement):
    response = await post_acknowledgement(
        nurse_client, linked_patient["id"], "inr_send_failed", measurement
    )

    assert response.status_code == 404


async def test_dose_of_another_patient_is_refused(nurse_client, normal_dose, high_risk_dose):
    response = await post_acknowledgement(
        nurse_client, normal_dose["patientId"], "missed_dose", high_risk_dose
    )

    assert response.status_code == 404


@pytest.mark.parametrize("kind", ["report", "advice_late", "measurement_overdue", "feed_refused"])
async def test_subject_of_another_kind_is_refused(nurse_client, normal_dose, kind):
    response = await post_acknowledgement(nurse_client, normal_dose["patientId"], kind, normal_dose)

    assert response.status_code == 404


async def test_id_of_another_user_is_refused(nurse_client, checker_client, normal_dose):
    acknowledgement_id = str(uuid4())
    await acknowledge_missed_dose(nurse_client, normal_dose, id=acknowledgement_id)

    response = await acknowledge_missed_dose(checker_client, normal_dose, id=acknowledgement_id)

    assert read_error(response) == (409, "id_already_used")


async def test_acknowledgement_is_audited(nurse_client, nurse, normal_dose, list_rows):
    await acknowledge_missed_dose(nurse_client, normal_dose)

    [entry] = await list_rows(AuditEntry, AuditEntry.action == "item_acknowledged")

    assert (entry.user_id, entry.detail) == (nurse.id, "missed_dose: Doctor informed")


async def test_outsider_cannot_acknowledge(outsider_client, normal_dose):
    assert (await acknowledge_missed_dose(outsider_client, normal_dose)).status_code == 404


async def test_signature_cannot_be_acknowledged_as_a_report(
    nurse_client, normal_dose, record_action
):
    [event] = await list_events(nurse_client, await record_action(normal_dose))

    response = await post_acknowledgement(nurse_client, normal_dose["patientId"], "report", event)

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize("kind", ["report", "advice_late", "measurement_overdue", "feed_refused"])
async def test_unknown_subject_is_refused_beside_a_known_one_of_its_kind(
    nurse_client, pharmacy_client, linked_patient, normal_dose, record_action, advise_doses, kind
):
    await record_action(normal_dose, "report_given")
    await advise_doses(linked_patient, {"2027-01-11": 3})
    await pharmacy_client.post("/feed/orders", json=build_message({}))

    response = await post_acknowledgement(
        nurse_client, linked_patient["id"], kind, {"id": str(uuid4())}
    )

    assert response.status_code == 404


async def test_snapshot_holds_no_acknowledgement_of_another_patient(
    nurse_client, linked_patient, high_risk_dose, clock
):
    clock.advance(hours=2)

    (await acknowledge_missed_dose(nurse_client, high_risk_dose)).raise_for_status()

    assert (await get_snapshot(nurse_client, linked_patient))["acknowledgements"] == []
