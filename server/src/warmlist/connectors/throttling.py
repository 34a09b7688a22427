"""Reads an HTTP server's request to slow down (RFC 6585, RFC 9110)."""

from datetime import UTC, timedelta
from email.utils import parsedate_to_datetime
from http import HTTPStatus

import httpx

from warmlist.core.clock import get_current_time

MIN_RETRY_DELAY_SECONDS = 1
MAX_RETRY_DELAY_SECONDS = 24 * 60 * 60


def is_throttled(response: httpx.Response) -> bool:
    return response.status_code == HTTPStatus.TOO_MANY_REQUESTS or (
        response.status_code == HTTPStatus.SERVICE_UNAVAILABLE and "Retry-After" in response.headers
    )


def read_retry_delay(response: httpx.Response) -> timedelta | None:
    """Return None unless Retry-After holds a number of seconds or an HTTP date."""
    value = response.headers.get("Retry-After", "").strip()
    if value.isdecimal():
        seconds = float(value)
    else:
        try:
            retry_at = parsedate_to_datetime(value)
        except (ValueError, OverflowError):
            return None
        retry_at = retry_at.replace(tzinfo=retry_at.tzinfo or UTC)
        seconds = (retry_at - get_current_time()).total_seconds()
    return timedelta(seconds=min(max(seconds, MIN_RETRY_DELAY_SECONDS), MAX_RETRY_DELAY_SECONDS))
