from datetime import timedelta
from enum import StrEnum


class ConnectorErrorCode(StrEnum):
    AUTHENTICATION_FAILED = "authentication_failed"
    THROTTLED = "throttled"
    HOST_UNREACHABLE = "host_unreachable"
    CONNECTION_TIMEOUT = "connection_timeout"
    HOST_NOT_ALLOWED = "host_not_allowed"
    TLS_FAILED = "tls_failed"
    UNSAFE_REDIRECT = "unsafe_redirect"
    UNEXPECTED_RESPONSE = "unexpected_response"
    ACCOUNT_TOO_LARGE = "account_too_large"
    ADDRESS_BOOK_NOT_FOUND = "address_book_not_found"
    SENT_MAILBOX_NOT_FOUND = "sent_mailbox_not_found"
    CALENDAR_NOT_FOUND = "calendar_not_found"
    CALENDAR_ADDRESS_REFUSED = "calendar_address_refused"
    NOT_A_CALENDAR = "not_a_calendar"
    TOO_MANY_EVENTS = "too_many_events"
    CALENDAR_TOO_COMPLEX = "calendar_too_complex"
    CREDENTIALS_UNREADABLE = "credentials_unreadable"
    ACCOUNT_EMPTY = "account_empty"
    ACCOUNT_DISCONNECTED = "account_disconnected"


class ConnectorError(Exception):
    """A failure to read a remote account. The message never contains credentials."""

    def __init__(
        self, code: ConnectorErrorCode, message: str, retry_delay: timedelta | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        # The delay of the response's Retry-After header.
        self.retry_delay = retry_delay
