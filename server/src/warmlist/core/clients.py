"""Identifies the network that an anonymous request comes from."""

import hashlib
from ipaddress import IPv6Address, IPv6Network, ip_address
from typing import Annotated

from fastapi import Depends, Request

# One subscriber or office holds a whole /64, and its devices rotate through it.
IPV6_PREFIX_LENGTH = 64


def get_client_network(host: str) -> str:
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if not isinstance(address, IPv6Address):
        return str(address)
    # Every IPv4-mapped address is in the same /64.
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))


async def get_client_key(request: Request) -> str:
    """Behind a proxy in FORWARDED_ALLOW_IPS, uvicorn takes the client from X-Forwarded-For."""
    network = get_client_network(request.client.host if request.client else "")
    return hashlib.sha256(network.encode()).hexdigest()


ClientKey = Annotated[str, Depends(get_client_key)]
