import logging
import smtplib
import ssl
from functools import cache

from django.core.mail import EmailMessage, get_connection
from django.core.mail.backends.smtp import EmailBackend
from django.utils.functional import cached_property

logger = logging.getLogger(__name__)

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


@cache
def _get_tls_context() -> ssl.SSLContext:
    return ssl.create_default_context()


class SharedTlsContextBackend(EmailBackend):
    """Django's backend parses the CA store per instance, which costs more than several messages."""

    @cached_property
    def ssl_context(self) -> ssl.SSLContext:
        return _get_tls_context()


class SmtpSession:
    """Connects for the first message, and reuses the connection until an error or `close`."""

    def __init__(self, timeout_seconds: float | None = None) -> None:
        self._backend = get_connection(timeout=timeout_seconds)

    def send_message(self, message: EmailMessage) -> None:
        try:
            is_new_connection = self._backend.open()
            try:
                self._backend.send_messages([message])
            except smtplib.SMTPSenderRefused:
                if is_new_connection:
                    raise
                # A server that limits the messages per connection refuses the next MAIL FROM.
                self.close()
                self.send_message(message)
        except OSError as error:
            self.close()
            raise SmtpError(error) from None

    def close(self) -> None:
        """Does not raise: a failed QUIT does not undo the messages already accepted."""
        try:
            self._backend.close()
        except OSError as error:
            logger.warning("SMTP connection did not close cleanly: %s", SmtpError(error))
