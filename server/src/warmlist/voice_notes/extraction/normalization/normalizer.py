"""Applies the rewrite tables: "f/u w/ her tmrw" becomes "follow up with her tomorrow".

Each rewrite is a pattern and its replacement. Rewrites apply in order, each to the whole note.
"""

import re
import unicodedata
from functools import partial

from warmlist.voice_notes.extraction.mapped_text import MappedText, Replacement
from warmlist.voice_notes.extraction.normalization.marks import BULLET, DASH
from warmlist.voice_notes.extraction.normalization.shorthand import (
    ABBREVIATIONS,
    SYMBOL_REWRITES,
    UNIT_REWRITES,
)
from warmlist.voice_notes.extraction.normalization.speech import (
    CONTRACTION_REWRITES,
    INFORMAL_REWRITES,
    RECOGNITION_REWRITES,
)
from warmlist.voice_notes.patterns import build_alternation, compile_pattern, compile_phrase
from warmlist.voice_notes.spoken_dates.numeric_dates import NUMERIC_DATE, spell_numeric_date
from warmlist.voice_notes.spoken_dates.vocabulary import MONTH, WEEKDAY

FILLER = build_alternation(
    "u+m+, u+h+m*, er+m*, ah+, hm+, mm+, (?<!let )(?<!do )you know(?! (?:if|who))"
)
PUNCTUATION_REWRITES = [
    (r"[\u2018\u2019]", "'"),  # curly apostrophes
    (r"[\u201c\u201d\"]", ""),  # quotation marks
    (r"[^\S\r\n]+", " "),  # tabs and repeated spaces
    # Line breaks, bullets and list numbers all start a list item.
    (r"(?m:^) ?(?:[-*\u2022]|\d\d?[.)]|\[ ?\]) ", f" {BULLET} "),
    (r"[\r\n]+", f" {BULLET} "),
    (r"(?<=\d)\u2013(?=\d)", "-"),  # an en dash in a range of numbers
    # An arrow to a pronoun names the recipient.
    (r" ?(?:\u2192|(?<!-)-+>|=>) ?(?=(?:him|them)\b|her (?:by|on|before)\b)", " to "),
    # dashes, other arrows
    (r"[\u2013\u2014\u2192]|(?<!-)-+>|=>| -+ |(?<=[a-z])--?(?= )|--", f" {DASH} "),
    (r"\u2026|\.{2,}| [/|]/? ", ". "),  # an ellipsis, or a slash between phrases
    # "Dr. Lee", "Jan. 5"
    (rf"\b(mr|mrs|ms|dr|st|vs|approx|inc|appt)\.|\b({MONTH}|{WEEKDAY})\.(?= \d)", r"\1\2"),
    (r"\b(ch|pg|apt|ste|ext|inv|est|rm|ref|vol)\.(?= #?\d)", r"\1"),  # "inv. 1042"
    (r"\b([ap])\. ?m\b\.?", r"\1m"),  # "3 p.m."
    # A long aside is a sentence of its own, and a short one stays in its clause.
    (r"\(((?:[^() ]{1,40} ){3}[^()]{1,300})\)", r". \1. "),
    (r"([,:;.!?])(?: ?[,:;.!?])+", r"\1"),  # "really?!"
    *SYMBOL_REWRITES,
    (rf",? ?(?<![\w'-]){FILLER}(?![\w'-]),?", " "),  # "so, um, call"
]
WORD_REWRITES = [
    *UNIT_REWRITES,
    *ABBREVIATIONS,
    *INFORMAL_REWRITES,
    *CONTRACTION_REWRITES,
    (r"i(?!\.e)", "I"),
    # A repeated word or pair of words is a stutter.
    (r"(?!in in\b)([a-z']+(?: [a-z']+){0,2})(?:,? \1)+", r"\1"),
]
REPEATED_SPACE = re.compile(" {2,}")
REWRITES: list[tuple[re.Pattern[str], Replacement]] = [
    # A letter and its combining accents become one character.
    (re.compile(r".[\u0300-\u036f]{1,4}"), lambda match: unicodedata.normalize("NFC", match[0])),
    *((compile_pattern(pattern), text) for pattern, text in PUNCTUATION_REWRITES),
    (REPEATED_SPACE, " "),
    *((compile_phrase(pattern), text) for pattern, text in WORD_REWRITES + RECOGNITION_REWRITES),
    (REPEATED_SPACE, " "),
]

# "1. ", "2)", "(3)"
LIST_NUMBER = re.compile(r"(?<![^\s:])\(?(?P<number>[0-9][0-9]?)(?:\) ?|\. )(?=\w)")


def normalize_note(text: str, region: str) -> MappedText:
    note = _mark_numbered_items(MappedText.from_source(text))
    note = note.replace_matches(NUMERIC_DATE, partial(spell_numeric_date, region=region))
    for pattern, replacement in REWRITES:
        note = note.replace_matches(pattern, replacement)
    return note


def _mark_numbered_items(note: MappedText) -> MappedText:
    """Mark "1. a 2. b" as list items. Only a count from 1 is a list: "at 3. Call" is none."""
    edits: list[tuple[int, int, str]] = []
    for match in LIST_NUMBER.finditer(note.text):
        if int(match["number"]) == len(edits) + 1:
            edits.append((*match.span(), f" {BULLET} "))
    return note.replace_ranges(edits) if len(edits) > 1 else note
