"""Preparing an as-needed dose, which is then signed like any other, and noting its effect."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.as_needed_rules import find_as_needed_cause
from roundwell.administrations.expected_values import copy_medication, get_cancelled_values
from roundwell.administrations.generation import insert_rows
from roundwell.administrations.models import (
    Administration,
    AdministrationEvent,
    AdministrationStatus,
    CancellationCause,
    EventKind,
)
from roundwell.administrations.refusals import Refusal
from roundwell.administrations.requests import AsNeededDoseRequest, EffectRequest
from roundwell.administrations.schemas import AdministrationReceipt
from roundwell.administrations.status import get_signable_from
from roundwell.administrations.writes import (
    LOCK_BY_ORDER,
    WriteResult,
    begin_write,
    build_conflict,
    build_receipt,
    lock_record_patient,
    record_event,
    replay_write,
)
from roundwell.auth.dependencies import Actor
from roundwell.clock import check_not_in_future
from roundwell.errors import IdAlreadyUsedError
from roundwell.orders.models import MedicationOrder
from roundwell.rows import ColumnValues, select_differences


def build_prepared_row(
    order: MedicationOrder, request: AsNeededDoseRequest, *, actor: Actor, is_team_patient: bool
) -> ColumnValues:
    """A dose that the order no longer allows is cancelled instead of refused.

    The phone may have been offline since the order changed, and the "Given" that follows in its
    queue needs a row to be reported on.
    """
    local_prepared_at = request.prepared_at.astimezone(actor.time_zone)
    day = local_prepared_at.date()
    shown_values = request.model_dump(include={"strength", "unit"}, exclude_none=True)
    row = copy_medication(order) | {
        **shown_values,
        "id": request.id,
        "order_id": order.id,
        "patient_id": order.patient_id,
        "is_as_needed": True,
        "dose": request.dose,
        "indication": request.indication,
        "scheduled_date": day,
        "due_at": request.prepared_at,
        "signable_from": get_signable_from(day, request.prepared_at, actor.time_zone),
    }
    if not is_team_patient:
        return row | get_cancelled_values(CancellationCause.UNLINKED)
    if cause := find_as_needed_cause(order, request.dose, local_prepared_at):
        return row | get_cancelled_values(cause)
    if select_differences(order, shown_values):
        return row | get_cancelled_values(CancellationCause.SCHEDULE_CHANGED)
    return row


async def prepare_as_needed_dose(
    session: AsyncSession, *, actor: Actor, request: AsNeededDoseRequest, now: datetime
) -> WriteResult:
    check_not_in_future("preparedAt", request.prepared_at, now)
    lock = await lock_record_patient(
        session, LOCK_BY_ORDER, actor=actor, record_id=request.order_id
    )
    stored = await session.get(Administration, request.id)
    if stored is None and await session.get(AdministrationEvent, request.id) is None:
        order = await session.get_one(MedicationOrder, request.order_id)
        is_team_patient = lock.team_id in actor.team_ids
        row = build_prepared_row(order, request, actor=actor, is_team_patient=is_team_patient)
        await insert_rows(session, [row])
    elif stored is None or stored.order_id != request.order_id:
        raise IdAlreadyUsedError(request.id)

    write = await begin_write(
        session,
        actor=actor,
        administration_id=request.id,
        request_id=request.id,
        now=now,
        lock=lock,
    )
    if stored is not None:
        return await replay_write(session, write)
    refusal = None if write.is_team_patient else Refusal.PATIENT_UNLINKED
    event = {
        "kind": EventKind.PREPARED,
        "acted_at": request.prepared_at,
        "dose": request.dose,
        "note": request.indication,
        "refusal_code": refusal,
    }
    await record_event(session, write, changes={}, event=event)
    if refusal:
        return build_conflict(write, refusal)
    return await build_receipt(session, write, event_version=write.row["version"])


async def note_effect(
    session: AsyncSession,
    *,
    actor: Actor,
    administration_id: UUID,
    request: EffectRequest,
    now: datetime,
) -> AdministrationReceipt:
    check_not_in_future("notedAt", request.noted_at, now)
    write = await begin_write(
        session, actor=actor, administration_id=administration_id, request_id=request.id, now=now
    )
    if write.is_replay:
        return await replay_write(session, write)
    if not write.is_team_patient:
        raise build_conflict(write, Refusal.PATIENT_UNLINKED)
    if write.row["status"] is not AdministrationStatus.GIVEN:
        raise build_conflict(write, Refusal.NOT_SIGNED)
    event = {"kind": EventKind.EFFECT_NOTED, "acted_at": request.noted_at, "note": request.effect}
    await record_event(session, write, changes={"effect": request.effect}, event=event)
    return await build_receipt(session, write, event_version=write.row["version"])
