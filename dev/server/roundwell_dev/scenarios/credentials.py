from datetime import datetime
from uuid import UUID

from pydantic import SecretStr
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.auth.feed_keys import create_feed_key
from roundwell.auth.tokens import encode_session_token
from roundwell.organisations.models import ProviderKind
from roundwell.schemas import ApiResponse
from roundwell_dev.accounts import (
    ACTIVE_LOGINS,
    build_subject,
    get_simulated_provider,
    sign_in_test_login,
)


class SignedInUser(ApiResponse):
    id: UUID
    name: str
    subject: str
    token: str


class Credentials(ApiResponse):
    pharmacy_key: str
    anticoagulation_key: str
    # By role.
    users: dict[str, SignedInUser]


async def issue_credentials(
    session: AsyncSession, *, organisation_id: UUID, secret: SecretStr, now: datetime
) -> Credentials:
    """Create a feed key for each simulated provider and a session for each test login."""
    keys = {}
    for kind in ProviderKind:
        provider = await get_simulated_provider(session, organisation_id=organisation_id, kind=kind)
        keys[kind] = await create_feed_key(session, provider_id=provider.id, now=now)

    users = {}
    for login in ACTIVE_LOGINS:
        actor = await sign_in_test_login(
            session, login=login, organisation_id=organisation_id, now=now
        )
        users[login.role] = SignedInUser(
            id=actor.id,
            name=actor.name,
            subject=build_subject(login, organisation_id),
            token=encode_session_token(session_id=actor.session_id, secret=secret, now=now).token,
        )

    return Credentials(
        pharmacy_key=keys[ProviderKind.PHARMACY],
        anticoagulation_key=keys[ProviderKind.ANTICOAGULATION],
        users=users,
    )
