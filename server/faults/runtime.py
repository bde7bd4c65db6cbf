"""What every run shares: ports, commands, waiting and its report."""

import asyncio
import socket
from collections.abc import Awaitable, Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass, field
from pathlib import Path

LOOPBACK = "127.0.0.1"
# Longer than a delivery's lease plus its backoff.
WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.02


@dataclass
class Report:
    figures: dict[str, object] = field(default_factory=dict)
    violations: list[str] = field(default_factory=list)

    def check_equal(self, description: str, actual: object, expected: object) -> None:
        if actual != expected:
            self.violations.append(f"{description}: expected {expected}, got {actual}")


@contextmanager
def reserve_port() -> Iterator[int]:
    """Keep a port bound, so that no other program is given it while its server is down."""
    with socket.socket() as reservation:
        reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        reservation.bind((LOOPBACK, 0))
        yield reservation.getsockname()[1]


async def wait_until(description: str, condition: Callable[[], bool | Awaitable[bool]]) -> None:
    try:
        async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
            while True:
                result = condition()
                if result if isinstance(result, bool) else await result:
                    return
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
    except TimeoutError:
        raise TimeoutError(f"waited {WAIT_TIMEOUT_SECONDS} s for {description}") from None


async def run_command(
    *arguments: str | Path, directory: Path, environment: Mapping[str, str] | None = None
) -> None:
    process = await asyncio.create_subprocess_exec(
        *arguments,
        cwd=directory,
        env=environment,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    output, _ = await process.communicate()
    if process.returncode != 0:
        raise RuntimeError(f"{arguments} exited with {process.returncode}: {output.decode()}")
