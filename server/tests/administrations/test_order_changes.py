import pytest

from tests.support.rounds import (
    build_order,
    get_administration,
    list_administrations,
    list_statuses,
)


async def test_changed_dose_updates_and_marks_the_open_row(
    due_administration, send_orders, nurse_client
):
    await send_orders(build_order(dose=2))

    row = await get_administration(nurse_client, due_administration)

    assert (row["dose"], row["isChanged"], row["version"]) == (2, True, 2)


async def test_changed_dose_leaves_a_signed_row(
    due_administration, record_action, send_orders, nurse_client
):
    await record_action(due_administration)
    expected = await get_administration(nurse_client, due_administration)

    await send_orders(build_order(dose=2))

    assert await get_administration(nurse_client, due_administration) == expected


@pytest.mark.parametrize("change", [{"dose": 2}, {"status": "stopped"}, {"schedule": ["11:00"]}])
async def test_changed_order_only_marks_a_missed_row_as_outdated(
    due_administration, send_orders, nurse_client, clock, change
):
    clock.set_local_time("2027-01-11 10:00")
    missed = await get_administration(nurse_client, due_administration)

    await send_orders(build_order(**change))

    assert await get_administration(nurse_client, missed) == missed | {"isOutdated": True}


async def test_changed_dose_keeps_a_postponement(
    due_administration, record_action, send_orders, nurse_client
):
    await record_action(due_administration, "postpone", postponeMinutes=30)

    await send_orders(build_order(dose=2))

    row = await get_administration(nurse_client, due_administration)
    assert (row["status"], row["dueAt"], row["dose"]) == ("postponed", "2027-01-11T07:30:00Z", 2)


async def test_stopped_order_cancels_only_open_rows(
    create_linked_patient, record_action, send_orders, nurse_client, clock
):
    order = build_order(schedule=["08:00", "12:00", "18:00"])
    patient = await create_linked_patient(order)
    morning, noon, _ = await list_administrations(nurse_client, patient)
    await record_action(morning)
    clock.set_local_time("2027-01-11 12:15")
    await record_action(noon, "postpone", postponeMinutes=45)

    await send_orders(order | {"status": "stopped"})

    expected = [("08:00", "given"), ("12:45", "cancelled"), ("18:00", "cancelled")]
    assert await list_statuses(nurse_client, patient) == expected


async def test_resumed_order_reopens_only_future_rows(
    create_linked_patient, send_orders, nurse_client, clock
):
    order = build_order(schedule=["08:00", "18:00"])
    patient = await create_linked_patient(order)
    await send_orders(order | {"status": "stopped"})
    clock.set_local_time("2027-01-11 12:00")

    await send_orders(order)

    assert await list_statuses(nurse_client, patient) == [("08:00", "cancelled"), ("18:00", "due")]


async def test_resumed_order_does_not_reopen_a_dose_that_was_reported_as_given(
    due_administration, post_action, send_orders, nurse_client
):
    await send_orders(build_order(status="stopped"))
    await post_action(due_administration)

    await send_orders(build_order())

    assert (await get_administration(nurse_client, due_administration))["status"] == "cancelled"


async def test_earlier_end_date_cancels_the_later_rows(
    create_linked_patient, send_orders, nurse_client
):
    patient = await create_linked_patient(build_order())

    await send_orders(build_order(endDate="2027-01-11"))

    assert await list_statuses(nurse_client, patient) == [("08:00", "due")]
    assert await list_statuses(nurse_client, patient, "2027-01-12") == [("08:00", "cancelled")]


async def test_new_order_gets_no_row_for_a_time_more_than_an_hour_past(
    create_linked_patient, send_orders, nurse_client
):
    patient = await create_linked_patient()

    await send_orders(build_order(schedule=["06:59", "07:00", "20:00"]))

    assert await list_statuses(nurse_client, patient) == [("07:00", "due"), ("20:00", "due")]


@pytest.mark.parametrize(
    "change", [{"dose": 2}, {"route": "rectal"}, {"schedule": ["08:30"]}, {"status": "stopped"}]
)
async def test_change_to_the_dose_voids_its_approval(
    create_administration, obtain_approval, send_orders, nurse_client, change
):
    administration = await create_administration(highRisk=True)
    await obtain_approval(administration)

    await send_orders(build_order(highRisk=True, **change))

    row = await get_administration(nurse_client, administration)
    assert [check["status"] for check in row["doubleChecks"]] == ["voided"]


async def test_added_time_keeps_the_version_and_approval_of_other_doses(
    create_administration, obtain_approval, send_orders, post_action
):
    administration = await create_administration(highRisk=True)
    await obtain_approval(administration)

    await send_orders(build_order(highRisk=True, schedule=["08:00", "08:30"]))

    assert (await post_action(administration)).status_code == 200
