from uuid import UUID, uuid4

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.tokens import get_user
from core.errors import ApiError
from core.schema import RETRY_AFTER_HEADER, describe_error, describe_responses
from relay.cancellation import cancel_mail
from relay.intake import accept_mail
from relay.models import Mail
from relay.serializers import (
    MAX_BODY_BYTES,
    MAX_PHOTO_BYTES,
    AcceptedMailSerializer,
    MailSerializer,
    MailStatusSerializer,
    MessageSerializer,
    PhotoMailSerializer,
)

KEY_HEADER = "Idempotency-Key"
MAX_PHOTO_REQUEST_BYTES = MAX_PHOTO_BYTES + 2 * MAX_BODY_BYTES

extend_submission_schema = extend_schema(
    parameters=[
        OpenApiParameter(
            KEY_HEADER,
            UUID,
            OpenApiParameter.HEADER,
            description="Becomes the mail's id. A request with a known key sends nothing.",
        ),
        RETRY_AFTER_HEADER,
    ],
    responses=describe_responses(
        {
            202: AcceptedMailSerializer,
            409: describe_error("`mail_cancelled`: the key was cancelled before any message left."),
            429: describe_error("`quota_exceeded`."),
        },
        has_body=True,
    ),
)


def _get_mail_key(request: Request) -> UUID:
    header = request.headers.get(KEY_HEADER)
    try:
        return uuid4() if header is None else UUID(header)
    except ValueError as error:
        raise ApiError(400, "invalid", f"{KEY_HEADER} must be a UUID.", KEY_HEADER) from error


def _submit_mail(request: Request, serializer_class: type[MessageSerializer]) -> Response:
    key = _get_mail_key(request)
    serializer = serializer_class(data=request.data)
    serializer.is_valid(raise_exception=True)
    accept_mail(get_user(request), key, **serializer.validated_data)
    return Response(AcceptedMailSerializer({"id": key}).data, status=202)


class MailView(APIView):
    long_text_field = "body"

    @extend_schema(operation_id="sendMail", request=MailSerializer)
    @extend_submission_schema
    def post(self, request: Request) -> Response:
        """Accepts a text for delivery to each recipient, now or at `sendAt`."""
        return _submit_mail(request, MailSerializer)


class PhotoMailView(APIView):
    parser_classes = [MultiPartParser]
    long_text_field = "body"

    @extend_schema(operation_id="sendPhotoMail", request=PhotoMailSerializer)
    @extend_submission_schema
    def post(self, request: Request) -> Response:
        """Accepts a photo for delivery to each recipient."""
        # Django sets no limit on files, and would write any upload to disk before validation.
        if int(request.headers.get("Content-Length") or 0) > MAX_PHOTO_REQUEST_BYTES:
            message = f"The request exceeds {MAX_PHOTO_REQUEST_BYTES} bytes."
            raise ApiError(413, "too_large", message, "image")
        return _submit_mail(request, PhotoMailSerializer)


@extend_schema(parameters=[OpenApiParameter("id", UUID, OpenApiParameter.PATH)])
class MailStatusView(APIView):
    @extend_schema(
        operation_id="getMail",
        responses=describe_responses(
            {200: MailStatusSerializer, 404: describe_error("This user has no mail with this id.")}
        ),
    )
    def get(self, request: Request, id: UUID) -> Response:
        """Returns each recipient's state."""
        mail = Mail.objects.only("key", "send_at").filter(user=get_user(request), key=id).first()
        if mail is None:
            raise ApiError(404, "not_found", "No mail has this id.")
        return Response(MailStatusSerializer(mail).data, headers={"Cache-Control": "no-store"})

    @extend_schema(
        operation_id="cancelMail",
        parameters=[RETRY_AFTER_HEADER],
        responses=describe_responses(
            {
                200: MailStatusSerializer,
                404: describe_error("The id is not a UUID."),
                429: describe_error("`rate_limited`."),
            }
        ),
    )
    def delete(self, request: Request, id: UUID) -> Response:
        """Cancels every queued recipient. For `sending` and `sent` it comes too late.

        For an id that has not arrived, `recipients` is empty and a later POST gets a 409.
        """
        return Response(MailStatusSerializer(cancel_mail(get_user(request), id)).data)
