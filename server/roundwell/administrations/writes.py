"""What every write to an administration shares: the lock, replays, the event and the answer."""

from dataclasses import dataclass
from datetime import datetime
from functools import cache
from types import SimpleNamespace
from uuid import UUID

from sqlalchemy import Insert, Update, bindparam, exists, or_, select
from sqlmodel import col, insert, update
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.models import Administration, AdministrationEvent
from roundwell.administrations.refusals import REFUSAL_MESSAGES, Refusal
from roundwell.administrations.responses import (
    ADMINISTRATIONS,
    attach_checks_and_reports,
    build_response,
    derive_fields,
)
from roundwell.administrations.schemas import AdministrationReceipt
from roundwell.auth.dependencies import Actor
from roundwell.errors import ConflictError, IdAlreadyUsedError, NotFoundError
from roundwell.orders.models import MedicationOrder
from roundwell.patients.models import Patient, PatientLink
from roundwell.patients.service import ANY_TEAM_ID, INCREMENT_REVISION, IS_TEAM_PATIENT
from roundwell.rows import ColumnValues, execute_statement, fetch_rows

# A refusal that stored a report is returned instead of raised, so that the report commits.
WriteResult = AdministrationReceipt | ConflictError

WAS_TEAM_PATIENT = exists().where(
    col(PatientLink.patient_id) == Patient.id, col(PatientLink.team_id) == ANY_TEAM_ID
)


def build_lock_statement(table: type[Administration] | type[MedicationOrder]) -> Update:
    """Lock the patient of a record, also for a team that was linked earlier."""
    patient_id = select(col(table.patient_id)).where(col(table.id) == bindparam("record_id"))
    return INCREMENT_REVISION.where(
        col(Patient.id) == patient_id.scalar_subquery(), or_(IS_TEAM_PATIENT, WAS_TEAM_PATIENT)
    ).returning(col(Patient.revision), col(Patient.team_id))


LOCK_BY_ADMINISTRATION = build_lock_statement(Administration)
LOCK_BY_ORDER = build_lock_statement(MedicationOrder)
SELECT_LOCKED_ROW = ADMINISTRATIONS.add_columns(
    col(Administration.is_dose_phoned),
    exists().where(col(AdministrationEvent.id) == bindparam("request_id")).label("is_replay"),
).where(col(Administration.id) == bindparam("administration_id"))
SELECT_LATER_EVENTS = select(col(AdministrationEvent.id)).where(
    col(AdministrationEvent.administration_id) == bindparam("administration_id"),
    col(AdministrationEvent.sequence_number) > bindparam("after"),
)


@dataclass(frozen=True, slots=True)
class PatientLock:
    revision: int
    team_id: UUID | None


@dataclass(frozen=True, slots=True)
class Write:
    """One request's write to an administration whose patient is locked."""

    request_id: UUID
    actor: Actor
    now: datetime
    lock: PatientLock
    # The stored values, with checks and reports. `record_event` keeps them current.
    row: ColumnValues

    @property
    def is_team_patient(self) -> bool:
        return self.lock.team_id in self.actor.team_ids

    @property
    def is_replay(self) -> bool:
        return bool(self.row["is_replay"])


async def lock_record_patient(
    session: AsyncSession, statement: Update, *, actor: Actor, record_id: UUID
) -> PatientLock:
    params = {"record_id": record_id, "team_ids": actor.team_ids}
    rows = await fetch_rows(session, statement, params)
    if not rows:
        raise NotFoundError(f"record {record_id} was not found")
    return PatientLock(**rows[0])


async def begin_write(
    session: AsyncSession,
    *,
    actor: Actor,
    administration_id: UUID,
    request_id: UUID,
    now: datetime,
    lock: PatientLock | None = None,
) -> Write:
    """The row is read by a second statement, which sees what the lock's last holder committed."""
    lock = lock or await lock_record_patient(
        session, LOCK_BY_ADMINISTRATION, actor=actor, record_id=administration_id
    )
    params = {"administration_id": administration_id, "request_id": request_id}
    [row] = await fetch_rows(session, SELECT_LOCKED_ROW, params)
    await attach_checks_and_reports(session, [row], now)
    return Write(request_id, actor, now, lock, row)


async def reload_row(session: AsyncSession, write: Write) -> None:
    params = {"administration_id": write.row["id"], "request_id": write.request_id}
    [row] = await fetch_rows(session, SELECT_LOCKED_ROW, params)
    write.row.update(row)


@cache
def build_event_statement(row_columns: tuple[str, ...], event_columns: tuple[str, ...]) -> Insert:
    """One round trip for both tables. The parameters are `row_<column>` and `event_<column>`."""
    insert_event = insert(AdministrationEvent).values(
        {column: bindparam(f"event_{column}") for column in event_columns}
    )
    if not row_columns:
        return insert_event
    update_row = (
        update(Administration)
        .where(col(Administration.id) == bindparam("event_administration_id"))
        .values({column: bindparam(f"row_{column}") for column in row_columns})
    )
    return insert_event.add_cte(update_row.cte())


async def record_event(
    session: AsyncSession, write: Write, *, changes: ColumnValues, event: ColumnValues
) -> None:
    """Update the row and append the event that explains it."""
    write.row.update(changes)
    if "acted_by" in changes:
        write.row["acted_by_name"] = write.actor.name if changes["acted_by"] else None
    event = event | {
        "id": write.request_id,
        "administration_id": write.row["id"],
        "user_id": write.actor.id,
        "recorded_at": write.now,
        "status": write.row["status"],
        "version": write.row["version"],
    }
    params = {f"row_{column}": value for column, value in changes.items()}
    params |= {f"event_{column}": value for column, value in event.items()}
    await execute_statement(session, build_event_statement(tuple(changes), tuple(event)), params)


async def build_receipt(
    session: AsyncSession, write: Write, *, event_version: int
) -> AdministrationReceipt:
    await attach_checks_and_reports(session, [write.row], write.now)
    receipt = {"patient_revision": write.lock.revision, "event_version": event_version}
    fields = derive_fields(SimpleNamespace(**write.row, **receipt), write.now)
    return AdministrationReceipt.model_validate(fields)


def build_conflict(write: Write, refusal: Refusal) -> ConflictError:
    current = build_response(write.row, write.now) if write.is_team_patient else None
    return ConflictError(refusal, REFUSAL_MESSAGES[refusal], current)


async def has_changed_since(
    session: AsyncSession, write: Write, event: AdministrationEvent
) -> bool:
    if write.row["version"] != event.version:
        return True
    # A check, a report or an effect leaves the version as it is.
    if any(check.created_at > event.recorded_at for check in write.row["double_checks"]):
        return True
    params = {"administration_id": event.administration_id, "after": event.sequence_number}
    return bool(await fetch_rows(session, SELECT_LATER_EVENTS, params))


async def replay_write(session: AsyncSession, write: Write) -> AdministrationReceipt:
    """Give the answer that the first request with this id received."""
    event = await session.get(AdministrationEvent, write.request_id)
    expected_origin = (write.actor.id, write.row["id"])
    if event is None or (event.user_id, event.administration_id) != expected_origin:
        raise IdAlreadyUsedError(write.request_id)
    if event.refusal_code is not None:
        raise build_conflict(write, Refusal(event.refusal_code))
    # The receipt is the row as it is now, and a former team must not see what happened later.
    if not write.is_team_patient and await has_changed_since(session, write, event):
        raise build_conflict(write, Refusal.PATIENT_UNLINKED)
    return await build_receipt(session, write, event_version=event.version)
