"""Production settings over plain HTTP on loopback, with the benchmark's baseline route."""

from config.settings.production import *

SECURE_SSL_REDIRECT = False
ROOT_URLCONF = "harness.urls"
MIDDLEWARE = ["harness.middleware.report_query_count", *MIDDLEWARE]

if env.bool("HARNESS_SHORT_DELAYS"):
    MAIL_RETRY_DELAYS_SECONDS = [2] * 8
    MAIL_LEASE_SECONDS = 10
