from datetime import timedelta

from django.core.files.storage import default_storage
from django.utils import timezone

from relay.models import Mail

MAIL_RETENTION = timedelta(days=30)
PURGE_BATCH_SIZE = 1000
# A younger file may belong to a request that has not committed yet.
ORPHAN_PHOTO_AGE = timedelta(minutes=10)


def delete_expired_mail() -> None:
    expired_mail = Mail.objects.filter(created_at__lte=timezone.now() - MAIL_RETENTION)
    while ids := list(expired_mail.values_list("id", flat=True)[:PURGE_BATCH_SIZE]):
        Mail.objects.filter(id__in=ids).delete()


def delete_orphan_photos() -> None:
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
