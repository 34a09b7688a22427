"""Encrypts account credentials with a key derived from SECRET_KEY."""

import json
from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet, InvalidToken
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode
from warmlist.imports.account_credentials import AccountCredentials

KEY_CONTEXT = b"warmlist connector credentials"


def encrypt_credentials(credentials: AccountCredentials, secret_key: str) -> bytes:
    fields = credentials.model_dump() | {"password": credentials.password.get_secret_value()}
    return _create_cipher(secret_key).encrypt(json.dumps(fields).encode())


def decrypt_credentials(ciphertext: bytes, secret_key: str) -> AccountCredentials:
    try:
        plaintext = _create_cipher(secret_key).decrypt(ciphertext)
    except InvalidToken as error:
        raise ConnectorError(
            ConnectorErrorCode.CREDENTIALS_UNREADABLE,
            "credentials were encrypted with another SECRET_KEY",
        ) from error
    return AccountCredentials.model_validate_json(plaintext)


def _create_cipher(secret_key: str) -> Fernet:
    key = HKDF(SHA256(), length=32, salt=None, info=KEY_CONTEXT).derive(secret_key.encode())
    return Fernet(urlsafe_b64encode(key))
