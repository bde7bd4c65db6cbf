"""Finding an organisation's records. A name matches whatever its letter case and spacing."""

from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlalchemy.orm import Mapped
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.organisations.models import (
    Organisation,
    Provider,
    ProviderKind,
    Team,
    TeamMembership,
    User,
)


def match_name(column: Mapped[str], name: str) -> ColumnElement[bool]:
    return func.lower(column) == func.lower(" ".join(name.split()))


async def find_organisation(session: AsyncSession, *, name: str) -> Organisation | None:
    statement = select(Organisation).where(match_name(col(Organisation.name), name))
    return (await session.exec(statement)).first()


async def find_team(session: AsyncSession, *, organisation_id: UUID, name: str) -> Team | None:
    statement = select(Team).where(
        Team.organisation_id == organisation_id, match_name(col(Team.name), name)
    )
    return (await session.exec(statement)).first()


async def find_provider(
    session: AsyncSession, *, organisation_id: UUID, name: str
) -> Provider | None:
    statement = select(Provider).where(
        Provider.organisation_id == organisation_id, match_name(col(Provider.name), name)
    )
    return (await session.exec(statement)).first()


async def find_anticoagulation_service(
    session: AsyncSession, *, organisation_id: UUID
) -> Provider | None:
    statement = select(Provider).where(
        Provider.organisation_id == organisation_id, Provider.kind == ProviderKind.ANTICOAGULATION
    )
    return (await session.exec(statement)).first()


async def find_user(session: AsyncSession, *, external_subject: str) -> User | None:
    """A subject is case-sensitive in OpenID Connect."""
    statement = select(User).where(User.external_subject == external_subject.strip())
    return (await session.exec(statement)).first()


async def list_user_teams(session: AsyncSession, *, user_id: UUID) -> list[Team]:
    statement = select(Team).join(TeamMembership).where(TeamMembership.user_id == user_id)
    return list(await session.exec(statement.order_by(col(Team.name))))
