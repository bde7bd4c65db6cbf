"""Brings a patient's administrations in line with the orders, advice, link and absences."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col, insert, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.checks import void_checks
from roundwell.administrations.expected_values import PatientState
from roundwell.administrations.models import IS_UNSIGNED, Administration
from roundwell.administrations.plan import plan_administrations
from roundwell.anticoagulation.advice import get_current_advice_by_patient
from roundwell.orders.models import MedicationOrder
from roundwell.orders.schedule import ONE_DAY
from roundwell.patients.models import Absence, Patient
from roundwell.patients.service import get_time_zone
from roundwell.rows import ColumnValues


async def load_patient_states(
    session: AsyncSession, *, patients: Sequence[Patient], time_zone: ZoneInfo, now: datetime
) -> dict[UUID, PatientState]:
    patient_ids = [patient.id for patient in patients]
    advice_by_patient = await get_current_advice_by_patient(session, patient_ids=patient_ids)
    absences: dict[UUID, list[Absence]] = {patient_id: [] for patient_id in patient_ids}
    for absence in await session.exec(
        select(Absence).where(col(Absence.patient_id).in_(patient_ids))
    ):
        absences[absence.patient_id].append(absence)
    return {
        patient.id: PatientState(
            now=now,
            time_zone=time_zone,
            is_linked=patient.team_id is not None,
            generated_through=patient.generated_through,
            advice=advice_by_patient.get(patient.id),
            absences=absences[patient.id],
        )
        for patient in patients
    }


async def load_adjustable_rows(
    session: AsyncSession, *, patient_id: UUID, first_day: date
) -> Sequence[Administration]:
    """Return the rows from `first_day` on, and the earlier ones that were never signed."""
    is_recent = col(Administration.scheduled_date) >= first_day
    result = await session.exec(
        select(Administration)
        .where(Administration.patient_id == patient_id, or_(is_recent, IS_UNSIGNED))
        .order_by(col(Administration.due_at), col(Administration.id))
        # Signing bypasses the session's identity map.
        .execution_options(populate_existing=True)
    )
    return result.all()


async def insert_rows(session: AsyncSession, rows: list[ColumnValues]) -> None:
    if rows:
        connection = await session.connection()
        await connection.execute(insert(Administration), rows)


async def synchronize_administrations(
    session: AsyncSession, *, patient: Patient, now: datetime, changed_from: datetime | None = None
) -> None:
    """Create, update, cancel and reopen the rows of the locked `patient`. Idempotent.

    `changed_from` is the instant from which a backdated change applies.
    """
    time_zone = await get_time_zone(session, organisation_id=patient.organisation_id)
    states = await load_patient_states(session, patients=[patient], time_zone=time_zone, now=now)
    state = states[patient.id]
    orders = (
        await session.exec(select(MedicationOrder).where(MedicationOrder.patient_id == patient.id))
    ).all()
    # The day before is included, because a dose stays open past midnight.
    first_day = min(changed_from or now, now).astimezone(time_zone).date() - ONE_DAY
    rows = await load_adjustable_rows(session, patient_id=patient.id, first_day=first_day)

    plan = plan_administrations(orders, rows, state)

    for row in rows:
        row.sqlmodel_update(plan.changes[row.id])
    for order in orders:
        order.paired_schedule = order.schedule
    patient.generated_through = plan.generated_through
    await session.flush()
    await insert_rows(session, plan.new_rows)
    if changed_ids := [row.id for row in rows if "version" in plan.changes[row.id]]:
        await void_checks(session, administration_ids=changed_ids, now=now)


async def catch_up_administrations(
    session: AsyncSession, *, patient: Patient, now: datetime
) -> None:
    """Call before a change, so that days that downtime left out get what applied at the time."""
    if patient.generated_through is not None:
        await synchronize_administrations(session, patient=patient, now=now)
