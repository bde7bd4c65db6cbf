"""Response bodies straight from rows, for the frequent and the large responses.

Validating and serializing a pydantic model costs several times as much as reading its row. The
response schemas still define the fields, their JSON names and the OpenAPI document.
"""

from collections import defaultdict
from collections.abc import Collection, Mapping
from typing import Any, TypeAlias

import msgspec
from fastapi import Response
from sqlalchemy import Select, type_coerce
from sqlalchemy.types import NullType

from roundwell.rows import Executor, execute_statement
from roundwell.schemas import ApiResponse

# A msgspec struct with the attributes of a response schema. An enum is a plain string here, so
# compare it with `==`, never with `is`.
Body: TypeAlias = Any


class BodyQuery:
    """Fills each field of `schema` from the column of that name in `statement`.

    `caller_fields` have no column and are None until the caller sets them. `extra_column` is one
    that the caller needs and the response does not have.
    """

    def __init__(
        self,
        schema: type[ApiResponse],
        statement: Select[Any],
        *,
        caller_fields: Collection[str] = (),
        extra_column: str | None = None,
    ) -> None:
        aliases = {name: field.serialization_alias for name, field in schema.model_fields.items()}
        column_fields = [name for name in aliases if name not in caller_fields]
        self.field_count = len(column_fields)
        self.body_class = msgspec.defstruct(
            schema.__name__,
            [*column_fields, *((name, Any, None) for name in caller_fields)],
            rename=aliases.get,
            gc=False,
        )
        names = [*column_fields, extra_column] if extra_column else column_fields
        # NullType skips SQLAlchemy's conversion of each value: JSON needs only what asyncpg gives.
        self.statement = statement.with_only_columns(
            *(type_coerce(statement.selected_columns[name], NullType) for name in names),
            maintain_column_froms=True,
        )

    async def fetch_bodies(self, executor: Executor, params: Mapping[str, Any]) -> list[Body]:
        result = await execute_statement(executor, self.statement, params)
        return [self.body_class(*row[: self.field_count]) for row in result.all()]

    async def fetch_pairs(
        self, executor: Executor, params: Mapping[str, Any]
    ) -> list[tuple[Body, Any]]:
        """Return each body with its value of `extra_column`."""
        result = await execute_statement(executor, self.statement, params)
        count = self.field_count
        return [(self.body_class(*row[:count]), row[count]) for row in result.all()]

    async def fetch_groups(
        self, executor: Executor, params: Mapping[str, Any]
    ) -> defaultdict[Any, list[Body]]:
        """Return the bodies by their value of `extra_column`."""
        groups: defaultdict[Any, list[Body]] = defaultdict(list)
        for body, key in await self.fetch_pairs(executor, params):
            groups[key].append(body)
        return groups


def encode_model(model: ApiResponse) -> msgspec.Raw:
    return msgspec.Raw(model.model_dump_json(by_alias=True))


ENCODER = msgspec.json.Encoder(decimal_format="number", enc_hook=encode_model)


def encode_response(bodies: list[Body]) -> Response:
    """The route names the schema in `response_model`. A body can hold pydantic models."""
    return Response(ENCODER.encode(bodies), media_type="application/json")
