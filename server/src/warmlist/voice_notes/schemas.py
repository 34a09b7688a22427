from datetime import date
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import Field, StringConstraints

from warmlist.contacts.models import FollowUpOwner
from warmlist.core.schemas import (
    WITHOUT_NUL,
    ApiSchema,
    CalendarDate,
    Instant,
    LongText,
    PastInstant,
)
from warmlist.sync.base_schemas import ContactChildRecord, WritableFields
from warmlist.voice_notes.extraction.protocol import MAX_ITEM_TEXT_LENGTH
from warmlist.voice_notes.models import ExtractionKindName, VoiceNoteStatus

MAX_TRANSCRIPT_LENGTH = 4000

NoteText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TRANSCRIPT_LENGTH),
    WITHOUT_NUL,
]
DeviceTranscript = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_TRANSCRIPT_LENGTH), WITHOUT_NUL
]
ItemText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_ITEM_TEXT_LENGTH),
    WITHOUT_NUL,
]


class VoiceNoteFields(WritableFields):
    """Creating a record makes a typed note. A new `transcript` is extracted again."""

    contact_id: UUID
    recorded_at: PastInstant
    transcript: NoteText
    is_reviewed: bool = False


class VoiceNoteRecord(ContactChildRecord):
    recorded_at: Instant
    duration_sec: int | None
    waveform: list[int] | None
    status: VoiceNoteStatus
    transcript: str | None
    error_code: str | None
    is_reviewed: bool
    is_touch_note: bool
    mentioned_location: str | None
    mentioned_birthday: str | None


class NoteContactFields(WritableFields):
    voice_note_id: UUID
    contact_id: UUID
    met_at: PastInstant


class NoteContactRecord(ContactChildRecord):
    voice_note_id: UUID
    met_at: Instant


class ExtractionFields(WritableFields):
    voice_note_id: UUID
    contact_id: UUID
    kind: ExtractionKindName
    text: ItemText
    due_date: CalendarDate | None = None
    accepted: bool = False
    rank: Annotated[int, Field(ge=0, le=10_000)] = 0
    owner: FollowUpOwner = "user"
    source_text: LongText | None = None


class ExtractionRecord(ContactChildRecord):
    voice_note_id: UUID
    kind: ExtractionKindName
    text: str
    due_date: date | None
    accepted: bool
    rank: int
    owner: FollowUpOwner
    source_text: str | None


class VoiceNoteDetail(VoiceNoteRecord):
    extractions: list[ExtractionRecord]


class VoiceNoteDeletion(ApiSchema):
    """A deletion names the contact when it cancels an upload."""

    contact_id: UUID | None = None


class VoiceNoteUpload(ApiSchema):
    id: UUID
    contact_id: UUID
    recorded_at: PastInstant
    audio: UploadFile
    # From the device's recognizer. The server transcribes the audio if this is blank.
    transcript: DeviceTranscript | None = None
    # The device's time. Edits that it made since then must not be superseded by the upload.
    created_at: PastInstant | None = None


class TypedNoteRequest(ApiSchema):
    id: UUID = Field(default_factory=uuid4)
    contact_id: UUID
    text: NoteText
    recorded_at: PastInstant
