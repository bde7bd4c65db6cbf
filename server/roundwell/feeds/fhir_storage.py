"""Storing mapped FHIR requests and allergies through the order feed's own service."""

from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.order_messages import apply_order_message
from roundwell.auth.dependencies import FeedProvider
from roundwell.clock import check_not_in_future
from roundwell.errors import InvalidFieldsError
from roundwell.feeds.fhir.allergies import merge_allergies
from roundwell.feeds.fhir.errors import ElementError
from roundwell.feeds.fhir.message import Message
from roundwell.feeds.fhir.orders import MappedRequest
from roundwell.feeds.fhir.patient import Subject, map_patient
from roundwell.feeds.fhir.references import assign_pharmacy_refs
from roundwell.feeds.refusals import list_order_owners
from roundwell.feeds.schemas import OrderFeedReceipt
from roundwell.locks import acquire_advisory_lock
from roundwell.orders.allergies import find_pharmacy_allergies
from roundwell.orders.input import OrderMessage, PatientInput
from roundwell.orders.models import MedicationOrder
from roundwell.orders.stopped_requests import record_stops
from roundwell.patients.models import Patient
from roundwell.patients.service import find_patient, lock_or_create_patient


async def store_fhir_message(
    session: AsyncSession,
    *,
    pharmacy: FeedProvider,
    message: Message,
    subject: Subject,
    requests: list[MappedRequest],
    now: datetime,
) -> OrderFeedReceipt:
    # Orders an early stop against the message that creates the patient, who has no row to lock yet.
    await acquire_advisory_lock(session, f"{pharmacy.id}|{subject.care_number}")
    known_patient = await find_patient(
        session, organisation_id=pharmacy.organisation_id, care_number=subject.care_number
    )
    has_allergies = bool(message.list_entries("AllergyIntolerance"))
    lacks_patient = known_patient is None and subject.patient_entry is None
    if lacks_patient and not has_allergies and await are_early_stops(session, pharmacy, requests):
        await store_early_stops(session, pharmacy, requests, now)
        return OrderFeedReceipt(care_number=subject.care_number, pharmacy_refs=[])

    details = map_patient(subject, known_patient)
    patient = await lock_or_create_patient(
        session,
        organisation_id=pharmacy.organisation_id,
        care_number=details.care_number,
        name=details.name,
        birth_date=details.birth_date,
    )
    pharmacy_refs = await store_requests(session, pharmacy, patient, details, requests, now)
    if has_allergies:
        await store_allergies(session, pharmacy, patient, details, message, now)
    return OrderFeedReceipt(care_number=details.care_number, pharmacy_refs=pharmacy_refs)


async def are_early_stops(
    session: AsyncSession, pharmacy: FeedProvider, requests: list[MappedRequest]
) -> bool:
    """Tell whether every request is a stop of one that has no orders under any care number."""
    if any(request.orders for request in requests):
        return False
    refs = [request.request_ref for request in requests]
    return not await list_order_owners(session, pharmacy=pharmacy, refs=refs)


async def store_early_stops(
    session: AsyncSession, pharmacy: FeedProvider, requests: list[MappedRequest], now: datetime
) -> None:
    for request in requests:
        issued_at = request.issued_at or now
        with convert_field_errors(request.path):
            check_not_in_future("issuedAt", issued_at, now)
        await record_stops(
            session,
            pharmacy_id=pharmacy.id,
            request_refs=[request.request_ref],
            issued_at=issued_at,
        )


async def store_requests(
    session: AsyncSession,
    pharmacy: FeedProvider,
    patient: Patient,
    details: PatientInput,
    requests: list[MappedRequest],
    now: datetime,
) -> list[str]:
    """Return the pharmacyRefs of the requests' orders."""
    result = await session.exec(
        select(MedicationOrder).where(
            MedicationOrder.patient_id == patient.id, MedicationOrder.pharmacy_id == pharmacy.id
        )
    )
    stored_orders = result.all()
    pharmacy_refs = []
    for group in group_requests(requests):
        orders = {
            request.request_ref: assign_pharmacy_refs(request, stored_orders) for request in group
        }
        order_message = OrderMessage(
            patient=details,
            issued_at=group[0].issued_at,
            orders=[order for request_orders in orders.values() for order in request_orders],
        )
        with convert_field_errors(group[0].path):
            await apply_order_message(
                session,
                pharmacy_id=pharmacy.id,
                organisation_id=pharmacy.organisation_id,
                message=order_message,
                request_refs={ref: [order.pharmacy_ref for order in orders[ref]] for ref in orders},
                now=now,
            )
        pharmacy_refs += [order.pharmacy_ref for order in order_message.orders]
    return pharmacy_refs


def group_requests(requests: list[MappedRequest]) -> list[list[MappedRequest]]:
    """Group the requests that share an issuedAt. Stops come first, to make room for successors."""
    groups = defaultdict(list)
    for request in sorted(requests, key=lambda request: bool(request.orders)):
        groups[bool(request.orders), request.issued_at].append(request)
    return list(groups.values())


async def store_allergies(
    session: AsyncSession,
    pharmacy: FeedProvider,
    patient: Patient,
    details: PatientInput,
    message: Message,
    now: datetime,
) -> None:
    stored = await find_pharmacy_allergies(session, patient_id=patient.id, pharmacy_id=pharmacy.id)
    changes = {"allergies": merge_allergies(message, stored), "name": patient.name}
    with convert_field_errors("Bundle"):
        await apply_order_message(
            session,
            pharmacy_id=pharmacy.id,
            organisation_id=pharmacy.organisation_id,
            # Without issuedAt, so that an old request in the Bundle can't hold back an allergy.
            message=OrderMessage(patient=details.model_copy(update=changes), orders=[]),
            now=now,
        )


@contextmanager
def convert_field_errors(path: str) -> Iterator[None]:
    """Raise a refusal by the order feed's rules as one of the FHIR resource at `path`."""
    try:
        yield
    except InvalidFieldsError as error:
        expressions = {
            "issuedAt": f"{path}.meta.lastUpdated",
            "patient.birthDate": "Patient.birthDate",
        }
        raise ElementError(expressions.get(error.errors[0].field, path), str(error)) from error
