"""The patient that a message is about."""

from dataclasses import dataclass

from roundwell.feeds.fhir.datatypes import FhirModel, Reference
from roundwell.feeds.fhir.errors import ElementError, prefix_errors, validate_element
from roundwell.feeds.fhir.message import Entry, Message
from roundwell.feeds.fhir.resources import HumanName, Identified, Patient
from roundwell.orders.input import PatientInput
from roundwell.patients.models import Patient as StoredPatient
from roundwell.patients.schemas import normalize_care_number

NAME_USE_RANKS = {"official": 0, "usual": 1, None: 2}


class PatientPointer(FhirModel):
    subject: Reference | None = None
    patient: Reference | None = None


@dataclass(frozen=True)
class Subject:
    # The FHIRPath of the reference.
    path: str
    care_number: str
    patient_entry: Entry | None


def list_subject_entries(message: Message) -> list[Entry]:
    return [*message.list_entries("MedicationRequest"), *message.list_entries("AllergyIntolerance")]


def read_subject(entry: Entry, message: Message, care_number_system: str | None) -> Subject:
    pointer = entry.parse(PatientPointer)
    path = f"{entry.path}.{'patient' if pointer.patient else 'subject'}"
    if care_number_system is None:
        raise ElementError(path, "the organisation has no care-number system configured")
    reference = pointer.patient or pointer.subject or Reference()
    patient_entry = message.resolve(reference, entry, "Patient")
    identifiers = patient_entry.parse(Identified).identifier if patient_entry else []
    care_numbers = {
        normalize_care_number(identifier.value)
        for identifier in filter(None, [reference.identifier, *identifiers])
        if identifier.value
        and identifier.use != "old"
        and (identifier.system or "").lower() == care_number_system.lower()
    }
    if len(care_numbers) != 1:
        raise ElementError(
            path,
            f"must lead to exactly one identifier with the system {care_number_system}, in "
            f"its own identifier or in a Patient in this message; found {len(care_numbers)}",
        )
    return Subject(path, care_numbers.pop(), patient_entry)


def read_single_subject(message: Message, care_number_system: str | None) -> Subject:
    subjects = [
        read_subject(entry, message, care_number_system) for entry in list_subject_entries(message)
    ]
    for subject in subjects:
        if subject.care_number != subjects[0].care_number:
            raise ElementError(subject.path, "a message must be about one patient")
    return next((subject for subject in subjects if subject.patient_entry), subjects[0])


def map_patient(subject: Subject, stored: StoredPatient | None) -> PatientInput:
    """Return the patient's details. What the message omits is taken from the stored patient."""
    entry = subject.patient_entry
    if entry is None and stored is None:
        raise ElementError(
            subject.path, "the patient is new; send a Patient with name and birthDate in a Bundle"
        )
    fields: dict[str, object] = {"careNumber": subject.care_number}
    if stored:
        fields |= {"name": stored.name, "birthDate": stored.birth_date}
    if entry:
        patient = entry.parse(Patient)
        sent_fields = {"name": choose_name(patient.name), "birthDate": patient.birth_date}
        fields |= {name: value for name, value in sent_fields.items() if value}
    with prefix_errors(entry.path if entry else subject.path):
        return validate_element(PatientInput, fields)


def choose_name(names: list[HumanName]) -> str | None:
    ranked = sorted(names, key=lambda name: NAME_USE_RANKS.get(name.use, len(NAME_USE_RANKS)))
    texts = (name.text or " ".join(filter(None, [*name.given, name.family])) for name in ranked)
    return next(filter(None, texts), None)
