"""Storing mapped FHIR requests and allergies through the order feed's own service."""

from collections import defaultdict
from datetime import datetime

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.order_messages import apply_order_message
from roundwell.auth.dependencies import FeedProvider
from roundwell.errors import InvalidFieldsError
from roundwell.feeds.fhir.allergies import merge_allergies
from roundwell.feeds.fhir.errors import ElementError
from roundwell.feeds.fhir.message import Message
from roundwell.feeds.fhir.orders import MappedRequest
from roundwell.feeds.fhir.patient import Subject, map_patient
from roundwell.feeds.fhir.references import assign_pharmacy_refs
from roundwell.feeds.schemas import OrderFeedReceipt
from roundwell.orders.allergies import find_pharmacy_allergies
from roundwell.orders.input import OrderMessage
from roundwell.orders.models import MedicationOrder
from roundwell.orders.service import RequestRefs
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
    known_patient = await find_patient(
        session, organisation_id=pharmacy.organisation_id, care_number=subject.care_number
    )
    details = map_patient(subject, known_patient)
    patient = await lock_or_create_patient(
        session,
        organisation_id=pharmacy.organisation_id,
        care_number=details.care_number,
        name=details.name,
        birth_date=details.birth_date,
    )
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
        request_refs = {ref: [order.pharmacy_ref for order in orders[ref]] for ref in orders}
        await apply_message(session, pharmacy, order_message, request_refs, group[0].path, now)
        pharmacy_refs += [order.pharmacy_ref for order in order_message.orders]

    if message.list_entries("AllergyIntolerance"):
        # Without issuedAt, so that an old request in the same Bundle can't hold back an allergy.
        stored_allergies = await find_pharmacy_allergies(
            session, patient_id=patient.id, pharmacy_id=pharmacy.id
        )
        allergies = merge_allergies(message, stored_allergies)
        allergy_details = details.model_copy(update={"allergies": allergies, "name": patient.name})
        allergy_message = OrderMessage(patient=allergy_details, orders=[])
        await apply_message(session, pharmacy, allergy_message, {}, "Bundle", now)
    return OrderFeedReceipt(care_number=details.care_number, pharmacy_refs=pharmacy_refs)


def group_requests(requests: list[MappedRequest]) -> list[list[MappedRequest]]:
    """Group the requests that share an issuedAt. Stops come first, to make room for successors."""
    groups = defaultdict(list)
    for request in sorted(requests, key=lambda request: bool(request.orders)):
        groups[bool(request.orders), request.issued_at].append(request)
    return list(groups.values())


async def apply_message(
    session: AsyncSession,
    pharmacy: FeedProvider,
    message: OrderMessage,
    request_refs: RequestRefs,
    path: str,
    now: datetime,
) -> None:
    try:
        await apply_order_message(
            session,
            pharmacy_id=pharmacy.id,
            organisation_id=pharmacy.organisation_id,
            message=message,
            request_refs=request_refs,
            now=now,
        )
    except InvalidFieldsError as error:
        expressions = {
            "issuedAt": f"{path}.meta.lastUpdated",
            "patient.birthDate": "Patient.birthDate",
        }
        raise ElementError(expressions.get(error.errors[0].field, path), str(error)) from error
