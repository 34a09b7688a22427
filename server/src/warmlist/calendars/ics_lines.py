"""Splits iCalendar text (RFC 5545) into events, so that each can be parsed or skipped alone."""

import re
from collections import defaultdict
from dataclasses import dataclass, field

from warmlist.calendars.events import require_event_count_within_limit
from warmlist.imports.errors import ImportInputError
from warmlist.imports.parsing.encodings import detect_encoding, get_codec_name
from warmlist.imports.parsing.folded_lines import split_into_chunks

# Counts the events outside the read range too.
MAX_COMPONENT_COUNT = 100_000
MAX_LINE_COUNT = 1_000_000

_FOLDS = (b"\r\n ", b"\r\n\t", b"\n ", b"\n\t")
_CALENDAR_START_PATTERN = re.compile(rb"(?i)BEGIN:VCALENDAR")
_USED_LINE_PATTERN = re.compile(
    rb"(?im)^(?:BEGIN|END|UID|SUMMARY|STATUS|SEQUENCE|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE"
    rb"|RECURRENCE-ID|ATTENDEE|ORGANIZER|TZID|TZOFFSETFROM|TZOFFSETTO|X-WR-CALNAME|X-WR-TIMEZONE"
    rb"|X-OWNER)[;:][^\r\n]*"
)
_NAME_END_PATTERN = re.compile("[;:]")

# The unparsed lines of a component, by property name.
Properties = dict[str, list[str]]


@dataclass
class IcsComponents:
    calendar_properties: Properties = field(default_factory=lambda: defaultdict(list))
    timezone_texts: list[str] = field(default_factory=list)
    events: list[Properties] = field(default_factory=list)


def compact_ics_file(content: bytes, region: str) -> str:
    """Return the unfolded lines that Warmlist reads. Descriptions and locations go no further."""
    if not _CALENDAR_START_PATTERN.search(content, endpos=1000):
        raise ImportInputError("not_a_calendar", "the content does not start with BEGIN:VCALENDAR")
    if b"\n" not in content:
        content = content.replace(b"\r", b"\n")
    chunks: list[bytes] = []
    line_count = event_count = 0
    for chunk in split_into_chunks(content):
        used_lines = _USED_LINE_PATTERN.findall(_unfold_lines(chunk))
        chunks.append(b"\n".join(used_lines))
        line_count += len(used_lines)
        event_count += chunks[-1].upper().count(b"BEGIN:VEVENT")
        require_event_count_within_limit(event_count, MAX_COMPONENT_COUNT)
        if line_count > MAX_LINE_COUNT:
            message = f"the events must have at most {MAX_LINE_COUNT} lines that are read"
            raise ImportInputError("too_many_events", message, MAX_LINE_COUNT)
    lines = b"\n".join(filter(None, chunks))
    try:
        return lines.decode()
    except UnicodeDecodeError:
        return lines.decode(get_codec_name(detect_encoding(lines, region)), errors="replace")


def _unfold_lines(content: bytes) -> bytes:
    for fold in _FOLDS:
        content = content.replace(fold, b"")
    return content


def split_components(compact_text: str) -> IcsComponents:
    """Accept several calendars in a row, and an event whose END line is missing."""
    components = IcsComponents()
    properties: Properties = components.calendar_properties
    enclosing_properties = properties
    timezone_lines: list[str] | None = None
    for line in compact_text.split("\n"):
        name = _NAME_END_PATTERN.split(line, maxsplit=1)[0].upper()
        boundary = line.strip().upper() if name in ("BEGIN", "END") else None
        if boundary == "BEGIN:VEVENT":
            properties, timezone_lines = defaultdict(list), None
            components.events.append(properties)
        elif boundary == "BEGIN:VTIMEZONE":
            timezone_lines = [line]
        elif timezone_lines is not None:
            timezone_lines.append(line)
            if boundary == "END:VTIMEZONE":
                components.timezone_texts.append("\n".join(timezone_lines))
                timezone_lines = None
        elif boundary in ("END:VEVENT", "BEGIN:VCALENDAR"):
            properties = components.calendar_properties
        elif name == "BEGIN":
            # An alarm or a task has a summary and attendees of its own.
            enclosing_properties, properties = properties, defaultdict(list)
        elif name == "END":
            properties = enclosing_properties
        else:
            properties[name].append(line)
    return components
