"""Retraction of an INR value that was entered for the wrong patient."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.advice_updates.intake import replace_current_advice
from roundwell.anticoagulation.advice import get_current_advice
from roundwell.anticoagulation.models import InrMeasurement
from roundwell.anticoagulation.queries import get_measurement_response
from roundwell.anticoagulation.schemas import InrResponse
from roundwell.anticoagulation.sending import send_retraction
from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.auth.dependencies import Actor
from roundwell.errors import ForbiddenError
from roundwell.patients.records import lock_team_record


async def retract_measurement(
    session: AsyncSession, *, actor: Actor, measurement_id: UUID, now: datetime
) -> InrResponse:
    measurement, patient = await lock_team_record(
        session, InrMeasurement, actor=actor, record_id=measurement_id
    )
    if measurement.entered_by != actor.id and not actor.is_coordinator:
        raise ForbiddenError(
            f"only its author or a coordinator can retract measurement {measurement_id}"
        )

    if measurement.retracted_at is None:
        measurement.retracted_at = now
        measurement.retracted_by = actor.id
        measurement.advice_expected_on = None
        await send_retraction(session, measurement=measurement, patient=patient, now=now)
        advice = await get_current_advice(session, patient_id=patient.id)
        if advice is not None and advice.measurement_id == measurement_id:
            # Earlier advice does not return: only the service can say that it applies again.
            await replace_current_advice(session, patient=patient, advice=None, now=now)
        await record_audit_entry(
            session,
            action=AuditAction.INR_RETRACTED,
            now=now,
            user_id=actor.id,
            patient_id=patient.id,
            subject_id=measurement_id,
        )
    return await get_measurement_response(session, measurement_id=measurement_id)
