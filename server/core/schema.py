from typing import Any

from drf_spectacular.utils import OpenApiParameter, OpenApiResponse
from rest_framework import serializers

RETRY_AFTER_HEADER = OpenApiParameter(
    "Retry-After",
    int,
    OpenApiParameter.HEADER,
    required=True,
    description="Seconds until the limit resets.",
    response=[429],
)


class ErrorDetailSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()
    field = serializers.CharField(allow_null=True)


class ErrorSerializer(serializers.Serializer[Any]):
    error = ErrorDetailSerializer()


def describe_error(description: str) -> OpenApiResponse:
    return OpenApiResponse(ErrorSerializer, description)


def describe_responses(
    responses: dict[int, Any], *, has_body: bool = False, is_public: bool = False
) -> dict[int, Any]:
    """Add the errors that every route with these properties can return."""
    common = {503: describe_error("`database_unavailable`.")}
    if not is_public:
        common[401] = describe_error("The token is missing, invalid, expired or revoked.")
    if has_body:
        common[400] = describe_error("Malformed body, or an invalid value in `field`.")
        common[413] = describe_error("`too_large`.")
        common[415] = describe_error("`unsupported_media_type`.")
    return dict(sorted((common | responses).items()))
