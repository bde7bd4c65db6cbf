import asyncio
import shlex

import pytest
from typer.testing import CliRunner

from roundwell.cli.app import app as cli_app


@pytest.fixture
def run_command(app):
    """Run a command line for the organisation "Linden Care"."""

    async def run(command_line, **variables):
        environment = {
            "DATABASE_URL": app.state.settings.database_url,
            "ROUNDWELL_ORGANISATION": "Linden Care",
            "COLUMNS": "200",
        }
        # A command starts its own event loop.
        return await asyncio.to_thread(
            CliRunner().invoke,
            cli_app,
            shlex.split(command_line),
            env=environment | variables,
            catch_exceptions=False,
        )

    return run


@pytest.fixture
def read_table(run_command):
    """Return the cells of each row that a command prints, without the headings."""

    async def read(command_line):
        lines = (await run_command(command_line)).stdout.splitlines()[1:]
        return [[cell.strip() for cell in line.split("  ") if cell] for line in lines]

    return read
