"""Storing a "Given" or "Not given" entry, whether it is the first or a correction."""

from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.checks import void_checks
from roundwell.administrations.generation import synchronize_administrations
from roundwell.administrations.schemas import AdministrationReceipt
from roundwell.administrations.status import UNSIGNED_STATUSES
from roundwell.administrations.writes import Write, build_receipt, record_event, reload_row
from roundwell.orders.models import DoseSource
from roundwell.patients.models import Patient
from roundwell.rows import ColumnValues

EVENT_COLUMNS = ("acted_at", "dose", "reason", "note", "double_check_id")


async def synchronize_after_write(session: AsyncSession, write: Write) -> None:
    patient = await session.get_one(Patient, write.row["patient_id"], populate_existing=True)
    await synchronize_administrations(session, patient=patient, now=write.now)
    await reload_row(session, write)


async def record_entry(
    session: AsyncSession, write: Write, *, changes: ColumnValues, event: ColumnValues
) -> AdministrationReceipt:
    """Increments `version` by exactly 1, which the app relies on when it queues several writes."""
    version = write.row["version"] + 1
    changes = {"version": version, "recorded_at": write.now} | changes
    entry = write.row | changes
    await record_event(
        session,
        write,
        changes=changes,
        event={column: entry[column] for column in EVENT_COLUMNS} | event,
    )
    if write.row["double_checks"]:
        await void_checks(
            session,
            administration_ids=[entry["id"]],
            used_check_id=entry["double_check_id"],
            now=write.now,
        )
    # A reopened dose follows its order again, and a given one is compared with the current advice.
    if entry["status"] in UNSIGNED_STATUSES or entry["dose_source"] is DoseSource.ADVICE:
        await synchronize_after_write(session, write)
    return await build_receipt(session, write, event_version=version)
