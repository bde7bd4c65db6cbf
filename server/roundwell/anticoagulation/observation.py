"""An INR measurement as an HL7 FHIR R4 Observation."""

from typing import Any
from zoneinfo import ZoneInfo

from roundwell.anticoagulation.models import InrMeasurement, InrRemark, InrSource
from roundwell.patients.models import Patient

LOINC_BY_SOURCE = {
    InrSource.METER: ("46418-0", "INR in Capillary blood by Coagulation assay"),
    InrSource.MANUAL: ("34714-6", "INR in Blood by Coagulation assay"),
}
REMARK_TEXTS = {
    InrRemark.BLEEDING: "Bleeding or bruising",
    InrRemark.MISSED_DOSES: "Missed doses",
    InrRemark.NEW_MEDICINE: "New medicine",
}
LABORATORY_CATEGORY = {
    "system": "http://terminology.hl7.org/CodeSystem/observation-category",
    "code": "laboratory",
}


def build_patient_resource(patient: Patient, care_number_system: str | None) -> dict[str, Any]:
    identifier = {"value": patient.care_number}
    if care_number_system is not None:
        identifier["system"] = care_number_system
    return {
        "resourceType": "Patient",
        "id": "patient",
        "identifier": [identifier],
        "name": [{"text": patient.name}],
        "birthDate": patient.birth_date.isoformat(),
    }


def list_notes(measurement: InrMeasurement) -> list[str]:
    notes = [REMARK_TEXTS[InrRemark(remark)] for remark in measurement.remarks]
    if measurement.note is not None:
        notes.append(measurement.note)
    return notes


def build_observation(
    measurement: InrMeasurement,
    *,
    patient: Patient,
    performer_name: str,
    care_number_system: str | None,
    time_zone: ZoneInfo,
    include_notes: bool,
) -> dict[str, Any]:
    """Return the resource. Its id is the `measurementId` that advice refers to."""
    loinc_code, loinc_display = LOINC_BY_SOURCE[measurement.source]
    observation: dict[str, Any] = {
        "resourceType": "Observation",
        "id": str(measurement.id),
        "contained": [build_patient_resource(patient, care_number_system)],
        "status": "final" if measurement.retracted_at is None else "entered-in-error",
        "category": [{"coding": [LABORATORY_CATEGORY]}],
        "code": {
            "coding": [
                {"system": "http://loinc.org", "code": loinc_code, "display": loinc_display}
            ],
            "text": "INR",
        },
        "subject": {"reference": "#patient"},
        "effectiveDateTime": measurement.measured_at.astimezone(time_zone).isoformat(
            timespec="seconds"
        ),
        "performer": [{"display": performer_name}],
        "valueQuantity": {
            "value": float(measurement.value),
            "unit": "INR",
            "system": "http://unitsofmeasure.org",
            "code": "{INR}",
        },
    }
    if measurement.meter_serial is not None:
        observation["device"] = {"identifier": {"value": measurement.meter_serial}}
    # FHIR allows no empty array.
    if include_notes and (notes := list_notes(measurement)):
        observation["note"] = [{"text": text} for text in notes]
    return observation
