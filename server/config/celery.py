import os
from typing import Any

from celery import Celery
from celery.signals import task_prerun
from django.db import close_old_connections

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

app = Celery("wayflare")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@task_prerun.connect
def check_database_connection(**kwargs: Any) -> None:
    """Apply CONN_MAX_AGE and CONN_HEALTH_CHECKS to a task, as Django does to a request."""
    close_old_connections()
