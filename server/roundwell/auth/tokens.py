"""The API's own session tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr

from roundwell.auth.schemas import SessionToken
from roundwell.errors import UnauthenticatedError

TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"


@dataclass(frozen=True, slots=True)
class TokenClaims:
    session_id: UUID
    expires_at: datetime


def encode_session_token(*, session_id: UUID, secret: SecretStr, now: datetime) -> SessionToken:
    expires_at = (now + TOKEN_LIFETIME).replace(microsecond=0)
    claims = {"sid": str(session_id), "exp": expires_at}
    token = jwt.encode(claims, secret.get_secret_value(), ALGORITHM)
    return SessionToken(token=token, expires_at=expires_at)


def decode_session_token(token: str, *, secret: SecretStr, now: datetime) -> TokenClaims:
    try:
        # PyJWT would compare `exp` with the system time instead of `now`.
        claims = jwt.decode(
            token,
            secret.get_secret_value(),
            [ALGORITHM],
            options={"require": ["sid", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("the session token is invalid") from error
    expires_at = datetime.fromtimestamp(claims["exp"], UTC)
    if now >= expires_at:
        raise UnauthenticatedError("the session token has expired")
    return TokenClaims(session_id=UUID(claims["sid"]), expires_at=expires_at)
