"""Encrypts account credentials with a key derived from SECRET_KEY."""

import json

from cryptography.fernet import InvalidToken
from pydantic import SecretStr, TypeAdapter

from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode
from warmlist.core.encryption import create_cipher
from warmlist.imports.account_credentials import Credentials

KEY_CONTEXT = b"warmlist connector credentials"
_CREDENTIALS_ADAPTER = TypeAdapter[Credentials](Credentials)


def encrypt_credentials(credentials: Credentials, secret_key: str) -> bytes:
    plaintext = json.dumps(credentials.model_dump(), default=SecretStr.get_secret_value)
    return create_cipher(secret_key, KEY_CONTEXT).encrypt(plaintext.encode())


def decrypt_credentials(ciphertext: bytes, secret_key: str) -> Credentials:
    try:
        plaintext = create_cipher(secret_key, KEY_CONTEXT).decrypt(ciphertext)
    except InvalidToken as error:
        raise ConnectorError(
            ConnectorErrorCode.CREDENTIALS_UNREADABLE,
            "credentials were encrypted with another SECRET_KEY",
        ) from error
    return _CREDENTIALS_ADAPTER.validate_json(plaintext)
