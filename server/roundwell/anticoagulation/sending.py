"""Measurements on their way to the anticoagulation service and the pharmacies."""

from collections.abc import Iterable
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import exists, text
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.anticoagulation.advice import find_highest_rank
from roundwell.anticoagulation.models import InrMeasurement
from roundwell.anticoagulation.observation import build_observation
from roundwell.database import SessionFactory
from roundwell.deliveries.models import Delivery, DeliveryTopic, SendStatus
from roundwell.deliveries.service import enqueue_provider_message, retry_deliveries_now
from roundwell.orders.providers import list_linked_providers
from roundwell.organisations.lookup import find_anticoagulation_service
from roundwell.organisations.models import Organisation, Provider, ProviderKind, User
from roundwell.patients.models import Patient
from roundwell.patients.schemas import ProviderResponse
from roundwell.patients.service import get_time_zone, lock_patient

SELECT_UNADDRESSED_MEASUREMENTS = (
    select(InrMeasurement.id, InrMeasurement.patient_id)
    .join(Patient)
    .join(Provider, col(Provider.organisation_id) == Patient.organisation_id)
    .where(
        # Literal SQL, so that PostgreSQL uses the partial index.
        text("send_status = 'failed'"),
        col(InrMeasurement.retracted_at).is_(None),
        Provider.kind == ProviderKind.ANTICOAGULATION,
        ~exists().where(
            col(Delivery.subject_id) == InrMeasurement.id, col(Delivery.provider_id) == Provider.id
        ),
    )
)


def calculate_advice_date(sent_at: datetime, cut_off: time | None, time_zone: ZoneInfo) -> date:
    local_time = sent_at.astimezone(time_zone)
    if cut_off is None or local_time.time() < cut_off:
        return local_time.date()
    return local_time.date() + timedelta(days=1)


async def list_recipients(session: AsyncSession, *, measurement_id: UUID) -> list[Provider]:
    """Return the providers for which the measurement has been enqueued."""
    provider_ids = select(Delivery.provider_id).where(Delivery.subject_id == measurement_id)
    return list(await session.exec(select(Provider).where(col(Provider.id).in_(provider_ids))))


async def enqueue_observations(
    session: AsyncSession,
    recipients: Iterable[Provider | ProviderResponse],
    *,
    measurement: InrMeasurement,
    patient: Patient,
    now: datetime,
) -> None:
    organisation = await session.get_one(Organisation, patient.organisation_id)
    author = await session.get_one(User, measurement.entered_by)
    for recipient in recipients:
        is_for_service = recipient.kind == ProviderKind.ANTICOAGULATION
        observation = build_observation(
            measurement,
            patient=patient,
            performer_name=author.name,
            care_number_system=organisation.care_number_system,
            time_zone=ZoneInfo(organisation.time_zone),
            # The nurse writes remarks for the service, and shares only the value with a pharmacy.
            include_notes=is_for_service,
        )
        await enqueue_provider_message(
            session,
            topic=DeliveryTopic.INR,
            provider_id=recipient.id,
            subject_id=measurement.id,
            payload=observation,
            now=now,
        )
        if is_for_service:
            measurement.send_status = SendStatus.QUEUED


async def send_to_service(
    session: AsyncSession, *, measurement: InrMeasurement, patient: Patient, now: datetime
) -> None:
    """Enqueue the measurement, or fail it if the organisation has no service."""
    service = await find_anticoagulation_service(session, organisation_id=patient.organisation_id)
    if service is None:
        measurement.send_status = SendStatus.FAILED
        return
    await enqueue_observations(
        session, [service], measurement=measurement, patient=patient, now=now
    )


async def send_to_pharmacies(
    session: AsyncSession, *, measurement: InrMeasurement, patient: Patient, now: datetime
) -> None:
    providers = await list_linked_providers(session, patient_ids=[patient.id])
    pharmacies = [
        provider
        for provider in providers.get(patient.id, [])
        if provider.kind == ProviderKind.PHARMACY
    ]
    await enqueue_observations(
        session, pharmacies, measurement=measurement, patient=patient, now=now
    )


async def send_retraction(
    session: AsyncSession, *, measurement: InrMeasurement, patient: Patient, now: datetime
) -> None:
    """Follow the value with its retraction. A failed attempt may still have reached a recipient."""
    await retry_deliveries_now(session, subject_id=measurement.id, now=now)
    recipients = await list_recipients(session, measurement_id=measurement.id)
    await enqueue_observations(
        session, recipients, measurement=measurement, patient=patient, now=now
    )


async def retry_sending(
    session: AsyncSession, *, measurement: InrMeasurement, patient: Patient, now: datetime
) -> None:
    """Try a failed measurement now, keeping the idempotency key of its message."""
    recipients = await list_recipients(session, measurement_id=measurement.id)
    if any(provider.kind == ProviderKind.ANTICOAGULATION for provider in recipients):
        await retry_deliveries_now(session, subject_id=measurement.id, now=now)
        measurement.send_status = SendStatus.QUEUED
    elif measurement.retracted_at is None:
        await send_to_service(session, measurement=measurement, patient=patient, now=now)


async def send_unaddressed_measurements(session_factory: SessionFactory, *, now: datetime) -> None:
    """Worker job: send the values that were entered before the organisation had a service."""
    async with session_factory() as session:
        rows = (await session.exec(SELECT_UNADDRESSED_MEASUREMENTS)).all()
    for measurement_id, patient_id in rows:
        async with session_factory.begin() as session:
            patient = await lock_patient(session, patient_id=patient_id)
            measurement = await session.get_one(InrMeasurement, measurement_id)
            # Another worker may have enqueued it since the query.
            if measurement.send_status == SendStatus.FAILED:
                await retry_sending(session, measurement=measurement, patient=patient, now=now)


async def update_send_status(
    session: AsyncSession, *, delivery: Delivery, status: SendStatus, now: datetime
) -> None:
    """The delivery listener of the INR topic. The status is that of the service's last message."""
    provider = await session.get_one(Provider, delivery.provider_id)
    if provider.kind != ProviderKind.ANTICOAGULATION:
        return
    measurement = await session.get_one(InrMeasurement, delivery.subject_id)
    await lock_patient(session, patient_id=measurement.patient_id)
    await session.refresh(measurement)

    measurement.send_status = status
    if status != SendStatus.SENT or delivery.payload["status"] != "final":
        return
    measurement.sent_at = now
    if measurement.retracted_at is not None:
        # The retraction is the next message.
        measurement.send_status = SendStatus.QUEUED
        return
    # Advice can arrive before the service's answer to the measurement does.
    advice_rank = await find_highest_rank(session, patient_id=measurement.patient_id)
    if advice_rank is None or advice_rank.measured_at < measurement.measured_at:
        time_zone = await get_time_zone(session, organisation_id=provider.organisation_id)
        measurement.advice_expected_on = calculate_advice_date(
            now, provider.cut_off_time, time_zone
        )
