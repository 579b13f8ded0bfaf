import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]

T = TypeVar("T")


def wait_until(
    get_value: Callable[[], T], timeout_seconds: float = 90, interval_seconds: float = 0.05
) -> T:
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_value.__qualname__} stayed false for {timeout_seconds} s")
        time.sleep(interval_seconds)
    return value


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


@dataclass
class Service:
    """A process group that the harness owns."""

    command: list[str]
    environment: dict[str, str]
    log_path: Path
    ready_text: str
    process: subprocess.Popen[bytes] | None = None
    _log_offset: int = 0

    def start(self) -> None:
        with self.log_path.open("ab") as log:
            self._log_offset = log.tell()
            self.process = subprocess.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log,
                stderr=log,
                start_new_session=True,
            )

    def wait_until_ready(self) -> None:
        wait_until(self._is_ready)

    def _is_ready(self) -> bool:
        output = self.log_path.read_bytes()[self._log_offset :].decode(errors="replace")
        if self.process is None or self.process.poll() is not None:
            raise RuntimeError(f"{self.command} is not running:\n{output}")
        return self.ready_text in output

    def kill(self) -> None:
        if self.process is not None:
            with suppress(ProcessLookupError):  # The whole group has already exited.
                os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()
            self.process = None
