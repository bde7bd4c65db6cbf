from datetime import timedelta

import pytest

from roundwell.audit.models import AuditEntry
from tests.support.clock import parse_local_time
from tests.support.rounds import (
    build_order,
    get_snapshot,
    list_administrations,
    list_statuses,
    read_error,
    read_invalid_fields,
    read_json,
)

NOON = parse_local_time("2027-01-11 12:00")
EVENING = parse_local_time("2027-01-11 18:00")


@pytest.fixture
async def patient(create_linked_patient):
    return await create_linked_patient(build_order(schedule=["08:00", "12:00", "18:00"]))


async def post_end(client, absence, ends_at):
    return await client.post(f"/absences/{absence['id']}/end", json={"endsAt": ends_at.isoformat()})


async def test_absence_cancels_the_doses_from_its_start_until_its_end(
    patient, post_absence, nurse_client
):
    await post_absence(patient, kind="leave", starts_at=NOON, ends_at=EVENING)

    rows = await list_administrations(nurse_client, patient)

    expected = [("due", None), ("cancelled", "leave"), ("due", None)]
    assert [(row["status"], row["cancellationCause"]) for row in rows] == expected


async def test_days_generated_during_an_absence_are_cancelled(
    patient, post_absence, run_generation, nurse_client, clock
):
    await post_absence(patient)
    clock.advance(days=3)

    await run_generation()

    rows = await list_administrations(nurse_client, patient, "2027-01-13")
    assert [row["cancellationCause"] for row in rows] == ["hospital", "hospital", "hospital"]


async def test_absence_entered_afterwards_cancels_missed_doses(
    patient, post_absence, nurse_client, clock
):
    clock.advance(days=3)

    await post_absence(patient, starts_at=NOON)

    expected = [("08:00", "missed"), ("12:00", "cancelled"), ("18:00", "cancelled")]
    assert await list_statuses(nurse_client, patient, "2027-01-11") == expected


async def test_early_return_restores_the_future_doses(patient, post_absence, nurse_client, clock):
    absence = read_json(await post_absence(patient))
    clock.set_local_time("2027-01-11 12:30")

    await post_end(nurse_client, absence, clock.now)

    expected = [("08:00", "cancelled"), ("12:00", "cancelled"), ("18:00", "due")]
    assert await list_statuses(nurse_client, patient) == expected


async def test_return_does_not_restore_a_dose_of_a_stopped_order(
    patient, post_absence, send_orders, nurse_client, clock
):
    absence = read_json(await post_absence(patient))
    await send_orders(build_order(schedule=["08:00", "12:00", "18:00"], status="stopped"))

    await post_end(nurse_client, absence, clock.now)

    rows = await list_administrations(nurse_client, patient)
    assert {row["cancellationCause"] for row in rows} == {"order_stopped"}


async def test_withdrawn_absence_leaves_the_snapshot(patient, post_absence, nurse_client, clock):
    absence = read_json(await post_absence(patient, starts_at=NOON))
    assert (await get_snapshot(nurse_client, patient))["absences"] == [absence]

    await post_end(nurse_client, absence, clock.now)

    assert (await get_snapshot(nurse_client, patient))["absences"] == []


async def test_overlapping_absence_is_refused(patient, post_absence):
    await post_absence(patient, starts_at=NOON, ends_at=EVENING)

    assert read_error(await post_absence(patient)) == (409, "absence_overlaps")


async def test_absence_may_start_when_another_ends(patient, post_absence):
    await post_absence(patient, ends_at=NOON)

    assert (await post_absence(patient, starts_at=NOON)).status_code == 200


async def test_extension_into_another_absence_is_refused(patient, post_absence, nurse_client):
    first = read_json(await post_absence(patient, ends_at=NOON))
    await post_absence(patient, starts_at=NOON)

    assert read_error(await post_end(nurse_client, first, EVENING)) == (409, "absence_overlaps")


async def test_replay_returns_the_first_absence(patient, post_absence):
    first = read_json(await post_absence(patient))

    assert read_json(await post_absence(patient, id=first["id"], kind="leave")) == first


