"""FHIR R4's Dosage and Timing, complete: an element outside R4 is refused."""

from decimal import Decimal
from typing import Annotated, Literal

from pydantic import Field

from roundwell.feed_input import CaseInsensitive, FeedBoolean, LenientNumber
from roundwell.feeds.fhir.datatypes import (
    Code,
    CodeableConcept,
    Element,
    Period,
    Quantity,
    Range,
    Ratio,
    Text,
)
from roundwell.orders.input import MAX_TIMES_PER_ORDER, MINUTES_PER_DAY, ScheduleTime, WeekdayName

MAX_COUNT = 1000
MAX_TIME_AMOUNT = 100_000

TimeUnit = Annotated[Literal["s", "min", "h", "d", "wk", "mo", "a"], CaseInsensitive]
Count = Annotated[int, Field(ge=1, le=MAX_COUNT), LenientNumber]
TimeAmount = Annotated[Decimal, Field(gt=0, le=MAX_TIME_AMOUNT), LenientNumber]


class Repeat(Element):
    bounds_duration: Quantity | None = None
    bounds_range: Range | None = None
    bounds_period: Period | None = None
    count: Count | None = None
    count_max: Count | None = None
    duration: TimeAmount | None = None
    duration_max: TimeAmount | None = None
    duration_unit: TimeUnit | None = None
    frequency: Count | None = None
    frequency_max: Count | None = None
    period: TimeAmount | None = None
    period_max: TimeAmount | None = None
    period_unit: TimeUnit | None = None
    day_of_week: list[WeekdayName] = Field(default_factory=list, max_length=7)
    time_of_day: list[ScheduleTime] = Field(default_factory=list, max_length=MAX_TIMES_PER_ORDER)
    when: list[Code] = Field(default_factory=list, max_length=MAX_TIMES_PER_ORDER)
    offset: Annotated[int, Field(ge=0, lt=MINUTES_PER_DAY), LenientNumber] = 0

    @property
    def has_named_times(self) -> bool:
        return bool(self.time_of_day or self.when)


class Timing(Element):
    event: list[object] = Field(default_factory=list)
    repeat: Repeat = Field(default_factory=Repeat)
    code: CodeableConcept | None = None


class DoseAndRate(Element):
    type: CodeableConcept | None = None
    dose_range: Range | None = None
    dose_quantity: Quantity | None = None
    rate_ratio: Ratio | None = None
    rate_range: Range | None = None
    rate_quantity: Quantity | None = None


class Dosage(Element):
    sequence: Annotated[int, LenientNumber] | None = None
    text: Text | None = None
    additional_instruction: list[CodeableConcept] = Field(default_factory=list, fail_fast=True)
    patient_instruction: Text | None = None
    timing: Timing = Field(default_factory=Timing)
    as_needed_boolean: FeedBoolean | None = None
    as_needed_codeable_concept: CodeableConcept | None = None
    site: CodeableConcept | None = None
    route: CodeableConcept | None = None
    method: CodeableConcept | None = None
    dose_and_rate: list[DoseAndRate] = Field(default_factory=list, fail_fast=True)
    max_dose_per_period: Ratio | None = None
    max_dose_per_administration: Quantity | None = None
    max_dose_per_lifetime: Quantity | None = None

    @property
    def is_as_needed(self) -> bool:
        return bool(self.as_needed_boolean) or self.as_needed_codeable_concept is not None
