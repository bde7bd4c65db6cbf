"""A list takes as many statements for three records as for one."""

import pytest

from tests.support.announcements import create_announcement
from tests.support.attention import post_acknowledgement
from tests.support.rounds import build_order, list_administrations, read_json

PATIENT_PATHS = [
    "/patients/{id}/administrations",
    "/patients/{id}/administration-chart?month=2027-01",
    "/patients/{id}/announcements",
    "/inr?patientId={id}",
    "/advice?patientId={id}",
    "/double-checks",
    "/patient-snapshots?id={id}",
]


@pytest.fixture
async def patient(create_linked_patient):
    return await create_linked_patient(build_order(), anticoagulant=True)


@pytest.fixture
def add_records(
    patient,
    nurse_client,
    coordinator_client,
    send_orders,
    request_nurse_check,
    record_action,
    advise_doses,
    clock,
):
    """Add an order, a check, a report, an acknowledgement, an announcement, an INR and advice."""

    async def add(drug):
        clock.advance(minutes=1)
        await send_orders(build_order(pharmacyRef=drug, drug=drug, highRisk=True))
        doses = await list_administrations(nurse_client, patient)
        [dose] = [dose for dose in doses if dose["drug"] == drug]
        await request_nurse_check(dose)
        [report] = (await record_action(dose, "report_given"))["reports"]
        read_json(await post_acknowledgement(nurse_client, patient["id"], "report", report))
        await create_announcement(coordinator_client, patient, shared=True)
        await advise_doses(patient, {"2027-01-11": 3})

    return add


@pytest.fixture
def count_get_statements(checker_client, count_statements):
    async def get(path):
        (await checker_client.get(path)).raise_for_status()

    return lambda path: count_statements(get(path))


@pytest.mark.parametrize("path", PATIENT_PATHS)
async def test_more_records_take_no_more_statements(
    path, patient, add_records, count_get_statements
):
    await add_records("Insulin")
    expected = await count_get_statements(path.format_map(patient))

    await add_records("Morphine")
    await add_records("Digoxin")

    assert await count_get_statements(path.format_map(patient)) == expected


async def test_more_events_take_no_more_statements(
    due_administration, record_action, checker_client, count_get_statements
):
    path = f"/administrations/{due_administration['id']}/events"
    postponed = await record_action(due_administration, "postpone", postponeMinutes=15)
    expected = await count_get_statements(path)

    await record_action(postponed, client=checker_client)

    assert await count_get_statements(path) == expected


async def test_more_checkers_take_no_more_statements(
    due_administration, create_user, team, count_get_statements
):
    path = f"/administrations/{due_administration['id']}/checkers"
    await create_user("Femke Bos", team, is_on_duty=True)
    expected = await count_get_statements(path)

    await create_user("Joris Kok", team, is_on_duty=True)

    assert await count_get_statements(path) == expected
