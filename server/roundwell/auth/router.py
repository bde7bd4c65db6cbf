from datetime import timedelta

import structlog
from fastapi import APIRouter, Request

from roundwell.auth import sessions
from roundwell.auth.dependencies import CurrentUser
from roundwell.auth.identity_provider import IdentityProvider
from roundwell.auth.rate_limits import enforce_rate_limit
from roundwell.auth.schemas import SessionToken, SignInConfiguration, SignInRequest
from roundwell.auth.tokens import encode_session_token
from roundwell.clock import Now
from roundwell.database import Database
from roundwell.settings import AppSettings

router = APIRouter(tags=["auth"])
logger = structlog.get_logger()


@router.get("/auth/configuration")
async def get_sign_in_configuration(settings: AppSettings) -> SignInConfiguration:
    return SignInConfiguration(issuer=settings.oidc_issuer, client_id=settings.oidc_client_id)


@router.post("/auth/sign-in")
async def sign_in(
    body: SignInRequest, request: Request, session: Database, settings: AppSettings, now: Now
) -> SessionToken:
    """Exchange a fresh ID token, once, for a session token. A refusal is 401 `sign_in_failed`."""
    await enforce_rate_limit(
        request,
        name="sign-ins",
        limit=settings.sign_ins_per_minute,
        window=timedelta(minutes=1),
        now=now,
    )
    identity_provider: IdentityProvider = request.app.state.identity_provider
    try:
        subject = await identity_provider.verify_id_token(body.id_token, nonce=body.nonce)
        session_id = await sessions.sign_in_subject(
            session, subject=subject, id_token=body.id_token, now=now
        )
    except sessions.SignInError as error:
        logger.warning("sign_in_failed", reason=error.reason)
        raise
    return encode_session_token(session_id=session_id, secret=settings.session_secret, now=now)


@router.post("/auth/renew")
async def renew_token(
    actor: CurrentUser, session: Database, settings: AppSettings, now: Now
) -> SessionToken:
    """Exchange an unexpired session token for one that lasts another 15 minutes."""
    await sessions.renew_sign_in_session(session, session_id=actor.session_id, now=now)
    return encode_session_token(
        session_id=actor.session_id, secret=settings.session_secret, now=now
    )
