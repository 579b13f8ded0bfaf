import logging
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv4Address, IPv6Address
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from django.conf import settings
from django.utils import timezone
from geoip2.database import Reader
from geoip2.errors import AddressNotFoundError
from maxminddb import InvalidDatabaseError

from core.errors import ApiError

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class IpLocation:
    latitude: float
    longitude: float
    country_code: str
    accuracy_m: int | None
    utc_offset_minutes: int | None


def locate_ip(address: IPv4Address | IPv6Address) -> IpLocation:
    try:
        # Opening only maps the file, and picks up a replaced file without a restart.
        with Reader(settings.GEOIP_DATABASE_PATH) as reader:
            record = reader.city(address)
    except AddressNotFoundError as error:
        raise ApiError(404, "unknown_address", "The IP address has no record.") from error
    # geoip2 raises TypeError for a file of another edition, such as GeoLite2 Country.
    except (OSError, InvalidDatabaseError, TypeError) as error:
        logger.error("GEOIP_DATABASE_PATH is unreadable: %s", error)
        raise ApiError(503, "geo_unavailable", "The IP database is unavailable.") from error

    location, country_code = record.location, record.country.iso_code
    if location.latitude is None or location.longitude is None or country_code is None:
        raise ApiError(404, "incomplete_location", "The record lacks coordinates or a country.")
    return IpLocation(
        latitude=location.latitude,
        longitude=location.longitude,
        country_code=country_code,
        accuracy_m=None if location.accuracy_radius is None else location.accuracy_radius * 1000,
        utc_offset_minutes=_get_utc_offset_minutes(location.time_zone),
    )


def _get_utc_offset_minutes(time_zone: str | None) -> int | None:
    if time_zone is None:
        return None
    try:
        offset = timezone.now().astimezone(ZoneInfo(time_zone)).utcoffset()
    except ZoneInfoNotFoundError:
        logger.error("The IP database names a time zone that tzdata lacks; update tzdata")
        return None
    assert offset is not None
    return offset // timedelta(minutes=1)
