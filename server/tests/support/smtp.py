"""A loopback SMTP server, without TLS, that keeps what it receives."""

import asyncio
from contextlib import asynccontextmanager
from email import message_from_bytes, policy


@asynccontextmanager
async def serve_smtp():
    """Yield the settings that reach the server, and the list of received messages."""
    messages = []

    async def handle_connection(reader, writer):
        writer.write(b"220 ready\r\n")
        while command := (await reader.readline()).upper():
            if command.startswith(b"DATA"):
                writer.write(b"354 continue\r\n")
                data = await reader.readuntil(b"\r\n.\r\n")
                messages.append(message_from_bytes(data[:-3], policy=policy.default))
            writer.write(b"221 closing\r\n" if command.startswith(b"QUIT") else b"250 ok\r\n")
        writer.close()

    async with await asyncio.start_server(handle_connection, "127.0.0.1", 0) as server:
        port = server.sockets[0].getsockname()[1]
        yield {"smtp_host": "127.0.0.1", "smtp_port": port, "smtp_security": "none"}, messages
