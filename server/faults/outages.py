"""The runs that inject a fault while nurses write."""

import asyncio
import signal
import time
from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager

from faults import invariants
from faults.clients import LiveClient, Writer
from faults.runtime import Report, wait_until
from faults.stack import Stack
from faults.workload import DOSES_PER_PATIENT, PATIENT_COUNT, prepare_writes

DATABASE_DOWNTIME_SECONDS = 2
TWICE_FAILED_TOPICS = """
    SELECT DISTINCT topic FROM delivery WHERE status = 'failed' AND attempt_count >= 2
"""
REMOVE_TOMORROW = """
    DELETE FROM administration
    WHERE scheduled_date = (SELECT max(generated_through) FROM patient);
    UPDATE patient SET generated_through = generated_through - 1;
"""
BLOCKED_PATIENT_QUERIES = (
    "SELECT pid FROM pg_locks WHERE relation = 'patient'::regclass AND NOT granted"
)
PATIENTS_WITHOUT_TOMORROW = """
    SELECT id FROM patient
    WHERE generated_through <= (SELECT min(scheduled_date) FROM administration)
"""
DOSE_COUNTS_BY_DAY = "SELECT count(*) FROM administration GROUP BY scheduled_date"


@asynccontextmanager
async def run_workload(
    stack: Stack,
    report: Report,
    *,
    allowed_failures: Collection[str] = (),
    allowed_close_codes: Collection[int] = (),
    allows_repeats: bool = False,
) -> AsyncIterator[Writer]:
    """Send the writes while the block injects its fault, then check the invariants."""
    writer = Writer(stack, await prepare_writes(stack))
    live_client = LiveClient(stack)
    async with asyncio.TaskGroup() as tasks:
        listening = tasks.create_task(live_client.listen_forever())
        await wait_until("the first socket", lambda: live_client.is_ready)
        writing = tasks.create_task(writer.send_all())
        yield writer
        recovery_start = time.monotonic()
        await writing
        repeat_count = await invariants.check_deliveries(stack, writer.writes, report)
        report.figures["seconds to catch up"] = round(time.monotonic() - recovery_start, 1)
        await invariants.check_writes(stack, writer, report)
        await invariants.check_live_updates(stack, live_client, report)
        listening.cancel()
    # Equality also proves that the fault hit the writes and the socket.
    report.check_equal("outcomes", set(writer.outcomes), {"acknowledged", *allowed_failures})
    report.check_equal("close codes", set(live_client.close_codes), set(allowed_close_codes))
    if not allows_repeats:
        report.check_equal("repeated deliveries", repeat_count, 0)


async def kill_api(stack: Stack, report: Report) -> None:
    api, _ = await asyncio.gather(stack.start_api(), stack.start_worker())
    unacknowledged_count = 0
    async with run_workload(
        stack, report, allowed_failures=["no answer"], allowed_close_codes=[1006]
    ) as writer:
        for fraction in (0.15, 0.3, 0.45, 0.6, 0.75):
            await writer.wait_for_progress(fraction)
            await api.stop(signal.SIGKILL)
            stored_ids = await invariants.list_stored_ids(stack, writer.writes)
            unacknowledged_count += len(set(stored_ids) - writer.acknowledged_ids)
            api = await stack.start_api()
    report.figures["writes stored but unanswered at a kill"] = unacknowledged_count


async def kill_worker(stack: Stack, report: Report) -> None:
    _, worker = await asyncio.gather(stack.start_api(), stack.start_worker())
    sinks = stack.sinks.values()
    async with run_workload(stack, report, allows_repeats=True):
        for sink in sinks:
            sink.confirming.clear()
        await wait_until("a delivery to each sink", lambda: all(sink.receipts for sink in sinks))
        await worker.stop(signal.SIGKILL)
        for sink in sinks:
            sink.confirming.set()
        await stack.start_worker()


