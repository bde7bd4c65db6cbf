"""The part of a pharmacy message that describes the patient."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.errors import InvalidFieldError
from roundwell.orders.allergies import list_all_allergies, store_pharmacy_allergies
from roundwell.orders.input import OrderMessage
from roundwell.orders.versions import is_superseded
from roundwell.patients.models import Patient
from roundwell.rows import ColumnValues, apply_values


async def update_patient_details(
    session: AsyncSession,
    *,
    patient: Patient,
    pharmacy_id: UUID,
    message: OrderMessage,
    now: datetime,
) -> None:
    details = message.patient
    if details.birth_date != patient.birth_date:
        raise InvalidFieldError(
            "patient.birthDate",
            f"differs from the birth date stored for this careNumber, got {details.birth_date}",
        )
    values: ColumnValues = {}
    if not is_superseded(message.issued_at, patient.details_issued_at):
        patient.details_issued_at = message.issued_at or now
        values |= details.model_dump(include={"name", "anticoagulant"}, exclude_none=True)
    if details.allergies is not None:
        await store_pharmacy_allergies(
            session,
            patient_id=patient.id,
            pharmacy_id=pharmacy_id,
            allergies=details.allergies,
            issued_at=message.issued_at,
            now=now,
        )
        values["allergies"] = await list_all_allergies(session, patient_id=patient.id)
    if changed_columns := apply_values(patient, values):
        await record_audit_entry(
            session,
            action=AuditAction.PATIENT_CHANGED,
            now=now,
            provider_id=pharmacy_id,
            patient_id=patient.id,
            detail=", ".join(f"{column}={values[column]}" for column in changed_columns),
        )
