"""Birthdays and connection anniversaries, which are raised on their day in the user's time zone."""

import calendar
from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, and_, func, literal, not_, or_
from sqlmodel import col, select

from warmlist.contacts.models import Contact
from warmlist.contacts.visibility import IS_ACTIVE_CLAUSE
from warmlist.signals.events import DetectedSignal, SignalEvent, SignalKind, SignalType
from warmlist.signals.models import Signal
from warmlist.sync.writes import WriteContext

UNREAD_MILESTONE_LIFETIME = timedelta(days=7)


def detect_milestones(write: WriteContext) -> list[DetectedSignal]:
    today = write.today
    rows = write.session.exec(
        select(
            col(Contact.id), col(Contact.connected_on), _is_birthday(today), _is_anniversary(today)
        ).where(Contact.user_id == write.user.id, has_milestone(today))
    )
    signals = []
    for contact_id, connected_on, is_birthday, is_anniversary in rows:
        if is_birthday:
            event = SignalEvent(kind=SignalKind.BIRTHDAY, occurred_on=today)
            signals.append(DetectedSignal(contact_id, f"birthday:{today.year}", event))
        if is_anniversary and connected_on:
            year_count = today.year - connected_on.year
            event = SignalEvent(
                kind=SignalKind.ANNIVERSARY, occurred_on=today, year_count=year_count
            )
            signals.append(DetectedSignal(contact_id, f"anniversary:{today.year}", event))
    return signals


def mark_expired_milestones_read(write: WriteContext) -> None:
    write.update_rows(Signal, is_expired_milestone(write.now), read=True)


def has_milestone(day: date) -> ColumnElement[bool]:
    return and_(
        IS_ACTIVE_CLAUSE,
        or_(_is_birthday(day), _is_anniversary(day)),
    )


def is_expired_milestone(now: datetime) -> ColumnElement[bool]:
    return and_(
        col(Signal.deleted_at).is_(None),
        not_(col(Signal.read)),
        not_(col(Signal.dismissed)),
        col(Signal.type) == SignalType.MILESTONE,
        col(Signal.detected_at) <= now - UNREAD_MILESTONE_LIFETIME,
    )


def _is_birthday(day: date) -> ColumnElement[bool]:
    return func.right(Contact.birthday, len("MM-DD")).in_(_list_month_days(day))


def _is_anniversary(day: date) -> ColumnElement[bool]:
    return and_(
        not_(col(Contact.is_cadence_deferred)),
        col(Contact.connected_on) < day.replace(month=1, day=1),
        func.to_char(Contact.connected_on, literal("MM-DD")).in_(_list_month_days(day)),
    )


def _list_month_days(day: date) -> list[str]:
    """Outside leap years, 29 February is celebrated on the 28th."""
    month_day = f"{day:%m-%d}"
    is_leap_day_substitute = month_day == "02-28" and not calendar.isleap(day.year)
    return [month_day, "02-29"] if is_leap_day_substitute else [month_day]
