"""The days and months in which the free allowances are counted."""

from dataclasses import dataclass
from datetime import datetime

from dateutil.relativedelta import relativedelta

from warmlist.core.clock import get_local_date, get_utc_instant
from warmlist.plans.models import QuotaKind

STEPS_TO_NEXT_PERIOD = {
    QuotaKind.DRAFTS: relativedelta(days=1),
    QuotaKind.VOICE_EXTRACTIONS: relativedelta(months=1, day=1),
}


@dataclass(frozen=True)
class QuotaPeriod:
    ends_at: datetime
    timezone: str


def compute_current_period(
    kind: QuotaKind, now: datetime, timezone: str, last_used_period: QuotaPeriod | None
) -> QuotaPeriod:
    """Return the period that contains `now`.

    A used period keeps its end when `timezone` changes, and the period after it is never shorter
    than a full one, so changing the time zone brings no reset forward.
    """
    local_period = _compute_period(kind, now, timezone)
    if last_used_period is None:
        return local_period
    if now < last_used_period.ends_at:
        return last_used_period
    following_period = _compute_period(kind, last_used_period.ends_at, last_used_period.timezone)
    return max(local_period, following_period, key=lambda period: period.ends_at)


def _compute_period(kind: QuotaKind, instant: datetime, timezone: str) -> QuotaPeriod:
    next_period_date = get_local_date(instant, timezone) + STEPS_TO_NEXT_PERIOD[kind]
    return QuotaPeriod(get_utc_instant(next_period_date, timezone), timezone)
