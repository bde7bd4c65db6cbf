import pytest

from roundwell.audit.models import AuditEntry
from roundwell.profiles.service import deactivate_user
from tests.support.announcements import (
    create_announcement,
    delete_announcement,
    list_announcements,
    post_announcement,
    post_read_mark,
    put_announcement,
)
from tests.support.rounds import read_error


@pytest.fixture
async def announcement(coordinator_client, linked_patient):
    return await create_announcement(coordinator_client, linked_patient)


@pytest.mark.usefixtures("announcement")
async def test_new_announcement_is_unread_for_the_team(nurse_client, linked_patient):
    [listed] = await list_announcements(nurse_client, linked_patient)

    assert (listed["title"], listed["authorName"]) == ("Swallowing", "Carla Smit")
    assert listed["isRead"] is False


async def test_new_announcement_is_read_for_its_author(announcement):
    assert announcement["isRead"] is True


async def test_list_is_newest_first(coordinator_client, linked_patient, clock):
    await create_announcement(coordinator_client, linked_patient, title="First")
    clock.advance(minutes=1)
    await create_announcement(coordinator_client, linked_patient, title="Second")

    announcements = await list_announcements(coordinator_client, linked_patient)

    assert [item["title"] for item in announcements] == ["Second", "First"]


async def test_nurse_cannot_create(nurse_client, linked_patient):
    assert (await post_announcement(nurse_client, linked_patient)).status_code == 403


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"title": "é" * 80, "body": "é" * 2000}, 200),
        ({"title": "x" * 81}, 422),
        ({"body": "x" * 2001}, 422),
        ({"title": "  "}, 422),
    ],
)
async def test_text_length_limits(coordinator_client, linked_patient, fields, expected_status):
    response = await post_announcement(coordinator_client, linked_patient, **fields)

    assert response.status_code == expected_status


async def test_replay_creates_no_second_one(coordinator_client, linked_patient, announcement):
    await create_announcement(coordinator_client, linked_patient, id=announcement["id"])

    assert await list_announcements(coordinator_client, linked_patient) == [announcement]


async def test_id_of_another_patient_is_refused(
    coordinator_client, anticoagulated_patient, announcement
):
    response = await post_announcement(
        coordinator_client, anticoagulated_patient, id=announcement["id"]
    )

    assert read_error(response) == (409, "id_already_used")


async def test_read_mark_is_per_user(nurse_client, checker_client, linked_patient, announcement):
    await post_read_mark(nurse_client, announcement)

    assert (await list_announcements(nurse_client, linked_patient))[0]["isRead"] is True
    assert (await list_announcements(checker_client, linked_patient))[0]["isRead"] is False


@pytest.mark.usefixtures("checker", "other_team_user")
async def test_counts_cover_each_teammate_once_without_the_author(
    nurse_client, coordinator_client, linked_patient, announcement
):
    await post_read_mark(nurse_client, announcement)
    await post_read_mark(nurse_client, announcement)
    await post_read_mark(coordinator_client, announcement)

    [listed] = await list_announcements(coordinator_client, linked_patient)

    assert (listed["readCount"], listed["teammateCount"]) == (1, 2)


async def test_edit_makes_it_unread_again(
    nurse_client, coordinator_client, linked_patient, announcement
):
    await post_read_mark(nurse_client, announcement)

    await put_announcement(coordinator_client, announcement, body="Crush the tablets.")

    [listed] = await list_announcements(nurse_client, linked_patient)
    assert (listed["body"], listed["version"]) == ("Crush the tablets.", 2)
    assert (listed["isRead"], listed["readCount"]) == (False, 0)


async def test_edit_without_a_difference_keeps_the_version(coordinator_client, announcement):
    assert (await put_announcement(coordinator_client, announcement)).json()["version"] == 1


async def test_queued_mark_of_an_earlier_version_leaves_it_unread(
    nurse_client, coordinator_client, linked_patient, announcement
):
    await put_announcement(coordinator_client, announcement, body="Crush the tablets.")

    await post_read_mark(nurse_client, announcement, version=1)

    assert (await list_announcements(nurse_client, linked_patient))[0]["isRead"] is False


async def test_mark_of_an_earlier_version_keeps_a_later_mark(
    nurse_client, coordinator_client, linked_patient, announcement
):
    await put_announcement(coordinator_client, announcement, body="Crush the tablets.")
    await post_read_mark(nurse_client, announcement, version=2)

    await post_read_mark(nurse_client, announcement, version=1)

    assert (await list_announcements(nurse_client, linked_patient))[0]["isRead"] is True


async def test_mark_of_a_future_version_is_refused(nurse_client, announcement):
    assert (await post_read_mark(nurse_client, announcement, version=2)).status_code == 422


