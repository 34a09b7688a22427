from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum

from sqlmodel import Session, col, func, select

from warmlist.contacts.models import Contact
from warmlist.core.clock import get_local_date
from warmlist.core.errors import ConflictError
from warmlist.core.storage import StoredFile
from warmlist.core.users import Plan, User
from warmlist.jobs.queue import enqueue_task
from warmlist.plans.models import QuotaKind
from warmlist.plans.quotas import release_quota, reserve_quota
from warmlist.sync.ownership import get_owned_row
from warmlist.sync.storage_limits import require_text_capacity
from warmlist.sync.writes import WriteContext
from warmlist.voice_notes.extraction.protocol import ExtractedItem, Extractor
from warmlist.voice_notes.items import list_extractions, merge_items
from warmlist.voice_notes.models import VoiceNote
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
MAX_TOTAL_AUDIO_BYTES: dict[Plan, int] = {"free": 1_000_000_000, "pro": 20_000_000_000}


class NoteError(StrEnum):
    NO_SPEECH = "no_speech"
    TRANSCRIPTION_FAILED = "transcription_failed"
    EXTRACTION_FAILED = "extraction_failed"
    OVER_QUOTA = "plan_limit_reached"


def add_recorded_note(
    write: WriteContext, upload: VoiceNoteUpload, stored: StoredFile, recording: Recording
) -> VoiceNote:
    """Add the note as over quota, which it stays unless `queue_note` reserves a unit."""
    contact = get_owned_row(write.session, Contact, upload.contact_id, write.user.id)
    _require_audio_capacity(write, stored.size_bytes)
    note = VoiceNote(
        id=upload.id,
        user_id=write.user.id,
        created_at=upload.created_at or write.now,
        updated_at=upload.created_at or write.now,
        contact_id=contact.id,
        recorded_at=upload.recorded_at,
        duration_sec=recording.duration_sec,
        audio_path=stored.key,
        audio_size_bytes=stored.size_bytes,
        audio_mime=recording.mime,
        waveform=recording.waveform,
        device_transcript=upload.transcript,
        status="failed",
        error_code=NoteError.NO_SPEECH if recording.is_silent else NoteError.OVER_QUOTA,
    )
    write.save_row(note)
    return note


def add_typed_note(
    write: WriteContext, request: TypedNoteRequest, items: list[ExtractedItem]
) -> VoiceNote:
    contact = get_owned_row(write.session, Contact, request.contact_id, write.user.id)
    require_text_capacity(write, request.text)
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


def complete_note(
    write: WriteContext,
    note: VoiceNote,
    items: Sequence[ExtractedItem],
    previous_items: Sequence[ExtractedItem] = (),
) -> None:
    """Store the `items` of the transcript. `previous_items` are those of `note.extracted_text`."""
    merge_items(write, note, previous_items, items)
    if any(not row.accepted for row in list_extractions(write.session, note.id)):
        note.is_reviewed = False
    elif note.is_touch_note:
        note.is_reviewed = True
    details = {item.detail.field: item.detail.value for item in items if item.detail}
    note.mentioned_location = details.get("location")
    note.mentioned_birthday = details.get("birthday")
    note.status, note.error_code, note.extracted_text = "done", None, note.transcript
    write.save_row(note)


def fail_note(write: WriteContext, note: VoiceNote, error: NoteError) -> None:
    note.status, note.error_code = "failed", error
    write.save_row(note)
    release_quota(write, QuotaKind.VOICE_EXTRACTIONS, note.id)


def build_note_detail(session: Session, note: VoiceNote) -> VoiceNoteDetail:
    extractions = [
        ExtractionRecord.model_validate(row) for row in list_extractions(session, note.id)
    ]
    return VoiceNoteDetail(**dict(VoiceNoteRecord.model_validate(note)), extractions=extractions)


def _require_audio_capacity(write: WriteContext, size_bytes: int) -> None:
    max_bytes = MAX_TOTAL_AUDIO_BYTES[write.user.plan]
    used_bytes = write.session.exec(
        select(func.sum(VoiceNote.audio_size_bytes)).where(
            VoiceNote.user_id == write.user.id, col(VoiceNote.deleted_at).is_(None)
        )
    ).one()
    if (used_bytes or 0) + size_bytes > max_bytes:
        raise ConflictError(
            f"an account on the {write.user.plan} plan holds at most {max_bytes} bytes of audio",
            code="audio_limit_reached",
            details={"maxBytes": max_bytes},
        )
