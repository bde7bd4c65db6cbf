"""Creating organisations and their teams, users and providers."""

from collections.abc import Collection
from datetime import time
from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.organisations.models import (
    Organisation,
    Provider,
    ProviderKind,
    Team,
    TeamMembership,
    User,
)


async def create_organisation(
    session: AsyncSession, *, name: str, time_zone: str, administrator_email: str | None = None
) -> Organisation:
    organisation = Organisation(
        name=name, time_zone=time_zone, administrator_email=administrator_email
    )
    session.add(organisation)
    await session.flush()
    return organisation


async def create_team(
    session: AsyncSession, *, organisation_id: UUID, name: str, coordinator_phone: str | None = None
) -> Team:
    team = Team(organisation_id=organisation_id, name=name, coordinator_phone=coordinator_phone)
    session.add(team)
    await session.flush()
    return team


async def create_user(
    session: AsyncSession,
    *,
    organisation_id: UUID,
    external_subject: str,
    name: str,
    team_ids: Collection[UUID],
    is_coordinator: bool = False,
) -> User:
    user = User(
        organisation_id=organisation_id,
        external_subject=external_subject,
        name=name,
        is_coordinator=is_coordinator,
    )
    session.add(user)
    await session.flush()
    await set_user_teams(session, user_id=user.id, team_ids=team_ids)
    return user


async def set_user_teams(
    session: AsyncSession, *, user_id: UUID, team_ids: Collection[UUID]
) -> None:
    await session.exec(delete(TeamMembership).where(col(TeamMembership.user_id) == user_id))
    session.add_all(TeamMembership(user_id=user_id, team_id=team_id) for team_id in set(team_ids))
    await session.flush()


async def create_provider(
    session: AsyncSession,
    *,
    organisation_id: UUID,
    kind: ProviderKind,
    name: str,
    phone: str | None = None,
    delivery_url: str | None = None,
    signing_secret: str | None = None,
    cut_off_time: time | None = None,
) -> Provider:
    provider = Provider(
        organisation_id=organisation_id,
        kind=kind,
        name=name,
        phone=phone,
        delivery_url=delivery_url,
        signing_secret=signing_secret,
        cut_off_time=cut_off_time,
    )
    session.add(provider)
    await session.flush()
    return provider
