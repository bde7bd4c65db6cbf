"""Rows as dictionaries of column values, which load about twice as fast as ORM entities."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Mapping
from typing import Any, TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, CursorResult, Executable
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import class_mapper
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.tables import Table

ColumnValues = dict[str, Any]
Executor = AsyncSession | AsyncConnection
Item = TypeVar("Item")


def list_columns(table: type[Table], schema: type[BaseModel]) -> list[ColumnElement[Any]]:
    """Return the columns of `table` that have a field of the same name in `schema`."""
    return [column for column in class_mapper(table).columns if column.name in schema.model_fields]


async def execute_statement(
    executor: Executor, statement: Executable, params: Mapping[str, Any] | None = None
) -> CursorResult[Any]:
    """A session runs `statement` on its connection, which does not flush pending entities."""
    connection = await executor.connection() if isinstance(executor, AsyncSession) else executor
    return await connection.execute(statement, params)


async def fetch_rows(
    executor: Executor, statement: Executable, params: Mapping[str, Any] | None = None
) -> list[ColumnValues]:
    result = await execute_statement(executor, statement, params)
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


def group_rows(
    rows: Iterable[ColumnValues], key: str, build: Callable[[ColumnValues], Item]
) -> defaultdict[UUID, list[Item]]:
    groups: defaultdict[UUID, list[Item]] = defaultdict(list)
    for row in rows:
        groups[row[key]].append(build(row))
    return groups


def select_differences(entity: Table, values: ColumnValues) -> ColumnValues:
    return {column: value for column, value in values.items() if getattr(entity, column) != value}


def apply_values(entity: Table, values: ColumnValues) -> list[str]:
    """Set `values` on `entity` and return the names of the columns that changed."""
    differences = select_differences(entity, values)
    entity.sqlmodel_update(differences)
    return list(differences)
