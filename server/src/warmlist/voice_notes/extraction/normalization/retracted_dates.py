"""Removes a date that the speaker takes back: "Tuesday, no wait, Wednesday" is "Wednesday"."""

from datetime import date
from itertools import pairwise

from warmlist.voice_notes.extraction.mapped_text import MappedText
from warmlist.voice_notes.patterns import build_alternation, compile_pattern
from warmlist.voice_notes.spoken_dates.grammar import find_date_mentions

# Between two dates, these retract the first: "Tuesday, no wait, Wednesday".
CORRECTION_WORD = build_alternation(
    "no, wait, sorry, actually, i mean, make that, make it, rather, or, scratch that"
)
CORRECTION = compile_pattern(rf"(?:[,. ]+{CORRECTION_WORD})+[,. ]+")
# This retracts the second: "Wednesday, not Tuesday".
NEGATION_PREFIX = compile_pattern(r"[, ]*\b(?:but )?not $")


def remove_retracted_dates(note: MappedText, today: date) -> MappedText:
    edits = []
    for first, second in pairwise(find_date_mentions(note.text, today)):
        separator = note.text[first.end : second.start]
        if CORRECTION.fullmatch(separator) and separator.strip(", ") != "or":
            edits.append((first.start, second.start, ""))
        elif NEGATION_PREFIX.fullmatch(separator):
            edits.append((first.end, second.end, ""))
    return note.replace_ranges(edits)
