from collections import Counter
from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from roundwell.anticoagulation.schemas import InrValue
from roundwell.feed_input import (
    FeedDate,
    FeedInstant,
    FeedModel,
    FeedUuid,
    LenientNumber,
    raise_field_errors,
)
from roundwell.schemas import NUMBER_SCHEMA, ApiResponse

MAX_ADVICE_DAYS = 120
# Far above any real dose: it catches a value sent in another unit or without its decimal point.
MAX_DOSE_MG = 100


class AdviceDayInput(FeedModel):
    date: FeedDate
    dose_mg: Annotated[
        Decimal, Field(ge=0, le=MAX_DOSE_MG, decimal_places=3), NUMBER_SCHEMA, LenientNumber
    ]


class TargetRangeInput(FeedModel):
    min: Annotated[InrValue, LenientNumber]
    max: Annotated[InrValue, LenientNumber]

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.max <= self.min:
            raise_field_errors({"max": f"must be above min {self.min}, got {self.max}"})
        return self


class AdviceMessage(FeedModel):
    id: FeedUuid
    measurement_id: FeedUuid
    issued_at: FeedInstant
    days: list[AdviceDayInput] = Field(min_length=1, max_length=MAX_ADVICE_DAYS)
    next_measurement_date: FeedDate
    target_range: TargetRangeInput | None = None

    @field_validator("days")
    @classmethod
    def validate_unique_dates(cls, days: list[AdviceDayInput]) -> list[AdviceDayInput]:
        [(day, count)] = Counter(item.date for item in days).most_common(1)
        if count > 1:
            raise ValueError(f"must name each date once, got {day} {count} times")
        return days


class AdviceFeedReceipt(ApiResponse):
    id: UUID
    is_current: bool = Field(description="False: newer advice exists, so this is history only.")
