"""The commands that the npm scripts run, with the environment that they set."""

import asyncio
import sys

import typer
import uvicorn
from pydantic import ValidationError

from roundwell.clock import read_system_clock
from roundwell.logs import configure_logging
from roundwell.settings import DatabaseSettings, Settings
from roundwell.worker import run_worker
from roundwell_dev.app import create_dev_app
from roundwell_dev.database import DatabaseSetupError, ensure_database, migrate_database
from roundwell_dev.scenarios.seed import seed_database_once
from roundwell_dev.settings import DevSettings

cli = typer.Typer(add_completion=False)


@cli.command()
def prepare_database(reset: bool = False, seed: bool = False) -> None:
    """Create the database if it is missing, and migrate it."""
    try:
        settings = DatabaseSettings()
        asyncio.run(ensure_database(settings.database_url, is_reset=reset))
    except ValidationError:
        sys.exit("DATABASE_URL must look like postgresql://user:password@host/roundwell_dev.")
    except DatabaseSetupError as error:
        sys.exit(str(error))
    migrate_database()
    if seed:
        asyncio.run(seed_database_once(settings, DevSettings(), now=read_system_clock()))


@cli.command()
def serve_api() -> None:
    settings, dev_settings = Settings(), DevSettings()
    configure_logging(settings.log_level)
    uvicorn.run(
        create_dev_app(settings, dev_settings),
        host=dev_settings.api_host,
        port=dev_settings.api_port,
        log_config=None,
        access_log=False,
    )


@cli.command("run-worker")
def start_worker() -> None:
    settings = Settings()
    configure_logging(settings.log_level)
    asyncio.run(run_worker(settings, read_system_clock))


cli()
