import pytest

from roundwell.organisations.models import FeedKey, Provider
from tests.support.clients import build_bearer_header

pytestmark = pytest.mark.usefixtures("organisation")


@pytest.fixture
async def key(run_command, anticoagulation_service):
    return (await run_command(f"feed-key create '{anticoagulation_service.name}'")).stdout.strip()


async def post_empty_advice(client, key):
    return await client.post("/feed/advice", json={}, headers=build_bearer_header(key))


async def test_created_provider_is_listed_with_its_settings(run_command, read_table):
    await run_command(
        "provider create Lab --kind anticoagulation --phone '+31 20 555 0102'"
        " --delivery-url https://lab.test/inr --cut-off 9:30"
    )

    assert await read_table("provider list") == [
        ["Lab", "anticoagulation", "+31 20 555 0102", "https://lab.test/inr", "09:30:00"]
    ]


async def test_creation_prints_the_signing_secret(run_command, list_rows):
    result = await run_command("provider create Corner --kind pharmacy")

    [provider] = await list_rows(Provider)
    assert len(provider.signing_secret) == 43
    assert f"Signing secret: {provider.signing_secret}\n" in result.stdout


@pytest.mark.usefixtures("pharmacy")
async def test_update_changes_only_the_given_settings(run_command, read_table):
    await run_command("provider update 'canal pharmacy' --delivery-url https://new.test/in")

    assert await read_table("provider list") == [
        ["Canal Pharmacy", "pharmacy", "+31 20 555 0101", "https://new.test/in", "-"]
    ]


@pytest.mark.usefixtures("pharmacy")
async def test_rotation_replaces_the_signing_secret(run_command, list_rows):
    result = await run_command("provider rotate-secret 'Canal Pharmacy'")

    [provider] = await list_rows(Provider)
    assert provider.signing_secret != "pharmacy-signing-secret"
    assert result.stdout == f"Signing secret: {provider.signing_secret}\n"


async def test_created_key_passes_authentication(anonymous_client, key):
    assert (await post_empty_advice(anonymous_client, key)).status_code == 422


async def test_key_is_not_stored(key, list_rows):
    [feed_key] = await list_rows(FeedKey)

    assert key not in feed_key.model_dump_json()


async def test_revoked_key_is_refused(run_command, read_table, anonymous_client, key):
    [[key_id, *_]] = await read_table("feed-key list 'City Anticoagulation Service'")

    await run_command(f"feed-key revoke {key_id}")

    assert (await post_empty_advice(anonymous_client, key)).status_code == 401


@pytest.mark.usefixtures("pharmacy_client", "key")
async def test_keys_are_listed_for_one_provider(read_table):
    assert len(await read_table("feed-key list 'Canal Pharmacy'")) == 1


@pytest.mark.usefixtures("pharmacy", "other_organisation")
async def test_provider_of_another_organisation_gets_no_key(run_command):
    result = await run_command("feed-key create 'Canal Pharmacy' -o 'Harbour Care'")

    assert result.stderr == "Error: the organisation has no provider named 'Canal Pharmacy'\n"


@pytest.mark.usefixtures("other_organisation_pharmacy_client")
async def test_provider_of_another_organisation_is_not_listed(read_table):
    assert await read_table("provider list") == []


@pytest.mark.usefixtures("key")
async def test_unknown_key_is_refused_while_another_is_valid(anonymous_client):
    assert (await post_empty_advice(anonymous_client, "unknown-key")).status_code == 401
