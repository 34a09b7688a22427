"""The interface between the drafts service and whatever writes the text."""

from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from typing import Protocol

from warmlist.signals.dependencies import OpenerWriter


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
class Person:
    name: str
    nickname: str | None = None
    title: str | None = None
    company: str | None = None
    location: str | None = None


@dataclass(frozen=True)
class Phrase:
    """One of the built-in assistant's phrase sets, and the values of its slots."""

    key: str
    thing: str = ""
    """A noun phrase."""
    wording: str = ""
    """A verb phrase, or the clause of a question or of news."""
    when: str = ""
    """The time of a promise or a conversation, with a leading space."""


@dataclass(frozen=True)
class Fact:
    """Something that a draft can mention."""

    id: str
    kind: FactKind
    label: str
    """Shown only to the user."""
    phrases: tuple[Phrase, ...]
    """How the built-in assistant says it. Empty if it cannot."""
    is_used: bool = True
    day: date | None = None
    """When it is due, or when it was noted."""
    is_promise: bool = False
    """The draft only promises this follow-up's action, so sending it does not complete it."""
    text: str = ""
    """The record's own words, for a language model. Empty if private, or if there are `phrases`."""


@dataclass(frozen=True)
class GeneratedDraft:
    subject: str | None
    body: str


@dataclass(frozen=True)
class DraftContent:
    """What a draft is to say, to whom and in which voice. Dates are in the user's time zone."""

    channel: DraftChannel
    purpose: DraftPurpose
    today: date
    contact: Person
    sender_name: str = ""
    voice_sample: str = ""
    facts: tuple[Fact, ...] = ()
    other_contact: Person | None = None
    introduction_step: IntroductionStep | None = None
    topic: str | None = None
    is_subdued: bool = False
    """The contact may be having a hard time, so the draft is not cheerful."""
    has_recent_touch: bool = False

    def list_used_facts(self, *kinds: FactKind) -> list[Fact]:
        """Return the facts that are switched on, of `kinds` or else of every kind."""
        return [fact for fact in self.facts if fact.is_used and (not kinds or fact.kind in kinds)]


@dataclass(frozen=True)
class DraftRequest:
    content: DraftContent
    local_time: datetime
    seed: int = 0
    signal_opener: str = ""
    contact_drafts: tuple[GeneratedDraft, ...] = ()
    """Earlier drafts to this contact, newest first, whose wording is not to be repeated."""
    account_drafts: tuple[GeneratedDraft, ...] = ()
    """The same, to any contact."""
    adjusted_draft: GeneratedDraft | None = None
    """The draft that the user is adjusting, whose wording stays where it still applies."""


class DraftGenerationError(Exception):
    """The generator could not produce a draft. The message holds no contact data."""


class DraftGenerator(OpenerWriter, Protocol):
    @property
    def can_word_any_fact(self) -> bool:
        """Whether it can use a fact that has no `phrases`."""

    def generate_draft(self, request: DraftRequest) -> GeneratedDraft:
        """Write one draft, or raise `DraftGenerationError`."""
