import httpx

from roundwell.auth.tokens import encode_session_token


class RenewingSessionAuth(httpx.Auth):
    """Signs a new token for each request, so that a client outlives a jump of the clock."""

    def __init__(self, session_id, settings, clock):
        self.session_id = session_id
        self.settings = settings
        self.clock = clock

    def create_token(self):
        return encode_session_token(
            session_id=self.session_id, secret=self.settings.session_secret, now=self.clock()
        ).token

    def auth_flow(self, request):
        request.headers["Authorization"] = f"Bearer {self.create_token()}"
        yield request


def create_client(app, **options):
    return httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="http://roundwell.test", **options
    )


def build_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}
