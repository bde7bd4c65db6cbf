"""The API's errors and their one response format."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any
from uuid import UUID

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

MAX_FIELD_ERRORS = 100


class FieldError(BaseModel):
    field: str
    message: str


class ErrorResponse(BaseModel):
    code: str
    message: str
    errors: list[FieldError] | None = Field(default=None, description="Present on 422.")
    current: dict[str, Any] | None = Field(
        default=None, description="On 409: the record as the server has it."
    )


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused; `code` says why."},
    503: {
        "model": ErrorResponse,
        "description": "`database_unavailable`. A write may be stored; repeat it with its `id`.",
    },
    "5XX": {"model": ErrorResponse, "description": "The request failed and can be repeated."},
}


class ApiError(Exception):
    """Raising one rolls the transaction back. A route that returns `to_response()` commits."""

    def __init__(self, status_code: int, code: str, message: str) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body = ErrorResponse(code=code, message=message)
        self.headers: dict[str, str] = {}

    def to_response(self) -> JSONResponse:
        content = self.body.model_dump(exclude_unset=True)
        return JSONResponse(content, self.status_code, self.headers)


class UnauthenticatedError(ApiError):
    def __init__(self, message: str, code: str = "unauthenticated") -> None:
        super().__init__(401, code, message)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(403, "forbidden", message)


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(404, "not_found", message)


class ConflictError(ApiError):
    def __init__(self, code: str, message: str, current: BaseModel | None = None) -> None:
        super().__init__(409, code, message)
        if current is not None:
            self.body.current = current.model_dump(mode="json", by_alias=True)


class IdAlreadyUsedError(ConflictError):
    """The client's id is stored, but this request is no replay of the one that stored it."""

    def __init__(self, request_id: UUID) -> None:
        super().__init__("id_already_used", f"id {request_id} belongs to another request")


class PayloadTooLargeError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(413, "payload_too_large", message)


class InvalidFieldsError(ApiError):
    def __init__(self, errors: Sequence[FieldError], code: str = "validation_failed") -> None:
        self.errors = list(errors[:MAX_FIELD_ERRORS])
        super().__init__(422, code, "; ".join(f"{e.field}: {e.message}" for e in self.errors))
        self.body.errors = self.errors


class InvalidFieldError(InvalidFieldsError):
    def __init__(self, field: str, message: str, code: str = "validation_failed") -> None:
        super().__init__([FieldError(field=field, message=message)], code)


class RateLimitedError(ApiError):
    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__(429, "rate_limited", message)
        self.headers["Retry-After"] = str(retry_after_seconds)


class DatabaseUnavailableError(Exception):
    """Not an ApiError, so that no service mistakes it for a refusal of the request."""

    def __init__(self, cause: Exception) -> None:
        super().__init__(f"the database connection failed with {type(cause).__name__}")


def build_field_error(location: Sequence[int | str], message: str) -> FieldError:
    """Convert a pydantic error location and message, giving a field such as `orders[0].dose`."""
    path = "".join(f"[{part}]" if isinstance(part, int) else f".{part}" for part in location)
    return FieldError(
        field=path.removeprefix(".") or "body", message=message.removeprefix("Value error, ")
    )


def convert_request_error(error: Mapping[str, Any]) -> FieldError:
    if error["type"] == "json_invalid":
        return FieldError(field="body", message=f"invalid JSON: {error['ctx']['error']}")
    # The first element is the part of the request: body, query or path.
    return build_field_error(error["loc"][1:], error["msg"])


def convert_http_exception(exception: HTTPException) -> ApiError:
    # FastAPI raises a 400 for a body that it can't decode.
    if exception.status_code == HTTPStatus.BAD_REQUEST:
        return InvalidFieldError("body", exception.detail)
    code = HTTPStatus(exception.status_code).name.lower()
    error = ApiError(exception.status_code, code, exception.detail)
    error.headers.update(exception.headers or {})
    return error


def convert_database_error(exception: DatabaseUnavailableError | PoolTimeoutError) -> ApiError:
    is_pool_timeout = isinstance(exception, PoolTimeoutError)
    message = "every database connection is in use" if is_pool_timeout else str(exception)
    error = ApiError(503, "database_unavailable", message)
    error.headers["Retry-After"] = "1"
    return error


async def handle_error(_request: Request, exception: Exception) -> JSONResponse:
    match exception:
        case ApiError():
            return exception.to_response()
        case RequestValidationError():
            errors = [convert_request_error(error) for error in exception.errors()]
            return InvalidFieldsError(errors).to_response()
        case HTTPException():
            return convert_http_exception(exception).to_response()
        case DatabaseUnavailableError() | PoolTimeoutError():
            return convert_database_error(exception).to_response()
    raise exception


def register_error_handler(app: FastAPI) -> None:
    for exception_class in (
        ApiError,
        RequestValidationError,
        HTTPException,
        DatabaseUnavailableError,
        PoolTimeoutError,
    ):
        app.add_exception_handler(exception_class, handle_error)
