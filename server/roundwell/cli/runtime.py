"""What every command shares: its event loop, its transaction and its output."""

import asyncio
import functools
from collections.abc import AsyncIterator, Callable, Coroutine, Iterable, Sequence
from contextlib import asynccontextmanager
from datetime import datetime
from typing import ParamSpec

import typer
from pydantic import ValidationError
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.database import create_engine, create_session_factory
from roundwell.errors import ApiError, DatabaseUnavailableError
from roundwell.settings import DatabaseSettings

Parameters = ParamSpec("Parameters")


class CommandError(Exception):
    """Ends the command with this message and stores nothing."""


def run_async(
    command: Callable[Parameters, Coroutine[None, None, None]],
) -> Callable[Parameters, None]:
    """Typer calls only synchronous functions."""

    @functools.wraps(command)
    def run_command(*args: Parameters.args, **kwargs: Parameters.kwargs) -> None:
        try:
            asyncio.run(command(*args, **kwargs))
        except (CommandError, ApiError) as error:
            typer.echo(f"Error: {error}", err=True)
            raise typer.Exit(1) from error

    return run_command


@asynccontextmanager
async def open_session() -> AsyncIterator[AsyncSession]:
    """Commits on exit. Print results after the block, so that only stored ones are shown."""
    try:
        engine = create_engine(DatabaseSettings())
    except ValidationError as error:
        raise CommandError("DATABASE_URL must be set to a postgresql:// address") from error
    try:
        async with create_session_factory(engine).begin() as session:
            yield session
    except DatabaseUnavailableError as error:
        raise CommandError(f"can't connect to DATABASE_URL: {error.__cause__}") from error
    finally:
        await engine.dispose()


def apply_changes(record: object, **changes: object) -> None:
    """Set the options that were given. An empty string removes a value."""
    for name, value in changes.items():
        if value is not None:
            setattr(record, name, None if value == "" else value)


def format_cell(value: object) -> str:
    if value is None:
        return "-"
    if isinstance(value, datetime):
        return f"{value:%Y-%m-%d %H:%M %Z}"
    # An account request is public input and could hold terminal escape sequences.
    return "".join(character if character.isprintable() else "?" for character in str(value))


def print_table(headings: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    lines = [[format_cell(value) for value in row] for row in (headings, *rows)]
    widths = [max(map(len, column)) for column in zip(*lines, strict=True)]
    for line in lines:
        typer.echo("  ".join(map(str.ljust, line, widths)).rstrip())
