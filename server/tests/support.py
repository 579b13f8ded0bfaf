import email
import email.policy
import io
import re
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from threading import Barrier

from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection
from PIL import Image
from rest_framework.test import APIClient

from accounts.models import User
from accounts.tokens import start_session
from core.smtp import SmtpSession
from relay.delivery import attempt_delivery
from relay.tasks import send_due_deliveries

KEY = "3f2b8c1e-5d4a-4e6f-9a7b-1c2d3e4f5a6b"
MAP_URL = "https://maps.google.com/?q=48.85837,-2.29448"


class ScriptedSmtpHandler:
    def __init__(self):
        self.messages = []
        self.sender_reply = "250 OK"
        self.recipient_replies = {}
        self.data_reply = "250 OK"
        self.quit_reply = "221 Bye"
        self.max_messages_per_connection = None
        self.message_count_by_connection = Counter()

    async def handle_MAIL(self, server, session, envelope, address, options):
        if self.message_count_by_connection[session] == self.max_messages_per_connection:
            return "421 Too many messages on this connection"
        envelope.mail_from = address
        return self.sender_reply

    async def handle_RCPT(self, server, session, envelope, address, options):
        envelope.rcpt_tos.append(address)
        return self.recipient_replies.get(address, "250 OK")

    async def handle_DATA(self, server, session, envelope):
        if self.data_reply.startswith("250"):
            content = envelope.content.replace(b"\r\n", b"\n")
            self.messages.append(email.message_from_bytes(content, policy=email.policy.default))
            self.message_count_by_connection[session] += 1
        return self.data_reply

    async def handle_QUIT(self, server, session, envelope):
        return self.quit_reply


def get_text(message, subtype="plain"):
    return message.get_body([subtype]).get_content()


def get_error(response):
    error = response.json()["error"]
    return response.status_code, error["code"], error["field"]


def create_token_client(token):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
    return client


def create_token(address):
    user, _ = User.objects.get_or_create(email=address)
    return start_session(user)


def create_client(address):
    return create_token_client(create_token(address))


def request_code(client, address="ana@example.com", **extra):
    return client.post("/auth/code", {"email": address}, format="json", **extra)


def read_code(smtp):
    return re.match(r"\d{6}", get_text(smtp.messages[-1]))[0]


def verify_code(client, code, address="ana@example.com"):
    return client.post("/auth/verify", {"email": address, "code": code}, format="json")


def post_mail(client, key=KEY, **fields):
    mail = {"alertId": "a1", "to": ["bo@example.com"], "subject": "SOS", "body": "Help", **fields}
    headers = {"Idempotency-Key": key} if key else {}
    return client.post("/mail", mail, format="json", headers=headers)


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    output = io.BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def post_photo(client, content=None, **fields):
    image = SimpleUploadedFile("photo.jpg", encode_image() if content is None else content)
    form = {"image": image, "to": ["bo@example.com"], **fields}
    return client.post("/mail/photo", form, headers={"Idempotency-Key": KEY})


def deliver_mail():
    send_due_deliveries("alerts")
    send_due_deliveries("photos")


def send_claimed_delivery(delivery):
    with closing(SmtpSession()) as session:
        attempt_delivery(delivery, session)


def get_states(client):
    recipients = client.get(f"/mail/{KEY}").json()["recipients"]
    return [(recipient["state"], recipient["errorCode"]) for recipient in recipients]


def run_concurrently(function, thread_count):
    """Call `function(index)` in threads that start together, each on its own connection."""
    barrier = Barrier(thread_count)

    def run_thread(index):
        try:
            connection.ensure_connection()
            barrier.wait()
            return function(index)
        finally:
            connection.close()

    with ThreadPoolExecutor(thread_count) as pool:
        return list(pool.map(run_thread, range(thread_count)))
