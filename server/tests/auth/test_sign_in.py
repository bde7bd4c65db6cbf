import threading

import httpx
import jwt
import pytest

from roundwell.audit.models import AuditEntry
from roundwell.profiles.service import deactivate_user
from tests.support.clients import build_bearer_header, create_client
from tests.support.identity_provider import NONCE, IdentityProviderServer, generate_signing_key

SIGN_IN_FAILED = {"code": "sign_in_failed", "message": "the ID token was not accepted"}


@pytest.fixture
def provider():
    with IdentityProviderServer() as server:
        threading.Thread(target=server.serve_forever, args=(0.01,)).start()
        yield server
        server.shutdown()


@pytest.fixture
def client(create_configured_app, provider):
    return create_client(create_configured_app(oidc_issuer=provider.issuer))


async def post_id_token(client, id_token):
    return await client.post("/auth/sign-in", json={"idToken": id_token, "nonce": NONCE})


async def test_configuration_names_the_issuer_and_client(anonymous_client):
    response = await anonymous_client.get("/auth/configuration")

    assert response.json() == {"issuer": "https://identity.test", "clientId": "roundwell-app"}


async def test_valid_id_token_gives_a_session_token_for_its_user(client, provider, nurse):
    response = await post_id_token(client, provider.issue_token(nurse.external_subject))

    profile = await client.get("/me", headers=build_bearer_header(response.json()["token"]))
    assert response.json()["expiresAt"] == "2027-01-11T07:15:00Z"
    assert profile.json()["name"] == "Nora Visser"


async def test_sign_in_is_audited(client, provider, nurse, list_rows):
    await post_id_token(client, provider.issue_token(nurse.external_subject))

    entries = await list_rows(AuditEntry)
    assert [(entry.action, entry.user_id) for entry in entries] == [("signed_in", nurse.id)]


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://other.test"},
        {"aud": "other-app"},
        {"aud": "other-app", "azp": "roundwell-app"},
        {"nonce": "other-nonce"},
        {"nonce": "other-nonce", "nonce_supported": False},
        {"nonce": None},
        {"exp": 1_700_000_000},
        {"auth_time": 1_700_000_000},
        {"auth_time": None},
        {"auth_time": ""},
        {"sub": "unknown-subject"},
    ],
    ids=str,
)
async def test_id_token_with_a_wrong_claim_is_refused(client, provider, nurse, claims):
    response = await post_id_token(client, provider.issue_token(nurse.external_subject, **claims))

    assert (response.status_code, response.json()) == (401, SIGN_IN_FAILED)


async def test_id_token_signed_with_another_key_is_refused(client, provider, nurse):
    id_token = provider.issue_token(nurse.external_subject, key=generate_signing_key())

    assert (await post_id_token(client, id_token)).json() == SIGN_IN_FAILED


@pytest.mark.parametrize(("algorithm", "key"), [("none", None), ("HS256", "k" * 32)])
async def test_id_token_without_a_public_key_signature_is_refused(
    client, provider, nurse, algorithm, key
):
    claims = provider.build_claims(nurse.external_subject)
    id_token = jwt.encode(claims, key, algorithm, headers={"kid": "first"})

    assert (await post_id_token(client, id_token)).json() == SIGN_IN_FAILED


@pytest.mark.parametrize(
    "id_token", ["text", "a.b.c", "e30.e30.", "W10.W10.W10", "MQ.e30.", "é.é.é"]
)
async def test_malformed_id_token_is_refused(client, id_token):
    assert (await post_id_token(client, id_token)).json() == SIGN_IN_FAILED


async def test_id_token_is_accepted_once(client, provider, nurse):
    id_token = provider.issue_token(nurse.external_subject)

    responses = [await post_id_token(client, id_token) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 401]


async def test_rotated_provider_key_is_accepted(client, provider, nurse):
    await post_id_token(client, provider.issue_token(nurse.external_subject))
    provider.key = generate_signing_key("second")

    response = await post_id_token(client, provider.issue_token(nurse.external_subject))

    assert response.status_code == 200


async def test_deactivated_user_is_refused(client, provider, nurse, run_service, clock):
    await run_service(deactivate_user, user_id=nurse.id, now=clock.now)

    response = await post_id_token(client, provider.issue_token(nurse.external_subject))

    assert response.json() == SIGN_IN_FAILED


async def test_unreachable_provider_fails_the_sign_in(
    create_configured_app, closed_port, provider, nurse
):
    client = create_client(create_configured_app(oidc_issuer=f"http://127.0.0.1:{closed_port}"))

    response = await post_id_token(client, provider.issue_token(nurse.external_subject))

    assert response.json() == SIGN_IN_FAILED


@pytest.fixture
def create_limited_app(create_configured_app, provider):
    return lambda: create_configured_app(oidc_issuer=provider.issuer, sign_ins_per_minute=1)


async def test_rate_limit_counts_failed_sign_ins_across_apps(create_limited_app, clock):
    await post_id_token(create_client(create_limited_app()), "text")
    clock.advance(seconds=20)

    response = await post_id_token(create_client(create_limited_app()), "text")

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "40"


async def test_rate_limit_resets_after_its_window(create_limited_app, clock):
    client = create_client(create_limited_app())
    await post_id_token(client, "text")
    clock.advance(minutes=1)

    assert (await post_id_token(client, "text")).status_code == 401


async def test_rate_limit_is_per_client_address(create_limited_app):
    app = create_limited_app()
    transport = httpx.ASGITransport(app, client=("192.0.2.7", 1234))
    other_client = httpx.AsyncClient(transport=transport, base_url="http://roundwell.test")
    await post_id_token(create_client(app), "text")

    assert (await post_id_token(other_client, "text")).status_code == 401


async def test_id_token_with_another_valid_signature_is_still_accepted_once(
    client, provider, nurse
):
    claims = provider.build_claims(nurse.external_subject)
    # An elliptic-curve signature is randomized, so the two tokens differ only in it.
    id_tokens = [provider.issue_token(nurse.external_subject, **claims) for _ in range(2)]

    responses = [await post_id_token(client, id_token) for id_token in id_tokens]

    assert [response.status_code for response in responses] == [200, 401]
