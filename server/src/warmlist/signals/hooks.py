from sqlalchemy import text

from warmlist.contacts.events import ContactEdited, TouchesChanged
from warmlist.signals.observations import record_user_profile
from warmlist.sync.hooks import Hook
from warmlist.sync.writes import WriteContext

MARK_SIGNALS_READ = text("""
    UPDATE signals SET read = true, version = :version
    FROM contacts
    WHERE signals.contact_id = ANY(:contact_ids) AND contacts.id = signals.contact_id
      AND NOT signals.read AND signals.detected_at <= contacts.last_touch_at
""")


def record_edited_profile(write: WriteContext, event: ContactEdited) -> None:
    record_user_profile(write, event.contact, event.previous_values)


def mark_answered_signals_read(write: WriteContext, event: TouchesChanged) -> None:
    write.execute(MARK_SIGNALS_READ, {"contact_ids": list(event.contact_ids)})


HOOKS = (
    Hook(ContactEdited, record_edited_profile),
    Hook(TouchesChanged, mark_answered_signals_read),
)
