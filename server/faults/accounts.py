"""One organisation with its users and providers, and their credentials."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import SecretStr
from sqlmodel.ext.asyncio.session import AsyncSession

from faults.runtime import LOOPBACK
from faults.sinks import Sink
from roundwell.auth.feed_keys import create_feed_key
from roundwell.auth.sessions import create_sign_in_session
from roundwell.auth.tokens import encode_session_token
from roundwell.organisations import service
from roundwell.organisations.models import Provider, ProviderKind, Team


@dataclass(frozen=True)
class Accounts:
    team_id: UUID
    time_zone: ZoneInfo
    nurse_token: str
    coordinator_token: str
    pharmacy_key: str


def select_midday_time_zone(now: datetime) -> ZoneInfo:
    """Keeps every run away from midnight. The sign of an Etc zone is inverted."""
    return ZoneInfo(f"Etc/GMT{now.hour - 12:+}")


async def create_user_token(
    session: AsyncSession, *, team: Team, role: str, secret: SecretStr, now: datetime
) -> str:
    user = await service.create_user(
        session,
        organisation_id=team.organisation_id,
        external_subject=role,
        name=role.title(),
        team_ids=[team.id],
        is_coordinator=role == "coordinator",
    )
    session_id = await create_sign_in_session(session, user_id=user.id, now=now)
    return encode_session_token(session_id=session_id, secret=secret, now=now).token


async def create_accounts(
    session: AsyncSession, *, sinks: Mapping[str, Sink], secret: SecretStr, now: datetime
) -> Accounts:
    time_zone = select_midday_time_zone(now)
    organisation = await service.create_organisation(
        session, name="Linden Care", time_zone=time_zone.key
    )
    organisation.push_relay_url = f"http://{LOOPBACK}:{sinks['relay'].port}/"
    organisation.push_relay_secret = "relay-signing-secret"
    team = await service.create_team(session, organisation_id=organisation.id, name="North")
    providers: dict[ProviderKind, Provider] = {}
    for kind in ProviderKind:
        providers[kind] = await service.create_provider(
            session,
            organisation_id=organisation.id,
            kind=kind,
            name=kind.title(),
            delivery_url=f"http://{LOOPBACK}:{sinks[kind].port}/",
            signing_secret="provider-signing-secret",
        )
    pharmacy = providers[ProviderKind.PHARMACY]
    return Accounts(
        team_id=team.id,
        time_zone=time_zone,
        nurse_token=await create_user_token(
            session, team=team, role="nurse", secret=secret, now=now
        ),
        coordinator_token=await create_user_token(
            session, team=team, role="coordinator", secret=secret, now=now
        ),
        pharmacy_key=await create_feed_key(session, provider_id=pharmacy.id, now=now),
    )
