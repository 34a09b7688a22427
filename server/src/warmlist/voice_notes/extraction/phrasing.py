"""Trims a clause to the way a person would write it down."""

import re
import textwrap
from collections.abc import Iterable

from warmlist.voice_notes.extraction.protocol import MAX_ITEM_TEXT_LENGTH
from warmlist.voice_notes.extraction.verbs import ACTION, FINITE
from warmlist.voice_notes.extraction.vocabulary import (
    ADVERBS,
    CONNECTOR,
    DETERMINER,
    OPENER,
)
from warmlist.voice_notes.patterns import (
    build_alternation,
    compile_pattern,
    compile_phrase,
)
from warmlist.voice_notes.spoken_dates.rule import DateMention
from warmlist.voice_notes.spoken_dates.vocabulary import WEEKDAY

LEADING_FILLER = compile_pattern(rf"^(?:(?:{CONNECTOR}|{OPENER})(?:[,:]? |[,:]?$)|[,: ]+)+")
TRAILING_WORD = build_alternation(
    """and, but, (?<!or )so, also, oh, okay, yeah, anyway, as well, too, though, i think, i guess,
    or something, or whatever, please, actually, maybe, probably, at some point, by the way"""
)
TRAILING_FILLER = compile_pattern(rf"(?:[,: ]|(?<=[,: ]){TRAILING_WORD})+$")
LEADING_JOINER = compile_pattern(r"^(?:(?:and|but|so|also|oh|plus|okay|ok|anyway|btw|fyi),? )+")
HESITATION = compile_phrase("(?:u+m+|u+h+),?")
# "she's | into jazz", "he | plays golf"
INTEREST_SUBJECT = compile_pattern(
    r"^s?he(?:(?:['\u2019]s| is)(?= (?:\w+ing|an?|into|really|big)\b)|(?= (?!is|was|has)\w+s\b)) "
)
REPORTED = r"(?:said|says|mentioned|told me|tells me|confirmed)(?: that)?"
THIRD_PERSON_START = rf"(?:he|she|they|it|there|{DETERMINER}) |(?!i |we )[^ ]+ {FINITE}\b"
# "she said that | the board meets soon"
REPORTING_PREFIX = compile_pattern(
    rf"^(?!(?:i|we) )(?:[^ ]+ )?{ADVERBS}{REPORTED} (?={THIRD_PERSON_START})"
)
# "She will retire" needs its subject, and "she is also a judge" does not.
NO_MODAL = r"(?!(?:and|was|will|would|should|must|might|may|can|could)\b)"
COPULA = r"(?:is|are) (?:also |an? )?"
# What is left of "the launch is set" once its date is removed.
DANGLING_VERB = compile_pattern(r"(?: (?:is|are|will be|is set|is scheduled|is happening|falls))+$")
EVENT_LEAD = compile_pattern(r"^(?:her|his|it is|there is(?: an?)?|(?:has|have)(?: got)? an?) ")
NAME_THAT_IS_A_WORD = compile_pattern(
    "will|mark|bill|may|grant|pat|sue|rob|art|chase|hope|page|drew|max|rose|dawn|frank|jack|an?|the"
)
ACRONYM = compile_phrase("c[efmot]o|vp|hr|nda|sow|rfp|rsvp|crm|roi|pdf|q[1-4]")
PROPER_DATE_WORD = compile_phrase(
    rf"{WEEKDAY}|january|february|april|june|july|august|september|october|november|december"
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


def expand_assignment(clause: str, contact_name: str) -> str:
    """Turn "Sam to send the deck", as minutes put it, into "Sam will send the deck"."""
    first_name = re.escape(contact_name.partition(" ")[0])
    return compile_pattern(rf"^({first_name}|he|she|they|client) to (?={ACTION}\b)").sub(
        r"\1 will ", clause
    )


def _strip_subject(clause: str, contact_name: str) -> str:
    """Drop the subject where the contact's page makes it obvious: "she is into jazz"."""
    names = [re.escape(name) for name in (contact_name, *contact_name.split()[:1]) if name]
    subject = "|".join(
        ["he", "she", "they(?= are)", "(?:i|we)(?= (?:met|talked|discussed))", *names]
    )
    pattern = rf"^(?:(?:{subject}) {NO_MODAL}(?:also )?(?:{COPULA})?|(?:their|the) )"
    return compile_pattern(pattern).sub("", clause).replace("has got ", "has ", 1)


def format_event_text(clause: str, contact_name: str) -> str:
    event = EVENT_LEAD.sub("", _strip_subject(clause, contact_name))
    return DANGLING_VERB.sub("", event)


def trim_source_text(text: str) -> str:
    """Drop only what joined the words to the clause before, and hesitations."""
    return LEADING_JOINER.sub("", " ".join(HESITATION.sub("", text).split())).rstrip(",:; ")


def strip_interest_subject(text: str) -> str:
    """An interest is shown as a label: "she's into jazz" becomes "into jazz"."""
    return INTEREST_SUBJECT.sub("", text)


def fit_item_text(text: str) -> str:
    text = textwrap.shorten(text, MAX_ITEM_TEXT_LENGTH, placeholder="…")
    return text[:1].upper() + text[1:]


def restore_capitals(text: str, contact_name: str) -> str:
    """Restore the capitals that a recogniser omits."""
    first_name = contact_name.partition(" ")[0]
    if not NAME_THAT_IS_A_WORD.fullmatch(first_name):
        name_pattern = compile_pattern(rf"(?<!\S){re.escape(first_name)}(?=[ ,']|$)")
        text = name_pattern.sub(lambda _match: first_name, text)
    text = ACRONYM.sub(lambda match: match.group().upper(), text)
    return PROPER_DATE_WORD.sub(lambda match: match.group().capitalize(), text)
