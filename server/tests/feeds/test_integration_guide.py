"""Runs the examples of docs/integration.md as a reader would."""

import asyncio
import json
import os
import re
from uuid import uuid4

import pytest

from roundwell.auth.feed_keys import create_feed_key
from tests.support.database import SERVER_DIRECTORY
from tests.support.fhir import CARE_NUMBER_SYSTEM
from tests.support.rounds import build_advice_order, read_json

pytestmark = pytest.mark.usefixtures("anticoagulation_service", "care_number_system")

GUIDE = (SERVER_DIRECTORY.parent / "docs" / "integration.md").read_text(encoding="utf-8")
# Each command is followed by an excerpt of its response.
EXAMPLES = re.findall(r"```sh\n([^`]+)```\n\n```json\n([^`]+)```", GUIDE)
(SIGNATURE_EXAMPLE,) = re.findall(r"```python\n([^`]+)```", GUIDE)


@pytest.fixture
async def measurement_id(create_linked_patient, nurse_client, clock):
    patient = await create_linked_patient(build_advice_order())
    measurement = {"id": str(uuid4()), "patientId": patient["id"], "value": 2.7, "source": "manual"}
    response = await nurse_client.post(
        "/inr", json=measurement | {"measuredAt": clock.now.isoformat()}
    )
    return read_json(response)["id"]


@pytest.fixture
async def environment(
    live_url, session_factory, pharmacy, anticoagulation_service, measurement_id, clock
):
    async with session_factory.begin() as session:
        pharmacy_key, anticoagulation_key = [
            await create_feed_key(session, provider_id=provider.id, now=clock.now)
            for provider in (pharmacy, anticoagulation_service)
        ]
    return {
        "PATH": os.environ["PATH"],
        "BASE_URL": live_url.replace("ws://", "http://").removesuffix("/live"),
        "PHARMACY_KEY": pharmacy_key,
        "ANTICOAGULATION_KEY": anticoagulation_key,
        "CARE_NUMBER_SYSTEM": CARE_NUMBER_SYSTEM,
        "MEASUREMENT_ID": measurement_id,
    }


@pytest.fixture
def is_authentic():
    namespace = {}
    exec(SIGNATURE_EXAMPLE, namespace)
    return namespace["is_authentic"]


@pytest.fixture
async def delivered_request(measurement_id, send_deliveries, provider_endpoints):
    await send_deliveries()
    request = provider_endpoints["anticoagulation"].calls.last.request
    assert json.loads(request.content)["id"] == measurement_id
    return request


async def run_command(command, environment):
    process = await asyncio.create_subprocess_shell(
        command, env=environment, stdout=asyncio.subprocess.PIPE
    )
    output, _ = await process.communicate()
    assert process.returncode == 0, output
    return json.loads(output)


def select_excerpt(response, excerpt):
    """Return the parts of `response` that `excerpt` shows."""
    if isinstance(excerpt, dict):
        return {name: select_excerpt(response[name], value) for name, value in excerpt.items()}
    if isinstance(excerpt, list):
        return [select_excerpt(*pair) for pair in zip(response, excerpt, strict=True)]
    return response


def test_every_curl_command_is_an_example_with_a_response():
    assert len(EXAMPLES) == GUIDE.count("curl ") == 7


async def test_examples_give_their_documented_responses(environment):
    excerpts = [json.loads(excerpt) for _, excerpt in EXAMPLES]

    responses = [await run_command(command, environment) for command, _ in EXAMPLES]

    assert select_excerpt(responses, excerpts) == excerpts


@pytest.mark.parametrize(("added_bytes", "expected"), [(b"", True), (b" ", False)])
def test_signature_example_accepts_only_the_delivered_body(
    is_authentic, delivered_request, anticoagulation_service, clock, added_bytes, expected
):
    body = delivered_request.content + added_bytes
    secret = anticoagulation_service.signing_secret

    assert is_authentic(delivered_request.headers, body, secret, clock.now.timestamp()) is expected
