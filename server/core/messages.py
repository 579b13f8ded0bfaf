from typing import Any

from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string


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
