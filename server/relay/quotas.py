"""Daily limits, keyed by address, so that deleting and recreating an account resets none."""

from datetime import timedelta

from django.conf import settings

from accounts.models import User
from core.digests import compute_digest
from core.errors import LimitExceededError
from core.limits import enforce_rate_limit, lock_counter

QUOTA_WINDOW = timedelta(days=1)


def consume_mail_quota(user: User, recipients: list[str]) -> None:
    counter = lock_counter("relayed messages", user.email, QUOTA_WINDOW)
    digests = {compute_digest(counter.key, recipient) for recipient in recipients}
    new_digests = digests.difference(counter.member_digests)
    counter.count += len(recipients)
    counter.member_digests = [*counter.member_digests, *new_digests]
    for name, count, limit in (
        ("messages", counter.count, settings.MESSAGES_PER_ACCOUNT_PER_DAY),
        ("recipients", len(counter.member_digests), settings.RECIPIENTS_PER_ACCOUNT_PER_DAY),
    ):
        if count > limit:
            message = f"The request exceeds the quota of {limit} {name} a day."
            raise LimitExceededError("quota_exceeded", message, counter.expires_at)
    # A new window has no members, so its first request saves every field.
    counter.save(update_fields=None if new_digests else ["count"])


def consume_early_cancellation_quota(user: User) -> None:
    limit = settings.EARLY_CANCELLATIONS_PER_ACCOUNT_PER_DAY
    enforce_rate_limit("cancellations of unknown ids", user.email, limit, QUOTA_WINDOW)
