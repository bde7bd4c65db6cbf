"""The part of a pharmacy message that describes the patient."""

from datetime import datetime

from roundwell.errors import InvalidFieldError
from roundwell.orders.input import PatientInput
from roundwell.patients.models import Patient
from roundwell.rows import ColumnValues, apply_values


def is_superseded(issued_at: datetime | None, stored_issued_at: datetime | None) -> bool:
    """A message without `issuedAt` counts as the latest, also after one from a fast clock."""
    return issued_at is not None and stored_issued_at is not None and issued_at < stored_issued_at


def update_patient_details(
    patient: Patient, details: PatientInput, *, issued_at: datetime | None, now: datetime
) -> list[str]:
    """Return the names of the columns that changed."""
    if details.birth_date != patient.birth_date:
        raise InvalidFieldError(
            "patient.birthDate",
            f"differs from the birth date stored for this careNumber, got {details.birth_date}",
        )
    values: ColumnValues = {}
    if not is_superseded(issued_at, patient.details_issued_at):
        patient.details_issued_at = issued_at or now
        values |= details.model_dump(include={"name", "anticoagulant"}, exclude_none=True)
    if details.allergies is not None and not is_superseded(issued_at, patient.allergies_issued_at):
        patient.allergies_issued_at = issued_at or now
        values["allergies"] = details.allergies
    return apply_values(patient, values)
