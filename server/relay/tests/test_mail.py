from datetime import timedelta
from uuid import UUID

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from accounts.models import User
from accounts.tokens import RevokedTokenError
from harness.client import build_recipients
from relay.intake import accept_mail
from relay.models import Delivery, Mail
from tests.support import (
    KEY,
    create_client,
    create_token,
    create_token_client,
    deliver_mail,
    get_error,
    get_states,
    post_mail,
    run_concurrently,
)


def test_key_becomes_the_id(client):
    response = post_mail(client)

    assert (response.status_code, response.json()) == (202, {"id": KEY})


def test_requests_without_a_key_are_separate_mails(client):
    ids = {post_mail(client, key=None).json()["id"] for _ in range(2)}

    assert len(ids) == 2


def test_repeated_key_sends_once(client, smtp):
    post_mail(client)
    deliver_mail()

    response = post_mail(client)
    deliver_mail()

    assert (response.status_code, len(smtp.messages)) == (202, 1)


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_with_one_key_store_one_delivery():
    token = create_token("ana@example.com")

    responses = run_concurrently(lambda _: post_mail(create_token_client(token)), 12)

    assert {response.status_code for response in responses} == {202}
    assert Delivery.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_account_deleted_after_authentication_stores_nothing():
    user = User.objects.create(email="ana@example.com")
    User.objects.all().delete()

    with pytest.raises(RevokedTokenError):
        accept_mail(user, UUID(KEY), recipients=["bo@example.com"], language="en")

    assert Mail.objects.count() == 0


def test_another_users_key_does_not_suppress_a_mail(client, smtp):
    post_mail(create_client("cy@example.com"))

    post_mail(client)
    deliver_mail()

    assert len(smtp.messages) == 2


def test_repeated_recipient_gets_one_delivery(client):
    post_mail(client, to=["bo@example.com", " BO@example.com "])

    assert get_states(client) == [("queued", None)]


@pytest.mark.django_db(transaction=True)
def test_accepted_mail_publishes_a_task_to_the_alert_queue(client, publish_task):
    post_mail(client)

    publish_task.assert_called_once_with(("alerts",), queue="alerts")


def test_query_count_is_independent_of_recipient_count(db):
    def count_queries(recipient_count):
        client = create_client(f"sender{recipient_count}@example.com")
        with CaptureQueriesContext(connection) as queries:
            assert post_mail(client, to=build_recipients(recipient_count)).status_code == 202
        return len(queries)

    assert count_queries(1) == count_queries(50)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("to", []),
        ("to", "bo@example.com"),
        ("to", ["bo@example.com", "invalid"]),
        ("to", build_recipients(51)),
        ("subject", "SOS\nBcc: cy@example.com"),
        ("subject", "SOS\rBcc: cy@example.com"),
        ("subject", "SOS\u2028now"),
        ("subject", "S\x00S"),
        ("subject", "S" * 501),
        ("body", "He\x00lp"),
        ("body", None),
        ("alertId", "a\x00"),
        ("language", "de"),
        ("sendAt", "tomorrow"),
        ("sendAt", "2027-01-10T12:00:00"),
        ("sendAt", "9999-12-31T23:59:59-12:00"),
    ],
    ids=lambda value: repr(value)[:30],
)
def test_invalid_value_is_rejected_by_field(client, field, value):
    status, _, error_field = get_error(post_mail(client, **{field: value}))

    assert (status, error_field, Mail.objects.count()) == (400, field, 0)


def test_lone_surrogate_is_rejected(client):
    content = '{"alertId": "a", "to": ["bo@example.com"], "subject": "S", "body": "\\ud83d"}'

    response = client.post("/mail", content, content_type="application/json")

    assert get_error(response) == (400, "surrogate_characters_not_allowed", "body")


def test_key_must_be_a_uuid(client):
    assert get_error(post_mail(client, key="1")) == (400, "invalid", "Idempotency-Key")


@pytest.mark.parametrize(("length", "expected_status"), [(2**19 + 1, 400), (2**22, 413)])
def test_body_over_1_mib_is_rejected(client, length, expected_status):
    response = post_mail(client, body="é" * length)

    assert get_error(response) == (expected_status, "too_large", "body")


def test_body_of_1_mib_is_accepted_when_fully_escaped(client):
    assert post_mail(client, body="\x01" * 2**20).status_code == 202


class TestSendAt:
    @pytest.mark.parametrize(("minutes", "expected_count"), [(59, 0), (60, 1)])
    def test_mail_is_held_until_due(self, client, smtp, time_machine, minutes, expected_count):
        post_mail(client, sendAt=timezone.now() + timedelta(hours=1))

        time_machine.move_to(timezone.now() + timedelta(minutes=minutes))
        deliver_mail()

        assert len(smtp.messages) == expected_count

    @pytest.mark.parametrize("send_at", [None, "2020-01-01T00:00:00Z", "0001-01-01T00:00:00+12:00"])
    def test_past_or_null_time_sends_now(self, client, smtp, send_at):
        post_mail(client, sendAt=send_at)

        deliver_mail()

        assert len(smtp.messages) == 1

    @pytest.mark.parametrize(("hours", "expected_status"), [(26, 202), (27, 400)])
    def test_time_is_at_most_26_hours_ahead(self, client, hours, expected_status):
        response = post_mail(client, sendAt=timezone.now() + timedelta(hours=hours))

        assert response.status_code == expected_status
