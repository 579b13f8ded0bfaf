"""An SMTP server that appends accepted messages to a file."""

import asyncio
import json
import sys
import time
from dataclasses import asdict
from email.parser import BytesHeaderParser
from pathlib import Path
from typing import Any

from aiosmtpd.smtp import SMTP

from harness.inbox import ReceivedMessage

EXCERPT_BYTES = 2000


class InboxWriter:
    def __init__(self, path: Path) -> None:
        self.path = path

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


async def serve_smtp(port: int, path: Path) -> None:
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(InboxWriter(path), hostname="localhost"), "127.0.0.1", port
    )
    print(f"Listening on port {port}", flush=True)
    await server.serve_forever()


if __name__ == "__main__":
    asyncio.run(serve_smtp(int(sys.argv[1]), Path(sys.argv[2])))
