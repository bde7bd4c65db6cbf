"""A stop that overtakes the request that it stops."""

import asyncio
import json

import pytest

from roundwell.auth.dependencies import FeedProvider
from roundwell.feeds.fhir_intake import receive_fhir_message
from roundwell.orders.models import FeedRefusal
from tests.support.clock import TIME_ZONE
from tests.support.database import wait_until_blocked_or_done
from tests.support.fhir import (
    CARE_NUMBER_SYSTEM,
    build_allergy,
    build_bundle,
    build_patient,
    build_request,
    post_bundle,
)

pytestmark = pytest.mark.usefixtures("care_number_system")


def build_version(status, local_time):
    return build_request(status=status, meta={"lastUpdated": f"2027-01-11T{local_time}:00+01:00"})


@pytest.mark.parametrize(
    "stops",
    [
        [build_version("stopped", "07:30")],
        [build_request(status="stopped")],
        [build_version("stopped", "07:30"), build_version("on-hold", "06:00")],
        [build_version("on-hold", "06:00"), build_version("stopped", "07:30")],
    ],
    ids=["dated", "undated", "followed by an older stop", "after an older stop"],
)
async def test_delayed_version_of_a_stopped_request_creates_no_order(
    pharmacy_client, list_orders, stops
):
    for stop in stops:
        await post_bundle(pharmacy_client, stop)

    response = await post_bundle(pharmacy_client, build_version("active", "07:00"))

    assert (response.status_code, await list_orders()) == (200, [])


async def test_version_issued_after_the_stop_creates_its_order(pharmacy_client, list_orders):
    await post_bundle(pharmacy_client, build_version("on-hold", "07:00"))

    await post_bundle(pharmacy_client, build_version("active", "07:30"))

    assert await list_orders() == [("rx-1#1", ["08:00"], "active")]


async def test_stop_holds_back_no_other_request(pharmacy_client, list_orders):
    await post_bundle(pharmacy_client, build_version("stopped", "07:30"))

    await post_bundle(pharmacy_client, build_version("active", "07:00") | {"id": "rx-2"})

    assert await list_orders() == [("rx-2#1", ["08:00"], "active")]


@pytest.mark.parametrize(
    ("version", "expected"),
    [(build_version("stopped", "07:45"), True), (build_version("active", "07:00"), False)],
    ids=["later stop", "delayed version"],
)
async def test_only_a_later_version_resolves_a_refusal(
    pharmacy_client, list_rows, version, expected
):
    await post_bundle(pharmacy_client, build_version("stopped", "07:30"))
    await post_bundle(pharmacy_client, build_version("draft", "07:40"))

    await post_bundle(pharmacy_client, version)

    [refusal] = await list_rows(FeedRefusal)
    assert (refusal.resolved_at is not None) == expected


async def test_stop_with_an_overlong_id_is_refused(pharmacy_client):
    response = await post_bundle(pharmacy_client, build_request(status="stopped", id="x" * 191))

    assert response.json()["issue"][0]["expression"] == ["Bundle.entry[1].resource.id"]


async def post_without_patient(client, request, care_number="C1001"):
    subject = {"identifier": {"system": CARE_NUMBER_SYSTEM, "value": care_number}}
    return await client.post("/feed/fhir", json=request | {"subject": subject})


async def test_stop_that_overtakes_the_first_message_about_a_patient_holds_it_back(
    pharmacy_client, list_orders
):
    response = await post_without_patient(pharmacy_client, build_version("stopped", "07:30"))

    await post_bundle(pharmacy_client, build_version("active", "07:00"))

    assert (response.status_code, await list_orders()) == (200, [])


async def test_older_stop_for_an_unknown_patient_leaves_the_later_one(pharmacy_client, list_orders):
    await post_without_patient(pharmacy_client, build_version("stopped", "07:30"))
    await post_without_patient(pharmacy_client, build_version("on-hold", "06:00"))

    await post_bundle(pharmacy_client, build_version("active", "07:00"))

    assert await list_orders() == []


async def test_stop_during_the_first_message_about_a_patient_stops_its_order(
    pharmacy_client, pharmacy, session_factory, list_orders, clock
):
    provider = FeedProvider(pharmacy.id, pharmacy.name, pharmacy.organisation_id, TIME_ZONE)
    bundle = build_bundle(build_patient(), build_version("active", "07:00"))
    stop = build_version("stopped", "07:30")

    async with session_factory.begin() as session:
        body = json.dumps(bundle).encode()
        await receive_fhir_message(session, pharmacy=provider, body=body, now=clock.now)
        stopping = asyncio.create_task(post_without_patient(pharmacy_client, stop))
        await wait_until_blocked_or_done(session, stopping)
    await stopping

    assert await list_orders() == [("rx-1#1", ["08:00"], "stopped")]


async def test_stop_of_a_stored_request_under_a_mistyped_care_number_is_refused(pharmacy_client):
    await post_bundle(pharmacy_client, build_version("active", "07:00"))

    response = await post_without_patient(
        pharmacy_client, build_version("stopped", "07:30"), care_number="C1010"
    )

    assert response.json()["issue"][0]["expression"] == ["MedicationRequest.subject"]


async def test_stop_from_the_future_for_an_unknown_patient_is_refused(pharmacy_client):
    response = await post_without_patient(pharmacy_client, build_version("stopped", "08:03"))

    assert response.json()["issue"][0]["expression"] == ["MedicationRequest.meta.lastUpdated"]


async def test_allergy_beside_a_stop_for_an_unknown_patient_is_not_dropped(pharmacy_client):
    subject = {"identifier": {"system": CARE_NUMBER_SYSTEM, "value": "C1001"}}
    bundle = build_bundle(
        build_request(status="stopped", subject=subject), build_allergy("Latex", patient=subject)
    )

    response = await pharmacy_client.post("/feed/fhir", json=bundle)

    assert response.json()["issue"][0]["expression"] == ["Bundle.entry[0].resource.subject"]


async def test_stop_holds_back_no_request_of_another_pharmacy(
    pharmacy_client, other_organisation_pharmacy_client, list_orders
):
    await post_bundle(other_organisation_pharmacy_client, build_version("stopped", "07:30"))

    await post_bundle(pharmacy_client, build_version("active", "07:00"))

    assert await list_orders() == [("rx-1#1", ["08:00"], "active")]


async def test_repeat_of_the_stored_version_leaves_the_refusal_of_a_later_one(
    pharmacy_client, list_rows
):
    await post_bundle(pharmacy_client, build_version("active", "07:00"))
    await post_bundle(pharmacy_client, build_version("draft", "07:40"))

    await post_bundle(pharmacy_client, build_version("active", "07:00"))

    assert [refusal.resolved_at for refusal in await list_rows(FeedRefusal)] == [None]
