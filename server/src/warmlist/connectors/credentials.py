"""Encrypts account credentials with a key derived from SECRET_KEY."""

import json

from cryptography.fernet import InvalidToken

from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode
from warmlist.core.encryption import create_cipher
from warmlist.imports.account_credentials import AccountCredentials

KEY_CONTEXT = b"warmlist connector credentials"


def encrypt_credentials(credentials: AccountCredentials, secret_key: str) -> bytes:
    fields = credentials.model_dump() | {"password": credentials.password.get_secret_value()}
    return create_cipher(secret_key, KEY_CONTEXT).encrypt(json.dumps(fields).encode())


def decrypt_credentials(ciphertext: bytes, secret_key: str) -> AccountCredentials:
    try:
        plaintext = create_cipher(secret_key, KEY_CONTEXT).decrypt(ciphertext)
    except InvalidToken as error:
        raise ConnectorError(
            ConnectorErrorCode.CREDENTIALS_UNREADABLE,
            "credentials were encrypted with another SECRET_KEY",
        ) from error
    return AccountCredentials.model_validate_json(plaintext)
