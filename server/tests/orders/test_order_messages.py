import asyncio
from datetime import timedelta

from roundwell.audit.models import AuditAction, AuditEntry
from roundwell.orders.models import MedicationOrder
from roundwell.organisations.models import ProviderKind
from roundwell.patients.models import Patient
from tests.support.rounds import (
    build_advice_order,
    build_message,
    build_order,
    get_snapshot,
    list_administrations,
    read_invalid_fields,
)


async def test_order_with_an_older_issued_at_changes_nothing(
    create_linked_patient, send_orders, nurse_client, clock
):
    patient = await create_linked_patient(build_order(), issued_at=clock.now)
    expected = await list_administrations(nurse_client, patient)

    await send_orders(build_order(dose=2), issued_at=clock.now - timedelta(seconds=1))

    assert await list_administrations(nurse_client, patient) == expected


async def test_repeated_order_changes_no_administration(
    create_linked_patient, send_orders, nurse_client, clock
):
    patient = await create_linked_patient(build_order())
    expected = await list_administrations(nurse_client, patient)
    clock.advance(minutes=5)

    await send_orders(build_order(dose="1.0"))

    assert await list_administrations(nurse_client, patient) == expected


async def test_repeated_order_supersedes_a_version_issued_in_between(send_orders, list_rows, clock):
    await send_orders(build_order(), issued_at=clock.now - timedelta(hours=2))
    await send_orders(build_order(), issued_at=clock.now)

    await send_orders(build_order(dose=2), issued_at=clock.now - timedelta(hours=1))

    assert [order.dose for order in await list_rows(MedicationOrder)] == [1]


async def test_stop_without_issued_at_applies_after_a_message_from_a_fast_clock(
    send_orders, list_rows, clock
):
    await send_orders(build_order(), issued_at=clock.now + timedelta(minutes=2))

    await send_orders(build_order(status="stopped"))

    assert [order.status for order in await list_rows(MedicationOrder)] == ["stopped"]


async def test_issued_at_more_than_two_minutes_ahead_is_refused(pharmacy_client, clock):
    message = build_message(build_order(), issued_at=clock.now + timedelta(seconds=121))

    response = await pharmacy_client.post("/feed/orders", json=message)

    assert read_invalid_fields(response) == ["issuedAt"]


async def test_different_birth_date_is_refused(send_orders, pharmacy_client):
    await send_orders(build_order())

    message = build_message(build_order(dose=2), birthDate="1941-12-03")
    response = await pharmacy_client.post("/feed/orders", json=message)

    assert read_invalid_fields(response) == ["patient.birthDate"]


async def test_pharmacy_ref_of_another_patient_is_refused_and_stores_nothing(
    send_orders, pharmacy_client, list_rows
):
    await send_orders(build_order())

    message = build_message(build_order(pharmacyRef="RX-2"), build_order(), careNumber="C2002")
    response = await pharmacy_client.post("/feed/orders", json=message)

    assert read_invalid_fields(response) == ["orders[1].pharmacyRef"]
    assert [patient.care_number for patient in await list_rows(Patient)] == ["C1001"]


async def test_pharmacy_changes_only_its_own_orders(
    send_orders, pharmacy, organisation, create_provider, create_provider_client, list_rows
):
    await send_orders(build_order())
    second_pharmacy = await create_provider(organisation, ProviderKind.PHARMACY, "Dune Pharmacy")
    client = await create_provider_client(second_pharmacy)

    await client.post("/feed/orders", json=build_message(build_order(status="stopped")))

    statuses = {order.pharmacy_id: order.status for order in await list_rows(MedicationOrder)}
    assert statuses == {pharmacy.id: "active", second_pharmacy.id: "stopped"}


async def test_same_drug_under_two_references_gives_two_doses(create_linked_patient, nurse_client):
    patient = await create_linked_patient(build_order(), build_order(pharmacyRef="RX-2"))

    administrations = await list_administrations(nurse_client, patient)

    assert [row["drug"] for row in administrations] == ["Metformin", "Metformin"]


async def test_second_active_advice_order_is_refused(send_orders, pharmacy_client):
    await send_orders(build_advice_order())

    message = build_message(build_advice_order(pharmacyRef="RX-2"))
    response = await pharmacy_client.post("/feed/orders", json=message)

    assert read_invalid_fields(response) == ["orders"]


async def test_advice_order_marks_the_patient_as_anticoagulated(create_linked_patient):
    patient = await create_linked_patient(build_advice_order())

    assert patient["anticoagulant"] is True


async def test_allergies_are_not_recorded_until_a_message_names_them(
    create_linked_patient, nurse_client
):
    patient = await create_linked_patient(build_order())

    assert (await get_snapshot(nurse_client, patient))["allergies"] is None


async def test_empty_list_records_no_known_allergies(create_linked_patient, nurse_client):
    patient = await create_linked_patient(build_order(), allergies=[])

    assert (await get_snapshot(nurse_client, patient))["allergies"] == []


async def test_message_without_allergies_keeps_them(send_orders, list_rows):
    await send_orders(allergies=["Penicillin"])

    await send_orders(build_order())

    assert [patient.allergies for patient in await list_rows(Patient)] == [["Penicillin"]]


async def test_delayed_message_does_not_remove_an_allergy(send_orders, list_rows, clock):
    await send_orders(allergies=["Penicillin"], issued_at=clock.now)

    await send_orders(allergies=[], issued_at=clock.now - timedelta(hours=1))

    assert [patient.allergies for patient in await list_rows(Patient)] == [["Penicillin"]]


async def test_only_real_order_changes_are_audited(send_orders, list_rows):
    await send_orders(build_order())
    await send_orders(build_order())
    await send_orders(build_order(dose=2))

    entries = await list_rows(AuditEntry, AuditEntry.action == AuditAction.ORDERS_CHANGED)

    assert sorted(entry.detail for entry in entries) == ["RX-1 created", "RX-1: dose=2"]


async def test_concurrent_first_messages_create_one_patient(send_orders, list_rows):
    await asyncio.gather(send_orders(build_order()), send_orders(build_order()))

    assert len(await list_rows(Patient)) == 1
    assert len(await list_rows(MedicationOrder)) == 1


async def test_delayed_message_does_not_restore_an_earlier_name(send_orders, list_rows, clock):
    await send_orders(name="Maria Bakker", issued_at=clock.now)

    await send_orders(name="Maria Visser", issued_at=clock.now - timedelta(hours=1))

    assert [patient.name for patient in await list_rows(Patient)] == ["Maria Bakker"]


async def test_advice_order_of_another_patient_is_no_second_one(send_orders, pharmacy_client):
    await send_orders(build_advice_order())
    message = build_message(build_advice_order(pharmacyRef="RX-2"), careNumber="C2002")

    response = await pharmacy_client.post("/feed/orders", json=message)

    assert response.status_code == 200


async def test_stop_may_end_an_order_before_its_first_day(send_orders, list_rows):
    await send_orders(build_order(startDate="2027-02-01"))

    await send_orders(build_order(startDate="2027-02-01", endDate="2027-01-11", status="stopped"))

    assert [order.status for order in await list_rows(MedicationOrder)] == ["stopped"]
