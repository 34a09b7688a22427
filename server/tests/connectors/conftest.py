import socket
from dataclasses import replace

import pytest
import trustme

from dev.connector_servers.dovecot import run_dovecot
from dev.connector_servers.process import LOOPBACK_ADDRESS
from dev.connector_servers.radicale import run_radicale
from tests.connectors.builders import TEST_HOSTS, resolve_to_loopback


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"allowed_private_hosts": TEST_HOSTS})


@pytest.fixture
def services(services):
    return replace(services, resolver=resolve_to_loopback)


@pytest.fixture(scope="session")
def certificate_authority():
    return trustme.CA()


@pytest.fixture(autouse=True)
def trust_certificate_authority(certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield


@pytest.fixture(scope="session")
def radicale_server(certificate_authority):
    with run_radicale(certificate_authority) as server:
        yield server


@pytest.fixture(scope="session")
def dovecot_server(certificate_authority):
    with run_dovecot(certificate_authority) as server:
        yield server


@pytest.fixture
def carddav_account(radicale_server):
    return radicale_server.create_account()


@pytest.fixture
def imap_account(dovecot_server):
    return dovecot_server.create_account()


@pytest.fixture
def closed_port():
    """A port that is reserved but refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind((LOOPBACK_ADDRESS, 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def unresponsive_port():
    """A port that accepts connections and never responds."""
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        yield listener.getsockname()[1]
