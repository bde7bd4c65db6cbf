"""Refuses a body that is too large or too deeply nested before anything parses it."""

import re
from itertools import accumulate

from starlette.requests import ClientDisconnect, Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from roundwell.errors import ApiError, InvalidFieldError, PayloadTooLargeError

MEGABYTE = 1024 * 1024
MAX_JSON_BYTES = MEGABYTE
# A photo of 5 MB with its multipart framing.
MAX_UPLOAD_BYTES = 5 * MEGABYTE + 64 * 1024
MAX_JSON_DEPTH = 64

# The closing quote is optional so that an unterminated string takes linear time.
JSON_STRING = re.compile(rb'"(?:[^"\\]++|\\.)*+"?', re.DOTALL)
NON_BRACKET_BYTES = bytes(set(range(256)) - set(b"[]{}"))


def check_json_depth(body: bytes) -> None:
    if body.count(b"[") + body.count(b"{") <= MAX_JSON_DEPTH:
        return
    brackets = JSON_STRING.sub(b"", body).translate(None, NON_BRACKET_BYTES)
    depths = accumulate(1 if bracket in b"[{" else -1 for bracket in brackets)
    if any(depth > MAX_JSON_DEPTH for depth in depths):
        raise InvalidFieldError("body", f"must be nested at most {MAX_JSON_DEPTH} levels deep")


def check_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise PayloadTooLargeError(f"the body must be at most {max_bytes // MEGABYTE} MB")


async def read_body(request: Request, max_bytes: int) -> bytes:
    check_size(int(request.headers.get("content-length", 0)), max_bytes)
    # A chunked body declares no length.
    body = bytearray()
    async for chunk in request.stream():
        body += chunk
        check_size(len(body), max_bytes)
    return bytes(body)


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # No GET route reads a body.
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return

        request = Request(scope, receive)
        try:
            if scope["path"].endswith("/photos"):
                body = await read_body(request, MAX_UPLOAD_BYTES)
            else:
                body = await read_body(request, MAX_JSON_BYTES)
                check_json_depth(body)
        except ApiError as error:
            await error.to_response()(scope, receive, send)
            return
        except ClientDisconnect:
            return

        unread_messages: list[Message] = [{"type": "http.request", "body": body}]

        async def replay_body() -> Message:
            return unread_messages.pop() if unread_messages else await receive()

        await self.app(scope, replay_body, send)
