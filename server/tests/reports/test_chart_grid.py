"""The boxes of the grid, which a PDF's text does not reveal. Today is Monday 11 January."""

from datetime import date, timedelta
from uuid import UUID

import pytest

from roundwell.auth.dependencies import Actor
from roundwell.reports.blocks import BlockBuilder
from roundwell.reports.cells import EMPTY_BOX, NO_DOSE
from roundwell.reports.initials import assign_initials, collect_names
from roundwell.reports.records import load_chart_records
from tests.support.anticoagulation import post_retraction, record_measurement
from tests.support.clock import TIME_ZONE
from tests.support.rounds import build_advice_order, build_as_needed_order, build_order, read_json


@pytest.fixture
def load_block(run_service, nurse, team, clock):
    async def load(patient_id, month=date(2027, 1, 1)):
        actor = Actor(nurse.id, nurse.name, team.organisation_id, TIME_ZONE, [team.id], False, None)
        records = await run_service(
            load_chart_records, actor=actor, patient_id=UUID(patient_id), month=month, now=clock.now
        )
        initials = assign_initials(collect_names(records.administrations))
        (block,) = BlockBuilder(records, initials, set()).build_blocks()
        return block

    return load


def list_open_days(row):
    return [day for day, cell in enumerate(row.cells, start=1) if cell == EMPTY_BOX]


def get_marks(row):
    marks = (cell.code or cell.text for cell in row.cells)
    return {day: mark for day, mark in enumerate(marks, start=1) if mark}


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"weekdays": ["tue"]}, [12, 19, 26]),
        ({"intervalDays": 10}, [11, 21, 31]),
        ({"endDate": "2027-01-14"}, [11, 12, 13, 14]),
    ],
)
async def test_only_dose_days_have_a_box(create_linked_patient, load_block, fields, expected):
    patient = await create_linked_patient(build_order(**fields))

    (row,) = (await load_block(patient["id"])).rows

    assert list_open_days(row) == expected


async def test_next_month_has_boxes_by_the_schedule(create_linked_patient, load_block):
    patient = await create_linked_patient(build_order(weekdays=["mon"]))

    (row,) = (await load_block(patient["id"], date(2027, 2, 1))).rows

    assert list_open_days(row) == [1, 8, 15, 22]


async def test_stopped_order_has_no_box(due_administration, send_orders, load_block):
    await send_orders(build_order(status="stopped"))

    block = await load_block(due_administration["patientId"])

    assert (block.heading.tags, list_open_days(block.rows[0])) == (["STOPPED"], [])


async def test_given_dose_gets_no_box_at_its_moved_time(
    due_administration, record_action, send_orders, load_block
):
    await record_action(due_administration)
    await send_orders(build_order(schedule=["09:00"]))

    earlier_row, later_row = (await load_block(due_administration["patientId"])).rows

    assert (get_marks(earlier_row), later_row.cells[10]) == ({11: "NV"}, NO_DOSE)


async def test_unsigned_past_dose_is_marked_as_missed(due_administration, clock, load_block):
    clock.advance(hours=2)

    (row,) = (await load_block(due_administration["patientId"])).rows

    assert get_marks(row) == {11: "M"}


async def test_reported_dose_is_no_empty_box(create_administration, post_action, load_block):
    dose = await create_administration(highRisk=True)
    await post_action(dose, "report_given")

    (row,) = (await load_block(dose["patientId"])).rows

    assert get_marks(row) == {11: "!"}


async def test_planned_absence_is_marked(create_linked_patient, post_absence, clock, load_block):
    patient = await create_linked_patient(build_order())
    start = clock.now + timedelta(days=9)
    read_json(await post_absence(patient, starts_at=start, ends_at=start + timedelta(days=2)))

    (row,) = (await load_block(patient["id"])).rows

    assert get_marks(row) == {20: "H", 21: "H"}


async def test_advice_row_has_no_number_for_an_uncovered_day(
    create_linked_patient, advise_doses, load_block
):
    patient = await create_linked_patient(build_advice_order(endDate="2027-01-14"))
    await advise_doses(patient, {"2027-01-11": 3, "2027-01-12": 1.5, "2027-01-13": 0})

    amount_row, signing_row = (await load_block(patient["id"])).rows

    assert get_marks(amount_row) == {11: "3", 12: "1.5", 13: "0", 14: "?"}
    assert list_open_days(signing_row) == [11, 12, 14]


async def test_newer_inr_than_the_advice_is_flagged(
    create_linked_patient, advise_doses, nurse_client, clock, load_block
):
    patient = await create_linked_patient(build_advice_order())
    await advise_doses(patient, {"2027-01-11": 3})
    clock.advance(minutes=5)
    measurement = {"id": str(UUID(int=1)), "patientId": patient["id"], "value": 4.1}
    measurement |= {"source": "manual", "measuredAt": clock.now.isoformat()}
    read_json(await nurse_client.post("/inr", json=measurement))

    block = await load_block(patient["id"])

    assert block.heading.tags == ["NEWER INR THAN THIS ADVICE: CALL THE ANTICOAGULATION SERVICE"]


async def test_as_needed_order_has_a_row_for_each_allowed_dose(create_linked_patient, load_block):
    patient = await create_linked_patient(build_as_needed_order(maxAdministrationsPer24Hours=2))

    block = await load_block(patient["id"])

    assert [row.label for row in block.rows] == ["Dose 1", "Dose 2"]


def test_people_who_share_initials_are_numbered():
    names = {1: "Nora Visser", 2: "Nadia de Vries", 3: "Đặng Ánh", 4: "Noor"}

    assert assign_initials(names) == {1: "NV2", 2: "NV1", 3: "ĐÁ", 4: "NO"}


async def test_retracted_inr_is_not_flagged_as_newer(
    create_linked_patient, advise_doses, nurse_client, clock, load_block
):
    patient = await create_linked_patient(build_advice_order())
    await advise_doses(patient, {"2027-01-11": 3})
    clock.advance(minutes=5)
    measurement = await record_measurement(nurse_client, patient, measuredAt=clock.now.isoformat())

    await post_retraction(nurse_client, measurement)

    assert (await load_block(patient["id"])).heading.tags == []


async def test_generated_dose_of_zero_has_no_box(create_linked_patient, advise_doses, load_block):
    patient = await create_linked_patient(build_advice_order(endDate="2027-01-12"))
    await advise_doses(patient, {"2027-01-11": 0, "2027-01-12": 3})

    _, signing_row = (await load_block(patient["id"])).rows

    assert list_open_days(signing_row) == [12]


async def test_inr_of_another_patient_is_not_flagged_as_newer(
    create_linked_patient, anticoagulated_patient, advise_doses, nurse_client, clock, load_block
):
    patient = await create_linked_patient(build_advice_order())
    await advise_doses(patient, {"2027-01-11": 3})
    clock.advance(minutes=5)

    await record_measurement(nurse_client, anticoagulated_patient, measuredAt=clock.now.isoformat())

    assert (await load_block(patient["id"])).heading.tags == []
