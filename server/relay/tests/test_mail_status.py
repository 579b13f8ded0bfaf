from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from relay.delivery import claim_due_delivery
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
    send_claimed_delivery,
)

PATH = f"/mail/{KEY}"


def cancel_mail(client):
    return [recipient["state"] for recipient in client.delete(PATH).json()["recipients"]]


def test_status_lists_each_recipient(db, time_machine):
    time_machine.move_to(datetime(2026, 1, 1, 10, tzinfo=UTC))
    client = create_client("ana@example.com")
    post_mail(client, to=["cy@example.com", "bo@example.com"], sendAt="2026-01-01T13:00:00+01:00")

    assert client.get(PATH).json() == {
        "id": KEY,
        "sendAt": "2026-01-01T12:00:00Z",
        "recipients": [
            {"email": "cy@example.com", "state": "queued", "errorCode": None},
            {"email": "bo@example.com", "state": "queued", "errorCode": None},
        ],
    }


def test_id_is_accepted_in_upper_case(client):
    post_mail(client, key=KEY.upper())

    assert client.get(f"/mail/{KEY.upper()}").json()["id"] == KEY


def test_unknown_id_is_not_found(client):
    assert get_error(client.get(PATH)) == (404, "not_found", None)


def test_another_user_cannot_read_a_mail(client):
    post_mail(client)

    assert get_error(create_client("cy@example.com").get(PATH)) == (404, "not_found", None)


def test_another_user_cannot_cancel_a_mail(client):
    post_mail(client)

    assert cancel_mail(create_client("cy@example.com")) == []
    assert get_states(client) == [("queued", None)]


def test_cancelled_mail_is_not_sent(client, smtp, time_machine):
    post_mail(client, sendAt=timezone.now() + timedelta(hours=1))

    states = cancel_mail(client)
    time_machine.move_to(timezone.now() + timedelta(hours=2))
    deliver_mail()

    assert (states, smtp.messages) == (["cancelled"], [])


def test_cancellation_reports_the_recipients_it_missed(client, smtp):
    post_mail(client, to=["bo@example.com", "cy@example.com", "di@example.com"])
    send_claimed_delivery(claim_due_delivery("alerts"))
    claim_due_delivery("alerts")

    assert sorted(cancel_mail(client)) == ["cancelled", "sending", "sent"]


def test_cancellation_during_an_attempt_prevents_its_retry(client, smtp):
    smtp.data_reply = "451 Try later"
    post_mail(client)
    delivery = claim_due_delivery("alerts")

    cancel_mail(client)
    send_claimed_delivery(delivery)

    assert get_states(client) == [("cancelled", None)]


def test_cancelled_mail_is_not_resent_after_its_worker_died(client, smtp, time_machine):
    post_mail(client)
    claim_due_delivery("alerts")
    cancel_mail(client)

    time_machine.move_to(timezone.now() + timedelta(minutes=2))
    deliver_mail()

    assert (get_states(client), smtp.messages) == ([("cancelled", None)], [])


def test_mail_cancelled_before_its_request_is_not_sent(client, smtp):
    states = cancel_mail(client)

    response = post_mail(client)
    deliver_mail()

    assert (states, response.status_code, smtp.messages) == ([], 409, [])


def test_repeated_request_is_accepted_when_the_cancellation_came_too_late(client, smtp):
    post_mail(client)
    deliver_mail()
    cancel_mail(client)

    assert post_mail(client).status_code == 202


@pytest.mark.django_db(transaction=True)
def test_cancellation_concurrent_with_its_request_sends_nothing(smtp):
    token = create_token("ana@example.com")
    actions = [post_mail, cancel_mail]

    run_concurrently(lambda index: actions[index % 2](create_token_client(token)), 8)
    deliver_mail()

    assert smtp.messages == []


def test_cancellations_of_unknown_ids_are_limited(client, settings):
    settings.EARLY_CANCELLATIONS_PER_ACCOUNT_PER_DAY = 1
    client.delete("/mail/00000000-0000-4000-8000-000000000000")

    assert get_error(client.delete(PATH)) == (429, "rate_limited", None)
