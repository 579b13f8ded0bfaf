import pytest

from accounts.codes import create_code
from accounts.models import Session, SignInCode, User
from relay.models import Delivery, Mail
from tests.support import create_client, get_states, post_mail, post_photo


@pytest.mark.django_db(transaction=True)
def test_deletion_erases_every_row_and_photo(client, photo_directory):
    create_code("ana@example.com")
    post_photo(client)

    assert client.delete("/account").status_code == 204

    models = [User, Session, SignInCode, Mail, Delivery]
    assert [model.objects.count() for model in models] == [0, 0, 0, 0, 0]
    assert list(photo_directory.iterdir()) == []


def test_deletion_revokes_every_token(client):
    other_phone = create_client("ana@example.com")

    client.delete("/account")

    assert other_phone.post("/auth/refresh").status_code == 401


def test_deletion_keeps_other_users_mail(client):
    other_user = create_client("cy@example.com")
    post_mail(other_user)

    client.delete("/account")

    assert get_states(other_user) == [("queued", None)]
