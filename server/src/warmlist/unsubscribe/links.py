"""The signed link that turns one user's morning email off. It does not expire."""

from uuid import UUID

from cryptography.fernet import Fernet, InvalidToken

from warmlist.core.encryption import create_cipher
from warmlist.core.settings import Settings

UNSUBSCRIBE_PATH = "/unsubscribe"


def build_unsubscribe_url(
    settings: Settings, user_id: UUID, user_server_url: str | None = None
) -> str | None:
    """Return `None` if neither PUBLIC_URL nor `user_server_url` is set."""
    server_url = settings.public_url or user_server_url
    if server_url is None:
        return None
    # Mail clients leave a final "=" out of a link.
    token = _create_token_cipher(settings).encrypt(user_id.bytes).decode().rstrip("=")
    # In the query, because the path is logged.
    return f"{str(server_url).rstrip('/')}{UNSUBSCRIBE_PATH}?token={token}"


def build_unsubscribe_headers(unsubscribe_url: str) -> dict[str, str]:
    """Return the one-click headers of RFC 8058."""
    return {
        "List-Unsubscribe": f"<{unsubscribe_url}>",
        "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    }


def decode_unsubscribe_token(settings: Settings, token: str) -> UUID | None:
    """Return the user's id, or `None` if `token` is invalid."""
    padded_token = token + "=" * (-len(token) % 4)
    try:
        return UUID(bytes=_create_token_cipher(settings).decrypt(padded_token.encode()))
    except InvalidToken:
        return None


def _create_token_cipher(settings: Settings) -> Fernet:
    return create_cipher(settings.secret_key.get_secret_value(), b"morning email unsubscribe")
