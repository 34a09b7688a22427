"""Keeps user-supplied hosts from reaching the server's own network."""

import socket
from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass
from ipaddress import IPv4Address, IPv6Address, IPv6Network, ip_address

from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode

Resolver = Callable[[str], Sequence[str]]

NAT64_NETWORK = IPv6Network("64:ff9b::/96")
GLOBAL_UNICAST_NETWORK = IPv6Network("2000::/3")


def resolve_host(host: str) -> list[str]:
    """Return the IP addresses of `host` in the system's order of preference."""
    records = socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [str(socket_address[0]) for *_, socket_address in records]


def is_public_address(address: IPv4Address | IPv6Address) -> bool:
    if isinstance(address, IPv4Address):
        return address.is_global and not address.is_multicast
    # NAT64 and 6to4 gateways forward to the IPv4 address that the IPv6 address embeds.
    if address in NAT64_NETWORK:
        return is_public_address(IPv4Address(address.packed[-4:]))
    if address.sixtofour is not None:
        return is_public_address(address.sixtofour)
    return address in GLOBAL_UNICAST_NETWORK and address.is_global


@dataclass(frozen=True)
class AddressGuard:
    resolver: Resolver
    allowed_private_hosts: Collection[str] = ()

    def resolve_allowed_addresses(self, host: str) -> Sequence[str]:
        """Return the addresses of `host`, all of which passed the check.

        Callers connect to these addresses and never to `host`, because a second
        DNS lookup could return an address that was not checked.
        """
        try:
            addresses = self.resolver(host)
        except (OSError, UnicodeError) as error:
            raise ConnectorError(
                ConnectorErrorCode.HOST_UNREACHABLE, f"host {host!r} does not resolve"
            ) from error
        if host.lower() in {allowed_host.lower() for allowed_host in self.allowed_private_hosts}:
            return addresses
        if not all(is_public_address(ip_address(address)) for address in addresses):
            raise ConnectorError(
                ConnectorErrorCode.HOST_NOT_ALLOWED,
                f"host {host!r} resolves to a non-public address "
                "and is not in allowed_private_hosts",
            )
        return addresses
