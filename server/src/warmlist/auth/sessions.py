from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam
from sqlmodel import Session, col, delete, select

from warmlist.auth.deleted_accounts import is_account_deleted
from warmlist.auth.models import AuthSession
from warmlist.core.clock import get_current_time
from warmlist.core.errors import AccountDeletedError, UnauthorizedError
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
class TokenClaims:
    user_id: UUID
    auth_session_id: UUID
    expires_at: datetime


@dataclass(frozen=True)
class Principal:
    user: User
    auth_session_id: UUID


def issue_token(session: Session, secret_key: SecretStr, user_id: UUID) -> str:
    auth_session = AuthSession(user_id=user_id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(auth_session)
    claims = {"sub": str(user_id), "sid": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, _load_signing_key(secret_key), TOKEN_ALGORITHM)


# A request decodes its token twice, and a socket once for each change.
@lru_cache(maxsize=1024)
def decode_token(secret_key: SecretStr, token: str) -> TokenClaims:
    """Verify only the signature. The token may have expired or been revoked."""
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(secret_key),
            [TOKEN_ALGORITHM],
            options={"require": ["sub", "sid", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("token is invalid") from error
    expires_at = datetime.fromtimestamp(claims["exp"], UTC)
    return TokenClaims(UUID(claims["sub"]), UUID(claims["sid"]), expires_at)


def authenticate_token(session: Session, secret_key: SecretStr, token: str) -> Principal:
    """Raise `AccountDeletedError` for any token of a deleted account, even an expired one."""
    claims = decode_token(secret_key, token)
    parameters = {"auth_session_id": claims.auth_session_id}
    user = session.exec(SELECT_SESSION_USER, params=parameters).first()
    if user is not None and get_current_time() < claims.expires_at:
        return Principal(user, claims.auth_session_id)
    if is_account_deleted(session, claims.user_id):
        raise AccountDeletedError("the token's account is deleted")
    raise UnauthorizedError("token is expired or revoked")


def revoke_auth_session(session: Session, principal: Principal) -> None:
    session.exec(delete(AuthSession).where(col(AuthSession.id) == principal.auth_session_id))
    notify_devices(session, principal.user.id)


def delete_expired_auth_sessions(session: Session) -> None:
    session.exec(delete(AuthSession).where(col(AuthSession.expires_at) <= get_current_time()))


def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)
