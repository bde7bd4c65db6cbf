from datetime import timedelta

import pytest

from tests.support.clock import parse_local_time
from tests.support.rounds import (
    build_order,
    get_administration,
    list_administrations,
    list_statuses,
    read_error,
    read_invalid_fields,
)


async def test_given_records_who_and_when(due_administration, record_action, nurse, clock):
    clock.set_local_time("2027-01-11 08:05")

    given = await record_action(due_administration)

    assert (given["status"], given["version"]) == ("given", 2)
    assert (given["actedBy"], given["actedByName"]) == (str(nurse.id), "Nora Visser")
    assert given["actedAt"] == "2027-01-11T07:05:00Z"


async def test_receipt_equals_what_is_stored(due_administration, record_action, nurse_client):
    receipt = await record_action(due_administration, note="With yoghurt")

    stored = await get_administration(nurse_client, due_administration)
    [patient] = (await nurse_client.get("/patients")).json()
    assert receipt == stored | {"eventVersion": 2, "patientRevision": patient["revision"]}


async def test_acted_at_with_an_offset_is_answered_in_utc(
    create_administration, record_action, clock
):
    administration = await create_administration(schedule=["20:00"])
    clock.set_local_time("2027-01-11 20:05")

    given = await record_action(administration, actedAt="2027-01-11T20:05:00+01:00")

    assert given["actedAt"] == "2027-01-11T19:05:00Z"


@pytest.mark.parametrize(("read_at", "expected"), [("09:00:00", "due"), ("09:00:01", "missed")])
async def test_dose_is_missed_more_than_an_hour_after_its_time(
    due_administration, nurse_client, clock, read_at, expected
):
    clock.set_local_time(f"2027-01-11 {read_at}")

    administration = await get_administration(nurse_client, due_administration)

    assert (administration["status"], administration["version"]) == (expected, 1)


async def test_dose_given_offline_in_time_is_not_a_late_entry(
    due_administration, record_action, clock
):
    clock.set_local_time("2027-01-11 10:50")

    given = await record_action(due_administration, acted_at=parse_local_time("2027-01-11 08:10"))

    assert given["status"] == "given"
    assert given["actedAt"] == "2027-01-11T07:10:00Z"
    assert given["recordedAt"] == "2027-01-11T09:50:00Z"


async def test_dose_signed_after_midnight_leaves_the_next_one_due(
    create_linked_patient, record_action, nurse_client, clock
):
    patient = await create_linked_patient(build_order(schedule=["23:30"]))
    [monday] = await list_administrations(nurse_client, patient)
    clock.set_local_time("2027-01-12 00:10")

    await record_action(monday)

    assert await list_statuses(nurse_client, patient, "2027-01-11") == [("23:30", "given")]
    assert await list_statuses(nurse_client, patient) == [("23:30", "due")]


async def test_acted_at_may_be_two_minutes_ahead(due_administration, post_action, clock):
    response = await post_action(due_administration, acted_at=clock.now + timedelta(minutes=2))

    assert response.status_code == 200


async def test_acted_at_further_ahead_is_refused(due_administration, post_action, clock):
    response = await post_action(due_administration, acted_at=clock.now + timedelta(seconds=121))

    assert read_invalid_fields(response) == ["actedAt"]


async def test_given_an_hour_early_needs_no_confirmation(create_administration, post_action):
    response = await post_action(await create_administration(schedule=["09:00"]))

    assert response.status_code == 200


async def test_given_more_than_an_hour_early_needs_confirmation(create_administration, post_action):
    administration = await create_administration(schedule=["09:01"])

    unconfirmed = await post_action(administration)
    confirmed = await post_action(administration, isEarlyConfirmed=True)

    assert read_error(unconfirmed) == (409, "early_confirmation_required")
    assert confirmed.status_code == 200


@pytest.mark.parametrize("action", ["given", "not_given"])
async def test_dose_of_tomorrow_is_signable_only_from_an_hour_before(
    create_linked_patient, post_action, nurse_client, clock, action
):
    patient = await create_linked_patient(build_order(schedule=["00:30"]))
    [tomorrow] = await list_administrations(nurse_client, patient, "2027-01-12")

    clock.set_local_time("2027-01-11 23:29")
    too_early = await post_action(tomorrow, action, reason="refused", isEarlyConfirmed=True)
    clock.set_local_time("2027-01-11 23:30")
    in_time = await post_action(tomorrow, action, reason="refused")

    assert read_error(too_early) == (409, "not_signable_yet")
    assert in_time.status_code == 200


@pytest.mark.parametrize("action", ["given", "not_given"])
async def test_late_entry_needs_a_note(due_administration, post_action, clock, action):
    clock.set_local_time("2027-01-11 09:01")

    response = await post_action(due_administration, action, reason="refused")

    assert read_error(response) == (409, "late_note_required")


async def test_late_entry_leaves_the_next_dose_due(
    create_linked_patient, record_action, nurse_client, clock
):
    patient = await create_linked_patient(build_order(schedule=["08:30", "12:30"]))
    first, _ = await list_administrations(nurse_client, patient)
    clock.set_local_time("2027-01-11 11:19")

    await record_action(first, note="Patient was asleep")

    assert await list_statuses(nurse_client, patient) == [("08:30", "given"), ("12:30", "due")]


async def test_late_entry_after_an_order_change_needs_confirmation(
    due_administration, send_orders, post_action, clock
):
    clock.set_local_time("2027-01-11 10:00")
    await send_orders(build_order(dose=2))

    unconfirmed = await post_action(due_administration, note="Late")
    confirmed = await post_action(due_administration, note="Late", isOutdatedConfirmed=True)

    assert read_error(unconfirmed) == (409, "outdated_confirmation_required")
    assert confirmed.status_code == 200


async def test_not_given_records_its_reason(due_administration, record_action):
    entry = await record_action(due_administration, "not_given", reason="clinical_hold")

    assert (entry["status"], entry["reason"], entry["version"]) == ("not_given", "clinical_hold", 2)


async def test_not_given_needs_a_reason(due_administration, post_action):
    response = await post_action(due_administration, "not_given")

    assert read_invalid_fields(response) == ["reason"]


@pytest.mark.parametrize("note", [None, "", " \n\t"])
async def test_other_reason_needs_a_note(due_administration, post_action, note):
    response = await post_action(due_administration, "not_given", reason="other", note=note)

    assert read_invalid_fields(response) == ["note"]
