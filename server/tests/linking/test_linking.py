import asyncio

import pytest

from roundwell.audit.models import AuditAction, AuditEntry
from roundwell.patients.models import PatientLink
from tests.support.clock import parse_local_time
from tests.support.rounds import (
    CARE_NUMBER,
    build_order,
    list_administrations,
    list_statuses,
    read_error,
    read_json,
)

NOT_FOUND = (404, "not_found")


async def post_lookup(client, care_number=CARE_NUMBER):
    return await client.post("/patients/lookup", json={"careNumber": care_number})


async def post_link(client, team):
    body = {"careNumber": CARE_NUMBER, "teamId": str(team.id)}
    return await client.post("/patients/link", json=body)


async def post_unlink(client, patient):
    return await client.post(f"/patients/{patient['id']}/unlink")


@pytest.fixture
async def patient(create_linked_patient):
    return await create_linked_patient(build_order(schedule=["08:00", "18:00"]))


@pytest.fixture
async def unlinked_patient(send_orders):
    await send_orders(build_order())


@pytest.mark.usefixtures("unlinked_patient")
async def test_lookup_accepts_spaces_and_lower_case(coordinator_client):
    found = read_json(await post_lookup(coordinator_client, " c 1001 "))

    assert (found["name"], found["birthDate"]) == ("Maria Visser", "1941-03-12")


@pytest.mark.usefixtures("patient")
async def test_lookup_names_the_linked_team(other_team_client):
    assert read_json(await post_lookup(other_team_client))["linkedTeamName"] == "North"


@pytest.mark.usefixtures("patient")
async def test_lookup_finds_nobody_in_another_organisation(other_organisation_client):
    assert read_error(await post_lookup(other_organisation_client)) == NOT_FOUND


async def test_lookup_without_a_result_is_audited(coordinator_client, list_rows):
    await post_lookup(coordinator_client, "C9")

    [entry] = await list_rows(AuditEntry, AuditEntry.action == AuditAction.PATIENT_LOOKED_UP)

    assert (entry.patient_id, entry.detail) == (None, "C9")


