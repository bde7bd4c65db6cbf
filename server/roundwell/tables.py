"""Shared parts of the table definitions."""

from enum import StrEnum
from typing import Any

from sqlalchemy import ARRAY, Enum, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import SQLModel

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}

# SQLModel annotates `sa_type` as a class but accepts instances, hence Any.
TEXT_ARRAY: Any = ARRAY(Text)
JSON_DOCUMENT: Any = JSONB(none_as_null=True)


class Table(SQLModel):
    """Base class of all tables. Importing it sets the constraint naming convention."""


def build_enum_type(enum_class: type[StrEnum]) -> Any:
    """Return a PostgreSQL enum type that stores member values instead of member names."""
    return Enum(enum_class, values_callable=lambda members: [member.value for member in members])
