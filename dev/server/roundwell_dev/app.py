from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.staticfiles import StaticFiles

from roundwell.main import create_app
from roundwell.settings import FONT_DIRECTORY, Settings
from roundwell_dev.console.actions import router as actions_router
from roundwell_dev.console.router import router as console_router
from roundwell_dev.scenarios.login_router import router as login_router
from roundwell_dev.scenarios.router import router as scenarios_router
from roundwell_dev.settings import DevSettings
from roundwell_dev.simulators.push_relay import router as push_relay_router
from roundwell_dev.simulators.router import router as simulators_router
from roundwell_dev.state import DevState

CONSOLE_DIRECTORY = Path(__file__).parent / "console" / "static"
DEV_ROUTERS = (
    scenarios_router,
    login_router,
    simulators_router,
    push_relay_router,
    console_router,
    actions_router,
)


def create_dev_app(settings: Settings, dev_settings: DevSettings) -> FastAPI:
    """The real API, plus CORS for the browser and the unauthenticated routes under /dev."""
    app = create_app(settings)
    app.state.dev = DevState(dev_settings)
    for router in DEV_ROUTERS:
        app.include_router(router, prefix="/dev", include_in_schema=False)
    app.mount("/dev/console", StaticFiles(directory=CONSOLE_DIRECTORY, html=True))
    app.mount("/dev/fonts", StaticFiles(directory=FONT_DIRECTORY))
    app.add_middleware(
        CORSMiddleware,
        allow_origins=[*dev_settings.app_origins, settings.oidc_issuer],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["X-Server-Time", "X-Request-Id", "Content-Disposition"],
    )
    return app
