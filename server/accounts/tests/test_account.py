from threading import Event

import pytest
from django.db import connection, transaction

from accounts.codes import create_code
from accounts.models import Session, SignInCode, User
from harness.processes import wait_until
from relay.models import Delivery, Mail
from tests.support import create_client, get_states, post_mail, post_photo, run_concurrently


@pytest.mark.django_db(transaction=True)
def test_deletion_erases_every_row_and_photo(client, photo_directory):
    create_code("ana@example.com")
    post_photo(client)

    assert client.delete("/account").status_code == 204

    models = [User, Session, SignInCode, Mail, Delivery]
    assert [model.objects.count() for model in models] == [0, 0, 0, 0, 0]
    assert list(photo_directory.iterdir()) == []


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.fetchone() is not None


@pytest.mark.django_db(transaction=True)
def test_deletion_waits_for_a_worker_that_is_recording_a_result(client):
    post_mail(client)
    is_mail_locked = Event()

    @transaction.atomic
    def record_result():
        Mail.objects.select_for_update().get()
        is_mail_locked.set()
        wait_until(is_blocking_another_connection)
        return Delivery.objects.update(state="sent")

    def delete_account():
        is_mail_locked.wait()
        return client.delete("/account").status_code

    assert run_concurrently(lambda index: [record_result, delete_account][index](), 2) == [1, 204]


def test_deletion_revokes_every_token(client):
    other_session_client = create_client("ana@example.com")

    client.delete("/account")

    assert other_session_client.post("/auth/refresh").status_code == 401


def test_deletion_keeps_other_users_mail(client):
    other_user_client = create_client("cy@example.com")
    post_mail(other_user_client)

    client.delete("/account")

    assert get_states(other_user_client) == [("queued", None)]
