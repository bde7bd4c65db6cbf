"""The worker job that adds each new day's administrations for all linked patients."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.generation import insert_rows, load_patient_states
from roundwell.administrations.plan import is_generated, list_generation_days, plan_day
from roundwell.database import SessionFactory
from roundwell.orders.models import MedicationOrder, OrderStatus
from roundwell.orders.schedule import ONE_DAY
from roundwell.organisations.models import Organisation
from roundwell.patients.models import Patient
from roundwell.patients.service import INCREMENT_REVISION
from roundwell.rows import ColumnValues

# Bounds the memory of the job, and the time for which a nurse can wait for a patient's lock.
PATIENTS_PER_BATCH = 200


async def generate_batch(
    session: AsyncSession, *, organisation: Organisation, now: datetime, batch_size: int
) -> int:
    """Generate the missing days for patients that nobody else has locked. Return their count."""
    time_zone = ZoneInfo(organisation.time_zone)
    tomorrow = now.astimezone(time_zone).date() + ONE_DAY
    result = await session.exec(
        select(Patient)
        .where(
            Patient.organisation_id == organisation.id, col(Patient.generated_through) < tomorrow
        )
        .order_by(col(Patient.generated_through))
        .limit(batch_size)
        .with_for_update(skip_locked=True, key_share=True)
    )
    patients = result.all()
    if not patients:
        return 0

    states = await load_patient_states(session, patients=patients, time_zone=time_zone, now=now)
    orders = await session.exec(
        select(MedicationOrder).where(
            col(MedicationOrder.patient_id).in_(states),
            MedicationOrder.status == OrderStatus.ACTIVE,
        )
    )
    new_rows: list[ColumnValues] = []
    for order in orders:
        state = states[order.patient_id]
        for day in list_generation_days(state):
            if not is_generated(day, state):
                new_rows += plan_day(order, day, state)
    await insert_rows(session, new_rows)
    # Also for a patient without new rows, because the window of the snapshot has moved.
    await session.exec(
        INCREMENT_REVISION.values(generated_through=tomorrow)
        .where(col(Patient.id).in_(states))
        .execution_options(synchronize_session=False)
    )
    return len(patients)


async def generate_due_days(
    session_factory: SessionFactory, *, now: datetime, batch_size: int = PATIENTS_PER_BATCH
) -> None:
    """Commit each batch separately. A patient who is locked meanwhile waits for the next run."""
    async with session_factory() as session:
        organisations = (await session.exec(select(Organisation))).all()
    for organisation in organisations:
        patient_count = batch_size
        while patient_count == batch_size:
            async with session_factory.begin() as session:
                patient_count = await generate_batch(
                    session, organisation=organisation, now=now, batch_size=batch_size
                )
