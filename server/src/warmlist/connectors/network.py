"""Opens verified TLS connections to the addresses that the address guard checked."""

import socket
import ssl
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, TypeVar

from warmlist.connectors.address_guard import AddressGuard
from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode

Connection = TypeVar("Connection")


@dataclass(frozen=True)
class NetworkPolicy:
    address_guard: AddressGuard
    connect_timeout_seconds: float = 15
    # Listing a large account is slow on some servers. The worker task limits the total duration.
    read_timeout_seconds: float = 60


class HostSSLContext(ssl.SSLContext):
    """Verifies the certificate against `host` when the client connects by IP address."""

    host: str

    def wrap_socket(self, sock: socket.socket, *args: Any, **kwargs: Any) -> ssl.SSLSocket:
        kwargs["server_hostname"] = self.host
        return super().wrap_socket(sock, *args, **kwargs)


def create_ssl_context(host: str) -> HostSSLContext:
    context = HostSSLContext(ssl.PROTOCOL_TLS_CLIENT)
    context.load_default_certs()
    context.host = host
    return context


def convert_socket_error(error: OSError, host: str) -> ConnectorError:
    if isinstance(error, TimeoutError):
        code = ConnectorErrorCode.CONNECTION_TIMEOUT
    elif isinstance(error, ssl.SSLError):
        code = ConnectorErrorCode.TLS_FAILED
    else:
        code = ConnectorErrorCode.HOST_UNREACHABLE
    return ConnectorError(code, f"connection to host {host!r} failed: {error}")


def connect_to_host(
    policy: NetworkPolicy, host: str, connect_to_address: Callable[[str], Connection]
) -> Connection:
    """Return the result for the first checked address of `host` that is reachable."""
    *preferred_addresses, last_address = policy.address_guard.resolve_allowed_addresses(host)
    for address in preferred_addresses:
        try:
            return connect_to_address(address)
        except ConnectorError as error:
            if error.code is not ConnectorErrorCode.HOST_UNREACHABLE:
                raise
    return connect_to_address(last_address)
