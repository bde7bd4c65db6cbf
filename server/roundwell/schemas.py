"""Base classes and field types of the HTTP API's request and response bodies."""

import unicodedata
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
    model_validator,
)
from pydantic.alias_generators import to_camel

MIN_INSTANT = datetime(2000, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)
MAX_FIELD_COUNT = 100


class ApiRequest(BaseModel):
    """A request body: camelCase on the wire, with unknown fields refused."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")

    @model_validator(mode="before")
    @classmethod
    def check_field_count(cls, document: object) -> object:
        """Each unknown field costs an error object, and 1 MB of them would block the process."""
        if isinstance(document, dict) and len(document) > MAX_FIELD_COUNT:
            raise ValueError(f"must have at most {MAX_FIELD_COUNT} fields, got {len(document)}")
        return document


class ApiResponse(BaseModel):
    """A response body: camelCase on the wire, with every field present."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def normalize_text(value: object) -> object:
    """Strip and NFC-normalize a string, refusing the characters that PostgreSQL can't store."""
    if not isinstance(value, str):
        return value
    if "\x00" in value:
        raise ValueError("must not contain a NUL character")
    return unicodedata.normalize("NFC", value).strip()


def convert_blank_to_none(value: str | None) -> str | None:
    return value or None


def convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


# Constraints precede the validator so that they apply to the normalized string.
NormalizedText = BeforeValidator(normalize_text)
ShortText = Annotated[str, StringConstraints(min_length=1, max_length=200), NormalizedText]
RequiredNote = Annotated[str, StringConstraints(min_length=1, max_length=1000), NormalizedText]
OptionalNote = Annotated[
    Annotated[str, StringConstraints(max_length=1000), NormalizedText] | None,
    AfterValidator(convert_blank_to_none),
]
Instant = Annotated[
    AwareDatetime, Field(ge=MIN_INSTANT, lt=MAX_INSTANT), AfterValidator(convert_to_utc)
]
Version = Annotated[int, Field(ge=1, lt=2**31)]

AS_JSON_NUMBER = PlainSerializer(float, return_type=float, when_used="json")
NUMBER_SCHEMA = WithJsonSchema({"type": "number"})
Number = Annotated[Decimal, AS_JSON_NUMBER, NUMBER_SCHEMA]
Quantity = Annotated[
    Decimal, Field(gt=0, lt=10**9, decimal_places=6), AS_JSON_NUMBER, NUMBER_SCHEMA
]


class WriteReceipt(ApiResponse):
    """The part of a response that tells the app which snapshot revision contains its write."""

    patient_revision: int
