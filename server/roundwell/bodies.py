"""Response bodies straight from rows, for the frequent and the large responses.

Validating and serializing a pydantic model costs several times as much as reading its row. The
response schemas still define the fields, their JSON names and the OpenAPI document.
"""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import Any, TypeAlias
from uuid import UUID

import msgspec
from fastapi import Response
from sqlalchemy import Row, Select, null, type_coerce
from sqlalchemy.types import NullType

from roundwell.rows import Executor, execute_statement
from roundwell.schemas import ApiResponse

# A msgspec struct with the attributes of a response schema. An enum is a plain string.
Body: TypeAlias = Any


class BodyQuery:
    """Fills each field of `schema` from the column of that name, or with None for the caller."""

    def __init__(self, schema: type[ApiResponse], statement: Select[Any]) -> None:
        aliases = {name: field.serialization_alias for name, field in schema.model_fields.items()}
        self.body_class = msgspec.defstruct(
            schema.__name__, list(aliases), rename=aliases.get, gc=False
        )
        self.field_count = len(aliases)

        columns = statement.selected_columns
        names = [*aliases, *(column.name for column in columns if column.name not in aliases)]
        # NullType skips SQLAlchemy's conversion of each value: JSON needs only what asyncpg gives.
        self.statement = statement.with_only_columns(
            *(type_coerce(columns.get(name, null()), NullType).label(name) for name in names),
            maintain_column_froms=True,
        )

    def build_body(self, row: Row[Any]) -> Body:
        return self.body_class(*row[: self.field_count])

    async def fetch_rows(self, executor: Executor, params: Mapping[str, Any]) -> Sequence[Row[Any]]:
        """A row also has the statement's columns that are not fields."""
        return (await execute_statement(executor, self.statement, params)).all()

    async def fetch_bodies(self, executor: Executor, params: Mapping[str, Any]) -> list[Body]:
        return [self.build_body(row) for row in await self.fetch_rows(executor, params)]

    async def fetch_bodies_by_patient(
        self, executor: Executor, params: Mapping[str, Any]
    ) -> defaultdict[UUID, list[Body]]:
        bodies: defaultdict[UUID, list[Body]] = defaultdict(list)
        for row in await self.fetch_rows(executor, params):
            bodies[row.patient_id].append(self.build_body(row))
        return bodies


def encode_model(model: ApiResponse) -> msgspec.Raw:
    return msgspec.Raw(model.model_dump_json(by_alias=True))


ENCODER = msgspec.json.Encoder(decimal_format="number", enc_hook=encode_model)


def encode_response(bodies: list[Body]) -> Response:
    """The route names the schema in `response_model`. A body can hold pydantic models."""
    return Response(ENCODER.encode(bodies), media_type="application/json")
