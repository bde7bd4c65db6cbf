import httpx
import pytest

from roundwell.database import Database
from roundwell.errors import ConflictError, build_field_error
from roundwell.organisations.models import Organisation
from tests.support.clients import create_client


def build_organisation():
    return Organisation(name="Linden Care", time_zone="UTC")


@pytest.fixture
def writing_app(create_configured_app):
    app = create_configured_app()

    @app.post("/raised")
    async def raise_conflict(session: Database):
        session.add(build_organisation())
        await session.flush()
        raise ConflictError("taken", "the name is taken")

    @app.post("/returned")
    async def return_conflict(session: Database):
        session.add(build_organisation())
        return ConflictError("taken", "the name is taken").to_response()

    @app.post("/failing-commit")
    async def add_duplicates(session: Database):
        session.add_all([build_organisation(), build_organisation()])

    return app


@pytest.mark.parametrize(("path", "expected_row_count"), [("/raised", 0), ("/returned", 1)])
async def test_raised_error_rolls_back_and_returned_error_commits(
    writing_app, list_rows, path, expected_row_count
):
    response = await create_client(writing_app).post(path)

    assert response.json() == {"code": "taken", "message": "the name is taken"}
    assert len(await list_rows(Organisation)) == expected_row_count


async def test_failed_commit_is_not_answered_with_success(writing_app):
    transport = httpx.ASGITransport(writing_app, raise_app_exceptions=False)
    client = httpx.AsyncClient(transport=transport, base_url="http://roundwell.test")

    assert (await client.post("/failing-commit")).status_code == 500


@pytest.mark.parametrize(
    ("path", "expected"), [("/unknown", (404, "not_found")), ("/me", (405, "method_not_allowed"))]
)
async def test_routing_errors_have_the_common_format(anonymous_client, path, expected):
    response = await anonymous_client.delete(path)

    assert (response.status_code, response.json()["code"]) == expected


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"{",
        b"\xff\xfe\xfd",
        b"[]",
        b'{"token": "\\ud800", "platform": "ios"}',
        b'{"token": "a\\u0000", "platform": "ios"}',
        b'{"\\ud800": 1}',
        b'{"token": ' + b"9" * 5000 + b"}",
    ],
    ids=lambda content: content[:20],
)
async def test_unusable_body_is_a_validation_error(nurse_client, content):
    response = await nurse_client.put(
        "/me/push-token", content=content, headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


def test_field_is_named_by_its_path():
    error = build_field_error(("orders", 0, "dose"), "Value error, must be positive")

    assert (error.field, error.message) == ("orders[0].dose", "must be positive")


async def test_object_with_more_than_100_fields_gets_one_error(nurse_client):
    response = await nurse_client.patch("/me", json=dict.fromkeys(range(101), 0))

    assert response.json()["errors"] == [
        {"field": "body", "message": "must have at most 100 fields, got 101"}
    ]


async def test_trailing_slash_is_not_redirected(nurse_client):
    assert (await nurse_client.get("/patients/")).status_code == 404
