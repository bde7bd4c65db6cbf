"""The general-purpose FHIR data types that the feed reads."""

from datetime import date, datetime
from typing import Annotated, ClassVar

from pydantic import (
    BeforeValidator,
    ConfigDict,
    Field,
    PlainValidator,
    TypeAdapter,
    field_validator,
    model_validator,
)

from roundwell.feed_input import (
    CaseInsensitive,
    FeedBoolean,
    FeedDate,
    FeedModel,
    FeedNumber,
    SingleLine,
    fold_field_name,
)
from roundwell.feed_spellings import parse_instant
from roundwell.schemas import NormalizedText

ABSENT_VALUE_SYSTEMS = ("/data-absent-reason", "/v3-NullFlavor")
DATE_ADAPTER = TypeAdapter[date](FeedDate)


def parse_date_or_instant(value: object) -> date | datetime:
    if not (isinstance(value, str) and ":" in value):
        return DATE_ADAPTER.validate_python(value)
    instant = parse_instant(value)
    DATE_ADAPTER.validate_python(instant.date())
    return instant


def convert_integer_to_text(value: object) -> object:
    return str(value) if type(value) is int else value


Text = Annotated[str, NormalizedText, SingleLine]
Code = Annotated[str, NormalizedText, CaseInsensitive, BeforeValidator(convert_integer_to_text)]
DateOrInstant = Annotated[date | datetime, PlainValidator(parse_date_or_instant)]


class FhirModel(FeedModel):
    """Reads the declared children of an object and ignores the others."""

    model_config = ConfigDict(extra="ignore")
    unread_children: ClassVar[frozenset[str]] = frozenset()

    id: Annotated[Text, BeforeValidator(convert_integer_to_text)] | None = None

    @model_validator(mode="before")
    @classmethod
    def drop_unread_children(cls, document: object) -> object:
        if not isinstance(document, dict):
            return document
        # A name with a leading underscore holds the extensions of a primitive value.
        return {
            name: value
            for name, value in document.items()
            if not name.startswith("_") and fold_field_name(name) not in cls.unread_children
        }


class Extension(FhirModel):
    url: Text
    value_boolean: FeedBoolean | None = None
    value_code: Code | None = None
    value_markdown: Text | None = None
    value_period: dict[str, object] | None = None


class OpenElement(FhirModel):
    """An element of which only the declared children matter, unless it is modified."""

    extension: list[Extension] = Field(default_factory=list, fail_fast=True)
    modifier_extension: list[object] = Field(default_factory=list)

    @field_validator("modifier_extension")
    @classmethod
    def refuse_modifier_extensions(cls, extensions: list[object]) -> list[object]:
        if extensions:
            raise ValueError("modifier extensions are not supported: they can change the meaning")
        return extensions


class Element(OpenElement):
    """An element whose every child can change a dosage, so that an unknown child is refused."""

    model_config = ConfigDict(extra="forbid")


class Period(Element):
    start: DateOrInstant | None = None
    end: DateOrInstant | None = None


class Coding(OpenElement):
    system: Text = ""
    code: Code | None = None
    display: Text | None = None


class CodeableConcept(OpenElement):
    coding: list[Coding] = Field(default_factory=list, fail_fast=True)
    text: Text | None = None

    @property
    def codes(self) -> list[str]:
        return [coding.code for coding in self.coding if coding.code]

    @property
    def label(self) -> str | None:
        """The words that a nurse can read, if there are any."""
        displays = (
            coding.display
            for coding in self.coding
            if coding.display and not coding.system.endswith(ABSENT_VALUE_SYSTEMS)
        )
        return self.text or next(displays, None)


class Quantity(Element):
    value: FeedNumber | None = None
    comparator: Text | None = None
    unit: Text | None = None
    system: Text | None = None
    code: Annotated[Text, BeforeValidator(convert_integer_to_text)] | None = None


class Range(Element):
    low: Quantity | None = None
    high: Quantity | None = None


class Ratio(Element):
    numerator: Quantity | None = None
    denominator: Quantity | None = None


class Identifier(OpenElement):
    use: Code | None = None
    system: Text | None = None
    value: Text | None = None


class Reference(OpenElement):
    reference: Text | None = None
    identifier: Identifier | None = None
    display: Text | None = None
