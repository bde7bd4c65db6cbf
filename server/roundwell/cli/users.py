from typing import Annotated
from uuid import UUID

import typer
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.cli.parsers import parse_name
from roundwell.cli.records import Name, OrganisationName, get_organisation, get_team, get_user
from roundwell.cli.runtime import CommandError, apply_changes, open_session, print_table, run_async
from roundwell.clock import read_system_clock
from roundwell.organisations import lookup, service
from roundwell.organisations.models import Team, TeamMembership, User
from roundwell.profiles import service as profiles

app = typer.Typer(help="Users, identified by their subject.", no_args_is_help=True)

SUBJECT_HELP = "The `sub` claim of the user's ID token."
Subject = Annotated[str, typer.Argument(help=SUBJECT_HELP)]


async def get_team_ids(
    session: AsyncSession, organisation_id: UUID, team_names: list[str]
) -> list[UUID]:
    return [(await get_team(session, organisation_id, name)).id for name in team_names]


async def audit_user_access(session: AsyncSession, action: AuditAction, user: User) -> None:
    teams = await lookup.list_user_teams(session, user_id=user.id)
    team_names = ", ".join(team.name for team in teams)
    await record_audit_entry(
        session,
        action=action,
        subject_id=user.id,
        detail=f"coordinator: {user.is_coordinator}; teams: {team_names}",
        now=read_system_clock(),
    )


@app.command("create")
@run_async
async def create_user(
    name: Name,
    organisation_name: OrganisationName,
    subject: Annotated[str, typer.Option(help=SUBJECT_HELP)],
    team_names: Annotated[list[str], typer.Option("--team", help="Repeat it for each team.")],
    is_coordinator: Annotated[bool, typer.Option("--coordinator")] = False,
) -> None:
    """Create a user for an account at the identity provider."""
    if not subject.strip():
        raise CommandError("--subject must not be empty")
    async with open_session() as session:
        organisation = await get_organisation(session, organisation_name)
        if await lookup.find_user(session, external_subject=subject):
            raise CommandError(f"a user with subject {subject!r} exists already")
        user = await service.create_user(
            session,
            organisation_id=organisation.id,
            external_subject=subject.strip(),
            name=name,
            team_ids=await get_team_ids(session, organisation.id, team_names),
            is_coordinator=is_coordinator,
        )
        await audit_user_access(session, AuditAction.USER_CREATED, user)
    typer.echo(f"Created user {name}.")


@app.command("list")
@run_async
async def list_users(organisation_name: OrganisationName) -> None:
    """List an organisation's users, once for each of their teams."""
    async with open_session() as session:
        organisation = await get_organisation(session, organisation_name)
        statement = (
            select(User, Team.name)
            .join_from(User, TeamMembership)
            .join_from(TeamMembership, Team)
            .where(User.organisation_id == organisation.id)
            .order_by(User.name, Team.name)
        )
        rows = (await session.exec(statement)).all()
    print_table(
        ("Name", "Subject", "Team", "Coordinator", "Deactivated"),
        (
            (user.name, user.external_subject, team_name, user.is_coordinator, user.deactivated_at)
            for user, team_name in rows
        ),
    )


@app.command("update")
@run_async
async def update_user(
    subject: Subject,
    name: Annotated[str | None, typer.Option("--name", parser=parse_name, metavar="NAME")] = None,
    team_names: Annotated[
        list[str] | None, typer.Option("--team", help="Replaces the teams. Repeat it for each.")
    ] = None,
    is_coordinator: Annotated[bool | None, typer.Option("--coordinator/--no-coordinator")] = None,
) -> None:
    """Change a user's name, teams or coordinator flag."""
    async with open_session() as session:
        user = await get_user(session, subject)
        apply_changes(user, name=name, is_coordinator=is_coordinator)
        if team_names:
            team_ids = await get_team_ids(session, user.organisation_id, team_names)
            await service.set_user_teams(session, user_id=user.id, team_ids=team_ids)
        await audit_user_access(session, AuditAction.USER_CHANGED, user)
    typer.echo(f"Updated user {user.name}.")


@app.command("deactivate")
@run_async
async def deactivate_user(subject: Subject) -> None:
    """Sign a user out everywhere and refuse further sign-ins. Their records stay."""
    async with open_session() as session:
        user = await get_user(session, subject)
        await profiles.deactivate_user(session, user_id=user.id, now=read_system_clock())
    typer.echo(f"Deactivated user {user.name}.")


@app.command("reactivate")
@run_async
async def reactivate_user(subject: Subject) -> None:
    """Let a deactivated user sign in again."""
    async with open_session() as session:
        user = await get_user(session, subject)
        await profiles.reactivate_user(session, user_id=user.id, now=read_system_clock())
    typer.echo(f"Reactivated user {user.name}.")
