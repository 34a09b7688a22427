import pytest
from pydantic import ValidationError

from warmlist.connectors.credentials import decrypt_credentials, encrypt_credentials
from warmlist.connectors.errors import ConnectorError
from warmlist.imports.account_credentials import AccountCredentials


def build_credentials(**overrides):
    fields = {"server": "dav.example.test", "username": "jo", "password": "pässword-1"}
    return AccountCredentials(**fields | overrides)


def test_decrypt_returns_encrypted_password():
    ciphertext = encrypt_credentials(build_credentials(), "key-1")

    assert decrypt_credentials(ciphertext, "key-1").password.get_secret_value() == "pässword-1"


def test_decrypt_with_another_key_raises_credentials_unreadable():
    ciphertext = encrypt_credentials(build_credentials(), "key-1")

    with pytest.raises(ConnectorError) as raised:
        decrypt_credentials(ciphertext, "key-2")

    assert raised.value.code == "credentials_unreadable"


def test_repr_omits_password():
    assert "pässword-1" not in repr(build_credentials())


@pytest.mark.parametrize(
    ("server", "expected_url"),
    [
        (" dav.example.test ", "https://dav.example.test"),
        ("DAV.example.test:8443", "https://dav.example.test:8443"),
        ("https://example.test/remote.php/dav", "https://example.test/remote.php/dav"),
    ],
)
def test_server_is_parsed_as_https_url(server, expected_url):
    assert str(build_credentials(server=server).server_url) == expected_url


@pytest.mark.parametrize(
    "overrides",
    [
        {"server": ""},
        {"server": "http://dav.example.test"},
        {"server": "https://jo:secret@dav.example.test"},
        {"server": "dav.example.test:port"},
        {"server": "dav.example.test:70000"},
        {"username": "jo\r\nsecond line"},
        {"password": "secret\r\nsecond line"},
        {"password": ""},
    ],
)
def test_invalid_field_is_rejected(overrides):
    with pytest.raises(ValidationError) as raised:
        build_credentials(**overrides)

    assert [error["loc"] for error in raised.value.errors()] == [tuple(overrides)]
