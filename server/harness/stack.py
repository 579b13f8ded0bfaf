"""The production processes on loopback, with a database, Redis and SMTP server of their own."""

import os
import secrets
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any, LiteralString
from urllib.parse import urlsplit

import psycopg
from psycopg import sql

from harness.inbox import Inbox
from harness.processes import SERVER_DIRECTORY, Service, find_free_port, wait_until

ALERT_WORKER_CONCURRENCY = 4


@dataclass
class Stack:
    url: str
    smtp_port: int
    inbox: Inbox
    services: dict[str, Service]
    database: psycopg.Connection[tuple[Any, ...]]

    def count_deliveries(self, condition: LiteralString) -> int:
        query = sql.SQL("SELECT count(*) FROM relay_delivery WHERE {}").format(sql.SQL(condition))
        return int(self.database.execute(query).fetchall()[0][0])

    def wait_until_drained(self, timeout_seconds: float) -> None:
        condition: LiteralString = "state IN ('queued', 'sending')"
        wait_until(lambda: self.count_deliveries(condition) == 0, timeout_seconds, 0.25)

    @contextmanager
    def interrupt_service(self, name: str) -> Iterator[None]:
        """Keep a service killed with SIGKILL for the duration of the block."""
        service = self.services[name]
        service.kill()
        try:
            yield
        finally:
            service.start()
            service.wait_until_ready()


def _build_database_url(name: str) -> str:
    url = urlsplit(os.environ.get("DATABASE_URL", "postgres:///"))
    return f"postgres://{url.netloc}/{name}?{url.query}"


@contextmanager
def _create_database() -> Iterator[str]:
    name = f"wayflare_harness_{secrets.token_hex(4)}"
    identifier = sql.Identifier(name)
    with psycopg.connect(_build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
        try:
            yield _build_database_url(name)
        finally:
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(identifier))


@contextmanager
def start_stack(*, short_delays: bool, web_process_count: int = 2) -> Iterator[Stack]:
    """`short_delays` shortens the retry delays and the lease, for use in tests."""
    with ExitStack() as cleanup:
        # SIGTERM's default action would skip the cleanup and leave the services running.
        previous_handler = signal.signal(signal.SIGTERM, signal.default_int_handler)
        cleanup.callback(signal.signal, signal.SIGTERM, previous_handler)
        directory = Path(cleanup.enter_context(TemporaryDirectory(prefix="wayflare-harness-")))
        database_url = cleanup.enter_context(_create_database())
        web_port, smtp_port, redis_port = (find_free_port() for _ in range(3))
        inbox = Inbox(directory / "inbox.jsonl")
        environment = os.environ | {
            "DJANGO_SETTINGS_MODULE": "harness.settings",
            "HARNESS_SHORT_DELAYS": str(short_delays),
            "SECRET_KEY": secrets.token_urlsafe(50),
            "PUBLIC_URL": f"https://127.0.0.1:{web_port}",
            "TRUSTED_PROXY_COUNT": "0",
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
            "EMAIL_URL": f"smtp://127.0.0.1:{smtp_port}",
            "EMAIL_FROM_ADDRESS": "alerts@wayflare.example",
            "PHOTO_DIRECTORY": str(directory / "photos"),
            "GEOIP_DATABASE_PATH": str(directory / "absent.mmdb"),
            "SIGN_IN_REQUESTS_PER_IP_PER_HOUR": "100000",
            "WEB_CONCURRENCY": str(web_process_count),
        }
        migrate = [sys.executable, "manage.py", "migrate", "--verbosity=0"]
        subprocess.run(migrate, cwd=SERVER_DIRECTORY, env=environment, check=True)

        python = [sys.executable, "-m"]
        celery = [*python, "celery", "--app=config"]
        worker = [*celery, "worker", "--loglevel=info", "--without-mingle", "--without-gossip"]
        commands_and_ready_texts = {
            "redis": (
                ["redis-server", "--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""],
                "Ready to accept connections",
            ),
            "smtp": ([*python, "harness.inbox", str(smtp_port), str(inbox.path)], "Listening on"),
            "web": ([*python, "gunicorn", f"--bind=127.0.0.1:{web_port}"], "Booting worker"),
            "alerts": (
                [*worker, "-Q", "alerts", "-n", "alerts", "-c", str(ALERT_WORKER_CONCURRENCY)],
                " ready.",
            ),
            "photos": ([*worker, "-Q", "photos", "-n", "photos", "-c", "1"], " ready."),
            "scheduler": (
                [*celery, "beat", "--loglevel=info", f"--schedule={directory / 'schedule'}"],
                "beat: Starting",
            ),
        }
        services = {
            name: Service(command, environment, directory / f"{name}.log", ready_text)
            for name, (command, ready_text) in commands_and_ready_texts.items()
        }
        for service in services.values():
            cleanup.callback(service.kill)
            service.start()
        for service in services.values():
            service.wait_until_ready()

        database = cleanup.enter_context(psycopg.connect(database_url, autocommit=True))
        yield Stack(f"http://127.0.0.1:{web_port}", smtp_port, inbox, services, database)
