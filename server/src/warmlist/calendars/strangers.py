"""Turns the people who are not contacts into contact suggestions."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from warmlist.calendars.attendance import Attendance
from warmlist.meetings.models import ContactSuggestion
from warmlist.meetings.store import MeetingState
from warmlist.meetings.suggestions import (
    MIN_MEETING_COUNT,
    load_suggestions,
    update_suggestion_counts,
)
from warmlist.sync.writes import WriteContext

MAX_SUGGESTION_COUNT = 100


def choose_suggested_emails(write: WriteContext, attendances: list[Attendance]) -> set[str]:
    """Return the open suggestions, and as many of the most often met strangers as fit."""
    # By start, because two calendars of one account can hold the same event.
    start_times: dict[str, set[datetime]] = defaultdict(set)
    for attendance in attendances:
        if attendance.event.ends_at <= write.now:
            for email in attendance.stranger_names:
                start_times[email].add(attendance.event.starts_at)
    suggestions = load_suggestions(write)
    open_emails = {item.email for item in suggestions if not item.is_dismissed}
    new_emails = sorted(
        start_times.keys() - {item.email for item in suggestions},
        key=lambda email: (-len(start_times[email]), email),
    )[: max(0, MAX_SUGGESTION_COUNT - len(open_emails))]
    return open_emails | {
        item for item in new_emails if len(start_times[item]) >= MIN_MEETING_COUNT
    }


def save_suggestions(
    write: WriteContext,
    attended_meetings: list[tuple[Attendance, MeetingState]],
    suggested_emails: set[str],
    import_id: UUID,
) -> None:
    names: dict[str, str] = {}
    meeting_ids: dict[str, set[UUID]] = defaultdict(set)
    for attendance, meeting in attended_meetings:
        for email in suggested_emails.intersection(attendance.stranger_names):
            names[email] = max(names.get(email, ""), attendance.stranger_names[email], key=len)
            meeting_ids[email].add(meeting.id)
    attended_ids = {meeting.id for _, meeting in attended_meetings}
    suggestions = {item.email: item for item in load_suggestions(write)}
    for email in suggested_emails:
        suggestion = suggestions.get(email) or ContactSuggestion(
            user_id=write.user.id,
            name=email,
            email=email,
            meeting_count=0,
            last_met_at=write.now,
            import_id=import_id,
        )
        name = names.get(email) or suggestion.name
        # The meetings that only other feeds report stay.
        all_ids = sorted(set(suggestion.meeting_ids) - attended_ids | meeting_ids[email])
        if (name, all_ids) != (suggestion.name, suggestion.meeting_ids):
            suggestion.name, suggestion.meeting_ids = name, all_ids
            write.save_row(suggestion)
    update_suggestion_counts(write)
