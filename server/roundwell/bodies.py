"""Response bodies straight from rows, for the frequent and the large responses.

Validating and serializing a pydantic model costs several times as much as reading its row. The
response schemas still define the fields, their JSON names and the OpenAPI document.
"""

from collections import defaultdict
from collections.abc import Mapping
from typing import Any, TypeAlias

import msgspec
from fastapi import Response
from sqlalchemy import Select, null, type_coerce
from sqlalchemy.types import NullType

from roundwell.rows import Executor, execute_statement
from roundwell.schemas import ApiResponse

# A msgspec struct with the attributes of a response schema. An enum is a plain string.
Body: TypeAlias = Any


class BodyQuery:
    """Fills each field of `schema` from the column of that name, or with None for the caller.

    `key` names one further column, which the caller needs but the response does not have.
    """

    def __init__(self, schema: type[ApiResponse], statement: Select[Any], key: str = "id") -> None:
        aliases = {name: field.serialization_alias for name, field in schema.model_fields.items()}
        self.body_class = msgspec.defstruct(
            schema.__name__, list(aliases), rename=aliases.get, gc=False
        )
        columns = statement.selected_columns
        selected = [columns[key], *(columns.get(name, null()) for name in aliases)]
        # NullType skips SQLAlchemy's conversion of each value: JSON needs only what asyncpg gives.
        self.statement = statement.with_only_columns(
            *(type_coerce(column, NullType).label(None) for column in selected),
            maintain_column_froms=True,
        )

    async def fetch_keyed_bodies(
        self, executor: Executor, params: Mapping[str, Any]
    ) -> list[tuple[Any, Body]]:
        result = await execute_statement(executor, self.statement, params)
        return [(row[0], self.body_class(*row[1:])) for row in result.all()]

    async def fetch_bodies(self, executor: Executor, params: Mapping[str, Any]) -> list[Body]:
        return [body for _, body in await self.fetch_keyed_bodies(executor, params)]

    async def fetch_groups(
        self, executor: Executor, params: Mapping[str, Any]
    ) -> defaultdict[Any, list[Body]]:
        groups: defaultdict[Any, list[Body]] = defaultdict(list)
        for key, body in await self.fetch_keyed_bodies(executor, params):
            groups[key].append(body)
        return groups


def encode_model(model: ApiResponse) -> msgspec.Raw:
    return msgspec.Raw(model.model_dump_json(by_alias=True))


ENCODER = msgspec.json.Encoder(decimal_format="number", enc_hook=encode_model)


def encode_response(bodies: list[Body]) -> Response:
    """The route names the schema in `response_model`. A body can hold pydantic models."""
    return Response(ENCODER.encode(bodies), media_type="application/json")
