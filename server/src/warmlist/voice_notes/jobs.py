"""No transaction is open while a note is transcribed or extracted, so each step rereads it."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import structlog
from apscheduler.triggers.cron import CronTrigger
from sqlmodel import Session, col, select, update

from warmlist.contacts.models import Contact
from warmlist.core.context import AppContext
from warmlist.core.users import User
from warmlist.jobs.definitions import ScheduledJob, TaskDefinition
from warmlist.jobs.models import Task
from warmlist.sync.writes import WriteContext, begin_write
from warmlist.voice_notes import service
from warmlist.voice_notes.dependencies import VoiceNoteServices
from warmlist.voice_notes.models import VoiceNote
from warmlist.voice_notes.schemas import MAX_TRANSCRIPT_LENGTH
from warmlist.voice_notes.service import NoteError
from warmlist.voice_notes.transcription.protocol import TranscriptionError

# Noise slows pocketsphinx to about 1.5 CPU seconds per second of audio.
TRANSCRIPTION_TIMEOUT_SECONDS = 240
EXTRACTION_TIMEOUT_SECONDS = 30

logger = structlog.get_logger(__name__)


def transcribe_note(context: AppContext[VoiceNoteServices], task: Task) -> None:
    with context.open_session() as session:
        note = _find_pending_note(session, task)
    if note and note.transcript is None and note.audio_path:
        try:
            transcript = note.device_transcript or context.services.transcriber.transcribe_audio(
                context.storage.get_path(note.audio_path)
            )
        except TranscriptionError as error:
            logger.warning("transcription_failed", voice_note_id=str(note.id), reason=str(error))
            record_failure(context, task)
            return
        _save_transcript(context, task, transcript.replace("\x00", "")[:MAX_TRANSCRIPT_LENGTH])
    extract_note(context, task)


def extract_note(context: AppContext[VoiceNoteServices], task: Task) -> None:
    with context.open_session() as session:
        note = _find_pending_note(session, task)
        if note is None or note.transcript is None:
            return
        user = session.get_one(User, note.user_id)
        contact = session.get_one(Contact, note.contact_id)
    items, previous_items = (
        service.extract_items(context.services.extractor, text, note.recorded_at, user, contact)
        if text
        else []
        for text in (note.transcript, note.extracted_text)
    )
    with _lock_pending_note(context, task) as (write, current_note):
        # A transcript that was corrected meanwhile has a task of its own.
        if current_note and current_note.transcript == note.transcript:
            service.complete_note(write, current_note, items, previous_items)


def record_failure(context: AppContext, task: Task) -> None:
    with _lock_pending_note(context, task) as (write, note):
        if note and note.transcript is None:
            service.fail_note(write, note, NoteError.TRANSCRIPTION_FAILED)
        elif note:
            service.fail_note(write, note, NoteError.EXTRACTION_FAILED)


def delete_audio_of_deleted_notes(context: AppContext) -> None:
    """A job and not a sync hook, because deleting a contact deletes its notes in SQL."""
    with context.open_session() as session:
        notes = session.exec(
            select(VoiceNote).where(
                col(VoiceNote.deleted_at).is_not(None), col(VoiceNote.audio_path).is_not(None)
            )
        ).all()
    for note in notes:
        with context.open_session() as session:
            context.storage.delete_file(str(note.audio_path))
            session.exec(
                update(VoiceNote).where(col(VoiceNote.id) == note.id).values(audio_path=None)
            )


def _save_transcript(context: AppContext, task: Task, transcript: str) -> None:
    with _lock_pending_note(context, task) as (write, note):
        if note is None or note.transcript is not None:
            return
        if transcript:
            note.transcript = transcript
            write.save_row(note)
        else:
            service.fail_note(write, note, NoteError.NO_SPEECH)


def _find_pending_note(session: Session, task: Task) -> VoiceNote | None:
    note = session.get(VoiceNote, UUID(task.payload["voice_note_id"]))
    return note if note and note.status == "extracting" and note.deleted_at is None else None


@contextmanager
def _lock_pending_note(
    context: AppContext, task: Task
) -> Iterator[tuple[WriteContext, VoiceNote | None]]:
    with context.open_session() as session:
        write = begin_write(session, task.user_id)
        yield write, _find_pending_note(session, task)


TASKS = [
    TaskDefinition(
        service.TRANSCRIBE_TASK, transcribe_note, TRANSCRIPTION_TIMEOUT_SECONDS, record_failure
    ),
    TaskDefinition(service.EXTRACT_TASK, extract_note, EXTRACTION_TIMEOUT_SECONDS, record_failure),
]
SCHEDULED_JOBS = [
    ScheduledJob("delete-note-audio", delete_audio_of_deleted_notes, CronTrigger(minute=20))
]
