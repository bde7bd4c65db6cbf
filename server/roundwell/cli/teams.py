from typing import Annotated

import typer
from sqlmodel import select

from roundwell.cli.parsers import parse_phone_number
from roundwell.cli.records import Name, OrganisationName, get_organisation, get_team
from roundwell.cli.runtime import CommandError, apply_changes, open_session, print_table, run_async
from roundwell.organisations import lookup, service
from roundwell.organisations.models import Team

app = typer.Typer(help="Teams.", no_args_is_help=True)

CoordinatorPhone = Annotated[
    str | None,
    typer.Option(
        parser=parse_phone_number, metavar="NUMBER", help="Offered when nobody can double-check."
    ),
]


@app.command("create")
@run_async
async def create_team(
    name: Name, organisation_name: OrganisationName, coordinator_phone: CoordinatorPhone = None
) -> None:
    """Create a team."""
    async with open_session() as session:
        organisation = await get_organisation(session, organisation_name)
        if await lookup.find_team(session, organisation_id=organisation.id, name=name):
            raise CommandError(f"a team named {name!r} exists already")
        await service.create_team(
            session,
            organisation_id=organisation.id,
            name=name,
            coordinator_phone=coordinator_phone or None,
        )
    typer.echo(f"Created team {name}.")


@app.command("list")
@run_async
async def list_teams(organisation_name: OrganisationName) -> None:
    """List an organisation's teams."""
    async with open_session() as session:
        organisation = await get_organisation(session, organisation_name)
        statement = select(Team.name, Team.coordinator_phone).order_by(Team.name)
        rows = (await session.exec(statement.where(Team.organisation_id == organisation.id))).all()
    print_table(("Name", "Coordinator phone"), rows)


@app.command("update")
@run_async
async def update_team(
    name: Name, organisation_name: OrganisationName, coordinator_phone: CoordinatorPhone = None
) -> None:
    """Change the coordinator's phone number; an empty value removes it."""
    async with open_session() as session:
        organisation = await get_organisation(session, organisation_name)
        team = await get_team(session, organisation.id, name)
        apply_changes(team, coordinator_phone=coordinator_phone)
    typer.echo(f"Updated team {team.name}.")
