from warmlist.contacts.events import (
    ContactsEdited,
    ContactsErased,
    ContactsMerged,
    MeetingTouchLogged,
    TouchesChanged,
)
from warmlist.meetings.service import adopt_logged_touch, replace_missing_contacts
from warmlist.meetings.suggestions import is_any_contact_suggested, resolve_suggestions
from warmlist.meetings.touches import update_meeting_counts
from warmlist.sync.collection import require_single_edit
from warmlist.sync.hooks import Hook
from warmlist.sync.writes import WriteContext

MATCHED_FIELDS = ("name", "email", "alternate_emails")


def count_meetings(write: WriteContext, event: TouchesChanged) -> None:
    update_meeting_counts(write, event.contact_ids)


def link_touch(write: WriteContext, event: MeetingTouchLogged) -> None:
    adopt_logged_touch(write, event.touch)


def link_suggested_person(write: WriteContext, event: ContactsEdited) -> None:
    """Load all contacts, to rule out namesakes, only if an edited one matches a suggestion."""
    contacts = [change.row for change in event.changes if change.has_changed(*MATCHED_FIELDS)]
    if contacts and is_any_contact_suggested(write, contacts):
        # A later edit of the batch may add a namesake.
        require_single_edit(event.changes)
        resolve_suggestions(write)


def follow_merges(write: WriteContext, _event: ContactsMerged) -> None:
    replace_missing_contacts(write)


def forget_contacts(write: WriteContext, _event: ContactsErased) -> None:
    """A title can name them. A refresh restores the titles that do not."""
    replace_missing_contacts(write, should_erase_titles=True)


HOOKS = (
    Hook(TouchesChanged, count_meetings),
    Hook(MeetingTouchLogged, link_touch),
    Hook(ContactsEdited, link_suggested_person),
    Hook(ContactsMerged, follow_merges),
    Hook(ContactsErased, forget_contacts),
)
