import json
import logging

import pytest
import structlog
from sqlalchemy.exc import IntegrityError

from roundwell.logs import configure_logging
from roundwell.organisations.service import create_organisation
from tests.support.clients import create_client


@pytest.fixture
def restore_logging(monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])
    yield
    logging.root.setLevel(logging.WARNING)
    structlog.reset_defaults()


pytestmark = pytest.mark.usefixtures("restore_logging")


async def test_request_is_logged_with_its_id_and_route_template(app, capsys):
    configure_logging("INFO")

    response = await create_client(app).get("/photos/Maria-Visser?careNumber=12345")

    output = capsys.readouterr().out
    record = json.loads(output)
    assert record["request_id"] == response.headers["X-Request-Id"]
    assert (record["method"], record["route"], record["status"]) == (
        "GET",
        "/photos/{photo_id}",
        401,
    )
    assert "Maria" not in output


@pytest.mark.parametrize(
    "logger", [structlog.get_logger(), logging.getLogger("uvicorn.error")], ids=["own", "library"]
)
async def test_sql_error_is_logged_without_its_values(run_service, capsys, logger):
    configure_logging("INFO")
    await run_service(create_organisation, name="Maria Visser", time_zone="UTC")
    with pytest.raises(IntegrityError) as error:
        await run_service(create_organisation, name="Maria Visser", time_zone="UTC")

    logger.error("failure", exc_info=error.value)

    output = capsys.readouterr().out
    assert json.loads(output)["exception"]["type"] == "sqlalchemy.exc.IntegrityError"
    assert "uq_organisation_name" in output
    assert "Maria" not in output
