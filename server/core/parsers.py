import json
from collections.abc import Mapping
from typing import IO, Any

from django.conf import settings
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser, MultiPartParser

from core.errors import ApiError


def _check_content_length(parser_context: Mapping[str, Any] | None) -> None:
    """Refuse an oversized request before reading it.

    A view that accepts a large field sets `max_request_bytes` and `largest_field`.
    """
    assert parser_context is not None
    view = parser_context["view"]
    max_bytes = getattr(view, "max_request_bytes", settings.DATA_UPLOAD_MAX_MEMORY_SIZE)
    if int(parser_context["request"].headers["Content-Length"]) > max_bytes:
        field = getattr(view, "largest_field", None)
        raise ApiError(413, "too_large", f"The request exceeds {max_bytes} bytes.", field)


class BoundedJSONParser(JSONParser):
    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        _check_content_length(parser_context)
        try:
            return json.load(stream)
        except (ValueError, RecursionError) as error:
            raise ParseError("The request body is not valid JSON.") from error


class BoundedMultiPartParser(MultiPartParser):
    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        _check_content_length(parser_context)
        return super().parse(stream, media_type, parser_context)
