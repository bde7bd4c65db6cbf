from uuid import uuid4

import pytest

from roundwell.snapshots import service
from roundwell.snapshots.administrations import list_administrations_by_patient
from tests.support.attention import post_acknowledgement
from tests.support.rounds import (
    build_advice_order,
    build_as_needed_order,
    build_order,
    get_snapshot,
    list_administrations,
    read_invalid_fields,
    read_json,
)


@pytest.fixture
async def patient(create_linked_patient):
    return await create_linked_patient(build_order())


@pytest.fixture
async def first_dose(patient, nurse_client):
    return (await list_administrations(nurse_client, patient))[0]


@pytest.fixture
def list_snapshot_ids(nurse_client):
    async def list_ids(patient, client=nurse_client):
        return [row["id"] for row in (await get_snapshot(client, patient))["administrations"]]

    return list_ids


@pytest.fixture
def acknowledge(nurse_client):
    async def post(patient, kind, subject):
        read_json(await post_acknowledgement(nurse_client, patient["id"], kind, subject))

    return post


@pytest.fixture
async def old_checked_dose(create_administration, record_action, request_nurse_check, clock):
    """A dose from five days ago, for which the nurse has just asked the checker."""
    dose = await create_administration(highRisk=True)
    await record_action(dose, "not_given", reason="refused")
    clock.advance(days=5)
    await request_nurse_check(dose)
    return dose


async def test_snapshot_holds_active_orders_that_have_not_ended(
    create_linked_patient, nurse_client
):
    patient = await create_linked_patient(
        build_order(pharmacyRef="last day", endDate="2027-01-11"),
        build_order(pharmacyRef="planned", startDate="2027-02-01"),
        build_order(pharmacyRef="ended", endDate="2027-01-10"),
        build_order(pharmacyRef="stopped", status="stopped"),
    )

    orders = (await get_snapshot(nurse_client, patient))["orders"]

    assert [order["pharmacyRef"] for order in orders] == ["last day", "planned"]


@pytest.mark.usefixtures("anticoagulation_service")
@pytest.mark.parametrize(
    ("order", "expected"),
    [(build_order(), ["pharmacy"]), (build_advice_order(), ["pharmacy", "anticoagulation"])],
)
async def test_snapshot_names_the_linked_providers(
    create_linked_patient, nurse_client, order, expected
):
    snapshot = await get_snapshot(nurse_client, await create_linked_patient(order))

    assert [provider["kind"] for provider in snapshot["providers"]] == expected


@pytest.mark.parametrize(
    ("read_at", "expected_days"),
    [("08:00:00", ["11", "12", "13"]), ("08:00:01", ["12", "13"])],
)
async def test_window_spans_the_last_24_hours_through_tomorrow(
    patient, first_dose, record_action, run_generation, nurse_client, clock, read_at, expected_days
):
    await record_action(first_dose)
    clock.set_local_time(f"2027-01-12 {read_at}")
    await run_generation()

    rows = (await get_snapshot(nurse_client, patient))["administrations"]

    assert [row["scheduledDate"][-2:] for row in rows] == expected_days


async def test_old_missed_dose_stays_until_it_is_acknowledged(
    patient, first_dose, list_snapshot_ids, acknowledge, clock
):
    clock.advance(days=5)
    assert first_dose["id"] in await list_snapshot_ids(patient)

    await acknowledge(patient, "missed_dose", first_dose)

    assert first_dose["id"] not in await list_snapshot_ids(patient)


async def test_old_report_stays_until_it_is_acknowledged(
    patient, first_dose, record_action, post_action, list_snapshot_ids, acknowledge, clock
):
    await record_action(first_dose)
    [report] = (await post_action(first_dose)).json()["current"]["reports"]
    clock.advance(days=5)
    assert first_dose["id"] in await list_snapshot_ids(patient)

    await acknowledge(patient, "report", report)

    assert first_dose["id"] not in await list_snapshot_ids(patient)


