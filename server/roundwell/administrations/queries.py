"""Team-scoped reads of administrations."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.events import EVENTS
from roundwell.administrations.models import Administration, AdministrationEvent
from roundwell.administrations.responses import (
    ADMINISTRATIONS,
    build_administration_query,
    fetch_administrations,
)
from roundwell.administrations.schemas import AdministrationResponse, EventResponse
from roundwell.auth.dependencies import Actor
from roundwell.bodies import Body
from roundwell.errors import InvalidFieldError, NotFoundError
from roundwell.patients.models import Patient
from roundwell.patients.service import IS_TEAM_PATIENT, SELECT_TEAM_PATIENT
from roundwell.rows import Executor, fetch_rows

MAX_RANGE_DAYS = 93

TEAM_ADMINISTRATIONS = ADMINISTRATIONS.join(
    Patient, col(Patient.id) == Administration.patient_id
).where(IS_TEAM_PATIENT)
SELECT_BY_ID = TEAM_ADMINISTRATIONS.where(col(Administration.id) == bindparam("administration_id"))
SELECT_BY_DATES = TEAM_ADMINISTRATIONS.where(
    col(Administration.patient_id) == bindparam("patient_id"),
    col(Administration.scheduled_date).between(bindparam("from_date"), bindparam("to_date")),
)
BY_ID_QUERY = build_administration_query(SELECT_BY_ID)
BY_DATES_QUERY = build_administration_query(SELECT_BY_DATES)
SELECT_EVENTS = EVENTS.where(
    col(AdministrationEvent.administration_id) == bindparam("administration_id")
)


def check_date_range(from_date: date, to_date: date) -> None:
    day_count = (to_date - from_date).days + 1
    if day_count < 1:
        raise InvalidFieldError("to", f"must not precede from ({from_date}), got {to_date}")
    if day_count > MAX_RANGE_DAYS:
        raise InvalidFieldError(
            "to", f"the range must span at most {MAX_RANGE_DAYS} days, got {day_count}"
        )


async def list_administrations(
    executor: Executor,
    *,
    actor: Actor,
    patient_id: UUID,
    from_date: date | None,
    to_date: date | None,
    now: datetime,
) -> list[Body]:
    """Both local dates are inclusive and default to today."""
    today = now.astimezone(actor.time_zone).date()
    from_date, to_date = from_date or today, to_date or today
    check_date_range(from_date, to_date)
    params = {
        "team_ids": actor.team_ids,
        "patient_id": patient_id,
        "from_date": from_date,
        "to_date": to_date,
    }
    administrations = await fetch_administrations(executor, BY_DATES_QUERY, params, now)
    # Tells another team's patient from an empty day without a second query on other days.
    if not administrations and not await fetch_rows(executor, SELECT_TEAM_PATIENT, params):
        raise NotFoundError(f"patient {patient_id} was not found")
    return administrations


async def get_team_administration(
    session: AsyncSession, *, actor: Actor, administration_id: UUID, now: datetime
) -> AdministrationResponse:
    params = {"team_ids": actor.team_ids, "administration_id": administration_id}
    administrations = await fetch_administrations(session, BY_ID_QUERY, params, now)
    if not administrations:
        raise NotFoundError(f"administration {administration_id} was not found")
    return AdministrationResponse.model_validate(administrations[0])


async def list_events(
    session: AsyncSession, *, actor: Actor, administration_id: UUID, now: datetime
) -> list[EventResponse]:
    await get_team_administration(
        session, actor=actor, administration_id=administration_id, now=now
    )
    rows = await fetch_rows(session, SELECT_EVENTS, {"administration_id": administration_id})
    return [EventResponse.model_validate(row) for row in rows]
