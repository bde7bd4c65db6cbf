"""The request id, the headers of every response, and the request log."""

import secrets
import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from roundwell.clock import Clock
from roundwell.errors import ApiError

logger = structlog.get_logger()


class RequestContextMiddleware:
    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = {
                    b"x-request-id": request_id.encode(),
                    b"x-server-time": self.clock().isoformat(timespec="milliseconds").encode(),
                    # Phones would otherwise keep patient data in their HTTP cache, unencrypted.
                    b"cache-control": b"no-store",
                    b"x-content-type-options": b"nosniff",
                }
                message["headers"] = [
                    *(header for header in message["headers"] if header[0] not in headers),
                    *headers.items(),
                ]
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception:
            if status_code is None:
                error = ApiError(500, "internal_error", f"request {request_id} failed")
                await error.to_response()(scope, receive, send_with_headers)
            # The ASGI server logs the exception.
            raise
        finally:
            logger.info(
                "request",
                method=scope["method"],
                # The template, because a client can put anything in a path.
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
