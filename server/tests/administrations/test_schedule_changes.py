import pytest

from tests.support.rounds import (
    build_order,
    get_snapshot,
    list_administrations,
    list_statuses,
    read_json,
)


@pytest.fixture
def create_patient_with_morning_dose_given(create_linked_patient, record_action, nurse_client):
    async def create(schedule):
        patient = await create_linked_patient(build_order(schedule=schedule))
        await record_action((await list_administrations(nurse_client, patient))[0])
        return patient

    return create


@pytest.fixture
def send_schedules(send_orders):
    async def send(*schedules):
        for schedule in schedules:
            await send_orders(build_order(schedule=schedule))

    return send


@pytest.mark.parametrize(
    ("schedules", "expected_due_times"),
    [
        pytest.param([["09:00", "21:00"]], ["21:00"], id="moved"),
        pytest.param([["09:00", "21:00"], ["10:00", "22:00"]], ["22:00"], id="moved twice"),
        pytest.param([["09:00", "21:00"], ["08:00", "20:00"]], ["20:00"], id="moved back"),
        pytest.param([["20:00", "22:00"]], ["22:00"], id="moved onto an old time"),
        pytest.param([["08:00", "14:00", "20:00"]], ["14:00", "20:00"], id="added"),
        pytest.param([["09:00", "14:00", "21:00"]], ["14:00", "21:00"], id="added and moved"),
        pytest.param([["20:00"]], ["20:00"], id="given time removed"),
        pytest.param([["08:00"]], [], id="open time removed"),
        pytest.param([["18:00"]], [], id="merged into one"),
        pytest.param([["20:00"], ["08:30", "20:00"]], ["20:00"], id="removed, then added nearby"),
        pytest.param([["08:00"], ["08:00", "20:00"]], ["20:00"], id="removed, then added again"),
        pytest.param([["08:00"], ["20:00"]], [], id="moved onto a removed time"),
        pytest.param([["09:00"], ["08:00", "09:00"]], ["09:00"], id="given time added again"),
    ],
)
async def test_given_dose_is_not_offered_again(
    create_patient_with_morning_dose_given,
    send_schedules,
    nurse_client,
    schedules,
    expected_due_times,
):
    patient = await create_patient_with_morning_dose_given(["08:00", "20:00"])

    await send_schedules(*schedules, schedules[-1])

    statuses = await list_statuses(nurse_client, patient)
    assert [due_time for due_time, status in statuses if status == "due"] == expected_due_times


async def test_moved_times_stay_paired_after_the_worker_runs(
    create_patient_with_morning_dose_given, send_schedules, run_generation, nurse_client
):
    patient = await create_patient_with_morning_dose_given(["08:00", "20:00"])
    await send_schedules(["09:00", "21:00"])

    await run_generation()

    assert await list_statuses(nurse_client, patient) == [("08:00", "given"), ("21:00", "due")]


async def test_moved_times_stay_paired_after_relinking(
    create_patient_with_morning_dose_given, send_schedules, link_patient, coordinator_client
):
    patient = await create_patient_with_morning_dose_given(["08:00", "20:00"])
    await coordinator_client.post(f"/patients/{patient['id']}/unlink")
    await send_schedules(["09:00", "21:00"])

    await link_patient()

    statuses = await list_statuses(coordinator_client, patient)
    assert statuses == [("08:00", "given"), ("21:00", "due")]


async def test_tomorrow_follows_the_new_times(
    create_patient_with_morning_dose_given, send_schedules, nurse_client
):
    patient = await create_patient_with_morning_dose_given(["08:00", "12:00"])

    await send_schedules(["12:00", "16:00"])

    rows = await list_administrations(nurse_client, patient, "2027-01-12")
    assert [(row["scheduledTime"], row["isChanged"]) for row in rows] == [
        ("12:00:00", True),
        ("16:00:00", True),
    ]


async def test_later_start_does_not_cost_the_evening_dose(
    create_patient_with_morning_dose_given, send_orders, nurse_client
):
    patient = await create_patient_with_morning_dose_given(["08:00", "20:00"])

    await send_orders(
        build_order(schedule=["09:00", "21:00"], startDate="2027-01-11", startTime="10:00")
    )

    assert await list_statuses(nurse_client, patient) == [("08:00", "given"), ("21:00", "due")]


async def test_dose_given_offline_is_accepted_after_its_missed_time_moved(
    create_linked_patient, send_schedules, post_action, nurse_client, clock
):
    patient = await create_linked_patient(build_order())
    [administration] = await list_administrations(nurse_client, patient)
    given_at = clock.now
    clock.set_local_time("2027-01-11 10:00")
    await send_schedules(["11:00"])

    read_json(await post_action(administration, acted_at=given_at))

    assert await list_statuses(nurse_client, patient) == [("08:00", "given")]


