"""The interface between the drafts service and whatever writes the text."""

from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from warmlist.contacts.models import FollowUpOwner
from warmlist.signals.dependencies import OpenerWriter
from warmlist.signals.events import SignalEvent


class DraftChannel(StrEnum):
    EMAIL = "email"
    SMS = "sms"
    WHATSAPP = "whatsapp"
    LINKEDIN = "linkedin"
    COPY = "copy"


class DraftPurpose(StrEnum):
    CATCH_UP = "catch_up"
    FOLLOW_UP = "follow_up"
    THANKS = "thanks"
    REFERRAL = "referral"
    INTRODUCTION = "introduction"
    VISIT = "visit"
    SYMPATHY = "sympathy"


class IntroductionStep(StrEnum):
    ASK = "ask"
    CONNECT = "connect"


class FactKind(StrEnum):
    SIGNAL = "signal"
    OWED = "owed"
    AWAITED = "awaited"
    NOTE = "note"
    LAST_TOUCH = "last_touch"
    COMPANY = "company"
    LOCATION = "location"


@dataclass(frozen=True)
class ContactFact:
    name: str
    title: str | None = None
    company: str | None = None


@dataclass(frozen=True)
class SignalFact:
    event: SignalEvent
    opener: str


@dataclass(frozen=True)
class FollowUpFact:
    text: str
    due_date: date | None = None
    id: UUID | None = None
    owner: FollowUpOwner = "user"
    is_requested: bool = False
    """The user asked for a draft about it, so it applies whatever its `due_date`."""


@dataclass(frozen=True)
class NoteFact:
    """An accepted extraction or a touch note. It is private and written in the third person."""

    text: str
    noted_on: date
    is_interest: bool = False


@dataclass(frozen=True)
class TouchFact:
    channel: str
    occurred_on: date


@dataclass(frozen=True)
class GeneratedDraft:
    subject: str | None
    body: str
    based_on: tuple[str, ...] = ()
    """Short labels of the facts that `body` uses."""
    follow_up_id: UUID | None = None
    """The follow-up that `body` is about, if the generator can tell."""
    is_promise: bool = False
    """`body` only promises the follow-up's action, so sending it does not complete it."""


@dataclass(frozen=True)
class DraftRequest:
    """Everything that a draft may be based on. Dates are in the user's time zone."""

    channel: DraftChannel
    local_time: datetime
    contact: ContactFact
    sender_name: str = ""
    voice_sample: str = ""
    signal: SignalFact | None = None
    last_touch: TouchFact | None = None
    follow_ups: tuple[FollowUpFact, ...] = ()
    """The requested follow-up alone, or else the user's open ones, earliest due date first."""
    notes: tuple[NoteFact, ...] = ()
    """Newest first."""
    recent_drafts: tuple[GeneratedDraft, ...] = ()
    """Earlier drafts to this contact, newest first, whose wording must not be repeated."""
    last_sent_labels: tuple[str, ...] = ()
    """`based_on` of the last sent draft, so that a topic is not raised twice running."""
    regeneration_index: int = 0
    seed: int = 0

    @property
    def today(self) -> date:
        return self.local_time.date()


class DraftGenerationError(Exception):
    """The generator could not produce a draft. The message holds no contact data."""


class DraftGenerator(OpenerWriter, Protocol):
    def generate_draft(self, request: DraftRequest) -> GeneratedDraft:
        """Write one draft, or raise `DraftGenerationError`."""
