from collections.abc import Callable

from django.db import connection
from django.http import HttpRequest, HttpResponse
from django.test.utils import CaptureQueriesContext

Handler = Callable[[HttpRequest], HttpResponse]


def report_query_count(get_response: Handler) -> Handler:
    """Answer a request that has the header X-Count-Queries with X-Query-Count."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if "X-Count-Queries" not in request.headers:
            return get_response(request)
        with CaptureQueriesContext(connection) as queries:
            response = get_response(request)
        response["X-Query-Count"] = len(queries)
        return response

    return handle_request
