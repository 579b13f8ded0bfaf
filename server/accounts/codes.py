import logging
import secrets
from contextlib import closing
from datetime import timedelta

from django.db import transaction
from django.utils import timezone, translation
from django.utils.translation import gettext

from accounts.models import SignInCode
from core.digests import compute_digest
from core.errors import ApiError
from core.messages import render_message
from core.smtp import SmtpError, SmtpSession

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
# The app waits 8 s for a response.
SMTP_TIMEOUT_SECONDS = 5


def create_code(email: str) -> str:
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "digest": _compute_code_digest(email, code),
            "attempt_count": 0,
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        },
    )
    return code


def send_code(email: str, code: str, language: str) -> None:
    """Send within the request: the code is never stored in clear and waits in no queue."""
    with translation.override(language):
        message = render_message(
            "accounts/code",
            {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES},
            subject=gettext("Your Wayflare sign-in code"),
            recipient=email,
        )
    try:
        with closing(SmtpSession(SMTP_TIMEOUT_SECONDS)) as session:
            session.send_message(message)
    except SmtpError as error:
        logger.warning("Sign-in code was not sent: %s", error)
        if error.is_permanent:
            raise ApiError(400, "rejected", "The address does not accept mail.", "email") from error
        raise ApiError(503, "mail_unavailable", "The mail server is unavailable.") from error


def redeem_code(email: str, code: str) -> None:
    with transaction.atomic():
        stored_code = SignInCode.objects.select_for_update().filter(email=email).first()
        if (
            stored_code is None
            or stored_code.expires_at <= timezone.now()
            or stored_code.attempt_count >= MAX_ATTEMPT_COUNT
        ):
            raise ApiError(400, "expired_code", "The code has expired or is used up.", "code")
        if secrets.compare_digest(stored_code.digest, _compute_code_digest(email, code)):
            stored_code.delete()
            return
        stored_code.attempt_count += 1
        stored_code.save()
    # Raised after the commit, so that the attempt stays counted.
    raise ApiError(400, "invalid_code", "The code is incorrect.", "code")


def _compute_code_digest(email: str, code: str) -> str:
    return compute_digest("sign-in code", f"{email} {code}")
