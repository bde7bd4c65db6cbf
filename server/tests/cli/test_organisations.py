import pytest

from roundwell.organisations.models import Organisation


async def test_organisation_is_created_from_loosely_typed_values(run_command, read_table):
    await run_command(
        "organisation create ' Linden  Care' --time-zone europe/amsterdam"
        " --administrator-email 'staff@Linden.example '"
    )

    assert await read_table("organisation list") == [
        ["Linden Care", "Europe/Amsterdam", "staff@linden.example", "-", "-"]
    ]


@pytest.mark.usefixtures("organisation")
async def test_update_changes_given_settings_and_removes_empty_ones(run_command, read_table):
    await run_command(
        "organisation update 'linden care' --care-number-system urn:care --administrator-email ''"
    )

    assert await read_table("organisation list") == [
        ["Linden Care", "Europe/Amsterdam", "-", "urn:care", "-"]
    ]


@pytest.mark.usefixtures("organisation")
async def test_relay_secret_is_generated_for_the_first_url_only(run_command, list_rows):
    command = "organisation update 'Linden Care' --push-relay-url https://relay.test/"
    first_result = await run_command(f"{command}first")
    await run_command(f"{command}second")

    [organisation] = await list_rows(Organisation)
    assert organisation.push_relay_url == "https://relay.test/second"
    assert f"Signing secret: {organisation.push_relay_secret}\n" in first_result.stdout


async def test_rotation_replaces_the_relay_secret(run_command, enable_push, nurse, list_rows):
    await enable_push(nurse)

    result = await run_command("organisation rotate-relay-secret 'Linden Care'")

    [organisation] = await list_rows(Organisation)
    assert organisation.push_relay_secret != "relay-signing-secret"
    assert result.stdout == f"Signing secret: {organisation.push_relay_secret}\n"


@pytest.mark.usefixtures("organisation")
async def test_round_time_replaces_only_its_default(run_command, read_table):
    await run_command("organisation set-round-time 'Linden Care' Morning 7:30")

    rows = await read_table("organisation list-round-times 'Linden Care'")
    assert rows[:2] == [["waking", "07:00"], ["morning", "07:30"]]


@pytest.mark.usefixtures("organisation", "other_organisation_team")
async def test_team_is_listed_with_its_updated_phone_number(run_command, read_table):
    await run_command("team create East")
    await run_command("team update east --coordinator-phone '(020) 555-0199'")

    assert await read_table("team list") == [["East", "(020) 555-0199"]]


@pytest.mark.usefixtures("team", "pharmacy", "anticoagulation_service")
@pytest.mark.parametrize(
    ("command_line", "expected_message"),
    [
        ("organisation create 'LINDEN care' --time-zone UTC", "exists already"),
        ("organisation create Other --time-zone Amsterdam", "must be an IANA time zone"),
        ("organisation create ' ' --time-zone UTC", "must have 1 to 200 characters"),
        ("organisation update 'Linden Care' --administrator-email x", "must be an email address"),
        ("organisation set-round-time 'Linden Care' noon 25:00", "must be a time such as 14:00"),
        ("team list -o Unknown", "no organisation is named 'Unknown'"),
        ("team create north", "a team named 'north' exists already"),
        ("team update North --coordinator-phone ask", "must be a phone number"),
        ("user create Eva --subject eva --team West", "no team named 'West'"),
        ("user deactivate nobody", "no user has subject 'nobody'"),
        ("provider create 'canal pharmacy' --kind pharmacy", "exists already"),
        ("provider create Second --kind anticoagulation", "has an anticoagulation service already"),
        ("provider update 'Canal Pharmacy' --cut-off 14:00", "only to the anticoagulation service"),
        ("provider update 'Canal Pharmacy' --delivery-url http://pharmacy.test", "must use https"),
        ("feed-key create Unknown", "no provider named 'Unknown'"),
        ("feed-key revoke 11111111-1111-4111-8111-111111111111", "no feed key has id"),
        ("audit export 404 --output unused.csv", "no patient with care number '404'"),
    ],
)
async def test_refused_command_names_the_cause(run_command, command_line, expected_message):
    result = await run_command(command_line)

    assert result.exit_code != 0
    assert expected_message in result.stderr


async def test_missing_database_url_is_explained(run_command):
    result = await run_command("organisation list", DATABASE_URL="")

    assert result.stderr == "Error: DATABASE_URL must be set to a postgresql:// address\n"


async def test_unreachable_database_is_explained(run_command, closed_port):
    database_url = f"postgresql://127.0.0.1:{closed_port}/roundwell"

    result = await run_command("organisation list", DATABASE_URL=database_url)

    assert result.stderr.startswith("Error: can't connect to DATABASE_URL")


async def test_account_request_is_listed_without_control_characters(anonymous_client, read_table):
    form = {"name": "Zoë\x1b[2J", "email": "zoe@linden.example", "organisation": "L", "team": "N"}
    await anonymous_client.post("/account-requests", json=form)

    assert await read_table("account-request list") == [
        ["2027-01-11 07:00 UTC", "Zoë?[2J", "zoe@linden.example", "L", "N"]
    ]
