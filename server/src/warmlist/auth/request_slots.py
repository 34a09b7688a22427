"""Keeps one user's requests from taking every thread and database connection."""

from collections.abc import AsyncIterator
from uuid import UUID

from fastapi.requests import HTTPConnection
from fastapi.security.utils import get_authorization_scheme_param

from warmlist.auth.sessions import decode_token
from warmlist.core.errors import UnauthorizedError
from warmlist.core.user_slots import UserSlots

REQUEST_SLOTS = UserSlots("requests", capacity=4)


def read_token_user_id(connection: HTTPConnection) -> UUID:
    """Verify only the signature of the bearer token, which needs no database."""
    _, token = get_authorization_scheme_param(connection.headers.get("Authorization"))
    return decode_token(connection.app.state.context.settings.secret_key, token).user_id


async def hold_request_slot(connection: HTTPConnection) -> AsyncIterator[None]:
    """A dependency of every route. With the function scope, transfers hold no slot."""
    try:
        user_id = read_token_user_id(connection)
    except UnauthorizedError:
        user_id = None
    if user_id is None:
        yield
    else:
        async with REQUEST_SLOTS.hold_slot(user_id):
            yield
