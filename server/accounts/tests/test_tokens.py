from datetime import timedelta

import jwt
import pytest
from django.utils import timezone

from accounts.codes import create_code
from accounts.models import Session, SignInCode
from accounts.tasks import purge_expired_sign_ins
from tests.support import KEY, create_client, create_token, create_token_client, get_error


def refresh_token(client):
    return client.post("/auth/refresh")


def create_renewed_client(client):
    return create_token_client(refresh_token(client).json()["token"])


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("post", "/auth/refresh"),
        ("post", "/auth/logout"),
        ("delete", "/account"),
        ("post", "/mail"),
        ("post", "/mail/photo"),
        ("get", f"/mail/{KEY}"),
        ("delete", f"/mail/{KEY}"),
    ],
)
def test_route_requires_a_token(anonymous_client, method, path):
    assert get_error(getattr(anonymous_client, method)(path)) == (401, "not_authenticated", None)


def test_token_signed_with_another_key_is_rejected(db):
    claims = jwt.decode(create_token("ana@example.com"), options={"verify_signature": False})

    response = refresh_token(create_token_client(jwt.encode(claims, "k" * 50)))

    assert get_error(response) == (401, "token_not_valid", None)


@pytest.mark.parametrize(("days", "expected_status"), [(729, 200), (731, 401)])
def test_token_is_valid_for_2_years(client, time_machine, days, expected_status):
    time_machine.move_to(timezone.now() + timedelta(days=days))

    assert refresh_token(client).status_code == expected_status


def test_refresh_keeps_the_current_token_valid(client):
    refresh_token(client)

    assert refresh_token(client).json()["user"]["email"] == "ana@example.com"


def test_renewed_token_outlives_the_first(client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=700))
    renewed_client = create_renewed_client(client)

    time_machine.shift(timedelta(days=700))
    purge_expired_sign_ins()

    assert refresh_token(renewed_client).status_code == 200


def test_logout_revokes_renewed_tokens_too(client):
    renewed_client = create_renewed_client(client)

    assert client.post("/auth/logout").status_code == 204

    assert get_error(refresh_token(client)) == (401, "revoked_token", None)
    assert get_error(refresh_token(renewed_client)) == (401, "revoked_token", None)


def test_logout_keeps_other_sign_ins(client):
    other_session_client = create_client("ana@example.com")

    client.post("/auth/logout")

    assert refresh_token(other_session_client).status_code == 200


def test_purge_deletes_expired_codes_and_sessions(client, time_machine):
    create_code("ana@example.com")
    time_machine.move_to(timezone.now() + timedelta(days=731))

    purge_expired_sign_ins()

    assert (SignInCode.objects.count(), Session.objects.count()) == (0, 0)


def test_token_from_a_host_with_a_faster_clock_is_accepted(client, time_machine):
    time_machine.move_to(timezone.now() - timedelta(minutes=1))

    assert refresh_token(client).status_code == 200
