from datetime import UTC, datetime

import pytest
from mmdb_writer import MMDBWriter
from netaddr import IPSet

from tests.support import get_error

FRANCE = {"iso_code": "FR"}
PARIS = {"latitude": 48.85, "longitude": 2.35}
RECORDS = {
    "192.0.2.1/32": {
        "country": FRANCE,
        "location": {**PARIS, "accuracy_radius": 20, "time_zone": "Europe/Paris"},
    },
    "192.0.2.2/32": {"country": FRANCE},
    "192.0.2.3/32": {"location": PARIS},
    "192.0.2.4/32": {"country": FRANCE, "location": PARIS},
    "192.0.2.5/32": {"country": FRANCE, "location": {**PARIS, "time_zone": "Europe/Unknown"}},
    "2001:db8::/32": {
        "country": {"iso_code": "CA"},
        "location": {"latitude": 47.56, "longitude": -52.71, "time_zone": "America/St_Johns"},
    },
}


@pytest.fixture(autouse=True)
def database_path(settings, tmp_path):
    writer = MMDBWriter(ip_version=6, ipv4_compatible=True, database_type="GeoLite2-City")
    for network, record in RECORDS.items():
        writer.insert_network(IPSet([network]), record)
    path = tmp_path / "city.mmdb"
    writer.to_db_file(str(path))
    settings.GEOIP_DATABASE_PATH = str(path)
    return path


def locate_ip(client, address, **extra):
    return client.get("/geo/ip", REMOTE_ADDR=address, **extra)


def test_known_address_is_located_without_sign_in(anonymous_client, time_machine):
    time_machine.move_to(datetime(2027, 1, 15, tzinfo=UTC))

    assert locate_ip(anonymous_client, "192.0.2.1").json() == {
        "lat": 48.85,
        "lon": 2.35,
        "countryCode": "FR",
        "accuracyM": 20000,
        "utcOffsetMinutes": 60,
    }


@pytest.mark.parametrize(
    ("address", "expected_offset"),
    [("192.0.2.1", 120), ("2001:db8::1", -150), ("192.0.2.4", None), ("192.0.2.5", None)],
)
def test_utc_offset_is_the_current_one(anonymous_client, time_machine, address, expected_offset):
    time_machine.move_to(datetime(2027, 7, 15, tzinfo=UTC))

    assert locate_ip(anonymous_client, address).json()["utcOffsetMinutes"] == expected_offset


def test_unknown_address_is_reported(anonymous_client):
    assert get_error(locate_ip(anonymous_client, "203.0.113.1")) == (404, "unknown_address", None)


@pytest.mark.parametrize("address", ["192.0.2.2", "192.0.2.3"])
def test_record_without_coordinates_or_country_is_reported(anonymous_client, address):
    assert get_error(locate_ip(anonymous_client, address)) == (404, "incomplete_location", None)


def test_missing_file_is_reported(anonymous_client, database_path):
    database_path.unlink()

    assert get_error(locate_ip(anonymous_client, "192.0.2.1")) == (503, "geo_unavailable", None)


@pytest.mark.parametrize("content", [b"", b"not a database"])
def test_corrupt_file_is_reported(anonymous_client, database_path, content):
    database_path.write_bytes(content)

    assert get_error(locate_ip(anonymous_client, "192.0.2.1")) == (503, "geo_unavailable", None)


def test_file_of_another_edition_is_reported(anonymous_client, database_path):
    writer = MMDBWriter(database_type="GeoLite2-Country")
    writer.insert_network(IPSet(["192.0.2.1/32"]), {"country": FRANCE})
    writer.to_db_file(str(database_path))

    assert get_error(locate_ip(anonymous_client, "192.0.2.1")) == (503, "geo_unavailable", None)


@pytest.mark.parametrize(
    ("proxy_count", "forwarded_for", "expected_status"),
    [
        (0, "192.0.2.1", 404),
        (1, "192.0.2.1", 200),
        (1, "192.0.2.1, 203.0.113.9", 404),
        (2, "192.0.2.1, 203.0.113.9", 200),
        (1, "unknown", 400),
    ],
)
def test_forwarded_for_is_trusted_only_as_configured(
    anonymous_client, settings, proxy_count, forwarded_for, expected_status
):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}

    response = locate_ip(anonymous_client, "203.0.113.1", HTTP_X_FORWARDED_FOR=forwarded_for)

    assert response.status_code == expected_status
