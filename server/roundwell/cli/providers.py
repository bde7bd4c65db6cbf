from datetime import time
from typing import Annotated

import typer
from sqlmodel import select

from roundwell.cli.parsers import parse_local_time, parse_phone_number, parse_url
from roundwell.cli.records import Name, OrganisationName, get_organisation, get_provider
from roundwell.cli.runtime import CommandError, apply_changes, open_session, print_table, run_async
from roundwell.deliveries.signatures import generate_signing_secret
from roundwell.organisations import lookup, service
from roundwell.organisations.models import Provider, ProviderKind

app = typer.Typer(help="Pharmacies and the anticoagulation service.", no_args_is_help=True)

Phone = Annotated[
    str | None, typer.Option(parser=parse_phone_number, metavar="NUMBER", help="Shown to nurses.")
]
DeliveryUrl = Annotated[
    str | None,
    typer.Option(parser=parse_url, metavar="URL", help="Receives INR values and announcements."),
]
CutOffTime = Annotated[
    time | None,
    typer.Option(
        "--cut-off",
        parser=parse_local_time,
        metavar="HH:MM",
        help="An INR sent before this local time gets advice the same day.",
    ),
]


def check_cut_off_time(kind: ProviderKind, cut_off_time: time | None) -> None:
    if cut_off_time is not None and kind != ProviderKind.ANTICOAGULATION:
        raise CommandError("--cut-off applies only to the anticoagulation service")


@app.command("create")
@run_async
async def create_provider(
    name: Name,
    organisation_name: OrganisationName,
    kind: Annotated[ProviderKind, typer.Option(case_sensitive=False)],
    phone: Phone = None,
    delivery_url: DeliveryUrl = None,
    cut_off_time: CutOffTime = None,
) -> None:
    """Create a provider and print the secret that signs our messages to it."""
    check_cut_off_time(kind, cut_off_time)
    async with open_session() as session:
        organisation = await get_organisation(session, organisation_name)
        if await lookup.find_provider(session, organisation_id=organisation.id, name=name):
            raise CommandError(f"a provider named {name!r} exists already")
        if kind == ProviderKind.ANTICOAGULATION and await lookup.find_anticoagulation_service(
            session, organisation_id=organisation.id
        ):
            raise CommandError("the organisation has an anticoagulation service already")
        provider = await service.create_provider(
            session,
            organisation_id=organisation.id,
            kind=kind,
            name=name,
            phone=phone or None,
            delivery_url=delivery_url or None,
            signing_secret=generate_signing_secret(),
            cut_off_time=cut_off_time,
        )
    typer.echo(f"Created provider {name}.")
    typer.echo(f"Signing secret: {provider.signing_secret}")


@app.command("list")
@run_async
async def list_providers(organisation_name: OrganisationName) -> None:
    """List an organisation's providers."""
    async with open_session() as session:
        organisation = await get_organisation(session, organisation_name)
        statement = select(Provider).where(Provider.organisation_id == organisation.id)
        providers = (await session.exec(statement.order_by(Provider.name))).all()
    print_table(
        ("Name", "Kind", "Phone", "Delivery URL", "Cut-off"),
        (
            (
                provider.name,
                provider.kind,
                provider.phone,
                provider.delivery_url,
                provider.cut_off_time,
            )
            for provider in providers
        ),
    )


@app.command("update")
@run_async
async def update_provider(
    name: Name,
    organisation_name: OrganisationName,
    phone: Phone = None,
    delivery_url: DeliveryUrl = None,
    cut_off_time: CutOffTime = None,
) -> None:
    """Change settings; an empty phone number or URL removes it."""
    async with open_session() as session:
        provider = await get_provider(session, organisation_name, name)
        check_cut_off_time(provider.kind, cut_off_time)
        apply_changes(provider, phone=phone, delivery_url=delivery_url, cut_off_time=cut_off_time)
    typer.echo(f"Updated provider {provider.name}.")


@app.command("rotate-secret")
@run_async
async def rotate_signing_secret(name: Name, organisation_name: OrganisationName) -> None:
    """Replace the secret that signs our messages to a provider."""
    async with open_session() as session:
        provider = await get_provider(session, organisation_name, name)
        provider.signing_secret = generate_signing_secret()
    typer.echo(f"Signing secret: {provider.signing_secret}")
