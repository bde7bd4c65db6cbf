import asyncio

import pytest

from roundwell.audit.models import AuditEntry
from tests.support.double_checks import (
    list_check_statuses,
    post_decision,
    post_withdrawal,
    request_check,
)
from tests.support.rounds import (
    build_as_needed_order,
    build_order,
    get_administration,
    get_snapshot,
    list_administrations,
    read_error,
    read_invalid_fields,
    read_json,
)


async def test_approval_is_valid_for_60_minutes(checker_client, pending_check, clock):
    clock.advance(minutes=5)

    check = (await post_decision(checker_client, pending_check)).json()

    assert check["status"] == "approved"
    assert check["decidedAt"] == "2027-01-11T07:05:00Z"
    assert check["approvalExpiresAt"] == "2027-01-11T08:05:00Z"


async def test_approval_lets_requester_sign_the_version_from_before_the_check(
    checker_client, high_risk_dose, pending_check, post_action
):
    await post_decision(checker_client, pending_check)

    response = await post_action(high_risk_dose, "given")

    assert response.json()["status"] == "given"
    assert response.json()["doubleCheckId"] == pending_check["id"]


async def test_rejection_leaves_the_dose_due(checker_client, high_risk_dose, pending_check):
    await post_decision(checker_client, pending_check, "rejected", note="Wrong strength")

    administration = (await checker_client.get(f"/administrations/{high_risk_dose['id']}")).json()

    assert administration["status"] == "due"
    assert administration["doubleChecks"][0]["status"] == "rejected"
    assert administration["doubleChecks"][0]["note"] == "Wrong strength"


@pytest.mark.parametrize("note", [None, "", " \n"])
async def test_rejection_requires_a_note(checker_client, pending_check, note):
    response = await post_decision(checker_client, pending_check, "rejected", note=note)

    assert read_invalid_fields(response) == ["note"]


async def test_rejection_voids_the_earlier_approval_of_the_requester(
    nurse_client, checker_client, coordinator_client, high_risk_dose, coordinator, checker, clock
):
    await post_decision(checker_client, await request_check(nurse_client, high_risk_dose, checker))
    clock.advance(minutes=1)
    second_check = await request_check(nurse_client, high_risk_dose, coordinator)

    await post_decision(coordinator_client, second_check, "rejected", note="Wrong strength")

    assert await list_check_statuses(nurse_client, high_risk_dose) == ["voided", "rejected"]


async def test_decision_is_accepted_at_29_59(checker_client, pending_check, clock):
    clock.advance(minutes=29, seconds=59)

    response = await post_decision(checker_client, pending_check)

    assert response.json()["status"] == "approved"


async def test_decision_is_refused_at_30_00(checker_client, pending_check, clock):
    clock.advance(minutes=30)

    response = await post_decision(checker_client, pending_check)

    assert read_error(response) == (409, "check_expired")


async def test_requester_cannot_decide(nurse_client, pending_check):
    assert (await post_decision(nurse_client, pending_check)).status_code == 403


async def test_other_teammate_cannot_decide(coordinator_client, pending_check):
    assert (await post_decision(coordinator_client, pending_check)).status_code == 403


async def test_repeated_approval_returns_the_first_result(checker_client, pending_check, clock):
    first = await post_decision(checker_client, pending_check)
    clock.advance(minutes=40)

    second = await post_decision(checker_client, pending_check)

    assert second.json() == first.json()


async def test_decision_cannot_be_reversed(checker_client, pending_check):
    await post_decision(checker_client, pending_check, "rejected", note="Wrong strength")

    response = await post_decision(checker_client, pending_check)

    assert read_error(response) == (409, "check_not_pending")


async def test_decision_is_refused_after_the_order_stopped(
    checker_client, pending_check, stop_high_risk_order
):
    await stop_high_risk_order()

    response = await post_decision(checker_client, pending_check)

    assert read_error(response) == (409, "check_not_pending")


