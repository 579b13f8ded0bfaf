"""Latencies in milliseconds, measured against a running stack."""

import csv
import io
import json
import subprocess
import time
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import partial
from uuid import uuid4

from django.core.mail import get_connection, send_mail
from PIL import Image

from harness.client import ALERT_BODY, Client, build_alert, build_recipients
from harness.inbox import ReceivedMessage
from harness.processes import wait_until
from harness.stack import Stack

SMTP_BACKEND = "django.core.mail.backends.smtp.EmailBackend"


@dataclass(frozen=True)
class BurstResult:
    latencies_ms: list[float]
    error_count: int


def _measure_acceptance_delay(stack: Stack, subject: str, started_at: float) -> float:
    def find_message() -> ReceivedMessage | None:
        messages = reversed(stack.inbox.read_messages())
        return next((message for message in messages if message.subject == subject), None)

    message = wait_until(find_message, interval_seconds=0.02)
    assert message is not None
    return (message.accepted_at - started_at) * 1000


def measure_relay(stack: Stack, client: Client) -> float:
    """From the start of POST /mail to the SMTP server's acceptance."""
    subject, started_at = str(uuid4()), time.time()
    client.send_request("POST", "/mail", json=build_alert(build_recipients(1), subject))
    return _measure_acceptance_delay(stack, subject, started_at)


def measure_send_mail(stack: Stack) -> float:
    subject, started_at = str(uuid4()), time.time()
    connection = get_connection(SMTP_BACKEND, host="127.0.0.1", port=stack.smtp_port)
    send_mail(subject, ALERT_BODY, None, build_recipients(1), connection=connection)
    return _measure_acceptance_delay(stack, subject, started_at)


def measure_relay_behind_photos(stack: Stack, client: Client, photo_count: int) -> list[float]:
    """Sends alerts one after another for as long as the photo worker has a backlog."""
    photo = io.BytesIO()
    Image.effect_noise((1600, 1200), 6).convert("RGB").save(photo, "JPEG", quality=85)
    form = {"data": {"to": build_recipients(1)}, "files": {"image": photo.getvalue()}}
    post_photo = partial(client.send_request, "POST", "/mail/photo", None, **form)
    with stack.interrupt_service("photos"), ThreadPoolExecutor(4) as pool:
        list(pool.map(lambda _: post_photo(), range(photo_count)))

    queued_photo_condition = "queue = 'photos' AND state = 'queued'"
    wait_until(lambda: stack.count_deliveries(queued_photo_condition) < photo_count)
    latencies_ms = []
    while stack.count_deliveries(queued_photo_condition) > 0:
        latencies_ms.append(measure_relay(stack, client))
    return latencies_ms


def measure_burst(clients: list[Client], path: str, request_count: int) -> BurstResult:
    """Runs one `hey` process per client, since each has its own token."""
    alert = json.dumps(build_alert(build_recipients(5)))
    command = ["hey", "-c=1", f"-n={request_count // len(clients)}", "-o=csv", "-m=POST"]
    command += ["-T=application/json", f"-d={alert}"]
    processes = [
        subprocess.Popen(
            [*command, f"-H=Authorization: {client.authorization}", client.url + path],
            stdout=subprocess.PIPE,
            text=True,
        )
        for client in clients
    ]
    outputs = [process.communicate()[0] for process in processes]
    rows = [row for output in outputs for row in csv.DictReader(io.StringIO(output))]
    # hey prints no row for a request that got no response.
    accepted_count = sum(row["status-code"] == "202" for row in rows)
    latencies_ms = [float(row["response-time"]) * 1000 for row in rows]
    return BurstResult(latencies_ms, request_count - accepted_count)


def count_queries(client: Client, path: str, recipient_count: int) -> int:
    alert = build_alert(build_recipients(recipient_count))
    response = client.send_request("POST", path, {"X-Count-Queries": "1"}, json=alert)
    return int(response.headers["X-Query-Count"])


def measure_memory_mib(stack: Stack, service_name: str) -> float:
    """Resident memory of the service's largest process."""
    process = stack.services[service_name].process
    assert process is not None
    table = subprocess.check_output(["ps", "-A", "-o", "pgid=,rss="], text=True)
    rows = [line.split() for line in table.splitlines()]
    return max(int(rss_kib) for group_id, rss_kib in rows if int(group_id) == process.pid) / 1024
