import asyncio

import pytest

from roundwell.administrations.models import Administration
from roundwell.organisations.service import create_organisation
from roundwell.patients.service import lock_patient
from tests.support.rounds import build_order, list_administrations, list_statuses, read_json


@pytest.fixture
def create_patients(create_linked_patient):
    async def create(count):
        return [
            await create_linked_patient(build_order(pharmacyRef=f"RX-{n}"), care_number=f"C{n}")
            for n in range(count)
        ]

    return create


async def test_linking_generates_today_and_tomorrow(create_linked_patient, list_rows):
    await create_linked_patient(build_order())

    days = sorted(str(row.scheduled_date) for row in await list_rows(Administration))

    assert days == ["2027-01-11", "2027-01-12"]


async def test_unlinked_patient_gets_no_rows(send_orders, run_generation, list_rows):
    await send_orders(build_order())

    await run_generation()

    assert await list_rows(Administration) == []


async def test_stopped_order_gets_no_rows_on_a_new_day(
    create_linked_patient, run_generation, list_rows, clock
):
    await create_linked_patient(build_order(status="stopped"))
    clock.advance(days=1)

    await run_generation()

    assert await list_rows(Administration) == []


async def test_daily_dose_keeps_its_local_time_when_summer_time_starts(
    create_linked_patient, nurse_client, clock
):
    clock.set_local_time("2027-03-27 07:00")
    patient = await create_linked_patient(build_order())

    [saturday] = await list_administrations(nurse_client, patient, "2027-03-27")
    [sunday] = await list_administrations(nurse_client, patient, "2027-03-28")

    assert (saturday["dueAt"], sunday["dueAt"]) == ("2027-03-27T07:00:00Z", "2027-03-28T06:00:00Z")


@pytest.mark.parametrize(
    ("linked_at", "day", "expected_due_at"),
    [
        ("2027-03-26 12:00", "2027-03-28", "2027-03-28T01:30:00Z"),
        ("2027-10-29 12:00", "2027-10-31", "2027-10-31T00:30:00Z"),
    ],
)
async def test_skipped_or_repeated_time_gets_one_row(
    create_linked_patient,
    send_orders,
    run_generation,
    nurse_client,
    clock,
    linked_at,
    day,
    expected_due_at,
):
    clock.set_local_time(linked_at)
    patient = await create_linked_patient(build_order(schedule=["02:30"]))
    clock.advance(days=1)

    await run_generation()
    await run_generation()
    await send_orders(build_order(schedule=["02:30"]))

    rows = await list_administrations(nurse_client, patient, day)
    assert [(row["dueAt"], row["version"]) for row in rows] == [(expected_due_at, 1)]


async def test_dose_just_after_midnight_is_listed_on_its_local_date(
    create_linked_patient, nurse_client, clock
):
    clock.set_local_time("2027-01-11 00:10")
    patient = await create_linked_patient(build_order(schedule=["00:30"]))

    [row] = await list_administrations(nurse_client, patient)

    assert (row["scheduledDate"], row["dueAt"]) == ("2027-01-11", "2027-01-10T23:30:00Z")


@pytest.mark.parametrize(
    ("day", "expected_doses"), [("2027-01-10", []), ("2027-01-13", [40]), ("2027-01-14", [30])]
)
async def test_consecutive_orders_do_not_overlap(
    create_linked_patient, run_generation, nurse_client, clock, day, expected_doses
):
    clock.set_local_time("2027-01-10 07:00")
    patient = await create_linked_patient(
        build_order(dose=40, unit="mg", startDate="2027-01-11", endDate="2027-01-13"),
        build_order(pharmacyRef="RX-2", dose=30, unit="mg", startDate="2027-01-14"),
    )
    clock.set_local_time("2027-01-14 07:00")

    await run_generation()

    rows = await list_administrations(nurse_client, patient, day)
    assert [row["dose"] for row in rows] == expected_doses


async def test_generation_catches_up_after_downtime(
    create_linked_patient, run_generation, nurse_client, clock
):
    patient = await create_linked_patient(build_order())
    clock.set_local_time("2027-01-14 12:00")

    await run_generation()

    assert await list_statuses(nurse_client, patient, "2027-01-13") == [("08:00", "missed")]
    assert await list_statuses(nurse_client, patient, "2027-01-15") == [("08:00", "due")]


async def test_order_change_during_downtime_leaves_earlier_days_their_dose(
    create_linked_patient, send_orders, nurse_client, clock
):
    patient = await create_linked_patient(build_order())
    clock.set_local_time("2027-01-14 12:00")

    await send_orders(build_order(dose=2))

    [earlier] = await list_administrations(nurse_client, patient, "2027-01-13")
    [later] = await list_administrations(nurse_client, patient, "2027-01-15")
    assert (earlier["dose"], later["dose"]) == (1, 2)


async def test_generation_increments_the_revision_once_a_day(
    create_linked_patient, run_generation, nurse_client, clock
):
    patient = await create_linked_patient()
    clock.advance(days=1)

    await run_generation()
    await run_generation()

    [listed] = read_json(await nurse_client.get("/patients"))
    assert listed["revision"] == patient["revision"] + 1


async def test_two_workers_generate_each_row_once(
    create_patients, run_generation, list_rows, clock
):
    await create_patients(5)
    clock.advance(days=1)

    await asyncio.gather(run_generation(batch_size=2), run_generation(batch_size=2))

    assert len(await list_rows(Administration)) == 15


async def test_generation_does_not_wait_for_a_locked_patient(
    create_patients, run_generation, session_factory, nurse_client, clock
):
    locked, unlocked = await create_patients(2)
    clock.advance(days=1)

    async with session_factory.begin() as session:
        await lock_patient(session, patient_id=locked["id"])
        await run_generation()

    assert await list_statuses(nurse_client, locked, "2027-01-13") == []
    assert await list_statuses(nurse_client, unlocked, "2027-01-13") == [("08:00", "due")]


async def test_request_from_before_midnight_does_not_undo_the_new_day(
    create_linked_patient, send_orders, run_generation, nurse_client, clock
):
    patient = await create_linked_patient(build_order())
    clock.set_local_time("2027-01-12 00:00:00")
    await run_generation()
    clock.set_local_time("2027-01-11 23:59:59")
    await send_orders(build_order(schedule=["08:00", "20:00"]))
    clock.set_local_time("2027-01-12 00:01:00")

    await run_generation()

    expected = [("08:00", "due"), ("20:00", "due")]
    assert await list_statuses(nurse_client, patient, "2027-01-13") == expected


async def test_midnight_at_another_organisation_generates_no_day(
    create_linked_patient, run_service, run_generation, nurse_client, clock
):
    await run_service(create_organisation, name="Sakura Care", time_zone="Asia/Tokyo")
    patient = await create_linked_patient(build_order())
    clock.set_local_time("2027-01-11 20:00")

    await run_generation()

    assert await list_administrations(nurse_client, patient, "2027-01-13") == []
