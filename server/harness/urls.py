"""The server's routes, and the benchmark's baseline."""

from uuid import uuid4

from django.urls import path
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config import urls
from relay.models import Block


class BaselineView(APIView):
    """Authenticates and inserts one row."""

    def post(self, request: Request) -> Response:
        row = Block.objects.create(pair_digest=uuid4().hex)
        return Response({"id": row.pair_digest}, status=202)


urlpatterns = [*urls.urlpatterns, path("baseline", BaselineView.as_view())]
handler400, handler404, handler500 = urls.handler400, urls.handler404, urls.handler500
