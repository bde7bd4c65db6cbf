from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.clock import parse_local_time
from tests.support.rounds import (
    build_as_needed_order,
    build_order,
    get_administration,
    get_snapshot,
    list_administrations,
    read_error,
    read_json,
)

ORDER = build_as_needed_order(maxDose=2, minIntervalMinutes=240, maxAdministrationsPer24Hours=4)
OVER_LIMIT = (409, "limit_confirmation_required")


@pytest.fixture
async def order_id(create_linked_patient, nurse_client):
    snapshot = await get_snapshot(nurse_client, await create_linked_patient(ORDER))
    return snapshot["orders"][0]["id"]


@pytest.fixture
def prepare_dose(order_id, post_as_needed_dose):
    async def prepare(**fields):
        return read_json(await post_as_needed_dose(order_id, **fields))

    return prepare


@pytest.fixture
def post_dose_at(prepare_dose, post_action, clock):
    async def post(local_time, **fields):
        clock.set_local_time(local_time)
        return await post_action(await prepare_dose(), **fields)

    return post


@pytest.fixture
async def four_doses(post_dose_at):
    for local_time in ("08:00", "12:00", "16:00", "20:00"):
        read_json(await post_dose_at(f"2027-01-11 {local_time}"))


@pytest.fixture
def post_effect(nurse_client, clock):
    async def post(administration, client=nurse_client):
        body = {"id": str(uuid4()), "effect": "Pain eased", "notedAt": clock.now.isoformat()}
        return await client.post(f"/administrations/{administration['id']}/effect", json=body)

    return post


async def test_prepared_dose_is_due_with_its_quantity_and_reason(prepare_dose):
    row = await prepare_dose(dose=2, indication="Headache")

    assert (row["status"], row["version"], row["missedAfter"]) == ("due", 1, None)
    assert (row["dose"], row["indication"]) == (2, "Headache")


async def test_replayed_preparation_returns_the_same_dose(prepare_dose):
    first = await prepare_dose()

    replayed = await prepare_dose(id=first["id"], dose=2)

    assert (replayed["id"], replayed["dose"]) == (first["id"], 1)


async def test_id_of_a_colleague_is_refused(
    order_id, prepare_dose, post_as_needed_dose, checker_client
):
    first = await prepare_dose()

    response = await post_as_needed_dose(order_id, id=first["id"], client=checker_client)

    assert read_error(response) == (409, "id_already_used")


@pytest.mark.parametrize("dose", [0.5, 3])
async def test_quantity_outside_the_order_is_cancelled(prepare_dose, dose):
    assert (await prepare_dose(dose=dose))["status"] == "cancelled"


async def test_dose_of_a_stopped_order_becomes_a_report(prepare_dose, send_orders, post_action):
    await send_orders(ORDER | {"status": "stopped"})

    response = await post_action(await prepare_dose())

    assert read_error(response) == (409, "cancelled")
    assert len(response.json()["current"]["reports"]) == 1


async def test_dose_from_an_earlier_team_becomes_a_report(
    order_id, post_as_needed_dose, post_action, link_patient, coordinator_client
):
    patient = await link_patient()
    await coordinator_client.post(f"/patients/{patient['id']}/unlink")
    dose = {"id": str(uuid4()), "version": 1}

    prepared = await post_as_needed_dose(order_id, id=dose["id"])
    await post_action(dose)

    assert read_error(prepared) == (409, "patient_unlinked")
    await link_patient()
    assert len((await get_administration(coordinator_client, dose))["reports"]) == 1


async def test_changed_order_cancels_the_prepared_dose(prepare_dose, send_orders, nurse_client):
    prepared = await prepare_dose()

    await send_orders(ORDER | {"strength": "1000 mg"})

    assert (await get_administration(nurse_client, prepared))["status"] == "cancelled"


async def test_repeated_order_keeps_the_prepared_dose(prepare_dose, send_orders, post_action):
    prepared = await prepare_dose(dose=2)

    await send_orders(ORDER)

    assert (await post_action(prepared)).status_code == 200


