import re
from dataclasses import dataclass
from typing import Any

import requests

from harness.stack import Stack

REQUEST_TIMEOUT_SECONDS = 60
ALERT_BODY = "I need help.\nLast known location: https://maps.google.com/?q=48.85837,2.29448"


@dataclass(frozen=True)
class Client:
    url: str
    authorization: str = ""

    def send_request(
        self, method: str, path: str, headers: dict[str, str] | None = None, **kwargs: Any
    ) -> requests.Response:
        """Raises HTTPError for a 4xx or 5xx."""
        response = requests.request(
            method,
            self.url + path,
            headers={"Authorization": self.authorization, **(headers or {})},
            timeout=REQUEST_TIMEOUT_SECONDS,
            **kwargs,
        )
        response.raise_for_status()
        return response


def sign_in(stack: Stack, email: str) -> Client:
    anonymous_client = Client(stack.url)
    anonymous_client.send_request("POST", "/auth/code", json={"email": email})
    excerpt = stack.inbox.find_messages(email)[-1].excerpt
    code = re.findall(r"^(\d{6})\r?$", excerpt, re.MULTILINE)[0]
    response = anonymous_client.send_request(
        "POST", "/auth/verify", json={"email": email, "code": code}
    )
    return Client(stack.url, f"Bearer {response.json()['token']}")


def build_recipients(count: int) -> list[str]:
    return [f"contact{index}@example.com" for index in range(count)]


def build_alert(recipients: list[str], subject: str = "Emergency alert") -> dict[str, Any]:
    return {"alertId": "alert", "to": recipients, "subject": subject, "body": ALERT_BODY}
