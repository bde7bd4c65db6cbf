import pytest
from pydantic import SecretStr

from roundwell.auth.tokens import encode_session_token
from tests.support.clients import build_bearer_header


@pytest.fixture
def token(nurse_client):
    return nurse_client.auth.create_token()


@pytest.fixture
def get_profile_status(anonymous_client):
    async def get_status(token):
        return (await anonymous_client.get("/me", headers=build_bearer_header(token))).status_code

    return get_status


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(899, 200), (900, 401)])
async def test_token_lasts_fifteen_minutes(
    get_profile_status, token, clock, elapsed_seconds, expected_status
):
    clock.advance(seconds=elapsed_seconds)

    assert await get_profile_status(token) == expected_status


async def test_renewed_token_outlasts_the_first(anonymous_client, get_profile_status, token, clock):
    clock.advance(minutes=14)
    renewal = await anonymous_client.post("/auth/renew", headers=build_bearer_header(token))
    clock.advance(minutes=14)

    assert renewal.json()["expiresAt"] == "2027-01-11T07:29:00Z"
    assert await get_profile_status(renewal.json()["token"]) == 200


async def test_expired_token_is_not_renewed(anonymous_client, token, clock):
    clock.advance(minutes=15)

    response = await anonymous_client.post("/auth/renew", headers=build_bearer_header(token))

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


async def test_token_signed_with_another_secret_is_refused(get_profile_status, nurse_client, clock):
    forged = encode_session_token(
        session_id=nurse_client.auth.session_id, secret=SecretStr("x" * 32), now=clock.now
    )

    assert await get_profile_status(forged.token) == 401


async def test_sign_out_revokes_every_token_of_the_session(get_profile_status, nurse_client, token):
    await nurse_client.post("/auth/sign-out")

    assert await get_profile_status(token) == 401


async def test_sign_out_leaves_the_session_on_another_phone(
    nurse_client, nurse, create_user_client
):
    second_client = await create_user_client(nurse)

    await nurse_client.post("/auth/sign-out")

    assert (await second_client.get("/me")).status_code == 200
