"""Sends alerts while killing each service in turn, then compares the inbox with the requests."""

import argparse
import random
import sys
import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from dataclasses import asdict, dataclass
from uuid import uuid4

import requests

from harness.client import Client, build_alert, build_recipients, sign_in
from harness.processes import wait_until
from harness.services import ALERT_WORKER_CONCURRENCY
from harness.stack import Stack, start_stack

FAULT_TARGETS = ["alerts", "redis", "smtp", "web"]
RECIPIENTS = build_recipients(5)
CLIENT_THREAD_COUNT = 4
OUTAGE_SECONDS = 1
# Longer than the three retry delays and a lease together.
DRAIN_TIMEOUT_SECONDS = 1000


@dataclass(frozen=True)
class FaultReport:
    kill_count: int
    expected_count: int
    lost_count: int
    # Deliveries whose state in the database is not `sent`.
    misreported_count: int
    duplicate_count: int
    # One per worker process for each kill that can fall between acceptance and its record.
    max_duplicate_count: int
    # Attempts that ended with their worker, and attempts that SMTP refused.
    interrupted_attempt_count: int
    failed_attempt_count: int


def _submit_alert(client: Client, key: str) -> None:
    """Repeat with the same key after a connection failure, as the app does."""

    def try_submission() -> bool:
        try:
            alert = build_alert(RECIPIENTS, subject=key)
            client.send_request("POST", "/mail", {"Idempotency-Key": key}, json=alert)
        except (requests.ConnectionError, requests.exceptions.ChunkedEncodingError):
            return False
        return True

    wait_until(try_submission)


def _submit_during_fault(stack: Stack, clients: list[Client], keys: list[str], target: str) -> None:
    with ThreadPoolExecutor(CLIENT_THREAD_COUNT) as pool:
        futures = [pool.submit(_submit_alert, *pair) for pair in zip(clients, keys, strict=True)]
        futures[len(futures) // 3].result()
        with stack.interrupt_service(target):
            time.sleep(OUTAGE_SECONDS)
        for future in futures:
            future.result()


def inject_faults(
    stack: Stack, *, alert_count: int, account_count: int, round_count: int, seed: int
) -> FaultReport:
    """Each round kills every target once, in an order drawn from `seed`."""
    generator = random.Random(seed)
    accounts = [sign_in(stack, f"sender{index}@example.com") for index in range(account_count)]
    targets = [
        target
        for _ in range(round_count)
        for target in generator.sample(FAULT_TARGETS, len(FAULT_TARGETS))
    ]
    keys = [str(uuid4()) for _ in range(alert_count)]
    for index, target in enumerate(targets):
        batch = keys[index :: len(targets)]
        _submit_during_fault(stack, generator.choices(accounts, k=len(batch)), batch, target)
    stack.wait_until_drained(DRAIN_TIMEOUT_SECONDS)

    messages = stack.inbox.read_messages()
    received_counts = Counter((message.subject, message.recipient) for message in messages)
    copy_counts = [received_counts[key, recipient] for key in keys for recipient in RECIPIENTS]
    interrupted_count, failed_count = stack.database.execute(
        "SELECT sum(attempt_count - failure_count - 1), sum(failure_count) FROM relay_delivery"
    ).fetchall()[0]
    ambiguous_kill_count = targets.count("alerts") + targets.count("smtp")
    return FaultReport(
        kill_count=len(targets),
        expected_count=len(copy_counts),
        lost_count=copy_counts.count(0),
        misreported_count=stack.count_deliveries("state <> 'sent'"),
        duplicate_count=sum(count - 1 for count in copy_counts if count > 1),
        max_duplicate_count=ambiguous_kill_count * ALERT_WORKER_CONCURRENCY,
        interrupted_attempt_count=interrupted_count,
        failed_attempt_count=failed_count,
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--seed", type=int, default=1)
    seed = parser.parse_args().seed
    with start_stack(short_delays=False) as stack:
        report = inject_faults(stack, alert_count=1000, account_count=50, round_count=5, seed=seed)
    for name, value in asdict(report).items():
        print(f"{name}: {value}")
    has_excess_duplicates = report.duplicate_count > report.max_duplicate_count
    if report.lost_count or report.misreported_count or has_excess_duplicates:
        sys.exit("A mail was lost, misreported or duplicated without cause")


if __name__ == "__main__":
    main()
