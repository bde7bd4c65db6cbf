"""What the console reads, and its switch for a provider outage."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import RedirectResponse

from roundwell.clock import Now
from roundwell.database import Database
from roundwell.schemas import ApiRequest
from roundwell_dev.console.overview import Overview, get_overview
from roundwell_dev.state import ReceivedMail, ReceivedMessage, State

router = APIRouter()


class Outage(ApiRequest):
    is_failing: bool


@router.get("/app")
async def redirect_to_app(state: State) -> RedirectResponse:
    return RedirectResponse(state.settings.app_origins[0])


@router.get("/organisations/{organisation_id}")
async def describe_organisation(organisation_id: UUID, session: Database, now: Now) -> Overview:
    return await get_overview(session, organisation_id=organisation_id, now=now)


@router.get("/organisations/{organisation_id}/messages")
async def list_messages(organisation_id: UUID, state: State) -> list[ReceivedMessage]:
    return list(reversed(state.messages[organisation_id].values()))


@router.get("/organisations/{organisation_id}/outage")
async def get_outage(organisation_id: UUID, state: State) -> Outage:
    return Outage(is_failing=organisation_id in state.failing_organisation_ids)


@router.put("/organisations/{organisation_id}/outage", status_code=204)
async def set_outage(organisation_id: UUID, body: Outage, state: State) -> None:
    if body.is_failing:
        state.failing_organisation_ids.add(organisation_id)
    else:
        state.failing_organisation_ids.discard(organisation_id)


@router.get("/mail")
async def list_mail(state: State) -> list[ReceivedMail]:
    return list(state.mail)
