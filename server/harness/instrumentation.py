"""The URL configuration and middleware that the benchmark adds to the server."""

from collections.abc import Callable
from uuid import uuid4

from django.db import connection
from django.http import HttpRequest, HttpResponse
from django.test.utils import CaptureQueriesContext
from django.urls import path
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config import urls
from relay.models import Block

Handler = Callable[[HttpRequest], HttpResponse]


def count_queries(get_response: Handler) -> Handler:
    def handle_request(request: HttpRequest) -> HttpResponse:
        if "X-Count-Queries" not in request.headers:
            return get_response(request)
        with CaptureQueriesContext(connection) as queries:
            response = get_response(request)
        response["X-Query-Count"] = len(queries)
        return response

    return handle_request


class BaselineView(APIView):
    """Authenticates and inserts one row."""

    def post(self, request: Request) -> Response:
        row = Block.objects.create(pair_digest=uuid4().hex)
        return Response({"id": row.pair_digest}, status=202)


urlpatterns = [*urls.urlpatterns, path("baseline", BaselineView.as_view())]
handler400, handler404, handler500 = urls.handler400, urls.handler404, urls.handler500
