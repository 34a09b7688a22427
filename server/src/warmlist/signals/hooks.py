from sqlalchemy import text

from warmlist.contacts.events import ContactsEdited, TouchesChanged
from warmlist.signals.observations import record_user_profiles
from warmlist.sync.hooks import Hook
from warmlist.sync.writes import WriteContext

UPDATE_READ_FLAGS = text("""
    UPDATE signals SET read = NOT read, is_read_by_touch = NOT read, version = :version
    FROM contacts
    WHERE signals.contact_id = ANY(:contact_ids) AND contacts.id = signals.contact_id
      AND signals.deleted_at IS NULL
      AND CASE WHEN detected_at <= last_touch_at THEN NOT read ELSE read AND is_read_by_touch END
""")


def record_edited_profiles(write: WriteContext, event: ContactsEdited) -> None:
    record_user_profiles(write, event.changes)


def update_read_flags(write: WriteContext, event: TouchesChanged) -> None:
    """Mark the signals before the latest touch read, and undo that if the touch has gone."""
    write.execute(UPDATE_READ_FLAGS, {"contact_ids": list(event.contact_ids)})


HOOKS = (
    Hook(ContactsEdited, record_edited_profiles),
    Hook(TouchesChanged, update_read_flags),
)
