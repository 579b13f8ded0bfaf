"""Settings shared by every environment. docs/deployment.md lists the variables."""

from datetime import timedelta
from pathlib import Path

import environ

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parents[2]

SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
TRUSTED_PROXY_COUNT: int = env.int("TRUSTED_PROXY_COUNT")

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "core",
    "accounts",
    "relay",
    "geo",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
AUTH_USER_MODEL = "accounts.User"

DATABASES = {"default": env.db("DATABASE_URL")}
DATABASES["default"]["OPTIONS"] = {
    # The app waits 8 s for a response; psycopg's default is 130 s.
    "connect_timeout": 5,
    # PostgreSQL logs the text of a failed statement, which would otherwise contain the message.
    "server_side_binding": True,
    **DATABASES["default"].get("OPTIONS", {}),
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

TIME_ZONE = "UTC"
LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("fr", "French")]
LOCALE_PATHS = [BASE_DIR / "locale"]

# A mail body has up to 1 MiB, and JSON escapes take up to 6 bytes for each of its bytes.
DATA_UPLOAD_MAX_MEMORY_SIZE = 7 * 1024 * 1024
MEDIA_ROOT = env.str("PHOTO_DIRECTORY")
FILE_UPLOAD_PERMISSIONS = 0o600
GEOIP_DATABASE_PATH: str = env.str("GEOIP_DATABASE_PATH")

# Rate limits and quotas. PostgreSQL counts them, in windows that open at the first request.
SIGN_IN_CODES_PER_ADDRESS_PER_HOUR: int = env.int("SIGN_IN_CODES_PER_ADDRESS_PER_HOUR", default=5)
# Counts code requests and verifications. Mobile carriers put many phones behind one address.
SIGN_IN_REQUESTS_PER_IP_PER_HOUR: int = env.int("SIGN_IN_REQUESTS_PER_IP_PER_HOUR", default=100)
MESSAGES_PER_ACCOUNT_PER_DAY = 2000
RECIPIENTS_PER_ACCOUNT_PER_DAY = 100
# Cancelling an id that has not arrived stores a row, so it needs a bound of its own.
EARLY_CANCELLATIONS_PER_ACCOUNT_PER_DAY = 2000

_smtp = env.email_url("EMAIL_URL")
EMAIL_BACKEND = "core.smtp.SharedTlsContextBackend"
EMAIL_HOST = _smtp["EMAIL_HOST"]
EMAIL_PORT = _smtp["EMAIL_PORT"]
EMAIL_HOST_USER = _smtp["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = _smtp["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = _smtp.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = _smtp.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = f"Wayflare <{env.str('EMAIL_FROM_ADDRESS')}>"

MAIL_RETRY_DELAYS_SECONDS = [30, 120, 600]
# EMAIL_TIMEOUT applies to each of about 10 SMTP steps, so a live attempt ends within the lease.
MAIL_LEASE_SECONDS = 120
MAIL_SWEEP_INTERVAL_SECONDS = 2

CELERY_BROKER_URL = env.str("REDIS_URL")
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": env.str("REDIS_KEY_PREFIX", default="wayflare:"),
    # A request must not wait for an unavailable broker: the sweep finds its deliveries.
    "max_retries": 0,
    "socket_connect_timeout": 1,
    "socket_timeout": 1,
}
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_DEFAULT_QUEUE = "alerts"
# Celery otherwise reconnects to PostgreSQL for every task.
CELERY_DB_REUSE_MAX = 1000
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_BEAT_SCHEDULE = {
    **{
        f"sweep-{queue}": {
            "task": "relay.tasks.send_due_deliveries",
            "schedule": MAIL_SWEEP_INTERVAL_SECONDS,
            "args": [queue],
            "options": {"queue": queue, "expires": 60},
        }
        for queue in ("alerts", "photos")
    },
    # Purges run on the photo workers, so that they never delay an alert.
    **{
        task: {"task": task, "schedule": timedelta(minutes=10), "options": {"queue": "photos"}}
        for task in (
            "accounts.tasks.purge_expired_sign_ins",
            "core.tasks.purge_expired_counters",
            "relay.tasks.purge_expired_mail",
        )
    },
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.tokens.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.UnicodeJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "core.error_handlers.handle_api_exception",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    "URL_FORMAT_OVERRIDE": None,
}
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(days=730),
    # A host whose clock lags would answer a new token with 401, which the app treats as revocation.
    "LEEWAY": timedelta(minutes=5),
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Wayflare API",
    "DESCRIPTION": "Sign-in, mail relay and IP location for the Wayflare app.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
}
