"""Every operation answers as the OpenAPI document says, whatever a signed-in client sends."""

import os

import httpx
import pytest
from hypothesis import HealthCheck, Phase, given, seed
from hypothesis import settings as hypothesis_settings
from sqlalchemy import event

from tests.support.mutations import build_url, encode_json, mutate_request
from tests.support.openapi import OPERATIONS

EXAMPLE_COUNT = int(os.environ.get("CONTRACT_EXAMPLE_COUNT", "25"))
# These would make the patient or the session unreachable for the requests that follow.
ACCESS_ENDING_PATHS = ("/auth/sign-out", "/patients/{patient_id}/unlink")


def generate_requests(operation, valid_request):
    """Hypothesis only generates, because shrinking would replay requests against changed rows."""
    requests = []

    @seed(operation.name)
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(mutate_request(valid_request, operation.build_request_schema()))
    def collect_request(request):
        requests.append(request)

    collect_request()
    return requests


def encode_body(operation, request):
    if operation.media_type is None:
        return {}
    body = request["body"]
    if isinstance(body, dict) and operation.media_type == "multipart/form-data":
        content = body.get("file")
        return {"files": {"file": content if isinstance(content, bytes) else encode_json(content)}}
    return {"content": encode_json(body), "headers": {"Content-Type": operation.media_type}}


@pytest.fixture
def fuzzed_app(create_configured_app):
    return create_configured_app(sign_ins_per_minute=10**6, account_requests_per_hour=10**6)


@pytest.fixture
def roll_back_requests(fuzzed_app):
    """Lets each request meet the same rows, instead of a conflict with an earlier request."""

    @event.listens_for(fuzzed_app.state.engine.sync_engine, "commit")
    def check_constraints_and_roll_back(connection):
        connection.exec_driver_sql("SET CONSTRAINTS ALL IMMEDIATE")
        connection.exec_driver_sql("ROLLBACK")


@pytest.fixture
def send_request(fuzzed_app, coordinator_client, pharmacy_client, anticoagulation_client):
    transport = httpx.ASGITransport(fuzzed_app, raise_app_exceptions=False)
    client = httpx.AsyncClient(transport=transport, base_url="http://roundwell.test")

    async def send(operation, request):
        caller = coordinator_client
        if operation.path.startswith("/feed/"):
            caller = anticoagulation_client if operation.path == "/feed/advice" else pharmacy_client
        url = build_url(operation.path, request)
        http_request = caller.build_request(
            operation.method, url, **encode_body(operation, request)
        )
        return await client.send(http_request, auth=caller.auth)

    return send


@pytest.fixture
def find_violations(send_request, build_valid_request):
    async def find(operation):
        valid_request = build_valid_request(operation)
        violations = []
        for request in [*generate_requests(operation, valid_request), valid_request]:
            response = await send_request(operation, request)
            if messages := operation.list_violations(response):
                violations.append(f"{operation.name}: {messages} for {request!a}")
        return violations

    return find


@pytest.mark.usefixtures("roll_back_requests")
async def test_unmodified_requests_succeed(send_request, build_valid_request):
    refusals = {}
    for operation in OPERATIONS:
        response = await send_request(operation, build_valid_request(operation))
        if not response.is_success:
            refusals[operation.path] = response.json()

    # A valid ID token needs an identity provider, which the sign-in tests supply.
    assert list(refusals) == ["/auth/sign-in"], refusals


@pytest.mark.usefixtures("roll_back_requests")
async def test_extreme_values_get_documented_responses(find_violations):
    violations = [item for operation in OPERATIONS for item in await find_violations(operation)]

    assert not violations, "\n".join(violations)


async def test_reads_stay_documented_after_extreme_values_were_stored(
    find_violations, send_request, build_valid_request
):
    violations = []
    for operation in OPERATIONS:
        if operation.method != "GET" and operation.path not in ACCESS_ENDING_PATHS:
            violations += await find_violations(operation)

    for operation in OPERATIONS:
        if operation.method == "GET":
            response = await send_request(operation, build_valid_request(operation))
            violations += [f"{operation.name}: {v}" for v in operation.list_violations(response)]

    assert not violations, "\n".join(violations)
