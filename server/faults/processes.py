"""A production API or worker process, with its output in a file."""

import asyncio
import json
import re
import signal
import sys
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

import psutil

from faults.runtime import wait_until

SERVER_DIRECTORY = Path(__file__).parents[1]


@dataclass(frozen=True)
class ServerProcess:
    process: asyncio.subprocess.Process
    log_path: Path

    def count_log_events(self, event: str) -> int:
        return self.log_path.read_text().count(f'"event": {json.dumps(event)}')

    async def wait_for_log(self, text: str) -> None:
        def is_logged() -> bool:
            if self.process.returncode is not None:
                raise RuntimeError(f"the process exited before it was ready; see {self.log_path}")
            return text in self.log_path.read_text()

        await wait_until(f"{text!r} in {self.log_path}", is_logged)

    async def stop(self, signal_number: signal.Signals = signal.SIGKILL) -> None:
        if self.process.returncode is None:
            self.process.send_signal(signal_number)
        await self.process.wait()

    def read_cpu_seconds(self) -> float:
        times = psutil.Process(self.process.pid).cpu_times()
        return float(times.user + times.system)

    def read_peak_megabytes(self) -> int:
        status = Path(f"/proc/{self.process.pid}/status").read_text()
        [kilobytes] = re.findall(r"VmHWM:\s+(\d+)", status)
        return int(kilobytes) // 1024


async def start_process(
    *arguments: str, environment: Mapping[str, str], log_path: Path
) -> ServerProcess:
    with log_path.open("wb") as log_file:
        process = await asyncio.create_subprocess_exec(
            sys.executable,
            "-m",
            *arguments,
            cwd=SERVER_DIRECTORY,
            env=environment,
            stdout=log_file,
            stderr=log_file,
        )
    return ServerProcess(process, log_path)