async def test_unsigned_dose_reads_as_cancelled_after_two_hours(prepare_dose, nurse_client, clock):
    prepared = await prepare_dose()

    clock.advance(hours=2)

    assert (await get_administration(nurse_client, prepared))["status"] == "cancelled"


async def test_dose_given_offline_succeeds_after_two_hours(prepare_dose, record_action, clock):
    prepared = await prepare_dose()
    given_at = clock.now + timedelta(minutes=1)
    clock.advance(hours=5)

    assert (await record_action(prepared, acted_at=given_at))["status"] == "given"


async def test_dose_under_the_minimum_interval_needs_confirmation(post_dose_at):
    await post_dose_at("2027-01-11 08:00")

    assert read_error(await post_dose_at("2027-01-11 11:59")) == OVER_LIMIT


@pytest.mark.usefixtures("four_doses")
@pytest.mark.parametrize("local_time", ["00:30", "07:59"])
async def test_dose_over_the_rolling_maximum_needs_confirmation(post_dose_at, local_time):
    assert read_error(await post_dose_at(f"2027-01-12 {local_time}")) == OVER_LIMIT


@pytest.mark.usefixtures("four_doses")
async def test_dose_is_allowed_once_the_first_leaves_the_window(post_dose_at):
    given = read_json(await post_dose_at("2027-01-12 08:00"))

    assert given["exceedsLimit"] is False


async def test_confirmed_dose_over_a_limit_is_flagged(post_dose_at):
    await post_dose_at("2027-01-11 08:00")

    given = read_json(await post_dose_at("2027-01-11 09:00", isLimitConfirmed=True))

    assert given["exceedsLimit"] is True


async def test_report_counts_for_the_limits(post_dose_at):
    await post_dose_at("2027-01-11 08:00", action="report_given")

    assert read_error(await post_dose_at("2027-01-11 09:00")) == OVER_LIMIT


async def test_dose_that_was_not_given_does_not_count_for_the_limits(post_dose_at):
    read_json(await post_dose_at("2027-01-11 08:00", action="not_given", reason="refused"))

    assert (await post_dose_at("2027-01-11 09:00")).status_code == 200


async def test_other_entry_on_a_reported_dose_does_not_count_for_the_limits(
    post_dose_at, record_action, clock
):
    reported = read_json(await post_dose_at("2027-01-11 08:00", action="report_given"))
    clock.set_local_time("2027-01-11 09:00")
    await record_action(reported, "not_given", reason="refused")

    assert (await post_dose_at("2027-01-11 12:00")).status_code == 200


async def test_offline_dose_is_judged_against_a_later_one(prepare_dose, post_dose_at, post_action):
    offline_dose = await prepare_dose()
    await post_dose_at("2027-01-11 10:00")

    response = await post_action(offline_dose, acted_at=parse_local_time("2027-01-11 08:00"))

    assert read_error(response) == OVER_LIMIT


async def test_high_risk_dose_needs_a_double_check(prepare_dose, send_orders, post_action):
    await send_orders(ORDER | {"highRisk": True})

    assert read_error(await post_action(await prepare_dose())) == (409, "double_check_required")


async def test_effect_is_noted_without_a_new_version(prepare_dose, record_action, post_effect):
    given = await record_action(await prepare_dose())

    noted = read_json(await post_effect(given))

    assert (noted["effect"], noted["version"]) == ("Pain eased", 2)


async def test_effect_needs_a_given_dose(prepare_dose, post_effect):
    assert read_error(await post_effect(await prepare_dose())) == (409, "not_signed")


@pytest.mark.parametrize("change", [{"strength": "1000 mg"}, {"unit": "sachet"}])
async def test_dose_from_an_outdated_order_is_reported_as_the_phone_showed_it(
    prepare_dose, send_orders, post_action, change
):
    await send_orders(ORDER | change)

    response = await post_action(await prepare_dose(strength="500 mg", unit="tablet"))

    current = response.json()["current"]
    assert (current["strength"], current["unit"], len(current["reports"])) == (
        "500 mg",
        "tablet",
        1,
    )


