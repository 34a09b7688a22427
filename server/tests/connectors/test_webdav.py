"""Redirects and malformed responses. Every host name resolves to one loopback stub server."""

from contextlib import closing
from datetime import timedelta

import httpx
import pytest

from tests.connectors.builders import build_policy
from tests.connectors.stub_https import run_stub_https_server
from warmlist.connectors import carddav, https, webdav
from warmlist.connectors.errors import ConnectorError

HOST = "example.test"
SUBDOMAIN = "dav.example.test"
UNLISTED_SUBDOMAIN = "internal.example.test"
UNCERTIFIED_SUBDOMAIN = "uncertified.example.test"
UNRELATED_HOST = "unrelated.test"


@pytest.fixture
def server(certificate_authority):
    hosts = (HOST, SUBDOMAIN, UNLISTED_SUBDOMAIN, UNRELATED_HOST)
    with run_stub_https_server(certificate_authority.issue_cert(*hosts)) as stub_server:
        yield stub_server


@pytest.fixture
def client():
    policy = build_policy([HOST, SUBDOMAIN, UNCERTIFIED_SUBDOMAIN, UNRELATED_HOST])
    with closing(webdav.WebDavClient(policy, HOST, "jo", "app-password")) as webdav_client:
        yield webdav_client


def build_multistatus(*hrefs):
    responses = "".join(f"<response><href>{href}</href></response>" for href in hrefs)
    return f'<multistatus xmlns="DAV:">{responses}</multistatus>'


def query_root(client, server):
    return client.query_resources("PROPFIND", httpx.URL(server.build_url(HOST)), "<a/>", depth=0)


def get_error_code(client, server):
    with pytest.raises(ConnectorError) as raised:
        query_root(client, server)
    return raised.value.code


def test_href_resolves_against_redirect_target(client, server):
    server.add_redirect(HOST, "/", server.build_url(SUBDOMAIN, "/dav/"))
    server.add_response(SUBDOMAIN, "/dav/", 207, build_multistatus("/dav/jo/"))

    [resource] = query_root(client, server)

    assert resource.url == server.build_url(SUBDOMAIN, "/dav/jo/")


@pytest.mark.parametrize(
    ("target_host", "expected_code"),
    [
        (UNRELATED_HOST, "unsafe_redirect"),
        (UNLISTED_SUBDOMAIN, "host_not_allowed"),
        (UNCERTIFIED_SUBDOMAIN, "tls_failed"),
    ],
)
def test_refused_redirect_target_receives_no_request(client, server, target_host, expected_code):
    server.add_redirect(HOST, "/", server.build_url(target_host))

    assert (get_error_code(client, server), server.requested_hosts) == (expected_code, [HOST])


def test_redirect_to_http_is_refused(client, server):
    server.add_redirect(HOST, "/", f"http://{HOST}:{server.server_port}/")

    assert get_error_code(client, server) == "unsafe_redirect"


def test_redirect_loop_is_refused(client, server):
    server.add_redirect(HOST, "/", "/")

    assert get_error_code(client, server) == "unexpected_response"


@pytest.mark.parametrize(
    ("status", "body"),
    [
        (207, "<multistatus"),
        (207, '<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>'),
        (207, build_multistatus("https://example.test:port/")),
        (503, ""),
    ],
)
def test_malformed_response_raises_unexpected_response(client, server, status, body):
    server.add_response(HOST, "/", status, body)

    assert get_error_code(client, server) == "unexpected_response"


@pytest.mark.parametrize("character", ["\x0b", "\uffff", "&#11;", "&#x1B;"])
def test_character_that_xml_forbids_is_dropped(client, server, character):
    server.add_response(HOST, "/", 207, build_multistatus(f"/a{character}.vcf"))

    [resource] = query_root(client, server)

    assert resource.url.path == "/a.vcf"


@pytest.mark.parametrize(
    ("status", "headers", "expected_delay"),
    [
        (429, {"Retry-After": "7200"}, timedelta(hours=2)),
        (503, {"Retry-After": "Mon, 12 Jan 2026 09:30:00 GMT"}, timedelta(minutes=30)),
        (429, {"Retry-After": "9" * 400}, timedelta(days=1)),
        (429, {"Retry-After": "soon"}, None),
        (429, {}, None),
    ],
)
def test_long_retry_after_raises_throttled(
    client, server, set_time, status, headers, expected_delay
):
    set_time("2026-01-12T09:00Z")
    server.responses[HOST, "/"] = (status, headers, "")

    with pytest.raises(ConnectorError) as raised:
        query_root(client, server)

    assert (raised.value.code, raised.value.retry_delay) == ("throttled", expected_delay)


def test_short_retry_after_is_waited_out(client, server, monkeypatch):
    server.responses[HOST, "/"] = (503, {"Retry-After": "5"}, "")

    def recover_server(_seconds):
        server.add_response(HOST, "/", 207, build_multistatus("/a.vcf"))

    monkeypatch.setattr(https, "sleep", recover_server)

    assert len(query_root(client, server)) == 1


def test_total_wait_is_limited(client, server, monkeypatch):
    server.responses[HOST, "/"] = (429, {"Retry-After": "25"}, "")
    delays = []
    monkeypatch.setattr(https, "sleep", delays.append)

    assert (get_error_code(client, server), delays) == ("throttled", [25, 25])


def test_response_over_size_limit_is_refused(client, server, monkeypatch):
    monkeypatch.setattr(https, "MAX_RESPONSE_BYTES", 50)
    server.add_response(HOST, "/", 207, build_multistatus("/a.vcf", "/b.vcf"))

    assert get_error_code(client, server) == "account_too_large"


def test_book_listed_among_its_members_is_not_a_card(client, server):
    server.add_response(HOST, "/card/", 207, build_multistatus("/card", "/card/a.vcf"))
    address_book = carddav.AddressBook(httpx.URL(server.build_url(HOST, "/card/")), None)

    assert carddav.list_card_paths(client, address_book) == ["/card/a.vcf"]


@pytest.mark.parametrize(
    ("host", "account_host", "expected_result"),
    [
        ("p42-contacts.icloud.com", "contacts.icloud.com", True),
        ("dav.example.test", "example.test", True),
        ("other.example.test", "dav.example.test", False),
        ("notexample.test", "example.test", False),
        ("contacts.icloud.com.example.test", "contacts.icloud.com", False),
        ("contacts.icloud.com", "example.test", False),
    ],
)
def test_is_related_host(host, account_host, expected_result):
    assert webdav.is_related_host(host, account_host) is expected_result


@pytest.mark.parametrize(
    ("status", "expected_cards"), [("500 Internal Server Error", [None]), ("404 Not Found", [])]
)
def test_card_that_fails_inside_a_response_is_unreadable_unless_deleted(
    client, server, status, expected_cards
):
    response = f"<response><href>/a.vcf</href><status>HTTP/1.1 {status}</status></response>"
    server.add_response(HOST, "/", 207, f'<multistatus xmlns="DAV:">{response}</multistatus>')
    book = carddav.AddressBook(httpx.URL(server.build_url(HOST)), None)

    assert list(carddav.download_cards(client, book, ["/a.vcf"])) == expected_cards
