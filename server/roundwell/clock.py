"""The source of the current time, which tests and the development server replace."""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from typing import Annotated

from fastapi import Depends, Request

Clock = Callable[[], datetime]

# How far ahead of this clock an instant from a phone or a provider may be.
CLOCK_TOLERANCE = timedelta(minutes=2)


def read_system_clock() -> datetime:
    return datetime.now(UTC)


async def get_now(request: Request) -> datetime:
    clock: Clock = request.app.state.clock
    return clock()


Now = Annotated[datetime, Depends(get_now)]
