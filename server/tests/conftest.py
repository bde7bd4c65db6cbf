"""One database and one app per pytest process, emptied after each test that uses them."""

import shutil

import pytest
from sqlmodel import select

from roundwell.main import create_app, dispose_engines
from roundwell.settings import Settings
from tests.support.clients import create_client
from tests.support.clock import START_TIME, FixedClock
from tests.support.database import create_test_database, delete_all_rows

pytest_plugins = [
    "tests.support.deliveries",
    "tests.support.organisations",
    "tests.support.rounds",
    "tests.support.patients",
    "tests.support.servers",
    "tests.support.statements",
]


@pytest.fixture(scope="session")
async def settings(tmp_path_factory):
    async with create_test_database() as database_url:
        yield Settings(
            database_url=database_url,
            session_secret="a-session-secret-that-only-tests-use",
            oidc_issuer="https://identity.test",
            oidc_client_id="roundwell-app",
            smtp_host="smtp.test",
            mail_sender="roundwell@linden.example",
            fallback_administrator_email="accounts@linden.example",
            photo_directory=tmp_path_factory.mktemp("storage") / "photos",
        )


@pytest.fixture(scope="session")
def shared_clock():
    return FixedClock()


@pytest.fixture(scope="session")
async def shared_app(settings, shared_clock):
    app = create_app(settings, shared_clock)
    yield app
    await dispose_engines(app)


@pytest.fixture
def clock(shared_clock):
    shared_clock.set_local_time(START_TIME)
    return shared_clock


@pytest.fixture
async def app(shared_app, settings, clock):  # noqa: ARG001 (requesting the clock resets it)
    yield shared_app
    await delete_all_rows(shared_app.state.session_factory)
    shutil.rmtree(settings.photo_directory, ignore_errors=True)


@pytest.fixture
async def create_configured_app(app, clock):
    """A further app on the same database, with some settings replaced."""
    apps = []

    def create(**overrides):
        apps.append(create_app(app.state.settings.model_copy(update=overrides), clock))
        return apps[-1]

    yield create
    for configured_app in apps:
        await dispose_engines(configured_app)


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
def run_service(session_factory):
    """Call a service function in its own committed transaction."""

    async def run(service_function, **arguments):
        async with session_factory.begin() as session:
            return await service_function(session, **arguments)

    return run


@pytest.fixture
def list_rows(session_factory):
    async def list_matching_rows(model, *conditions):
        async with session_factory() as session:
            return list(await session.exec(select(model).where(*conditions)))

    return list_matching_rows


@pytest.fixture
def anonymous_client(app):
    return create_client(app)
