"""The API. Production runs `uvicorn --factory roundwell.main:create_production_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from roundwell.clock import Clock, read_system_clock
from roundwell.database import create_engine, create_session_factory
from roundwell.errors import register_error_handler
from roundwell.routes import create_api
from roundwell.settings import Settings


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.engine.dispose()


def create_app(settings: Settings, clock: Clock = read_system_clock) -> FastAPI:
    app = create_api(lifespan=run_lifespan)
    app.state.settings = settings
    app.state.clock = clock
    app.state.engine = create_engine(settings)
    app.state.session_factory = create_session_factory(app.state.engine)
    register_error_handler(app)
    return app


def create_production_app() -> FastAPI:
    return create_app(Settings())
