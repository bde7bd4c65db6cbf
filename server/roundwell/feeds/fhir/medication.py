"""The name, strength and form of what a request orders."""

from dataclasses import dataclass

from roundwell.feeds.fhir.datatypes import Ratio
from roundwell.feeds.fhir.errors import ElementError
from roundwell.feeds.fhir.instructions import read_label
from roundwell.feeds.fhir.message import Entry, Message
from roundwell.feeds.fhir.quantities import describe_quantity
from roundwell.feeds.fhir.resources import Ingredient, Medication, MedicationRequest


@dataclass(frozen=True)
class Product:
    drug: str
    strength: str = ""
    form: str | None = None


def read_product(request: MedicationRequest, entry: Entry, message: Message) -> Product:
    concept, reference = request.medication_codeable_concept, request.medication_reference
    if concept and not reference:
        return Product(read_label(concept, f"{entry.path}.medicationCodeableConcept"))
    if concept or not reference:
        raise ElementError(
            f"{entry.path}.medication",
            "needs either medicationCodeableConcept or medicationReference",
        )
    if medication_entry := message.resolve(reference, entry, "Medication"):
        return read_medication(medication_entry, entry, message)
    if reference.display:
        return Product(reference.display)
    raise ElementError(
        f"{entry.path}.medicationReference",
        "must point to a Medication in this message or have a display",
    )


def read_medication(entry: Entry, request_entry: Entry, message: Message) -> Product:
    medication = entry.parse(Medication)
    if medication.status == "entered-in-error":
        raise ElementError(f"{entry.path}.status", "the Medication was entered in error")
    names = [find_ingredient_name(item, request_entry, message) for item in medication.ingredient]
    strengths = [describe_strength(item.strength) for item in medication.ingredient]
    ingredients = " + ".join(
        f"{name} {strength}".strip() for name, strength in zip(names, strengths, strict=True)
    )
    form = medication.form.label
    if drug := medication.code.label:
        if len(names) == 1:
            return Product(drug, strengths[0], form)
        # Several strengths mean nothing without the name of each ingredient.
        return Product(drug, ingredients if all(names) and all(strengths) else "", form)
    if names and all(names):
        return Product(ingredients, "", form)
    raise ElementError(f"{entry.path}.code", "needs text, a display or named ingredients")


def find_ingredient_name(ingredient: Ingredient, request_entry: Entry, message: Message) -> str:
    item_entry = message.resolve(ingredient.item_reference, request_entry, "Medication")
    concept = item_entry.parse(Medication).code if item_entry else ingredient.item_codeable_concept
    return concept.label or ingredient.item_reference.display or ""


def describe_strength(strength: Ratio | None) -> str:
    if strength is None or strength.numerator is None:
        return ""
    numerator = describe_quantity(strength.numerator)
    denominator = describe_quantity(strength.denominator) if strength.denominator else "1"
    return numerator if denominator == "1" else f"{numerator}/{denominator.removeprefix('1 ')}"
