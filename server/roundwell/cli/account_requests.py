import typer

from roundwell.account_requests import service
from roundwell.cli.runtime import open_session, print_table, run_async

app = typer.Typer(help="Requests for an account.", no_args_is_help=True)


@app.command("list")
@run_async
async def list_account_requests() -> None:
    """List the requests, oldest first, with organisation and team as they were typed."""
    async with open_session() as session:
        requests = await service.list_account_requests(session)
    print_table(
        ("Received", "Name", "Email", "Organisation", "Team"),
        (
            (request.created_at, request.name, request.email, request.organisation, request.team)
            for request in requests
        ),
    )
