import asyncio
from uuid import uuid4

import pytest

from roundwell.audit.models import AuditEntry
from roundwell.double_checks.service import expire_checks_for_checker
from roundwell.organisations.models import User
from tests.support.anticoagulation import build_days, feed_advice, record_measurement
from tests.support.database import wait_until_blocked_or_done
from tests.support.double_checks import (
    list_check_statuses,
    post_check_request,
    post_decision,
    post_withdrawal,
    request_check,
)
from tests.support.rounds import list_administrations, read_error, read_invalid_fields


async def test_checkers_are_the_other_team_members_on_duty(
    nurse_client, high_risk_dose, create_user, team, other_team
):
    await create_user("Anna Dekker", team)
    await create_user("Off Duty", team, is_on_duty=False)
    await create_user("Other Team", other_team)

    response = await nurse_client.get(f"/administrations/{high_risk_dose['id']}/checkers")

    assert [user["name"] for user in response.json()] == ["Anna Dekker", "Carla Smit"]


async def test_checkers_exclude_users_whose_duty_has_lapsed(nurse_client, high_risk_dose, clock):
    clock.advance(hours=12)

    response = await nurse_client.get(f"/administrations/{high_risk_dose['id']}/checkers")

    assert response.json() == []


async def test_request_is_pending_for_30_minutes(nurse_client, high_risk_dose, checker):
    check = await request_check(nurse_client, high_risk_dose, checker)

    assert check["status"] == "pending"
    assert check["expiresAt"] == "2027-01-11T07:30:00Z"
    assert (check["requestedByName"], check["checkerName"]) == ("Nora Visser", "Bram de Wit")
    assert check["dose"] == high_risk_dose["dose"]


async def test_request_pushes_only_ids_to_the_checker(
    nurse_client, high_risk_dose, nurse, checker, enable_push, list_pushes
):
    await enable_push(nurse)
    await enable_push(checker)

    await request_check(nurse_client, high_risk_dose, checker)

    expected_data = {
        "kind": "check_requested",
        "patientId": high_risk_dose["patientId"],
        "administrationId": high_risk_dose["id"],
    }
    assert await list_pushes() == [("Bram de Wit", expected_data)]


async def test_request_refuses_oneself(nurse_client, high_risk_dose, nurse):
    response = await post_check_request(nurse_client, high_risk_dose, nurse)

    assert read_invalid_fields(response) == ["checkerId"]


async def test_request_refuses_off_duty_checker(nurse_client, high_risk_dose, create_user, team):
    colleague = await create_user("Anna Dekker", team, is_on_duty=False)

    response = await post_check_request(nurse_client, high_risk_dose, colleague)

    assert read_error(response) == (409, "checker_unavailable")


async def test_request_refuses_checker_of_other_team(nurse_client, high_risk_dose, other_team_user):
    response = await post_check_request(nurse_client, high_risk_dose, other_team_user)

    assert read_error(response) == (409, "checker_unavailable")


async def test_request_refuses_normal_dose(nurse_client, normal_dose, checker):
    response = await post_check_request(nurse_client, normal_dose, checker)

    assert read_error(response) == (409, "check_not_needed")


async def test_request_refuses_given_dose(
    nurse_client, checker_client, high_risk_dose, pending_check, checker, post_action
):
    await post_decision(checker_client, pending_check)
    await post_action(high_risk_dose, "given")

    response = await post_check_request(nurse_client, high_risk_dose, checker)

    assert read_error(response) == (409, "check_not_needed")


async def test_request_refuses_cancelled_dose(
    nurse_client, high_risk_dose, checker, stop_high_risk_order
):
    await stop_high_risk_order()

    response = await post_check_request(nurse_client, high_risk_dose, checker)

    assert read_error(response) == (409, "cancelled")


async def test_request_accepts_missed_dose(nurse_client, high_risk_dose, checker, clock):
    clock.advance(hours=3)

    check = await request_check(nurse_client, high_risk_dose, checker)

    assert check["status"] == "pending"


async def test_request_refuses_dose_that_differs_from_the_order(
    nurse_client, high_risk_dose, checker
):
    response = await post_check_request(nurse_client, high_risk_dose, checker, dose=999)

    assert read_error(response) == (409, "dose_mismatch")


async def test_request_without_advice_requires_a_dose(
    nurse_client, anticoagulated_patient, checker
):
    [administration] = await list_administrations(nurse_client, anticoagulated_patient)

    response = await post_check_request(nurse_client, administration, checker)

    assert read_error(response) == (409, "dose_required")


async def test_request_without_advice_stores_the_dose_named_by_phone(
    nurse_client, anticoagulated_patient, checker
):
    [administration] = await list_administrations(nurse_client, anticoagulated_patient)

    check = await request_check(nurse_client, administration, checker, dose=1.5)

    assert check["dose"] == 1.5


async def test_request_refuses_advised_dose_of_zero(
    nurse_client, anticoagulation_client, anticoagulated_patient, checker
):
    measurement = await record_measurement(nurse_client, anticoagulated_patient)
    await feed_advice(anticoagulation_client, measurement, days=build_days(0))
    [administration] = await list_administrations(nurse_client, anticoagulated_patient)

    response = await post_check_request(nurse_client, administration, checker)

    assert read_error(response) == (409, "check_not_needed")


