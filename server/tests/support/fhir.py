"""Small FHIR resources with valid defaults, and the mapping without HTTP."""

from datetime import date

import pytest

from roundwell.feeds.fhir.errors import ElementError
from roundwell.feeds.fhir.message import read_message
from roundwell.feeds.fhir.orders import MappingContext, map_requests
from roundwell.organisations.round_times import DEFAULT_ROUND_TIMES
from tests.support.clock import TIME_ZONE

CARE_NUMBER_SYSTEM = "https://linden.example/care-number"
HIGH_RISK_URL = "https://roundwell.invalid/fhir/StructureDefinition/high-risk"
DOSE_SOURCE_URL = "https://roundwell.invalid/fhir/StructureDefinition/dose-source"
DOSAGE_PATH = "MedicationRequest.dosageInstruction[0]"
REPEAT_PATH = f"{DOSAGE_PATH}.timing.repeat"
CONTEXT = MappingContext(TIME_ZONE, DEFAULT_ROUND_TIMES, received_on=date(2027, 1, 11))


def build_quantity(value, unit):
    return {"value": value, "unit": unit}


def build_frequency(frequency, period, unit):
    return {"frequency": frequency, "period": period, "periodUnit": unit}


def build_maximum(value, unit, hours):
    return {"numerator": build_quantity(value, unit), "denominator": {"value": hours, "code": "h"}}


def build_dosage(repeat=None, *, dose=500, unit="mg", **elements):
    return {
        "timing": {"repeat": {"timeOfDay": ["08:00:00"]} if repeat is None else repeat},
        "doseAndRate": [{"doseQuantity": build_quantity(dose, unit)}],
    } | elements


def build_request(*dosages, **elements):
    return {
        "resourceType": "MedicationRequest",
        "id": "rx-1",
        "status": "active",
        "intent": "order",
        "medicationCodeableConcept": {"text": "Metformin 500 mg tablet"},
        "subject": {"reference": "Patient/p1"},
        "dosageInstruction": list(dosages or [build_dosage()]),
    } | elements


def build_patient(care_number="C1001", **elements):
    return {
        "resourceType": "Patient",
        "id": "p1",
        "identifier": [{"system": CARE_NUMBER_SYSTEM, "value": care_number}],
        "name": [{"given": ["Maria"], "family": "Visser"}],
        "birthDate": "1941-03-14",
    } | elements


def build_allergy(name, **elements):
    return {
        "resourceType": "AllergyIntolerance",
        "code": {"text": name},
        "patient": {"reference": "Patient/p1"},
    } | elements


def build_bundle(*resources):
    entries = [{"resource": resource} for resource in resources]
    return {"resourceType": "Bundle", "type": "collection", "entry": entries}


def map_orders(document):
    """Return the orders of `document` as the preview shows them."""
    requests = map_requests(read_message(document), CONTEXT)
    return [
        order.model_dump(mode="json", by_alias=True)
        for request in requests
        for order in request.orders
    ]


def map_dosage(dosage, **request_elements):
    (order,) = map_orders(build_request(dosage, **request_elements))
    return order


def get_refused_element(document):
    with pytest.raises(ElementError) as refusal:
        map_orders(document)
    return refusal.value.issues[0].expression


async def post_bundle(client, *resources):
    return await client.post("/feed/fhir", json=build_bundle(build_patient(), *resources))
