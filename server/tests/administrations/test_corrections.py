from datetime import timedelta

import pytest

from tests.support.clock import parse_local_time
from tests.support.rounds import (
    build_order,
    list_events,
    read_error,
    read_invalid_fields,
    read_json,
)


@pytest.fixture
async def given(due_administration, record_action, clock):
    clock.set_local_time("2027-01-11 08:02")
    entry = await record_action(due_administration)
    clock.set_local_time("2027-01-11 08:04")
    return entry


async def test_correction_replaces_the_entry(given, post_correction):
    row = read_json(await post_correction(given, "not_given", reason="refused"))

    assert (row["status"], row["reason"], row["isCorrected"]) == ("not_given", "refused", True)
    assert row["version"] == 3


async def test_both_entries_stay_in_the_history(given, post_correction, nurse_client):
    await post_correction(given, "not_given", reason="refused", correctionReason="Spat it out")

    events = await list_events(nurse_client, given)

    assert [(event["status"], event["actedAt"], event["correctionReason"]) for event in events] == [
        ("given", "2027-01-11T07:02:00Z", None),
        ("not_given", "2027-01-11T07:04:00Z", "Spat it out"),
    ]


async def test_correction_needs_a_reason(given, post_correction):
    response = await post_correction(given, "due", correctionReason=" ")

    assert read_invalid_fields(response) == ["correctionReason"]


async def test_correction_to_not_given_needs_a_coded_reason(given, post_correction):
    assert read_invalid_fields(await post_correction(given, "not_given")) == ["reason"]


async def test_colleague_cannot_correct(given, post_correction, checker_client):
    response = await post_correction(given, "due", client=checker_client)

    assert read_error(response) == (403, "forbidden")


async def test_coordinator_corrects_the_time_without_becoming_the_giver(
    given, post_correction, coordinator_client
):
    row = read_json(await post_correction(given, "given", client=coordinator_client))

    assert (row["actedAt"], row["actedByName"]) == ("2027-01-11T07:04:00Z", "Nora Visser")


async def test_unsigned_dose_cannot_be_corrected(due_administration, post_correction):
    assert read_error(await post_correction(due_administration, "due")) == (409, "not_signed")


async def test_stale_edit_of_an_own_given_entry_is_no_double_dose(given, post_correction):
    await post_correction(given, "given")

    response = await post_correction(given, "given")

    assert read_error(response) == (409, "version_conflict")
    assert response.json()["current"]["reports"] == []


async def test_replayed_correction_applies_once(given, post_correction):
    request_id = "7b0c1f0e-5d0a-4c56-9a52-0d1f4c6e8a11"
    await post_correction(given, "due", id=request_id)

    replayed = read_json(await post_correction(given, "due", id=request_id))

    assert replayed["version"] == 3


async def test_reopened_dose_can_be_signed_again(given, post_correction, record_action):
    reopened = read_json(await post_correction(given, "due"))

    signed = await record_action(reopened)

    assert (reopened["status"], reopened["actedBy"], reopened["version"]) == ("due", None, 3)
    assert signed["status"] == "given"


@pytest.mark.parametrize(
    ("change", "expected"), [({"dose": 2}, ("due", 2)), ({"status": "stopped"}, ("cancelled", 1))]
)
async def test_reopened_dose_follows_the_current_order(
    given, send_orders, post_correction, change, expected
):
    await send_orders(build_order(**change))

    reopened = read_json(await post_correction(given, "due"))

    assert (reopened["status"], reopened["dose"]) == expected
    assert (reopened["eventVersion"], reopened["version"]) == (3, 4)


async def test_correction_cannot_date_an_entry_on_the_day_before(given, post_correction):
    response = await post_correction(given, "given", acted_at=parse_local_time("2027-01-10 08:02"))

    assert read_error(response) == (409, "not_signable_yet")


async def test_earlier_team_cannot_correct(given, post_correction, coordinator_client):
    await coordinator_client.post(f"/patients/{given['patientId']}/unlink")

    assert read_error(await post_correction(given, "due")) == (409, "patient_unlinked")


async def test_reopened_dose_that_was_postponed_takes_the_next_queued_entry(
    due_administration, record_action, post_correction, post_action
):
    postponed = await record_action(due_administration, "postpone", postponeMinutes=30)
    reopened = read_json(await post_correction(await record_action(postponed), "due"))

    response = await post_action(reopened, version=reopened["eventVersion"])

    assert (reopened["status"], response.status_code) == ("postponed", 200)


async def test_coordinator_who_changes_the_status_becomes_the_signer(
    given, post_correction, coordinator_client
):
    response = await post_correction(
        given, "not_given", reason="refused", client=coordinator_client
    )

    assert read_json(response)["actedByName"] == "Carla Smit"


async def test_correction_cannot_date_an_entry_in_the_future(given, post_correction, clock):
    response = await post_correction(given, "given", acted_at=clock.now + timedelta(seconds=121))

    assert read_invalid_fields(response) == ["actedAt"]


async def test_stale_correction_to_given_by_a_colleague_is_a_possible_double_dose(
    due_administration, record_action, post_correction, coordinator_client
):
    not_given = await record_action(due_administration, "not_given", reason="refused")
    await post_correction(not_given, "given")

    response = await post_correction(not_given, "given", client=coordinator_client)

    assert [report["kind"] for report in response.json()["current"]["reports"]] == [
        "possible_double_dose"
    ]
