"""Settings for local development and tests. Environment variables override the defaults."""

import os
from pathlib import Path

from corsheaders.defaults import default_headers

_DATA_DIRECTORY = Path(__file__).resolve().parents[2] / "var"
_DEFAULT_ENVIRONMENT = {
    "SECRET_KEY": "insecure-key-for-local-development-only",
    "PUBLIC_URL": "http://localhost:8000",
    "TRUSTED_PROXY_COUNT": "0",
    "DATABASE_URL": "postgres:///wayflare",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "EMAIL_URL": "smtp://127.0.0.1:1025",
    "EMAIL_FROM_ADDRESS": "alerts@wayflare.example",
    "PHOTO_DIRECTORY": str(_DATA_DIRECTORY / "photos"),
    "GEOIP_DATABASE_PATH": str(_DATA_DIRECTORY / "GeoLite2-City.mmdb"),
}
for _name, _value in _DEFAULT_ENVIRONMENT.items():
    os.environ.setdefault(_name, _value)

from config.settings.base import *  # noqa: E402

# A phone connects by this machine's LAN address. DEBUG stays off for the same reason.
ALLOWED_HOSTS = ["*"]

# The app's browser preview is served from another port.
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = [*default_headers, "idempotency-key"]
CORS_EXPOSE_HEADERS = ["retry-after"]
