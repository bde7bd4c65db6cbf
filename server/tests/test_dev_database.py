"""The database command behind `npm run dev` and `npm run dev:reset`."""

import asyncio
import os
import sys

import asyncpg
import pytest

from tests.support.database import SERVER_DIRECTORY, create_test_database


@pytest.fixture
async def database_url():
    async with create_test_database() as url:
        yield url


async def prepare_database(database_url, *flags):
    """Return the command's exit code and standard error."""
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "roundwell_dev", "prepare-database", *flags),
        cwd=SERVER_DIRECTORY,
        env={
            **os.environ,
            "DATABASE_URL": database_url,
            "PYTHONPATH": str(SERVER_DIRECTORY.parent / "dev" / "server"),
        },
        stderr=asyncio.subprocess.PIPE,
    )
    _, error_output = await process.communicate()
    return process.returncode, error_output.decode()


async def fetch_value(database_url, statement):
    connection = await asyncpg.connect(database_url)
    try:
        return await connection.fetchval(statement)
    finally:
        await connection.close()


@pytest.mark.parametrize("flag", ["--seed", "--reset"])
async def test_database_with_foreign_data_is_refused(database_url, flag):
    await fetch_value(database_url, "CREATE TABLE invoice AS SELECT 1 AS number")

    exit_code, error_output = await prepare_database(database_url, flag)

    assert exit_code == 1
    assert "holds data that these scripts did not create" in error_output
    assert await fetch_value(database_url, "SELECT number FROM invoice") == 1


async def test_reset_drops_the_data_of_a_development_database(database_url):
    await prepare_database(database_url)
    await fetch_value(database_url, "CREATE TABLE invoice AS SELECT 1 AS number")

    exit_code, _ = await prepare_database(database_url, "--reset")

    assert exit_code == 0
    assert await fetch_value(database_url, "SELECT to_regclass('invoice')") is None
