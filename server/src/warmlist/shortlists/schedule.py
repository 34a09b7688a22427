from datetime import date, datetime, timedelta

from warmlist.core.clock import get_local_date, get_utc_instant
from warmlist.core.users import User


def get_shortlist_time(user: User, local_date: date) -> datetime:
    return get_utc_instant(local_date, user.timezone, user.shortlist_hour)


def is_before_shortlist_hour(user: User, now: datetime) -> bool:
    return now < get_shortlist_time(user, get_local_date(now, user.timezone))


def is_paused(user: User, now: datetime) -> bool:
    return user.paused_until is not None and get_local_date(now, user.timezone) < user.paused_until


def schedule_next_shortlist(user: User, now: datetime) -> None:
    today = get_local_date(now, user.timezone)
    next_date = today if is_before_shortlist_hour(user, now) else today + timedelta(days=1)
    user.next_shortlist_at = get_shortlist_time(user, next_date)
