"""An aiosmtpd handler that appends accepted messages to a file, and that file's reader."""

import json
import time
from argparse import ArgumentParser
from dataclasses import asdict, dataclass
from email.parser import BytesHeaderParser
from pathlib import Path
from typing import Any, Self

EXCERPT_BYTES = 2000


@dataclass(frozen=True)
class ReceivedMessage:
    accepted_at: float
    recipient: str
    subject: str
    excerpt: str


class InboxWriter:
    def __init__(self, path: Path) -> None:
        self.path = path

    @classmethod
    def from_cli(cls, parser: ArgumentParser, path: str) -> Self:
        return cls(Path(path))

    async def handle_DATA(self, server: Any, session: Any, envelope: Any) -> str:
        excerpt = envelope.content[:EXCERPT_BYTES]
        message = ReceivedMessage(
            accepted_at=time.time(),
            recipient=envelope.rcpt_tos[0],
            subject=str(BytesHeaderParser().parsebytes(excerpt)["Subject"]),
            excerpt=excerpt.decode(errors="replace"),
        )
        with self.path.open("a") as file:
            file.write(json.dumps(asdict(message)) + "\n")
        return "250 OK"


class Inbox:
    def __init__(self, path: Path) -> None:
        path.touch()
        self.path = path
        self._messages: list[ReceivedMessage] = []
        self._offset = 0

    def read_messages(self) -> list[ReceivedMessage]:
        with self.path.open("rb") as file:
            file.seek(self._offset)
            for line in file:
                if not line.endswith(b"\n"):  # Still being written.
                    break
                self._offset += len(line)
                self._messages.append(ReceivedMessage(**json.loads(line)))
        return self._messages

    def find_messages(self, recipient: str) -> list[ReceivedMessage]:
        return [message for message in self.read_messages() if message.recipient == recipient]
