from datetime import date, datetime
from typing import Literal
from uuid import UUID

from warmlist.core.schemas import CalendarDate, ShortText
from warmlist.sync.base_schemas import ContactChildRecord, WritableFields


class VoiceNoteFields(WritableFields):
    is_reviewed: bool


class VoiceNoteRecord(ContactChildRecord):
    recorded_at: datetime
    duration_sec: int | None
    status: Literal["recorded", "uploading", "extracting", "done", "failed"]
    transcript: str | None
    error_code: str | None
    is_reviewed: bool


class ExtractionFields(WritableFields):
    voice_note_id: UUID
    contact_id: UUID
    kind: Literal["followup", "date", "interest", "context"]
    text: ShortText
    due_date: CalendarDate | None = None
    accepted: bool = False
    rank: int = 0


class ExtractionRecord(ContactChildRecord):
    voice_note_id: UUID
    kind: Literal["followup", "date", "interest", "context"]
    text: str
    due_date: date | None
    accepted: bool
    rank: int
