import pytest
from rest_framework.exceptions import ValidationError

from core.fields import EmailAddressField


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" Ana@Example.COM\n", "ana@example.com"),
        ("\u202aana@example.com\u202c\u00a0", "ana@example.com"),
        ("\uff41na\uff20example.com", "ana@example.com"),
        ("o'neil+sos@example.com", "o'neil+sos@example.com"),
        ("ana@bücher.example", "ana@xn--bcher-kva.example"),
        ("ana@straße.example", "ana@xn--strae-oqa.example"),
    ],
)
def test_address_is_normalized(text, expected):
    assert EmailAddressField().run_validation(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "ana",
        "@example.com",
        "ana@localhost",
        "ana@example..com",
        "ana@[192.0.2.1]",
        "ana@example.com, bo@example.com",
        "ana@example.com\nBcc: bo@example.com",
        "a\x00na@example.com",
        "Ana <ana@example.com>",
        '"ana"@example.com',
        "=?utf-8?q?ana?=@example.com",
        "anaïs@example.com",
        "a" * 250 + "@example.com",
    ],
)
def test_invalid_address_is_rejected(text):
    with pytest.raises(ValidationError):
        EmailAddressField().run_validation(text)
