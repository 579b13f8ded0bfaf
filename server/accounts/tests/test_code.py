from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import SignInCode, User
from harness.processes import find_free_port
from tests.support import get_error, get_text, read_code, request_code


def test_code_is_mailed_to_the_address(anonymous_client, smtp):
    response = request_code(anonymous_client)

    assert response.status_code == 204
    assert smtp.messages[0]["To"] == "ana@example.com"


def test_html_part_has_the_code(anonymous_client, smtp):
    request_code(anonymous_client)

    assert read_code(smtp) in get_text(smtp.messages[0], "html")


def test_code_mail_is_in_the_requested_language(anonymous_client, smtp):
    anonymous_client.post(
        "/auth/code", {"email": "ana@example.com", "language": "fr"}, format="json"
    )

    assert smtp.messages[0]["Subject"] == "Votre code de connexion Wayflare"
    assert "une seule fois, pendant 10 minutes" in get_text(smtp.messages[0])


def test_code_is_stored_as_a_digest(anonymous_client, smtp, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda bound: 42)

    request_code(anonymous_client)

    assert read_code(smtp) == "000042"
    assert "000042" not in SignInCode.objects.get().digest


def test_response_does_not_reveal_an_account(anonymous_client, smtp):
    User.objects.create(email="ana@example.com")

    known, unknown = (
        request_code(anonymous_client),
        request_code(anonymous_client, "new@example.com"),
    )

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_stale_token_does_not_prevent_sign_in(anonymous_client, smtp):
    assert request_code(anonymous_client, HTTP_AUTHORIZATION="Bearer stale").status_code == 204


def test_sixth_code_for_an_address_is_refused(anonymous_client, smtp):
    for index in range(5):
        request_code(anonymous_client, REMOTE_ADDR=f"192.0.2.{index}")

    response = request_code(anonymous_client, " ANA@example.com")

    assert get_error(response) == (429, "rate_limited", None)
    assert len(smtp.messages) == 5


def test_refusal_gives_the_seconds_until_the_reset(anonymous_client, smtp):
    responses = [request_code(anonymous_client) for _ in range(6)]

    assert 0 < int(responses[-1]["Retry-After"]) <= 3600


def test_limit_resets_after_an_hour(anonymous_client, smtp, time_machine):
    for _ in range(5):
        request_code(anonymous_client)

    time_machine.move_to(timezone.now() + timedelta(hours=1))

    assert request_code(anonymous_client).status_code == 204


@pytest.mark.parametrize(
    ("first_ip", "second_ip", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
    ],
)
def test_requests_are_limited_per_ip(
    anonymous_client, smtp, settings, first_ip, second_ip, expected_status
):
    settings.SIGN_IN_REQUESTS_PER_IP_PER_HOUR = 1
    request_code(anonymous_client, REMOTE_ADDR=first_ip)

    response = request_code(anonymous_client, "bo@example.com", REMOTE_ADDR=second_ip)

    assert response.status_code == expected_status


def test_untrusted_forwarded_for_does_not_evade_the_ip_limit(anonymous_client, smtp, settings):
    settings.SIGN_IN_REQUESTS_PER_IP_PER_HOUR = 1
    request_code(anonymous_client, HTTP_X_FORWARDED_FOR="192.0.2.1")

    assert request_code(anonymous_client, HTTP_X_FORWARDED_FOR="192.0.2.2").status_code == 429


def test_unreachable_smtp_server_is_reported(anonymous_client, smtp, settings):
    settings.EMAIL_PORT = find_free_port()

    assert get_error(request_code(anonymous_client)) == (503, "mail_unavailable", None)


def test_address_that_smtp_rejects_is_reported(anonymous_client, smtp):
    smtp.recipient_replies["ana@example.com"] = "550 No such user"

    assert get_error(request_code(anonymous_client)) == (400, "rejected", "email")