async def test_deletion_removes_it_from_the_list(coordinator_client, linked_patient, announcement):
    await delete_announcement(coordinator_client, announcement)

    assert await list_announcements(coordinator_client, linked_patient) == []


async def test_deletion_is_idempotent(coordinator_client, announcement):
    await delete_announcement(coordinator_client, announcement)

    assert (await delete_announcement(coordinator_client, announcement)).status_code == 204


async def test_deleted_announcement_accepts_a_mark(nurse_client, coordinator_client, announcement):
    await delete_announcement(coordinator_client, announcement)

    assert (await post_read_mark(nurse_client, announcement)).status_code == 200


async def test_deleted_announcement_cannot_be_edited(coordinator_client, announcement):
    await delete_announcement(coordinator_client, announcement)

    assert (await put_announcement(coordinator_client, announcement)).status_code == 404


@pytest.mark.parametrize("change", [put_announcement, delete_announcement])
async def test_other_coordinator_cannot_change_it(
    create_user, create_user_client, team, announcement, change
):
    client = await create_user_client(await create_user("Anna Dekker", team, is_coordinator=True))

    assert (await change(client, announcement)).status_code == 403


async def test_important_announcement_is_pushed_to_the_rest_of_the_team(
    coordinator_client,
    linked_patient,
    nurse,
    coordinator,
    other_team_user,
    enable_push,
    list_pushes,
):
    await enable_push(nurse)
    await enable_push(coordinator)
    await enable_push(other_team_user)

    await create_announcement(coordinator_client, linked_patient, priority="important")

    expected_data = {
        "kind": "announcement_posted",
        "patientId": linked_patient["id"],
        "administrationId": None,
    }
    assert await list_pushes() == [("Nora Visser", expected_data)]


async def test_normal_announcement_is_not_pushed(
    coordinator_client, linked_patient, nurse, enable_push, list_pushes
):
    await enable_push(nurse)

    await create_announcement(coordinator_client, linked_patient)

    assert await list_pushes() == []


async def test_audit_trail_keeps_each_version(coordinator_client, announcement, list_rows):
    await put_announcement(coordinator_client, announcement, body="Crush.")
    await delete_announcement(coordinator_client, announcement)

    entries = await list_rows(AuditEntry, AuditEntry.subject_id == announcement["id"])

    assert {entry.action: entry.detail for entry in entries} == {
        "announcement_created": "version 1, normal, not shared: Swallowing: "
        "Give tablets with apple sauce.",
        "announcement_updated": "version 2, normal, not shared: Swallowing: Crush.",
        "announcement_deleted": "version 3, normal, not shared: Swallowing: Crush.",
    }


async def test_outsider_cannot_create(outsider_client, linked_patient):
    assert (await post_announcement(outsider_client, linked_patient)).status_code == 404


async def test_outsider_cannot_list(outsider_client, linked_patient):
    response = await outsider_client.get(f"/patients/{linked_patient['id']}/announcements")

    assert response.status_code == 404


@pytest.mark.parametrize("change", [put_announcement, delete_announcement, post_read_mark])
async def test_outsider_cannot_change_it(outsider_client, announcement, change):
    assert (await change(outsider_client, announcement)).status_code == 404


async def test_deletion_of_an_important_announcement_is_not_pushed(
    coordinator_client, linked_patient, nurse, enable_push, list_pushes
):
    important = await create_announcement(coordinator_client, linked_patient, priority="important")
    await enable_push(nurse)

    await delete_announcement(coordinator_client, important)

    assert await list_pushes() == []


@pytest.mark.usefixtures("announcement", "checker")
async def test_deactivated_user_is_no_teammate(
    coordinator_client, linked_patient, nurse, run_service, clock
):
    await run_service(deactivate_user, user_id=nurse.id, now=clock.now)

    [listed] = await list_announcements(coordinator_client, linked_patient)

    assert listed["teammateCount"] == 1


async def test_token_registered_during_a_deactivation_gets_no_push(
    coordinator_client, linked_patient, nurse, run_service, enable_push, list_pushes, clock
):
    await run_service(deactivate_user, user_id=nurse.id, now=clock.now)
    await enable_push(nurse)

    await create_announcement(coordinator_client, linked_patient, priority="important")

    assert await list_pushes() == []


async def test_read_mark_is_per_announcement(
    nurse_client, coordinator_client, linked_patient, announcement
):
    await create_announcement(coordinator_client, linked_patient, title="Second")

    await post_read_mark(nurse_client, announcement)

    announcements = await list_announcements(nurse_client, linked_patient)
    assert [item["title"] for item in announcements if not item["isRead"]] == ["Second"]


@pytest.mark.usefixtures("announcement")
async def test_list_holds_no_announcement_of_another_patient(nurse_client, anticoagulated_patient):
    assert await list_announcements(nurse_client, anticoagulated_patient) == []
