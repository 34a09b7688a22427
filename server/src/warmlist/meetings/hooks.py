from warmlist.contacts.events import (
    ContactEdited,
    ContactsErased,
    ContactsMerged,
    TouchesChanged,
    TouchLogged,
)
from warmlist.meetings.service import adopt_logged_touch, replace_missing_contacts
from warmlist.meetings.suggestions import resolve_suggestions_of_contact
from warmlist.meetings.touches import update_meeting_counts
from warmlist.sync.hooks import Hook
from warmlist.sync.writes import WriteContext

MATCHED_FIELDS = {"name", "email", "alternate_emails"}


def count_meetings(write: WriteContext, event: TouchesChanged) -> None:
    update_meeting_counts(write, event.contact_ids)


def link_touch(write: WriteContext, event: TouchLogged) -> None:
    if event.touch.channel == "meeting":
        adopt_logged_touch(write, event.touch)


def link_suggested_person(write: WriteContext, event: ContactEdited) -> None:
    if not MATCHED_FIELDS.isdisjoint(event.previous_values):
        resolve_suggestions_of_contact(write, event.contact)


def follow_merges(write: WriteContext, _event: ContactsMerged) -> None:
    replace_missing_contacts(write)


def forget_contacts(write: WriteContext, _event: ContactsErased) -> None:
    """A title can name them. A refresh restores the titles that do not."""
    replace_missing_contacts(write, should_erase_titles=True)


HOOKS = (
    Hook(TouchesChanged, count_meetings),
    Hook(TouchLogged, link_touch),
    Hook(ContactEdited, link_suggested_person),
    Hook(ContactsMerged, follow_merges),
    Hook(ContactsErased, forget_contacts),
)
