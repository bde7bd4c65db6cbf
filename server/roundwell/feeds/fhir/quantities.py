"""Amounts of medicine and lengths of time."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Self

from roundwell.decimals import format_decimal
from roundwell.feeds.fhir.datatypes import Quantity
from roundwell.feeds.fhir.errors import ElementError, prefix_errors
from roundwell.orders.input import MINUTES_PER_DAY
from roundwell.orders.input_vocabulary import find_unit, normalize_unit

# Unit -> its dimension and its size in that dimension's smallest unit.
METRIC_UNITS = {
    "nanogram": ("mass", 1),
    "mcg": ("mass", 10**3),
    "mg": ("mass", 10**6),
    "g": ("mass", 10**9),
    "mL": ("volume", 1),
    "L": ("volume", 10**3),
}

TIME_UNIT_NAMES = {
    "s": "second",
    "min": "minute",
    "h": "hour",
    "d": "day",
    "wk": "week",
    "mo": "month",
    "a": "year",
}
TIME_UNIT_CODES = {name: code for code, name in TIME_UNIT_NAMES.items()}
SECONDS_PER_UNIT = {"s": 1, "min": 60, "h": 3600, "d": 86_400, "wk": 604_800}
MONTHS_PER_UNIT = {"mo": 1, "a": 12}
MINUTES_PER_MONTH = 30 * MINUTES_PER_DAY


@dataclass(frozen=True)
class Amount:
    value: Decimal
    unit: str

    def __str__(self) -> str:
        return f"{format_decimal(self.value)} {self.unit}"

    def convert_to(self, unit: str) -> Decimal | None:
        """Return the value in `unit`, or None if that would take the product's strength."""
        if unit.casefold() == self.unit.casefold():
            return self.value
        dimension, size = METRIC_UNITS.get(self.unit, (self.unit, 1))
        target_dimension, target_size = METRIC_UNITS.get(unit, (unit, 1))
        return self.value * size / target_size if dimension == target_dimension else None


@dataclass(frozen=True)
class TimeSpan:
    value: Decimal
    # A UCUM code: one of TIME_UNIT_NAMES.
    unit: str

    def __str__(self) -> str:
        plural = "" if self.value == 1 else "s"
        return f"{format_decimal(self.value)} {TIME_UNIT_NAMES[self.unit]}{plural}"

    @classmethod
    def from_quantity(cls, quantity: Quantity) -> Self:
        spelling = (quantity.code or quantity.unit or "").lower()
        unit = TIME_UNIT_CODES.get(spelling.removesuffix("s"), spelling)
        if unit not in TIME_UNIT_NAMES:
            raise ElementError("code", f"must be one of {', '.join(TIME_UNIT_NAMES)}")
        displayed_unit = TIME_UNIT_CODES.get((quantity.unit or "").lower().removesuffix("s"), unit)
        if displayed_unit != unit:
            raise ElementError("unit", f"{quantity.unit!r} contradicts code {quantity.code!r}")
        return cls(read_value(quantity), unit)

    @property
    def months(self) -> Decimal | None:
        return self.value * MONTHS_PER_UNIT[self.unit] if self.unit in MONTHS_PER_UNIT else None

    @property
    def minutes(self) -> Decimal:
        """Exact unless the span is in months, which count as 30 days."""
        if self.months:
            return self.months * MINUTES_PER_MONTH
        return self.value * SECONDS_PER_UNIT[self.unit] / 60


def read_value(quantity: Quantity) -> Decimal:
    if quantity.comparator:
        raise ElementError("comparator", "a quantity must be exact")
    if quantity.value is None or quantity.value <= 0:
        raise ElementError("value", f"must be a number above 0, got {quantity.value}")
    return quantity.value


def get_unit_spelling(quantity: Quantity) -> str | None:
    """Return the metric code if there is one, else the displayed unit, else a readable code."""
    code = (quantity.code or "").strip("{}")
    if find_unit(code) in METRIC_UNITS:
        return code
    return quantity.unit or (code if any(character.isalpha() for character in code) else None)


def read_amount(quantity: Quantity, expression: str) -> Amount:
    with prefix_errors(expression):
        return Amount(read_value(quantity), read_unit(quantity))


def read_unit(quantity: Quantity) -> str:
    spelling = get_unit_spelling(quantity)
    if spelling is None:
        raise ElementError("unit", "is required")
    try:
        # The displayed unit and the code are both checked: either can say "per kg".
        units = {
            normalize_unit(text)
            for text in (spelling, quantity.unit, quantity.code)
            if text and (text == spelling or any(character.isalpha() for character in text))
        }
    except ValueError as error:
        raise ElementError("unit", str(error)) from error
    if len({unit for unit in units if find_unit(unit)}) > 1:
        raise ElementError("unit", f"{quantity.unit!r} contradicts code {quantity.code!r}")
    return normalize_unit(spelling)


def describe_quantity(quantity: Quantity) -> str:
    """Return a quantity as text, for one that is shown and never calculated with."""
    spelling = get_unit_spelling(quantity) or ""
    value = "" if quantity.value is None else format_decimal(quantity.value)
    return f"{quantity.comparator or ''}{value} {find_unit(spelling) or spelling}".strip()
