"""The source of the current time, which tests and the development server replace."""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from typing import Annotated

from fastapi import Depends, Request

from roundwell.errors import InvalidFieldError

Clock = Callable[[], datetime]

# How far ahead of this clock an instant from a phone or a provider may be.
CLOCK_TOLERANCE = timedelta(minutes=2)


def read_system_clock() -> datetime:
    return datetime.now(UTC)


def is_in_future(instant: datetime, now: datetime) -> bool:
    return instant > now + CLOCK_TOLERANCE


def check_not_in_future(field: str, instant: datetime, now: datetime) -> None:
    if is_in_future(instant, now):
        raise InvalidFieldError(field, f"must not be in the future, got {instant.isoformat()}")


async def get_now(request: Request) -> datetime:
    clock: Clock = request.app.state.clock
    return clock()


Now = Annotated[datetime, Depends(get_now)]
