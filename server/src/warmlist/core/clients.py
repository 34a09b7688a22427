"""Identifies the network that an anonymous request comes from."""

from ipaddress import IPv6Address, IPv6Network, ip_address
from typing import Annotated

from fastapi import Depends, Request

from warmlist.core.dependencies import Context
from warmlist.core.encryption import SERVER_KEYS_KEY, ServerKeys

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


async def get_client_key(request: Request, context: Context) -> str:
    """Behind a proxy in FORWARDED_ALLOW_IPS, uvicorn takes the client from X-Forwarded-For."""
    network = get_client_network(request.client.host if request.client else "")
    keys: ServerKeys = context.session_info[SERVER_KEYS_KEY]
    return keys.compute_digest(network)


ClientKey = Annotated[str, Depends(get_client_key)]
