from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from core.client_ip import get_client_ip
from core.schema import describe_error
from core.views import PublicView
from geo.lookup import IpLocation, locate_ip


class IpLocationSerializer(serializers.Serializer[IpLocation]):
    lat = serializers.FloatField(source="latitude")
    lon = serializers.FloatField(source="longitude")
    countryCode = serializers.CharField(source="country_code")
    accuracyM = serializers.IntegerField(source="accuracy_m", allow_null=True)
    utcOffsetMinutes = serializers.IntegerField(
        source="utc_offset_minutes", allow_null=True, help_text="Positive east of Greenwich."
    )


class IpLocationView(PublicView):
    @extend_schema(
        operation_id="getIpLocation",
        responses={
            200: IpLocationSerializer,
            400: describe_error("`invalid_client_ip`."),
            404: describe_error("`unknown_address` or `incomplete_location`."),
            503: describe_error("`geo_unavailable`."),
        },
    )
    def get(self, request: Request) -> Response:
        """Returns the approximate location of the caller's IP address."""
        location = locate_ip(get_client_ip(request))
        return Response(IpLocationSerializer(location).data, headers={"Cache-Control": "no-store"})
