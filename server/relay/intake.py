"""Accepts and cancels mail. The unique constraint on user and key makes a key single-use."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from django.conf import settings
from django.core.files.base import ContentFile
from django.db import IntegrityError, transaction
from django.utils import timezone

from accounts.models import User
from accounts.tokens import RevokedTokenError, lock_user
from core.digests import compute_digest
from core.errors import ApiError, LimitExceededError
from core.limits import enforce_rate_limit, lock_counter
from relay.models import Delivery, Mail, Queue, State
from relay.tasks import publish_delivery_task

QUOTA_WINDOW = timedelta(days=1)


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
    now = timezone.now()
    mail = Mail(
        user=user,
        key=key,
        alert_id=alert_id,
        subject=subject,
        body=body,
        language=language,
        send_at=max(send_at or now, now),
    )
    queue = Queue.PHOTOS if photo else Queue.ALERTS
    try:
        _store_mail(mail, recipients, queue, photo)
    except IntegrityError as error:
        if known_mail := Mail.objects.filter(user=user, key=key).first():
            _reject_if_cancelled(known_mail)
            return
        if not User.objects.filter(id=user.id).exists():
            raise RevokedTokenError from error
        raise
    if mail.send_at == now:
        transaction.on_commit(lambda: publish_delivery_task(queue))


def _reject_if_cancelled(mail: Mail) -> None:
    # A 202 would tell the client that a message is on its way.
    started_deliveries = mail.deliveries.filter(state__in=[State.SENDING, State.SENT])
    if mail.is_cancelled and not started_deliveries.exists():
        raise ApiError(409, "mail_cancelled", f"The mail with id {mail.key} was cancelled.")


@transaction.atomic
def _store_mail(mail: Mail, recipients: list[str], queue: Queue, photo: bytes | None) -> None:
    # The insert comes first, so that a known key uses no quota and writes no file.
    mail.save()
    _consume_quota(mail.user, recipients)
    if photo:
        mail.photo.save(f"{uuid4()}.jpg", ContentFile(photo))
    Delivery.objects.bulk_create(
        Delivery(mail_id=mail.id, recipient=recipient, queue=queue, next_attempt_at=mail.send_at)
        for recipient in recipients
    )


def _consume_quota(user: User, recipients: list[str]) -> None:
    # Keyed by address, so that deleting and recreating the account does not reset it.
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


@transaction.atomic
def cancel_mail(user: User, key: UUID) -> Mail:
    # A full lock would deadlock with the foreign key check of a concurrent POST with this key.
    lock_user(user, no_key=True)
    mail, is_unknown = Mail.objects.select_for_update().get_or_create(
        user=user, key=key, defaults={"send_at": timezone.now()}
    )
    if is_unknown:
        limit = settings.EARLY_CANCELLATIONS_PER_ACCOUNT_PER_DAY
        enforce_rate_limit("cancellations of unknown ids", user.email, limit, QUOTA_WINDOW)

    mail.is_cancelled = True
    mail.save(update_fields=["is_cancelled"])
    mail.deliveries.filter(state=State.QUEUED).update(state=State.CANCELLED)
    mail.erase_content_if_final()
    return mail
