"""Clients that behave as the app does: writes are repeated, and a closed socket is reopened."""

import asyncio
import json
from collections import Counter
from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

import httpx
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed, InvalidHandshake

from faults.runtime import wait_until
from faults.stack import Stack
from faults.workload import Write

CONCURRENT_WRITE_COUNT = 16
RETRY_DELAY_SECONDS = 0.2


class Writer:
    def __init__(self, stack: Stack, writes: Sequence[Write]) -> None:
        self.stack = stack
        self.writes = writes
        self.acknowledged_ids: set[UUID] = set()
        self.outcomes: Counter[str] = Counter()
        self.slots = asyncio.Semaphore(CONCURRENT_WRITE_COUNT)

    async def send_all(self) -> None:
        await asyncio.gather(*map(self.send_until_answered, self.writes))

    async def wait_for_progress(self, fraction: float) -> None:
        count = len(self.writes) * fraction
        await wait_until(f"{count:.0f} writes", lambda: len(self.acknowledged_ids) >= count)

    async def send_until_answered(self, write: Write) -> None:
        async with self.slots:
            while not await self.attempt_write(write):  # noqa: ASYNC110 (a retry, not a wait)
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def attempt_write(self, write: Write) -> bool:
        body = write.body | {"id": str(write.id)}
        try:
            response = await self.stack.send_request("POST", write.path, write.token, body)
        except httpx.TransportError:
            self.outcomes["no answer"] += 1
            return False
        if response.is_success:
            self.acknowledged_ids.add(write.id)
            self.outcomes["acknowledged"] += 1
        else:
            self.outcomes[f"{response.status_code} {response.json()['code']}"] += 1
        return not response.is_server_error


class LiveClient:
    def __init__(self, stack: Stack) -> None:
        self.url = f"ws://{stack.client.base_url.netloc.decode()}/live"
        self.token = stack.accounts.nurse_token
        self.is_ready = False
        self.close_codes: Counter[int] = Counter()
        self.revisions: Counter[str] = Counter()

    async def listen_forever(self) -> None:
        while True:
            with suppress(OSError, InvalidHandshake):
                await self.listen_until_closed()
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def listen_until_closed(self) -> None:
        async with connect(self.url, proxy=None) as socket:
            with suppress(ConnectionClosed):
                await socket.send(json.dumps({"token": self.token}))
                async for text in socket:
                    message = json.loads(text)
                    if message["type"] == "ready":
                        self.is_ready = True
                    else:
                        self.revisions[message["patientId"]] = message["revision"]
            self.is_ready = False
        self.close_codes[int(socket.close_code or 0)] += 1
