"""The recipients of deliveries. Each stores a message first and confirms it afterwards."""

import asyncio
from abc import ABC, abstractmethod
from contextlib import closing, suppress
from dataclasses import dataclass
from email import message_from_bytes

from faults.runtime import LOOPBACK


@dataclass(frozen=True)
class Receipt:
    idempotency_key: str
    body: bytes


class Sink(ABC):
    server: asyncio.Server

    def __init__(self, port: int) -> None:
        self.port = port
        self.receipts: list[Receipt] = []
        # While this is clear, a sender waits for the confirmation of a stored message.
        self.confirming = asyncio.Event()
        self.confirming.set()

    async def start(self) -> None:
        self.server = await asyncio.start_server(self.handle_connection, LOOPBACK, self.port)

    def stop(self) -> None:
        self.server.close()

    async def handle_connection(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        # The sender may be killed at any point.
        with closing(writer), suppress(ConnectionError, asyncio.IncompleteReadError):
            await self.receive_message(reader, writer)

    async def store_receipt(self, receipt: Receipt) -> None:
        self.receipts.append(receipt)
        await self.confirming.wait()

    @abstractmethod
    async def receive_message(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None: ...


class HttpSink(Sink):
    async def receive_message(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        await reader.readuntil(b"\r\n")
        headers = message_from_bytes(await reader.readuntil(b"\r\n\r\n"))
        body = await reader.readexactly(int(headers["Content-Length"]))
        await self.store_receipt(Receipt(headers["Idempotency-Key"], body))
        writer.write(b"HTTP/1.1 204 No Content\r\nConnection: close\r\n\r\n")


class SmtpSink(Sink):
    async def receive_message(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        writer.write(b"220 ready\r\n")
        while not (command := (await reader.readuntil(b"\r\n")).upper()).startswith(b"QUIT"):
            if command.startswith(b"DATA"):
                writer.write(b"354 continue\r\n")
                body = await reader.readuntil(b"\r\n.\r\n")
                delivery_id, _ = message_from_bytes(body)["Message-ID"].strip(" <").split("@")
                await self.store_receipt(Receipt(delivery_id, body))
            writer.write(b"250 ok\r\n")
        writer.write(b"221 closing\r\n")
