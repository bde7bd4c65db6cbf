import pytest
from sqlalchemy import Engine, event


@pytest.fixture
def count_statements():
    """Count the SQL statements that all engines run during an awaitable."""

    async def count(awaitable):
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(Engine, "before_cursor_execute", record_statement)
        try:
            await awaitable
        finally:
            event.remove(Engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count
