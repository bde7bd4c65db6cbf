"""The signature by which a recipient knows that a message is ours and recent."""

import hmac
import secrets


def generate_signing_secret() -> str:
    return secrets.token_urlsafe(32)


def compute_signature(*, secret: str, timestamp: str, idempotency_key: str, body: bytes) -> str:
    """Return the value of the Roundwell-Signature header."""
    signed_content = f"{timestamp}.{idempotency_key}.".encode() + body
    return f"sha256={hmac.digest(secret.encode(), signed_content, 'sha256').hex()}"
