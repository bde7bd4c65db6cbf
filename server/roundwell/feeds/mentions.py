"""The patients and orders that a refused message mentions, however invalid the rest of it is."""

import json
from collections.abc import Iterable, Iterator
from contextlib import suppress
from dataclasses import dataclass

from pydantic import TypeAdapter, ValidationError

from roundwell.feed_input import FeedText, fold_field_name
from roundwell.feed_spellings import fold_code
from roundwell.feeds.fhir.errors import ElementError, validate_element
from roundwell.feeds.fhir.request_header import read_request_ref
from roundwell.feeds.fhir.resources import Identified
from roundwell.orders.input import MAX_ORDERS_PER_MESSAGE, FeedCareNumber

MAX_MENTIONED_PATIENTS = 20
CARE_NUMBER_ADAPTER = TypeAdapter[str](FeedCareNumber)
REF_ADAPTER = TypeAdapter[str](FeedText)

JsonObject = dict[str, object]


@dataclass(frozen=True)
class Mentions:
    care_numbers: list[str]
    # pharmacyRefs, or the references of FHIR requests.
    refs: list[str]


def list_objects(body: bytes) -> list[JsonObject]:
    """Return every JSON object up to the first syntax error, with folded field names."""
    objects: list[JsonObject] = []

    def collect_object(document: JsonObject) -> JsonObject:
        objects.append({fold_field_name(name): value for name, value in document.items()})
        return document

    with suppress(ValueError, RecursionError):
        json.loads(body, object_hook=collect_object)
    return objects


def select_valid(adapter: TypeAdapter[str], values: Iterable[object], limit: int) -> list[str]:
    valid = set()
    for value in filter(None, values):
        with suppress(ValidationError):
            valid.add(adapter.validate_python(str(value) if type(value) is int else value))
    return sorted(valid)[:limit]


def is_code(value: object, code: str) -> bool:
    return isinstance(value, str) and fold_code(value) == fold_code(code)


def build_mentions(care_numbers: Iterable[object], refs: Iterable[object]) -> Mentions:
    return Mentions(
        select_valid(CARE_NUMBER_ADAPTER, care_numbers, MAX_MENTIONED_PATIENTS),
        select_valid(REF_ADAPTER, refs, MAX_ORDERS_PER_MESSAGE),
    )


def find_order_mentions(body: bytes) -> Mentions:
    objects = list_objects(body)
    return build_mentions(
        (item.get("carenumber") for item in objects), (item.get("pharmacyref") for item in objects)
    )


def find_fhir_mentions(body: bytes, care_number_system: str | None) -> Mentions:
    objects = list_objects(body)
    care_numbers = (
        item.get("value")
        for item in objects
        if care_number_system and is_code(item.get("system"), care_number_system)
    )
    return build_mentions(care_numbers, iterate_request_refs(objects))


def iterate_request_refs(objects: list[JsonObject]) -> Iterator[str]:
    for item in objects:
        if is_code(item.get("resourcetype"), "MedicationRequest"):
            with suppress(ElementError):
                yield read_request_ref(validate_element(Identified, item))