async def test_open_dose_moved_into_the_past_stays_due_for_an_hour(
    create_linked_patient, send_schedules, nurse_client, clock
):
    patient = await create_linked_patient(build_order(schedule=["20:00"]))
    clock.set_local_time("2027-01-11 15:00")

    await send_schedules(["12:00"])

    [row] = await list_administrations(nurse_client, patient)
    assert (row["status"], row["missedAfter"]) == ("due", "2027-01-11T15:00:00Z")


async def test_removed_time_is_not_moved_onto_a_past_time_without_a_row(
    create_linked_patient, send_schedules, nurse_client, clock
):
    patient = await create_linked_patient()
    clock.set_local_time("2027-01-11 15:00")

    await send_schedules(["08:00", "20:00"], ["08:00"])

    assert await list_statuses(nurse_client, patient) == [("20:00", "cancelled")]


async def test_dose_that_is_open_past_midnight_survives_a_move(
    create_linked_patient, send_schedules, nurse_client, clock
):
    patient = await create_linked_patient(build_order(schedule=["23:30"]))
    clock.set_local_time("2027-01-12 00:10")

    await send_schedules(["23:00"])

    assert await list_statuses(nurse_client, patient, "2027-01-11") == [("23:00", "due")]


@pytest.mark.parametrize("changed_at", ["2027-01-11 23:40", "2027-01-12 00:10"])
async def test_move_across_midnight_does_not_offer_two_doses_at_once(
    create_linked_patient, send_schedules, nurse_client, clock, changed_at
):
    patient = await create_linked_patient(build_order(schedule=["23:30"]))
    clock.set_local_time(changed_at)

    await send_schedules(["00:30"], ["00:30"])

    assert await list_statuses(nurse_client, patient, "2027-01-11") == [("23:30", "cancelled")]
    assert await list_statuses(nurse_client, patient, "2027-01-12") == [("00:30", "due")]


async def test_dose_moved_into_the_past_is_not_offered_an_hour_before_the_next(
    create_linked_patient, send_schedules, nurse_client, clock
):
    patient = await create_linked_patient(build_order(schedule=["14:00", "20:00"]))
    clock.set_local_time("2027-01-11 11:00")

    await send_schedules(["08:00", "12:00"])

    assert await list_statuses(nurse_client, patient) == [("12:00", "due"), ("14:00", "cancelled")]


async def test_only_the_last_of_two_doses_moved_into_the_past_is_offered(
    create_linked_patient, send_schedules, nurse_client, clock
):
    patient = await create_linked_patient(build_order(schedule=["14:00", "20:00"]))
    clock.set_local_time("2027-01-11 13:30")

    await send_schedules(["08:00", "12:00"], ["08:00", "12:00"])

    assert await list_statuses(nurse_client, patient) == [("12:00", "due"), ("14:00", "cancelled")]


async def test_hourly_dose_that_moves_a_little_stays_due(
    create_linked_patient, send_schedules, nurse_client, clock
):
    patient = await create_linked_patient(build_order(schedule=["08:00", "09:00"]))
    clock.set_local_time("2027-01-11 08:15")

    await send_schedules(["08:10", "09:10"])

    assert await list_statuses(nurse_client, patient) == [("08:10", "due"), ("09:10", "due")]


async def test_dose_reported_after_its_time_was_removed_is_not_offered_again(
    create_linked_patient, send_schedules, post_action, nurse_client
):
    patient = await create_linked_patient(build_order(schedule=["08:00", "20:00"]))
    morning_dose, _ = await list_administrations(nurse_client, patient)
    await send_schedules(["20:00"])
    await post_action(morning_dose)

    await send_schedules(["09:00", "20:00"])

    assert await list_statuses(nurse_client, patient) == [("08:00", "cancelled"), ("20:00", "due")]


async def test_as_needed_dose_does_not_replace_a_time_that_is_scheduled_later(
    create_linked_patient, post_as_needed_dose, record_action, send_schedules, nurse_client
):
    patient = await create_linked_patient(build_order(schedule=[], asNeeded={}))
    [order] = (await get_snapshot(nurse_client, patient))["orders"]
    await record_action(read_json(await post_as_needed_dose(order["id"])))

    await send_schedules(["20:00"])

    assert await list_statuses(nurse_client, patient) == [("08:00", "given"), ("20:00", "due")]
