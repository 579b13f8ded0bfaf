"""Accepts mail. The unique constraint on user and key makes a key single-use."""

from datetime import datetime
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.db import IntegrityError, transaction
from django.utils import timezone

from accounts.models import User
from accounts.tokens import RevokedTokenError
from core.errors import ApiError
from relay.models import Delivery, Mail, Queue, State
from relay.quotas import consume_mail_quota
from relay.tasks import publish_delivery_task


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
    consume_mail_quota(mail.user, recipients)
    if photo:
        mail.photo.save(f"{uuid4()}.jpg", ContentFile(photo))
    Delivery.objects.bulk_create(
        Delivery(mail_id=mail.id, recipient=recipient, queue=queue, next_attempt_at=mail.send_at)
        for recipient in recipients
    )
