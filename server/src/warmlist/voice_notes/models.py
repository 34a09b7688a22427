from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import String
from sqlmodel import Field

from warmlist.core.models import ContactChildRow, create_pull_index


class VoiceNote(ContactChildRow, table=True):
    __tablename__ = "voice_notes"
    __table_args__ = (create_pull_index(),)

    recorded_at: datetime
    duration_sec: int | None = None
    status: Literal["recorded", "uploading", "extracting", "done", "failed"] = Field(sa_type=String)
    transcript: str | None = None
    error_code: str | None = None
    is_reviewed: bool = False


class Extraction(ContactChildRow, table=True):
    __tablename__ = "extractions"
    __table_args__ = (create_pull_index(),)

    voice_note_id: UUID = Field(foreign_key="voice_notes.id", ondelete="CASCADE", index=True)
    kind: Literal["followup", "date", "interest", "context"] = Field(sa_type=String)
    text: str
    due_date: date | None = None
    accepted: bool = False
    rank: int = 0
