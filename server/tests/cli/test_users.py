import pytest

from roundwell.audit.models import AuditEntry
from roundwell.auth.models import SignInSession


@pytest.mark.usefixtures("team", "other_team", "other_organisation_user")
async def test_created_user_is_listed_in_each_team(run_command, read_table):
    await run_command("user create 'Eva Bakker' --subject eva --team north --team South")

    assert await read_table("user list") == [
        ["Eva Bakker", "eva", "North", "False", "-"],
        ["Eva Bakker", "eva", "South", "False", "-"],
    ]


async def test_subject_belongs_to_one_user(run_command, nurse):
    result = await run_command(f"user create Eva --subject {nurse.external_subject} --team North")

    assert (result.exit_code, "exists already" in result.stderr) == (1, True)


@pytest.mark.usefixtures("other_team")
async def test_update_applies_to_a_signed_in_user(run_command, nurse, nurse_client):
    await run_command(f"user update {nurse.external_subject} --coordinator --team South")

    profile = (await nurse_client.get("/me")).json()
    assert profile["isCoordinator"] is True
    assert [team["name"] for team in profile["teams"]] == ["South"]


async def test_update_keeps_what_it_does_not_name(run_command, coordinator, read_table):
    await run_command(f"user update {coordinator.external_subject} --name 'Carla Bos'")

    assert await read_table("user list") == [
        ["Carla Bos", coordinator.external_subject, "North", "True", "-"]
    ]


@pytest.mark.usefixtures("other_organisation_team")
async def test_team_of_another_organisation_is_refused(run_command, nurse):
    result = await run_command(f"user update {nurse.external_subject} --team Quay")

    assert result.stderr == "Error: the organisation has no team named 'Quay'\n"


async def test_change_of_access_is_audited(run_command, coordinator, list_rows):
    await run_command(f"user update {coordinator.external_subject} --no-coordinator")

    [entry] = await list_rows(AuditEntry)
    assert (entry.action, entry.detail) == ("user_changed", "coordinator: False; teams: North")


async def test_deactivation_ends_the_session(run_command, nurse, nurse_client):
    await run_command(f"user deactivate {nurse.external_subject}")

    assert (await nurse_client.get("/me")).status_code == 401


async def test_reactivation_allows_only_new_sessions(
    run_command, nurse, nurse_client, create_user_client
):
    await run_command(f"user deactivate {nurse.external_subject}")

    await run_command(f"user reactivate {nurse.external_subject}")

    new_client = await create_user_client(nurse)
    assert (await new_client.get("/me")).status_code == 200
    assert (await nurse_client.get("/me")).status_code == 401


async def test_deactivation_keeps_the_session_of_a_colleague(run_command, nurse, checker_client):
    await run_command(f"user deactivate {nurse.external_subject}")

    assert (await checker_client.get("/me")).status_code == 200


async def test_session_that_started_during_the_deactivation_is_refused(
    run_command, nurse, create_user_client
):
    await run_command(f"user deactivate {nurse.external_subject}")

    client = await create_user_client(nurse)

    assert (await client.get("/me")).status_code == 401


async def test_reactivation_leaves_a_colleague_deactivated(
    run_command, nurse, checker, create_user_client
):
    await run_command(f"user deactivate {checker.external_subject}")
    await run_command(f"user deactivate {nurse.external_subject}")

    await run_command(f"user reactivate {nurse.external_subject}")

    client = await create_user_client(checker)
    assert (await client.get("/me")).status_code == 401


@pytest.mark.usefixtures("other_team")
async def test_change_of_teams_keeps_those_of_a_colleague(run_command, nurse, checker_client):
    await run_command(f"user update {nurse.external_subject} --team South")

    profile = (await checker_client.get("/me")).json()
    assert [team["name"] for team in profile["teams"]] == ["North"]


@pytest.mark.usefixtures("other_team_user")
async def test_audit_entry_names_no_team_of_another_user(run_command, nurse, list_rows):
    await run_command(f"user update {nurse.external_subject} --coordinator")

    [entry] = await list_rows(AuditEntry)
    assert entry.detail == "coordinator: True; teams: North"


async def test_deactivation_keeps_the_time_of_an_earlier_sign_out(
    run_command, nurse, nurse_client, list_rows, clock
):
    await nurse_client.post("/auth/sign-out")

    await run_command(f"user deactivate {nurse.external_subject}")

    [sign_in_session] = await list_rows(SignInSession)
    assert sign_in_session.revoked_at == clock.now
