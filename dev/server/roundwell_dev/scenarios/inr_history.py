"""Past INR values, each sent to the service and answered with advice."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.anticoagulation.advice_reads import mark_advice_read
from roundwell.anticoagulation.measurements import record_measurement
from roundwell.anticoagulation.models import InrSource
from roundwell.anticoagulation.schemas import InrRequest
from roundwell.anticoagulation.sending import update_send_status
from roundwell.deliveries.models import Delivery, SendStatus
from roundwell_dev.scenarios.participants import Participants
from roundwell_dev.scenarios.specs import PatientSpec
from roundwell_dev.simulators.anticoagulation_service import MEASUREMENT_INTERVAL, post_advice

LATEST_MEASUREMENT_AGE = timedelta(days=3)
MEASUREMENT_TIME = time(9, 40)
ADVICE_DELAY = timedelta(hours=4)
READ_DELAY = timedelta(minutes=20)


@dataclass(frozen=True)
class InrVisit:
    value: Decimal
    measured_at: datetime
    doses_mg: list[Decimal]


def plan_inr_visits(spec: PatientSpec, participants: Participants, today: date) -> list[InrVisit]:
    """Oldest first. Each advice continues the same pattern, whose first dose falls on `today`."""
    visits = []
    for index, value in enumerate(reversed(spec.inr_history)):
        age = LATEST_MEASUREMENT_AGE + index * MEASUREMENT_INTERVAL
        shift = -age.days % len(spec.advice_doses_mg)
        doses_mg = spec.advice_doses_mg[shift:] + spec.advice_doses_mg[:shift]
        measured_at = participants.localize_time(today - age, MEASUREMENT_TIME)
        visits.append(InrVisit(value, measured_at, doses_mg))
    return visits[::-1]


async def record_sent_measurement(
    session: AsyncSession,
    participants: Participants,
    *,
    patient_id: UUID,
    value: Decimal,
    now: datetime,
) -> UUID:
    request = InrRequest(
        id=uuid4(),
        patient_id=patient_id,
        value=value,
        measured_at=now,
        source=InrSource.MANUAL,
        is_high_value_confirmed=True,
    )
    await record_measurement(session, actor=participants.nurse, request=request, now=now)

    # The worker would stamp the delivery with the real time instead of `now`.
    delivery = (await session.exec(select(Delivery).where(Delivery.subject_id == request.id))).one()
    await update_send_status(session, delivery=delivery, status=SendStatus.SENT, now=now)
    delivery.sqlmodel_update(
        {"status": SendStatus.SENT, "sent_at": now, "next_attempt_at": None, "attempt_count": 1}
    )
    return request.id


async def record_inr_visit(
    session: AsyncSession, participants: Participants, *, patient_id: UUID, visit: InrVisit
) -> None:
    measurement_id = await record_sent_measurement(
        session, participants, patient_id=patient_id, value=visit.value, now=visit.measured_at
    )
    advised_at = visit.measured_at + ADVICE_DELAY
    advice = await post_advice(
        session,
        service=participants.anticoagulation_service,
        measurement_id=measurement_id,
        doses_mg=visit.doses_mg,
        now=advised_at,
    )
    for reader in participants.team:
        await mark_advice_read(
            session, actor=reader, advice_id=advice.id, now=advised_at + READ_DELAY
        )
