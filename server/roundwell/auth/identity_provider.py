"""Verifies the ID tokens of the organisation's OpenID Connect provider."""

import time
from datetime import timedelta

import httpx2
import jwt
from authlib.integrations.starlette_client import OAuth
from joserfc.errors import JoseError

from roundwell.auth.sessions import SignInError
from roundwell.settings import Settings

# Phones are shared, so a provider session that somebody left open earlier must not sign in.
MAX_AUTHENTICATION_AGE = timedelta(minutes=5)
REQUEST_TIMEOUT_SECONDS = 5
PUBLIC_KEY_ALGORITHM_PREFIXES = ("RS", "PS", "ES", "Ed")


def check_signature_algorithm(id_token: str) -> None:
    """Authlib accepts every algorithm that the provider lists, and that can include "none"."""
    try:
        algorithm = str(jwt.get_unverified_header(id_token).get("alg"))
    except jwt.InvalidTokenError as error:
        raise SignInError("the ID token is malformed") from error
    if not algorithm.startswith(PUBLIC_KEY_ALGORITHM_PREFIXES):
        raise SignInError("the ID token has no public-key signature")


class IdentityProvider:
    """Caches the provider's metadata and keys; an unknown key id fetches the keys again."""

    def __init__(self, settings: Settings) -> None:
        self.issuer = settings.oidc_issuer
        self.client_id = settings.oidc_client_id
        self.client = OAuth().register(
            "identity_provider",
            client_id=self.client_id,
            server_metadata_url=f"{self.issuer.rstrip('/')}/.well-known/openid-configuration",
            client_kwargs={"timeout": REQUEST_TIMEOUT_SECONDS},
        )

    async def verify_id_token(self, id_token: str, *, nonce: str) -> str:
        """Return the token's subject. Like Authlib, this compares times with the system clock."""
        check_signature_algorithm(id_token)
        try:
            # Authlib's defaults let `azp` replace `aud`, and `nonce_supported` disable `nonce`.
            claims = await self.client.parse_id_token(
                {"id_token": id_token},
                nonce=nonce,
                claims_options={
                    "iss": {"essential": True, "value": self.issuer},
                    "aud": {"essential": True, "value": self.client_id},
                    "nonce": {"essential": True, "value": nonce},
                    "auth_time": {"essential": True},
                },
            )
        except JoseError as error:
            raise SignInError(f"the ID token is invalid: {error.error}") from error
        except httpx2.HTTPError as error:
            raise SignInError("the identity provider is unreachable") from error
        except (ValueError, TypeError) as error:
            raise SignInError("the ID token or the provider's metadata is malformed") from error

        if time.time() - claims["auth_time"] > MAX_AUTHENTICATION_AGE.total_seconds():
            raise SignInError(f"auth_time is older than {MAX_AUTHENTICATION_AGE}")
        return str(claims["sub"])
