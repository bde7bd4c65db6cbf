"""Recording an INR value and sending it again."""

from datetime import UTC, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.anticoagulation.models import InrMeasurement
from roundwell.anticoagulation.queries import get_measurement_response
from roundwell.anticoagulation.schemas import InrReceipt, InrRequest, InrResponse
from roundwell.anticoagulation.sending import retry_sending, send_to_pharmacies, send_to_service
from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.auth.dependencies import Actor
from roundwell.clock import check_not_in_future
from roundwell.deliveries.models import SendStatus
from roundwell.errors import ConflictError, IdAlreadyUsedError, InvalidFieldError
from roundwell.patients.records import lock_team_record
from roundwell.patients.service import lock_team_patient

MAX_UNCONFIRMED_VALUE = Decimal("4.5")


def validate_measurement(request: InrRequest, now: datetime) -> None:
    if request.value > MAX_UNCONFIRMED_VALUE and not request.is_high_value_confirmed:
        raise InvalidFieldError(
            "isHighValueConfirmed",
            f"must be true for a value above {MAX_UNCONFIRMED_VALUE}, got value {request.value}",
        )
    check_not_in_future("measuredAt", request.measured_at, now)


def build_meter_result_key(request: InrRequest, organisation_id: UUID) -> str | None:
    if request.meter_serial is None:
        return None
    record = request.meter_record_id or request.measured_at.astimezone(UTC).isoformat()
    return f"{organisation_id}|{request.meter_serial}|{record}|{request.value:.1f}"


async def describe_insert_conflict(
    session: AsyncSession, *, measurement: InrMeasurement
) -> ConflictError:
    patient_ids = await session.exec(
        select(InrMeasurement.patient_id).where(
            col(InrMeasurement.meter_result_key).is_not(None),
            InrMeasurement.meter_result_key == measurement.meter_result_key,
            col(InrMeasurement.retracted_at).is_(None),
        )
    )
    patient_id = patient_ids.first()
    if patient_id is None:
        return IdAlreadyUsedError(measurement.id)
    result = f"this result of meter {measurement.meter_serial}"
    if patient_id == measurement.patient_id:
        return ConflictError("meter_result_duplicate", f"{result} is already stored")
    return ConflictError("meter_result_used", f"{result} is stored for another patient")


async def insert_measurement(
    session: AsyncSession, *, actor: Actor, request: InrRequest, now: datetime
) -> InrMeasurement:
    measurement = InrMeasurement(
        **request.model_dump(exclude={"is_high_value_confirmed", "remarks"}),
        remarks=sorted({remark.value for remark in request.remarks}),
        meter_result_key=build_meter_result_key(request, actor.organisation_id),
        entered_by=actor.id,
        recorded_at=now,
    )
    # The patient's lock does not cover a request for another patient; the unique index does.
    result = await session.exec(
        insert(InrMeasurement).values(measurement.model_dump()).on_conflict_do_nothing()
    )
    if result.rowcount == 0:
        raise await describe_insert_conflict(session, measurement=measurement)
    return await session.get_one(InrMeasurement, request.id)


async def record_measurement(
    session: AsyncSession, *, actor: Actor, request: InrRequest, now: datetime
) -> InrReceipt:
    patient = await lock_team_patient(session, actor=actor, patient_id=request.patient_id)
    stored = await session.get(InrMeasurement, request.id)
    is_replay = (
        stored is not None
        and stored.patient_id == patient.id
        and stored.entered_by == actor.id
        and stored.value == request.value
    )
    if not is_replay:
        validate_measurement(request, now)
        measurement = await insert_measurement(session, actor=actor, request=request, now=now)
        await send_to_service(session, measurement=measurement, patient=patient, now=now)
        if measurement.is_shared_with_pharmacy:
            await send_to_pharmacies(session, measurement=measurement, patient=patient, now=now)
        await record_audit_entry(
            session,
            action=AuditAction.INR_RECORDED,
            now=now,
            user_id=actor.id,
            patient_id=patient.id,
            subject_id=measurement.id,
            detail=f"INR {measurement.value}, {measurement.source}",
        )
    response = await get_measurement_response(session, measurement_id=request.id)
    return InrReceipt(**dict(response), patient_revision=patient.revision)


async def resend_measurement(
    session: AsyncSession, *, actor: Actor, measurement_id: UUID, now: datetime
) -> InrResponse:
    measurement, patient = await lock_team_record(
        session, InrMeasurement, actor=actor, record_id=measurement_id
    )
    if measurement.send_status == SendStatus.FAILED:
        await retry_sending(session, measurement=measurement, patient=patient, now=now)
        await record_audit_entry(
            session,
            action=AuditAction.INR_RESENT,
            now=now,
            user_id=actor.id,
            patient_id=patient.id,
            subject_id=measurement_id,
        )
    return await get_measurement_response(session, measurement_id=measurement_id)
