import logging
from typing import Any

from django.db import connection
from drf_spectacular.utils import extend_schema
from kombu.exceptions import OperationalError as BrokerError
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from config import celery_app
from core.schema import describe_responses
from core.views import PublicView

logger = logging.getLogger(__name__)


class HealthSerializer(serializers.Serializer[Any]):
    database = serializers.ChoiceField(["ok"])
    broker = serializers.ChoiceField(["ok", "unavailable"])


class HealthView(PublicView):
    @extend_schema(
        operation_id="getHealth",
        responses=describe_responses({200: HealthSerializer}, is_public=True),
    )
    def get(self, request: Request) -> Response:
        """Answers 200 without the broker too, since mail is still accepted."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"database": "ok", "broker": _get_broker_status()})


def _get_broker_status() -> str:
    try:
        with celery_app.connection_for_write() as broker:
            broker.ensure_connection(max_retries=0)
    except BrokerError as error:
        logger.error("Broker is unavailable: %s", error)
        return "unavailable"
    return "ok"
