"""Removes the words around a clause's content: "oh and call her Friday I guess" is "call her"."""

from collections.abc import Iterable
from datetime import date

from warmlist.voice_notes.extraction.lexicon.verbs import FINITE
from warmlist.voice_notes.extraction.lexicon.vocabulary import (
    ADVERBS,
    CONNECTOR,
    DETERMINER,
    OPENER,
)
from warmlist.voice_notes.patterns import build_alternation, compile_pattern
from warmlist.voice_notes.spoken_dates.grammar import find_date_mentions
from warmlist.voice_notes.spoken_dates.rule import DateMention

LEADING_FILLER = compile_pattern(rf"^(?:(?:{CONNECTOR}|{OPENER})(?:[,:]? |[,:]?$)|[,: ]+)+")
TRAILING_WORD = build_alternation(
    """and, but, (?<!or )so, also, oh, okay, yeah, anyway, as well, too, though, i think, i guess,
    or something, or whatever, please, actually, maybe, probably, at some point, by the way"""
)
TRAILING_FILLER = compile_pattern(rf"(?:[,: ]|(?<=[,: ]){TRAILING_WORD})+$")
REPORTED = r"(?:said|says|mentioned|told me|tells me|confirmed)(?: that)?"
THIRD_PERSON_START = rf"(?:he|she|they|it|there|{DETERMINER}) |(?!i |we )[^ ]+ {FINITE}\b"
# "she said that | the board meets soon"
REPORTING_PREFIX = compile_pattern(
    rf"^(?!(?:i|we) )(?:[^ ]+ )?{ADVERBS}{REPORTED} (?={THIRD_PERSON_START})"
)


def strip_filler(clause: str) -> str:
    return TRAILING_FILLER.sub("", LEADING_FILLER.sub("", clause))


def strip_reporting_prefix(clause: str) -> str:
    """Turn "she said the board meets soon" into "the board meets soon"."""
    return strip_filler(REPORTING_PREFIX.sub("", clause))


def remove_mentions(clause: str, mentions: Iterable[DateMention]) -> str:
    for mention in sorted(mentions, key=lambda mention: -mention.start):
        before, after = clause[: mention.start].rstrip(), clause[mention.end :]
        clause = before.rstrip(",") + (after.removeprefix(",") if before.endswith(",") else after)
    return strip_filler(clause.strip())


def remove_dates(clause: str, today: date) -> str:
    return remove_mentions(clause, find_date_mentions(clause, today))
