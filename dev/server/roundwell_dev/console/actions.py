"""The routes with which the console acts as the pharmacy, the service or a colleague."""

from datetime import datetime, timedelta
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.models import Administration, DoubleCheck
from roundwell.anticoagulation.models import InrMeasurement
from roundwell.clock import Now
from roundwell.database import Database
from roundwell.double_checks.schemas import DecisionRequest
from roundwell.double_checks.service import decide_check
from roundwell.errors import NotFoundError
from roundwell.feed_input import FeedNumber
from roundwell.orders.input import OrderInput, PatientInput
from roundwell.orders.models import MedicationOrder
from roundwell.organisations.models import ProviderKind
from roundwell.patients.models import Patient
from roundwell.patients.service import get_time_zone, lock_patient
from roundwell.schemas import ApiRequest
from roundwell_dev.accounts import get_simulated_provider, sign_in_user
from roundwell_dev.records import get_record
from roundwell_dev.simulators.anticoagulation_service import DEFAULT_DOSES_MG, post_advice
from roundwell_dev.simulators.pharmacy import (
    OrderSpec,
    build_order,
    build_stopped_order,
    send_orders,
)

CHECK_AGE_STEP = timedelta(minutes=31)
CHECK_INSTANT_COLUMNS = (
    col(DoubleCheck.created_at),
    col(DoubleCheck.expires_at),
    col(DoubleCheck.decided_at),
    col(DoubleCheck.approval_expires_at),
)

router = APIRouter()


class AdviceRequest(ApiRequest):
    doses_mg: list[FeedNumber] = Field(default=DEFAULT_DOSES_MG, min_length=1)


async def send_patient_order(
    session: AsyncSession, *, patient: Patient, order: OrderInput, now: datetime
) -> None:
    pharmacy = await get_simulated_provider(
        session, organisation_id=patient.organisation_id, kind=ProviderKind.PHARMACY
    )
    identity = PatientInput(**patient.model_dump(include={"care_number", "name", "birth_date"}))
    await send_orders(session, pharmacy=pharmacy, patient=identity, orders=[order], now=now)


@router.post("/patients/{patient_id}/orders", status_code=204)
async def send_order(patient_id: UUID, body: OrderSpec, session: Database, now: Now) -> None:
    patient = await get_record(session, Patient, patient_id)
    time_zone = await get_time_zone(session, organisation_id=patient.organisation_id)
    local_now = now.astimezone(time_zone)
    order = build_order(body, start_date=local_now.date(), local_now=local_now)
    await send_patient_order(session, patient=patient, order=order, now=now)


@router.post("/orders/{order_id}/stop", status_code=204)
async def stop_order(order_id: UUID, session: Database, now: Now) -> None:
    order = await get_record(session, MedicationOrder, order_id)
    patient = await get_record(session, Patient, order.patient_id)
    await send_patient_order(session, patient=patient, order=build_stopped_order(order), now=now)


@router.post("/checks/{check_id}/decide", status_code=204)
async def decide_as_checker(
    check_id: UUID, body: DecisionRequest, session: Database, now: Now
) -> None:
    check = await get_record(session, DoubleCheck, check_id)
    checker = await sign_in_user(session, user_id=check.checker_id, now=now)
    await decide_check(session, actor=checker, check_id=check_id, request=body, now=now)


@router.post("/checks/{check_id}/age", status_code=204)
async def age_check(check_id: UUID, session: Database) -> None:
    """Backdates the check, because advancing the clock would end every sign-in."""
    check = await get_record(session, DoubleCheck, check_id)
    administration = await get_record(session, Administration, check.administration_id)
    await lock_patient(session, patient_id=administration.patient_id)
    # The dose's other checks age too, so that their order stays the same.
    await session.exec(
        update(DoubleCheck)
        .where(col(DoubleCheck.administration_id) == administration.id)
        .values({column: column - CHECK_AGE_STEP for column in CHECK_INSTANT_COLUMNS})
    )


@router.post("/patients/{patient_id}/advice", status_code=204)
async def advise_patient(
    patient_id: UUID, body: AdviceRequest, session: Database, now: Now
) -> None:
    patient = await get_record(session, Patient, patient_id)
    measurement_ids = await session.exec(
        select(InrMeasurement.id)
        .where(InrMeasurement.patient_id == patient_id, col(InrMeasurement.retracted_at).is_(None))
        .order_by(col(InrMeasurement.measured_at).desc())
    )
    measurement_id = measurement_ids.first()
    if measurement_id is None:
        raise NotFoundError(f"patient {patient_id} has no INR value to advise on")
    service = await get_simulated_provider(
        session, organisation_id=patient.organisation_id, kind=ProviderKind.ANTICOAGULATION
    )
    await post_advice(
        session, service=service, measurement_id=measurement_id, doses_mg=body.doses_mg, now=now
    )
