import asyncio

import pytest

from roundwell.organisations.models import User

REGISTRATION = {"token": "phone-token", "platform": "ios"}


@pytest.mark.usefixtures("other_team_user", "other_organisation_user")
async def test_profile_holds_only_the_users_own_teams(nurse_client, nurse, team):
    assert (await nurse_client.get("/me")).json() == {
        "id": str(nurse.id),
        "name": "Nora Visser",
        "isCoordinator": False,
        "onDuty": True,
        "onDutyUntil": "2027-01-11T19:00:00Z",
        "organisationName": "Linden Care",
        "timeZone": "Europe/Amsterdam",
        "teams": [{"id": str(team.id), "name": "North", "coordinatorPhone": "+31 20 555 0100"}],
    }


async def test_going_on_duty_starts_twelve_hours(nurse_client, clock):
    clock.set_local_time("2027-01-12 22:00")

    response = await nurse_client.patch("/me", json={"onDuty": True})

    assert response.json()["onDutyUntil"] == "2027-01-13T09:00:00Z"


async def test_duty_lapses_after_twelve_hours(nurse_client, clock):
    clock.advance(hours=12)

    profile = (await nurse_client.get("/me")).json()

    assert (profile["onDuty"], profile["onDutyUntil"]) == (False, None)


async def test_going_off_duty_affects_only_the_user(nurse_client, other_organisation_client):
    response = await nurse_client.patch("/me", json={"onDuty": False})

    assert response.json()["onDuty"] is False
    assert (await other_organisation_client.get("/me")).json()["onDuty"] is True


async def test_user_cannot_make_themselves_coordinator(nurse_client):
    response = await nurse_client.patch("/me", json={"onDuty": True, "isCoordinator": True})

    assert [error["field"] for error in response.json()["errors"]] == ["isCoordinator"]


async def test_push_token_moves_to_the_next_user_of_a_phone(
    nurse_client, checker_client, list_rows
):
    await nurse_client.put("/me/push-token", json=REGISTRATION)

    await checker_client.put("/me/push-token", json=REGISTRATION)

    tokens = {user.name: user.push_token for user in await list_rows(User)}
    assert tokens == {"Nora Visser": None, "Bram de Wit": "phone-token"}


async def test_concurrent_registrations_of_one_token_all_succeed(nurse_client, checker_client):
    clients = [nurse_client, checker_client] * 4

    responses = await asyncio.gather(*(c.put("/me/push-token", json=REGISTRATION) for c in clients))

    assert {response.status_code for response in responses} == {204}


async def test_sign_out_clears_duty_and_the_push_token(nurse_client, list_rows):
    await nurse_client.put("/me/push-token", json=REGISTRATION)

    await nurse_client.post("/auth/sign-out")

    [user] = await list_rows(User)
    assert (user.on_duty_until, user.push_token) == (None, None)


async def test_sign_out_keeps_the_push_token_of_a_colleague(
    nurse_client, checker_client, list_rows
):
    await checker_client.put("/me/push-token", json=REGISTRATION)

    await nurse_client.post("/auth/sign-out")

    tokens = {user.name: user.push_token for user in await list_rows(User)}
    assert tokens == {"Nora Visser": None, "Bram de Wit": "phone-token"}


async def test_registration_keeps_the_push_token_of_a_colleague(
    nurse_client, checker, enable_push, list_rows
):
    await enable_push(checker)

    response = await nurse_client.put(
        "/me/push-token", json={"token": "other-token", "platform": "android"}
    )

    response.raise_for_status()
    [stored_checker] = await list_rows(User, User.id == checker.id)
    assert stored_checker.push_token == f"token-{checker.id}"
