"""A stop that overtakes the request that it stops."""

import pytest

from roundwell.orders.models import FeedRefusal
from tests.support.fhir import build_request, post_bundle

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
