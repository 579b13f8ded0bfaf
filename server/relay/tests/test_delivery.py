import socket
from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from harness.client import build_recipients
from harness.processes import find_free_port
from relay.delivery import claim_due_delivery
from relay.models import Delivery
from relay.tasks import send_due_deliveries
from tests.support import (
    deliver_mail,
    get_states,
    post_mail,
    post_photo,
    run_concurrently,
    send_claimed_delivery,
)

SENT, QUEUED = ("sent", None), ("queued", None)
LEASE = timedelta(seconds=120)


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    return time_machine


def test_rejected_recipient_does_not_affect_the_others(client, smtp):
    smtp.recipient_replies["bo@example.com"] = "550 No such user"
    post_mail(client, to=["bo@example.com", "cy@example.com"])

    deliver_mail()

    assert get_states(client) == [("failed", "rejected"), SENT]


def test_rejected_content_fails_at_once(client, smtp):
    smtp.data_reply = "554 Message refused"
    post_mail(client)

    deliver_mail()

    assert get_states(client) == [("failed", "rejected")]


@pytest.mark.parametrize(
    ("attribute", "reply"),
    [
        ("recipient_replies", {"bo@example.com": "450 Mailbox busy"}),
        ("recipient_replies", {"bo@example.com": "530 Authentication required"}),
        ("sender_reply", "553 Sender not allowed"),
        ("data_reply", "451 Try later"),
    ],
)
def test_temporary_or_operator_error_is_queued_again(client, smtp, attribute, reply):
    setattr(smtp, attribute, reply)
    post_mail(client)

    deliver_mail()

    assert (get_states(client), Delivery.objects.get().failure_count) == ([QUEUED], 1)


def test_refused_connection_is_queued_again(client, smtp, settings):
    settings.EMAIL_PORT = find_free_port()
    post_mail(client)

    deliver_mail()

    assert (get_states(client), Delivery.objects.get().failure_count) == ([QUEUED], 1)


def test_unresponsive_server_times_out_and_is_queued_again(client, smtp, settings):
    post_mail(client)

    with socket.create_server(("127.0.0.1", 0)) as server:
        settings.EMAIL_PORT, settings.EMAIL_TIMEOUT = server.getsockname()[1], 0.1
        deliver_mail()

    assert (get_states(client), Delivery.objects.get().failure_count) == ([QUEUED], 1)


def test_retries_follow_30_s_2_min_and_10_min_then_fail(client, smtp, clock):
    smtp.data_reply = "451 Try later"
    post_mail(client)
    delays = []

    for _ in range(3):
        deliver_mail()
        delay = Delivery.objects.get().next_attempt_at - timezone.now()
        delays.append(delay.total_seconds())
        clock.shift(delay)
    deliver_mail()

    assert (delays, get_states(client)) == ([30, 120, 600], [("failed", "undeliverable")])


def test_retry_reaches_only_the_failed_recipient(client, smtp, clock):
    smtp.recipient_replies["bo@example.com"] = "450 Mailbox busy"
    post_mail(client, to=["bo@example.com", "cy@example.com"])
    deliver_mail()

    smtp.recipient_replies.clear()
    clock.shift(30)
    deliver_mail()

    assert [message["To"] for message in smtp.messages] == ["cy@example.com", "bo@example.com"]


@pytest.mark.parametrize(("seconds", "expected_state"), [(119, "sending"), (120, "sent")])
def test_claim_without_a_result_lasts_for_the_lease(client, smtp, clock, seconds, expected_state):
    post_mail(client)
    claim_due_delivery("alerts")

    clock.shift(seconds)
    deliver_mail()

    assert get_states(client) == [(expected_state, None)]


def test_late_failure_does_not_overwrite_a_newer_result(client, smtp, clock):
    post_mail(client)
    stale_delivery = claim_due_delivery("alerts")
    clock.shift(LEASE)
    deliver_mail()

    smtp.data_reply = "451 Try later"
    send_claimed_delivery(stale_delivery)

    assert get_states(client) == [SENT]


def test_duplicate_has_the_same_message_id(client, smtp, clock):
    post_mail(client)
    stale_delivery = claim_due_delivery("alerts")
    clock.shift(LEASE)

    deliver_mail()
    send_claimed_delivery(stale_delivery)

    assert smtp.messages[0]["Message-ID"] == smtp.messages[1]["Message-ID"]


def test_delivery_that_always_crashes_its_worker_fails(client, clock):
    post_mail(client)
    for _ in range(10):
        claim_due_delivery("alerts")
        clock.shift(LEASE)

    deliver_mail()

    assert get_states(client) == [("failed", "undeliverable")]


def test_account_deletion_during_an_attempt_leaves_no_row(client, smtp):
    post_mail(client)
    delivery = claim_due_delivery("alerts")

    client.delete("/account")
    send_claimed_delivery(delivery)

    assert Delivery.objects.count() == 0


def test_alert_task_does_not_send_photos(client, smtp):
    post_photo(client)

    send_due_deliveries("alerts")

    assert get_states(client) == [QUEUED]


def test_backlog_continues_in_a_new_task(client, smtp, publish_task):
    post_mail(client, to=build_recipients(21))

    send_due_deliveries("alerts")

    assert (len(smtp.messages), publish_task.call_count) == (20, 1)


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_each_message_once(client, smtp):
    recipients = build_recipients(20)
    post_mail(client, to=recipients)

    run_concurrently(lambda _: send_due_deliveries("alerts"), 6)

    assert sorted(message["To"] for message in smtp.messages) == sorted(recipients)


def test_message_takes_6_queries(client, smtp):
    """A field that the claim omits would be loaded by a query of its own."""
    post_photo(client, to=build_recipients(2))

    with CaptureQueriesContext(connection) as queries:
        send_claimed_delivery(claim_due_delivery("photos"))

    assert sum("SAVEPOINT" not in query["sql"] for query in queries) == 6
