"""One LISTEN connection per API process, fanned out to that process's sockets."""

import asyncio
import contextlib
from collections.abc import AsyncIterator, Iterator
from typing import Protocol

import asyncpg
import structlog

from roundwell.live.events import CHANNEL, EVENT_ADAPTER, LiveEvent

RECONNECT_DELAY_SECONDS = 1
PROBE_INTERVAL_SECONDS = 10
DATABASE_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


class Subscriber(Protocol):
    def receive_event(self, event: LiveEvent | None) -> None:
        """`None` means that the hub lost its connection, so events may have been missed."""


class LiveHub:
    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        self.subscribers: set[Subscriber] = set()
        self.listening = asyncio.Event()

    @contextlib.contextmanager
    def subscribe(self, subscriber: Subscriber) -> Iterator[None]:
        self.subscribers.add(subscriber)
        try:
            yield
        finally:
            self.subscribers.remove(subscriber)

    @contextlib.asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as tasks:
            task = tasks.create_task(self.listen_forever())
            yield
            task.cancel()

    async def listen_forever(self) -> None:
        while True:
            try:
                await self.listen_until_disconnected()
            except Exception as error:
                logger.warning("live_listener_failed", error=type(error).__name__)
            self.listening.clear()
            self.publish_event(None)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            self.database_url,
            timeout=DATABASE_TIMEOUT_SECONDS,
            command_timeout=DATABASE_TIMEOUT_SECONDS,
            server_settings={"application_name": CHANNEL},
        )
        try:
            disconnected = asyncio.Event()
            connection.add_termination_listener(lambda _connection: disconnected.set())
            await connection.add_listener(CHANNEL, self.handle_notification)
            self.listening.set()
            while not disconnected.is_set():
                # Only traffic reveals a connection that the network dropped silently.
                await connection.execute("SELECT 1")
                with contextlib.suppress(TimeoutError):
                    await asyncio.wait_for(disconnected.wait(), PROBE_INTERVAL_SECONDS)
        finally:
            connection.terminate()

    def handle_notification(
        self, _connection: object, _process_id: int, _channel: str, payload: str
    ) -> None:
        if self.subscribers:
            self.publish_event(EVENT_ADAPTER.validate_json(payload))

    def publish_event(self, event: LiveEvent | None) -> None:
        for subscriber in self.subscribers:
            subscriber.receive_event(event)
