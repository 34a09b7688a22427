"""The resolver is a fake and no test here opens a socket."""

import socket

import pytest

from warmlist.connectors.address_guard import AddressGuard
from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode
from warmlist.connectors.network import NetworkPolicy, connect_to_host

PUBLIC_ADDRESS = "93.184.216.34"
PUBLIC_IPV6_ADDRESS = "2606:2800:220:1::1"


def build_guard(*addresses, allowed_private_hosts=()):
    return AddressGuard(lambda _host: list(addresses), allowed_private_hosts)


def get_error_code(guard, host="dav.example.test"):
    with pytest.raises(ConnectorError) as raised:
        guard.resolve_allowed_addresses(host)
    return raised.value.code


@pytest.mark.parametrize("address", [PUBLIC_ADDRESS, PUBLIC_IPV6_ADDRESS, "64:ff9b::5db8:d822"])
def test_guard_returns_public_address(address):
    assert build_guard(address).resolve_allowed_addresses("dav.example.test") == [address]


@pytest.mark.parametrize(
    "address",
    [
        "127.0.0.1",
        "0.0.0.1",
        "10.1.2.3",
        "172.16.0.9",
        "192.168.1.20",
        "169.254.10.10",
        "100.64.0.9",
        "224.0.0.9",
        "::1",
        "::",
        "fe80::9",
        "fec0::9",
        "fd12::9",
        "ff0e::9",
        "::ffff:10.1.2.3",
        "::10.1.2.3",
        "64:ff9b::10.1.2.3",
        "2002:a01:203::9",
    ],
)
def test_guard_rejects_non_public_address(address):
    assert get_error_code(build_guard(address)) == "host_not_allowed"


def test_guard_rejects_host_with_one_private_address_among_public_ones():
    assert get_error_code(build_guard(PUBLIC_ADDRESS, "10.1.2.3")) == "host_not_allowed"


def test_guard_returns_private_address_of_listed_host():
    guard = build_guard("10.1.2.3", allowed_private_hosts=["DAV.example.test"])

    assert guard.resolve_allowed_addresses("dav.example.test") == ["10.1.2.3"]


def test_guard_rejects_subdomain_of_listed_host():
    guard = build_guard("10.1.2.3", allowed_private_hosts=["example.test"])

    assert get_error_code(guard, "dav.example.test") == "host_not_allowed"


def test_guard_reports_unresolvable_host_as_unreachable():
    def raise_lookup_error(_host):
        raise socket.gaierror

    assert get_error_code(AddressGuard(raise_lookup_error)) == "host_unreachable"


def test_connect_uses_checked_address_when_next_lookup_differs():
    lookup_results = iter([[PUBLIC_ADDRESS], ["10.1.2.3"]])
    policy = NetworkPolicy(AddressGuard(lambda _host: next(lookup_results)))

    assert connect_to_host(policy, "dav.example.test", lambda address: address) == PUBLIC_ADDRESS


def test_connect_is_not_attempted_for_rejected_host():
    attempted_addresses = []

    with pytest.raises(ConnectorError):
        connect_to_host(
            NetworkPolicy(build_guard("10.1.2.3")), "dav.example.test", attempted_addresses.append
        )

    assert attempted_addresses == []


def test_connect_uses_next_address_when_first_is_unreachable():
    def accept_only_ipv4(address):
        if ":" in address:
            raise ConnectorError(ConnectorErrorCode.HOST_UNREACHABLE, "no IPv6 route")
        return address

    policy = NetworkPolicy(build_guard(PUBLIC_IPV6_ADDRESS, PUBLIC_ADDRESS))

    assert connect_to_host(policy, "dav.example.test", accept_only_ipv4) == PUBLIC_ADDRESS