async def test_end_must_follow_the_start(patient, post_absence):
    response = await post_absence(patient, starts_at=NOON, ends_at=NOON)

    assert read_invalid_fields(response) == ["endsAt"]


async def test_start_more_than_two_weeks_ago_is_refused(patient, post_absence, clock):
    response = await post_absence(patient, starts_at=clock.now - timedelta(days=14, seconds=1))

    assert read_invalid_fields(response) == ["startsAt"]


async def test_absence_and_return_are_audited(patient, post_absence, nurse_client, list_rows):
    absence = read_json(await post_absence(patient))
    await post_end(nurse_client, absence, NOON)

    entries = await list_rows(AuditEntry, AuditEntry.subject_id == absence["id"])

    assert sorted(entry.action for entry in entries) == ["absence_created", "absence_ended"]


async def test_outsider_cannot_create_an_absence(patient, post_absence, outsider_client):
    assert read_error(await post_absence(patient, client=outsider_client)) == (404, "not_found")


async def test_outsider_cannot_end_an_absence(patient, post_absence, outsider_client):
    absence = read_json(await post_absence(patient))

    assert read_error(await post_end(outsider_client, absence, NOON)) == (404, "not_found")


async def test_return_entered_late_shows_the_doses_since_as_missed(
    patient, post_absence, run_generation, nurse_client, clock
):
    absence = read_json(await post_absence(patient))
    clock.advance(days=3)
    await run_generation()

    await post_end(nurse_client, absence, NOON)

    expected = [("08:00", "cancelled"), ("12:00", "missed"), ("18:00", "missed")]
    assert await list_statuses(nurse_client, patient, "2027-01-11") == expected


async def test_withdrawn_absence_restores_the_missed_dose_that_it_cancelled(
    patient, post_absence, nurse_client, clock
):
    starts_at = clock.now
    clock.set_local_time("2027-01-11 10:00")
    absence = read_json(await post_absence(patient, starts_at=starts_at))

    await post_end(nurse_client, absence, starts_at)

    expected = [("08:00", "missed"), ("12:00", "due"), ("18:00", "due")]
    assert await list_statuses(nurse_client, patient) == expected


async def test_dose_restored_as_missed_has_the_amount_that_was_ordered_for_it(
    patient, post_absence, send_orders, nurse_client, clock
):
    absence = read_json(await post_absence(patient))
    await send_orders(build_order(schedule=["08:00", "12:00", "18:00"], dose=2))
    clock.set_local_time("2027-01-11 14:00")

    await post_end(nurse_client, absence, NOON)

    _, noon, _ = await list_administrations(nurse_client, patient)
    assert (noon["status"], noon["dose"], noon["isOutdated"]) == ("missed", 2, False)


async def test_dose_moved_into_an_absence_is_not_missed_at_its_earlier_time(
    create_linked_patient, post_absence, send_orders, nurse_client, clock
):
    patient = await create_linked_patient(build_order(schedule=["18:00"]))
    absence = read_json(await post_absence(patient))
    clock.set_local_time("2027-01-11 15:00")
    await send_orders(build_order(schedule=["12:00"]))
    returned_at = clock.now
    clock.set_local_time("2027-01-11 20:00")

    await post_end(nurse_client, absence, returned_at)

    assert await list_statuses(nurse_client, patient) == [("18:00", "cancelled")]


async def test_absence_may_overlap_that_of_another_patient(
    patient, create_linked_patient, post_absence
):
    await post_absence(await create_linked_patient(care_number="C2002"))

    assert (await post_absence(patient)).status_code == 200


async def test_id_of_the_absence_of_another_patient_is_refused(
    patient, create_linked_patient, post_absence
):
    other = read_json(await post_absence(await create_linked_patient(care_number="C2002")))

    assert read_error(await post_absence(patient, id=other["id"])) == (409, "id_already_used")


async def test_ended_absence_leaves_the_snapshot(patient, post_absence, nurse_client, clock):
    read_json(await post_absence(patient, ends_at=NOON))

    clock.set_local_time("2027-01-11 12:00")

    assert (await get_snapshot(nurse_client, patient))["absences"] == []
