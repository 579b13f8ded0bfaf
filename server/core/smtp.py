import smtplib
from typing import Any

from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

AUTHENTICATION_REQUIRED = 530


class SmtpError(Exception):
    """The message omits the server's reply text, which can quote the address or the content."""

    def __init__(self, cause: OSError) -> None:
        reply_code = _get_reply_code(cause)
        super().__init__(f"{type(cause).__name__}, reply code {reply_code}")
        # A 5xx for the greeting, login or sender is the operator's to fix, so it is retried.
        self.is_permanent = (
            isinstance(cause, smtplib.SMTPRecipientsRefused | smtplib.SMTPDataError)
            and reply_code is not None
            and reply_code >= 500
            and reply_code != AUTHENTICATION_REQUIRED
        )


def _get_reply_code(error: OSError) -> int | None:
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return next(iter(error.recipients.values()))[0]
    return error.smtp_code if isinstance(error, smtplib.SMTPResponseException) else None


def render_message(
    template_name: str, context: dict[str, Any], *, subject: str, recipient: str
) -> EmailMultiAlternatives:
    """Render `template_name`.txt and .html. One recipient, as smtplib hides partial refusals."""
    context = {**context, "subject": subject}
    message = EmailMultiAlternatives(
        subject, render_to_string(f"{template_name}.txt", context), to=[recipient]
    )
    message.attach_alternative(render_to_string(f"{template_name}.html", context), "text/html")
    return message


def send_message(message: EmailMultiAlternatives) -> None:
    try:
        message.send()
    except OSError as error:
        raise SmtpError(error) from None
