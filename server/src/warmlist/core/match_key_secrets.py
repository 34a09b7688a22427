"""Each account's secret, which keys the hashes of its deleted contacts and its calendars.

The secret is stored encrypted. A new SECRET_KEY encrypts it again, and leaves the hashes valid.
"""

from functools import lru_cache
from uuid import UUID

from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from sqlmodel import Session, col, select

from warmlist.core.encryption import get_server_keys
from warmlist.core.errors import UnavailableError
from warmlist.core.users import User

_SELECT_ENCRYPTED_SECRETS = select(User.id, User.encrypted_match_key_secret).where(
    col(User.encrypted_match_key_secret).is_not(None), col(User.deleted_at).is_(None)
)
_SELECT_IDS_WITH_PLAIN_SECRET = select(User.id).where(
    col(User.match_key_secret).is_not(None), col(User.deleted_at).is_(None)
)


class SecretKeyMismatchError(UnavailableError):
    """Working on without the secret would let imports bring deleted contacts back."""

    def __init__(self) -> None:
        super().__init__(
            "SECRET_KEY differs from the key that the accounts were encrypted with: set"
            " PREVIOUS_SECRET_KEY to that key, or run `warmlist reset-match-secrets` if it is lost"
        )


def read_match_key_secret(session: Session, user: User) -> UUID:
    secret = user.match_key_secret or _decrypt_secret(
        get_server_keys(session).match_key_ciphers, user.encrypted_match_key_secret
    )
    if secret is None:
        raise SecretKeyMismatchError
    return secret


def store_match_key_secret(session: Session, user: User, secret: UUID) -> None:
    cipher = get_server_keys(session).match_key_ciphers[0]
    user.match_key_secret, user.encrypted_match_key_secret = None, cipher.encrypt(secret.bytes)


def require_matching_secret_key(session: Session) -> None:
    """Raise `SecretKeyMismatchError` unless the first account's secret can be decrypted."""
    ciphers = get_server_keys(session).match_key_ciphers
    for _, ciphertext in session.exec(_SELECT_ENCRYPTED_SECRETS.order_by(col(User.id)).limit(1)):
        if _decrypt_secret(ciphers, ciphertext) is None:
            raise SecretKeyMismatchError


def list_users_to_encrypt(session: Session) -> list[UUID]:
    """Return the users whose secret is in plain text, or under PREVIOUS_SECRET_KEY."""
    current_cipher, *previous_ciphers = get_server_keys(session).match_key_ciphers
    plain_ids = session.exec(_SELECT_IDS_WITH_PLAIN_SECRET).all()
    previous_ids = _list_unreadable_users(session, (current_cipher,)) if previous_ciphers else []
    return [*plain_ids, *previous_ids]


def list_users_with_lost_secret(session: Session) -> list[UUID]:
    return _list_unreadable_users(session, get_server_keys(session).match_key_ciphers)


def _list_unreadable_users(session: Session, ciphers: tuple[Fernet, ...]) -> list[UUID]:
    return [
        user_id
        for user_id, ciphertext in session.exec(_SELECT_ENCRYPTED_SECRETS)
        if _decrypt_secret(ciphers, ciphertext) is None
    ]


# A bulk edit reads the secret once for each contact.
@lru_cache(maxsize=64)
def _decrypt_secret(ciphers: tuple[Fernet, ...], ciphertext: bytes | None) -> UUID | None:
    try:
        return UUID(bytes=MultiFernet(ciphers).decrypt(ciphertext or b""))
    except InvalidToken:
        return None
