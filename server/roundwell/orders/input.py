"""The body of POST /feed/orders. FHIR messages are mapped onto the same models."""

from collections import Counter
from collections.abc import Iterator
from datetime import datetime, time
from typing import Annotated, Self

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    StringConstraints,
    field_validator,
    model_validator,
)

from roundwell.feed_input import (
    CaseInsensitive,
    FeedBoolean,
    FeedDate,
    FeedInstant,
    FeedModel,
    FeedQuantity,
    FeedText,
    FeedTime,
    LenientNumber,
    Printable,
    SingleLine,
    raise_field_errors,
)
from roundwell.feed_spellings import parse_time
from roundwell.orders.input_vocabulary import normalize_route, normalize_unit, normalize_weekday
from roundwell.orders.models import DoseSource, OrderStatus, Weekday
from roundwell.patients.schemas import CareNumber
from roundwell.schemas import NormalizedText

MAX_ORDERS_PER_MESSAGE = 200
MAX_TIMES_PER_ORDER = 24
MAX_ALLERGIES = 100
MAX_INTERVAL_DAYS = 366
MINUTES_PER_DAY = 24 * 60

FeedCareNumber = Annotated[CareNumber, CaseInsensitive]
ScheduleTime = Annotated[str, BeforeValidator(lambda value: f"{parse_time(value):%H:%M}")]
WeekdayName = Annotated[Weekday, BeforeValidator(normalize_weekday)]
Strength = Annotated[str, StringConstraints(max_length=200), NormalizedText, SingleLine]
DrugName = Annotated[
    str, StringConstraints(min_length=1, max_length=500), NormalizedText, SingleLine
]
Instructions = Annotated[str, StringConstraints(max_length=4000), NormalizedText, Printable]
IntervalDays = Annotated[int, Field(ge=1, le=MAX_INTERVAL_DAYS), LenientNumber]
IntervalMinutes = Annotated[int, Field(ge=1, le=MAX_INTERVAL_DAYS * MINUTES_PER_DAY), LenientNumber]
AdministrationCount = Annotated[int, Field(ge=1, le=MINUTES_PER_DAY), LenientNumber]


def find_duplicate(values: list[str]) -> str | None:
    return next((value for value, count in Counter(values).items() if count > 1), None)


class AsNeededInput(FeedModel):
    indication: FeedText | None = None
    # The largest single dose, in the order's unit.
    max_dose: FeedQuantity | None = None
    min_interval_minutes: IntervalMinutes | None = None
    max_administrations_per_24_hours: AdministrationCount | None = None


class OrderInput(FeedModel):
    pharmacy_ref: FeedText
    drug: DrugName
    strength: Strength
    form: FeedText | None = None
    dose: FeedQuantity | None = None
    unit: Annotated[FeedText, AfterValidator(normalize_unit)]
    route: Annotated[FeedText, AfterValidator(normalize_route)]
    schedule: list[ScheduleTime] = Field(default_factory=list, max_length=MAX_TIMES_PER_ORDER)
    weekdays: Annotated[list[WeekdayName], Field(min_length=1, max_length=7)] | None = None
    interval_days: IntervalDays | None = None
    start_date: FeedDate
    start_time: FeedTime | None = None
    end_date: FeedDate | None = None
    end_time: FeedTime | None = None
    high_risk: FeedBoolean
    instructions: Instructions | None = None
    status: Annotated[OrderStatus, CaseInsensitive]
    dose_source: Annotated[DoseSource, CaseInsensitive] = DoseSource.ORDER
    tablet_mg: FeedQuantity | None = None
    as_needed: AsNeededInput | None = None

    @field_validator("schedule")
    @classmethod
    def sort_schedule(cls, schedule: list[str]) -> list[str]:
        if duplicate := find_duplicate(schedule):
            raise ValueError(f"must not repeat a time, got {duplicate} twice")
        return sorted(schedule)

    @field_validator("weekdays")
    @classmethod
    def sort_weekdays(cls, weekdays: list[Weekday] | None) -> list[Weekday] | None:
        return weekdays and [weekday for weekday in Weekday if weekday in weekdays]

    @model_validator(mode="after")
    def check_field_combinations(self) -> Self:
        errors = [*self.list_dose_errors(), *self.list_timing_errors(), *self.list_period_errors()]
        raise_field_errors(dict(errors))
        return self

    def list_dose_errors(self) -> Iterator[tuple[str, str]]:
        if self.dose_source is DoseSource.ADVICE:
            if self.dose is not None:
                yield "dose", f"must be null when doseSource is advice, got {self.dose}"
            if self.unit != "mg":
                yield "unit", f"must be mg when doseSource is advice, got {self.unit!r}"
            if self.as_needed:
                yield "asNeeded", "must be absent when doseSource is advice"
            if len(self.schedule) > 1:
                yield "schedule", "must hold one time when doseSource is advice: its dose is daily"
        elif self.dose is None:
            yield "dose", "is required unless doseSource is advice"
        elif self.as_needed and self.as_needed.max_dose and self.as_needed.max_dose < self.dose:
            yield "asNeeded", f"maxDose {self.as_needed.max_dose} is below dose {self.dose}"

    def list_timing_errors(self) -> Iterator[tuple[str, str]]:
        skips_days = (self.interval_days or 1) > 1
        if self.as_needed is None:
            if not self.schedule:
                yield "schedule", "must hold at least one time unless asNeeded is given"
            if self.weekdays and skips_days:
                yield "intervalDays", "must not be combined with weekdays"
            return
        if self.schedule:
            yield "schedule", "must be empty when asNeeded is given"
        if self.weekdays:
            yield "weekdays", "must be absent when asNeeded is given"
        if skips_days:
            yield "intervalDays", "must be absent when asNeeded is given; use minIntervalMinutes"

    def list_period_errors(self) -> Iterator[tuple[str, str]]:
        if self.end_date is None:
            if self.end_time is not None:
                yield "endTime", "requires endDate"
            return
        start = datetime.combine(self.start_date, self.start_time or time.min)
        end = datetime.combine(self.end_date, self.end_time or time.max)
        # A stop must apply even when it ends an order before its first day.
        if end < start and self.status is OrderStatus.ACTIVE:
            yield "endDate", f"must not precede the start, {start:%Y-%m-%d %H:%M}"


class PatientInput(FeedModel):
    care_number: FeedCareNumber
    name: FeedText
    birth_date: FeedDate
    # None leaves the stored value unchanged. An empty list means no known allergies.
    anticoagulant: FeedBoolean | None = None
    allergies: Annotated[list[FeedText], Field(max_length=MAX_ALLERGIES)] | None = None


class OrderMessage(FeedModel):
    patient: PatientInput
    issued_at: FeedInstant | None = None
    orders: list[OrderInput] = Field(max_length=MAX_ORDERS_PER_MESSAGE)

    @field_validator("orders")
    @classmethod
    def check_unique_references(cls, orders: list[OrderInput]) -> list[OrderInput]:
        if duplicate := find_duplicate([order.pharmacy_ref for order in orders]):
            raise ValueError(f"must not repeat a pharmacyRef, got {duplicate!r} twice")
        return orders
