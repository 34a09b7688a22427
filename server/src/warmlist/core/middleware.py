import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from warmlist.core.error_handlers import build_body_limit_error, build_error_response
from warmlist.core.errors import ApiError, PayloadTooLargeError

logger = structlog.get_logger(__name__)


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"


class RequestLogMiddleware:
    """Log each request under a new request id, and answer unexpected exceptions with 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-Id"] = request_id
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception:
                logger.exception("request_failed")
                if status_code is None:
                    response = build_error_response(InternalError(f"request {request_id} failed"))
                    await response(scope, receive, send_with_request_id)
            logger.info(
                "request",
                method=scope["method"],
                path=scope["path"],
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )


class BodyLimitErrorMiddleware:
    """Replace the plain-text 413 of Starlette's body limit with an error that names the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == PayloadTooLargeError.status_code and _is_plain_text(
                message
            ):
                is_replaced = True
                await build_error_response(build_body_limit_error(scope))(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def _is_plain_text(response_start: Message) -> bool:
    return MutableHeaders(scope=response_start)["content-type"].startswith("text/plain")
