"""The route table, which needs no settings."""

from fastapi import FastAPI
from starlette.types import Lifespan

from roundwell.account_requests.router import router as account_requests_router
from roundwell.administrations.router import router as administrations_router
from roundwell.advice_updates.router import router as advice_updates_router
from roundwell.announcements.router import router as announcements_router
from roundwell.anticoagulation.router import router as anticoagulation_router
from roundwell.attention.router import router as attention_router
from roundwell.auth.router import router as auth_router
from roundwell.double_checks.router import router as double_checks_router
from roundwell.errors import ERROR_RESPONSES
from roundwell.feeds.router import router as feeds_router
from roundwell.linking.router import router as linking_router
from roundwell.live.router import router as live_router
from roundwell.operations.router import router as operations_router
from roundwell.patients.router import router as patients_router
from roundwell.profiles.router import router as profiles_router
from roundwell.reports.router import router as reports_router
from roundwell.snapshots.router import router as snapshots_router

# Routes are matched in this order, so the most frequent calls come first.
ROUTERS = (
    patients_router,
    administrations_router,
    snapshots_router,
    linking_router,
    auth_router,
    profiles_router,
    double_checks_router,
    announcements_router,
    anticoagulation_router,
    advice_updates_router,
    attention_router,
    feeds_router,
    reports_router,
    account_requests_router,
    live_router,
    operations_router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Roundwell",
        version="0.1.0",
        lifespan=lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        redirect_slashes=False,
        # The interactive pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        # FastAPI's own telemetry would export exception messages, which can quote patient data.
        telemetry={"auto_configure": False, "tracing": False, "metrics": False, "logs": False},
    )
    for router in ROUTERS:
        app.include_router(router)
    return app
