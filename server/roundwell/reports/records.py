"""Loading all that one patient's chart for one month shows."""

from calendar import monthrange
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.events import EVENTS
from roundwell.administrations.expected_values import PatientState
from roundwell.administrations.generation import load_patient_states
from roundwell.administrations.models import Administration, AdministrationEvent
from roundwell.administrations.queries import list_administrations
from roundwell.administrations.schemas import AdministrationResponse, EventResponse
from roundwell.anticoagulation.models import InrMeasurement
from roundwell.auth.dependencies import Actor
from roundwell.orders.models import MedicationOrder
from roundwell.orders.schedule import convert_to_instant
from roundwell.organisations.models import Organisation, Provider, Team, User
from roundwell.patients.models import Patient
from roundwell.patients.service import get_team_patient
from roundwell.rows import fetch_rows, group_rows


@dataclass(frozen=True)
class ChartRecords:
    days: list[date]
    patient: Patient
    state: PatientState
    organisation_name: str
    team_name: str
    exported_by: str
    # Each with the name of its pharmacy.
    orders: Sequence[tuple[MedicationOrder, str]]
    administrations: list[AdministrationResponse]
    events: Mapping[UUID, list[EventResponse]]
    # Oldest first, each with the name of who entered it.
    measurements: Sequence[tuple[InrMeasurement, str]]
    has_inr_after_advice: bool


async def load_chart_records(
    session: AsyncSession, *, actor: Actor, patient_id: UUID, month: date, now: datetime
) -> ChartRecords:
    patient = await get_team_patient(session, actor=actor, patient_id=patient_id)
    _, day_count = monthrange(month.year, month.month)
    days = [month.replace(day=day) for day in range(1, day_count + 1)]
    organisation = await session.get_one(Organisation, actor.organisation_id)
    team = await session.get_one(Team, patient.team_id)
    states = await load_patient_states(
        session, patients=[patient], time_zone=actor.time_zone, now=now
    )
    state = states[patient_id]
    bodies = await list_administrations(
        session, actor=actor, patient_id=patient_id, from_date=month, to_date=days[-1], now=now
    )
    return ChartRecords(
        days=days,
        patient=patient,
        state=state,
        organisation_name=organisation.name,
        team_name=team.name,
        exported_by=actor.name,
        orders=await list_orders(session, patient_id=patient_id),
        administrations=[AdministrationResponse.model_validate(body) for body in bodies],
        events=await list_events_by_administration(session, patient_id=patient_id, days=days),
        measurements=await list_measurements(
            session,
            patient_id=patient_id,
            start=convert_to_instant(month, time.min, actor.time_zone),
            end=convert_to_instant(days[-1], time.max, actor.time_zone),
        ),
        has_inr_after_advice=await has_inr_after_advice(session, state=state),
    )


async def list_orders(
    session: AsyncSession, *, patient_id: UUID
) -> Sequence[tuple[MedicationOrder, str]]:
    orders = await session.exec(
        select(MedicationOrder, Provider.name)
        .join_from(MedicationOrder, Provider)
        .where(MedicationOrder.patient_id == patient_id)
    )
    return orders.all()


async def list_events_by_administration(
    session: AsyncSession, *, patient_id: UUID, days: list[date]
) -> Mapping[UUID, list[EventResponse]]:
    statement = EVENTS.join(
        Administration, col(Administration.id) == AdministrationEvent.administration_id
    ).where(
        col(Administration.patient_id) == patient_id,
        col(Administration.scheduled_date).between(days[0], days[-1]),
    )
    rows = await fetch_rows(session, statement)
    return group_rows(rows, "administration_id", EventResponse.model_validate)


async def list_measurements(
    session: AsyncSession, *, patient_id: UUID, start: datetime, end: datetime
) -> Sequence[tuple[InrMeasurement, str]]:
    measurements = await session.exec(
        select(InrMeasurement, User.name)
        .join(User, col(User.id) == InrMeasurement.entered_by)
        .where(
            InrMeasurement.patient_id == patient_id,
            col(InrMeasurement.measured_at).between(start, end),
        )
        .order_by(col(InrMeasurement.measured_at))
    )
    return measurements.all()


async def has_inr_after_advice(session: AsyncSession, *, state: PatientState) -> bool:
    if state.advice is None:
        return False
    advised = await session.get_one(InrMeasurement, state.advice.measurement_id)
    later_ids = await session.exec(
        select(InrMeasurement.id).where(
            InrMeasurement.patient_id == advised.patient_id,
            InrMeasurement.measured_at > advised.measured_at,
            col(InrMeasurement.retracted_at).is_(None),
        )
    )
    return later_ids.first() is not None
