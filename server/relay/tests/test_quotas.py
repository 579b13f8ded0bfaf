from collections import Counter
from datetime import timedelta

import pytest
from django.utils import timezone

from harness.client import build_recipients
from relay.models import Delivery
from tests.support import (
    create_client,
    create_token,
    create_token_client,
    get_error,
    post_mail,
    post_photo,
    run_concurrently,
)

RECIPIENTS = build_recipients(101)
QUOTA_ERROR = (429, "quota_exceeded", None)


@pytest.fixture
def exhausted_client(client):
    """Has written to 100 distinct recipients."""
    assert post_mail(client, key=None, to=RECIPIENTS[:50]).status_code == 202
    assert post_mail(client, key=None, to=RECIPIENTS[50:100]).status_code == 202
    return client


def test_recipient_101_is_refused(exhausted_client):
    assert get_error(post_mail(exhausted_client)) == QUOTA_ERROR


def test_refusal_gives_the_seconds_until_the_reset(exhausted_client):
    assert 0 < int(post_mail(exhausted_client)["Retry-After"]) <= 86400


def test_photo_mail_shares_the_quota(exhausted_client):
    assert get_error(post_photo(exhausted_client)) == QUOTA_ERROR


def test_refused_photo_mail_writes_no_file(exhausted_client, photo_directory):
    post_photo(exhausted_client)

    assert list(photo_directory.iterdir()) == []


def test_known_recipient_is_still_accepted(exhausted_client):
    assert post_mail(exhausted_client, to=RECIPIENTS[:1]).status_code == 202


def test_quota_resets_after_a_day(exhausted_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=1))

    assert post_mail(exhausted_client).status_code == 202


def test_new_day_counts_an_earlier_recipient_again(client, settings, time_machine):
    settings.RECIPIENTS_PER_ACCOUNT_PER_DAY = 1
    post_mail(client, key=None, to=RECIPIENTS[:1])
    time_machine.move_to(timezone.now() + timedelta(days=1))

    post_mail(client, key=None, to=RECIPIENTS[:1])

    assert get_error(post_mail(client, to=RECIPIENTS[1:2])) == QUOTA_ERROR


def test_quota_is_per_account(exhausted_client):
    assert post_mail(create_client("cy@example.com")).status_code == 202


def test_recreating_the_account_keeps_the_usage(exhausted_client):
    exhausted_client.delete("/account")

    assert get_error(post_mail(create_client("ana@example.com"))) == QUOTA_ERROR


def test_message_2001_is_refused(client):
    for _ in range(40):
        assert post_mail(client, key=None, to=RECIPIENTS[:50]).status_code == 202

    assert get_error(post_mail(client, to=RECIPIENTS[:1])) == QUOTA_ERROR


def test_repeated_key_is_accepted_at_the_limit(client, settings):
    settings.MESSAGES_PER_ACCOUNT_PER_DAY = 1
    post_mail(client)

    assert post_mail(client).status_code == 202


def test_refused_request_uses_no_quota(client, settings):
    settings.MESSAGES_PER_ACCOUNT_PER_DAY = 1
    post_mail(client, to=RECIPIENTS[:2])

    assert post_mail(client).status_code == 202


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    "quota", ["MESSAGES_PER_ACCOUNT_PER_DAY", "RECIPIENTS_PER_ACCOUNT_PER_DAY"]
)
def test_concurrent_requests_cannot_exceed_a_quota(settings, quota):
    setattr(settings, quota, 5)
    token = create_token("ana@example.com")

    responses = run_concurrently(
        lambda index: post_mail(create_token_client(token), key=None, to=[RECIPIENTS[index]]), 12
    )

    assert Counter(response.status_code for response in responses) == {202: 5, 429: 7}
    assert Delivery.objects.count() == 5
