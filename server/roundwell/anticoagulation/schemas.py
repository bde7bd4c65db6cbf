import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from roundwell.anticoagulation.models import InrRemark, InrSource
from roundwell.deliveries.models import SendStatus
from roundwell.schemas import (
    NUMBER_SCHEMA,
    ApiRequest,
    ApiResponse,
    Instant,
    Number,
    OptionalNote,
    ShortText,
    WriteReceipt,
)

InrValue = Annotated[
    Decimal, Field(ge=Decimal("0.8"), le=Decimal("8.0"), decimal_places=1), NUMBER_SCHEMA
]


class InrRequest(ApiRequest):
    id: UUID
    patient_id: UUID
    value: InrValue
    measured_at: Instant
    source: InrSource
    meter_serial: ShortText | None = None
    # The meter's record number and raw timestamp, which identify the result on that meter.
    meter_record_id: ShortText | None = None
    is_high_value_confirmed: bool = False
    remarks: list[InrRemark] = Field(default_factory=list, max_length=len(InrRemark))
    note: OptionalNote = None
    is_shared_with_pharmacy: bool = False


class InrResponse(ApiResponse):
    id: UUID
    patient_id: UUID
    value: Number
    measured_at: datetime.datetime
    source: InrSource
    meter_serial: str | None
    meter_record_id: str | None
    entered_by: UUID
    entered_by_name: str
    remarks: list[InrRemark]
    note: str | None
    is_shared_with_pharmacy: bool
    send_status: SendStatus
    sent_at: datetime.datetime | None
    # Set from the service's cut-off time while the value is sent and awaits advice.
    advice_expected_on: datetime.date | None
    retracted_at: datetime.datetime | None


class InrReceipt(InrResponse, WriteReceipt):
    pass


class AdviceDay(ApiResponse):
    date: datetime.date
    dose_mg: Number


class TargetRange(ApiResponse):
    min: Number
    max: Number


class AdviceResponse(ApiResponse):
    id: UUID
    patient_id: UUID
    measurement_id: UUID
    inr_value: Number
    inr_measured_at: datetime.datetime
    is_measurement_retracted: bool
    issued_at: datetime.datetime
    is_current: bool
    days: list[AdviceDay]
    next_measurement_date: datetime.date
    target_range: TargetRange | None
    read_by: UUID | None
    read_by_name: str | None
    read_at: datetime.datetime | None
    # True until the requesting user has read it.
    is_new: bool


class AdviceReceipt(AdviceResponse, WriteReceipt):
    pass


class AnticoagulationSummary(ApiResponse):
    # Six months, newest first, retracted values included.
    measurements: list[InrResponse]
    current_advice: AdviceResponse | None
    time_in_range_percent: int | None
