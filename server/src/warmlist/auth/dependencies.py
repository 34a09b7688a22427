from collections.abc import Callable
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from warmlist.auth.server_urls import record_server_url
from warmlist.auth.sessions import Principal, authenticate_token
from warmlist.core.dependencies import Context, DatabaseSession
from warmlist.core.errors import UnauthorizedError
from warmlist.core.rate_limits import RateLimit, enforce_rate_limit
from warmlist.core.users import User

bearer_scheme = HTTPBearer(auto_error=False)


def get_principal(
    request: Request,
    context: Context,
    session: DatabaseSession,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Principal:
    if credentials is None:
        raise UnauthorizedError("Authorization header must hold a bearer token")
    principal = authenticate_token(session, context.settings.secret_key, credentials.credentials)
    if context.settings.public_url is None:
        record_server_url(principal.user, request)
    # Returns the connection to the pool: requests that held one while waiting for a thread
    # would deadlock with threads that wait for a connection.
    session.commit()
    return principal


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


async def get_current_user(principal: CurrentPrincipal) -> User:
    return principal.user


CurrentUser = Annotated[User, Depends(get_current_user)]


def limit_user_requests(limit: RateLimit) -> Callable[..., None]:
    """Return a route dependency that applies `limit` to each user."""

    def count_request(session: DatabaseSession, user: CurrentUser) -> None:
        enforce_rate_limit(session, limit, user.id)

    return count_request
