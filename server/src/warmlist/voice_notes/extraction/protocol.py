from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from typing import Literal, Protocol

from warmlist.contacts.models import FollowUpOwner

MAX_ITEM_TEXT_LENGTH = 500


class ExtractionKind(StrEnum):
    FOLLOWUP = "followup"
    DATE = "date"
    INTEREST = "interest"
    CONTEXT = "context"


@dataclass(frozen=True)
class Span:
    """The range `text[start:end]` of a note, in code points."""

    start: int
    end: int


@dataclass(frozen=True)
class ContactDetail:
    """A value for a contact's `field`, in that field's format: "Denver", "--03-09"."""

    field: Literal["location", "birthday"]
    value: str


@dataclass(frozen=True)
class ExtractedItem:
    kind: ExtractionKind
    text: str
    span: Span
    due_date: date | None = None
    # A follow-up's parts. "Send her the deck" has the verb "send" and the object "the deck", and
    # "Call back about pricing" has "call back" and "pricing". Either is None if the note omits it.
    owner: FollowUpOwner = "user"
    verb: str | None = None
    object: str | None = None
    # Set only on context.
    detail: ContactDetail | None = None


class Extractor(Protocol):
    def extract_items(
        self, text: str, recorded_on: date, contact_name: str, region: str
    ) -> list[ExtractedItem]:
        """Return the items of a note, in spoken order.

        `recorded_on` is the user's local date. `region` is the user's ISO 3166 country code, which
        decides whether "2/1" is 1 February or 2 January.
        """
        ...
