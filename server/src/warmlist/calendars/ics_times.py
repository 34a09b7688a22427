"""Reads the times of an event that does not recur, which is far cheaper than expanding it."""

import re
from datetime import UTC, datetime

from icalendar import vDatetime

from warmlist.calendars.ics_lines import Properties

_TIME_LINE_PATTERN = re.compile(r'DT(?:START|END)(?:;TZID=([^;:"]+))?:(\d{8}T\d{6}Z?)')


def parse_zoned_times(event: Properties) -> tuple[datetime, datetime] | None:
    """Return the start and end in UTC, or None unless each is one time in a known zone."""
    start, end = (_parse_zoned_time(event.get(name, [])) for name in ("DTSTART", "DTEND"))
    return (start, end) if start and end and start <= end else None


def _parse_zoned_time(lines: list[str]) -> datetime | None:
    match = _TIME_LINE_PATTERN.fullmatch(lines[0]) if len(lines) == 1 else None
    if match is None:
        return None
    timezone_id, value = match.groups()
    instant: datetime = vDatetime.from_ical(value, timezone_id)
    return instant.astimezone(UTC) if instant.tzinfo else None
