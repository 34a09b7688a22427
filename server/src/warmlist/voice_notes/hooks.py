"""The text of a touch is extracted as a note, which takes the touch's id and follows its edits."""

from sqlmodel import col

from warmlist.contacts.events import ContactsErased, TouchTextChanged
from warmlist.contacts.models import Touch
from warmlist.sync.hooks import Hook
from warmlist.sync.writes import WriteContext
from warmlist.voice_notes.collections import VOICE_NOTES
from warmlist.voice_notes.models import Extraction, VoiceNote
from warmlist.voice_notes.service import queue_note
from warmlist.voice_notes.shared_notes import reassign_shared_notes


def update_touch_note(write: WriteContext, event: TouchTextChanged) -> None:
    touch = event.touch
    note = write.session.get(VoiceNote, touch.id)
    if note and not (note.is_touch_note and note.user_id == touch.user_id):
        return
    text = (touch.note or "").strip() if touch.deleted_at is None else ""
    if not text:
        if note and note.deleted_at is None:
            _delete_note(write, note)
        return
    if note is None and _repeats_linked_note(write, touch, text):
        return
    note = note or _build_note(touch)
    if note.deleted_at is not None:
        _restore_note(write, note, text)
    note.transcript = text
    queue_note(write, note)


def _repeats_linked_note(write: WriteContext, touch: Touch, text: str) -> bool:
    """Each touch of a group holds the text, which is extracted once."""
    note = write.session.get(VoiceNote, touch.voice_note_id) if touch.voice_note_id else None
    return note is not None and note.user_id == touch.user_id and note.transcript == text


def _build_note(touch: Touch) -> VoiceNote:
    return VoiceNote(
        id=touch.id,
        user_id=touch.user_id,
        contact_id=touch.contact_id,
        # Dates resolve from when the text was typed, which is after `at` for a backdated touch.
        recorded_at=touch.updated_at,
        updated_at=touch.updated_at,
        is_touch_note=True,
    )


def _delete_note(write: WriteContext, note: VoiceNote) -> None:
    """The items keep their text for Undo, until the erasure job runs."""
    note.sqlmodel_update({**VOICE_NOTES.erased_values, "deleted_at": write.now})
    write.save_row(note)
    is_live = col(Extraction.deleted_at).is_(None)
    write.update_rows(
        Extraction, col(Extraction.voice_note_id) == note.id, is_live, deleted_at=write.now
    )


def _restore_note(write: WriteContext, note: VoiceNote, text: str) -> None:
    restored_count = write.update_rows(
        Extraction,
        col(Extraction.voice_note_id) == note.id,
        col(Extraction.deleted_at) == note.deleted_at,
        col(Extraction.text) != "",
        deleted_at=None,
    )
    note.deleted_at = None
    note.extracted_text = text if restored_count else None


HOOKS = (Hook(TouchTextChanged, update_touch_note), Hook(ContactsErased, reassign_shared_notes))
