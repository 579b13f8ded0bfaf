from ipaddress import IPv4Address, IPv6Address, ip_address

from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from core.errors import ApiError


def get_client_ip(request: Request) -> IPv4Address | IPv6Address:
    """Read X-Forwarded-For only as far back as TRUSTED_PROXY_COUNT allows."""
    try:
        address = ip_address(BaseThrottle().get_ident(request))
    except ValueError as error:
        raise ApiError(400, "invalid_client_ip", "The client IP address is malformed.") from error
    if isinstance(address, IPv6Address) and address.ipv4_mapped:
        return address.ipv4_mapped
    return address
