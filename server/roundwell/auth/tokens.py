"""The API's own session tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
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


# Every request of a user repeats one token. Expiry and revocation are still checked each time.
@lru_cache(maxsize=4096)
def verify_signature(token: str, secret: SecretStr) -> TokenClaims:
    try:
        # PyJWT would compare `exp` with the system time instead of the app's clock.
        claims = jwt.decode(
            token,
            secret.get_secret_value(),
            [ALGORITHM],
            options={"require": ["sid", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("the session token is invalid") from error
    return TokenClaims(UUID(claims["sid"]), datetime.fromtimestamp(claims["exp"], UTC))


def decode_session_token(token: str, *, secret: SecretStr, now: datetime) -> TokenClaims:
    claims = verify_signature(token, secret)
    if now >= claims.expires_at:
        raise UnauthenticatedError("the session token has expired")
    return claims
