import httpx
import pytest

from roundwell.patients.models import Patient
from tests.support.announcements import (
    create_announcement,
    delete_announcement,
    list_announcements,
    put_announcement,
)
from tests.support.deliveries import list_received_bodies

pytestmark = pytest.mark.usefixtures("anticoagulation_service")


@pytest.fixture
async def shared_announcement(coordinator_client, linked_patient):
    return await create_announcement(coordinator_client, linked_patient, shared=True)


async def get_share_statuses(client, patient):
    [announcement] = await list_announcements(client, patient)
    return {share["providerName"]: share["sendStatus"] for share in announcement["shares"]}


async def test_sharing_is_off_by_default(
    coordinator_client, linked_patient, send_deliveries, provider_endpoints
):
    announcement = await create_announcement(coordinator_client, linked_patient)

    await send_deliveries()

    assert (announcement["shared"], announcement["shares"]) == (False, [])
    assert provider_endpoints.calls.call_count == 0


async def test_pharmacy_receives_the_content(
    shared_announcement, linked_patient, send_deliveries, provider_endpoints
):
    await send_deliveries()

    assert list_received_bodies(provider_endpoints["pharmacy"]) == [
        {
            "id": shared_announcement["id"],
            "version": 1,
            "status": "active",
            "patient": {name: linked_patient[name] for name in ("careNumber", "name", "birthDate")},
            "title": "Swallowing",
            "body": "Give tablets with apple sauce.",
            "priority": "normal",
            "authorName": "Carla Smit",
            "updatedAt": "2027-01-11T07:00:00+00:00",
        }
    ]


async def test_service_is_no_recipient_without_anticoagulation(shared_announcement):
    assert shared_announcement["shares"] == [
        {"providerName": "Canal Pharmacy", "sendStatus": "queued"}
    ]


async def test_status_is_per_provider(
    coordinator_client, anticoagulated_patient, send_deliveries, provider_endpoints
):
    provider_endpoints["pharmacy"].respond(503)
    await create_announcement(coordinator_client, anticoagulated_patient, shared=True)

    await send_deliveries()

    assert await get_share_statuses(coordinator_client, anticoagulated_patient) == {
        "Canal Pharmacy": "failed",
        "City Anticoagulation Service": "sent",
    }


async def test_edit_follows_the_original(
    coordinator_client, shared_announcement, send_deliveries, provider_endpoints
):
    await put_announcement(coordinator_client, shared_announcement, title="Crushing")

    await send_deliveries()

    bodies = list_received_bodies(provider_endpoints["pharmacy"])
    assert [(body["version"], body["title"]) for body in bodies] == [
        (1, "Swallowing"),
        (2, "Crushing"),
    ]


async def test_edit_during_an_outage_shows_as_failed(
    coordinator_client, linked_patient, shared_announcement, send_deliveries, provider_endpoints
):
    provider_endpoints["pharmacy"].respond(503)
    await send_deliveries()
    await put_announcement(coordinator_client, shared_announcement, title="Crushing")

    await send_deliveries()

    statuses = await get_share_statuses(coordinator_client, linked_patient)
    assert statuses == {"Canal Pharmacy": "failed"}


async def test_unsharing_sends_a_withdrawal_without_the_new_text(
    coordinator_client, shared_announcement, send_deliveries, provider_endpoints
):
    await put_announcement(coordinator_client, shared_announcement, shared=False, body="Private")

    await send_deliveries()

    assert list_received_bodies(provider_endpoints["pharmacy"])[1:] == [
        {"id": shared_announcement["id"], "version": 2, "status": "withdrawn"}
    ]


async def test_edit_after_unsharing_sends_nothing(
    coordinator_client, shared_announcement, send_deliveries, provider_endpoints
):
    unshared = await put_announcement(coordinator_client, shared_announcement, shared=False)
    await put_announcement(coordinator_client, unshared.json(), body="Private")

    await send_deliveries()

    bodies = list_received_bodies(provider_endpoints["pharmacy"])
    assert [body["version"] for body in bodies] == [1, 2]


async def test_deletion_sends_a_withdrawal(
    coordinator_client, shared_announcement, send_deliveries, provider_endpoints
):
    await delete_announcement(coordinator_client, shared_announcement)

    await send_deliveries()

    assert list_received_bodies(provider_endpoints["pharmacy"])[1:] == [
        {"id": shared_announcement["id"], "version": 2, "status": "withdrawn"}
    ]


async def test_provider_that_is_no_longer_linked_gets_a_withdrawal_instead_of_the_edit(
    coordinator_client, anticoagulated_patient, session_factory, send_deliveries, provider_endpoints
):
    announcement = await create_announcement(
        coordinator_client, anticoagulated_patient, shared=True
    )
    async with session_factory.begin() as session:
        patient = await session.get_one(Patient, anticoagulated_patient["id"])
        patient.anticoagulant = False

    await put_announcement(coordinator_client, announcement, title="Crushing")
    await send_deliveries()

    bodies = list_received_bodies(provider_endpoints["anticoagulation"])
    assert [body["status"] for body in bodies] == ["active", "withdrawn"]
    statuses = await get_share_statuses(coordinator_client, anticoagulated_patient)
    assert statuses == {"Canal Pharmacy": "sent"}


async def test_edit_stays_queued_when_only_the_original_has_arrived(
    coordinator_client, linked_patient, shared_announcement, send_deliveries, provider_endpoints
):
    statuses = []

    async def record_status(_request):
        statuses.append(await get_share_statuses(coordinator_client, linked_patient))
        return httpx.Response(200)

    provider_endpoints["pharmacy"].side_effect = record_status
    await put_announcement(coordinator_client, shared_announcement, title="Crushing")

    await send_deliveries()

    assert statuses == [{"Canal Pharmacy": "queued"}, {"Canal Pharmacy": "queued"}]


async def test_recipient_of_another_announcement_is_no_earlier_recipient(
    coordinator_client, anticoagulated_patient, send_deliveries, provider_endpoints, linked_patient
):
    await create_announcement(coordinator_client, anticoagulated_patient, shared=True)
    await create_announcement(coordinator_client, linked_patient, shared=True)

    await send_deliveries()

    assert provider_endpoints["anticoagulation"].call_count == 1
