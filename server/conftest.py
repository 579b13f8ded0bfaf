from unittest.mock import Mock

import pytest
from aiosmtpd.controller import Controller
from rest_framework.test import APIClient

from harness.processes import find_free_port
from relay.tasks import send_due_deliveries
from tests.support import ScriptedSmtpHandler, create_client


@pytest.fixture(autouse=True)
def photo_directory(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "photos"
    settings.MEDIA_ROOT.mkdir()
    return settings.MEDIA_ROOT


@pytest.fixture(autouse=True)
def publish_task(monkeypatch):
    """Keeps in-process tests from publishing to the development broker."""
    publish = Mock()
    monkeypatch.setattr(send_due_deliveries, "apply_async", publish)
    return publish


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def client(db):
    return create_client("ana@example.com")


@pytest.fixture
def smtp(settings):
    """A real SMTP server on loopback, which Django is configured to use."""
    handler = ScriptedSmtpHandler()
    controller = Controller(handler, "127.0.0.1", find_free_port(), ready_timeout=30)
    controller.start()
    settings.EMAIL_BACKEND = "core.smtp.SharedTlsContextBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", controller.port
    yield handler
    controller.stop()
