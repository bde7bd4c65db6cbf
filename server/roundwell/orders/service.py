"""Storing a pharmacy's orders. Nothing else changes an order's contents."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.errors import InvalidFieldError
from roundwell.orders.input import AsNeededInput, OrderInput, OrderMessage
from roundwell.orders.models import DoseSource, MedicationOrder, OrderStatus
from roundwell.orders.queries import IS_ACTIVE
from roundwell.orders.refusals import resolve_feed_refusals
from roundwell.orders.stopped_requests import list_later_stops, record_stops
from roundwell.orders.versions import is_superseded
from roundwell.patients.models import Patient
from roundwell.patients.service import get_time_zone
from roundwell.rows import ColumnValues, apply_values

# The reference of a FHIR request -> the pharmacyRefs of the orders that it now holds.
RequestRefs = Mapping[str, Sequence[str]]


def convert_to_columns(order: OrderInput) -> ColumnValues:
    as_needed = order.as_needed or AsNeededInput()
    columns = order.model_dump(exclude={"as_needed"}) | as_needed.model_dump()
    return columns | {"is_as_needed": order.as_needed is not None}


async def load_stored_orders(
    session: AsyncSession,
    *,
    patient_id: UUID,
    pharmacy_id: UUID,
    message: OrderMessage,
    request_refs: RequestRefs,
) -> dict[str, MedicationOrder]:
    """Return the pharmacy's orders that the message concerns, by pharmacyRef."""
    pharmacy_refs = [order.pharmacy_ref for order in message.orders]
    result = await session.exec(
        select(MedicationOrder).where(
            MedicationOrder.pharmacy_id == pharmacy_id,
            or_(
                col(MedicationOrder.pharmacy_ref).in_(pharmacy_refs),
                col(MedicationOrder.request_ref).in_(request_refs),
            ),
        )
    )
    orders = {order.pharmacy_ref: order for order in result}
    for ref, order in orders.items():
        if order.patient_id != patient_id:
            is_named = ref in pharmacy_refs
            field = f"orders[{pharmacy_refs.index(ref)}].pharmacyRef" if is_named else "orders"
            raise InvalidFieldError(field, f"pharmacyRef {ref!r} belongs to another patient")
    return orders


def list_superseded_refs(stored: Sequence[MedicationOrder], issued_at: datetime | None) -> set[str]:
    """Return the orders and FHIR requests of which a later version is stored."""
    later_orders = [order for order in stored if is_superseded(issued_at, order.issued_at)]
    refs = {order.pharmacy_ref for order in later_orders}
    return refs | {order.request_ref for order in later_orders if order.request_ref}


def plan_order_values(
    stored: Sequence[MedicationOrder],
    message: OrderMessage,
    request_refs: RequestRefs,
    later_stops: set[str],
) -> dict[str, ColumnValues]:
    """Return the values to store, by pharmacyRef. A request stops the orders that it dropped."""
    request_by_ref = {ref: request for request, refs in request_refs.items() for ref in refs}
    values_by_ref: dict[str, ColumnValues] = {
        order.pharmacy_ref: {"status": OrderStatus.STOPPED, "request_ref": order.request_ref}
        for order in stored
        if order.request_ref in request_refs
    }
    for order in message.orders:
        request_ref = request_by_ref.get(order.pharmacy_ref)
        values_by_ref[order.pharmacy_ref] = convert_to_columns(order) | {"request_ref": request_ref}
    superseded_refs = list_superseded_refs(stored, message.issued_at) | later_stops
    return {
        ref: values
        for ref, values in values_by_ref.items()
        if superseded_refs.isdisjoint({ref, values["request_ref"]})
    }


async def store_order_values(
    session: AsyncSession,
    *,
    patient_id: UUID,
    pharmacy_id: UUID,
    stored: Mapping[str, MedicationOrder],
    values_by_ref: Mapping[str, ColumnValues],
    issued_at: datetime,
    now: datetime,
) -> None:
    changes = []
    for ref, values in values_by_ref.items():
        order = stored.get(ref)
        if order is None:
            order = MedicationOrder(patient_id=patient_id, pharmacy_id=pharmacy_id, **values)
            session.add(order)
            changes.append(f"{ref} created")
        elif changed_columns := apply_values(order, values):
            changes.append(
                f"{ref}: " + ", ".join(f"{name}={values[name]}" for name in changed_columns)
            )
        # Also without a difference, so that a version issued in between stays superseded.
        order.issued_at = issued_at
    if changes:
        await record_audit_entry(
            session,
            action=AuditAction.ORDERS_CHANGED,
            now=now,
            provider_id=pharmacy_id,
            patient_id=patient_id,
            detail="; ".join(changes),
        )


async def apply_advice_order_rules(
    session: AsyncSession, *, patient: Patient, now: datetime
) -> None:
    """An active order with doseSource advice sets `anticoagulant`; a second is refused."""
    time_zone = await get_time_zone(session, organisation_id=patient.organisation_id)
    result = await session.exec(
        select(MedicationOrder.id).where(
            MedicationOrder.patient_id == patient.id,
            MedicationOrder.dose_source == DoseSource.ADVICE,
            IS_ACTIVE,
        ),
        params={"today": now.astimezone(time_zone).date()},
    )
    order_count = len(result.all())
    if order_count > 1:
        raise InvalidFieldError(
            "orders",
            f"a patient can have 1 active order with doseSource advice, got {order_count}; "
            "stop the earlier one",
        )
    if order_count == 1:
        patient.anticoagulant = True


async def upsert_orders(
    session: AsyncSession,
    *,
    patient: Patient,
    pharmacy_id: UUID,
    message: OrderMessage,
    request_refs: RequestRefs,
    now: datetime,
) -> None:
    """Store the message's orders for the locked `patient`, except those that are superseded."""
    stored = await load_stored_orders(
        session,
        patient_id=patient.id,
        pharmacy_id=pharmacy_id,
        message=message,
        request_refs=request_refs,
    )
    later_stops = await list_later_stops(
        session, pharmacy_id=pharmacy_id, request_refs=request_refs, issued_at=message.issued_at
    )
    values_by_ref = plan_order_values(list(stored.values()), message, request_refs, later_stops)
    issued_at = message.issued_at or now
    await store_order_values(
        session,
        patient_id=patient.id,
        pharmacy_id=pharmacy_id,
        stored=stored,
        values_by_ref=values_by_ref,
        issued_at=issued_at,
        now=now,
    )
    await apply_advice_order_rules(session, patient=patient, now=now)

    stops = {ref for ref, pharmacy_refs in request_refs.items() if not pharmacy_refs}
    early_stops = stops - {order.request_ref for order in stored.values()} - later_stops
    await record_stops(
        session, pharmacy_id=pharmacy_id, request_refs=early_stops, issued_at=issued_at
    )
    accepted_requests = {values["request_ref"] for values in values_by_ref.values()} - {None}
    await resolve_feed_refusals(
        session,
        patient_id=patient.id,
        pharmacy_id=pharmacy_id,
        accepted_refs={*values_by_ref, *accepted_requests, *early_stops},
        issued_at=message.issued_at,
        now=now,
    )