async def stop_gracefully(stack: Stack, report: Report) -> None:
    api, worker = await asyncio.gather(stack.start_api(), stack.start_worker())
    sink = stack.sinks["anticoagulation"]
    async with run_workload(
        stack, report, allowed_failures=["no answer"], allowed_close_codes=[1012]
    ) as writer:
        sink.confirming.clear()
        await writer.wait_for_progress(0.1)
        await wait_until("a delivery in progress", lambda: bool(sink.receipts))
        worker.process.terminate()
        await api.stop(signal.SIGTERM)
        sink.confirming.set()
        report.check_equal("the worker's exit status", await worker.process.wait(), 0)
        stored_ids = await invariants.list_stored_ids(stack, writer.writes)
        report.check_equal("unanswered writes", set(stored_ids) - writer.acknowledged_ids, set())
        await asyncio.gather(stack.start_api(), stack.start_worker())


async def restart_postgres(stack: Stack, report: Report) -> None:
    await asyncio.gather(stack.start_api(), stack.start_worker())
    async with run_workload(
        stack,
        report,
        allowed_failures=["503 database_unavailable"],
        allowed_close_codes=[1013],
    ) as writer:
        for index, fraction in enumerate((0.2, 0.4, 0.6, 0.8)):
            await writer.wait_for_progress(fraction)
            await stack.cluster.stop("immediate" if index % 2 else "fast")
            await asyncio.sleep(DATABASE_DOWNTIME_SECONDS)
            report.check_equal("GET /health", (await stack.client.get("/health")).status_code, 503)
            await stack.cluster.start()


async def stop_recipients(stack: Stack, report: Report) -> None:
    await asyncio.gather(stack.start_api(), stack.start_worker())
    stopped_sinks = [stack.sinks["anticoagulation"], stack.sinks["smtp"]]
    for sink in stopped_sinks:
        sink.stop()

    async def has_retried() -> bool:
        return {"inr", "mail"} <= set(await stack.cluster.fetch_column(TWICE_FAILED_TOPICS))

    async with run_workload(stack, report):
        await wait_until(
            "the pharmacy's messages during the outage",
            lambda: len(stack.sinks["pharmacy"].receipts) >= PATIENT_COUNT,
        )
        await wait_until("failed retries", has_retried)
        for sink in stopped_sinks:
            await sink.start()
    report.figures["failed attempts"] = sum(
        process.count_log_events("delivery_failed") for process in stack.processes
    )


async def run_two_workers(stack: Stack, report: Report) -> None:
    async def are_both_blocked() -> bool:
        return len(await stack.cluster.fetch_column(BLOCKED_PATIENT_QUERIES)) >= 2

    await stack.start_api()
    async with run_workload(stack, report) as writer:
        await writer.wait_for_progress(1)
        async with stack.cluster.connect() as connection, connection.transaction():
            # The state just after midnight. The lock makes both workers start on it together.
            await connection.execute(f"LOCK TABLE patient IN EXCLUSIVE MODE; {REMOVE_TOMORROW}")
            workers = await asyncio.gather(stack.start_worker(), stack.start_worker())
            await wait_until("both workers to wait for the lock", are_both_blocked)

    async def is_generation_complete() -> bool:
        return not await stack.cluster.fetch_column(PATIENTS_WITHOUT_TOMORROW)

    # The job leaves a patient who is locked by a delivery to its next run, a minute later.
    await wait_until("tomorrow's doses", is_generation_complete)
    dose_counts = await stack.cluster.fetch_column(DOSE_COUNTS_BY_DAY)
    sent_counts = [worker.count_log_events("delivery_sent") for worker in workers]
    report.figures |= {"doses by day": dose_counts, "deliveries by worker": sent_counts}
    report.check_equal("doses by day", dose_counts, [PATIENT_COUNT * DOSES_PER_PATIENT] * 2)
    report.check_equal("workers that sent nothing", sent_counts.count(0), 0)
    # A second insert of a dose would break a unique constraint and fail the job.
    failed_job_count = sum(worker.count_log_events("job_failed") for worker in workers)
    report.check_equal("failed jobs", failed_job_count, 0)
