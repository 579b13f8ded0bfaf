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
from harness.services import Ports, build_services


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
        ports = Ports(web=find_free_port(), smtp=find_free_port(), redis=find_free_port())
        inbox = Inbox(directory / "inbox.jsonl")
        environment = os.environ | {
            "DJANGO_SETTINGS_MODULE": "harness.settings",
            "HARNESS_SHORT_DELAYS": str(short_delays),
            "SECRET_KEY": secrets.token_urlsafe(50),
            "PUBLIC_URL": f"https://127.0.0.1:{ports.web}",
            "TRUSTED_PROXY_COUNT": "0",
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://127.0.0.1:{ports.redis}/0",
            "EMAIL_URL": f"smtp://127.0.0.1:{ports.smtp}",
            "EMAIL_FROM_ADDRESS": "alerts@wayflare.example",
            "PHOTO_DIRECTORY": str(directory / "photos"),
            "GEOIP_DATABASE_PATH": str(directory / "absent.mmdb"),
            "SIGN_IN_REQUESTS_PER_IP_PER_HOUR": "100000",
            "PYTHONUNBUFFERED": "1",
        }
        migrate_command = [sys.executable, "manage.py", "migrate", "--verbosity=0"]
        subprocess.run(migrate_command, cwd=SERVER_DIRECTORY, env=environment, check=True)

        services = build_services(
            ports,
            environment=environment,
            directory=directory,
            inbox_path=inbox.path,
            web_process_count=web_process_count,
        )
        for service in services.values():
            cleanup.callback(service.kill)
            service.start()
        for service in services.values():
            service.wait_until_ready()

        database = cleanup.enter_context(psycopg.connect(database_url, autocommit=True))
        yield Stack(f"http://127.0.0.1:{ports.web}", ports.smtp, inbox, services, database)