async def test_old_dose_over_a_limit_stays_until_it_is_acknowledged(
    create_linked_patient,
    post_as_needed_dose,
    record_action,
    list_snapshot_ids,
    acknowledge,
    nurse_client,
    clock,
):
    patient = await create_linked_patient(build_as_needed_order(minIntervalMinutes=60))
    [order] = (await get_snapshot(nurse_client, patient))["orders"]
    await record_action(read_json(await post_as_needed_dose(order["id"])))
    second = read_json(await post_as_needed_dose(order["id"]))
    await record_action(second, isLimitConfirmed=True)
    clock.advance(days=5)
    assert await list_snapshot_ids(patient) == [second["id"]]

    await acknowledge(patient, "limit_exceeded", second)

    assert await list_snapshot_ids(patient) == []


async def test_old_dose_that_differs_from_advice_stays_until_it_is_acknowledged(
    create_linked_patient,
    record_action,
    advise_doses,
    list_snapshot_ids,
    acknowledge,
    nurse_client,
    clock,
):
    patient = await create_linked_patient(build_advice_order())
    [dose] = await list_administrations(nurse_client, patient)
    await record_action(dose, dose=3, note="By phone")
    await advise_doses(patient, {"2027-01-11": 1.5})
    clock.advance(days=5)
    assert dose["id"] in await list_snapshot_ids(patient)

    await acknowledge(patient, "advice_differs", dose)

    assert dose["id"] not in await list_snapshot_ids(patient)


async def test_checker_receives_an_old_dose_that_awaits_a_check(
    old_checked_dose, list_snapshot_ids, checker_client
):
    ids = await list_snapshot_ids({"id": old_checked_dose["patientId"]}, checker_client)

    assert old_checked_dose["id"] in ids


async def test_old_acknowledgement_stays_while_its_subject_does(
    patient, first_dose, post_action, send_orders, acknowledge, nurse_client, clock
):
    await send_orders(build_order(dose=2))
    [report] = (await post_action(first_dose)).json()["current"]["reports"]
    await acknowledge(patient, "report", report)
    clock.advance(days=5)

    snapshot = await get_snapshot(nurse_client, patient)

    assert [item["subjectId"] for item in snapshot["acknowledgements"]] == [report["id"]]


async def test_last_given_is_the_latest_dose_before_the_window(
    patient, record_action, nurse_client, clock
):
    for day in ("2027-01-11", "2027-01-12"):
        clock.set_local_time(f"{day} 08:05")
        await record_action((await list_administrations(nurse_client, patient))[0])
    clock.advance(days=5)

    [last_given] = (await get_snapshot(nurse_client, patient))["lastGiven"]

    assert (last_given["actedAt"], last_given["isReport"]) == ("2027-01-12T07:05:00Z", False)


async def test_report_counts_as_last_given(
    patient, first_dose, record_action, post_action, checker_client, clock
):
    await record_action(first_dose)
    clock.advance(minutes=10)
    await post_action(first_dose, client=checker_client)
    clock.advance(days=5)

    [last_given] = (await get_snapshot(checker_client, patient))["lastGiven"]

    assert (last_given["userName"], last_given["isReport"]) == ("Bram de Wit", True)


async def test_outsider_gets_no_snapshot(patient, outsider_client):
    response = await outsider_client.get("/patient-snapshots", params={"id": patient["id"]})

    assert read_json(response) == []


async def test_more_than_50_ids_are_refused(nurse_client):
    params = {"id": [str(uuid4()) for _ in range(51)]}

    response = await nurse_client.get("/patient-snapshots", params=params)

    assert read_invalid_fields(response) == ["id"]


async def test_write_during_the_read_leaves_the_revision_older_than_the_data(
    patient, first_dose, record_action, nurse_client, monkeypatch
):
    async def sign_then_list(*arguments, **options):
        await record_action(first_dose)
        return await list_administrations_by_patient(*arguments, **options)

    monkeypatch.setattr(service, "list_administrations_by_patient", sign_then_list)

    snapshot = await get_snapshot(nurse_client, patient)

    assert snapshot["administrations"][0]["status"] == "given"
    assert snapshot["revision"] == patient["revision"]


@pytest.mark.usefixtures("other_organisation_anticoagulation_client")
async def test_snapshot_names_no_service_of_another_organisation(
    create_linked_patient, nurse_client
):
    snapshot = await get_snapshot(nurse_client, await create_linked_patient(build_advice_order()))

    assert [provider["name"] for provider in snapshot["providers"]] == ["Canal Pharmacy"]


