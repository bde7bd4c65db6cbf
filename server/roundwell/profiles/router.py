from fastapi import APIRouter

from roundwell.auth.dependencies import CurrentReader, CurrentUser
from roundwell.clock import Now
from roundwell.database import Database
from roundwell.profiles import service
from roundwell.profiles.schemas import ProfileResponse, ProfileUpdate, PushRegistration

router = APIRouter(tags=["profiles"])


@router.get("/me")
async def get_profile(reader: CurrentReader) -> ProfileResponse:
    return await service.get_profile(reader.connection, actor=reader.actor, now=reader.now)


@router.patch("/me")
async def update_profile(
    body: ProfileUpdate, actor: CurrentUser, session: Database, now: Now
) -> ProfileResponse:
    """Duty lapses after 12 hours. Going off duty expires the checks that wait for the user."""
    await service.set_duty(session, user_id=actor.id, is_on_duty=body.on_duty, now=now)
    return await service.get_profile(session, actor=actor, now=now)


@router.put("/me/push-token", status_code=204)
async def register_push_token(
    body: PushRegistration, actor: CurrentUser, session: Database
) -> None:
    await service.register_push_token(session, user_id=actor.id, registration=body)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(actor: CurrentUser, session: Database, now: Now) -> None:
    """Revoke the session, go off duty and remove the push token."""
    await service.sign_out(session, actor=actor, now=now)
