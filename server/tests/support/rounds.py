"""Builders for orders, linked patients and requests about administrations."""

from datetime import datetime
from uuid import uuid4

import pytest

from roundwell.administrations.daily_generation import generate_due_days
from tests.support.clock import TIME_ZONE

CARE_NUMBER = "C1001"


def build_order(**overrides):
    return {
        "pharmacyRef": "RX-1",
        "drug": "Metformin",
        "strength": "500 mg",
        "dose": 1,
        "unit": "tablet",
        "route": "oral",
        "schedule": ["08:00"],
        "startDate": "2027-01-01",
        "highRisk": False,
        "status": "active",
    } | overrides


def build_as_needed_order(**limits):
    return build_order(drug="Paracetamol", schedule=[], asNeeded=limits)


def build_advice_order(**overrides):
    advice_fields = {"drug": "Phenprocoumon", "strength": "3 mg", "dose": None, "unit": "mg"}
    return build_order(**advice_fields | {"doseSource": "advice"} | overrides)


def build_message(*orders, issued_at=None, **patient_fields):
    patient = {"careNumber": CARE_NUMBER, "name": "Maria Visser", "birthDate": "1941-03-12"}
    return {
        "patient": patient | patient_fields,
        "issuedAt": issued_at and issued_at.isoformat(),
        "orders": list(orders),
    }


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    return response.status_code, response.json()["code"]


def read_invalid_fields(response):
    assert response.status_code == 422, response.text
    return [error["field"] for error in response.json()["errors"]]


async def list_administrations(client, patient, day=None):
    params = {"from": day, "to": day} if day else {}
    return read_json(await client.get(f"/patients/{patient['id']}/administrations", params=params))


async def list_statuses(client, patient, day=None):
    """Return the day as pairs such as ("08:00", "due"), by local due time."""
    return [
        (f"{datetime.fromisoformat(row['dueAt']).astimezone(TIME_ZONE):%H:%M}", row["status"])
        for row in await list_administrations(client, patient, day)
    ]


async def get_administration(client, administration):
    return read_json(await client.get(f"/administrations/{administration['id']}"))


async def list_events(client, administration):
    return read_json(await client.get(f"/administrations/{administration['id']}/events"))


async def get_snapshot(client, patient):
    [snapshot] = read_json(await client.get("/patient-snapshots", params={"id": patient["id"]}))
    return snapshot


@pytest.fixture
def send_orders(pharmacy_client):
    async def send(*orders, **fields):
        response = await pharmacy_client.post("/feed/orders", json=build_message(*orders, **fields))
        assert response.is_success, response.text

    return send


@pytest.fixture
def link_patient(coordinator_client, team):
    async def link(care_number=CARE_NUMBER):
        body = {"careNumber": care_number, "teamId": str(team.id)}
        return read_json(await coordinator_client.post("/patients/link", json=body))

    return link


@pytest.fixture
def create_linked_patient(send_orders, link_patient):
    async def create(*orders, care_number=CARE_NUMBER, **fields):
        await send_orders(*orders, careNumber=care_number, **fields)
        return await link_patient(care_number)

    return create


@pytest.fixture
def create_administration(create_linked_patient, nurse_client):
    """Return today's first dose of a new patient with one order, by default at 08:00."""

    async def create(**order_fields):
        patient = await create_linked_patient(build_order(**order_fields))
        return (await list_administrations(nurse_client, patient))[0]

    return create


@pytest.fixture
async def due_administration(create_administration):
    return await create_administration()


@pytest.fixture
def run_generation(session_factory, clock):
    async def run(**options):
        await generate_due_days(session_factory, now=clock.now, **options)

    return run


def build_entry(administration, acted_at, fields):
    entry = {"id": str(uuid4()), "version": administration["version"]}
    return entry | {"actedAt": acted_at.isoformat()} | fields


@pytest.fixture
def post_action(nurse_client, clock):
    """Act as the nurse, now, unless `client` or `acted_at` says otherwise."""

    async def post(administration, action="given", *, client=nurse_client, acted_at=None, **fields):
        body = build_entry(administration, acted_at or clock.now, {"action": action} | fields)
        return await client.post(f"/administrations/{administration['id']}/act", json=body)

    return post


@pytest.fixture
def record_action(post_action):
    async def record(administration, action="given", **fields):
        return read_json(await post_action(administration, action, **fields))

    return record


@pytest.fixture
def post_correction(nurse_client, clock):
    async def post(administration, status, *, client=nurse_client, acted_at=None, **fields):
        fields = {"status": status, "correctionReason": "Signed by mistake"} | fields
        body = build_entry(administration, acted_at or clock.now, fields)
        return await client.post(f"/administrations/{administration['id']}/correct", json=body)

    return post


@pytest.fixture
def post_as_needed_dose(nurse_client, clock):
    async def post(order_id, *, client=nurse_client, **fields):
        body = {"id": str(uuid4()), "orderId": order_id, "dose": 1, "indication": "Pain"}
        body |= {"preparedAt": clock.now.isoformat()} | fields
        return await client.post("/as-needed-doses", json=body)

    return post


@pytest.fixture
def request_nurse_check(nurse_client, checker_client, checker):
    """The nurse asks the checker, who goes on duty first in case the clock has jumped."""

    async def request(administration, **fields):
        read_json(await checker_client.patch("/me", json={"onDuty": True}))
        body = {"id": str(uuid4()), "administrationId": administration["id"]}
        body |= {"checkerId": str(checker.id)} | fields
        return read_json(await nurse_client.post("/double-checks", json=body))

    return request


@pytest.fixture
def obtain_approval(request_nurse_check, checker_client):
    async def obtain(administration, **fields):
        check = await request_nurse_check(administration, **fields)
        path = f"/double-checks/{check['id']}/decide"
        return read_json(await checker_client.post(path, json={"decision": "approved"}))

    return obtain


@pytest.fixture
def advise_doses(nurse_client, anticoagulation_client, clock):
    """Record an INR value and answer it with `doses`, a mapping from ISO date to mg."""

    async def advise(patient, doses):
        measurement_id = str(uuid4())
        measurement = {"id": measurement_id, "patientId": patient["id"], "value": 2.7}
        measurement |= {"measuredAt": clock.now.isoformat(), "source": "manual"}
        read_json(await nurse_client.post("/inr", json=measurement))
        advice = {
            "id": str(uuid4()),
            "measurementId": measurement_id,
            "issuedAt": clock.now.isoformat(),
            "days": [{"date": day, "doseMg": dose} for day, dose in doses.items()],
            "nextMeasurementDate": "2027-02-01",
        }
        read_json(await anticoagulation_client.post("/feed/advice", json=advice))

    return advise


@pytest.fixture
def post_absence(nurse_client, clock):
    async def post(patient, *, client=nurse_client, starts_at=None, ends_at=None, **fields):
        body = {
            "id": str(uuid4()),
            "kind": "hospital",
            "startsAt": (starts_at or clock.now).isoformat(),
            "endsAt": ends_at and ends_at.isoformat(),
        }
        return await client.post(f"/patients/{patient['id']}/absences", json=body | fields)

    return post


@pytest.fixture(params=["team", "organisation"])
def outsider_client(request, other_team_client, other_organisation_client):
    """Runs the test twice: as a coordinator of another team, and of another organisation."""
    return other_team_client if request.param == "team" else other_organisation_client
