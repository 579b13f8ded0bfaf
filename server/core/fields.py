import unicodedata
from typing import Any

import idna
from django.conf import settings
from rest_framework import serializers

MAX_EMAIL_LENGTH = 254


def normalize_typed_text(text: str) -> str:
    """Fold full-width forms, and drop outer spaces and invisible marks left by pasting."""
    folded = unicodedata.normalize("NFKC", text)
    return "".join(char for char in folded if unicodedata.category(char) != "Cf").strip()


class EmailAddressField(serializers.EmailField):
    """Yields one lower-case ASCII spelling per address, so that limits and blocks hold."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data)
        if len(text) > MAX_EMAIL_LENGTH:
            self.fail("max_length", max_length=MAX_EMAIL_LENGTH)
        local_part, _, domain = normalize_typed_text(text).lower().rpartition("@")
        # Quoting and RFC 2047 encoded words would spell the same mailbox in other ways.
        if not local_part.isascii() or '"' in local_part or "=?" in local_part or "." not in domain:
            self.fail("invalid")
        try:
            return f"{local_part}@{idna.encode(domain, uts46=True).decode()}"
        except UnicodeError:
            self.fail("invalid")


class LanguageField(serializers.ChoiceField):
    def __init__(self) -> None:
        super().__init__(
            choices=settings.LANGUAGES,
            default=settings.LANGUAGE_CODE,
            help_text="Language of the server's own words.",
        )
