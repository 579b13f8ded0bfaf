import logging
from contextlib import closing

from celery import shared_task
from kombu.exceptions import OperationalError as BrokerError

from core.smtp import SmtpSession
from relay.delivery import attempt_delivery, claim_due_delivery
from relay.retention import delete_expired_mail, delete_orphan_photos

logger = logging.getLogger(__name__)

# Bounds the messages per SMTP connection, and the work left for a worker that is shutting down.
DELIVERIES_PER_TASK = 20


@shared_task
def send_due_deliveries(queue: str) -> None:
    """Runs after each request and as the periodic sweep.

    The task names no delivery, so losing or repeating it loses and repeats no mail.
    """
    with closing(SmtpSession()) as session:
        for index in range(DELIVERIES_PER_TASK):
            delivery = claim_due_delivery(queue)
            if delivery is None:
                return
            if index == 0:
                # The next task runs in parallel on an idle worker, or else after this one.
                publish_delivery_task(queue)
            attempt_delivery(delivery, session)


def publish_delivery_task(queue: str) -> None:
    try:
        send_due_deliveries.apply_async((str(queue),), queue=str(queue))
    except BrokerError as error:
        logger.error("Broker is unavailable; queue %s waits for the sweep: %s", queue, error)


@shared_task
def purge_expired_mail() -> None:
    delete_expired_mail()
    delete_orphan_photos()
