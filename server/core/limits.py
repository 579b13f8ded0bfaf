from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from core.digests import compute_digest
from core.errors import LimitExceededError
from core.models import Counter


def lock_counter(scope: str, subject: str, window: timedelta) -> Counter:
    """Return the counter of the current window, locked until the transaction ends."""
    now = timezone.now()
    counter, _ = Counter.objects.select_for_update().get_or_create(
        key=compute_digest(scope, subject), defaults={"expires_at": now + window}
    )
    if counter.expires_at <= now:
        counter.count, counter.member_digests, counter.expires_at = 0, [], now + window
    return counter


@transaction.atomic
def enforce_rate_limit(scope: str, subject: str, limit: int, window: timedelta) -> None:
    counter = lock_counter(scope, subject, window)
    if counter.count >= limit:
        message = f"The limit of {limit} {scope} is reached."
        raise LimitExceededError("rate_limited", message, counter.expires_at)
    counter.count += 1
    counter.save()
