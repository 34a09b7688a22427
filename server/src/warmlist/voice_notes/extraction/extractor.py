"""The default extractor. Each stage is shown on the note "gotta send deck tmrw she's into jazz".

1. `normalization` expands shorthand and contractions: "got to send deck tomorrow she is into jazz".
2. `clauses` asks `splitting` at each gap between two words whether a clause starts there:
   "got to send deck tomorrow" and "she is into jazz".
3. `reader` turns each clause into items. `spoken_dates` finds "tomorrow", and `due_dates` selects
   it. A rule of `follow_up_rules` matches the rest and gives the follow-up "send deck". No rule
   matches the second clause, so `facts` classifies it: the interest "into jazz".
4. This module capitalises each item, and `action_parts` reads a follow-up's owner, verb and object.

`vocabulary`, `verbs`, `cues` and `rule_fragments` hold the word lists and pattern fragments.
"""

from dataclasses import replace
from datetime import date

from warmlist.voice_notes.extraction.action_parts import parse_action
from warmlist.voice_notes.extraction.clauses import split_clauses
from warmlist.voice_notes.extraction.due_dates import remove_retracted_dates
from warmlist.voice_notes.extraction.normalization import normalize_note
from warmlist.voice_notes.extraction.phrasing import fit_item_text, restore_capitals
from warmlist.voice_notes.extraction.protocol import ExtractedItem, ExtractionKind
from warmlist.voice_notes.extraction.reader import NoteReader

MAX_ITEM_COUNT = 50


class RuleBasedExtractor:
    def extract_items(
        self, text: str, recorded_on: date, contact_name: str, region: str
    ) -> list[ExtractedItem]:
        note = remove_retracted_dates(normalize_note(text, region), recorded_on)
        reader = NoteReader(text, recorded_on, contact_name)
        items = reader.read_clauses(split_clauses(note, recorded_on))
        finished_items = (_finish_item(item, contact_name) for item in items if item.text)
        unique_items = {(item.kind, item.text, item.due_date): item for item in finished_items}
        return _limit_items(list(unique_items.values()))


def _finish_item(item: ExtractedItem, contact_name: str) -> ExtractedItem:
    if item.kind in (ExtractionKind.FOLLOWUP, ExtractionKind.DATE):
        item = replace(item, text=restore_capitals(item.text, contact_name))
    if item.kind is ExtractionKind.FOLLOWUP:
        parts = parse_action(item.text, contact_name)
        item = replace(item, owner=parts.owner, verb=parts.verb, object=parts.object)
    return replace(item, text=fit_item_text(item.text))


def _limit_items(items: list[ExtractedItem]) -> list[ExtractedItem]:
    """Keep MAX_ITEM_COUNT items, giving up follow-ups last."""
    ranked_items = sorted(items, key=lambda item: item.kind is not ExtractionKind.FOLLOWUP)
    kept_items = set(ranked_items[:MAX_ITEM_COUNT])
    return [item for item in items if item in kept_items]
