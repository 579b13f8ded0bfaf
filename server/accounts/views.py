from datetime import timedelta
from ipaddress import ip_network

from django.conf import settings
from django.contrib.auth.hashers import make_password
from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.codes import create_code, redeem_code, send_code
from accounts.models import Session, SignInCode, User
from accounts.serializers import CodeSerializer, SessionSerializer, VerifySerializer
from accounts.tokens import get_session_id, get_user, lock_user, renew_session, start_session
from core.client_ip import get_client_ip
from core.limits import enforce_rate_limit
from core.schema import RETRY_AFTER_HEADER, describe_error, describe_responses
from core.views import PublicView

LIMIT_WINDOW = timedelta(hours=1)


def _enforce_ip_limit(request: Request) -> None:
    address = get_client_ip(request)
    # One IPv6 subscriber controls a whole /64.
    network = ip_network((address.packed, 64 if address.version == 6 else 32), strict=False)
    limit = settings.SIGN_IN_REQUESTS_PER_IP_PER_HOUR
    enforce_rate_limit("sign-in requests per IP address", str(network), limit, LIMIT_WINDOW)


class CodeView(PublicView):
    @extend_schema(
        operation_id="requestCode",
        request=CodeSerializer,
        parameters=[RETRY_AFTER_HEADER],
        responses=describe_responses(
            {
                204: None,
                429: describe_error("`rate_limited`."),
                503: describe_error("`mail_unavailable` or `database_unavailable`."),
            },
            has_body=True,
            is_public=True,
        ),
    )
    def post(self, request: Request) -> Response:
        """Mails a sign-in code, which replaces the address's earlier one."""
        serializer = CodeSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        email = serializer.validated_data["email"]
        _enforce_ip_limit(request)
        limit = settings.SIGN_IN_CODES_PER_ADDRESS_PER_HOUR
        enforce_rate_limit("codes per email address", email, limit, LIMIT_WINDOW)
        send_code(email, create_code(email), serializer.validated_data["language"])
        return Response(status=204)


class VerifyView(PublicView):
    @extend_schema(
        operation_id="verifyCode",
        request=VerifySerializer,
        parameters=[RETRY_AFTER_HEADER],
        responses=describe_responses(
            {
                200: SessionSerializer,
                400: describe_error("`invalid_code`, `expired_code`, or invalid input."),
                429: describe_error("`rate_limited`."),
            },
            has_body=True,
            is_public=True,
        ),
    )
    def post(self, request: Request) -> Response:
        """Exchanges a code for a token. The first sign-in creates the account."""
        serializer = VerifySerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        email = serializer.validated_data["email"]
        _enforce_ip_limit(request)
        redeem_code(email, serializer.validated_data["code"])
        user, _ = User.objects.get_or_create(
            email=email, defaults={"password": make_password(None)}
        )
        return Response(SessionSerializer({"token": start_session(user), "user": user}).data)


class RefreshView(APIView):
    @extend_schema(
        operation_id="refreshToken",
        request=None,
        responses=describe_responses({200: SessionSerializer}),
    )
    def post(self, request: Request) -> Response:
        """Returns a token valid for 2 more years. The current token stays valid."""
        token = renew_session(get_session_id(request))
        return Response(SessionSerializer({"token": token, "user": request.user}).data)


class LogoutView(APIView):
    @extend_schema(operation_id="logOut", request=None, responses=describe_responses({204: None}))
    def post(self, request: Request) -> Response:
        """Revokes every token of this sign-in."""
        Session.objects.filter(id=get_session_id(request)).delete()
        return Response(status=204)


class AccountView(APIView):
    @extend_schema(operation_id="deleteAccount", responses=describe_responses({204: None}))
    def delete(self, request: Request) -> Response:
        """Erases the account with its tokens, mail and photos. Unsent mail is dropped."""
        user = get_user(request)
        with transaction.atomic():
            lock_user(user)
            SignInCode.objects.filter(email=user.email).delete()
            user.delete()
        return Response(status=204)
