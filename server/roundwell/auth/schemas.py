from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from roundwell.schemas import ApiRequest, ApiResponse, ShortText


class SignInConfiguration(ApiResponse):
    issuer: str
    client_id: str


class SignInRequest(ApiRequest):
    id_token: Annotated[str, StringConstraints(min_length=1, max_length=16384)]
    nonce: ShortText


class SessionToken(ApiResponse):
    token: str
    expires_at: datetime
