"""The API. Production runs `uvicorn --factory roundwell.main:create_production_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from roundwell.auth.identity_provider import IdentityProvider
from roundwell.clock import Clock, read_system_clock
from roundwell.database import (
    create_engine,
    create_read_engine,
    create_session_factory,
)
from roundwell.errors import register_error_handler
from roundwell.live.hub import LiveHub
from roundwell.logs import configure_logging
from roundwell.middleware.body_limits import BodyLimitMiddleware
from roundwell.middleware.request_context import RequestContextMiddleware
from roundwell.reports.service import check_fonts
from roundwell.routes import create_api
from roundwell.settings import Settings

GC_ALLOCATION_THRESHOLD = 20_000


async def dispose_engines(app: FastAPI) -> None:
    await app.state.engine.dispose()
    await app.state.read_engine.dispose()


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with app.state.live_hub.run_in_background():
        yield
    await dispose_engines(app)


def create_app(settings: Settings, clock: Clock = read_system_clock) -> FastAPI:
    app = create_api(lifespan=run_lifespan)
    app.state.settings = settings
    app.state.clock = clock
    app.state.engine = create_engine(settings)
    app.state.session_factory = create_session_factory(app.state.engine)
    app.state.read_engine = create_read_engine(settings)
    app.state.identity_provider = IdentityProvider(settings)
    app.state.live_hub = LiveHub(settings.database_url)
    register_error_handler(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestContextMiddleware, clock=clock)
    return app


def reduce_garbage_collection() -> None:
    """A team's snapshots allocate thousands of objects, and each 700 start a run by default."""
    # What exists at startup is never freed, so no run needs to scan it.
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def create_production_app() -> FastAPI:
    settings = Settings()
    configure_logging(settings.log_level)
    check_fonts(settings)
    app = create_app(settings)
    reduce_garbage_collection()
    return app
