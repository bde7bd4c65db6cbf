from typing import Annotated

import typer
from sqlmodel import select

from roundwell.cli.parsers import parse_email, parse_local_time, parse_time_zone, parse_url
from roundwell.cli.records import Name, get_organisation
from roundwell.cli.runtime import CommandError, apply_changes, open_session, print_table, run_async
from roundwell.deliveries.signatures import generate_signing_secret
from roundwell.organisations import lookup, service
from roundwell.organisations.models import Organisation
from roundwell.organisations.round_times import RoundName, resolve_round_times

app = typer.Typer(help="Organisations and their settings.", no_args_is_help=True)

AdministratorEmail = Annotated[
    str | None, typer.Option(parser=parse_email, metavar="EMAIL", help="Receives account requests.")
]


@app.command("create")
@run_async
async def create_organisation(
    name: Name,
    time_zone: Annotated[
        str, typer.Option(parser=parse_time_zone, metavar="ZONE", help="Such as Europe/Amsterdam.")
    ],
    administrator_email: AdministratorEmail = None,
) -> None:
    """Create an organisation. Its time zone can't be changed later."""
    async with open_session() as session:
        if await lookup.find_organisation(session, name=name):
            raise CommandError(f"an organisation named {name!r} exists already")
        await service.create_organisation(
            session, name=name, time_zone=time_zone, administrator_email=administrator_email or None
        )
    typer.echo(f"Created organisation {name}.")


@app.command("list")
@run_async
async def list_organisations() -> None:
    """List the organisations with their settings."""
    async with open_session() as session:
        statement = select(Organisation).order_by(Organisation.name)
        organisations = (await session.exec(statement)).all()
    print_table(
        ("Name", "Time zone", "Administrator email", "Care-number system", "Push relay"),
        (
            (
                organisation.name,
                organisation.time_zone,
                organisation.administrator_email,
                organisation.care_number_system,
                organisation.push_relay_url,
            )
            for organisation in organisations
        ),
    )


@app.command("update")
@run_async
async def update_organisation(
    name: Name,
    administrator_email: AdministratorEmail = None,
    care_number_system: Annotated[
        str | None, typer.Option(metavar="URI", help="The FHIR identifier system of care numbers.")
    ] = None,
    push_relay_url: Annotated[
        str | None, typer.Option(parser=parse_url, metavar="URL", help="Receives notifications.")
    ] = None,
) -> None:
    """Change settings; an empty value removes one. The first relay URL gets a signing secret."""
    async with open_session() as session:
        organisation = await get_organisation(session, name)
        needs_secret = push_relay_url and organisation.push_relay_secret is None
        new_secret = generate_signing_secret() if needs_secret else None
        apply_changes(
            organisation,
            administrator_email=administrator_email,
            care_number_system=care_number_system and care_number_system.strip(),
            push_relay_url=push_relay_url,
            push_relay_secret=new_secret,
        )
    typer.echo(f"Updated organisation {organisation.name}.")
    if new_secret:
        typer.echo(f"Signing secret: {new_secret}")


@app.command("rotate-relay-secret")
@run_async
async def rotate_relay_secret(name: Name) -> None:
    """Replace the secret that signs messages to the push relay."""
    async with open_session() as session:
        organisation = await get_organisation(session, name)
        organisation.push_relay_secret = generate_signing_secret()
    typer.echo(f"Signing secret: {organisation.push_relay_secret}")


@app.command("list-round-times")
@run_async
async def list_round_times(name: Name) -> None:
    """List the times given to FHIR dosages such as "twice a day"."""
    async with open_session() as session:
        organisation = await get_organisation(session, name)
    round_times = resolve_round_times(organisation.round_times)
    print_table(("Round", "Time"), ((key, f"{value:%H:%M}") for key, value in round_times.items()))


@app.command("set-round-time")
@run_async
async def set_round_time(
    name: Name,
    round_name: Annotated[RoundName, typer.Argument(case_sensitive=False)],
    time_text: Annotated[str, typer.Argument(metavar="HH:MM")],
) -> None:
    """Change a round time for the orders that arrive from now on."""
    local_time = parse_local_time(time_text)
    async with open_session() as session:
        organisation = await get_organisation(session, name)
        organisation.round_times = organisation.round_times | {round_name: f"{local_time:%H:%M}"}
    typer.echo(f"The {round_name} round is at {local_time:%H:%M}.")
