from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from typing import Protocol

MAX_ITEM_TEXT_LENGTH = 500


class ExtractionKind(StrEnum):
    FOLLOWUP = "followup"
    DATE = "date"
    INTEREST = "interest"
    CONTEXT = "context"


@dataclass(frozen=True)
class ExtractedItem:
    kind: ExtractionKind
    text: str
    due_date: date | None = None


class Extractor(Protocol):
    def extract_items(self, text: str, recorded_on: date, contact_name: str) -> list[ExtractedItem]:
        """Return the items of a note, in spoken order. `recorded_on` is the user's local date."""
        ...
