from typing import Any


class ApiError(Exception):
    """An expected failure, reported to the client as `{code, message, details}`."""

    status_code = 400
    code = "bad_request"

    def __init__(
        self, message: str, *, code: str | None = None, details: dict[str, Any] | None = None
    ) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.code
        self.details = details or {}


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class AccountDeletedError(UnauthorizedError):
    """A device that receives this erases its copy of the account."""

    code = "account_deleted"


class PlanLimitError(ApiError):
    """`details["limit"]` names the limit that was reached."""

    status_code = 402
    code = "plan_limit_reached"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidInputError(ApiError):
    status_code = 422
    code = "validation_failed"


class RateLimitError(ApiError):
    """`details["retryAfterSeconds"]` is the time left in the current window."""

    status_code = 429
    code = "rate_limited"


class AccountBusyError(RateLimitError):
    """The account's other work is in the way. Nothing was changed, so a retry is safe."""

    code = "account_busy"

    def __init__(self, message: str) -> None:
        super().__init__(message, details={"retryAfterSeconds": 1})


class UnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
