"""Accepts and cancels mail. Both hold the user's row lock, which makes a key single-use."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from django.conf import settings
from django.core.files.base import ContentFile
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.tokens import lock_user
from core.digests import compute_digest
from core.errors import LimitExceededError
from core.limits import enforce_rate_limit, lock_counter
from relay.models import Delivery, Mail, Queue, State
from relay.tasks import wake_worker

QUOTA_WINDOW = timedelta(days=1)


@transaction.atomic
def accept_mail(
    user: User,
    key: UUID,
    *,
    recipients: list[str],
    language: str,
    subject: str = "",
    body: str = "",
    alert_id: str = "",
    send_at: datetime | None = None,
    photo: bytes | None = None,
) -> None:
    lock_user(user)
    if Mail.objects.filter(user=user, key=key).exists():
        return
    _consume_quota(user, recipients)

    now = timezone.now()
    mail = Mail.objects.create(
        user=user,
        key=key,
        alert_id=alert_id,
        subject=subject,
        body=body,
        photo=ContentFile(photo, f"{uuid4()}.jpg") if photo else "",
        language=language,
        send_at=max(send_at or now, now),
    )
    queue = Queue.PHOTOS if photo else Queue.ALERTS
    Delivery.objects.bulk_create(
        Delivery(mail=mail, recipient=recipient, queue=queue, next_attempt_at=mail.send_at)
        for recipient in recipients
    )
    if mail.send_at == now:
        transaction.on_commit(lambda: wake_worker(queue))


def _consume_quota(user: User, recipients: list[str]) -> None:
    # Keyed by address, so that deleting and recreating the account does not reset it.
    counter = lock_counter("relayed messages", user.email, QUOTA_WINDOW)
    digests = {compute_digest(counter.key, recipient) for recipient in recipients}
    counter.count += len(recipients)
    counter.member_digests = list(digests.union(counter.member_digests))
    for name, count, limit in (
        ("messages", counter.count, settings.MESSAGES_PER_ACCOUNT_PER_DAY),
        ("recipients", len(counter.member_digests), settings.RECIPIENTS_PER_ACCOUNT_PER_DAY),
    ):
        if count > limit:
            message = f"The request exceeds the quota of {limit} {name} a day."
            raise LimitExceededError("quota_exceeded", message, counter.expires_at)
    counter.save()


@transaction.atomic
def cancel_mail(user: User, key: UUID) -> Mail:
    lock_user(user)
    mail = Mail.objects.select_for_update().filter(user=user, key=key).first()
    if mail is None:
        limit = settings.EARLY_CANCELLATIONS_PER_ACCOUNT_PER_DAY
        enforce_rate_limit("cancellations of unknown ids", user.email, limit, QUOTA_WINDOW)
        return Mail.objects.create(user=user, key=key, is_cancelled=True, send_at=timezone.now())

    mail.is_cancelled = True
    mail.save(update_fields=["is_cancelled"])
    mail.deliveries.filter(state=State.QUEUED).update(state=State.CANCELLED)
    mail.erase_content_if_final()
    return mail
