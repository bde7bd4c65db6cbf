"""Routes about administrations keep doses, patients, teams and organisations apart."""

from uuid import uuid4

import pytest

from tests.support.rounds import list_administrations, list_events, read_error, read_json

NOT_FOUND = (404, "not_found")


@pytest.mark.parametrize(
    "path",
    [
        "/patients/{patientId}/administrations",
        "/administrations/{id}",
        "/administrations/{id}/events",
    ],
)
async def test_outsider_cannot_read(due_administration, outsider_client, path):
    response = await outsider_client.get(path.format(**due_administration))

    assert read_error(response) == NOT_FOUND


async def test_outsider_can_neither_sign_nor_leave_a_report(
    due_administration, post_action, outsider_client, nurse_client
):
    response = await post_action(due_administration, client=outsider_client)

    assert read_error(response) == NOT_FOUND
    assert await list_events(nurse_client, due_administration) == []


async def test_team_with_a_patient_of_its_own_cannot_leave_a_report_on_another(
    due_administration, send_orders, post_action, other_team_client, other_team
):
    await send_orders(careNumber="C2002")
    link = {"careNumber": "C2002", "teamId": str(other_team.id)}
    read_json(await other_team_client.post("/patients/link", json=link))

    response = await post_action(due_administration, client=other_team_client)

    assert read_error(response) == NOT_FOUND


async def test_outsider_cannot_correct(
    due_administration, record_action, post_correction, outsider_client
):
    given = await record_action(due_administration)

    assert read_error(await post_correction(given, "due", client=outsider_client)) == NOT_FOUND


async def test_outsider_cannot_prepare_a_dose(
    due_administration, post_as_needed_dose, outsider_client
):
    response = await post_as_needed_dose(due_administration["orderId"], client=outsider_client)

    assert read_error(response) == NOT_FOUND


async def test_outsider_cannot_note_an_effect(
    due_administration, record_action, outsider_client, clock
):
    given = await record_action(due_administration)
    body = {"id": str(uuid4()), "effect": "None", "notedAt": clock.now.isoformat()}

    response = await outsider_client.post(f"/administrations/{given['id']}/effect", json=body)

    assert read_error(response) == NOT_FOUND


async def test_earlier_team_cannot_read(due_administration, coordinator_client):
    await coordinator_client.post(f"/patients/{due_administration['patientId']}/unlink")

    response = await coordinator_client.get(f"/administrations/{due_administration['id']}")

    assert read_error(response) == NOT_FOUND


async def test_events_of_another_dose_are_not_listed(
    normal_dose, high_risk_dose, record_action, nurse_client
):
    await record_action(normal_dose)

    assert await list_events(nurse_client, high_risk_dose) == []


@pytest.mark.usefixtures("high_risk_dose")
async def test_dose_of_another_patient_is_not_listed(linked_patient, nurse_client):
    doses = await list_administrations(nurse_client, linked_patient)

    assert [dose["drug"] for dose in doses] == ["Metformin"]


@pytest.mark.usefixtures("other_team_patient")
async def test_team_with_a_dose_of_its_own_cannot_read_that_of_another(
    normal_dose, other_team_client
):
    response = await other_team_client.get(f"/administrations/{normal_dose['id']}")

    assert response.status_code == 404
