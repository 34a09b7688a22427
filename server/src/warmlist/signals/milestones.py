"""Birthdays and connection anniversaries, which are raised on their day in the user's time zone."""

import calendar
from collections.abc import Iterator
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, not_, text
from sqlmodel import Session, col

from warmlist.contacts.visibility import IS_SUGGESTIBLE
from warmlist.core.clock import get_local_date
from warmlist.signals.events import DetectedSignal, SignalEvent, SignalKind, SignalType
from warmlist.signals.models import Signal
from warmlist.sync.writes import WriteContext

UNREAD_MILESTONE_LIFETIME = timedelta(days=7)
# A milestone that no check saw on its day is still raised this many days later.
MAX_DELAY_DAYS = 6
# An anniversary this soon after a touch is no reason for another one, so it is stored as read.
RECENT_TOUCH_WINDOW = timedelta(days=14)

_SELECT_CONTACTS = f"""
    SELECT contacts.id, user_id, timezone, contacts.created_at, last_touch_at, birthday,
           CASE WHEN NOT is_cadence_deferred THEN connected_on END AS connected_on
    FROM contacts JOIN users ON users.id = user_id
    WHERE {IS_SUGGESTIBLE} AND (
        right(birthday, 5) = ANY(:month_days)
        OR NOT is_cadence_deferred AND to_char(connected_on, 'MM-DD') = ANY(:month_days)
    )
"""  # noqa: S608 - only constants are interpolated
_SELECT_ALL_CONTACTS = text(_SELECT_CONTACTS)
_SELECT_USER_CONTACTS = text(_SELECT_CONTACTS + "AND user_id = :user_id")
_SELECT_STORED_KEYS = text("SELECT source_key FROM signals WHERE source_key = ANY(:source_keys)")


def detect_milestones(write: WriteContext) -> list[DetectedSignal]:
    rows = write.execute(_SELECT_USER_CONTACTS, {"month_days": _list_recent_month_days(write.now)})
    return [signal for row in rows for signal in _find_milestones(row, write.now)]


def list_users_with_new_milestones(session: Session, now: datetime) -> set[UUID]:
    connection = session.connection()
    rows = connection.execute(_SELECT_ALL_CONTACTS, {"month_days": _list_recent_month_days(now)})
    user_ids_by_key = {
        signal.source_key: row.user_id for row in rows for signal in _find_milestones(row, now)
    }
    parameters = {"source_keys": list(user_ids_by_key)}
    stored_keys = set(connection.scalars(_SELECT_STORED_KEYS, parameters))
    return {user_id for key, user_id in user_ids_by_key.items() if key not in stored_keys}


def mark_expired_milestones_read(write: WriteContext) -> None:
    write.update_rows(Signal, is_expired_milestone(write.now), read=True)


def is_expired_milestone(now: datetime) -> ColumnElement[bool]:
    return and_(
        col(Signal.deleted_at).is_(None),
        not_(col(Signal.read)),
        not_(col(Signal.dismissed)),
        col(Signal.type) == SignalType.MILESTONE,
        col(Signal.detected_at) <= now - UNREAD_MILESTONE_LIFETIME,
    )


def _find_milestones(contact: Row[*tuple[Any, ...]], now: datetime) -> Iterator[DetectedSignal]:
    connected_on, last_touch_at = contact.connected_on, contact.last_touch_at
    has_recent_touch = last_touch_at is not None and now - last_touch_at < RECENT_TOUCH_WINDOW
    for day in _list_days_to_check(contact, now):
        month_days = _list_month_days(day)
        if contact.birthday and contact.birthday.endswith(month_days):
            event = SignalEvent(kind=SignalKind.BIRTHDAY, occurred_on=day)
            yield DetectedSignal(contact.id, f"birthday:{day.year}", event)
        if connected_on and connected_on.year < day.year and f"{connected_on:%m-%d}" in month_days:
            year_count = day.year - connected_on.year
            event = SignalEvent(kind=SignalKind.ANNIVERSARY, occurred_on=day, year_count=year_count)
            yield DetectedSignal(
                contact.id, f"anniversary:{day.year}", event, is_read=has_recent_touch
            )


def _list_days_to_check(contact: Row[*tuple[Any, ...]], now: datetime) -> list[date]:
    """Return today, and the recent days since the contact was added and last touched."""
    today = get_local_date(now, contact.timezone)
    first_day = get_local_date(contact.created_at, contact.timezone)
    if contact.last_touch_at:
        last_touch_date = get_local_date(contact.last_touch_at, contact.timezone)
        first_day = max(first_day, last_touch_date + timedelta(days=1))
    past_days = (today - timedelta(days=delay) for delay in range(1, MAX_DELAY_DAYS + 1))
    return [today, *(day for day in past_days if day >= first_day)]


def _list_recent_month_days(now: datetime) -> list[str]:
    """Cover the days to check in every time zone, each of which is within a day of UTC."""
    days = (now.date() - timedelta(days=delay) for delay in range(-1, MAX_DELAY_DAYS + 2))
    return [month_day for day in days for month_day in _list_month_days(day)]


def _list_month_days(day: date) -> tuple[str, ...]:
    """Outside leap years, 29 February is celebrated on the 28th."""
    month_day = f"{day:%m-%d}"
    is_leap_day_substitute = month_day == "02-28" and not calendar.isleap(day.year)
    return (month_day, "02-29") if is_leap_day_substitute else (month_day,)
