"""Each connection failure has its own error code, for both protocols."""

import logging
from types import SimpleNamespace

import pytest

from tests.connectors.builders import build_policy, build_read_request
from warmlist.connectors.errors import ConnectorError
from warmlist.connectors.readers import read_address_book, read_sent_mail

READERS_BY_FIXTURE = {"carddav_account": read_address_book, "imap_account": read_sent_mail}


@pytest.fixture(params=READERS_BY_FIXTURE)
def connector(request):
    credentials = request.getfixturevalue(request.param).build_credentials()
    host, port = credentials["server"].split(":")

    def get_error_code(policy=None, **overrides):
        read_request = build_read_request(credentials | overrides)
        with pytest.raises(ConnectorError) as raised:
            READERS_BY_FIXTURE[request.param](policy or build_policy(), read_request)
        return raised.value.code

    return SimpleNamespace(host=host, port=port, get_error_code=get_error_code)


@pytest.mark.parametrize("password", ["wrong-password", "fälsch"])
def test_wrong_password_raises_authentication_failed(connector, password):
    assert connector.get_error_code(password=password) == "authentication_failed"


def test_refused_connection_raises_host_unreachable(connector, closed_port):
    assert connector.get_error_code(server=f"{connector.host}:{closed_port}") == "host_unreachable"


def test_unresponsive_server_raises_connection_timeout(connector, unresponsive_port):
    policy = build_policy(connect_timeout_seconds=0.1)
    server = f"{connector.host}:{unresponsive_port}"

    assert connector.get_error_code(policy, server=server) == "connection_timeout"


def test_unlisted_private_host_raises_host_not_allowed(connector):
    assert connector.get_error_code(build_policy(allowed_private_hosts=[])) == "host_not_allowed"


def test_certificate_of_another_host_raises_tls_failed(connector):
    policy = build_policy(allowed_private_hosts=["other.example.test"])
    server = f"other.example.test:{connector.port}"

    assert connector.get_error_code(policy, server=server) == "tls_failed"


def test_untrusted_certificate_raises_tls_failed(connector, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    assert connector.get_error_code() == "tls_failed"


def test_debug_log_omits_password(connector, caplog):
    caplog.set_level(logging.DEBUG)

    connector.get_error_code(password="wrong-password")

    assert "wrong-password" not in caplog.text
