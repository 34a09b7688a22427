"""The limits of sign-in. docs/sign-in.md derives the chance of a correct guess from them."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlmodel import Session

from warmlist.accounts.models import SignInCode
from warmlist.core.errors import RateLimitError
from warmlist.core.rate_limits import RateLimit, count_request, is_limit_reached

CODE_LIFETIME = timedelta(minutes=10)
# Covers the longest mail limit, so that a refused request means a valid backup code was mailed.
BACKUP_CODE_LIFETIME = timedelta(days=1)
MAX_ATTEMPT_COUNT = 5

# Generous, because an office or a mobile carrier puts many users behind one address.
UNUSED_CODES_PER_CLIENT = RateLimit("unused sign-in codes per client", 300, timedelta(minutes=10))
GUESSES_PER_CLIENT = RateLimit("wrong codes per client", 300, timedelta(minutes=10))

GUESSES_PER_EMAIL = RateLimit("wrong codes per email", 25, timedelta(days=30))
# Keeps one client from using up GUESSES_PER_EMAIL.
GUESSES_PER_EMAIL_AND_CLIENT = RateLimit("wrong codes per email and client", 10, timedelta(days=30))


@dataclass(frozen=True)
class MailLimit:
    """A sliding window over the emails to one address."""

    max_count: int
    window: timedelta

    def get_delay(self, codes: Sequence[SignInCode], now: datetime) -> timedelta:
        """Return the time until one more email fits. `codes` are ordered newest first."""
        if len(codes) < self.max_count:
            return timedelta()
        return max(codes[self.max_count - 1].created_at + self.window - now, timedelta())


BURST_PER_EMAIL = MailLimit(8, CODE_LIFETIME)
BURST_PER_EMAIL_AND_CLIENT = MailLimit(5, CODE_LIFETIME)
DAILY_PER_EMAIL = MailLimit(20, timedelta(days=1))
DAILY_PER_EMAIL_AND_CLIENT = MailLimit(10, timedelta(days=1))
# Replaces a daily limit that is reached, for an owner who has deleted the earlier emails.
HOURLY_PER_EMAIL = MailLimit(1, timedelta(hours=1))


def enforce_mail_limits(codes: Sequence[SignInCode], client_key: str, now: datetime) -> None:
    """`codes` are the emails to one address, newest first."""
    client_codes = [code for code in codes if code.client_key == client_key]
    daily_delay = max(
        DAILY_PER_EMAIL.get_delay(codes, now),
        DAILY_PER_EMAIL_AND_CLIENT.get_delay(client_codes, now),
    )
    delay = max(
        BURST_PER_EMAIL.get_delay(codes, now),
        BURST_PER_EMAIL_AND_CLIENT.get_delay(client_codes, now),
        min(daily_delay, HOURLY_PER_EMAIL.get_delay(codes, now)),
    )
    if delay:
        raise RateLimitError(
            "email has reached its limit of sign-in messages",
            details={"retryAfterSeconds": math.ceil(delay.total_seconds()), "hasBackupCode": True},
        )


def is_guessing_blocked(session: Session, email: str, client_key: str) -> bool:
    return any(is_limit_reached(session, *item) for item in _list_guess_limits(email, client_key))


def count_wrong_guess(session: Session, email: str, client_key: str) -> None:
    for limit, subject in _list_guess_limits(email, client_key):
        count_request(session, limit, subject)


def _list_guess_limits(email: str, client_key: str) -> list[tuple[RateLimit, str]]:
    return [
        (GUESSES_PER_EMAIL, email),
        (GUESSES_PER_EMAIL_AND_CLIENT, f"{email} {client_key}"),
        (GUESSES_PER_CLIENT, client_key),
    ]
