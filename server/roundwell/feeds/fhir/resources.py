"""The subset of each FHIR R4 resource that the feed reads."""

from typing import Annotated, ClassVar

from pydantic import ConfigDict, Field, field_validator

from roundwell.feed_input import FeedBoolean, FeedDate, FeedInstant, fold_field_name
from roundwell.feeds.fhir.datatypes import (
    Code,
    CodeableConcept,
    DateOrInstant,
    FhirModel,
    Identifier,
    OpenElement,
    Ratio,
    Reference,
    Text,
)
from roundwell.feeds.fhir.dosage_types import Dosage

MAX_ENTRIES = 1000
MAX_DOSAGES_PER_REQUEST = 50

UNREAD_REQUEST_ELEMENTS = (
    *("contained", "subject"),
    *("language", "text", "statusReason", "category", "priority", "reportedBoolean"),
    *("reportedReference", "encounter", "supportingInformation", "requester", "performer"),
    *("performerType", "recorder", "reasonCode", "reasonReference", "instantiatesCanonical"),
    *("instantiatesUri", "basedOn", "groupIdentifier", "courseOfTherapyType", "insurance"),
    *("dispenseRequest", "substitution", "priorPrescription", "detectedIssue", "eventHistory"),
)


class Meta(OpenElement):
    last_updated: FeedInstant | None = None


class Resource(OpenElement):
    resource_type: Code
    implicit_rules: Text | None = None

    @field_validator("implicit_rules")
    @classmethod
    def refuse_implicit_rules(cls, _rules: str) -> str:
        raise ValueError("implicit rules are not supported: they can change the meaning")


class EntryRequest(OpenElement):
    method: Code | None = None


class BundleEntry(OpenElement):
    full_url: Text | None = None
    resource: dict[str, object] | None = None
    request: EntryRequest = Field(default_factory=EntryRequest)


class Bundle(Resource):
    entry: list[BundleEntry] = Field(default_factory=list, max_length=MAX_ENTRIES)


class Identified(FhirModel):
    """Reads the identifiers of a resource that may be invalid in every other respect."""

    identifier: list[Identifier] = Field(default_factory=list, fail_fast=True)


class RequestHeader(Resource, Identified):
    """The part of a MedicationRequest that a stop needs; its dosage may hold anything."""

    meta: Meta = Field(default_factory=Meta)
    status: Code
    intent: Code
    do_not_perform: FeedBoolean = False


class Annotation(OpenElement):
    text: Text | None = None


class MedicationRequest(RequestHeader):
    # An element of another FHIR version, such as R5's effectiveDosePeriod, must not be ignored.
    model_config = ConfigDict(extra="forbid")
    unread_children: ClassVar[frozenset[str]] = frozenset(
        fold_field_name(name) for name in UNREAD_REQUEST_ELEMENTS
    )

    medication_codeable_concept: CodeableConcept | None = None
    medication_reference: Reference | None = None
    authored_on: DateOrInstant | None = None
    note: list[Annotation] = Field(default_factory=list, fail_fast=True)
    dosage_instruction: Annotated[
        list[Dosage], Field(min_length=1, max_length=MAX_DOSAGES_PER_REQUEST)
    ]


class Ingredient(OpenElement):
    item_codeable_concept: CodeableConcept = Field(default_factory=CodeableConcept)
    item_reference: Reference = Field(default_factory=Reference)
    strength: Ratio | None = None


class Medication(Resource):
    code: CodeableConcept = Field(default_factory=CodeableConcept)
    status: Code | None = None
    form: CodeableConcept = Field(default_factory=CodeableConcept)
    ingredient: list[Ingredient] = Field(default_factory=list, max_length=50)


class HumanName(OpenElement):
    use: Code | None = None
    text: Text | None = None
    family: Text | None = None
    given: list[Text | None] = Field(default_factory=list, fail_fast=True)


class Patient(Resource):
    name: list[HumanName] = Field(default_factory=list, fail_fast=True)
    birth_date: FeedDate | None = None


class AllergyIntolerance(Resource):
    clinical_status: CodeableConcept = Field(default_factory=CodeableConcept)
    verification_status: CodeableConcept = Field(default_factory=CodeableConcept)
    code: CodeableConcept = Field(default_factory=CodeableConcept)
