import asyncio

import pytest

from roundwell.deliveries.models import Delivery
from tests.support.rounds import build_order, get_administration, list_events, read_error


@pytest.fixture
def list_report_kinds(nurse_client):
    async def list_kinds(administration):
        reports = (await get_administration(nurse_client, administration))["reports"]
        return [report["kind"] for report in reports]

    return list_kinds


async def test_second_given_is_told_who_recorded_the_first(
    due_administration, record_action, post_action, checker_client
):
    await record_action(due_administration)

    response = await post_action(due_administration, client=checker_client)

    assert read_error(response) == (409, "already_signed")
    assert response.json()["current"]["actedByName"] == "Nora Visser"


async def test_second_given_is_stored_as_a_possible_double_dose(
    due_administration, record_action, post_action, checker_client, nurse_client
):
    await record_action(due_administration)

    await post_action(due_administration, client=checker_client)

    row = await get_administration(nurse_client, due_administration)
    [report] = row["reports"]
    assert (report["kind"], report["userName"]) == ("possible_double_dose", "Bram de Wit")
    assert row["version"] == 2


async def test_possible_double_dose_is_pushed_to_the_coordinator_only(
    due_administration, record_action, post_action, enable_push, coordinator, checker, list_rows
):
    await enable_push(coordinator)
    await enable_push(checker)
    await record_action(due_administration)

    await post_action(due_administration)

    [push] = await list_rows(Delivery)
    assert (push.subject_id, push.payload["kind"]) == (coordinator.id, "attention_needed")


@pytest.mark.parametrize(
    ("change", "expected_code"),
    [({"dose": 2}, "version_conflict"), ({"status": "stopped"}, "cancelled")],
)
async def test_given_after_an_order_change_is_stored_as_a_conflict(
    due_administration, send_orders, post_action, list_report_kinds, change, expected_code
):
    await send_orders(build_order(**change))

    response = await post_action(due_administration)

    assert read_error(response) == (409, expected_code)
    assert await list_report_kinds(due_administration) == ["conflict"]


async def test_reports_by_two_nurses_are_a_possible_double_dose(
    due_administration, send_orders, post_action, checker_client, list_report_kinds
):
    await send_orders(build_order(status="stopped"))

    await post_action(due_administration)
    await post_action(due_administration, client=checker_client)

    assert await list_report_kinds(due_administration) == ["conflict", "possible_double_dose"]


async def test_refused_not_given_stores_no_report(
    due_administration, record_action, post_action, list_report_kinds
):
    await record_action(due_administration)

    response = await post_action(due_administration, "not_given", reason="refused")

    assert read_error(response) == (409, "already_signed")
    assert await list_report_kinds(due_administration) == []


async def test_report_does_not_block_a_further_given(
    due_administration, send_orders, post_action, checker_client
):
    await send_orders(build_order(dose=2))
    current = (await post_action(due_administration)).json()["current"]

    response = await post_action(current, client=checker_client)

    assert response.status_code == 200


async def test_given_from_an_earlier_team_is_stored_without_showing_the_record(
    due_administration, post_action, coordinator_client, link_patient, list_report_kinds
):
    await coordinator_client.post(f"/patients/{due_administration['patientId']}/unlink")

    response = await post_action(due_administration)

    assert read_error(response) == (409, "patient_unlinked")
    assert "current" not in response.json()
    await link_patient()
    assert await list_report_kinds(due_administration) == ["conflict"]


async def test_two_nurses_at_once_give_one_entry_and_one_report(
    due_administration, post_action, checker_client, nurse_client
):
    responses = await asyncio.gather(
        post_action(due_administration), post_action(due_administration, client=checker_client)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    events = await list_events(nurse_client, due_administration)
    assert [event["kind"] for event in events] == ["given", "reported"]


async def test_given_during_a_dose_change_never_records_the_new_dose(
    due_administration, post_action, send_orders, nurse_client
):
    await asyncio.gather(post_action(due_administration), send_orders(build_order(dose=2)))

    row = await get_administration(nurse_client, due_administration)

    assert (row["status"], row["dose"], len(row["reports"])) in [("given", 1, 0), ("due", 2, 1)]


async def test_two_refused_attempts_by_one_nurse_are_no_double_dose(
    due_administration, send_orders, post_action, list_report_kinds
):
    await send_orders(build_order(status="stopped"))

    await post_action(due_administration)
    await post_action(due_administration)

    assert await list_report_kinds(due_administration) == ["conflict", "conflict"]


async def test_report_from_an_earlier_team_is_stored(
    due_administration, post_action, coordinator_client, link_patient, list_report_kinds
):
    await coordinator_client.post(f"/patients/{due_administration['patientId']}/unlink")

    await post_action(due_administration, "report_given")

    await link_patient()
    assert await list_report_kinds(due_administration) == ["conflict"]
