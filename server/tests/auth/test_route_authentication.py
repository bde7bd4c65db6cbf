import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from roundwell.routes import create_api

PUBLIC_ROUTES = {
    ("GET", "/health"),
    ("GET", "/openapi.json"),
    ("HEAD", "/openapi.json"),
    ("GET", "/auth/configuration"),
    ("POST", "/auth/sign-in"),
    ("POST", "/account-requests"),
}
ROUTES = list(iter_route_contexts(create_api().routes))
HTTP_ROUTES = {(method, route.path) for route in ROUTES for method in route.methods or ()}
PROTECTED_ROUTES = sorted(HTTP_ROUTES - PUBLIC_ROUTES)


async def call_route(client, method, path):
    return await client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))


def test_public_list_names_only_existing_routes():
    assert PUBLIC_ROUTES <= HTTP_ROUTES


def test_live_is_the_only_route_that_is_not_http():
    assert [route.original_route.path for route in ROUTES if not route.methods] == ["/live"]


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
async def test_route_refuses_a_call_without_credentials(anonymous_client, method, path):
    response = await call_route(anonymous_client, method, path)

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


async def test_feed_key_opens_no_user_route(pharmacy_client):
    routes = [route for route in PROTECTED_ROUTES if not route[1].startswith("/feed/")]

    statuses = {(await call_route(pharmacy_client, *route)).status_code for route in routes}

    assert statuses == {401}


async def test_session_token_opens_no_feed(coordinator_client):
    routes = [route for route in PROTECTED_ROUTES if route[1].startswith("/feed/")]

    statuses = {(await call_route(coordinator_client, *route)).status_code for route in routes}

    assert statuses == {401}


async def test_pharmacy_key_is_forbidden_on_the_advice_feed(pharmacy_client):
    response = await pharmacy_client.post("/feed/advice", json={})

    assert (response.status_code, response.json()["code"]) == (403, "forbidden")
