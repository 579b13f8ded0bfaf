import os
import secrets
import subprocess
import sys

import pytest
from django.core.management import call_command
from django.db import connection

from harness.processes import SERVER_DIRECTORY

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "PUBLIC_URL": "https://api.example.com",
    "TRUSTED_PROXY_COUNT": "1",
    "DATABASE_URL": "postgres:///wayflare",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "EMAIL_URL": "smtp+tls://user:password@smtp.example.com:587",
    "EMAIL_FROM_ADDRESS": "alerts@example.com",
    "PHOTO_DIRECTORY": "/srv/wayflare/photos",
    "GEOIP_DATABASE_PATH": "/srv/wayflare/GeoLite2-City.mmdb",
}


def run_production_python(arguments, **overrides):
    environment = {"PATH": os.environ["PATH"], **PRODUCTION_ENVIRONMENT, **overrides}
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env={name: value for name, value in environment.items() if value is not None},
        capture_output=True,
        text=True,
    )


def test_production_passes_the_deployment_check():
    result = run_production_python(["manage.py", "check", "--deploy", "--fail-level=WARNING"])

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", None),
        ("SECRET_KEY", "short"),
        ("DATABASE_URL", None),
        ("EMAIL_URL", None),
        ("TRUSTED_PROXY_COUNT", None),
        ("PUBLIC_URL", "http://api.example.com"),
    ],
)
def test_production_refuses_to_start_without_a_valid_setting(name, value):
    result = run_production_python(["-c", "import config.wsgi"], **{name: value})

    assert result.returncode == 1
    assert name in result.stderr.splitlines()[-1]


def test_models_match_the_migrations(db, capsys):
    call_command("makemigrations", "--check", "--dry-run")

    assert capsys.readouterr().out == "No changes detected\n"


def test_statement_text_omits_parameter_values(db):
    with connection.cursor() as cursor:
        cursor.execute("SELECT current_query(), %s", ["I need help"])

        assert cursor.fetchone() == ("SELECT current_query(), $1", "I need help")


def test_openapi_file_is_current(tmp_path):
    generated = tmp_path / "openapi.yaml"

    call_command("spectacular", "--validate", "--fail-on-warn", file=generated)

    assert (SERVER_DIRECTORY / "openapi.yaml").read_text() == generated.read_text()


def test_development_allows_the_browser_previews_headers(anonymous_client):
    headers = {"Origin": "http://localhost:8081", "Access-Control-Request-Method": "POST"}

    response = anonymous_client.options("/mail", headers=headers)

    assert "idempotency-key" in response["Access-Control-Allow-Headers"]
