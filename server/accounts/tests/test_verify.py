from collections import Counter
from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.codes import create_code
from accounts.models import User
from tests.support import (
    create_token_client,
    get_error,
    read_code,
    request_code,
    run_concurrently,
    verify_code,
)


@pytest.fixture
def code(db, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda bound: 123456)
    return create_code("ana@example.com")


def test_response_names_the_user(anonymous_client, code):
    user = verify_code(anonymous_client, code).json()["user"]

    assert user == {"uid": str(User.objects.get().id), "email": "ana@example.com"}


def test_mailed_code_yields_a_working_token(anonymous_client, smtp):
    request_code(anonymous_client)

    session = verify_code(anonymous_client, read_code(smtp)).json()

    assert create_token_client(session["token"]).post("/auth/refresh").status_code == 200


def test_address_case_and_spaces_select_the_same_account(anonymous_client, code):
    user = User.objects.create(email="ana@example.com")

    assert verify_code(anonymous_client, code, " Ana@EXAMPLE.com ").json()["user"]["uid"] == str(
        user.id
    )


@pytest.mark.parametrize("typed_code", [" 123 456 ", "123-456", "١٢٣٤٥٦", "\uff1123456\u200e"])
def test_code_is_accepted_as_typed(anonymous_client, code, typed_code):
    assert verify_code(anonymous_client, typed_code).status_code == 200


@pytest.mark.parametrize("typed_code", ["654321", "12345", "abcdef"])
def test_incorrect_code_is_rejected(anonymous_client, code, typed_code):
    assert get_error(verify_code(anonymous_client, typed_code)) == (400, "invalid_code", "code")


def test_code_of_another_address_is_rejected(anonymous_client, code):
    assert get_error(verify_code(anonymous_client, code, "bo@example.com"))[1] == "expired_code"


def test_code_works_once(anonymous_client, code):
    verify_code(anonymous_client, code)

    assert get_error(verify_code(anonymous_client, code)) == (400, "expired_code", "code")


def test_new_code_replaces_the_earlier_one(anonymous_client, code, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda bound: 999999)
    create_code("ana@example.com")

    assert get_error(verify_code(anonymous_client, code))[1] == "invalid_code"


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_is_valid_for_10_minutes(
    anonymous_client, code, time_machine, minutes, expected_status
):
    time_machine.move_to(timezone.now() + timedelta(minutes=minutes))

    assert verify_code(anonymous_client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_5_attempts(anonymous_client, code, failure_count, expected_status):
    for _ in range(failure_count):
        verify_code(anonymous_client, "000000")

    assert verify_code(anonymous_client, code).status_code == expected_status


def test_verifications_are_limited_per_ip(anonymous_client, code, settings):
    settings.SIGN_IN_REQUESTS_PER_IP_PER_HOUR = 1
    verify_code(anonymous_client, "000000", "bo@example.com")

    assert get_error(verify_code(anonymous_client, code)) == (429, "rate_limited", None)


@pytest.mark.django_db(transaction=True)
class TestConcurrentRequests:
    def test_guesses_get_5_attempts(self, code):
        def guess_code(index):
            # Separate IPs, so that the lock on the IP counter does not serialize the requests.
            return verify_code(APIClient(REMOTE_ADDR=f"192.0.2.{index}"), "000000")

        codes = Counter(get_error(response)[1] for response in run_concurrently(guess_code, 12))

        assert codes == {"invalid_code": 5, "expired_code": 7}

    def test_correct_code_signs_in_once(self, code):
        responses = run_concurrently(
            lambda index: verify_code(APIClient(REMOTE_ADDR=f"192.0.2.{index}"), code), 12
        )

        assert Counter(response.status_code for response in responses) == {200: 1, 400: 11}

    def test_an_address_gets_5_codes(self, smtp):
        responses = run_concurrently(
            lambda index: request_code(APIClient(REMOTE_ADDR=f"192.0.2.{index}")), 12
        )

        assert Counter(response.status_code for response in responses) == {204: 5, 429: 7}