async def test_only_coordinators_look_up_link_and_unlink(patient, nurse_client, team):
    responses = [
        await post_lookup(nurse_client),
        await post_link(nurse_client, team),
        await post_unlink(nurse_client, patient),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


@pytest.mark.usefixtures("unlinked_patient")
async def test_past_dose_stays_due_for_an_hour_from_linking(link_patient, nurse_client, clock):
    clock.set_local_time("2027-01-11 15:00")

    [row] = await list_administrations(nurse_client, await link_patient())

    assert (row["status"], row["isScheduledBeforeLink"]) == ("due", True)
    assert row["missedAfter"] == "2027-01-11T15:00:00Z"


@pytest.mark.usefixtures("unlinked_patient")
async def test_dose_due_at_the_instant_of_linking_is_not_from_before_it(link_patient, nurse_client):
    [row] = await list_administrations(nurse_client, await link_patient())

    assert row["isScheduledBeforeLink"] is False


async def test_repeated_order_keeps_the_deadline_of_a_dose_from_before_linking(
    create_linked_patient, send_orders, nurse_client, clock
):
    clock.set_local_time("2027-01-11 15:00")
    patient = await create_linked_patient(build_order())
    expected = await list_administrations(nurse_client, patient)
    clock.advance(minutes=30)

    await send_orders(build_order())

    assert await list_administrations(nurse_client, patient) == expected


async def test_linking_again_changes_nothing(patient, link_patient, nurse_client, clock):
    clock.set_local_time("2027-01-11 15:00")

    await link_patient()

    assert await list_statuses(nurse_client, patient) == [("08:00", "missed"), ("18:00", "due")]


@pytest.mark.usefixtures("patient")
async def test_patient_of_another_team_is_not_taken(other_team_client, other_team):
    response = await post_link(other_team_client, other_team)

    assert read_error(response) == (409, "linked_to_other_team")


@pytest.mark.usefixtures("unlinked_patient")
async def test_two_teams_at_once_give_one_link(
    coordinator_client, team, other_team_client, other_team
):
    responses = await asyncio.gather(
        post_link(coordinator_client, team), post_link(other_team_client, other_team)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.usefixtures("unlinked_patient")
async def test_outsider_cannot_link_to_the_team(outsider_client, team):
    assert read_error(await post_link(outsider_client, team)) == NOT_FOUND


@pytest.mark.usefixtures("unlinked_patient")
async def test_other_organisation_cannot_link(other_organisation_client, other_organisation_team):
    response = await post_link(other_organisation_client, other_organisation_team)

    assert read_error(response) == NOT_FOUND


async def test_outsider_cannot_unlink(patient, outsider_client):
    assert read_error(await post_unlink(outsider_client, patient)) == NOT_FOUND


async def test_unlinking_cancels_open_doses_and_keeps_the_history(
    patient, record_action, link_patient, coordinator_client, clock
):
    await record_action((await list_administrations(coordinator_client, patient))[0])

    await post_unlink(coordinator_client, patient)

    clock.advance(days=3)
    await link_patient()
    statuses = await list_statuses(coordinator_client, patient, "2027-01-11")
    assert statuses == [("08:00", "given"), ("18:00", "cancelled")]
    assert await list_statuses(coordinator_client, patient, "2027-01-13") == []


async def test_linking_to_another_team_reopens_the_doses_of_today(
    patient, coordinator_client, other_team_client, other_team, clock
):
    await post_unlink(coordinator_client, patient)
    clock.set_local_time("2027-01-11 10:00")

    await post_link(other_team_client, other_team)

    rows = await list_administrations(other_team_client, patient)
    expected = [("due", True), ("due", False)]
    assert [(row["status"], row["isScheduledBeforeLink"]) for row in rows] == expected


async def test_linking_and_unlinking_are_audited(
    patient, coordinator_client, coordinator, list_rows
):
    await post_unlink(coordinator_client, patient)

    entries = await list_rows(AuditEntry, AuditEntry.user_id == coordinator.id)

    actions = sorted(entry.action for entry in entries if entry.patient_id)
    assert actions == ["patient_linked", "patient_unlinked"]


async def test_care_number_pasted_with_an_invisible_character_is_found(send_orders, link_patient):
    await send_orders()

    assert (await link_patient("C\u200b1001"))["careNumber"] == "C1001"


async def test_unlinking_during_downtime_keeps_the_missed_doses_of_earlier_days(
    create_linked_patient, link_patient, coordinator_client, clock
):
    patient = await create_linked_patient(build_order())
    clock.advance(days=3)

    await coordinator_client.post(f"/patients/{patient['id']}/unlink")

    await link_patient()
    assert await list_statuses(coordinator_client, patient, "2027-01-13") == [("08:00", "missed")]


async def test_linking_again_leaves_the_doses_of_yesterday_cancelled(
    patient, link_patient, coordinator_client, clock
):
    await post_unlink(coordinator_client, patient)
    clock.advance(days=1)

    await link_patient()

    statuses = await list_statuses(coordinator_client, patient, "2027-01-11")
    assert statuses == [("08:00", "cancelled"), ("18:00", "cancelled")]


async def test_second_unlinking_keeps_the_end_of_the_first_link(
    patient, link_patient, coordinator_client, list_rows, clock
):
    await post_unlink(coordinator_client, patient)
    clock.set_local_time("2027-01-11 10:00")
    await link_patient()

    await post_unlink(coordinator_client, patient)

    assert sorted(link.unlinked_at for link in await list_rows(PatientLink)) == [
        parse_local_time("2027-01-11 08:00"),
        parse_local_time("2027-01-11 10:00"),
    ]


async def test_unlinking_keeps_the_link_of_another_patient_open(
    patient, create_linked_patient, coordinator_client, list_rows
):
    other_patient = await create_linked_patient(care_number="C2002")

    await post_unlink(coordinator_client, patient)

    [link] = await list_rows(PatientLink, PatientLink.patient_id == other_patient["id"])
    assert link.unlinked_at is None
