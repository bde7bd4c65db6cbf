"""Bodies that skip pydantic are the JSON that pydantic would have written."""

import pytest
from pydantic import TypeAdapter
from sqlalchemy import select

from roundwell.administrations.schemas import AdministrationResponse
from roundwell.bodies import BodyQuery
from roundwell.patients.models import Patient
from roundwell.patients.schemas import PatientResponse
from roundwell.snapshots.schemas import PatientSnapshot
from tests.support.announcements import create_announcement
from tests.support.rounds import build_order, list_administrations, read_json


@pytest.fixture
async def patient(
    create_linked_patient,
    nurse_client,
    coordinator_client,
    run_generation,
    record_action,
    request_nurse_check,
    clock,
):
    patient = await create_linked_patient(
        build_order(dose=0.5, weekdays=["mon", "wed"]),
        build_order(pharmacyRef="RX-2", drug="Heparin", dose=10000, highRisk=True),
        name='Zoë "Ria" Visser',
        allergies=["Penicillin"],
    )
    await record_action((await list_administrations(nurse_client, patient))[1])
    clock.advance(days=2, microseconds=120_000)
    await run_generation()
    heparin, metformin = await list_administrations(nurse_client, patient)
    await request_nurse_check(heparin)
    await record_action(heparin, "report_given")
    await record_action(metformin)
    await create_announcement(coordinator_client, patient)
    return patient


@pytest.mark.parametrize(
    ("path", "schema"),
    [
        ("/patients", PatientResponse),
        ("/patients/{id}/administrations", AdministrationResponse),
        ("/patient-snapshots?id={id}", PatientSnapshot),
    ],
)
async def test_body_equals_the_serialization_of_its_schema(patient, nurse_client, path, schema):
    adapter = TypeAdapter(list[schema])

    response = await nurse_client.get(path.format_map(patient))

    models = adapter.validate_json(response.content, strict=True)
    assert read_json(response) == adapter.dump_python(models, mode="json", by_alias=True) != []


async def test_doses_are_plain_json_numbers(patient, nurse_client):
    response = await nurse_client.get(f"/patients/{patient['id']}/administrations")

    assert [row["dose"] for row in response.json(parse_float=str, parse_int=str)] == [
        "10000",
        "0.5",
    ]


async def test_instant_keeps_its_fraction_of_a_second(patient, nurse_client):
    _, metformin = await list_administrations(nurse_client, patient)

    assert metformin["recordedAt"] == "2027-01-13T07:00:00.120000Z"


def test_field_without_a_column_is_refused():
    with pytest.raises(KeyError, match="revision"):
        BodyQuery(PatientResponse, select(Patient.id))
