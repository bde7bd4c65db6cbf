"""Request counts per client address, kept in PostgreSQL so that all processes share them."""

import math
from datetime import UTC, datetime, timedelta

from fastapi import Request
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from roundwell.auth.models import RateLimitCounter
from roundwell.database import SessionFactory
from roundwell.errors import RateLimitedError


async def enforce_rate_limit(
    request: Request, *, name: str, limit: int, window: timedelta, now: datetime
) -> None:
    window_end = now + window - (now - datetime.fromtimestamp(0, UTC)) % window
    statement = (
        insert(RateLimitCounter)
        .values(
            name=name,
            client_address=request.client.host if request.client else "unknown",
            window_end=window_end,
            request_count=1,
        )
        .on_conflict_do_update(
            index_elements=["name", "client_address", "window_end"],
            set_={"request_count": RateLimitCounter.request_count + 1},
        )
        .returning(col(RateLimitCounter.request_count))
    )
    # A transaction of its own, because a refused request counts although it is rolled back.
    session_factory: SessionFactory = request.app.state.session_factory
    async with session_factory.begin() as session:
        request_count = (await session.exec(statement)).scalar_one()
    if request_count > limit:
        raise RateLimitedError(
            f"at most {limit} {name} per {window.total_seconds():.0f} seconds from one address",
            retry_after_seconds=math.ceil((window_end - now).total_seconds()),
        )
