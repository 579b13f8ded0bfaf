"""Claims a due delivery, sends it, and records the result."""

import logging
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from core.smtp import SmtpError, SmtpSession
from relay.blocks import is_blocked
from relay.messages import build_message
from relay.models import PENDING_STATES, Delivery, ErrorCode, Mail, State

logger = logging.getLogger(__name__)

# Bounds the attempts for a message that crashes every worker that claims it.
MAX_ATTEMPT_COUNT = 10

# Built once, and limited to the fields that an attempt reads, since it runs for every message.
_CLAIMABLE_DELIVERIES = (
    Delivery.objects.select_for_update(skip_locked=True, of=["self"])
    .select_related("mail__user")
    .only(
        "recipient",
        "attempt_count",
        "failure_count",
        "mail__key",
        "mail__subject",
        "mail__body",
        "mail__photo",
        "mail__language",
        "mail__is_cancelled",
        "mail__user__email",
    )
    .filter(state__in=PENDING_STATES)
    .order_by("next_attempt_at")
)


@transaction.atomic
def claim_due_delivery(queue: str) -> Delivery | None:
    """Lease the longest-due delivery. If this worker dies, it is due again when the lease ends."""
    now = timezone.now()
    delivery = _CLAIMABLE_DELIVERIES.filter(queue=queue, next_attempt_at__lte=now).first()
    if delivery is not None:
        delivery.state = State.SENDING
        delivery.attempt_count += 1
        delivery.next_attempt_at = now + timedelta(seconds=settings.MAIL_LEASE_SECONDS)
        delivery.save(update_fields=["state", "attempt_count", "next_attempt_at"])
    return delivery


def attempt_delivery(delivery: Delivery, session: SmtpSession) -> None:
    if delivery.mail.is_cancelled:
        _record_result(delivery, State.CANCELLED)
    elif is_blocked(delivery.mail.user.email, delivery.recipient):
        _record_result(delivery, State.FAILED, ErrorCode.BLOCKED)
    elif delivery.attempt_count > MAX_ATTEMPT_COUNT:
        logger.error("Delivery %d has no result after %d attempts", delivery.id, MAX_ATTEMPT_COUNT)
        _record_result(delivery, State.FAILED, ErrorCode.UNDELIVERABLE)
    else:
        try:
            session.send_message(build_message(delivery))
        except SmtpError as error:
            logger.warning("Delivery %d was not sent: %s", delivery.id, error)
            _record_failure(delivery, error)
        else:
            _record_result(delivery, State.SENT)


def _record_failure(delivery: Delivery, error: SmtpError) -> None:
    delays = settings.MAIL_RETRY_DELAYS_SECONDS
    if error.is_permanent:
        _record_result(delivery, State.FAILED, ErrorCode.REJECTED)
    elif delivery.failure_count >= len(delays):
        _record_result(delivery, State.FAILED, ErrorCode.UNDELIVERABLE)
    else:
        delay = timedelta(seconds=delays[delivery.failure_count])
        delivery.next_attempt_at = timezone.now() + delay
        delivery.failure_count += 1
        _record_result(delivery, State.QUEUED)


@transaction.atomic
def _record_result(delivery: Delivery, state: State, error_code: ErrorCode | None = None) -> None:
    locked_mail = Mail.objects.select_for_update().filter(id=delivery.mail_id)
    try:
        is_cancelled = locked_mail.values_list("is_cancelled", flat=True).get()
    except Mail.DoesNotExist:  # The account was deleted during the attempt.
        return
    if state == State.QUEUED and is_cancelled:
        state = State.CANCELLED

    rows = Delivery.objects.filter(id=delivery.id)
    if state != State.SENT:
        # After its lease has passed to another worker, an attempt may report only success.
        rows = rows.filter(state=State.SENDING, attempt_count=delivery.attempt_count)
    rows.update(
        state=state,
        error_code=error_code,
        failure_count=delivery.failure_count,
        next_attempt_at=delivery.next_attempt_at,
    )
    delivery.mail.erase_content_if_final()
