"""The event type that every calendar becomes, and the limits of one read."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Self

from warmlist.contacts.normalization import normalize_email
from warmlist.core.text import clean_text
from warmlist.imports.errors import ImportInputError
from warmlist.imports.rows import IssueCode, IssueReport

HISTORY_DURATION = timedelta(days=365)
LOOKAHEAD_DURATION = timedelta(days=14)
MAX_EVENT_COUNT = 20_000
MAX_PERSON_COUNT = 10
MAX_TITLE_LENGTH = 255
MAX_NAME_LENGTH = 120
# Google lists rooms, shared calendars and an unknown organizer there, often as individuals.
RESOURCE_ADDRESS_SUFFIXES = (".calendar.google.com", "@calendar.google.com")


@dataclass(frozen=True)
class TimeRange:
    start: datetime
    end: datetime

    @classmethod
    def create_read_range(cls, now: datetime) -> Self:
        return cls(now - HISTORY_DURATION, now + LOOKAHEAD_DURATION)

    def __contains__(self, instant: datetime) -> bool:
        return self.start <= instant <= self.end


@dataclass(frozen=True, slots=True)
class Attendee:
    name: str
    email: str | None
    is_user: bool = False
    is_declined: bool = False


@dataclass(frozen=True, slots=True)
class CalendarEvent:
    """One occurrence."""

    series_id: str
    # Stays the same when the occurrence is moved. Empty for an event that does not recur.
    occurrence_id: str
    title: str
    starts_at: datetime
    ends_at: datetime
    is_all_day: bool
    is_cancelled: bool
    # The people, with the organizer and without rooms.
    attendees: tuple[Attendee, ...]
    # iCalendar's SEQUENCE, which rises when the event is rescheduled. A phone does not tell it.
    sequence: int = 0


@dataclass
class CalendarSnapshot:
    """What one read of a calendar found."""

    # The occurrences in the read range. A reader can leave out those without attendees.
    events: list[CalendarEvent] = field(default_factory=list)
    # Whether the calendar has any event, at any time.
    has_events: bool = False
    user_emails: set[str] = field(default_factory=set)
    # An event that is missing from this range has been cancelled.
    complete_range: TimeRange | None = None
    # An occurrence that is missing from these series has been cancelled.
    complete_series_ids: set[str] = field(default_factory=set)
    # Nothing follows from a missing occurrence of these series.
    unreadable_series_ids: set[str] = field(default_factory=set)
    report: IssueReport = field(default_factory=IssueReport)

    def report_unreadable_series(self, series_id: str, event_number: int, title: str) -> None:
        self.unreadable_series_ids.add(series_id)
        self.report.add_issue(IssueCode.UNREADABLE_EVENT, event_number, title)


def build_attendee(name: str, address: str, *, is_user: bool, is_declined: bool) -> Attendee | None:
    """Return None for a resource."""
    email = normalize_email(address)
    if email is not None and email.endswith(RESOURCE_ADDRESS_SUFFIXES):
        return None
    clean_name = clean_text(name).strip("'\"")[:MAX_NAME_LENGTH]
    # Calendars repeat the address as the name of someone who has none.
    name_as_email = normalize_email(clean_name)
    return Attendee(
        "" if name_as_email else clean_name, email or name_as_email, is_user, is_declined
    )


def clean_title(title: str) -> str:
    return clean_text(title)[:MAX_TITLE_LENGTH]


def require_event_count_within_limit(event_count: int, limit: int = MAX_EVENT_COUNT) -> None:
    if event_count > limit:
        raise ImportInputError(
            "too_many_events", f"event count must be at most {limit}, got {event_count}", limit
        )
