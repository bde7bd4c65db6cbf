"""The records that a command names, or an error that says which name is unknown."""

from typing import Annotated
from uuid import UUID

import typer
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.cli.parsers import parse_name
from roundwell.cli.runtime import CommandError
from roundwell.organisations import lookup
from roundwell.organisations.models import Organisation, Provider, Team, User

Name = Annotated[str, typer.Argument(callback=parse_name)]
OrganisationName = Annotated[
    str,
    typer.Option(
        "--organisation", "-o", envvar="ROUNDWELL_ORGANISATION", help="The organisation's name."
    ),
]


async def get_organisation(session: AsyncSession, name: str) -> Organisation:
    organisation = await lookup.find_organisation(session, name=name)
    if organisation is None:
        raise CommandError(f"no organisation is named {name!r}")
    return organisation


async def get_team(session: AsyncSession, organisation_id: UUID, name: str) -> Team:
    team = await lookup.find_team(session, organisation_id=organisation_id, name=name)
    if team is None:
        raise CommandError(f"the organisation has no team named {name!r}")
    return team


async def get_provider(session: AsyncSession, organisation_name: str, name: str) -> Provider:
    organisation = await get_organisation(session, organisation_name)
    provider = await lookup.find_provider(session, organisation_id=organisation.id, name=name)
    if provider is None:
        raise CommandError(f"the organisation has no provider named {name!r}")
    return provider


async def get_user(session: AsyncSession, subject: str) -> User:
    user = await lookup.find_user(session, external_subject=subject)
    if user is None:
        raise CommandError(f"no user has subject {subject!r}")
    return user
