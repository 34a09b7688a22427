"""People whom the user meets repeatedly. Only the user makes one a contact."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnExpressionArgument, text
from sqlmodel import col, select

from warmlist.contacts.merging.state import read_state
from warmlist.contacts.models import Contact
from warmlist.core.match_key_secrets import read_match_key_secret
from warmlist.meetings.collections import CONTACT_SUGGESTIONS
from warmlist.meetings.matching import ContactMatcher, KnownPerson
from warmlist.meetings.models import ContactSuggestion, Meeting
from warmlist.meetings.store import load_meetings, save_meetings
from warmlist.sync.bulk import is_among
from warmlist.sync.writes import WriteContext

MIN_MEETING_COUNT = 2

_UPDATE_COUNTS = text("""
    UPDATE contact_suggestions
    SET meeting_count = counted.meeting_count, version = :version,
        last_met_at = counted.last_met_at
    FROM contact_suggestions AS suggestion, LATERAL (
        SELECT count(*) AS meeting_count,
               coalesce(max(starts_at), suggestion.last_met_at) AS last_met_at
        FROM meetings WHERE id = ANY(suggestion.meeting_ids) AND has_ended
    ) AS counted
    WHERE suggestion.user_id = :user_id AND suggestion.deleted_at IS NULL
      AND contact_suggestions.id = suggestion.id
      AND (suggestion.meeting_count, suggestion.last_met_at)
          IS DISTINCT FROM (counted.meeting_count, counted.last_met_at)
""")


def load_suggestions(write: WriteContext) -> Sequence[ContactSuggestion]:
    statement = select(ContactSuggestion).filter_by(user_id=write.user.id, deleted_at=None)
    return write.session.exec(statement.execution_options(populate_existing=True)).all()


def update_suggestion_counts(write: WriteContext) -> None:
    """A dismissed suggestion stays, so that the person is not suggested again."""
    write.session.flush()
    write.execute(_UPDATE_COUNTS)
    is_rare = col(ContactSuggestion.meeting_count) < MIN_MEETING_COUNT
    delete_suggestions(write, is_rare, ~col(ContactSuggestion.is_dismissed))


def delete_suggestions(write: WriteContext, *conditions: ColumnExpressionArgument[bool]) -> None:
    write.update_rows(
        ContactSuggestion,
        col(ContactSuggestion.deleted_at).is_(None),
        *conditions,
        deleted_at=write.now,
        **CONTACT_SUGGESTIONS.erased_values,
    )


def is_any_contact_suggested(write: WriteContext, contacts: Sequence[Contact]) -> bool:
    """Return whether one of `contacts` has the email or the full name of a suggested person."""
    suggestions = load_suggestions(write)
    if not suggestions:
        return False
    people = (KnownPerson(item.id, item.name, read_state(item).emails) for item in contacts)
    matcher = ContactMatcher(people, read_match_key_secret(write.session, write.user))
    return not all(matcher.is_stranger(item.name, item.email) for item in suggestions)


def resolve_suggestions(write: WriteContext, matcher: ContactMatcher | None = None) -> None:
    """Give each suggested person who has become a contact their meetings and touches."""
    suggestions = load_suggestions(write)
    if not suggestions:
        return
    matcher = matcher or ContactMatcher.load(write.session, write.user)
    contact_ids_by_meeting: dict[UUID, set[UUID]] = {}
    resolved_ids = []
    for suggestion in suggestions:
        if contact_id := matcher.find_contact_id(suggestion.name, suggestion.email):
            resolved_ids.append(suggestion.id)
            for meeting_id in suggestion.meeting_ids:
                contact_ids_by_meeting.setdefault(meeting_id, set()).add(contact_id)
    meetings = load_meetings(
        write, is_among(col(Meeting.id), contact_ids_by_meeting), col(Meeting.deleted_at).is_(None)
    )
    for meeting in meetings:
        meeting.contact_ids = sorted({*meeting.contact_ids, *contact_ids_by_meeting[meeting.id]})
    save_meetings(write, meetings)
    delete_suggestions(write, is_among(col(ContactSuggestion.id), resolved_ids))
