"""Reads the messages that harness.smtp_server has accepted."""

import json
from dataclasses import dataclass
from pathlib import Path


@dataclass(frozen=True)
class ReceivedMessage:
    accepted_at: float
    recipient: str
    subject: str
    excerpt: str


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
