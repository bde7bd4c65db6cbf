from datetime import timedelta

import pytest

from tests.support.rounds import (
    build_advice_order,
    list_administrations,
    list_events,
    read_error,
    read_json,
)

CHECK_REQUIRED = (409, "double_check_required")


@pytest.fixture
async def administration(create_administration):
    return await create_administration(highRisk=True)


async def test_given_without_approval_is_stored_as_a_report(administration, post_action):
    response = await post_action(administration)

    current = response.json()["current"]
    assert read_error(response) == CHECK_REQUIRED
    assert (current["status"], current["reports"][0]["kind"]) == ("due", "without_check")


async def test_pending_check_is_no_approval(administration, request_nurse_check, post_action):
    await request_nurse_check(administration)

    assert read_error(await post_action(administration)) == CHECK_REQUIRED


async def test_approved_dose_is_given_with_its_checker_in_the_history(
    administration, obtain_approval, record_action, nurse_client
):
    check = await obtain_approval(administration)

    given = await record_action(administration)

    [event] = await list_events(nurse_client, administration)
    assert (given["doubleCheckId"], event["checkerName"]) == (check["id"], "Bram de Wit")


async def test_approval_serves_only_its_requester(
    administration, obtain_approval, post_action, checker_client
):
    await obtain_approval(administration)

    assert read_error(await post_action(administration, client=checker_client)) == CHECK_REQUIRED


async def test_approval_lapses_after_an_hour(administration, obtain_approval, post_action, clock):
    await obtain_approval(administration)
    clock.advance(minutes=60, seconds=1)

    assert read_error(await post_action(administration, note="Late")) == CHECK_REQUIRED


async def test_approval_is_judged_at_acted_at(administration, obtain_approval, post_action, clock):
    await obtain_approval(administration)
    given_at = clock.now + timedelta(minutes=60)
    clock.advance(hours=5)

    assert (await post_action(administration, acted_at=given_at)).status_code == 200


async def test_approval_does_not_cover_a_dose_given_before_it(
    administration, obtain_approval, post_action, clock
):
    given_at = clock.now
    clock.advance(minutes=10)
    await obtain_approval(administration)

    assert read_error(await post_action(administration, acted_at=given_at)) == CHECK_REQUIRED


async def test_approval_serves_once(
    administration, obtain_approval, record_action, post_correction, post_action
):
    await obtain_approval(administration)
    reopened = read_json(await post_correction(await record_action(administration), "due"))

    assert read_error(await post_action(reopened)) == CHECK_REQUIRED


async def test_approval_serves_only_the_checked_dose(
    create_linked_patient, obtain_approval, post_action, nurse_client
):
    patient = await create_linked_patient(build_advice_order(highRisk=True))
    [administration] = await list_administrations(nurse_client, patient)
    await obtain_approval(administration, dose=3)

    other_dose = await post_action(administration, dose=6, note="By phone")
    checked_dose = await post_action(administration, dose=3, note="By phone")

    assert read_error(other_dose) == CHECK_REQUIRED
    assert checked_dose.status_code == 200


async def test_not_given_voids_the_pending_check(
    administration, request_nurse_check, record_action
):
    await request_nurse_check(administration)

    entry = await record_action(administration, "not_given", reason="refused")

    assert [check["status"] for check in entry["doubleChecks"]] == ["voided"]


async def test_reported_dose_keeps_its_status_and_version(administration, record_action):
    reported = await record_action(administration, "report_given", note="Nobody on duty")

    assert (reported["status"], reported["version"]) == ("due", 1)
    assert [report["kind"] for report in reported["reports"]] == ["without_check"]


async def test_correction_to_given_needs_an_approval(
    administration, record_action, post_correction
):
    not_given = await record_action(administration, "not_given", reason="refused")

    response = await post_correction(not_given, "given")

    assert read_error(response) == CHECK_REQUIRED
    assert len(response.json()["current"]["reports"]) == 1


async def test_correction_to_given_accepts_an_approval_obtained_afterwards(
    administration, record_action, obtain_approval, post_correction, clock
):
    not_given = await record_action(administration, "not_given", reason="refused")
    given_at = clock.now
    clock.advance(hours=2)
    await obtain_approval(not_given)

    response = await post_correction(not_given, "given", acted_at=given_at)

    assert read_json(response)["status"] == "given"


async def test_corrected_time_keeps_the_check(
    administration, obtain_approval, record_action, post_correction, clock
):
    check = await obtain_approval(administration)
    given = await record_action(administration)
    clock.advance(minutes=5)

    corrected = read_json(await post_correction(given, "given"))

    assert corrected["doubleCheckId"] == check["id"]
    assert [check["status"] for check in corrected["doubleChecks"]] == ["approved"]


async def test_approval_covers_a_phone_clock_that_is_two_minutes_slow(
    administration, obtain_approval, post_action, clock
):
    await obtain_approval(administration)

    response = await post_action(administration, acted_at=clock.now - timedelta(minutes=2))

    assert response.status_code == 200


async def test_correction_to_another_dose_does_not_keep_the_check(
    create_linked_patient, obtain_approval, record_action, post_correction, nurse_client
):
    patient = await create_linked_patient(build_advice_order(highRisk=True))
    [administration] = await list_administrations(nurse_client, patient)
    await obtain_approval(administration, dose=3)
    given = await record_action(administration, dose=3, note="By phone")

    response = await post_correction(given, "given", dose=6)

    assert read_error(response) == CHECK_REQUIRED


async def test_signing_another_dose_keeps_the_approval(
    administration, high_risk_dose, obtain_approval, record_action, post_action
):
    await obtain_approval(administration)
    await obtain_approval(high_risk_dose)

    await record_action(high_risk_dose)

    assert (await post_action(administration)).status_code == 200
