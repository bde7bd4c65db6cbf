"""The patients and orders that a refused message mentions, however invalid the rest of it is."""

import json
from collections.abc import Iterable
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from typing import TypeVar

from pydantic import TypeAdapter, ValidationError

from roundwell.feed_input import FeedInstant, FeedText, fold_field_name
from roundwell.feed_spellings import fold_code
from roundwell.feeds.fhir.errors import ElementError, validate_element
from roundwell.feeds.fhir.request_header import read_request_ref
from roundwell.feeds.fhir.resources import MAX_ENTRIES, Identified, Meta
from roundwell.orders.input import MAX_ORDERS_PER_MESSAGE, FeedCareNumber

MAX_MENTIONED_PATIENTS = 20
CARE_NUMBER_ADAPTER = TypeAdapter[str](FeedCareNumber)
REF_ADAPTER = TypeAdapter[str](FeedText)
INSTANT_ADAPTER = TypeAdapter[datetime](FeedInstant)

JsonObject = dict[str, object]
Value = TypeVar("Value")


@dataclass(frozen=True)
class Mentions:
    care_numbers: list[str]
    # pharmacyRefs, or the references of FHIR requests.
    refs: list[str]
    issue_times: set[datetime]


def list_objects(body: bytes) -> list[JsonObject]:
    """Return every JSON object up to the first syntax error, with folded field names."""
    objects: list[JsonObject] = []

    def collect_object(document: JsonObject) -> JsonObject:
        objects.append({fold_field_name(name): value for name, value in document.items()})
        return document

    # One name in the wrong encoding, or with a raw line break, must not hide the care number.
    text = body.decode(json.detect_encoding(body), errors="replace")
    with suppress(ValueError, RecursionError):
        json.loads(text, object_hook=collect_object, strict=False)
    return objects


def select_valid(adapter: TypeAdapter[Value], values: Iterable[object]) -> set[Value]:
    valid = set()
    for value in filter(None, values):
        with suppress(ValidationError):
            valid.add(adapter.validate_python(str(value) if type(value) is int else value))
    return valid


def is_code(value: object, code: str) -> bool:
    return isinstance(value, str) and fold_code(value) == fold_code(code)


def build_mentions(
    *, care_numbers: Iterable[object], refs: Iterable[object], issue_times: Iterable[object]
) -> Mentions:
    return Mentions(
        sorted(select_valid(CARE_NUMBER_ADAPTER, care_numbers))[:MAX_MENTIONED_PATIENTS],
        sorted(select_valid(REF_ADAPTER, refs))[:MAX_ORDERS_PER_MESSAGE],
        select_valid(INSTANT_ADAPTER, issue_times),
    )


def find_order_mentions(body: bytes) -> Mentions:
    objects = list_objects(body)
    return build_mentions(
        care_numbers=(item.get("carenumber") for item in objects),
        refs=(item.get("pharmacyref") for item in objects),
        issue_times=(item.get("issuedat") for item in objects),
    )


def find_fhir_mentions(body: bytes, care_number_system: str | None) -> Mentions:
    objects = list_objects(body)
    requests = [item for item in objects if is_code(item.get("resourcetype"), "MedicationRequest")]
    requests = requests[:MAX_ENTRIES]
    return build_mentions(
        care_numbers=(
            item.get("value")
            for item in objects
            if care_number_system and is_code(item.get("system"), care_number_system)
        ),
        refs=map(find_request_ref, requests),
        issue_times=map(find_last_updated, requests),
    )


def find_request_ref(request: JsonObject) -> str | None:
    try:
        return read_request_ref(validate_element(Identified, request))
    except ElementError:
        return None


def find_last_updated(request: JsonObject) -> datetime | None:
    try:
        return validate_element(Meta, request.get("meta", {})).last_updated
    except ElementError:
        return None
