from sqlalchemy import text
from sqlmodel import col

from warmlist.contacts.events import ContactsErased
from warmlist.sync.bulk import is_among
from warmlist.sync.writes import WriteContext
from warmlist.voice_notes.models import Extraction

# The mentioned details, and the touch of a touch note, are the deleted contact's.
_REASSIGN_SHARED_NOTES = text("""
    UPDATE voice_notes SET contact_id = link.contact_id, version = :version,
        mentioned_location = NULL, mentioned_birthday = NULL, is_touch_note = false
    FROM note_contacts AS link
    WHERE voice_notes.contact_id = ANY(:contact_ids) AND voice_notes.deleted_at IS NULL
      AND link.user_id = :user_id AND link.voice_note_id = voice_notes.id
      AND link.deleted_at IS NULL AND link.contact_id <> ALL(:contact_ids)
    RETURNING voice_notes.id
""")


def reassign_shared_notes(write: WriteContext, event: ContactsErased) -> None:
    """A note that covers other contacts passes to one of them, so that they keep it."""
    result = write.execute(_REASSIGN_SHARED_NOTES, {"contact_ids": list(event.contact_ids)})
    if note_ids := result.scalars().all():
        # The deleting device has dropped the notes with their items, and pulls only new versions.
        write.update_rows(Extraction, is_among(col(Extraction.voice_note_id), note_ids))
