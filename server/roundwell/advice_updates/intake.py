"""Advice from the anticoagulation service."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.generation import (
    catch_up_administrations,
    synchronize_administrations,
)
from roundwell.advice_updates.schemas import AdviceFeedReceipt, AdviceMessage
from roundwell.anticoagulation.advice import AdviceRank, find_highest_rank, get_current_advice
from roundwell.anticoagulation.models import DosingAdvice, InrMeasurement
from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.auth.dependencies import FeedProvider
from roundwell.clock import check_not_in_future
from roundwell.decimals import format_decimal
from roundwell.deliveries.schemas import PushData, PushKind
from roundwell.errors import ConflictError, IdAlreadyUsedError, InvalidFieldError
from roundwell.patients.models import Patient
from roundwell.patients.pushes import enqueue_team_push
from roundwell.patients.service import lock_patient

MESSAGE_FIELDS = {
    "measurement_id",
    "issued_at",
    "doses_by_date",
    "next_measurement_date",
    "target_min",
    "target_max",
}


async def lock_organisation_measurement(
    session: AsyncSession, *, organisation_id: UUID, measurement_id: UUID
) -> tuple[InrMeasurement, Patient]:
    patient_ids = await session.exec(
        select(InrMeasurement.patient_id)
        .join(Patient)
        .where(InrMeasurement.id == measurement_id, Patient.organisation_id == organisation_id)
    )
    patient_id = patient_ids.first()
    if patient_id is None:
        raise InvalidFieldError("measurementId", f"no measurement has the id {measurement_id}")
    patient = await lock_patient(session, patient_id=patient_id)
    return await session.get_one(InrMeasurement, measurement_id), patient


def build_advice(message: AdviceMessage, *, patient_id: UUID, now: datetime) -> DosingAdvice:
    target = message.target_range
    return DosingAdvice(
        id=message.id,
        patient_id=patient_id,
        measurement_id=message.measurement_id,
        issued_at=message.issued_at,
        received_at=now,
        is_current=False,
        # One spelling per number, so that 3 and 3.0 compare equal. abs() removes the sign of -0.
        doses_by_date={
            day.date.isoformat(): format_decimal(abs(day.dose_mg)) for day in message.days
        },
        next_measurement_date=message.next_measurement_date,
        target_min=None if target is None else target.min,
        target_max=None if target is None else target.max,
    )


def validate_advice(advice: DosingAdvice, measurement: InrMeasurement, now: datetime) -> None:
    if measurement.retracted_at is not None:
        raise ConflictError(
            "measurement_retracted", f"measurement {measurement.id} was entered in error"
        )
    # Advice dated in the future would outrank its own correction.
    check_not_in_future("issuedAt", advice.issued_at, now)


async def replace_current_advice(
    session: AsyncSession, *, patient: Patient, advice: DosingAdvice | None, now: datetime
) -> None:
    """Make `advice` supply the patient's doses; with None, nothing does."""
    await catch_up_administrations(session, patient=patient, now=now)
    previous_advice = await get_current_advice(session, patient_id=patient.id)
    if previous_advice is not None:
        previous_advice.is_current = False
        # The unique index allows no moment with two current rows.
        await session.flush()
    if advice is not None:
        advice.is_current = True
    await synchronize_administrations(session, patient=patient, now=now)


async def clear_pending_advice(session: AsyncSession, *, measurement: InrMeasurement) -> None:
    """Advice answers its own measurement and the earlier ones."""
    await session.exec(
        update(InrMeasurement)
        .where(
            col(InrMeasurement.patient_id) == measurement.patient_id,
            col(InrMeasurement.measured_at) <= measurement.measured_at,
            col(InrMeasurement.advice_expected_on).is_not(None),
        )
        .values(advice_expected_on=None)
    )


async def receive_advice(
    session: AsyncSession, *, provider: FeedProvider, message: AdviceMessage, now: datetime
) -> AdviceFeedReceipt:
    measurement, patient = await lock_organisation_measurement(
        session, organisation_id=provider.organisation_id, measurement_id=message.measurement_id
    )
    advice = build_advice(message, patient_id=patient.id, now=now)
    stored = await session.get(DosingAdvice, message.id)
    if stored is not None:
        if stored.model_dump(include=MESSAGE_FIELDS) != advice.model_dump(include=MESSAGE_FIELDS):
            raise IdAlreadyUsedError(message.id)
        return AdviceFeedReceipt.model_validate(stored)

    validate_advice(advice, measurement, now)
    highest_rank = await find_highest_rank(session, patient_id=patient.id)
    session.add(advice)
    await clear_pending_advice(session, measurement=measurement)
    rank = AdviceRank(measurement.measured_at, advice.issued_at)
    if highest_rank is None or rank >= highest_rank:
        await replace_current_advice(session, patient=patient, advice=advice, now=now)
        await enqueue_team_push(
            session, data=PushData(kind=PushKind.ADVICE_RECEIVED, patient_id=patient.id), now=now
        )
    await record_audit_entry(
        session,
        action=AuditAction.ADVICE_RECEIVED,
        now=now,
        provider_id=provider.id,
        patient_id=patient.id,
        subject_id=advice.id,
        detail="current" if advice.is_current else "history only",
    )
    return AdviceFeedReceipt.model_validate(advice)
