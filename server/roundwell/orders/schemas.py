from datetime import date, datetime, time
from uuid import UUID

from roundwell.orders.models import DoseSource, OrderStatus, Weekday
from roundwell.schemas import ApiResponse, Number


class MedicationResponse(ApiResponse):
    drug: str
    strength: str
    form: str | None
    dose: Number | None
    unit: str
    route: str
    instructions: str | None
    high_risk: bool
    dose_source: DoseSource
    tablet_mg: Number | None
    is_as_needed: bool


class OrderResponse(MedicationResponse):
    id: UUID
    pharmacy_ref: str
    pharmacy_name: str
    status: OrderStatus
    schedule: list[str]
    weekdays: list[Weekday] | None
    interval_days: int | None
    start_date: date
    start_time: time | None
    end_date: date | None
    end_time: time | None
    indication: str | None
    max_dose: Number | None
    min_interval_minutes: int | None
    max_administrations_per_24_hours: int | None


class FeedRefusalResponse(ApiResponse):
    id: UUID
    pharmacy_name: str
    pharmacy_phone: str | None
    received_at: datetime
