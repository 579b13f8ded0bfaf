from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from core.fields import EmailAddressField, LanguageField
from relay.models import Delivery, ErrorCode, Mail, State
from relay.photos import reencode_photo

MAX_RECIPIENT_COUNT = 50
MAX_SUBJECT_LENGTH = 500
MAX_BODY_BYTES = 1024 * 1024
MAX_PHOTO_BYTES = 10 * 1024 * 1024
# The longest check-in timer is 24 h; the rest is margin for the phone's clock.
MAX_SCHEDULE_HOURS = 26


class RecipientListField(serializers.ListField):
    child = EmailAddressField()

    def to_internal_value(self, data: Any) -> list[str]:
        # ListField's own max_length check runs only after it has validated every item.
        if isinstance(data, list) and len(data) > MAX_RECIPIENT_COUNT:
            self.fail("max_length", max_length=MAX_RECIPIENT_COUNT)
        return list(dict.fromkeys(super().to_internal_value(data)))


class ScheduleField(serializers.DateTimeField):
    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            raise serializers.ValidationError("The time must include a UTC offset.")
        if value > timezone.now() + timedelta(hours=MAX_SCHEDULE_HOURS):
            raise serializers.ValidationError(
                f"The time must be at most {MAX_SCHEDULE_HOURS} hours ahead.", "too_far_ahead"
            )
        return value


class MessageSerializer(serializers.Serializer[Any]):
    to = RecipientListField(source="recipients", min_length=1, max_length=MAX_RECIPIENT_COUNT)
    language = LanguageField()

    def validate_subject(self, subject: str) -> str:
        if len(subject.splitlines()) > 1:
            raise serializers.ValidationError("The subject must not contain a line break.")
        return subject

    def validate_body(self, body: str) -> str:
        if len(body.encode()) > MAX_BODY_BYTES:
            message = f"The body exceeds {MAX_BODY_BYTES} bytes."
            raise serializers.ValidationError(message, "too_large")
        return body


class MailSerializer(MessageSerializer):
    alertId = serializers.CharField(source="alert_id", max_length=100)
    subject = serializers.CharField(max_length=MAX_SUBJECT_LENGTH, help_text="One line.")
    body = serializers.CharField(trim_whitespace=False, help_text="Plain text, at most 1 MiB.")
    sendAt = ScheduleField(
        source="send_at",
        required=False,
        allow_null=True,
        help_text=f"At most {MAX_SCHEDULE_HOURS} hours ahead. A past time sends now.",
    )


class PhotoMailSerializer(MessageSerializer):
    image = serializers.FileField(
        source="photo", help_text="JPEG, PNG or WebP, at most 10 MiB and 50 megapixels."
    )
    subject = serializers.CharField(max_length=MAX_SUBJECT_LENGTH, required=False, allow_blank=True)
    body = serializers.CharField(trim_whitespace=False, required=False, allow_blank=True)

    def validate_image(self, upload: Any) -> bytes:
        if upload.size > MAX_PHOTO_BYTES:
            message = f"The image exceeds {MAX_PHOTO_BYTES} bytes."
            raise serializers.ValidationError(message, "too_large")
        return reencode_photo(upload)


class AcceptedMailSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()


class RecipientStatusSerializer(serializers.Serializer[Delivery]):
    email = serializers.EmailField(source="recipient")
    state = serializers.ChoiceField(State.choices)
    errorCode = serializers.ChoiceField(ErrorCode.choices, source="error_code", allow_null=True)


class MailStatusSerializer(serializers.Serializer[Mail]):
    id = serializers.UUIDField(source="key")
    sendAt = serializers.DateTimeField(
        source="send_at", help_text="The scheduled time, or else the time of arrival."
    )
    recipients = RecipientStatusSerializer(source="deliveries", many=True)
