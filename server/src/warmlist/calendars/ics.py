"""Expands iCalendar text into the occurrences in the read range."""

import time
from collections import defaultdict
from collections.abc import Iterator
from contextlib import suppress
from datetime import UTC, date, datetime, timedelta, tzinfo
from typing import NamedTuple, cast
from zoneinfo import ZoneInfo, available_timezones

import icalendar
import recurring_ical_events
from icalendar.parser import Contentline

from warmlist.calendars.events import (
    Attendee,
    CalendarEvent,
    CalendarSnapshot,
    TimeRange,
    clean_title,
    require_event_count_within_limit,
)
from warmlist.calendars.ics_attendees import parse_attendees
from warmlist.calendars.ics_lines import Properties, split_components
from warmlist.calendars.ics_times import parse_zoned_times
from warmlist.calendars.recurrence_rules import validate_event_rule, validate_rule
from warmlist.contacts.normalization import normalize_email
from warmlist.imports.errors import ImportInputError

MAX_EXPANSION_SECONDS = 60
MAX_RULE_COUNT = 2
MAX_SEQUENCE = 2**31 - 1
INHERITED_PROPERTIES = ("SUMMARY", "ATTENDEE", "ORGANIZER")
SCHEDULE_PROPERTIES = ("DTSTART", "SEQUENCE")
RECURRENCE_PROPERTIES = ("RRULE", "RDATE", "EXDATE", "RECURRENCE-ID")
# Google names a person's main calendar by their address, and Outlook names its owner.
OWNER_PROPERTIES = ("X-WR-CALNAME", "X-OWNER")
# Leads from an occurrence back to the lines of its component.
INDEX_PROPERTY = "X-INDEX"
# No time zone moves a local date further than this from the UTC date.
MAX_UTC_OFFSET = timedelta(days=1)
# The libraries raise each of these for some malformed event.
PARSE_ERRORS = (ValueError, TypeError, LookupError, AttributeError, ArithmeticError, OSError)


def parse_ics_text(compact_text: str, read_range: TimeRange, timezone: str) -> CalendarSnapshot:
    """Times without a zone are in `timezone`. A bad series is reported and left out."""
    components = split_components(compact_text)
    _register_timezones(components.timezone_texts)
    user_emails = (
        normalize_email(_get_value(components.calendar_properties, name))
        for name in OWNER_PROPERTIES
    )
    calendar_timezone = _get_value(components.calendar_properties, "X-WR-TIMEZONE")
    if calendar_timezone and calendar_timezone not in available_timezones():
        calendar_timezone = ""
    snapshot = CalendarSnapshot(
        has_events=bool(components.events), user_emails=set(filter(None, user_emails))
    )
    deadline = time.process_time() + MAX_EXPANSION_SECONDS
    for series_id, event_number, series in _group_series(components.events):
        if any("RECURRENCE-ID" not in event for event in series):
            snapshot.complete_series_ids.add(series_id)
        if not _can_hold_meeting(series, read_range):
            continue
        try:
            events = _read_single_event(series_id, series) or _expand_series(
                series_id, series, calendar_timezone, read_range, ZoneInfo(timezone)
            )
            snapshot.events += [event for event in events if event.starts_at in read_range]
        except PARSE_ERRORS:
            title = _get_value(series[0], "SUMMARY")
            snapshot.report_unreadable_series(series_id, event_number, title)
        require_event_count_within_limit(len(snapshot.events))
        if time.process_time() > deadline:
            raise ImportInputError(
                "calendar_too_complex",
                f"expanding the recurrences took more than {MAX_EXPANSION_SECONDS} CPU seconds",
            )
    return snapshot


def _register_timezones(timezone_texts: list[str]) -> None:
    """The library keeps custom zones by name for the whole process, so start without any."""
    icalendar.use_zoneinfo()
    for text in dict.fromkeys(timezone_texts):
        with suppress(*PARSE_ERRORS):
            for line in text.split("\n"):
                if line.upper().startswith("RRULE"):
                    rule = icalendar.vRecur.from_ical(line.partition(":")[2])
                    validate_rule(rule, date(2000, 1, 1), frequencies=("YEARLY",))
            icalendar.Timezone.from_ical(text)


def _group_series(events: list[Properties]) -> Iterator[tuple[str, int, list[Properties]]]:
    """Yield the id of each series, the number of its first component, and its components."""
    series_by_id = defaultdict(list)
    event_numbers: dict[str, int] = {}
    for event_number, event in enumerate(events, start=1):
        id_lines = event.get("UID") or [*event.get("DTSTART", ()), *event.get("SUMMARY", ())]
        series_id = "".join(line.partition(":")[2].strip() for line in id_lines)
        series_by_id[series_id].append(event)
        event_numbers.setdefault(series_id, event_number)
    for series_id, series in series_by_id.items():
        yield series_id, event_numbers[series_id], series


def _can_hold_meeting(series: list[Properties], read_range: TimeRange) -> bool:
    """Decide on the text alone, because most of a calendar is old or has no attendees."""
    if not any("ATTENDEE" in event or "ORGANIZER" in event for event in series):
        return False
    if len(series) > 1 or _is_recurring(series):
        return True
    try:
        start_date = date.fromisoformat(series[0].get("DTSTART", [""])[0].rpartition(":")[2][:8])
    except ValueError:
        return True
    first_date = read_range.start.date() - MAX_UTC_OFFSET
    return first_date <= start_date <= read_range.end.date() + MAX_UTC_OFFSET


