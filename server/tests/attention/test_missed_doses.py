import asyncio

import pytest

from roundwell.attention.missed_doses import push_missed_doses
from tests.support.attention import post_acknowledgement
from tests.support.clock import parse_local_time
from tests.support.database import wait_until_blocked_or_done
from tests.support.rounds import read_json


@pytest.fixture
async def run_job(run_service, clock, enable_push, nurse, coordinator, other_team_user):
    for user in (nurse, coordinator, other_team_user):
        await enable_push(user)

    async def run(local_time):
        clock.set_local_time(local_time)
        await run_service(push_missed_doses, now=clock.now)

    return run


async def test_missed_high_risk_dose_is_pushed_to_the_coordinators_of_its_team(
    high_risk_dose, run_job, list_pushes
):
    await run_job("2027-01-11 09:00:01")

    expected_data = {
        "kind": "attention_needed",
        "patientId": high_risk_dose["patientId"],
        "administrationId": high_risk_dose["id"],
    }
    assert await list_pushes() == [("Carla Smit", expected_data)]


@pytest.mark.usefixtures("high_risk_dose")
async def test_dose_is_not_pushed_while_it_is_due(run_job, list_pushes):
    await run_job("2027-01-11 09:00:00")

    assert await list_pushes() == []


@pytest.mark.usefixtures("high_risk_dose")
async def test_later_run_does_not_push_again(run_job, list_pushes):
    await run_job("2027-01-11 09:01")
    await run_job("2027-01-11 09:02")

    assert len(await list_pushes()) == 1


@pytest.mark.usefixtures("normal_dose")
async def test_missed_normal_dose_is_not_pushed(run_job, list_pushes):
    await run_job("2027-01-11 09:01")

    assert await list_pushes() == []


async def test_signed_dose_is_not_pushed(high_risk_dose, run_job, list_pushes, post_action):
    await post_action(
        high_risk_dose,
        "not_given",
        reason="refused",
    )

    await run_job("2027-01-11 09:01")

    assert await list_pushes() == []


async def test_acknowledged_dose_is_not_pushed(nurse_client, high_risk_dose, run_job, list_pushes):
    await post_acknowledgement(
        nurse_client, high_risk_dose["patientId"], "missed_dose", high_risk_dose
    )

    await run_job("2027-01-11 09:01")

    assert await list_pushes() == []


@pytest.mark.usefixtures("high_risk_dose")
async def test_dose_missed_over_24_hours_ago_is_not_pushed(run_job, list_pushes):
    await run_job("2027-01-13 09:01")

    assert await list_pushes() == []


@pytest.mark.usefixtures("high_risk_dose")
async def test_concurrent_workers_push_once(run_job, list_pushes, session_factory):
    async with session_factory.begin() as session:
        await push_missed_doses(session, now=parse_local_time("2027-01-11 09:01"))
        second_run = asyncio.create_task(run_job("2027-01-11 09:01"))
        await wait_until_blocked_or_done(session, second_run)
    await second_run

    assert len(await list_pushes()) == 1


async def test_acknowledgement_of_another_kind_does_not_stop_the_push(
    nurse_client, high_risk_dose, run_job, list_pushes
):
    await post_acknowledgement(
        nurse_client, high_risk_dose["patientId"], "advice_differs", high_risk_dose
    )

    await run_job("2027-01-11 09:01")

    assert len(await list_pushes()) == 1


@pytest.mark.usefixtures("high_risk_dose")
async def test_coordinator_of_a_team_with_other_patients_gets_no_push(
    send_orders, other_team_client, other_team, run_job, list_pushes
):
    await send_orders(careNumber="C9009")
    link = {"careNumber": "C9009", "teamId": str(other_team.id)}
    read_json(await other_team_client.post("/patients/link", json=link))

    await run_job("2027-01-11 09:01")

    assert [name for name, _ in await list_pushes()] == ["Carla Smit"]


@pytest.mark.usefixtures("high_risk_dose")
async def test_acknowledgement_of_another_dose_does_not_prevent_the_push(
    nurse_client, normal_dose, run_job, list_pushes
):
    await post_acknowledgement(nurse_client, normal_dose["patientId"], "missed_dose", normal_dose)

    await run_job("2027-01-11 09:01")

    assert len(await list_pushes()) == 1
