import json

import pytest

from roundwell.orders.models import FeedRefusal, MedicationOrder
from roundwell.patients.models import Patient
from tests.support.rounds import (
    build_advice_order,
    build_as_needed_order,
    build_message,
    build_order,
    get_snapshot,
    list_statuses,
    read_invalid_fields,
)


async def post_orders(client, *orders, **fields):
    return await client.post("/feed/orders", json=build_message(*orders, **fields))


async def test_order_reaches_the_nurse_as_due_doses(pharmacy_client, link_patient, nurse_client):
    await post_orders(pharmacy_client, build_order(schedule=["20:00", "8:00"]))

    patient = await link_patient()

    assert await list_statuses(nurse_client, patient) == [("08:00", "due"), ("20:00", "due")]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-be", "utf-32"])
async def test_unicode_encodings_give_the_same_name(pharmacy_client, list_rows, encoding):
    body = json.dumps(build_message(name="Nguyễn Thị Hương"), ensure_ascii=False).encode(encoding)

    await pharmacy_client.post("/feed/orders", content=body)

    assert [patient.name for patient in await list_rows(Patient)] == ["Nguyễn Thị Hương"]


async def test_other_spellings_give_the_same_order(pharmacy_client, list_rows):
    clean = build_order(dose=0.5, weekdays=["tue"], startDate="2027-01-14")
    varied = {
        "PharmacyRef": " RX-1\u200b",
        "DRUG": "Metformin ",
        "strength": "500\u00a0mg",
        "dose": "0,5",
        "unit": "Tabs",
        "route": "PO",
        "schedule": ["8:00 am"],
        "weekdays": ["Tuesday"],
        "start_date": "14/01/2027",
        "endDate": "",
        "highRisk": "False",
        "status": "ACTIVE",
    }
    await post_orders(pharmacy_client, clean)
    expected = [order.model_dump() for order in await list_rows(MedicationOrder)]

    response = await post_orders(pharmacy_client, varied, careNumber="c\u200b 1001")

    assert response.status_code == 200
    assert [order.model_dump() for order in await list_rows(MedicationOrder)] == expected


@pytest.mark.parametrize(
    "body",
    [b"", b"{", '{"patient": "Zoë"}'.encode("cp1252"), b'{"orders": [], "orders": []}', b"[]"],
    ids=["empty", "truncated", "windows-1252", "duplicate key", "array"],
)
async def test_unreadable_body_is_refused(pharmacy_client, body):
    response = await pharmacy_client.post("/feed/orders", content=body)

    assert read_invalid_fields(response) == ["body"]


@pytest.mark.parametrize(
    ("order", "field"),
    [
        (build_order(everyOtherDay=True), "everyOtherDay"),
        (build_order(Dose=2), "dose"),
        (build_order(dose=0), "dose"),
        (build_order(dose=None), "dose"),
        (build_order(drug=" "), "drug"),
        (build_order(drug="a\x00b"), "drug"),
        (build_order(instructions="\x1b[32mWith food"), "instructions"),
        (build_order(unit="mg/kg"), "unit"),
        (build_order(highRisk=None), "highRisk"),
        (build_order(schedule=[]), "schedule"),
        (build_order(schedule=["8:00", "08:00"]), "schedule"),
        (build_order(schedule=[f"08:{minute:02}" for minute in range(25)]), "schedule"),
        (build_order(weekdays=[]), "weekdays"),
        (build_order(weekdays=["mon"], intervalDays=14), "intervalDays"),
        (build_order(intervalDays=1.5), "intervalDays"),
        (build_order(endDate="2026-12-31"), "endDate"),
        (build_order(endTime="12:00"), "endTime"),
        (build_order(asNeeded={}), "schedule"),
        (build_as_needed_order(maxDose=0.5), "asNeeded"),
        (build_advice_order(dose=3), "dose"),
        (build_advice_order(unit="tablet"), "unit"),
        (build_advice_order(schedule=[], asNeeded={}), "asNeeded"),
        (build_advice_order(schedule=["08:00", "18:00"]), "schedule"),
    ],
)
async def test_invalid_order_is_refused_with_its_field(pharmacy_client, order, field):
    response = await post_orders(pharmacy_client, order)

    assert read_invalid_fields(response) == [f"orders[0].{field}"]


async def test_refusal_names_every_invalid_field(pharmacy_client):
    orders = build_order(dose=-1), build_order(pharmacyRef="RX-2", schedule=["25:00"])

    response = await post_orders(pharmacy_client, *orders, birthDate="soon")

    assert read_invalid_fields(response) == [
        "patient.birthDate",
        "orders[0].dose",
        "orders[1].schedule[0]",
    ]


@pytest.mark.parametrize("refs", [["RX-1", "RX-1"], [f"RX-{number}" for number in range(201)]])
async def test_repeated_or_too_many_orders_are_refused(pharmacy_client, refs):
    response = await post_orders(pharmacy_client, *(build_order(pharmacyRef=ref) for ref in refs))

    assert read_invalid_fields(response) == ["orders"]


@pytest.mark.parametrize(
    "refused_orders",
    [
        [build_order(pharmacyRef="RX-2", dose="many")],
        [build_advice_order(pharmacyRef="RX-2"), build_advice_order(pharmacyRef="RX-3")],
    ],
    ids=["invalid field", "second advice order"],
)
async def test_refused_message_adds_only_a_notice_for_the_team(
    create_linked_patient, pharmacy_client, nurse_client, refused_orders
):
    patient = await create_linked_patient(build_order())
    before = await get_snapshot(nurse_client, patient)

    await post_orders(pharmacy_client, build_order(dose=2), *refused_orders, name="Maria Bakker")

    after = await get_snapshot(nurse_client, patient)
    assert [refusal["pharmacyName"] for refusal in after["feedRefusals"]] == ["Canal Pharmacy"]
    assert {key for key in after if after[key] != before[key]} == {"feedRefusals", "revision"}


async def test_truncated_message_about_a_known_patient_is_recorded(
    send_orders, pharmacy_client, list_rows
):
    await send_orders(build_order())

    await pharmacy_client.post(
        "/feed/orders", content=json.dumps(build_message(build_order()))[:-9]
    )

    assert len(await list_rows(FeedRefusal)) == 1


async def test_refused_message_creates_no_patient(pharmacy_client, list_rows):
    await post_orders(pharmacy_client, build_advice_order(), build_advice_order(pharmacyRef="RX-2"))

    assert (await list_rows(Patient), await list_rows(FeedRefusal)) == ([], [])


@pytest.mark.parametrize("order", [build_order(status="stopped"), build_order(dose="many")])
async def test_other_organisation_cannot_reach_the_patient(
    create_linked_patient, other_organisation_pharmacy_client, nurse_client, order
):
    patient = await create_linked_patient(build_order())
    before = await get_snapshot(nurse_client, patient)

    await post_orders(other_organisation_pharmacy_client, order)

    assert await get_snapshot(nurse_client, patient) == before


async def test_missing_key_is_refused_before_the_body_is_read(anonymous_client):
    response = await anonymous_client.post("/feed/orders", content=b"{")

    assert response.status_code == 401


def test_openapi_describes_the_request_body(app):
    content = app.openapi()["paths"]["/feed/orders"]["post"]["requestBody"]["content"]

    assert content["application/json"]["schema"]["required"] == ["patient", "orders"]