async def test_only_one_of_concurrent_decision_and_withdrawal_succeeds(
    nurse_client, checker_client, pending_check
):
    responses = await asyncio.gather(
        post_decision(checker_client, pending_check), post_withdrawal(nurse_client, pending_check)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_repeated_decision_pushes_once_to_the_requester(
    checker_client, high_risk_dose, pending_check, nurse, enable_push, list_pushes
):
    await enable_push(nurse)

    await post_decision(checker_client, pending_check)
    await post_decision(checker_client, pending_check)

    expected_data = {
        "kind": "check_decided",
        "patientId": high_risk_dose["patientId"],
        "administrationId": high_risk_dose["id"],
    }
    assert await list_pushes() == [("Nora Visser", expected_data)]


async def test_decision_is_audited(checker_client, pending_check, checker, list_rows):
    await post_decision(checker_client, pending_check, "rejected", note="Wrong strength")

    [entry] = await list_rows(AuditEntry, AuditEntry.action == "check_decided")

    assert (entry.user_id, entry.detail) == (checker.id, "rejected: Wrong strength")


async def test_checker_cannot_withdraw(checker_client, pending_check):
    assert (await post_withdrawal(checker_client, pending_check)).status_code == 403


async def test_withdrawal_is_idempotent(nurse_client, pending_check):
    await post_withdrawal(nurse_client, pending_check)

    response = await post_withdrawal(nurse_client, pending_check)

    assert (response.status_code, response.json()["status"]) == (200, "withdrawn")


async def test_withdrawal_is_audited(nurse_client, pending_check, nurse, list_rows):
    await post_withdrawal(nurse_client, pending_check)

    [entry] = await list_rows(AuditEntry, AuditEntry.action == "check_withdrawn")

    assert entry.user_id == nurse.id


async def test_going_off_duty_keeps_approval(
    nurse_client, checker_client, high_risk_dose, pending_check
):
    await post_decision(checker_client, pending_check)

    await checker_client.patch("/me", json={"onDuty": False})

    assert await list_check_statuses(nurse_client, high_risk_dose) == ["approved"]


async def test_inbox_lists_only_checks_addressed_to_the_user(
    nurse_client, checker_client, pending_check
):
    assert (await checker_client.get("/double-checks")).json() == [pending_check]
    assert (await nurse_client.get("/double-checks")).json() == []


@pytest.mark.usefixtures("pending_check")
async def test_inbox_shows_check_as_expired_after_31_minutes(checker_client, clock):
    clock.advance(minutes=31)

    [check] = (await checker_client.get("/double-checks")).json()

    assert check["status"] == "expired"


@pytest.mark.usefixtures("pending_check")
async def test_inbox_keeps_a_check_for_24_hours(checker_client, clock):
    clock.advance(hours=24)

    assert len((await checker_client.get("/double-checks")).json()) == 1


@pytest.mark.usefixtures("pending_check")
async def test_inbox_omits_checks_older_than_24_hours(checker_client, clock):
    clock.advance(hours=24, seconds=1)

    assert (await checker_client.get("/double-checks")).json() == []


@pytest.mark.usefixtures("pending_check")
async def test_inbox_omits_unlinked_patient(checker_client, coordinator_client, high_risk_dose):
    await coordinator_client.post(f"/patients/{high_risk_dose['patientId']}/unlink")

    assert (await checker_client.get("/double-checks")).json() == []


async def test_outsider_cannot_decide(outsider_client, pending_check):
    assert (await post_decision(outsider_client, pending_check)).status_code == 404


async def test_outsider_cannot_withdraw(outsider_client, pending_check):
    assert (await post_withdrawal(outsider_client, pending_check)).status_code == 404


async def test_rejection_keeps_the_approval_of_another_requester(
    nurse_client, checker_client, coordinator_client, high_risk_dose, pending_check, checker, clock
):
    await post_decision(checker_client, pending_check)
    clock.advance(minutes=1)
    second_check = await request_check(coordinator_client, high_risk_dose, checker)

    await post_decision(checker_client, second_check, "rejected", note="Wrong strength")

    assert await list_check_statuses(nurse_client, high_risk_dose) == ["approved", "rejected"]


async def test_rejection_keeps_the_approval_of_another_dose(
    nurse_client, checker_client, pending_check, create_administration, obtain_approval
):
    other_dose = await create_administration(highRisk=True)
    await obtain_approval(other_dose)

    await post_decision(checker_client, pending_check, "rejected", note="Wrong strength")

    assert await list_check_statuses(nurse_client, other_dose) == ["approved"]


async def test_decision_is_refused_once_the_prepared_dose_has_lapsed(
    create_linked_patient, post_as_needed_dose, nurse_client, checker_client, checker, clock
):
    patient = await create_linked_patient(build_as_needed_order() | {"highRisk": True})
    [order] = (await get_snapshot(nurse_client, patient))["orders"]
    prepared = read_json(await post_as_needed_dose(order["id"]))
    clock.advance(minutes=110)
    check = await request_check(nurse_client, prepared, checker)
    clock.advance(minutes=10)

    assert read_error(await post_decision(checker_client, check)) == (409, "cancelled")


async def test_team_with_a_check_of_its_own_cannot_decide_that_of_another(
    other_team_client, other_team_patient, other_team, send_orders, create_user, pending_check
):
    await send_orders(
        build_order(pharmacyRef="RX-4", highRisk=True), careNumber=other_team_patient["careNumber"]
    )
    [own_dose] = await list_administrations(other_team_client, other_team_patient)
    await request_check(other_team_client, own_dose, await create_user("Anna Dekker", other_team))

    response = await post_decision(other_team_client, pending_check)

    assert response.status_code == 404


async def test_rejection_is_kept_when_the_dose_is_signed(
    checker_client, high_risk_dose, pending_check, record_action
):
    await post_decision(checker_client, pending_check, "rejected", note="Wrong strength")

    await record_action(high_risk_dose, "not_given", reason="refused")

    assert await list_check_statuses(checker_client, high_risk_dose) == ["rejected"]


@pytest.mark.usefixtures("pending_check")
async def test_going_off_duty_keeps_the_expiry_time_of_an_expired_check(
    checker_client, high_risk_dose, clock
):
    clock.advance(hours=1)

    await checker_client.patch("/me", json={"onDuty": False})

    [check] = (await get_administration(checker_client, high_risk_dose))["doubleChecks"]
    assert check["expiresAt"] == "2027-01-11T07:30:00Z"
