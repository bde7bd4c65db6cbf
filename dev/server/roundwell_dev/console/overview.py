"""What the console shows about one organisation."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Label, Select, func, or_, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.models import Administration, CheckStatus, DoubleCheck
from roundwell.anticoagulation.models import DosingAdvice, InrMeasurement
from roundwell.deliveries.models import Delivery, DeliveryTopic, SendStatus
from roundwell.orders.models import MedicationOrder, OrderStatus
from roundwell.organisations.models import Provider, User
from roundwell.patients.models import Patient
from roundwell.schemas import ApiResponse, Number

MAX_DELIVERY_COUNT = 8


class PatientRow(ApiResponse):
    id: UUID
    name: str


class OrderRow(ApiResponse):
    id: UUID
    patient_id: UUID
    drug: str
    strength: str
    schedule: list[str]


class CheckRow(ApiResponse):
    id: UUID
    patient_name: str
    drug: str
    checker_name: str
    expires_at: datetime


class MeasurementRow(ApiResponse):
    patient_id: UUID
    patient_name: str
    value: Number
    measured_at: datetime
    has_advice: bool


class DeliveryRow(ApiResponse):
    topic: DeliveryTopic
    provider_name: str | None
    status: SendStatus
    attempt_count: int
    created_at: datetime


class Overview(ApiResponse):
    patients: list[PatientRow]
    orders: list[OrderRow]
    checks: list[CheckRow]
    measurements: list[MeasurementRow]
    deliveries: list[DeliveryRow]


PATIENT_NAME: Label[str] = col(Patient.name).label("patient_name")
PATIENTS = select(col(Patient.id), col(Patient.name)).order_by(Patient.name)
ACTIVE_ORDERS = (
    select(MedicationOrder)
    .join(Patient)
    .where(col(MedicationOrder.status) == OrderStatus.ACTIVE)
    .order_by(MedicationOrder.drug, col(MedicationOrder.id))
)
PENDING_CHECKS: Select[Any] = (
    select(
        col(DoubleCheck.id),
        PATIENT_NAME,
        col(Administration.drug),
        col(User.name).label("checker_name"),
        col(DoubleCheck.expires_at),
    )
    .join_from(DoubleCheck, Administration)
    .join(Patient)
    .join(User, col(User.id) == DoubleCheck.checker_id)
    .where(col(DoubleCheck.status) == CheckStatus.PENDING)
    .order_by(col(DoubleCheck.created_at))
)
LATEST_MEASUREMENTS: Select[Any] = (
    select(
        col(InrMeasurement.patient_id),
        PATIENT_NAME,
        col(InrMeasurement.value),
        col(InrMeasurement.measured_at),
        select(DosingAdvice)
        .where(col(DosingAdvice.measurement_id) == InrMeasurement.id)
        .exists()
        .label("has_advice"),
    )
    .join_from(InrMeasurement, Patient)
    .where(col(InrMeasurement.retracted_at).is_(None))
    .distinct(col(InrMeasurement.patient_id))
    .order_by(col(InrMeasurement.patient_id), col(InrMeasurement.measured_at).desc())
)
LATEST_DELIVERIES: Select[Any] = (
    select(
        col(Delivery.topic),
        col(Provider.name).label("provider_name"),
        col(Delivery.status),
        col(Delivery.attempt_count),
        col(Delivery.created_at),
    )
    .outerjoin_from(Delivery, Provider)
    .order_by(col(Delivery.created_at).desc(), col(Delivery.sequence_number).desc())
    .limit(MAX_DELIVERY_COUNT)
)


async def get_overview(session: AsyncSession, *, organisation_id: UUID, now: datetime) -> Overview:
    is_own_patient = col(Patient.organisation_id) == organisation_id
    # Mail belongs to no organisation, so every overview lists it.
    owner_id = func.coalesce(Provider.organisation_id, Delivery.organisation_id)
    statements: dict[str, Select[Any]] = {
        "patients": PATIENTS.where(is_own_patient),
        "orders": ACTIVE_ORDERS.where(is_own_patient),
        "checks": PENDING_CHECKS.where(is_own_patient, col(DoubleCheck.expires_at) > now),
        "measurements": LATEST_MEASUREMENTS.where(is_own_patient),
        "deliveries": LATEST_DELIVERIES.where(or_(owner_id == organisation_id, owner_id.is_(None))),
    }
    connection = await session.connection()
    return Overview.model_validate(
        {name: (await connection.execute(query)).all() for name, query in statements.items()}
    )