def _is_recurring(series: list[Properties]) -> bool:
    return any(name in event for event in series for name in RECURRENCE_PROPERTIES)


class _Details(NamedTuple):
    title: str
    is_cancelled: bool
    attendees: tuple[Attendee, ...]
    sequence: int


def _read_details(event: Properties) -> _Details:
    sequence = _get_value(event, "SEQUENCE")
    return _Details(
        title=clean_title(_get_value(event, "SUMMARY")),
        is_cancelled=_get_value(event, "STATUS").upper() == "CANCELLED",
        attendees=parse_attendees(event),
        sequence=min(int(sequence), MAX_SEQUENCE) if sequence.isdecimal() else 0,
    )


def _read_series_details(series: list[Properties]) -> list[_Details]:
    """Outlook leaves out the title and attendees that an exception shares with its series."""
    main_event = min(series, key=lambda event: "RECURRENCE-ID" in event)
    inherited = {name: main_event[name] for name in INHERITED_PROPERTIES if name in main_event}
    return [_read_details(inherited | event) for event in series]


def _read_single_event(series_id: str, series: list[Properties]) -> list[CalendarEvent] | None:
    times = None if len(series) > 1 or _is_recurring(series) else parse_zoned_times(series[0])
    if times is None:
        return None
    return [
        CalendarEvent(
            series_id=series_id,
            occurrence_id="",
            starts_at=times[0],
            ends_at=times[1],
            is_all_day=False,
            **_read_details(series[0])._asdict(),
        )
    ]


def _build_calendar(
    series: list[Properties], calendar_timezone: str, user_timezone: tzinfo
) -> icalendar.Calendar:
    calendar = icalendar.Calendar()
    if calendar_timezone:
        calendar["X-WR-TIMEZONE"] = calendar_timezone
    for index, properties in enumerate(series):
        # RFC 5545 allows only one of the two, but Thunderbird writes both in an exception.
        end_property = "DTEND" if "DTEND" in properties else "DURATION"
        names = (*SCHEDULE_PROPERTIES, end_property, *RECURRENCE_PROPERTIES)
        lines = [line.rstrip() for name in names for line in properties.get(name, ())]
        text = "\n".join(["BEGIN:VEVENT", *lines, "END:VEVENT"])
        event = cast(icalendar.Event, icalendar.Event.from_ical(text))
        if event.errors:
            raise ValueError(f"invalid properties: {[name for name, _ in event.errors]}")
        if len(event.rrules) > MAX_RULE_COUNT:
            raise ValueError(f"RRULE count must be at most {MAX_RULE_COUNT}")
        start = event.start
        for rule in event.rrules:
            validate_event_rule(rule, start)
        # The library would read a start without a zone in the zone of the end.
        if isinstance(start, datetime) and start.tzinfo is None and not calendar_timezone:
            event.DTSTART = start.replace(tzinfo=user_timezone)
        event.update({"UID": "series", INDEX_PROPERTY: index})
        calendar.add_component(event)
    return calendar


def _expand_series(
    series_id: str,
    series: list[Properties],
    calendar_timezone: str,
    read_range: TimeRange,
    user_timezone: tzinfo,
) -> list[CalendarEvent]:
    calendar = _build_calendar(series, calendar_timezone, user_timezone)
    details = _read_series_details(series)
    is_recurring = _is_recurring(series)
    first_event = min(calendar.events, key=lambda event: "RECURRENCE-ID" in event)
    series_timezone = getattr(first_event.start, "tzinfo", None) or user_timezone
    occurrences = recurring_ical_events.of(calendar).between(
        read_range.start - MAX_UTC_OFFSET, read_range.end + MAX_UTC_OFFSET
    )
    events: dict[str, CalendarEvent] = {}
    for occurrence in occurrences:
        start = occurrence["DTSTART"].dt
        starts_at = _convert_to_instant(start, user_timezone)
        original_start = _convert_to_instant(occurrence["RECURRENCE-ID"].dt, series_timezone)
        # The date alone identifies an occurrence even after the whole series moves by an hour.
        local_date = original_start.astimezone(series_timezone).date()
        occurrence_id = local_date.isoformat() if is_recurring else ""
        if occurrence_id in events:
            occurrence_id = original_start.isoformat()
        events[occurrence_id] = CalendarEvent(
            series_id=series_id,
            occurrence_id=occurrence_id,
            starts_at=starts_at,
            ends_at=_convert_to_instant(occurrence["DTEND"].dt, user_timezone),
            is_all_day=not isinstance(start, datetime),
            **details[occurrence[INDEX_PROPERTY]]._asdict(),
        )
    return list(events.values())


def _convert_to_instant(value: date, default_timezone: tzinfo) -> datetime:
    if not isinstance(value, datetime):
        value = datetime(value.year, value.month, value.day, tzinfo=default_timezone)
    return value.replace(tzinfo=value.tzinfo or default_timezone).astimezone(UTC)


def _get_value(properties: Properties, name: str) -> str:
    try:
        return (
            str(Contentline(properties[name][0]).parts()[2]).strip() if name in properties else ""
        )
    except ValueError:
        return ""
