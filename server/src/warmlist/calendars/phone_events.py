"""Reads the events that a phone sends."""

from collections import Counter
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from warmlist.calendars.events import (
    CalendarEvent,
    CalendarSnapshot,
    TimeRange,
    build_attendee,
    clean_title,
)
from warmlist.calendars.schemas import PhoneEvent
from warmlist.core.clock import truncate_to_milliseconds

# iOS can be set to keep only two weeks of an account's events, so an older one that is missing
# may still have taken place.
MIN_PHONE_HISTORY = timedelta(days=13)


def parse_phone_events(
    phone_events: Sequence[PhoneEvent], device_id: str, now: datetime
) -> CalendarSnapshot:
    read_range = TimeRange.create_read_range(now)
    snapshot = CalendarSnapshot(
        has_events=bool(phone_events),
        complete_range=TimeRange(now - MIN_PHONE_HISTORY, read_range.end),
    )
    id_counts = Counter(event.id for event in phone_events)
    for event_number, phone_event in enumerate(phone_events, start=1):
        # Android numbers its events from 1 on each phone.
        series_id = f"phone {device_id} {phone_event.id}"
        try:
            event = _build_event(series_id, phone_event, is_repeated=id_counts[phone_event.id] > 1)
        except (ValueError, OverflowError):
            snapshot.report_unreadable_series(series_id, event_number, phone_event.title or "")
        else:
            if event.starts_at in read_range:
                snapshot.events.append(event)
    return snapshot


def _build_event(series_id: str, event: PhoneEvent, *, is_repeated: bool) -> CalendarEvent:
    starts_at = _parse_instant(event.starts_at)
    original_start = event.occurrence_starts_at or (event.starts_at if is_repeated else None)
    attendees = (
        build_attendee(
            attendee.name or "",
            attendee.email or "",
            is_user=attendee.is_current_user,
            is_declined=attendee.is_declined,
        )
        for attendee in event.attendees
        if not attendee.is_resource
    )
    return CalendarEvent(
        series_id=series_id,
        occurrence_id=_parse_instant(original_start).isoformat() if original_start else "",
        title=clean_title(event.title or ""),
        starts_at=starts_at,
        ends_at=max(starts_at, _parse_instant(event.ends_at)),
        is_all_day=event.is_all_day,
        is_cancelled=event.is_cancelled,
        attendees=tuple(filter(None, attendees)),
    )


def _parse_instant(text: str) -> datetime:
    instant = datetime.fromisoformat(text)
    if instant.tzinfo is None:
        raise ValueError(f"instant must have a UTC offset, got {text!r}")
    return truncate_to_milliseconds(instant.astimezone(UTC))
