from datetime import timedelta

from django.utils import timezone

from core.limits import enforce_rate_limit
from core.models import Counter
from core.tasks import purge_expired_counters


def test_purge_keeps_only_open_windows(db, time_machine):
    enforce_rate_limit("hourly requests", "subject", 1, timedelta(hours=1))
    enforce_rate_limit("daily requests", "subject", 1, timedelta(days=1))
    time_machine.move_to(timezone.now() + timedelta(hours=2))

    purge_expired_counters()

    assert Counter.objects.get().expires_at > timezone.now()
