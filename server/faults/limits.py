"""The run that sends requests at and past each limit to an API process with a memory cap."""

import asyncio
import json
import resource
from collections.abc import AsyncIterator
from dataclasses import dataclass
from io import BytesIO
from typing import Any

import httpx
from PIL import Image

from faults.runtime import Report
from faults.stack import ACCOUNT_REQUESTS_PER_HOUR, Stack, build_headers
from faults.workload import build_account_request, build_order_message, create_patient

MEGABYTE = 1024 * 1024
# What the deployment manual asks for. Decoding the largest allowed WebP takes about half of it.
MEMORY_CAP_MEGABYTES = 1024
# Processor time, so that other load on the machine can't fail the run.
MAX_REFUSAL_CPU_SECONDS = 1
CONCURRENT_REQUEST_COUNT = 8
JSON_HEADERS = {"Content-Type": "application/json"}


@dataclass(frozen=True)
class Case:
    name: str
    path: str
    expected_status: int
    expected_text: str
    # Keyword arguments of `httpx.AsyncClient.post`.
    content: dict[str, Any]


class ChunkedBody:
    """Has no Content-Length, and can be sent more than once."""

    async def __aiter__(self) -> AsyncIterator[bytes]:
        for _ in range(20):
            yield b" " * MEGABYTE


def encode_image(side: int, image_format: str, mode: str) -> dict[str, Any]:
    output = BytesIO()
    Image.new(mode, (side, side)).save(output, format=image_format)
    return {"files": {"file": output.getvalue()}}


def encode_json(document: object) -> dict[str, Any]:
    return {"content": json.dumps(document, separators=(",", ":"))}


def build_cases(stack: Stack, photo_path: str) -> list[Case]:
    message = build_order_message(stack, 0, 201)
    times = [f"{hour:02}:{minute}" for hour in range(24) for minute in ("00", "30")]
    busy_orders = [message["orders"][0] | {"schedule": times[:25]}]
    unknown_fields = dict.fromkeys(range(90_000), 0)
    fhir_request = {
        "resourceType": "MedicationRequest",
        "id": "rx-1",
        "status": "active",
        "intent": "order",
        "note": [1] * 400_000,
    }
    feed = "/feed/orders"
    return [
        Case("20 MB of JSON", "/inr", 413, "1 MB", {"content": b" " * 20 * MEGABYTE}),
        Case("20 MB, chunked", "/inr", 413, "1 MB", {"content": ChunkedBody()}),
        Case("1,000,000 levels", "/inr", 422, "64 levels", {"content": b"[" * 1_000_000}),
        Case("90,000 unknown fields", "/inr", 422, "100 fields", encode_json(unknown_fields)),
        Case("90,000 unknown feed fields", feed, 422, "100 fields", encode_json(unknown_fields)),
        Case("400,000 invalid FHIR notes", "/feed/fhir", 422, "note", encode_json(fhir_request)),
        Case("201 orders", feed, 422, "200", encode_json(message)),
        Case("300,000 orders", feed, 422, "200", encode_json(message | {"orders": [{}] * 300_000})),
        Case("25 times", feed, 422, "24", encode_json(message | {"orders": busy_orders})),
        Case("20 MB photo", photo_path, 413, "5 MB", {"files": {"file": bytes(20 * MEGABYTE)}}),
        Case(
            "5 MB + 1 byte photo",
            photo_path,
            413,
            "5 MB",
            {"files": {"file": bytes(5 * MEGABYTE + 1)}},
        ),
        Case("26 megapixels", photo_path, 422, "pixels", encode_image(5_100, "PNG", "1")),
        Case("100 megapixels", photo_path, 422, "pixels", encode_image(10_000, "PNG", "1")),
        Case("400 megapixels", photo_path, 422, "pixels", encode_image(20_000, "PNG", "1")),
        Case("25 megapixels, JPEG", photo_path, 200, "id", encode_image(5_000, "JPEG", "RGB")),
        Case("25 megapixels, PNG", photo_path, 200, "id", encode_image(5_000, "PNG", "RGBA")),
        Case("25 megapixels, WebP", photo_path, 200, "id", encode_image(5_000, "WEBP", "RGBA")),
    ]


async def send_case(stack: Stack, case: Case) -> httpx.Response:
    is_feed = case.path.startswith("/feed/")
    headers = build_headers(stack.accounts.pharmacy_key if is_feed else stack.accounts.nurse_token)
    headers |= {} if "files" in case.content else JSON_HEADERS
    return await stack.client.post(case.path, headers=headers, **case.content)


def describe_response(response: httpx.Response) -> str:
    return f"{response.status_code} in {response.elapsed.total_seconds() * 1000:.0f} ms"


async def check_case(stack: Stack, case: Case, report: Report) -> None:
    """Time one request; then send several at once, which is what tests the memory cap."""
    [api] = stack.processes
    start_cpu_seconds = api.read_cpu_seconds()
    responses = [await send_case(stack, case)]
    cpu_seconds = api.read_cpu_seconds() - start_cpu_seconds
    responses += await asyncio.gather(
        *(send_case(stack, case) for _ in range(CONCURRENT_REQUEST_COUNT))
    )
    report.figures[case.name] = (
        f"{describe_response(responses[0])}, {cpu_seconds * 1000:.0f} ms of CPU, "
        f"peak {api.read_peak_megabytes()} MB"
    )
    answers = {(item.status_code, case.expected_text in item.text) for item in responses}
    report.check_equal(
        f"{case.name} (status, names the limit)", answers, {(case.expected_status, True)}
    )
    if case.expected_status != httpx.codes.OK and cpu_seconds > MAX_REFUSAL_CPU_SECONDS:
        report.violations.append(f"{case.name}: took more than {MAX_REFUSAL_CPU_SECONDS} s of CPU")


async def check_rate_limit(stack: Stack, case: Case, limit: int, report: Report) -> None:
    # More than twice the limit, because the requests can fall into two windows.
    responses = [await send_case(stack, case) for _ in range(2 * limit + 1)]
    refusals = [item for item in responses if item.status_code == case.expected_status]
    first_refusal = refusals[0]
    report.figures[case.name] = (
        f"{describe_response(first_refusal)}, after {responses.index(first_refusal)} requests"
    )
    report.check_equal(
        f"{case.name} names the limit", case.expected_text in first_refusal.text, True
    )
    report.check_equal(f"{case.name} allows {limit}", responses.index(first_refusal) >= limit, True)


async def exceed_limits(stack: Stack, report: Report) -> None:
    api = await stack.start_api()
    cap = MEMORY_CAP_MEGABYTES * MEGABYTE
    resource.prlimit(api.process.pid, resource.RLIMIT_DATA, (cap, cap))
    dose, *_ = await create_patient(stack, 0)
    report.figures["memory"] = f"cap {MEMORY_CAP_MEGABYTES} MB, idle {api.read_peak_megabytes()} MB"

    sign_in = encode_json({"idToken": "malformed", "nonce": "nonce"})
    form = encode_json(build_account_request(stack).body)
    for limit, case in (
        (120, Case("sign-in rate", "/auth/sign-in", 429, "at most 120", sign_in)),
        (
            ACCOUNT_REQUESTS_PER_HOUR,
            Case("account request rate", "/account-requests", 429, "at most 100", form),
        ),
    ):
        await check_rate_limit(stack, case, limit, report)
    for case in build_cases(stack, f"/administrations/{dose['id']}/photos"):
        await check_case(stack, case, report)
    report.check_equal("GET /health", (await stack.client.get("/health")).status_code, 200)
