from django.urls import path, register_converter
from django.urls.converters import UUIDConverter

from accounts.views import AccountView, CodeView, LogoutView, RefreshView, VerifyView
from core.health import HealthView
from geo.views import IpLocationView
from relay.block_page import handle_block_page
from relay.views import MailStatusView, MailView, PhotoMailView


class AnyCaseUUIDConverter(UUIDConverter):
    regex = UUIDConverter.regex.replace("a-f", "a-fA-F")


register_converter(AnyCaseUUIDConverter, "any_case_uuid")

urlpatterns = [
    path("auth/code", CodeView.as_view()),
    path("auth/verify", VerifyView.as_view()),
    path("auth/refresh", RefreshView.as_view()),
    path("auth/logout", LogoutView.as_view()),
    path("account", AccountView.as_view()),
    path("mail", MailView.as_view()),
    path("mail/photo", PhotoMailView.as_view()),
    path("mail/<any_case_uuid:id>", MailStatusView.as_view()),
    path("block", handle_block_page, name="block"),
    path("geo/ip", IpLocationView.as_view()),
    path("health", HealthView.as_view()),
]

handler400 = "core.error_handlers.handle_bad_request"
handler404 = "core.error_handlers.handle_not_found"
handler500 = "core.error_handlers.handle_server_error"
