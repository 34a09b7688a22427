"""Dates a phrase from an earlier item: "she speaks on Friday, call her the day before"."""

from datetime import date, timedelta

from warmlist.voice_notes.extraction.lexicon.vocabulary import EVENT_NOUN
from warmlist.voice_notes.extraction.protocol import ExtractedItem, ExtractionKind
from warmlist.voice_notes.patterns import compile_phrase
from warmlist.voice_notes.spoken_dates.combination import get_offset_length
from warmlist.voice_notes.spoken_dates.vocabulary import COUNT

OFFSET_DIRECTION = r"(?:(?P<before>before|ahead|earlier|prior)|after|later)"
# "the day before", "two weeks after that"
RELATIVE_OFFSET = compile_phrase(
    rf"(?:the |(?P<count>{COUNT}) )?(?P<unit>day|week|month)s? {OFFSET_DIRECTION}"
    r"(?: that| then)?(?=$| to\b| and\b)"
)
EVENT = compile_phrase(EVENT_NOUN)
ON_RETURN = compile_phrase(
    # "when she is back"
    r"(?:when|once|after) (?:(?:he|she|they) )?(?:(?:\w+ )?(?:back|home)|returns?)",
    # "after her trip"
    r"(?:on|after) (?:his |her |their |the )?(?:return|vacation|holiday|trip|leave)",
)
# After another follow-up, these give only the order: "file by Friday, mail the copies after".
SEQUENCE = compile_phrase(r"afterwards?|after(?: that)?$")
BACK_REFERENCE_OFFSETS = [
    (compile_phrase(pattern), day_offset)
    for pattern, day_offset in [
        (ON_RETURN.pattern, 0),
        (r"the night before|before (?:that|then)$|beforehand|(?<!day )before$", -1),
        (r"the next day|after (?:that|then)$|afterwards?|(?<!day )after$", 1),
        (r"then$|that (?:day|week|morning)|on the day|same day|day of$", 0),
    ]
]


def resolve_back_reference(action: str, antecedent: ExtractedItem, today: date) -> date | None:
    """Date "call her the day before" or "follow up after that" from the date of `antecedent`."""
    if (event_date := antecedent.due_date) is None:
        return None
    if offset := RELATIVE_OFFSET.search(action.lower()):
        length = get_offset_length(offset)
        return max(today, event_date - length if offset["before"] else event_date + length)
    is_event = antecedent.kind is ExtractionKind.DATE or EVENT.search(antecedent.text)
    if SEQUENCE.search(action) and not is_event:
        return None
    for pattern, day_offset in BACK_REFERENCE_OFFSETS:
        if pattern.search(action):
            return max(today, event_date + timedelta(days=day_offset))
    return None
