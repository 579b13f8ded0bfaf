import logging
from datetime import timedelta

from celery import shared_task
from django.core.files.storage import default_storage
from django.utils import timezone
from kombu.exceptions import OperationalError as BrokerError

from relay.delivery import attempt_delivery, claim_due_delivery
from relay.models import Mail

logger = logging.getLogger(__name__)

# A worker that is shutting down finishes at most this many deliveries.
DELIVERIES_PER_TASK = 20
MAIL_RETENTION = timedelta(days=30)
PURGE_BATCH_SIZE = 1000
# A younger file may belong to a request that has not committed yet.
ORPHAN_PHOTO_AGE = timedelta(minutes=10)


@shared_task
def send_due_deliveries(queue: str) -> None:
    """Runs after each request and as the periodic sweep.

    The task names no delivery, so losing or repeating it loses and repeats no mail.
    """
    for index in range(DELIVERIES_PER_TASK):
        delivery = claim_due_delivery(queue)
        if delivery is None:
            return
        if index == 0:
            # The next task sends in parallel if a worker is idle, or else continues after this one.
            wake_worker(queue)
        attempt_delivery(delivery)


def wake_worker(queue: str) -> None:
    try:
        send_due_deliveries.apply_async((str(queue),), queue=str(queue))
    except BrokerError as error:
        logger.error("Broker is unavailable; queue %s waits for the sweep: %s", queue, error)


@shared_task
def purge_expired_mail() -> None:
    expired = Mail.objects.filter(created_at__lte=timezone.now() - MAIL_RETENTION)
    while ids := list(expired.values_list("id", flat=True)[:PURGE_BATCH_SIZE]):
        Mail.objects.filter(id__in=ids).delete()
    _purge_orphan_photos()


def _purge_orphan_photos() -> None:
    """Delete files left by a process that died between the file write and the commit."""
    if not default_storage.exists(""):
        return
    names = set(default_storage.listdir("")[1])
    names -= set(Mail.objects.exclude(photo="").values_list("photo", flat=True))
    for name in names:
        try:
            if default_storage.get_modified_time(name) <= timezone.now() - ORPHAN_PHOTO_AGE:
                default_storage.delete(name)
        except FileNotFoundError:  # Its mail became final since the listing.
            continue
