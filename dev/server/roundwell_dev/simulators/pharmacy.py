"""The simulated pharmacy, which sends and stops orders."""

from datetime import date, datetime, timedelta
from typing import Any
from uuid import uuid4

from pydantic import ConfigDict, Field
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.order_messages import apply_order_message
from roundwell.auth.dependencies import FeedProvider
from roundwell.feed_input import validate_feed_document
from roundwell.orders.input import AsNeededInput, OrderInput, OrderMessage, PatientInput
from roundwell.orders.models import MedicationOrder, OrderStatus
from roundwell.patients.models import Patient
from roundwell.schemas import ApiRequest

DEFAULT_ORDER = {
    "drug": "Metformin",
    "strength": "500 mg",
    "form": "tablet",
    "dose": 1,
    "unit": "tablet",
    "route": "oral",
    "highRisk": False,
    "status": "active",
}


class OrderSpec(ApiRequest):
    """A feed order whose fields have defaults and whose times can be relative to now."""

    model_config = ConfigDict(extra="allow")

    schedule: list[str] | None = None
    due_in_minutes: list[int] = Field(default=[0])
    # Schedules around the clock, from the last full or half hour.
    every_hours: int | None = Field(default=None, ge=1, le=24)
    # Makes the order a course of this length, which is halfway today.
    course_days: int | None = Field(default=None, ge=1)


def build_schedule(spec: OrderSpec, local_now: datetime) -> list[str]:
    if spec.schedule is not None:
        return spec.schedule
    if spec.every_hours:
        minute = 0 if local_now.minute < 30 else 30
        hours = range(local_now.hour, local_now.hour + 24, spec.every_hours)
        return [f"{hour % 24:02}:{minute:02}" for hour in hours]
    return [f"{local_now + timedelta(minutes=offset):%H:%M}" for offset in spec.due_in_minutes]


def build_order(spec: OrderSpec, *, start_date: date, local_now: datetime) -> OrderInput:
    feed_fields = spec.model_extra or {}
    order: dict[str, Any] = {
        **DEFAULT_ORDER,
        "pharmacyRef": f"RX-{uuid4().hex[:8]}",
        "startDate": start_date.isoformat(),
        "schedule": [] if "asNeeded" in feed_fields else build_schedule(spec, local_now),
    }
    if feed_fields.get("doseSource") == "advice":
        order |= {"dose": None, "unit": "mg"}
    if spec.course_days:
        first_day = local_now.date() - timedelta(days=spec.course_days // 2)
        last_day = first_day + timedelta(days=spec.course_days - 1)
        order |= {"startDate": first_day.isoformat(), "endDate": last_day.isoformat()}
    return validate_feed_document(OrderInput, order | feed_fields)


def build_stopped_order(order: MedicationOrder) -> OrderInput:
    fields = order.model_dump(mode="json", include=set(OrderInput.model_fields))
    if order.is_as_needed:
        fields["as_needed"] = order.model_dump(mode="json", include=set(AsNeededInput.model_fields))
    return OrderInput.model_validate(fields | {"status": OrderStatus.STOPPED})


async def send_orders(
    session: AsyncSession,
    *,
    pharmacy: FeedProvider,
    patient: PatientInput,
    orders: list[OrderInput],
    now: datetime,
) -> Patient:
    return await apply_order_message(
        session,
        pharmacy_id=pharmacy.id,
        organisation_id=pharmacy.organisation_id,
        message=OrderMessage(patient=patient, orders=orders),
        now=now,
    )
