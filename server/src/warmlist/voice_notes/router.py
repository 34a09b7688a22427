from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, File, Response
from fastapi.concurrency import run_in_threadpool

from warmlist.auth.dependencies import CurrentUser, limit_user_requests
from warmlist.auth.large_bodies import UploadRoute
from warmlist.contacts.models import Contact
from warmlist.core.context import AppContext
from warmlist.core.dependencies import DatabaseSession
from warmlist.core.errors import NotFoundError, PlanLimitError
from warmlist.core.rate_limits import RateLimit
from warmlist.core.storage import MULTIPART_OVERHEAD_BYTES, StoredFile
from warmlist.sync.ownership import find_repeated_row, get_owned_row
from warmlist.sync.writes import begin_write
from warmlist.voice_notes import service
from warmlist.voice_notes.dependencies import VoiceNoteContext
from warmlist.voice_notes.models import VoiceNote
from warmlist.voice_notes.recordings import (
    MAX_AUDIO_BYTES,
    PLAYBACK_MIME,
    inspect_recording,
    read_playable_audio,
)
from warmlist.voice_notes.schemas import (
    TypedNoteRequest,
    VoiceNoteDetail,
    VoiceNoteRecord,
    VoiceNoteUpload,
)

TRANSCRIPTION_LIMIT = RateLimit("voice note transcription", 120, timedelta(hours=1))
EXTRACTION_LIMIT = RateLimit("typed note extraction", 600, timedelta(minutes=1))
DOWNLOAD_LIMIT = RateLimit("voice note download", 60, timedelta(minutes=1))

router = APIRouter(tags=["voice-notes"], route_class=UploadRoute)


@router.post(
    "/voice-notes",
    status_code=202,
    max_body_size=MAX_AUDIO_BYTES + MULTIPART_OVERHEAD_BYTES,
    dependencies=[Depends(limit_user_requests(TRANSCRIPTION_LIMIT))],
)
async def upload_voice_note(
    upload: Annotated[VoiceNoteUpload, File()], context: VoiceNoteContext, user: CurrentUser
) -> VoiceNoteRecord:
    """Store a recording of 2 to 60 s and queue its transcription. A repeated `id` adds nothing.

    Over the quota the note is stored as failed, and the 402 has `details.isStored`.
    """
    stored = await context.storage.save_file(user.id, upload.audio, MAX_AUDIO_BYTES)
    note = await run_in_threadpool(_commit_upload, context, user.id, upload, stored)
    return VoiceNoteRecord.model_validate(note)


@router.get("/voice-notes/{voice_note_id}")
def get_voice_note(
    voice_note_id: UUID, session: DatabaseSession, user: CurrentUser
) -> VoiceNoteDetail:
    note = get_owned_row(session, VoiceNote, voice_note_id, user.id)
    return service.build_note_detail(session, note)


@router.get(
    "/voice-notes/{voice_note_id}/audio",
    response_class=Response,
    responses={200: {"content": {PLAYBACK_MIME: {}}}},
    dependencies=[Depends(limit_user_requests(DOWNLOAD_LIMIT))],
)
def download_voice_note_audio(
    voice_note_id: UUID, context: VoiceNoteContext, session: DatabaseSession, user: CurrentUser
) -> Response:
    note = get_owned_row(session, VoiceNote, voice_note_id, user.id)
    if note.audio_path is None or not context.storage.get_path(note.audio_path).is_file():
        raise NotFoundError(f"VoiceNote {voice_note_id} has no audio in storage")
    return Response(
        read_playable_audio(context.storage.get_path(note.audio_path), note.audio_mime),
        media_type=PLAYBACK_MIME,
    )


@router.post(
    "/voice-notes/{voice_note_id}/retry",
    status_code=202,
    dependencies=[Depends(limit_user_requests(TRANSCRIPTION_LIMIT))],
)
def retry_voice_note(
    voice_note_id: UUID, session: DatabaseSession, user: CurrentUser
) -> VoiceNoteRecord:
    """Queue a failed note again. A note in any other status is left alone."""
    write = begin_write(session, user.id)
    note = get_owned_row(session, VoiceNote, voice_note_id, user.id)
    if note.status == "failed":
        service.queue_note(write, note)
    return VoiceNoteRecord.model_validate(note)


@router.post("/extractions", dependencies=[Depends(limit_user_requests(EXTRACTION_LIMIT))])
def extract_typed_note(
    request: TypedNoteRequest,
    context: VoiceNoteContext,
    session: DatabaseSession,
    user: CurrentUser,
) -> VoiceNoteDetail:
    """Store a typed note and return its items at once. A repeated `id` adds nothing."""
    contact = get_owned_row(session, Contact, request.contact_id, user.id)
    items = service.extract_items(
        context.services.extractor, request.text, request.recorded_at, user, contact
    )
    write = begin_write(session, user.id)
    note = find_repeated_row(session, VoiceNote, request.id, user.id)
    return service.build_note_detail(session, note or service.add_typed_note(write, request, items))


def _commit_upload(
    context: AppContext, user_id: UUID, upload: VoiceNoteUpload, stored: StoredFile
) -> VoiceNote:
    """Record the note, and delete the new file if the upload is refused or is a repetition."""
    with context.open_session() as session:
        try:
            recording = inspect_recording(context.storage.get_path(stored.key))
            write = begin_write(session, user_id)
            earlier_note = find_repeated_row(session, VoiceNote, upload.id, user_id)
            note = earlier_note or service.add_recorded_note(write, upload, stored, recording)
        except Exception:
            context.storage.delete_file(stored.key)
            raise
        if earlier_note:
            context.storage.delete_file(stored.key)
        if note.error_code == service.NoteError.OVER_QUOTA and note.deleted_at is None:
            try:
                service.queue_note(write, note)
            except PlanLimitError as error:
                error.details["isStored"] = True
                session.commit()
                raise
    return note
