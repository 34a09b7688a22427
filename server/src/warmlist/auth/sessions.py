from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam
from sqlmodel import Session, col, delete, select

from warmlist.auth.models import AuthSession
from warmlist.core.clock import get_current_time
from warmlist.core.errors import UnauthorizedError
from warmlist.core.notifications import notify_devices
from warmlist.core.users import User

SESSION_LIFETIME = timedelta(days=365)
TOKEN_ALGORITHM = "HS256"  # noqa: S105

# Built once, because every request runs it.
SELECT_SESSION_USER = (
    select(User)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("auth_session_id"), col(User.deleted_at).is_(None))
)


@dataclass(frozen=True)
class Principal:
    user: User
    auth_session_id: UUID


def issue_token(session: Session, secret_key: SecretStr, user_id: UUID) -> str:
    auth_session = AuthSession(user_id=user_id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(auth_session)
    claims = {"sub": str(user_id), "sid": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, _load_signing_key(secret_key), TOKEN_ALGORITHM)


def decode_token(secret_key: SecretStr, token: str) -> UUID:
    """Return the id of the token's auth session, which may since have been revoked."""
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(secret_key),
            [TOKEN_ALGORITHM],
            options={"require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("token is invalid or expired") from error
    return UUID(claims["sid"])


def authenticate_token(session: Session, secret_key: SecretStr, token: str) -> Principal:
    auth_session_id = decode_token(secret_key, token)
    user = session.exec(SELECT_SESSION_USER, params={"auth_session_id": auth_session_id}).first()
    if user is None:
        raise UnauthorizedError("token is revoked")
    return Principal(user, auth_session_id)


def revoke_auth_session(session: Session, principal: Principal) -> None:
    session.exec(delete(AuthSession).where(col(AuthSession.id) == principal.auth_session_id))
    notify_devices(session, principal.user.id)


def delete_expired_auth_sessions(session: Session) -> None:
    session.exec(delete(AuthSession).where(col(AuthSession.expires_at) <= get_current_time()))


def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)
