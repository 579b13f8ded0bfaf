from typing import Any

from rest_framework import serializers

from accounts.codes import CODE_LENGTH
from accounts.models import User
from core.fields import EmailAddressField, LanguageField, normalize_typed_text


class CodeSerializer(serializers.Serializer[Any]):
    email = EmailAddressField()
    language = LanguageField()


class VerifySerializer(serializers.Serializer[Any]):
    email = EmailAddressField()
    code = serializers.CharField(
        max_length=32, help_text="6 digits of any script. Spaces and hyphens are ignored."
    )

    def validate_code(self, text: str) -> str:
        digits = "".join(normalize_typed_text(text).replace("-", " ").split())
        if len(digits) != CODE_LENGTH or not digits.isdecimal():
            raise serializers.ValidationError(
                f"The code must have {CODE_LENGTH} digits.", "invalid_code"
            )
        return "".join(str(int(digit)) for digit in digits)


class UserSerializer(serializers.Serializer[User]):
    uid = serializers.UUIDField(source="id")
    email = serializers.EmailField()


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    user = UserSerializer()
