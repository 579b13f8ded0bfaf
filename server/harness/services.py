"""The commands of docs/deployment.md, with a Redis and an SMTP server for them."""

import shlex
import sys
from dataclasses import dataclass
from pathlib import Path

from harness.processes import Service

ALERT_WORKER_CONCURRENCY = 4
PHOTO_WORKER_CONCURRENCY = 2


@dataclass(frozen=True)
class Ports:
    web: int
    smtp: int
    redis: int


def _build_worker_command(queue: str, concurrency: int) -> str:
    return (
        f"celery --app config worker --queues {queue} --concurrency {concurrency}"
        f" --without-gossip --without-mingle --hostname {queue}@%h"
    )


def build_services(
    ports: Ports,
    *,
    environment: dict[str, str],
    directory: Path,
    inbox_path: Path,
    web_process_count: int,
) -> dict[str, Service]:
    """Logs and the scheduler's state go into `directory`."""
    python = f"{shlex.quote(sys.executable)} -m"
    schedule_path = shlex.quote(str(directory / "schedule"))
    commands_and_ready_texts = {
        "redis": (
            f"redis-server --bind 127.0.0.1 --port {ports.redis} --save ''",
            "Ready to accept connections",
        ),
        "smtp": (
            f"{python} harness.smtp_server {ports.smtp} {shlex.quote(str(inbox_path))}",
            "Listening on",
        ),
        "web": (
            f"{python} gunicorn --bind 127.0.0.1:{ports.web} --workers {web_process_count}",
            "Booting worker",
        ),
        "alerts": (
            f"{python} {_build_worker_command('alerts', ALERT_WORKER_CONCURRENCY)}",
            "[queues]",
        ),
        "photos": (
            f"{python} {_build_worker_command('photos', PHOTO_WORKER_CONCURRENCY)}",
            "[queues]",
        ),
        "scheduler": (
            f"{python} celery --app config beat --schedule {schedule_path}",
            "is starting",
        ),
    }
    return {
        name: Service(shlex.split(command), environment, directory / f"{name}.log", ready_text)
        for name, (command, ready_text) in commands_and_ready_texts.items()
    }
