"""Stored records, and for each operation a request on them that succeeds."""

from io import BytesIO
from types import SimpleNamespace
from uuid import uuid4

import pytest
from PIL import Image

from tests.support import announcements, anticoagulation, double_checks, fhir, rounds
from tests.support.rounds import build_order, read_json

NOW = "2027-01-11T08:00:00+01:00"
ORDERS = [
    build_order(),
    build_order(pharmacyRef="RX-2", drug="Insulin", highRisk=True),
    build_order(pharmacyRef="RX-3", drug="Morphine", highRisk=True),
    build_order(pharmacyRef="RX-4", drug="Digoxin", highRisk=True),
    rounds.build_as_needed_order(maxDose=2) | {"pharmacyRef": "RX-5"},
    rounds.build_advice_order(pharmacyRef="RX-6", tabletMg=3),
]
FHIR_REPEAT = fhir.build_frequency(2, 1, "d") | {"boundsPeriod": {"start": "2027-01-01"}}
FHIR_BUNDLE = fhir.build_bundle(
    fhir.build_patient(birthDate="1941-03-12"),
    fhir.build_allergy("Penicillin"),
    fhir.build_request(
        fhir.build_dosage(FHIR_REPEAT, maxDosePerPeriod=fhir.build_maximum(2000, "mg", 24)),
        authoredOn=NOW,
    ),
)


def encode_photo():
    output = BytesIO()
    Image.new("RGB", (8, 8)).save(output, format="JPEG")
    return output.getvalue()


@pytest.fixture
async def patient(create_linked_patient, care_number_system):  # noqa: ARG001 (for the FHIR feed)
    return await create_linked_patient(*ORDERS)


@pytest.fixture
async def dose_records(
    patient,
    coordinator,
    coordinator_client,
    checker,
    checker_client,
    post_as_needed_dose,
    record_action,
):
    doses = {row["drug"]: row for row in await rounds.list_administrations(checker_client, patient)}
    orders = (await rounds.get_snapshot(checker_client, patient))["orders"]
    [order_id] = [order["id"] for order in orders if order["drug"] == "Paracetamol"]
    photo_path = f"/administrations/{doses['Insulin']['id']}/photos"
    return SimpleNamespace(
        due=doses["Metformin"],
        unchecked=doses["Insulin"],
        order_id=order_id,
        given=await record_action(read_json(await post_as_needed_dose(order_id))),
        photo=read_json(await coordinator_client.post(photo_path, files={"file": encode_photo()})),
        sent_check=await double_checks.request_check(coordinator_client, doses["Digoxin"], checker),
        received_check=await double_checks.request_check(
            checker_client, doses["Morphine"], coordinator
        ),
    )


@pytest.fixture
async def care_records(patient, coordinator_client, anticoagulation_client, post_absence):
    measurement = await anticoagulation.record_measurement(coordinator_client, patient)
    absence_period = {"startsAt": "2027-01-12T08:00:00Z", "endsAt": "2027-01-13T08:00:00Z"}
    return SimpleNamespace(
        measurement=measurement,
        advice=await anticoagulation.feed_advice(anticoagulation_client, measurement),
        announcement=await announcements.create_announcement(coordinator_client, patient),
        absence=read_json(await post_absence(patient, **absence_period)),
    )


@pytest.fixture
def valid_bodies(patient, dose_records, care_records, team, checker):
    """By path, because no path has two operations with a body."""
    new_id = {"id": str(uuid4())}
    new_record = new_id | {"patientId": patient["id"]}
    measurement_id = care_records.measurement["id"]
    return {
        "/absences/{absence_id}/end": {"endsAt": "2027-01-12T12:00:00Z"},
        "/account-requests": {
            "name": "Zoë Jansen",
            "email": "zoe@linden.example",
            "organisation": "Linden Care",
            "team": "North",
        },
        "/acknowledgements": new_record
        | {"kind": "advice_late", "subjectId": measurement_id, "note": "Phoned"},
        "/administrations/{administration_id}/act": new_id
        | {"version": 1, "action": "given", "actedAt": NOW},
        "/administrations/{administration_id}/correct": new_id
        | {"version": 2, "status": "due", "actedAt": NOW, "correctionReason": "Mistake"},
        "/administrations/{administration_id}/effect": new_id | {"effect": "Good", "notedAt": NOW},
        "/administrations/{administration_id}/photos": {"file": encode_photo()},
        "/announcements": new_record | announcements.CONTENT | {"shared": True},
        "/announcements/{announcement_id}": announcements.CONTENT | {"shared": True},
        "/announcements/{announcement_id}/read": {"version": 1},
        "/as-needed-doses": new_id
        | {"orderId": dose_records.order_id, "dose": 1, "indication": "Pain", "preparedAt": NOW},
        "/auth/sign-in": {"idToken": "malformed", "nonce": "nonce"},
        "/double-checks": new_id
        | {"administrationId": dose_records.unchecked["id"], "checkerId": str(checker.id)},
        "/double-checks/{check_id}/decide": {"decision": "approved"},
        "/feed/advice": new_id
        | {
            "measurementId": measurement_id,
            "issuedAt": NOW,
            "days": anticoagulation.build_days(1.5),
            "nextMeasurementDate": "2027-01-18",
            "targetRange": {"min": 2, "max": 3},
        },
        "/feed/fhir": FHIR_BUNDLE,
        "/feed/fhir/preview": FHIR_BUNDLE,
        "/feed/orders": rounds.build_message(ORDERS[0], ORDERS[4], allergies=["Penicillin"]),
        "/inr": new_record | {"value": 2.4, "measuredAt": NOW, "source": "manual"},
        "/me": {"onDuty": True},
        "/me/push-token": {"token": "push-token", "platform": "ios"},
        "/patients/link": {"careNumber": rounds.CARE_NUMBER, "teamId": str(team.id)},
        "/patients/lookup": {"careNumber": rounds.CARE_NUMBER},
        "/patients/{patient_id}/absences": new_id
        | {"kind": "hospital", "startsAt": NOW, "endsAt": "2027-01-11T12:00:00Z"},
    }


@pytest.fixture
def build_valid_request(patient, dose_records, care_records, valid_bodies):
    def build(operation):
        needs_given_dose = operation.path.endswith(("/correct", "/effect"))
        is_decision = operation.path.endswith("/decide")
        records = {
            "absence_id": care_records.absence,
            "administration_id": dose_records.given if needs_given_dose else dose_records.due,
            "advice_id": care_records.advice,
            "announcement_id": care_records.announcement,
            "check_id": dose_records.received_check if is_decision else dose_records.sent_check,
            "measurement_id": care_records.measurement,
            "photo_id": dose_records.photo,
            **dict.fromkeys(("id", "patientId", "patient_id"), patient),
        }
        values = {name: record["id"] for name, record in records.items()}
        values |= {"from": "2027-01-11", "to": "2027-01-12", "month": "2027-01"}
        request = {"path": {}, "query": {}}
        for parameter in operation.definition.get("parameters", []):
            request[parameter["in"]][parameter["name"]] = values[parameter["name"]]
        return request | ({"body": valid_bodies[operation.path]} if operation.media_type else {})

    return build
