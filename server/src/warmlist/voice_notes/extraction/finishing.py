"""Stage 5: capitalises items, fills in a follow-up's parts, and drops duplicates and any excess.

"send maya the nda" becomes "Send Maya the NDA", with the verb "send" and the object "the NDA".
"""

import re
import textwrap
from dataclasses import replace

from warmlist.voice_notes.extraction.follow_ups.action_parts import parse_action
from warmlist.voice_notes.extraction.protocol import (
    MAX_ITEM_TEXT_LENGTH,
    ExtractedItem,
    ExtractionKind,
)
from warmlist.voice_notes.patterns import compile_pattern, compile_phrase
from warmlist.voice_notes.spoken_dates.vocabulary import WEEKDAY

MAX_ITEM_COUNT = 50

NAME_THAT_IS_A_WORD = compile_pattern(
    "will|mark|bill|may|grant|pat|sue|rob|art|chase|hope|page|drew|max|rose|dawn|frank|jack|an?|the"
)
ACRONYM = compile_phrase("c[efmot]o|vp|hr|nda|sow|rfp|rsvp|crm|roi|pdf|q[1-4]")
PROPER_DATE_WORD = compile_phrase(
    rf"{WEEKDAY}|january|february|april|june|july|august|september|october|november|december"
)


def finish_items(items: list[ExtractedItem], contact_name: str) -> list[ExtractedItem]:
    finished_items = (_finish_item(item, contact_name) for item in items if item.text)
    unique_items = {(item.kind, item.text, item.due_date): item for item in finished_items}
    return _limit_items(list(unique_items.values()))


def _finish_item(item: ExtractedItem, contact_name: str) -> ExtractedItem:
    if item.kind in (ExtractionKind.FOLLOWUP, ExtractionKind.DATE):
        item = replace(item, text=_restore_capitals(item.text, contact_name))
    if item.kind is ExtractionKind.FOLLOWUP:
        parts = parse_action(item.text, contact_name)
        item = replace(item, owner=parts.owner, verb=parts.verb, object=parts.object)
    return replace(item, text=_fit_item_text(item.text))


def _restore_capitals(text: str, contact_name: str) -> str:
    """Restore the capitals that a recogniser omits."""
    first_name = contact_name.partition(" ")[0]
    if not NAME_THAT_IS_A_WORD.fullmatch(first_name):
        name_pattern = compile_pattern(rf"(?<!\S){re.escape(first_name)}(?=[ ,']|$)")
        text = name_pattern.sub(lambda _match: first_name, text)
    text = ACRONYM.sub(lambda match: match.group().upper(), text)
    return PROPER_DATE_WORD.sub(lambda match: match.group().capitalize(), text)


def _fit_item_text(text: str) -> str:
    text = textwrap.shorten(text, MAX_ITEM_TEXT_LENGTH, placeholder="…")
    return text[:1].upper() + text[1:]


def _limit_items(items: list[ExtractedItem]) -> list[ExtractedItem]:
    """Keep MAX_ITEM_COUNT items, giving up follow-ups last."""
    ranked_items = sorted(items, key=lambda item: item.kind is not ExtractionKind.FOLLOWUP)
    kept_items = set(ranked_items[:MAX_ITEM_COUNT])
    return [item for item in items if item in kept_items]
