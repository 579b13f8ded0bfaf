"""Every error response has the shape {"error": {"code", "message", "field"}}."""

import logging
from typing import Any

from django.core.exceptions import RequestDataTooBig, TooManyFieldsSent, TooManyFilesSent
from django.db import OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from core.errors import ApiError

logger = logging.getLogger(__name__)


def _build_error_body(code: str, message: str, field: str | None = None) -> dict[str, Any]:
    return {"error": {"code": code, "message": message, "field": field}}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, OperationalError):
        logger.error("Database operation failed", exc_info=exception)
        exception = ApiError(503, "database_unavailable", "The database is unavailable.")
    elif isinstance(exception, RequestDataTooBig):
        # The request is refused unread, so the view says which field can be this large.
        field = getattr(context["view"], "long_text_field", None)
        exception = ApiError(413, "too_large", "The request is too large.", field)
    elif isinstance(exception, TooManyFieldsSent | TooManyFilesSent):
        exception = ApiError(413, "too_large", "The request has too many fields.")

    response = exception_handler(exception, context)
    if response is None or not isinstance(exception, exceptions.APIException):
        return None
    detail = _get_first_detail(exception.detail)
    response.data = _build_error_body(detail.code or "invalid", detail, _get_field(exception))
    return response


def _get_first_detail(detail: Any) -> exceptions.ErrorDetail:
    if isinstance(detail, exceptions.ErrorDetail):
        return detail
    children = detail.values() if isinstance(detail, dict) else detail
    return _get_first_detail(next(iter(children)))


def _get_field(exception: exceptions.APIException) -> str | None:
    if isinstance(exception, ApiError):
        return exception.field
    if isinstance(exception, exceptions.ValidationError) and isinstance(exception.detail, dict):
        field = str(next(iter(exception.detail)))
        return None if field == "non_field_errors" else field
    return None


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(_build_error_body("bad_request", "The request is malformed."), status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(_build_error_body("not_found", "No route has this path."), status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(_build_error_body("server_error", "Internal server error."), status=500)
