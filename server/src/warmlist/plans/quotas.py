"""The free plan's draft and voice quotas. The user lock serializes each check with its write."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, delete, func, select

from warmlist.core.errors import PlanLimitError
from warmlist.core.users import User
from warmlist.plans.models import QuotaKind, QuotaReservation
from warmlist.plans.quota_periods import QuotaPeriod, compute_current_period
from warmlist.sync.writes import WriteContext

FREE_QUOTA_LIMITS = {QuotaKind.DRAFTS: 3, QuotaKind.VOICE_EXTRACTIONS: 5}


@dataclass(frozen=True)
class QuotaUsage:
    used_count: int
    period: QuotaPeriod


def get_quota_usage(session: Session, user: User, kind: QuotaKind, now: datetime) -> QuotaUsage:
    period_columns = col(QuotaReservation.period_ends_at), col(QuotaReservation.period_timezone)
    latest_row = session.exec(
        select(*period_columns, func.count())
        .where(QuotaReservation.user_id == user.id, QuotaReservation.kind == kind)
        .group_by(*period_columns)
        .order_by(col(QuotaReservation.period_ends_at).desc())
        .limit(1)
    ).first()
    if latest_row is None:
        return QuotaUsage(0, compute_current_period(kind, now, user.timezone, None))
    ends_at, timezone, used_count = latest_row
    last_used_period = QuotaPeriod(ends_at, timezone)
    period = compute_current_period(kind, now, user.timezone, last_used_period)
    return QuotaUsage(used_count if period == last_used_period else 0, period)


def reserve_quota(write: WriteContext, kind: QuotaKind, resource_id: UUID) -> None:
    """Use one unit for `resource_id` unless it already holds one, or raise `PlanLimitError`."""
    session, user = write.session, write.user
    if user.plan == "pro":
        return
    if session.get(QuotaReservation, (user.id, kind, resource_id)) is not None:
        return
    usage = get_quota_usage(session, user, kind, write.now)
    max_count = FREE_QUOTA_LIMITS[kind]
    if usage.used_count >= max_count:
        resets_at = usage.period.ends_at.isoformat()
        raise PlanLimitError(
            f"the free plan allows {max_count} {kind} until {resets_at}",
            details={"limit": kind.value, "resetsAt": resets_at},
        )
    session.add(
        QuotaReservation(
            user_id=user.id,
            kind=kind,
            resource_id=resource_id,
            period_ends_at=usage.period.ends_at,
            period_timezone=usage.period.timezone,
        )
    )


def release_quota(write: WriteContext, kind: QuotaKind, resource_id: UUID) -> None:
    """Return the unit of `resource_id`, whose work failed."""
    write.session.exec(
        delete(QuotaReservation).where(
            col(QuotaReservation.user_id) == write.user.id,
            col(QuotaReservation.kind) == kind,
            col(QuotaReservation.resource_id) == resource_id,
        )
    )
