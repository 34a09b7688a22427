"""Keys that derive from SECRET_KEY, so that a copy of the database does not hold them."""

import hmac
from base64 import urlsafe_b64encode
from dataclasses import dataclass
from typing import Self

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from sqlmodel import Session

from warmlist.core.settings import Settings

# The entry of `Session.info` that holds the `ServerKeys`.
SERVER_KEYS_KEY = "server_keys"


@dataclass(frozen=True, repr=False)
class ServerKeys:
    digest_key: bytes
    # That of SECRET_KEY, then that of PREVIOUS_SECRET_KEY if it is set.
    match_key_ciphers: tuple[Fernet, ...]

    @classmethod
    def from_settings(cls, settings: Settings) -> Self:
        secret_keys = [
            key.get_secret_value()
            for key in (settings.secret_key, settings.previous_secret_key)
            if key is not None
        ]
        return cls(
            _derive_key(secret_keys[0], b"digests"),
            tuple(create_cipher(key, b"match key secrets") for key in secret_keys),
        )

    def compute_digest(self, value: str) -> str:
        """Hash a guessable value, such as an IP address. A new SECRET_KEY changes the result."""
        return hmac.digest(self.digest_key, value.encode(), "sha256").hex()


def get_server_keys(session: Session) -> ServerKeys:
    keys: ServerKeys = session.info[SERVER_KEYS_KEY]
    return keys


def create_cipher(secret_key: str, key_context: bytes) -> Fernet:
    """Return a cipher whose key derives from SECRET_KEY and differs for each `key_context`."""
    return Fernet(urlsafe_b64encode(_derive_key(secret_key, key_context)))


def _derive_key(secret_key: str, key_context: bytes) -> bytes:
    return HKDF(SHA256(), length=32, salt=None, info=key_context).derive(secret_key.encode())
