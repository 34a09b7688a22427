from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, Index, SmallInteger, String, false, text
from sqlmodel import Field

from warmlist.contacts.models import FollowUpOwner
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
    # `None` for a typed note, and for a recording that version 0.1.0 stored.
    audio_size_bytes: int | None = None
    waveform: list[int] | None = Field(default=None, sa_type=ARRAY(SmallInteger))
    status: VoiceNoteStatus = Field(default="extracting", sa_type=String)
    transcript: str | None = None
    # Uploaded with the audio. It becomes `transcript` in the job, which runs within the quota.
    device_transcript: str | None = None
    error_code: str | None = None
    is_reviewed: bool = False
    # The note has the id and the text of a touch, which the app shows in its place.
    is_touch_note: bool = Field(default=False, sa_column_kwargs={"server_default": false()})
    # The transcript that the stored items came from.
    extracted_text: str | None = None
    # What the note says of the contact, in the format of the contact's field.
    mentioned_location: str | None = None
    mentioned_birthday: str | None = None


class NoteContact(ContactChildRow, table=True):
    """A contact who took part in the conversation that a note is about."""

    __tablename__ = "note_contacts"
    __table_args__ = (create_pull_index(),)

    # No foreign key: a recording is uploaded after its links are pushed.
    voice_note_id: UUID = Field(index=True)
    # The time of the contact's touch for that conversation.
    met_at: datetime


class Extraction(ContactChildRow, table=True):
    __tablename__ = "extractions"
    __table_args__ = (
        create_pull_index(),
        create_erasure_index(
            "text <> '' OR source_text IS NOT NULL OR verb IS NOT NULL OR object IS NOT NULL"
        ),
    )

    voice_note_id: UUID = Field(foreign_key="voice_notes.id", ondelete="CASCADE", index=True)
    kind: ExtractionKindName = Field(sa_type=String)
    text: str
    due_date: date | None = None
    accepted: bool = False
    rank: int = 0
    owner: FollowUpOwner = Field(
        default="user", sa_type=String, sa_column_kwargs={"server_default": "user"}
    )
    # The passage of the note that the item came from.
    source_text: str | None = None
    # The extractor's parts of `text`, which are `None` once the user has reworded it.
    verb: str | None = None
    object: str | None = None
