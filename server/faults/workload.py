"""The patients of a run and the writes about them."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from faults.stack import Stack
from roundwell.clock import read_system_clock

PATIENT_COUNT = 30
DOSES_PER_PATIENT = 10
ACCOUNT_REQUEST_COUNT = 10

PATIENT_NAME = "Wilhelmina Oosterhuis"
BIRTH_DATE = "1938-04-17"
CARE_NUMBER_PREFIX = "ZORG7731"
DRUG = "Hydrochlorothiazide"
NOTE = "Swallowed with apple sauce"
PATIENT_DATA = (PATIENT_NAME, BIRTH_DATE, CARE_NUMBER_PREFIX, DRUG, NOTE)

Document = dict[str, Any]


@dataclass(frozen=True)
class Write:
    id: UUID
    path: str
    token: str
    body: Document
    # Where the row with this id is stored, and the sinks that must get one message about it.
    table: str
    recipients: tuple[str, ...] = ()


def build_order_message(stack: Stack, patient_index: int, order_count: int) -> Document:
    local_now = read_system_clock().astimezone(stack.accounts.time_zone)
    order = {
        "drug": DRUG,
        "strength": "25 mg",
        "dose": 1,
        "unit": "tablet",
        "route": "oral",
        "schedule": [f"{local_now:%H:%M}"],
        "startDate": f"{local_now:%Y-%m-%d}",
        "highRisk": False,
        "status": "active",
    }
    return {
        "patient": {
            "careNumber": f"{CARE_NUMBER_PREFIX}{patient_index}",
            "name": PATIENT_NAME,
            "birthDate": BIRTH_DATE,
            "anticoagulant": True,
        },
        "orders": [order | {"pharmacyRef": f"RX-{patient_index}-{n}"} for n in range(order_count)],
    }


async def create_patient(stack: Stack, patient_index: int) -> list[Document]:
    """Return the new patient's doses, which are due now."""
    accounts = stack.accounts
    message = build_order_message(stack, patient_index, DOSES_PER_PATIENT)
    response = await stack.send_request("POST", "/feed/orders", accounts.pharmacy_key, message)
    response.raise_for_status()
    link = {"careNumber": message["patient"]["careNumber"], "teamId": str(accounts.team_id)}
    response = await stack.send_request("POST", "/patients/link", accounts.coordinator_token, link)
    path = f"/patients/{response.raise_for_status().json()['id']}/administrations"
    response = await stack.send_request("GET", path, accounts.nurse_token)
    return list(response.raise_for_status().json())


def build_signature(stack: Stack, dose: Document) -> Write:
    acted_at = read_system_clock().isoformat()
    body = {"version": dose["version"], "action": "given", "actedAt": acted_at, "note": NOTE}
    path = f"/administrations/{dose['id']}/act"
    return Write(uuid4(), path, stack.accounts.nurse_token, body, "administration_event")


def build_measurement(stack: Stack, patient_id: str) -> Write:
    body = {"patientId": patient_id, "value": 2.7, "source": "manual", "note": NOTE}
    body["measuredAt"] = read_system_clock().isoformat()
    token = stack.accounts.nurse_token
    return Write(uuid4(), "/inr", token, body, "inr_measurement", ("anticoagulation",))


def build_announcement(stack: Stack, patient_id: str) -> Write:
    body = {"patientId": patient_id, "title": PATIENT_NAME, "body": NOTE, "shared": True}
    body["priority"] = "important"
    token = stack.accounts.coordinator_token
    recipients = ("anticoagulation", "pharmacy", "relay")
    return Write(uuid4(), "/announcements", token, body, "announcement", recipients)


def build_account_request(stack: Stack) -> Write:
    body = {"name": "Zoe Jansen", "email": "zoe@linden.example", "organisation": "L", "team": "N"}
    token = stack.accounts.nurse_token
    return Write(uuid4(), "/account-requests", token, body, "account_request", ("smtp",))


async def prepare_writes(stack: Stack) -> list[Write]:
    registration = {"token": "push-token", "platform": "android"}
    nurse_token = stack.accounts.nurse_token
    (
        await stack.send_request("PUT", "/me/push-token", nurse_token, registration)
    ).raise_for_status()
    writes: list[Write] = []
    for patient_index in range(PATIENT_COUNT):
        doses = await create_patient(stack, patient_index)
        patient_id = doses[0]["patientId"]
        writes += [build_signature(stack, dose) for dose in doses]
        writes += [build_measurement(stack, patient_id), build_announcement(stack, patient_id)]
        if patient_index % (PATIENT_COUNT // ACCOUNT_REQUEST_COUNT) == 0:
            writes.append(build_account_request(stack))
    return writes
