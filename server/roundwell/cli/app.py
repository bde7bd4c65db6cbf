import typer

from roundwell.cli import account_requests, audit, feed_keys, organisations, providers, teams, users

app = typer.Typer(
    help="Administer Roundwell. Commands work on the database at DATABASE_URL.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(organisations.app, name="organisation")
app.add_typer(teams.app, name="team")
app.add_typer(users.app, name="user")
app.add_typer(providers.app, name="provider")
app.add_typer(feed_keys.app, name="feed-key")
app.add_typer(account_requests.app, name="account-request")
app.add_typer(audit.app, name="audit")
