"""Finds the contact's own location or birthday in a fact: "moving to denver" gives "Denver"."""

import re
import string
from datetime import date

from warmlist.voice_notes.extraction.lexicon.verbs import FINITE
from warmlist.voice_notes.extraction.lexicon.vocabulary import (
    ADVERBS,
    CONNECTOR,
    DETERMINER,
    PREPOSITION,
)
from warmlist.voice_notes.extraction.protocol import ContactDetail
from warmlist.voice_notes.patterns import build_alternation, compile_pattern
from warmlist.voice_notes.spoken_dates.grammar import find_date_mentions
from warmlist.voice_notes.spoken_dates.vocabulary import MONTH, WEEKDAY

RESIDENCE = build_alternation(
    """(?:moving|moved|moves|relocating|relocated|relocates)(?: back| out)? to,
    (?:lives?|living) in, based (?:in|out of), located in"""
)
# People also move to a product, a role, a date or a kind of home.
NOT_A_PLACE = build_alternation(
    rf"""{DETERMINER}, {PREPOSITION}, {CONNECTOR}, {FINITE}, {MONTH}, {WEEKDAY}, next, last, soon,
    new(?! (?:york|jersey|orleans|mexico|zealand|delhi|haven|hampshire)), bigger, smaller, another,
    sales, marketing, finance, ops, product, cloud, aws, azure, salesforce, hubspot, xero, remote,
    monthly, weekly, annual, quarterly, part, full, town, phase, stage, tomorrow"""
)
PLACE_WORD = rf"(?!{NOT_A_PLACE}\b)[^\s\d,()]+(?![^\s,)])"
LOCATION = compile_pattern(
    rf"{ADVERBS}{RESIDENCE} "
    rf"(?P<place>{PLACE_WORD}(?: {PLACE_WORD}){{0,2}}(?:, (?-i:[A-Z]{{2}})\b)?)"
)
BIRTHDAY = compile_pattern(r"(?:birthday|born|dob)(?: is| was|:)?(?: on)? (?P<day>.+)")
# A birthday in the past is still a birthday, so it is resolved from the start of a leap year.
LEAP_YEAR_START = date(2000, 1, 1)
DAY_AND_MONTH = compile_pattern(rf"\b{MONTH} (?:the )?\w|\w (?:of )?{MONTH}\b")
YEAR = compile_pattern(r",? (?:19|20)\d\d\b")
NOT_A_DAY = compile_pattern(rf"(?:in|early|mid|late|end|next|this)\b.*{MONTH}$")


def find_contact_detail(clause: str, contact_name: str, today: date) -> ContactDetail | None:
    """A fact with another subject ("her son lives in Leeds") has no detail."""
    first_name = re.escape(contact_name.partition(" ")[0])
    subject = rf"^(?:he|she|his|her|they|{first_name}(?:'s)?) (?:is |are |has |have )?"
    predicate = compile_pattern(subject).sub("", clause)
    if location := LOCATION.match(predicate):
        place = location["place"]
        return ContactDetail("location", string.capwords(place) if place.islower() else place)
    if (birthday := BIRTHDAY.match(predicate)) and (day := _resolve_day(birthday["day"], today)):
        return ContactDetail("birthday", f"--{day:%m-%d}")
    return None


def _resolve_day(text: str, today: date) -> date | None:
    if NOT_A_DAY.match(text) or re.search("week|month|soon", text):
        return None
    origin = LEAP_YEAR_START if DAY_AND_MONTH.search(text) else today
    mentions = find_date_mentions(YEAR.sub("", text), origin)
    return mentions[0].value if mentions and mentions[0].start == 0 else None
