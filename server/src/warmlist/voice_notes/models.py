from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, Index, SmallInteger, String, text
from sqlmodel import Field

from warmlist.core.models import ContactChildRow, create_erasure_index, create_pull_index

# "recorded" and "uploading" exist only on the device that holds an unsent recording.
VoiceNoteStatus = Literal["recorded", "uploading", "extracting", "done", "failed"]
ExtractionKindName = Literal["followup", "date", "interest", "context"]


class VoiceNote(ContactChildRow, table=True):
    """A recorded note, or a typed one, which has a transcript and no audio."""

    __tablename__ = "voice_notes"
    __table_args__ = (
        create_pull_index(),
        Index(
            "ix_voice_notes_deleted_audio",
            "id",
            postgresql_where=text("deleted_at IS NOT NULL AND audio_path IS NOT NULL"),
        ),
    )

    recorded_at: datetime
    duration_sec: int | None = None
    audio_path: str | None = None
    audio_mime: str | None = None
    waveform: list[int] | None = Field(default=None, sa_type=ARRAY(SmallInteger))
    status: VoiceNoteStatus = Field(default="extracting", sa_type=String)
    transcript: str | None = None
    error_code: str | None = None
    is_reviewed: bool = False


class Extraction(ContactChildRow, table=True):
    __tablename__ = "extractions"
    __table_args__ = (create_pull_index(), create_erasure_index("text <> ''"))

    voice_note_id: UUID = Field(foreign_key="voice_notes.id", ondelete="CASCADE", index=True)
    kind: ExtractionKindName = Field(sa_type=String)
    text: str
    due_date: date | None = None
    accepted: bool = False
    rank: int = 0
