import logging
import ssl

from core.smtp import SharedTlsContextBackend
from harness.client import build_recipients
from tests.support import MAP_URL, deliver_mail, get_states, post_mail


def test_consecutive_messages_share_a_connection(client, smtp):
    post_mail(client, to=build_recipients(3))

    deliver_mail()

    assert list(smtp.message_count_by_connection.values()) == [3]


def test_message_limit_per_connection_delays_no_message(client, smtp):
    smtp.max_messages_per_connection = 2
    post_mail(client, to=build_recipients(3))

    deliver_mail()

    assert list(smtp.message_count_by_connection.values()) == [2, 1]


def test_message_after_an_error_uses_a_new_connection(client, smtp):
    smtp.recipient_replies["contact1@example.com"] = "421 Closing the connection"
    post_mail(client, to=build_recipients(3))

    deliver_mail()

    assert list(smtp.message_count_by_connection.values()) == [1, 1]


def test_failed_quit_does_not_requeue_an_accepted_message(client, smtp):
    # smtplib raises SMTPResponseException for a reply line of over 8,192 bytes.
    smtp.quit_reply = "221 " + "x" * 9000
    post_mail(client)

    deliver_mail()

    assert get_states(client) == [("sent", None)]


def test_log_omits_an_smtp_reply_that_quotes_the_message(client, smtp, caplog):
    caplog.set_level(logging.DEBUG, "relay")
    smtp.data_reply = f"554 Refused link {MAP_URL}"
    post_mail(client, body=MAP_URL)

    deliver_mail()

    assert "reply code 554" in caplog.text
    assert "48.85837" not in caplog.text


def test_sessions_share_a_tls_context():
    assert SharedTlsContextBackend().ssl_context is SharedTlsContextBackend().ssl_context


def test_tls_context_verifies_the_server():
    context = SharedTlsContextBackend().ssl_context

    assert (context.verify_mode, context.check_hostname) == (ssl.CERT_REQUIRED, True)
