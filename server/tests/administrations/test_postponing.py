import pytest

from tests.support.rounds import get_administration, read_error, read_invalid_fields


async def test_postponing_moves_the_due_time(due_administration, record_action):
    row = await record_action(due_administration, "postpone", postponeMinutes=60)

    assert (row["status"], row["dueAt"], row["version"]) == ("postponed", "2027-01-11T08:00:00Z", 2)


@pytest.mark.parametrize("minutes", [None, 0, 61])
async def test_postponing_takes_1_to_60_minutes(due_administration, post_action, minutes):
    response = await post_action(due_administration, "postpone", postponeMinutes=minutes)

    assert read_invalid_fields(response) == ["postponeMinutes"]


async def test_second_postponement_is_refused(due_administration, record_action, post_action):
    postponed = await record_action(due_administration, "postpone", postponeMinutes=30)

    response = await post_action(postponed, "postpone", postponeMinutes=15)

    assert read_error(response) == (409, "already_postponed")


async def test_postponement_must_end_in_the_future(due_administration, post_action, clock):
    clock.set_local_time("2027-01-11 08:30")

    response = await post_action(due_administration, "postpone", postponeMinutes=30)

    assert read_error(response) == (409, "postpone_not_allowed")


async def test_postponement_must_end_before_the_next_dose(create_administration, post_action):
    administration = await create_administration(schedule=["08:00", "08:45"])

    at_next_dose = await post_action(administration, "postpone", postponeMinutes=45)
    before_next_dose = await post_action(administration, "postpone", postponeMinutes=44)

    assert read_error(at_next_dose) == (409, "postpone_not_allowed")
    assert before_next_dose.status_code == 200


@pytest.mark.parametrize(
    ("read_at", "expected"), [("09:30:00", "postponed"), ("09:30:01", "missed")]
)
async def test_postponed_dose_is_missed_an_hour_after_its_new_time(
    due_administration, record_action, nurse_client, clock, read_at, expected
):
    await record_action(due_administration, "postpone", postponeMinutes=30)

    clock.set_local_time(f"2027-01-11 {read_at}")

    assert (await get_administration(nurse_client, due_administration))["status"] == expected


async def test_offline_postponement_followed_by_given_does_not_conflict(
    due_administration, record_action, clock
):
    postponed_at = clock.now
    clock.set_local_time("2027-01-11 09:20")
    given_at = clock.now
    clock.set_local_time("2027-01-11 13:00")

    await record_action(due_administration, "postpone", postponeMinutes=30, acted_at=postponed_at)
    given = await record_action(due_administration, version=2, acted_at=given_at)

    assert (given["status"], given["version"]) == ("given", 3)
