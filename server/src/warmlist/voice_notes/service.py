import re
from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Session, col, select

from warmlist.contacts.models import Contact, FollowUp, Touch
from warmlist.core.clock import get_local_date
from warmlist.core.users import User
from warmlist.jobs.queue import enqueue_task
from warmlist.plans.models import QuotaKind
from warmlist.plans.quotas import release_quota, reserve_quota
from warmlist.sync.ownership import get_owned_row
from warmlist.sync.writes import WriteContext
from warmlist.voice_notes.extraction.protocol import ExtractedItem, Extractor
from warmlist.voice_notes.models import Extraction, VoiceNote
from warmlist.voice_notes.recordings import Recording
from warmlist.voice_notes.schemas import (
    ExtractionRecord,
    TypedNoteRequest,
    VoiceNoteDetail,
    VoiceNoteRecord,
    VoiceNoteUpload,
)

TRANSCRIBE_TASK = "transcribe-voice-note"
EXTRACT_TASK = "extract-voice-note"
FOLLOW_UP_KINDS = ("followup", "date")


class NoteError(StrEnum):
    NO_SPEECH = "no_speech"
    TRANSCRIPTION_FAILED = "transcription_failed"
    EXTRACTION_FAILED = "extraction_failed"
    OVER_QUOTA = "plan_limit_reached"


def add_recorded_note(
    write: WriteContext, upload: VoiceNoteUpload, audio_path: str, recording: Recording
) -> VoiceNote:
    """Add the note as over quota, which it stays unless `queue_note` reserves a unit."""
    contact = get_owned_row(write.session, Contact, upload.contact_id, write.user.id)
    note = VoiceNote(
        id=upload.id,
        user_id=write.user.id,
        created_at=upload.created_at or write.now,
        updated_at=upload.created_at or write.now,
        contact_id=contact.id,
        recorded_at=upload.recorded_at,
        duration_sec=recording.duration_sec,
        audio_path=audio_path,
        audio_mime=recording.mime,
        waveform=recording.waveform,
        status="failed",
        error_code=NoteError.NO_SPEECH if recording.is_silent else NoteError.OVER_QUOTA,
    )
    write.save_row(note)
    return note


def add_typed_note(
    write: WriteContext, request: TypedNoteRequest, items: list[ExtractedItem]
) -> VoiceNote:
    contact = get_owned_row(write.session, Contact, request.contact_id, write.user.id)
    note = VoiceNote(
        id=request.id,
        user_id=write.user.id,
        contact_id=contact.id,
        recorded_at=request.recorded_at,
        transcript=request.text,
    )
    write.save_row(note)
    write.session.flush()
    complete_note(write, note, items)
    return note


def queue_note(write: WriteContext, note: VoiceNote) -> None:
    """Queue the step that `note` lacks. Only transcription uses the quota, so may raise a 402."""
    if note.transcript is None:
        reserve_quota(write, QuotaKind.VOICE_EXTRACTIONS, note.id)
    note.status, note.error_code = "extracting", None
    write.save_row(note)
    task_name = TRANSCRIBE_TASK if note.transcript is None else EXTRACT_TASK
    enqueue_task(write.session, task_name, write.user.id, {"voice_note_id": str(note.id)})


def extract_items(
    extractor: Extractor, text: str, recorded_at: datetime, user: User, contact: Contact
) -> list[ExtractedItem]:
    recorded_on = get_local_date(recorded_at, user.timezone)
    return extractor.extract_items(text, recorded_on, contact.name, user.phone_region)


def complete_note(write: WriteContext, note: VoiceNote, items: list[ExtractedItem]) -> None:
    """Replace the note's unaccepted items with `items`, leaving out those already accepted."""
    accepted_keys = set()
    for extraction in list_extractions(write.session, note.id):
        if extraction.accepted:
            accepted_keys.add((extraction.kind, extraction.text))
        else:
            extraction.deleted_at = write.now
            write.save_row(extraction)
    contacts = list_covered_contacts(write.session, note)
    for rank, item in enumerate(items):
        if (item.kind.value, item.text) not in accepted_keys:
            write.save_row(
                Extraction(
                    user_id=note.user_id,
                    contact_id=find_named_contact_id(item.text, contacts) or note.contact_id,
                    voice_note_id=note.id,
                    kind=item.kind.value,
                    text=item.text,
                    due_date=item.due_date,
                    rank=rank,
                )
            )
    note.status, note.error_code, note.is_reviewed = "done", None, False
    write.save_row(note)


def fail_note(write: WriteContext, note: VoiceNote, error: NoteError) -> None:
    note.status, note.error_code = "failed", error
    write.save_row(note)
    release_quota(write, QuotaKind.VOICE_EXTRACTIONS, note.id)


def create_follow_up(write: WriteContext, extraction: Extraction) -> None:
    """The follow-up takes the item's id, so no repeated or concurrent review adds a second one."""
    if extraction.kind in FOLLOW_UP_KINDS and write.session.get(FollowUp, extraction.id) is None:
        write.save_row(
            FollowUp(
                id=extraction.id,
                user_id=extraction.user_id,
                contact_id=extraction.contact_id,
                text=extraction.text,
                due_date=extraction.due_date,
                # The device's time, so that its later offline edits are not superseded.
                updated_at=extraction.updated_at,
            )
        )


def covers_contact(session: Session, note: VoiceNote, contact_id: UUID) -> bool:
    """A note covers its own contact, and each contact with a touch that names it."""
    if contact_id == note.contact_id:
        return True
    query = select(Touch.id).where(Touch.contact_id == contact_id, Touch.voice_note_id == note.id)
    return session.exec(query).first() is not None


def list_covered_contacts(session: Session, note: VoiceNote) -> Sequence[Contact]:
    touched_ids = select(Touch.contact_id).filter_by(
        user_id=note.user_id, voice_note_id=note.id, deleted_at=None
    )
    contact_ids = [note.contact_id, *session.exec(touched_ids)]
    return session.exec(select(Contact).where(col(Contact.id).in_(contact_ids))).all()


def find_named_contact_id(text: str, contacts: Sequence[Contact]) -> UUID | None:
    """Return the id of the only contact whose first name is a word of `text`."""
    words = set(re.findall(r"[\w-]+", text))
    named_ids = [contact.id for contact in contacts if contact.name.partition(" ")[0] in words]
    return named_ids[0] if len(named_ids) == 1 else None


def list_extractions(session: Session, note_id: UUID) -> Sequence[Extraction]:
    return session.exec(
        select(Extraction)
        .where(Extraction.voice_note_id == note_id, col(Extraction.deleted_at).is_(None))
        .order_by(col(Extraction.rank))
    ).all()


def build_note_detail(session: Session, note: VoiceNote) -> VoiceNoteDetail:
    extractions = [
        ExtractionRecord.model_validate(row) for row in list_extractions(session, note.id)
    ]
    return VoiceNoteDetail(**dict(VoiceNoteRecord.model_validate(note)), extractions=extractions)
