import asyncpg
import pytest
from alembic import command
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from tests.support.database import create_test_database, run_alembic


async def test_migrations_match_the_models(settings, capsys):
    await run_alembic(command.check, settings.database_url)

    assert "No new upgrade operations detected." in capsys.readouterr().out


async def test_downgrade_removes_every_table_and_type():
    async with create_test_database() as database_url:
        await run_alembic(command.downgrade, database_url, "base")

        connection = await asyncpg.connect(database_url)
        rows = await connection.fetch(
            "SELECT typname FROM pg_type WHERE typnamespace = 'public'::regnamespace ORDER BY 1"
        )
        await connection.close()

    assert [row["typname"] for row in rows] == ["_alembic_version", "alembic_version"]


@pytest.mark.parametrize("table", ["administration_event", "audit_entry"])
@pytest.mark.parametrize(
    "statement", ["UPDATE {} SET recorded_at = now()", "DELETE FROM {}", "TRUNCATE {} CASCADE"]
)
async def test_history_table_refuses_changes(session_factory, table, statement):
    async with session_factory() as session:
        with pytest.raises(DBAPIError, match=f"{table} is append-only"):
            await session.exec(text(statement.format(table)))
