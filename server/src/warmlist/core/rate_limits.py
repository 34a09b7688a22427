"""Fixed-window rate limits, counted in PostgreSQL so that all server processes share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Field, Session, SQLModel, col, delete, select, update

from warmlist.core.clock import get_current_time
from warmlist.core.encryption import get_server_keys
from warmlist.core.errors import RateLimitError


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counters"

    key: str = Field(primary_key=True)
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    request_count: int
    expires_at: datetime


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta


def enforce_rate_limit(session: Session, limit: RateLimit, subject: UUID | str) -> None:
    """Count a request of `subject`, a user id or an address, and raise past the limit.

    Commits `session`, so that a request that fails later still counts.
    """
    request_count, expires_at = count_request(session, limit, subject)
    session.commit()
    if request_count > limit.max_requests:
        delay = expires_at - get_current_time()
        raise RateLimitError(
            f"{limit.name} allows {limit.max_requests} requests per {limit.window}",
            details={"retryAfterSeconds": max(math.ceil(delay.total_seconds()), 1)},
        )


def count_request(session: Session, limit: RateLimit, subject: UUID | str) -> tuple[int, datetime]:
    """Return the new count of the current window, and the window's end."""
    now = get_current_time()
    is_expired = col(RateLimitCounter.expires_at) <= now
    statement = (
        insert(RateLimitCounter)
        .values(
            key=_compute_key(session, limit, subject),
            user_id=subject if isinstance(subject, UUID) else None,
            request_count=1,
            expires_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(col(RateLimitCounter.request_count), col(RateLimitCounter.expires_at))
    )
    request_count, expires_at = session.exec(statement).one()
    return request_count, expires_at


def refund_request(session: Session, limit: RateLimit, subject: str) -> None:
    session.exec(
        update(RateLimitCounter)
        .where(
            col(RateLimitCounter.key) == _compute_key(session, limit, subject),
            col(RateLimitCounter.request_count) > 0,
        )
        .values(request_count=RateLimitCounter.request_count - 1)
    )


def is_limit_reached(session: Session, limit: RateLimit, subject: str) -> bool:
    request_count = session.exec(
        select(RateLimitCounter.request_count).where(
            RateLimitCounter.key == _compute_key(session, limit, subject),
            RateLimitCounter.expires_at > get_current_time(),
        )
    ).first()
    return (request_count or 0) >= limit.max_requests


def delete_expired_counters(session: Session) -> None:
    session.exec(
        delete(RateLimitCounter).where(col(RateLimitCounter.expires_at) <= get_current_time())
    )


def _compute_key(session: Session, limit: RateLimit, subject: UUID | str) -> str:
    return get_server_keys(session).compute_digest(f"{limit.name}:{subject}")
