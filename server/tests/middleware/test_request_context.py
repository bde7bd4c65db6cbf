import httpx
import pytest


async def test_error_response_has_the_server_time(anonymous_client):
    response = await anonymous_client.get("/me")

    assert response.headers["X-Server-Time"] == "2027-01-11T07:00:00.000+00:00"


async def test_each_request_has_its_own_id(anonymous_client):
    responses = [await anonymous_client.get("/health") for _ in range(2)]

    assert len({response.headers["X-Request-Id"] for response in responses}) == 2


async def test_response_forbids_caching(nurse_client):
    assert (await nurse_client.get("/me")).headers["Cache-Control"] == "no-store"


@pytest.fixture
def failing_client(create_configured_app):
    app = create_configured_app()

    @app.get("/failure")
    async def raise_error():
        raise ValueError("Maria Visser")

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    return httpx.AsyncClient(transport=transport, base_url="http://roundwell.test")


async def test_unexpected_error_answers_with_only_the_request_id(failing_client):
    response = await failing_client.get("/failure")

    assert response.status_code == 500
    assert response.json() == {
        "code": "internal_error",
        "message": f"request {response.headers['X-Request-Id']} failed",
    }
