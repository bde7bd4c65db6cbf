"""The frequent requests and the daily job take a fixed number of statements."""

import pytest

from tests.support.rounds import build_order, read_json


@pytest.fixture
async def patient_ids(create_linked_patient):
    orders = [build_order(pharmacyRef=f"RX-{n}", highRisk=True) for n in range(4)]
    patients = [
        await create_linked_patient(order, care_number=order["pharmacyRef"]) for order in orders
    ]
    return [patient["id"] for patient in patients]


async def test_snapshots_of_four_patients_take_as_many_statements_as_one(
    patient_ids, nurse_client, count_statements
):
    async def get_snapshots(ids):
        assert len(
            read_json(await nurse_client.get("/patient-snapshots", params={"id": ids}))
        ) == len(ids)

    expected = await count_statements(get_snapshots(patient_ids[:1]))

    assert await count_statements(get_snapshots(patient_ids)) == expected


@pytest.mark.usefixtures("patient_ids")
async def test_patient_list_takes_two_statements(nurse_client, count_statements):
    assert await count_statements(nurse_client.get("/patients")) == 2


async def test_profile_takes_three_statements(nurse_client, count_statements):
    assert await count_statements(nurse_client.get("/me")) == 3


async def test_day_of_a_patient_takes_two_statements(
    due_administration, nurse_client, count_statements
):
    path = f"/patients/{due_administration['patientId']}/administrations"

    assert await count_statements(nurse_client.get(path)) == 2


async def test_signing_takes_four_statements(due_administration, record_action, count_statements):
    assert await count_statements(record_action(due_administration)) == 4


@pytest.mark.usefixtures("patient_ids")
async def test_generating_a_batch_takes_seven_statements(run_generation, count_statements, clock):
    clock.advance(days=1)

    assert await count_statements(run_generation()) == 7
