"""What must hold after every fault."""

import json
from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from faults.clients import LiveClient, Writer
from faults.runtime import Report, wait_until
from faults.stack import SESSION_SECRET, Stack
from faults.workload import PATIENT_DATA, Write

UNSENT_DELIVERIES = "SELECT id FROM delivery WHERE next_attempt_at IS NOT NULL"
# Signing moves a dose from version 1 to 2, so a repeat that was applied again would show here.
DOSES_SIGNED_ONCE = "SELECT id FROM administration WHERE status = 'given' AND version = 2"


async def list_stored_ids(stack: Stack, writes: Sequence[Write]) -> list[UUID]:
    tables = {write.table for write in writes}
    query = " UNION ALL ".join(f"SELECT id FROM {table}" for table in tables)
    return await stack.cluster.fetch_column(query)


async def check_writes(stack: Stack, writer: Writer, report: Report) -> None:
    stored_ids = await list_stored_ids(stack, writer.writes)
    signature_count = sum(write.table == "administration_event" for write in writer.writes)
    signed_doses = await stack.cluster.fetch_column(DOSES_SIGNED_ONCE)
    report.figures["write attempts"] = dict(writer.outcomes)
    report.figures["rows stored"] = len(stored_ids)
    report.check_equal("acknowledged writes", len(writer.acknowledged_ids), len(writer.writes))
    report.check_equal("lost writes", writer.acknowledged_ids - set(stored_ids), set())
    report.check_equal("rows stored", len(stored_ids), len(writer.writes))
    report.check_equal("doses signed once", len(signed_doses), signature_count)


async def check_deliveries(stack: Stack, writes: Sequence[Write], report: Report) -> int:
    """Return the number of receipts that repeat an earlier one's key and body."""

    async def is_queue_empty() -> bool:
        return not await stack.cluster.fetch_column(UNSENT_DELIVERIES)

    await wait_until("an empty delivery queue", is_queue_empty)
    expected_counts = Counter(name for write in writes for name in write.recipients)
    for name, sink in stack.sinks.items():
        keys = {receipt.idempotency_key for receipt in sink.receipts}
        report.check_equal(f"idempotency keys at {name}", len(keys), expected_counts[name])
        report.check_equal(f"distinct messages at {name}", len(set(sink.receipts)), len(keys))

    receipts = [receipt for sink in stack.sinks.values() for receipt in sink.receipts]
    received_keys = {receipt.idempotency_key for receipt in receipts}
    stored_keys = set(await stack.cluster.fetch_column("SELECT id::text FROM delivery"))
    report.check_equal(
        "keys that are only stored or only received", stored_keys ^ received_keys, set()
    )
    send_statuses = await stack.cluster.fetch_column(
        "SELECT DISTINCT send_status FROM inr_measurement"
    )
    report.check_equal("send statuses that nurses see", send_statuses, ["sent"])
    repeat_count = len(receipts) - len(received_keys)
    report.figures["deliveries"] = f"{len(received_keys)} received, {repeat_count} repeated"
    return repeat_count


async def check_live_updates(stack: Stack, live_client: LiveClient, report: Report) -> None:
    await wait_until("the socket to be ready", lambda: live_client.is_ready)
    async with stack.cluster.connect() as connection:
        revisions = await connection.fetch(
            "UPDATE patient SET revision = revision + 1 RETURNING id::text, revision"
        )
    await wait_until(
        "a live event for each patient",
        lambda: all(live_client.revisions[row["id"]] >= row["revision"] for row in revisions),
    )
    report.figures["socket close codes"] = dict(live_client.close_codes)


def is_json(line: str) -> bool:
    try:
        json.loads(line)
    except ValueError:
        return False
    return True


def check_logs(stack: Stack, report: Report) -> None:
    lines = [line for item in stack.processes for line in item.log_path.read_text().splitlines()]
    all_text = "\n".join([*lines, stack.cluster.log_path.read_text()]).casefold()
    accounts = stack.accounts
    credentials = (accounts.nurse_token, accounts.coordinator_token, accounts.pharmacy_key)
    private_values = (*PATIENT_DATA, *credentials, SESSION_SECRET.get_secret_value())
    logged_values = [value for value in private_values if value.casefold() in all_text]
    report.figures["log lines searched"] = len(lines)
    report.check_equal("patient data and credentials in logs", logged_values, [])
    report.check_equal("log lines that are not JSON", sum(not is_json(line) for line in lines), 0)
    report.check_equal("unhandled exceptions", all_text.count("exception in asgi application"), 0)
