from fastapi.security.utils import get_authorization_scheme_param
from pydantic import SecretStr
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from warmlist.auth.sessions import decode_token
from warmlist.core.errors import UnauthorizedError


class UploadGuardMiddleware:
    """Checks the token's signature before a route that takes large bodies reads any of one.

    FastAPI parses a body before it authenticates, which for 50 MB takes over a second.
    """

    def __init__(self, app: ASGIApp, secret_key: SecretStr, max_anonymous_bytes: int) -> None:
        self.app = app
        self.secret_key = secret_key
        self.max_anonymous_bytes = max_anonymous_bytes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_checked = False

        async def receive_after_check() -> Message:
            nonlocal is_checked
            # The route, and so its limit, is known only once the body is read.
            if not is_checked and scope.get(MAX_BODY_SIZE_SCOPE_KEY, 0) > self.max_anonymous_bytes:
                is_checked = True
                self._check_token(scope)
            return await receive()

        await self.app(scope, receive_after_check, send)

    def _check_token(self, scope: Scope) -> None:
        _, token = get_authorization_scheme_param(Headers(scope=scope).get("Authorization"))
        try:
            decode_token(self.secret_key, token)
        except UnauthorizedError as error:
            # FastAPI turns any other exception that reading the body raises into a 400.
            raise HTTPException(error.status_code, error.message) from error
