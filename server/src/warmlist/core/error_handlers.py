from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import Scope

from warmlist.core.errors import ApiError, PayloadTooLargeError, RateLimitError, UnavailableError
from warmlist.core.schemas import ErrorResponse, build_validation_error

logger = structlog.get_logger(__name__)


def build_error_response(error: ApiError) -> JSONResponse:
    response = JSONResponse(
        ErrorResponse.from_error(error).model_dump(mode="json"), error.status_code
    )
    if isinstance(error, RateLimitError):
        response.headers["Retry-After"] = str(error.details["retryAfterSeconds"])
    return response


def build_body_limit_error(scope: Scope) -> PayloadTooLargeError:
    max_bytes = scope[MAX_BODY_SIZE_SCOPE_KEY]
    return PayloadTooLargeError(
        f"request body must be at most {max_bytes} bytes", details={"maxBytes": max_bytes}
    )


def add_error_handlers(app: FastAPI) -> None:
    """Give every failure the `{code, message, details}` body."""

    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        if isinstance(error, UnavailableError):
            logger.error("dependency_unavailable", code=error.code, message=error.message)
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(build_validation_error(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            return build_error_response(build_body_limit_error(request.scope))
        code = HTTPStatus(error.status_code).name.lower()
        body = ErrorResponse(code=code, message=error.detail, details={})
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        cause = type(getattr(error, "orig", error)).__name__
        return await handle_api_error(request, UnavailableError(f"PostgreSQL failed: {cause}"))
