import pytest

from roundwell.profiles.service import deactivate_user
from tests.support.rounds import get_administration


@pytest.fixture
async def get_check_status(create_administration, request_nurse_check, nurse_client):
    """Request a check from the checker, and return a function that reads its status."""
    administration = await create_administration(highRisk=True)
    await request_nurse_check(administration)

    async def get_status():
        [check] = (await get_administration(nurse_client, administration))["doubleChecks"]
        return check["status"]

    return get_status


async def test_going_off_duty_expires_a_waiting_check(get_check_status, checker_client):
    await checker_client.patch("/me", json={"onDuty": False})

    assert await get_check_status() == "expired"


async def test_sign_out_expires_a_waiting_check(get_check_status, checker_client):
    await checker_client.post("/auth/sign-out")

    assert await get_check_status() == "expired"


async def test_deactivation_expires_a_waiting_check(get_check_status, checker, run_service, clock):
    await run_service(deactivate_user, user_id=checker.id, now=clock.now)

    assert await get_check_status() == "expired"


async def test_extending_duty_keeps_a_waiting_check(get_check_status, checker_client):
    await checker_client.patch("/me", json={"onDuty": True})

    assert await get_check_status() == "pending"


async def test_another_user_going_off_duty_keeps_a_waiting_check(
    get_check_status, coordinator_client
):
    await coordinator_client.patch("/me", json={"onDuty": False})

    assert await get_check_status() == "pending"
