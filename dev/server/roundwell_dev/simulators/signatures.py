import hashlib
import hmac
from typing import Annotated, Any

from fastapi import Depends, Header, Request

from roundwell.clock import Now
from roundwell.errors import UnauthenticatedError
from roundwell_dev.settings import SIGNING_SECRET

MAX_SIGNATURE_AGE_SECONDS = 300


async def read_signed_body(
    request: Request,
    idempotency_key: Annotated[str, Header()],
    roundwell_timestamp: Annotated[int, Header()],
    roundwell_signature: Annotated[str, Header()],
    now: Now,
) -> Any:
    """Verify the signature as a real recipient would: without the server's own code."""
    content = f"{roundwell_timestamp}.{idempotency_key}.".encode() + await request.body()
    digest = hmac.new(SIGNING_SECRET.encode(), content, hashlib.sha256).hexdigest()
    if not hmac.compare_digest(roundwell_signature.encode(), f"sha256={digest}".encode()):
        raise UnauthenticatedError("Roundwell-Signature does not match the request")
    if abs(now.timestamp() - roundwell_timestamp) > MAX_SIGNATURE_AGE_SECONDS:
        raise UnauthenticatedError(f"Roundwell-Timestamp {roundwell_timestamp} is not recent")
    return await request.json()


SignedBody = Annotated[dict[str, Any], Depends(read_signed_body)]
