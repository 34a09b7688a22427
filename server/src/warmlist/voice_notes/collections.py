from typing import Any

from sqlmodel import col

from warmlist.contacts.events import TextErased
from warmlist.contacts.models import Contact
from warmlist.core.schemas import build_field_error
from warmlist.meetings.touches import confirm_meeting_touch
from warmlist.sync.collection import Change, Collection
from warmlist.sync.hooks import publish_event
from warmlist.sync.ownership import get_owned_row
from warmlist.sync.writes import WriteContext
from warmlist.voice_notes import schemas, service
from warmlist.voice_notes.covered_contacts import covers_contact
from warmlist.voice_notes.items import create_follow_up
from warmlist.voice_notes.models import Extraction, NoteContact, VoiceNote


def finish_note_edit(write: WriteContext, change: Change[VoiceNote]) -> None:
    if change.row.deleted_at is not None:
        is_of_note = EXTRACTIONS.table.c.voice_note_id == change.row.id
        publish_event(write, TextErased(EXTRACTIONS.table, is_of_note))
        links = NOTE_CONTACTS.table.c
        is_live_link = (links.voice_note_id == change.row.id) & links.deleted_at.is_(None)
        write.update_rows(NoteContact, is_live_link, deleted_at=write.now)
    elif change.has_changed("transcript"):
        service.queue_note(write, change.row)


def build_note_tombstone(write: WriteContext, record: dict[str, Any]) -> VoiceNote | None:
    contact_id = schemas.VoiceNoteDeletion.model_validate(record).contact_id
    if contact_id is None:
        return None
    contact = get_owned_row(write.session, Contact, contact_id, write.user.id)
    return VoiceNote(
        user_id=write.user.id, contact_id=contact.id, recorded_at=write.now, status="failed"
    )


def prepare_extraction(write: WriteContext, change: Change[Extraction]) -> None:
    note = write.session.get_one(VoiceNote, change.row.voice_note_id)
    if change.is_new and not covers_contact(write.session, note, change.row.contact_id):
        raise build_field_error("contact_id", "must be a contact that the voice note covers")
    if change.has_changed("text"):
        change.row.verb = change.row.object = None


def apply_acceptance(write: WriteContext, change: Change[Extraction]) -> None:
    if change.row.accepted and change.row.deleted_at is None:
        create_follow_up(write, change.row)


def confirm_meeting(write: WriteContext, change: Change[NoteContact]) -> None:
    if change.is_new:
        confirm_meeting_touch(write, change.row.contact_id, change.row.met_at)


VOICE_NOTES = Collection(
    name="voiceNotes",
    model=VoiceNote,
    record_schema=schemas.VoiceNoteRecord,
    fields_schema=schemas.VoiceNoteFields,
    can_create=True,
    can_delete=True,
    max_count=500_000,
    text_field="transcript",
    is_text_copied=col(VoiceNote.is_touch_note).is_(True),
    erased_values=dict.fromkeys(
        (
            "transcript",
            "device_transcript",
            "extracted_text",
            "mentioned_location",
            "mentioned_birthday",
        )
    ),
    storage_key_field="audio_path",
    build_tombstone=build_note_tombstone,
    after_save=finish_note_edit,
)

EXTRACTIONS = Collection(
    name="extractions",
    model=Extraction,
    record_schema=schemas.ExtractionRecord,
    fields_schema=schemas.ExtractionFields,
    can_create=True,
    can_delete=True,
    can_undelete=True,
    max_count=1_000_000,
    text_field="text",
    erased_values={"text": "", "source_text": None, "verb": None, "object": None},
    before_save=prepare_extraction,
    after_save=apply_acceptance,
)

NOTE_CONTACTS = Collection(
    name="noteContacts",
    model=NoteContact,
    record_schema=schemas.NoteContactRecord,
    fields_schema=schemas.NoteContactFields,
    can_create=True,
    can_delete=True,
    can_undelete=True,
    max_count=200_000,
    after_save=confirm_meeting,
)
