"""The one entry point through which both feeds change a patient's medication."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.generation import (
    catch_up_administrations,
    synchronize_administrations,
)
from roundwell.clock import check_not_in_future
from roundwell.orders.input import OrderMessage
from roundwell.orders.patient_details import update_patient_details
from roundwell.orders.service import RequestRefs, upsert_orders
from roundwell.patients.models import Patient
from roundwell.patients.service import lock_or_create_patient


async def apply_order_message(
    session: AsyncSession,
    *,
    pharmacy_id: UUID,
    organisation_id: UUID,
    message: OrderMessage,
    now: datetime,
    request_refs: RequestRefs | None = None,
) -> Patient:
    """May have written when it raises InvalidFieldError, so the caller must roll back."""
    if message.issued_at is not None:
        check_not_in_future("issuedAt", message.issued_at, now)
    patient = await lock_or_create_patient(
        session,
        organisation_id=organisation_id,
        care_number=message.patient.care_number,
        name=message.patient.name,
        birth_date=message.patient.birth_date,
    )
    await catch_up_administrations(session, patient=patient, now=now)
    await update_patient_details(
        session, patient=patient, pharmacy_id=pharmacy_id, message=message, now=now
    )
    await upsert_orders(
        session,
        patient=patient,
        pharmacy_id=pharmacy_id,
        message=message,
        request_refs=request_refs or {},
        now=now,
    )
    await synchronize_administrations(session, patient=patient, now=now)
    return patient
