from typing import Any

from django.conf import settings
from django.db import models, transaction
from django.db.models.signals import post_delete, pre_delete
from django.dispatch import receiver

from accounts.models import User
from core.digests import DIGEST_LENGTH


class Queue(models.TextChoices):
    """Each has its own Celery queue and workers, so that photos never delay an alert."""

    ALERTS = "alerts"
    PHOTOS = "photos"


class State(models.TextChoices):
    QUEUED = "queued"
    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"
    CANCELLED = "cancelled"


class ErrorCode(models.TextChoices):
    BLOCKED = "blocked"
    REJECTED = "rejected"
    UNDELIVERABLE = "undeliverable"


PENDING_STATES = [State.QUEUED, State.SENDING]


class Mail(models.Model):
    """One relay request. A mail cancelled before its request arrived has no deliveries."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    # The id in the API. It is unique per user, so one user's keys cannot affect another's.
    key = models.UUIDField()
    alert_id = models.CharField(max_length=100, blank=True)
    subject = models.TextField(blank=True)
    body = models.TextField(blank=True)
    photo = models.FileField(blank=True)
    language = models.CharField(max_length=2, default=settings.LANGUAGE_CODE)
    is_cancelled = models.BooleanField(default=False)
    send_at = models.DateTimeField()
    created_at = models.DateTimeField(auto_now_add=True, db_index=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "key"], name="unique_mail_key")]

    def __str__(self) -> str:
        return str(self.key)

    def erase_content_if_final(self) -> None:
        """The caller holds this row's lock, so that the last delivery to finish sees the rest."""
        # With a filter on state, PostgreSQL would scan `pending_deliveries`: the whole backlog.
        states = Delivery.objects.filter(mail_id=self.id).order_by().values_list("state", flat=True)
        if any(state in PENDING_STATES for state in states):
            return
        _delete_photo_on_commit(self)
        Mail.objects.filter(id=self.id).update(subject="", body="", photo="")


class Delivery(models.Model):
    """One message to one recipient."""

    mail = models.ForeignKey(Mail, on_delete=models.CASCADE, related_name="deliveries")
    recipient = models.EmailField()
    queue = models.CharField(max_length=16, choices=Queue)
    state = models.CharField(max_length=16, choices=State, default=State.QUEUED)
    error_code = models.CharField(max_length=16, choices=ErrorCode, null=True)  # noqa: DJ001
    # Claims by workers, including those that died before recording a result.
    attempt_count = models.PositiveSmallIntegerField(default=0)
    # Temporary SMTP failures; selects the retry delay.
    failure_count = models.PositiveSmallIntegerField(default=0)
    # While the state is `sending`, the end of the worker's lease.
    next_attempt_at = models.DateTimeField()

    class Meta:
        ordering = ["id"]
        indexes = [
            models.Index(
                fields=["queue", "next_attempt_at"],
                condition=models.Q(state__in=PENDING_STATES),
                name="pending_deliveries",
            )
        ]

    def __str__(self) -> str:
        return f"Delivery {self.id}"


class Block(models.Model):
    """A recipient's refusal of one sender. It outlives the sender's account."""

    pair_digest = models.CharField(primary_key=True, max_length=DIGEST_LENGTH)

    def __str__(self) -> str:
        return self.pair_digest


def _delete_photo_on_commit(mail: Mail) -> None:
    if name := mail.photo.name:
        transaction.on_commit(lambda: mail.photo.storage.delete(name), robust=True)


@receiver(pre_delete, sender=User)
def lock_mail_before_cascade(instance: User, **kwargs: Any) -> None:
    """Workers lock a mail before its deliveries. The cascade's opposite order would deadlock."""
    list(Mail.objects.select_for_update().filter(user=instance).values_list("id"))


@receiver(post_delete, sender=Mail)
def delete_photo_with_mail(instance: Mail, **kwargs: Any) -> None:
    _delete_photo_on_commit(instance)
