"""Drives gunicorn, Redis, Celery workers and an SMTP socket as separate processes."""

import re
import subprocess
import sys
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from harness.client import Client, build_alert, sign_in
from harness.processes import SERVER_DIRECTORY, wait_until
from harness.stack import start_stack
from tests.support import encode_image

SCHEMA_CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_headers_conformance",
    "response_schema_conformance",
]


@pytest.fixture(scope="module")
def stack():
    with start_stack(short_delays=True) as stack:
        yield stack


@pytest.fixture
def sender(stack):
    return sign_in(stack, f"{uuid4()}@example.com")


@pytest.fixture
def recipient():
    return f"{uuid4()}@example.com"


def post_alert(sender, recipient, **fields):
    alert = build_alert([recipient]) | fields
    return sender.send_request("POST", "/mail", json=alert).json()["id"]


def post_photo(sender, recipient):
    form = {"data": {"to": recipient}, "files": {"image": encode_image()}}
    return sender.send_request("POST", "/mail/photo", **form).json()["id"]


def get_state(sender, mail_id):
    return sender.send_request("GET", f"/mail/{mail_id}").json()["recipients"][0]["state"]


def wait_until_sent(sender, mail_id):
    wait_until(lambda: get_state(sender, mail_id) == "sent")


def get_health(stack):
    return Client(stack.url).send_request("GET", "/health").json()


@pytest.mark.parametrize("post_function", [post_alert, post_photo])
def test_mail_reaches_the_smtp_server(stack, sender, recipient, post_function):
    wait_until_sent(sender, post_function(sender, recipient))

    assert len(stack.inbox.find_messages(recipient)) == 1


def test_sweep_sends_scheduled_mail_once_due(stack, sender, recipient):
    send_at = datetime.now(UTC) + timedelta(seconds=2)

    wait_until_sent(sender, post_alert(sender, recipient, sendAt=send_at.isoformat()))

    assert stack.inbox.find_messages(recipient)[0].accepted_at >= send_at.timestamp()


def test_mail_accepted_while_redis_is_down_is_delivered(stack, sender, recipient):
    with stack.interrupt_service("redis"):
        mail_id = post_alert(sender, recipient)

    wait_until_sent(sender, mail_id)

    assert len(stack.inbox.find_messages(recipient)) == 1


def test_workers_and_web_reconnect_to_postgresql(stack, sender, recipient):
    stack.database.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND pid <> pg_backend_pid()"
    )

    wait_until_sent(sender, post_alert(sender, recipient))

    assert len(stack.inbox.find_messages(recipient)) == 1


def test_health_reports_the_broker(stack):
    with stack.interrupt_service("redis"):
        assert get_health(stack) == {"database": "ok", "broker": "unavailable"}

    assert get_health(stack) == {"database": "ok", "broker": "ok"}


def test_stopped_photo_worker_delays_no_code_or_alert(stack, sender, recipient):
    with stack.interrupt_service("photos"):
        photo_id = post_photo(sender, recipient)
        other_sender = sign_in(stack, f"{uuid4()}@example.com")
        wait_until_sent(other_sender, post_alert(other_sender, recipient))

        assert get_state(sender, photo_id) == "queued"


def test_logs_hold_no_code_token_message_or_coordinate(stack, recipient):
    sender = sign_in(stack, "private@example.com")
    with stack.interrupt_service("smtp"):
        mail_id = post_alert(sender, recipient)
        wait_until(lambda: "was not sent" in stack.services["alerts"].log_path.read_text())
    wait_until_sent(sender, mail_id)
    code_mail = stack.inbox.find_messages("private@example.com")[0].excerpt
    code = next(line for line in code_mail.splitlines() if line.isdecimal())

    names = ["web", "alerts", "photos", "scheduler"]
    logs = "".join(stack.services[name].log_path.read_text() for name in names)

    assert "Booting worker" in logs
    assert code not in re.findall(r"\w+", logs)
    assert sender.authorization.split()[1] not in logs
    assert "I need help" not in logs
    assert "48.85837" not in logs


# The two operations that revoke the token run apart, so that the rest stay authenticated.
@pytest.mark.parametrize(
    "selection",
    [
        ["--exclude-operation-id=logOut", "--exclude-operation-id=deleteAccount"],
        ["--include-operation-id=logOut"],
        ["--include-operation-id=deleteAccount"],
    ],
    ids=["others", "logOut", "deleteAccount"],
)
def test_generated_requests_get_only_documented_responses(stack, sender, tmp_path, selection):
    (tmp_path / "schemathesis.toml").write_text(
        # 503 is the documented answer of /geo/ip without its file.
        '[checks.not_a_server_error]\nexpected-statuses = ["2xx", "4xx", "503"]\n'
    )
    command = [sys.executable, "-m", "schemathesis.cli", "run", SERVER_DIRECTORY / "openapi.yaml"]
    options = [
        f"--url={stack.url}",
        f"--header=Authorization: {sender.authorization}",
        f"--checks={','.join(SCHEMA_CHECKS)}",
        "--phases=coverage,fuzzing",
        "--max-examples=25",
        "--seed=1",
        "--suppress-health-check=all",
    ]

    result = subprocess.run(
        [*command, *options, *selection], cwd=tmp_path, capture_output=True, text=True
    )

    assert result.returncode == 0, result.stdout + result.stderr
