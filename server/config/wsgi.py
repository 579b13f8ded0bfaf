import os
from importlib import import_module

from django.conf import settings
from django.core.wsgi import get_wsgi_application

from config import celery_app

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

application = get_wsgi_application()
# Each process would otherwise load these during its first alert. Nothing connects yet.
for module_name in (settings.ROOT_URLCONF, "kombu.transport.redis"):
    import_module(module_name)
celery_app.finalize()
