"""Creates patients by replaying their past, in order, through the server's services."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.generation import catch_up_administrations
from roundwell.announcements.schemas import AnnouncementRequest
from roundwell.announcements.service import create_announcement
from roundwell.linking.service import link_patient
from roundwell.orders.input import PatientInput
from roundwell.patients.models import Patient
from roundwell_dev.scenarios.dose_history import list_open_doses, request_dose_check, sign_dose
from roundwell_dev.scenarios.inr_history import (
    plan_inr_visits,
    record_inr_visit,
    record_sent_measurement,
)
from roundwell_dev.scenarios.participants import Participants, load_participants
from roundwell_dev.scenarios.specs import FIRST_CARE_NUMBER, PatientSpec, ScenarioSpec
from roundwell_dev.simulators.pharmacy import build_order, send_orders

# Doses that came due more recently are left for the user to sign.
OPEN_DOSE_AGE = timedelta(minutes=45)
ANNOUNCEMENT_AGE = timedelta(hours=3)


@dataclass(frozen=True)
class PatientBuilder:
    session: AsyncSession
    participants: Participants
    spec: PatientSpec
    care_number: str
    history_days: int | None
    now: datetime

    @property
    def local_now(self) -> datetime:
        return self.now.astimezone(self.participants.nurse.time_zone)

    @property
    def start_date(self) -> date:
        return self.local_now.date() - timedelta(days=self.history_days or 0)

    async def build_patient(self) -> Patient:
        ordered_at = self.participants.localize_time(self.start_date)
        if not self.spec.is_linked:
            return await self.send_feed_message(ordered_at, has_orders=True)

        visits = plan_inr_visits(self.spec, self.participants, self.local_now.date())
        linked_at = min([ordered_at, *(visit.measured_at for visit in visits)])
        patient = await self.send_feed_message(linked_at, has_orders=False)
        await self.link_to_team(linked_at)
        for visit in (visit for visit in visits if visit.measured_at < ordered_at):
            await record_inr_visit(
                self.session, self.participants, patient_id=patient.id, visit=visit
            )

        await self.send_feed_message(ordered_at, has_orders=True)
        for visit in (visit for visit in visits if visit.measured_at >= ordered_at):
            await self.sign_history(patient, until=visit.measured_at)
            await record_inr_visit(
                self.session, self.participants, patient_id=patient.id, visit=visit
            )

        await self.sign_history(patient, until=self.now, skips_last=self.spec.has_missed_dose)
        await self.add_announcements(patient)
        await self.add_pending_work(patient)
        return patient

    async def send_feed_message(self, sent_at: datetime, *, has_orders: bool) -> Patient:
        patient = PatientInput(
            **self.spec.model_dump(include={"name", "birth_date", "anticoagulant", "allergies"}),
            care_number=self.care_number,
        )
        orders = [
            build_order(order, start_date=self.start_date, local_now=self.local_now)
            for order in (self.spec.orders if has_orders else [])
        ]
        return await send_orders(
            self.session,
            pharmacy=self.participants.pharmacy,
            patient=patient,
            orders=orders,
            now=sent_at,
        )

    async def link_to_team(self, linked_at: datetime) -> None:
        coordinator = self.participants.coordinator
        await link_patient(
            self.session,
            actor=coordinator,
            care_number=self.care_number,
            team_id=coordinator.team_ids[0],
            now=linked_at,
        )

    async def sign_history(
        self, patient: Patient, *, until: datetime, skips_last: bool = False
    ) -> None:
        await catch_up_administrations(self.session, patient=patient, now=until)
        if self.history_days is None:
            return
        doses = await list_open_doses(
            self.session, patient_id=patient.id, due_before=until - OPEN_DOSE_AGE
        )
        for dose in doses[:-1] if skips_last else doses:
            await sign_dose(self.session, self.participants, dose=dose)

    async def add_announcements(self, patient: Patient) -> None:
        for content in self.spec.announcements:
            await create_announcement(
                self.session,
                actor=self.participants.coordinator,
                request=AnnouncementRequest(**dict(content), id=uuid4(), patient_id=patient.id),
                now=self.now - ANNOUNCEMENT_AGE,
            )

    async def add_pending_work(self, patient: Patient) -> None:
        if self.spec.pending_inr is not None:
            await record_sent_measurement(
                self.session,
                self.participants,
                patient_id=patient.id,
                value=self.spec.pending_inr,
                now=self.now,
            )
        if self.spec.has_pending_check:
            doses = await list_open_doses(self.session, patient_id=patient.id, due_before=self.now)
            await request_dose_check(
                self.session,
                dose=doses[-1],
                signer=self.participants.nurse,
                checker=self.participants.checker,
                now=self.now,
            )


async def populate_organisation(
    session: AsyncSession, *, organisation_id: UUID, spec: ScenarioSpec, now: datetime
) -> list[Patient]:
    participants = await load_participants(session, organisation_id=organisation_id, now=now)
    patients = []
    for index, patient_spec in enumerate(spec.patients):
        care_number = patient_spec.care_number or str(FIRST_CARE_NUMBER + index)
        builder = PatientBuilder(
            session, participants, patient_spec, care_number, spec.history_days, now
        )
        patients.append(await builder.build_patient())
    return patients
