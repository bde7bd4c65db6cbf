"""Refusals that name the FHIR element at fault."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, replace
from typing import TypeVar

from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails

from roundwell.errors import MAX_FIELD_ERRORS, build_field_error

Model = TypeVar("Model", bound=BaseModel)


@dataclass(frozen=True)
class ElementIssue:
    # FHIRPath, relative to the enclosing `prefix_errors`.
    expression: str
    message: str


class ElementError(Exception):
    def __init__(self, expression: str, message: str, *further_issues: ElementIssue) -> None:
        super().__init__(message)
        self.issues = [ElementIssue(expression, message), *further_issues]


@contextmanager
def prefix_errors(parent: str) -> Iterator[None]:
    """Make the expressions of an ElementError raised inside relative to `parent`."""
    try:
        yield
    except ElementError as error:
        error.issues = [
            replace(issue, expression=f"{parent}.{issue.expression}".rstrip("."))
            for issue in error.issues
        ]
        raise


def build_issue(details: ErrorDetails) -> ElementIssue:
    error = build_field_error(details["loc"], details["msg"])
    return ElementIssue(error.field if details["loc"] else "", error.message)


def validate_element(model: type[Model], document: object) -> Model:
    try:
        return model.model_validate(document)
    except ValidationError as error:
        first, *others = map(build_issue, error.errors()[:MAX_FIELD_ERRORS])
        raise ElementError(first.expression, first.message, *others) from error
