"""Fixtures: three patients of the nurse's team and one of another, each with one daily order."""

import pytest

from tests.support.anticoagulation import record_measurement
from tests.support.rounds import build_advice_order, build_order, list_administrations, read_json

HIGH_RISK_CARE_NUMBER = "C2002"
HIGH_RISK_ORDER = build_order(pharmacyRef="RX-2", drug="Oxycodone", strength="5 mg", highRisk=True)


@pytest.fixture
async def linked_patient(create_linked_patient):
    return await create_linked_patient(build_order())


@pytest.fixture
async def normal_dose(nurse_client, linked_patient):
    """The 08:00 dose of `linked_patient`."""
    [dose] = await list_administrations(nurse_client, linked_patient)
    return dose


@pytest.fixture
async def high_risk_dose(nurse_client, create_linked_patient):
    """The 08:00 dose of a second patient."""
    patient = await create_linked_patient(HIGH_RISK_ORDER, care_number=HIGH_RISK_CARE_NUMBER)
    [dose] = await list_administrations(nurse_client, patient)
    return dose


@pytest.fixture
def stop_high_risk_order(send_orders):
    async def stop():
        await send_orders(HIGH_RISK_ORDER | {"status": "stopped"}, careNumber=HIGH_RISK_CARE_NUMBER)

    return stop


@pytest.fixture
async def anticoagulated_patient(create_linked_patient):
    """Has a high-risk dose at 18:00 that comes from advice."""
    order = build_advice_order(pharmacyRef="RX-3", schedule=["18:00"], highRisk=True)
    return await create_linked_patient(order, care_number="C3003", anticoagulant=True)


@pytest.fixture
async def measurement(nurse_client, anticoagulated_patient, anticoagulation_service):  # noqa: ARG001
    """INR 2.7 at 07:45, queued for the service."""
    return await record_measurement(nurse_client, anticoagulated_patient)


@pytest.fixture
async def other_team_patient(send_orders, other_team_client, other_team):
    await send_orders(build_order(pharmacyRef="RX-4"), careNumber="C4004")
    link = {"careNumber": "C4004", "teamId": str(other_team.id)}
    return read_json(await other_team_client.post("/patients/link", json=link))
