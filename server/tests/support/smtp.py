"""A loopback SMTP server that keeps what it receives."""

import asyncio
import base64
from contextlib import asynccontextmanager, closing, suppress
from email import message_from_bytes, policy

USERNAME = "roundwell"
PASSWORD = "smtp-password"
LOGIN = base64.b64encode(f"\0{USERNAME}\0{PASSWORD}".encode())


@asynccontextmanager
async def serve_smtp(tls_context=None):
    """Yield the settings that reach the server, and the list of received messages.

    With `tls_context`, the server takes mail only after STARTTLS and a login.
    """
    messages = []

    async def answer_commands(reader, writer):
        is_authorized = tls_context is None
        writer.write(b"220 ready\r\n")
        while line := await reader.readline():
            is_encrypted = writer.get_extra_info("ssl_object") is not None
            match line.split()[0].upper():
                case b"EHLO" if tls_context:
                    extension = b"AUTH PLAIN" if is_encrypted else b"STARTTLS"
                    writer.write(b"250-ok\r\n250 " + extension + b"\r\n")
                case b"STARTTLS":
                    writer.write(b"220 continue\r\n")
                    await writer.start_tls(tls_context)
                case b"AUTH":
                    is_authorized = is_encrypted and line.split()[-1] == LOGIN
                    writer.write(b"235 ok\r\n" if is_authorized else b"535 refused\r\n")
                case b"MAIL" if not is_authorized:
                    writer.write(b"530 log in first\r\n")
                case b"DATA":
                    writer.write(b"354 continue\r\n")
                    data = await reader.readuntil(b"\r\n.\r\n")
                    messages.append(message_from_bytes(data[:-3], policy=policy.default))
                    writer.write(b"250 ok\r\n")
                case b"QUIT":
                    writer.write(b"221 closing\r\n")
                case _:
                    writer.write(b"250 ok\r\n")

    async def handle_connection(reader, writer):
        # A client that distrusts the certificate breaks off the handshake.
        with closing(writer), suppress(OSError):
            await answer_commands(reader, writer)

    async with await asyncio.start_server(handle_connection, "127.0.0.1", 0) as server:
        port = server.sockets[0].getsockname()[1]
        yield {"smtp_host": "127.0.0.1", "smtp_port": port, "smtp_security": "none"}, messages
