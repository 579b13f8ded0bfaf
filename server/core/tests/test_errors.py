from unittest.mock import Mock

import pytest
from django.db import OperationalError

from tests.support import get_error, request_code


@pytest.mark.parametrize(
    "content", [b'{"email":', b"\xff\xfe\xfd", b"[" * 100_000, b"1" * 5000], ids=range(4)
)
def test_malformed_json_is_rejected(anonymous_client, content):
    response = anonymous_client.post("/auth/code", content, content_type="application/json")

    assert get_error(response) == (400, "parse_error", None)


@pytest.mark.parametrize("content", ["[]", "null", "7", '"text"'])
def test_json_other_than_an_object_is_rejected(anonymous_client, content):
    response = anonymous_client.post("/auth/code", content, content_type="application/json")

    assert (response.status_code, response.json()["error"]["field"]) == (400, None)


def test_missing_field_is_named(anonymous_client):
    assert anonymous_client.post("/auth/code", {}, format="json").json() == {
        "error": {"code": "required", "message": "This field is required.", "field": "email"}
    }


def test_oversized_request_is_refused(anonymous_client):
    assert get_error(request_code(anonymous_client, "a" * 8_000_000)) == (413, "too_large", None)


def test_other_media_type_is_refused(anonymous_client):
    response = anonymous_client.post("/auth/code", "text", content_type="text/plain")

    assert get_error(response) == (415, "unsupported_media_type", None)


def test_other_method_is_refused(anonymous_client):
    assert get_error(anonymous_client.get("/auth/code")) == (405, "method_not_allowed", None)


def test_unknown_path_has_the_error_shape(anonymous_client):
    assert get_error(anonymous_client.get("/mail/not-a-uuid")) == (404, "not_found", None)


def test_disallowed_host_has_the_error_shape(anonymous_client, settings):
    settings.ALLOWED_HOSTS = ["api.example.com"]

    assert get_error(anonymous_client.get("/health")) == (400, "bad_request", None)


@pytest.mark.parametrize(
    ("exception", "expected_error"),
    [
        (OperationalError, (503, "database_unavailable", None)),
        (RuntimeError, (500, "server_error", None)),
    ],
)
def test_server_failure_has_the_error_shape(
    anonymous_client, monkeypatch, exception, expected_error
):
    monkeypatch.setattr("accounts.views.enforce_rate_limit", Mock(side_effect=exception))
    anonymous_client.raise_request_exception = False

    assert get_error(request_code(anonymous_client)) == expected_error
