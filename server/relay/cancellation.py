from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.tokens import lock_user
from relay.models import Mail, State
from relay.quotas import consume_early_cancellation_quota


@transaction.atomic
def cancel_mail(user: User, key: UUID) -> Mail:
    """An unknown `key` is stored as a cancelled mail, in case its request is still in transit."""
    # A full lock would deadlock with the foreign key check of a concurrent POST with this key.
    lock_user(user, no_key=True)
    mail, is_unknown = Mail.objects.select_for_update().get_or_create(
        user=user, key=key, defaults={"send_at": timezone.now()}
    )
    if is_unknown:
        consume_early_cancellation_quota(user)

    mail.is_cancelled = True
    mail.save(update_fields=["is_cancelled"])
    mail.deliveries.filter(state=State.QUEUED).update(state=State.CANCELLED)
    mail.erase_content_if_final()
    return mail
