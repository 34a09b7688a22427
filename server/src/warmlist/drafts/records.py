"""The records that a draft may be based on. Dates are in the user's time zone."""

import re
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from warmlist.contacts.models import FollowUpOwner
from warmlist.drafts.generator import GeneratedDraft, Person
from warmlist.signals.events import SignalEvent

MAX_RECENT_CONVERSATION_AGE_DAYS = 6
MAX_RECENT_NOTE_AGE_DAYS = 30

_UNANSWERED = re.compile(
    r"voice ?mail|\bvm\b|\blvm\b|left (?:a )?(?:message|msg)|no (?:answer|reply)|no.show|missed"
    r"|did(?:n't|n\u2019t| not) (?:answer|pick up|show|turn up)|never showed|rang out|cancell?ed",
    re.I,
)


@dataclass(frozen=True)
class SignalRecord:
    id: UUID
    event: SignalEvent
    opener: str


@dataclass(frozen=True)
class FollowUpRecord:
    id: UUID
    text: str
    created_at: datetime
    due_date: date | None = None
    owner: FollowUpOwner = "user"
    is_requested: bool = False
    """The user asked for a draft about it, so it applies whatever its `due_date`."""


@dataclass(frozen=True)
class NoteRecord:
    """An accepted extraction or a touch note. It is private and written in the third person."""

    id: UUID
    text: str
    at: datetime
    """Equal for the items of one note."""
    noted_on: date


@dataclass(frozen=True)
class TouchRecord:
    channel: str
    occurred_on: date
    note: str | None = None


@dataclass(frozen=True)
class DraftRecords:
    today: date
    contact: Person
    other_contact: Person | None = None
    sender_name: str = ""
    voice_sample: str = ""
    signal: SignalRecord | None = None
    last_touch: TouchRecord | None = None
    follow_ups: tuple[FollowUpRecord, ...] = ()
    """The open ones: the requested one first, then by due date."""
    notes: tuple[NoteRecord, ...] = ()
    """Oldest first."""
    last_noted_on: date | None = None
    """The day of the latest note, even one that has no accepted item."""
    last_sent_labels: tuple[str, ...] = ()
    """`based_on` of the last sent draft, so that a topic is not raised twice running."""
    contact_drafts: tuple[GeneratedDraft, ...] = ()
    account_drafts: tuple[GeneratedDraft, ...] = ()

    def list_note_texts(self, max_age_days: int) -> list[str]:
        return [
            note.text for note in self.notes if (self.today - note.noted_on).days <= max_age_days
        ]

    @property
    def last_touch_age_days(self) -> int | None:
        return (self.today - self.last_touch.occurred_on).days if self.last_touch else None

    @property
    def has_recent_conversation(self) -> bool:
        touch = self.last_touch
        if touch is None or touch.channel not in ("meeting", "call"):
            return False
        is_recent = (self.today - touch.occurred_on).days <= MAX_RECENT_CONVERSATION_AGE_DAYS
        return is_recent and not _UNANSWERED.search(touch.note or "")
