"""The items so far, and what one clause leaves to the next: a date, a condition, a list header."""

from dataclasses import dataclass, field, replace
from datetime import date
from typing import Any

from warmlist.voice_notes.extraction.analysis.back_references import resolve_back_reference
from warmlist.voice_notes.extraction.parsing.parser import ParsedClause
from warmlist.voice_notes.extraction.protocol import ExtractedItem, ExtractionKind, Span
from warmlist.voice_notes.patterns import compile_pattern, compile_phrase

LEADING_JOINER = compile_pattern(r"^(?:(?:and|but|so|also|oh|plus|okay|ok|anyway|btw|fyi),? )+")
HESITATION = compile_phrase("(?:u+m+|u+h+),?")


@dataclass
class NoteState:
    # As the user wrote it, before normalisation.
    note: str
    today: date
    contact_name: str
    items: list[ExtractedItem] = field(default_factory=list)
    # "Tomorrow, send the deck and call her" dates both follow-ups.
    leading_date: date | None = None
    # "If I don't hear," waits for the action that it governs.
    condition: ParsedClause | None = None
    # "Owe him:" governs the list items after it.
    list_header: str = ""
    # The index in `items` of the current sentence's first item.
    sentence_start_index: int = 0

    def get_last_text(self, kind: ExtractionKind) -> str:
        """Return the text of the last item if it has this `kind`, and otherwise ""."""
        return self.items[-1].text if self.items and self.items[-1].kind is kind else ""

    def has_item_in_sentence(self) -> bool:
        return len(self.items) > self.sentence_start_index

    def get_verbatim_text(self, clause: ParsedClause) -> str:
        """Return the user's own words for `clause`, without hesitations or a leading "and"."""
        span = clause.source.span
        words = HESITATION.sub("", self.note[span.start : span.end]).split()
        return LEADING_JOINER.sub("", " ".join(words)).rstrip(",:; ")

    def extend_item(self, index: int, clause: ParsedClause, **changes: Any) -> None:
        """Change the fields of an item, and extend its span over `clause`."""
        item = self.items[index]
        span = Span(item.span.start, clause.source.span.end)
        self.items[index] = replace(item, span=span, **changes)

    def infer_date(self, text: str) -> date | None:
        """Resolve a phrase of `text` such as "the day before" from a recent item's date."""
        # An event's date takes precedence over another follow-up's.
        recent_items = sorted(self.items[-3:], key=lambda item: item.kind is ExtractionKind.DATE)
        dated_items = [item for item in recent_items if item.due_date]
        return resolve_back_reference(text, dated_items[-1], self.today) if dated_items else None


def is_undated_follow_up(item: ExtractedItem) -> bool:
    return item.kind is ExtractionKind.FOLLOWUP and item.due_date is None