async def test_dose_with_the_current_strength_and_unit_is_due(prepare_dose):
    assert (await prepare_dose(strength="500 mg", unit="tablet"))["status"] == "due"


async def test_dose_after_the_end_of_the_order_is_cancelled(prepare_dose, send_orders):
    await send_orders(ORDER | {"endDate": "2027-01-11", "endTime": "07:59"})

    assert (await prepare_dose())["cancellationCause"] == "order_stopped"


async def test_earlier_team_cannot_note_an_effect(
    prepare_dose, record_action, post_effect, coordinator_client
):
    given = await record_action(await prepare_dose())
    await coordinator_client.post(f"/patients/{given['patientId']}/unlink")

    assert read_error(await post_effect(given)) == (409, "patient_unlinked")


async def test_time_corrected_into_the_minimum_interval_is_flagged(post_dose_at, post_correction):
    await post_dose_at("2027-01-11 08:00")
    second = read_json(await post_dose_at("2027-01-11 12:00"))

    response = await post_correction(second, "given", acted_at=parse_local_time("2027-01-11 11:00"))

    assert read_json(response)["exceedsLimit"] is True


async def test_correction_to_not_given_removes_the_flag_and_the_effect(
    post_dose_at, post_effect, post_correction
):
    await post_dose_at("2027-01-11 08:00")
    second = read_json(await post_dose_at("2027-01-11 09:00", isLimitConfirmed=True))
    await post_effect(second)

    corrected = read_json(await post_correction(second, "not_given", reason="refused"))

    assert (corrected["exceedsLimit"], corrected["effect"]) == (False, None)


async def test_report_on_a_dose_does_not_count_against_that_dose(
    prepare_dose, record_action, post_action
):
    prepared = await prepare_dose()
    await record_action(prepared, "report_given")

    assert (await post_action(prepared)).status_code == 200


async def test_minimum_interval_can_exceed_a_day(post_dose_at, send_orders):
    await send_orders(build_as_needed_order(minIntervalMinutes=72 * 60))
    await post_dose_at("2027-01-11 08:00")

    assert read_error(await post_dose_at("2027-01-14 07:59")) == OVER_LIMIT


async def test_dose_of_another_order_does_not_count_for_the_limits(
    post_dose_at, send_orders, link_patient, record_action, nurse_client
):
    await send_orders(build_order(pharmacyRef="RX-2"))
    [scheduled] = await list_administrations(nurse_client, await link_patient())
    await record_action(scheduled)

    assert (await post_dose_at("2027-01-11 08:05")).status_code == 200


async def test_unlinking_cancels_the_prepared_dose(prepare_dose, link_patient, coordinator_client):
    prepared = await prepare_dose()

    await coordinator_client.post(f"/patients/{prepared['patientId']}/unlink")

    await link_patient()
    assert (await get_administration(coordinator_client, prepared))["status"] == "cancelled"


async def test_stopped_order_cancels_the_prepared_dose(prepare_dose, send_orders, nurse_client):
    prepared = await prepare_dose()

    await send_orders(ORDER | {"status": "stopped"})

    assert (await get_administration(nurse_client, prepared))["status"] == "cancelled"


async def test_id_of_a_dose_of_another_order_is_refused(
    prepare_dose, send_orders, link_patient, post_as_needed_dose, nurse_client
):
    prepared = await prepare_dose()
    await send_orders(ORDER | {"pharmacyRef": "RX-2", "drug": "Ibuprofen"})
    ibuprofen, _ = (await get_snapshot(nurse_client, await link_patient()))["orders"]

    response = await post_as_needed_dose(ibuprofen["id"], id=prepared["id"])

    assert read_error(response) == (409, "id_already_used")
