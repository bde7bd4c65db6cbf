from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from roundwell.administrations import as_needed, corrections, queries, signing
from roundwell.administrations.requests import (
    ActRequest,
    AsNeededDoseRequest,
    CorrectionRequest,
    EffectRequest,
)
from roundwell.administrations.schemas import (
    AdministrationReceipt,
    AdministrationResponse,
    EventResponse,
)
from roundwell.administrations.writes import WriteResult
from roundwell.auth.dependencies import CurrentReader, CurrentUser
from roundwell.bodies import encode_response
from roundwell.clock import Now
from roundwell.database import Database
from roundwell.errors import ConflictError

router = APIRouter(tags=["administrations"])


def convert_to_response(result: WriteResult) -> AdministrationReceipt | Response:
    return result.to_response() if isinstance(result, ConflictError) else result


@router.get("/patients/{patient_id}/administrations", response_model=list[AdministrationResponse])
async def list_administrations(
    patient_id: UUID,
    reader: CurrentReader,
    from_date: Annotated[date | None, Query(alias="from")] = None,
    to_date: Annotated[date | None, Query(alias="to")] = None,
) -> Response:
    """`from` and `to` are inclusive local dates, today by default, at most 93 days in all."""
    administrations = await queries.list_administrations(
        reader.connection,
        actor=reader.actor,
        patient_id=patient_id,
        from_date=from_date,
        to_date=to_date,
        now=reader.now,
    )
    return encode_response(administrations)


@router.get("/administrations/{administration_id}")
async def get_administration(
    administration_id: UUID, actor: CurrentUser, session: Database, now: Now
) -> AdministrationResponse:
    return await queries.get_team_administration(
        session, actor=actor, administration_id=administration_id, now=now
    )


@router.get("/administrations/{administration_id}/events")
async def list_events(
    administration_id: UUID, actor: CurrentUser, session: Database, now: Now
) -> list[EventResponse]:
    """Oldest first. Each event has the id of the request that stored it."""
    return await queries.list_events(
        session, actor=actor, administration_id=administration_id, now=now
    )


@router.post("/administrations/{administration_id}/act", response_model=AdministrationReceipt)
async def act_on_administration(
    administration_id: UUID, body: ActRequest, actor: CurrentUser, session: Database, now: Now
) -> AdministrationReceipt | Response:
    """A `given` that is refused with 409 is stored as a report on the administration."""
    result = await signing.act_on_administration(
        session, actor=actor, administration_id=administration_id, request=body, now=now
    )
    return convert_to_response(result)


@router.post("/administrations/{administration_id}/correct", response_model=AdministrationReceipt)
async def correct_administration(
    administration_id: UUID,
    body: CorrectionRequest,
    actor: CurrentUser,
    session: Database,
    now: Now,
) -> AdministrationReceipt | Response:
    """For the entry's author or a coordinator."""
    result = await corrections.correct_administration(
        session, actor=actor, administration_id=administration_id, request=body, now=now
    )
    return convert_to_response(result)


@router.post("/administrations/{administration_id}/effect")
async def note_effect(
    administration_id: UUID, body: EffectRequest, actor: CurrentUser, session: Database, now: Now
) -> AdministrationReceipt:
    return await as_needed.note_effect(
        session, actor=actor, administration_id=administration_id, request=body, now=now
    )


@router.post("/as-needed-doses", response_model=AdministrationReceipt)
async def prepare_as_needed_dose(
    body: AsNeededDoseRequest, actor: CurrentUser, session: Database, now: Now
) -> AdministrationReceipt | Response:
    """The administration is `due`, or `cancelled` if the order does not allow this dose."""
    result = await as_needed.prepare_as_needed_dose(session, actor=actor, request=body, now=now)
    return convert_to_response(result)
