from datetime import timedelta

import pytest
from django.utils import timezone

from harness.client import build_recipients
from relay.models import Delivery, Mail
from relay.tasks import purge_expired_mail
from tests.support import KEY, deliver_mail, post_mail, post_photo, run_concurrently

# Photos are deleted on commit.
pytestmark = pytest.mark.django_db(transaction=True)


def get_content(photo_directory):
    mail = Mail.objects.get()
    return mail.subject, mail.body, len(list(photo_directory.iterdir()))


@pytest.mark.parametrize("reply", ["250 OK", "554 Message refused"])
def test_content_is_erased_when_final(client, smtp, photo_directory, reply):
    smtp.data_reply = reply
    post_photo(client, subject="SOS", body="Help")

    deliver_mail()

    assert get_content(photo_directory) == ("", "", 0)


def test_content_is_erased_when_cancelled(client, photo_directory):
    post_photo(client, subject="SOS", body="Help")

    client.delete(f"/mail/{KEY}")

    assert get_content(photo_directory) == ("", "", 0)


def test_content_is_kept_while_a_recipient_is_pending(client, smtp, photo_directory):
    smtp.recipient_replies["cy@example.com"] = "450 Mailbox busy"
    post_photo(client, to=["bo@example.com", "cy@example.com"], subject="SOS", body="Help")

    deliver_mail()

    assert get_content(photo_directory) == ("SOS", "Help", 1)


def test_content_is_erased_when_workers_finish_concurrently(client, smtp, photo_directory):
    post_mail(client, to=build_recipients(20))

    run_concurrently(lambda _: deliver_mail(), 6)

    assert get_content(photo_directory) == ("", "", 0)


@pytest.mark.parametrize(("days", "expected_count"), [(29, 1), (30, 0)])
def test_rows_are_purged_after_30_days(client, time_machine, days, expected_count):
    post_mail(client)
    time_machine.move_to(timezone.now() + timedelta(days=days))

    purge_expired_mail()

    assert (Mail.objects.count(), Delivery.objects.count()) == (expected_count, expected_count)


@pytest.mark.parametrize(("minutes", "expected_count"), [(0, 2), (11, 1)])
def test_purge_deletes_only_old_orphan_photos(
    client, photo_directory, time_machine, minutes, expected_count
):
    post_photo(client)
    (photo_directory / "orphan.jpg").touch()
    time_machine.move_to(timezone.now() + timedelta(minutes=minutes))

    purge_expired_mail()

    assert len(list(photo_directory.iterdir())) == expected_count
    assert (photo_directory / Mail.objects.get().photo.name).exists()
