from typing import Annotated
from uuid import UUID

import typer

from roundwell.auth import feed_keys
from roundwell.cli.records import OrganisationName, get_provider
from roundwell.cli.runtime import open_session, print_table, run_async
from roundwell.clock import read_system_clock

app = typer.Typer(help="The keys with which providers call the feeds.", no_args_is_help=True)

ProviderName = Annotated[str, typer.Argument(metavar="PROVIDER")]


@app.command("create")
@run_async
async def create_feed_key(provider_name: ProviderName, organisation_name: OrganisationName) -> None:
    """Create a key and print it. Only its hash is stored, so it can't be shown again."""
    async with open_session() as session:
        provider = await get_provider(session, organisation_name, provider_name)
        key = await feed_keys.create_feed_key(
            session, provider_id=provider.id, now=read_system_clock()
        )
    typer.echo(key)


@app.command("list")
@run_async
async def list_feed_keys(provider_name: ProviderName, organisation_name: OrganisationName) -> None:
    """List a provider's keys by id, oldest first."""
    async with open_session() as session:
        provider = await get_provider(session, organisation_name, provider_name)
        keys = await feed_keys.list_feed_keys(session, provider_id=provider.id)
    print_table(
        ("Id", "Created", "Revoked"), ((key.id, key.created_at, key.revoked_at) for key in keys)
    )


@app.command("revoke")
@run_async
async def revoke_feed_key(key_id: UUID) -> None:
    """Refuse a key from now on."""
    async with open_session() as session:
        await feed_keys.revoke_feed_key(session, key_id=key_id, now=read_system_clock())
    typer.echo(f"Revoked feed key {key_id}.")
