from django.contrib.postgres.fields import ArrayField
from django.db import models

from core.digests import DIGEST_LENGTH


class Counter(models.Model):
    """Usage of one limit by one subject. It holds only digests, and outlives an account."""

    key = models.CharField(primary_key=True, max_length=DIGEST_LENGTH)
    count = models.PositiveIntegerField(default=0)
    # The distinct values seen, for a limit on those.
    member_digests = ArrayField(models.CharField(max_length=DIGEST_LENGTH), default=list)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.key
