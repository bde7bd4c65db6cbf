"""The body reader, base model and field types that the order, FHIR and advice feeds share."""

import json
import re
from collections import Counter
from collections.abc import Mapping
from datetime import date, time
from decimal import Decimal
from functools import cache
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends, Request
from pydantic import (
    BaseModel,
    BeforeValidator,
    Field,
    StringConstraints,
    ValidationError,
    model_validator,
)
from pydantic_core import InitErrorDetails

from roundwell.errors import (
    MAX_FIELD_ERRORS,
    InvalidFieldError,
    InvalidFieldsError,
    build_field_error,
)
from roundwell.feed_spellings import (
    collapse_white_space,
    fold_code,
    parse_date,
    parse_instant,
    parse_number,
    parse_time,
)
from roundwell.schemas import ApiRequest, Instant, NormalizedText, Number, Quantity

Model = TypeVar("Model", bound=BaseModel)


# Control characters other than white space, direction overrides, and unpaired surrogates.
UNPRINTABLE_PATTERN = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\u202a-\u202e\u2066-\u2069\ud800-\udfff]"
)


def check_printable(value: object) -> object:
    if isinstance(value, str) and (match := UNPRINTABLE_PATTERN.search(value)):
        raise ValueError(f"must not contain the unprintable character U+{ord(match[0]):04X}")
    return value


def normalize_line(value: object) -> object:
    return check_printable(collapse_white_space(value)) if isinstance(value, str) else value


def normalize_code(value: object) -> object:
    return check_printable(fold_code(value)) if isinstance(value, str) else value


Printable = BeforeValidator(check_printable)
SingleLine = BeforeValidator(normalize_line)
CaseInsensitive = BeforeValidator(normalize_code)
LenientNumber = BeforeValidator(parse_number)

FeedText = Annotated[
    str, StringConstraints(min_length=1, max_length=200), NormalizedText, SingleLine
]
FeedBoolean = Annotated[bool, CaseInsensitive]
FeedUuid = Annotated[UUID, CaseInsensitive]
FeedNumber = Annotated[Number, LenientNumber]
FeedQuantity = Annotated[Quantity, LenientNumber]
FeedDate = Annotated[
    date, Field(ge=date(1880, 1, 1), lt=date(2200, 1, 1)), BeforeValidator(parse_date)
]
FeedTime = Annotated[time, BeforeValidator(parse_time)]
FeedInstant = Annotated[Instant, BeforeValidator(parse_instant)]


def fold_field_name(name: str) -> str:
    return name.strip().replace("_", "").lower()


@cache
def index_fields(model: type[BaseModel]) -> dict[str, tuple[str, bool]]:
    """Map each folded field name to the field's alias and whether it is required."""
    return {
        fold_field_name(field.alias or name): (field.alias or name, field.is_required())
        for name, field in model.model_fields.items()
    }


def is_blank(value: object) -> bool:
    return value is None or (isinstance(value, str) and not value.strip())


class FeedModel(ApiRequest):
    """A feed object. Field names match in any letter case, and a blank optional field is absent."""

    @model_validator(mode="before")
    @classmethod
    def normalize_fields(cls, document: object) -> object:
        if not isinstance(document, dict):
            return document
        fields = index_fields(cls)
        normalized = {}
        for name, value in document.items():
            # An unknown field counts as required, so that it is kept and then refused.
            alias, is_required = fields.get(fold_field_name(name), (name, True))
            if not is_required and is_blank(value):
                continue
            if alias in normalized:
                raise_field_errors({alias: "occurs twice, in different spellings"})
            normalized[alias] = value
        return normalized


def raise_field_errors(messages: Mapping[str, str]) -> None:
    """Fail a model validator with an error on each field alias in `messages`, if there is any."""
    errors = [
        InitErrorDetails(
            type="value_error", loc=(alias,), input=None, ctx={"error": ValueError(message)}
        )
        for alias, message in messages.items()
    ]
    if errors:
        raise ValidationError.from_exception_data("FeedModel", errors)


def build_unique_object(pairs: list[tuple[str, object]]) -> dict[str, object]:
    document = dict(pairs)
    if len(document) < len(pairs):
        name, _ = Counter(name for name, _ in pairs).most_common(1)[0]
        raise ValueError(f"the key {name!r} occurs twice in one object")
    return document


def parse_feed_body(body: bytes) -> object:
    """Parse JSON in UTF-8, UTF-16 or UTF-32, with or without a byte-order mark."""
    try:
        return json.loads(body, parse_float=Decimal, object_pairs_hook=build_unique_object)
    except (ValueError, ArithmeticError, RecursionError) as error:
        raise InvalidFieldError("body", f"must be valid JSON in UTF-8: {error}") from error


async def read_feed_body(request: Request) -> bytes:
    return await request.body()


FeedBody = Annotated[bytes, Depends(read_feed_body)]


async def read_feed_document(body: FeedBody) -> object:
    return parse_feed_body(body)


FeedDocument = Annotated[object, Depends(read_feed_document)]


def validate_feed_document(model: type[Model], document: object) -> Model:
    try:
        return model.model_validate(document)
    except ValidationError as error:
        first_errors = error.errors()[:MAX_FIELD_ERRORS]
        raise InvalidFieldsError(
            [build_field_error(details["loc"], details["msg"]) for details in first_errors]
        ) from error
