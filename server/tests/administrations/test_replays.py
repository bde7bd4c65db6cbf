import asyncio

from tests.support.rounds import (
    CARE_NUMBER,
    build_order,
    list_administrations,
    list_events,
    read_error,
)

REQUEST_ID = "7b0c1f0e-5d0a-4c56-9a52-0d1f4c6e8a11"


async def test_replay_stores_no_second_event(due_administration, record_action, nurse_client):
    await record_action(due_administration, id=REQUEST_ID)

    replayed = await record_action(due_administration, id=REQUEST_ID)

    assert (replayed["status"], replayed["version"]) == ("given", 2)
    events = await list_events(nurse_client, due_administration)
    assert [event["id"] for event in events] == [REQUEST_ID]


async def test_concurrent_replays_all_succeed_with_one_event(
    due_administration, post_action, nurse_client
):
    requests = [post_action(due_administration, id=REQUEST_ID) for _ in range(3)]

    responses = await asyncio.gather(*requests)

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert len(await list_events(nurse_client, due_administration)) == 1


async def test_replay_names_the_version_that_it_produced(
    due_administration, record_action, send_orders
):
    await record_action(due_administration, "postpone", postponeMinutes=30, id=REQUEST_ID)
    await send_orders(build_order(dose=2))

    replayed = await record_action(
        due_administration, "postpone", postponeMinutes=30, id=REQUEST_ID
    )

    assert (replayed["eventVersion"], replayed["version"]) == (2, 3)


async def test_replayed_refusal_keeps_its_code_and_its_single_report(
    due_administration, post_action, send_orders
):
    await send_orders(build_order(dose=2))
    await post_action(due_administration, id=REQUEST_ID)
    await send_orders(build_order(status="stopped"))

    response = await post_action(due_administration, id=REQUEST_ID)

    assert read_error(response) == (409, "version_conflict")
    assert len(response.json()["current"]["reports"]) == 1


async def test_replay_succeeds_after_the_patient_was_unlinked(
    due_administration, record_action, post_action, coordinator_client
):
    await record_action(due_administration, id=REQUEST_ID)
    await coordinator_client.post(f"/patients/{due_administration['patientId']}/unlink")

    response = await post_action(due_administration, id=REQUEST_ID)

    assert response.status_code == 200


async def test_replay_of_a_former_team_succeeds_after_an_entry_on_another_dose(
    create_linked_patient, record_action, post_action, nurse_client, coordinator_client
):
    patient = await create_linked_patient(build_order(schedule=["08:00", "08:30"]))
    first, second = await list_administrations(nurse_client, patient)
    await record_action(first, id=REQUEST_ID)
    await record_action(second, "not_given", reason="refused")
    await coordinator_client.post(f"/patients/{patient['id']}/unlink")

    response = await post_action(first, id=REQUEST_ID)

    assert response.status_code == 200


async def test_id_of_another_user_is_refused(
    due_administration, record_action, post_action, checker_client
):
    await record_action(due_administration, id=REQUEST_ID)

    response = await post_action(due_administration, id=REQUEST_ID, client=checker_client)

    assert read_error(response) == (409, "id_already_used")


async def test_id_used_for_another_dose_is_refused(
    create_linked_patient, record_action, post_action, nurse_client
):
    patient = await create_linked_patient(build_order(schedule=["08:00", "08:30"]))
    first, second = await list_administrations(nurse_client, patient)
    await record_action(first, id=REQUEST_ID)

    response = await post_action(second, id=REQUEST_ID)

    assert read_error(response) == (409, "id_already_used")


async def test_replay_shows_a_former_team_no_later_entry(
    due_administration,
    record_action,
    post_action,
    coordinator_client,
    other_team_client,
    other_team,
):
    given = await record_action(due_administration, id=REQUEST_ID)
    await coordinator_client.post(f"/patients/{given['patientId']}/unlink")
    link = {"careNumber": CARE_NUMBER, "teamId": str(other_team.id)}
    await other_team_client.post("/patients/link", json=link)
    await post_action(given, client=other_team_client, note="Written by the new team")

    response = await post_action(due_administration, id=REQUEST_ID)

    assert read_error(response) == (409, "patient_unlinked")
    assert "current" not in response.json()


async def test_replay_shows_a_former_team_no_later_order_change(
    due_administration, record_action, post_action, coordinator_client, send_orders
):
    await record_action(due_administration, "postpone", postponeMinutes=30, id=REQUEST_ID)
    await send_orders(build_order(dose=2))
    await coordinator_client.post(f"/patients/{due_administration['patientId']}/unlink")

    response = await post_action(due_administration, "postpone", postponeMinutes=30, id=REQUEST_ID)

    assert read_error(response) == (409, "patient_unlinked")


async def test_replay_shows_a_former_team_no_later_check(
    create_administration,
    record_action,
    post_action,
    request_nurse_check,
    coordinator_client,
    clock,
):
    dose = await create_administration(highRisk=True)
    await record_action(dose, "not_given", reason="refused", id=REQUEST_ID)
    clock.advance(minutes=1)
    await request_nurse_check(dose)
    await coordinator_client.post(f"/patients/{dose['patientId']}/unlink")

    response = await post_action(dose, "not_given", reason="refused", id=REQUEST_ID)

    assert read_error(response) == (409, "patient_unlinked")
