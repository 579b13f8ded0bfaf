import re
from urllib.parse import urlsplit

from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.utils import translation
from django.utils.translation import gettext

from core.digests import compute_digest
from core.messages import render_message
from relay.blocks import build_block_url
from relay.models import Delivery

# Only the app's map link becomes an anchor, so that the relay lends no credibility to others.
MAP_URL_PATTERN = re.compile(r"(https://maps\.google\.com/\?q=-?[0-9]+\.[0-9]+,-?[0-9]+\.[0-9]+)")


def build_message(delivery: Delivery) -> EmailMultiAlternatives:
    mail, sender = delivery.mail, delivery.mail.user.email
    block_url = build_block_url(sender, delivery.recipient, mail.language)
    # Django checks SMTP's line length limit by splitlines(), but only \n ends a line on the wire.
    body = "\n".join(mail.body.splitlines())
    # Text at even indexes, map URLs at odd ones.
    body_segments = MAP_URL_PATTERN.split(body)
    context = {
        "sender": sender,
        "body": body,
        "body_segments": body_segments,
        "map_url": body_segments[-2] if len(body_segments) > 1 else None,
        "has_photo": bool(mail.photo),
        "block_url": block_url,
    }
    with translation.override(mail.language):
        subject = mail.subject or gettext("Photo from %(sender)s") % {"sender": sender}
        message = render_message(
            "relay/mail", context, subject=subject, recipient=delivery.recipient
        )

    # A word joiner keeps mail clients from decoding the user's text as an RFC 2047 encoded word.
    message.subject = subject.replace("=?", "=\N{WORD JOINER}?")
    message.reply_to = [sender]
    message.extra_headers = {
        "Message-ID": _build_message_id(delivery),
        "List-Unsubscribe": f"<{block_url}>",
        "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    }
    if mail.photo:
        with mail.photo.open("rb") as photo:
            message.attach("photo.jpg", photo.read(), "image/jpeg")
    return message


def _build_message_id(delivery: Delivery) -> str:
    """Every attempt has the same id, which lets a mailbox drop a duplicate."""
    digest = compute_digest("message id", f"{delivery.mail.key} {delivery.id}")
    return f"<{digest[:32]}@{urlsplit(settings.PUBLIC_URL).hostname}>"