async def test_old_missed_dose_stays_after_an_acknowledgement_of_another_kind(
    patient, first_dose, list_snapshot_ids, acknowledge, clock
):
    await acknowledge(patient, "advice_differs", first_dose)

    clock.advance(days=5)

    assert first_dose["id"] in await list_snapshot_ids(patient)


async def test_old_missed_dose_stays_after_an_acknowledgement_of_another_dose(
    patient, first_dose, list_snapshot_ids, acknowledge, nurse_client, clock
):
    [second_dose] = await list_administrations(nurse_client, patient, "2027-01-12")
    clock.advance(days=5)

    await acknowledge(patient, "missed_dose", second_dose)

    assert first_dose["id"] in await list_snapshot_ids(patient)


async def test_each_order_has_its_own_last_given(
    create_linked_patient, record_action, nurse_client, clock
):
    patient = await create_linked_patient(
        build_order(), build_order(pharmacyRef="RX-2", drug="Digoxin")
    )
    for dose in await list_administrations(nurse_client, patient):
        await record_action(dose)
    clock.advance(days=5)

    last_given = (await get_snapshot(nurse_client, patient))["lastGiven"]

    assert sorted(dose["drug"] for dose in last_given) == ["Digoxin", "Metformin"]


@pytest.mark.usefixtures("second_pharmacy_client")
async def test_snapshot_names_no_pharmacy_that_sent_no_order(anticoagulated_patient, nurse_client):
    snapshot = await get_snapshot(nurse_client, anticoagulated_patient)

    assert [provider["name"] for provider in snapshot["providers"]] == ["Canal Pharmacy"]


@pytest.mark.usefixtures("high_risk_dose")
async def test_only_the_requested_patient_gets_a_snapshot(patient, nurse_client):
    response = await nurse_client.get("/patient-snapshots", params={"id": patient["id"]})

    assert [snapshot["id"] for snapshot in read_json(response)] == [patient["id"]]


@pytest.mark.usefixtures("high_risk_dose")
async def test_snapshot_holds_no_dose_of_another_patient(patient, nurse_client):
    doses = (await get_snapshot(nurse_client, patient))["administrations"]

    assert {dose["drug"] for dose in doses} == {"Metformin"}


async def test_other_teammate_receives_no_old_dose_that_awaits_a_check(
    old_checked_dose, list_snapshot_ids, coordinator_client
):
    ids = await list_snapshot_ids({"id": old_checked_dose["patientId"]}, coordinator_client)

    assert old_checked_dose["id"] not in ids


async def test_old_dose_leaves_24_hours_after_its_check_was_requested(
    old_checked_dose, list_snapshot_ids, clock
):
    clock.advance(hours=24, seconds=1)

    ids = await list_snapshot_ids({"id": old_checked_dose["patientId"]})

    assert old_checked_dose["id"] not in ids


async def test_old_unsigned_as_needed_dose_leaves_the_snapshot(
    create_linked_patient, post_as_needed_dose, list_snapshot_ids, nurse_client, clock
):
    patient = await create_linked_patient(build_as_needed_order(minIntervalMinutes=60))
    [order] = (await get_snapshot(nurse_client, patient))["orders"]
    read_json(await post_as_needed_dose(order["id"]))

    clock.advance(days=5)

    assert await list_snapshot_ids(patient) == []


async def test_dose_within_the_window_is_not_last_given(
    patient, first_dose, record_action, nurse_client
):
    await record_action(first_dose)

    assert (await get_snapshot(nurse_client, patient))["lastGiven"] == []


async def test_report_within_the_window_is_not_last_given(
    patient, first_dose, record_action, nurse_client
):
    await record_action(first_dose, "report_given")

    assert (await get_snapshot(nurse_client, patient))["lastGiven"] == []


async def test_later_entry_on_a_reported_dose_is_not_last_given(
    patient, first_dose, record_action, nurse_client, clock
):
    reported = await record_action(first_dose, "report_given")
    clock.advance(minutes=10)
    await record_action(reported, "not_given", reason="refused")
    clock.advance(days=5)

    [last_given] = (await get_snapshot(nurse_client, patient))["lastGiven"]

    assert last_given["actedAt"] == "2027-01-11T07:00:00Z"


async def test_snapshot_holds_no_old_missed_dose_of_another_patient(
    patient, high_risk_dose, list_snapshot_ids, clock
):
    clock.advance(days=5)

    assert high_risk_dose["id"] not in await list_snapshot_ids(patient)
