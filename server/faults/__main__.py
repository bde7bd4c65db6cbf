"""Usage: python -m faults [RUN ...]. Exits with 1 if a run finds a violation."""

import asyncio
import shutil
import sys
import traceback
from collections.abc import Awaitable, Callable

from faults import limits, outages
from faults.invariants import check_logs
from faults.processes import SERVER_DIRECTORY
from faults.runtime import Report
from faults.stack import Stack, start_stack

RUNS: dict[str, Callable[[Stack, Report], Awaitable[None]]] = {
    "kill-api": outages.kill_api,
    "kill-worker": outages.kill_worker,
    "stop-gracefully": outages.stop_gracefully,
    "restart-postgres": outages.restart_postgres,
    "stop-recipients": outages.stop_recipients,
    "two-workers": outages.run_two_workers,
    "limits": limits.exceed_limits,
}
RUN_TIMEOUT_SECONDS = 300
LOG_DIRECTORY = SERVER_DIRECTORY.parent / ".artifacts" / "faults"


async def execute_run(name: str) -> Report:
    report = Report()
    log_directory = LOG_DIRECTORY / name
    shutil.rmtree(log_directory, ignore_errors=True)
    log_directory.mkdir(parents=True)
    async with start_stack(log_directory) as stack:
        try:
            await asyncio.wait_for(RUNS[name](stack, report), RUN_TIMEOUT_SECONDS)
        except Exception:
            report.violations.append(f"the run did not finish\n{traceback.format_exc()}")
        check_logs(stack, report)
    return report


def main(names: list[str]) -> int:
    if unknown_names := set(names) - set(RUNS):
        sys.exit(f"unknown run {', '.join(unknown_names)}; choose from {', '.join(RUNS)}")
    violation_count = 0
    for name in names or RUNS:
        print(name, flush=True)
        report = asyncio.run(execute_run(name))
        for label, value in report.figures.items():
            print(f"  {label}: {value}")
        for violation in report.violations:
            print(f"  VIOLATION {violation}")
        violation_count += len(report.violations)
    print(f"{violation_count} violations. The logs are in {LOG_DIRECTORY}.")
    return 1 if violation_count else 0


sys.exit(main(sys.argv[1:]))