async def test_second_request_is_refused_with_the_pending_check(
    nurse_client, high_risk_dose, pending_check, coordinator
):
    response = await post_check_request(nurse_client, high_risk_dose, coordinator)

    assert read_error(response) == (409, "check_already_pending")
    assert response.json()["current"] == pending_check


@pytest.mark.usefixtures("pending_check")
async def test_expired_check_allows_a_new_request(nurse_client, high_risk_dose, checker, clock):
    clock.advance(minutes=30)

    await request_check(nurse_client, high_risk_dose, checker)

    assert await list_check_statuses(nurse_client, high_risk_dose) == ["expired", "pending"]


async def test_withdrawn_check_allows_a_new_request(
    nurse_client, high_risk_dose, pending_check, coordinator, clock
):
    await post_withdrawal(nurse_client, pending_check)
    clock.advance(minutes=1)

    await request_check(nurse_client, high_risk_dose, coordinator)

    assert await list_check_statuses(nurse_client, high_risk_dose) == ["withdrawn", "pending"]


async def test_concurrent_requests_create_one_check(nurse_client, high_risk_dose, checker):
    responses = await asyncio.gather(
        *(post_check_request(nurse_client, high_risk_dose, checker) for _ in range(4))
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_concurrent_replays_return_the_same_check(nurse_client, high_risk_dose, checker):
    check_id = str(uuid4())

    first, second = await asyncio.gather(
        *(request_check(nurse_client, high_risk_dose, checker, id=check_id) for _ in range(2))
    )

    assert first == second


async def test_request_refuses_id_of_another_requester(
    coordinator_client, high_risk_dose, pending_check, checker
):
    response = await post_check_request(
        coordinator_client, high_risk_dose, checker, id=pending_check["id"]
    )

    assert read_error(response) == (409, "id_already_used")


async def test_request_is_refused_while_the_checker_goes_off_duty(
    nurse_client, high_risk_dose, checker, session_factory, clock
):
    async with session_factory.begin() as session:
        await expire_checks_for_checker(session, checker_id=checker.id, now=clock.now)
        request = asyncio.create_task(post_check_request(nurse_client, high_risk_dose, checker))
        await wait_until_blocked_or_done(session, request)
        stored_checker = await session.get_one(User, checker.id)
        stored_checker.on_duty_until = None

    assert read_error(await request) == (409, "checker_unavailable")


async def test_request_is_audited(pending_check, nurse, list_rows):
    [entry] = await list_rows(AuditEntry, AuditEntry.action == "check_requested")

    assert (entry.user_id, str(entry.subject_id)) == (nurse.id, pending_check["id"])


async def test_outsider_cannot_list_checkers(outsider_client, high_risk_dose):
    response = await outsider_client.get(f"/administrations/{high_risk_dose['id']}/checkers")

    assert response.status_code == 404


async def test_outsider_cannot_request(outsider_client, high_risk_dose, checker):
    response = await post_check_request(outsider_client, high_risk_dose, checker)

    assert response.status_code == 404


async def test_checkers_exclude_the_team_of_another_patient(
    nurse_client, high_risk_dose, send_orders, other_team_client, other_team
):
    await send_orders(careNumber="C4004")
    link = {"careNumber": "C4004", "teamId": str(other_team.id)}
    (await other_team_client.post("/patients/link", json=link)).raise_for_status()

    response = await nurse_client.get(f"/administrations/{high_risk_dose['id']}/checkers")

    assert [user["name"] for user in response.json()] == ["Carla Smit"]


@pytest.mark.usefixtures("other_team_patient")
async def test_team_with_a_dose_of_its_own_cannot_list_the_checkers_of_another(
    other_team_client, high_risk_dose
):
    response = await other_team_client.get(f"/administrations/{high_risk_dose['id']}/checkers")

    assert response.status_code == 404


async def test_going_off_duty_does_not_block_a_colleague(
    nurse_client, checker, session_factory, clock
):
    async with session_factory.begin() as session:
        await expire_checks_for_checker(session, checker_id=checker.id, now=clock.now)

        request = asyncio.create_task(nurse_client.patch("/me", json={"onDuty": True}))
        await wait_until_blocked_or_done(session, request)
        was_blocked = not request.done()
    await request

    assert was_blocked is False


async def test_pending_check_that_follows_a_withdrawn_one_refuses_a_new_request(
    nurse_client, high_risk_dose, checker, pending_check
):
    await post_withdrawal(nurse_client, pending_check)
    await request_check(nurse_client, high_risk_dose, checker)

    response = await post_check_request(nurse_client, high_risk_dose, checker)

    assert read_error(response) == (409, "check_already_pending")


async def test_checkers_exclude_a_deactivated_user_who_is_still_on_duty(
    nurse_client, high_risk_dose, checker, session_factory, clock
):
    async with session_factory.begin() as session:
        stored_checker = await session.get_one(User, checker.id)
        stored_checker.deactivated_at = clock.now

    response = await nurse_client.get(f"/administrations/{high_risk_dose['id']}/checkers")

    assert [user["name"] for user in response.json()] == ["Carla Smit"]
