"""Splits a contact's name into the parts that address books and CRMs store."""

import re

import nameparser

from warmlist.contacts.form_of_address import LEADING_LABELS
from warmlist.contacts.name_vocabulary import FAMILY_NAME_PARTICLES, GIVEN_NAMES, HONORIFICS
from warmlist.core.text import split_folded_words
from warmlist.imports.parsing.names import SALUTATIONS, NameParts

_TWO_PLAIN_WORDS_PATTERN = re.compile(r"([A-Z][a-zß-ÿ]+) ([A-Z][a-zß-ÿ]{3,})")
# What people add to their LinkedIn name: a slogan, and the trademark sign of a qualification.
_DECORATION_PATTERN = re.compile(r" [|•·\u2013\u2014-] .*|[®™]")
_OCCUPATION_WORDS = LEADING_LABELS.union(
    """adviser advisor analyst associate attorney ceo director engineer founder head manager officer
    owner partner planner president principal specialist vp""".split()  # noqa: SIM905
)


def split_name(name: str, company: str | None) -> NameParts:
    """Give a business its whole name as the family name, which CRMs require."""
    if name == company:
        return NameParts(family=name)
    # The parser takes ten times as long as the rest of a contact's export.
    match = _TWO_PLAIN_WORDS_PATTERN.fullmatch(name)
    if match and match[1].lower() not in SALUTATIONS:
        return NameParts(family=match[2], given=match[1])
    plain_name = _DECORATION_PATTERN.sub("", name)
    parsed = nameparser.parse(plain_name)
    suffix = parsed.suffix
    before_comma, _, after_comma = plain_name.partition(",")
    if _is_name_and_description(before_comma, after_comma):
        parsed = nameparser.parse(before_comma)
    if not (parsed.given or parsed.family):
        return NameParts(given=name)
    return NameParts(parsed.family, parsed.given, parsed.middle, parsed.title, suffix)


def _is_name_and_description(before_comma: str, after_comma: str) -> bool:
    """Return True for "Ann Lee, Realtor", and False for "García López, Pilar"."""
    name_words = [word for word in split_folded_words(before_comma) if word not in HONORIFICS]
    other_words = split_folded_words(after_comma)
    if len(name_words) < 2 or not other_words or name_words[0] in FAMILY_NAME_PARTICLES:
        return False
    starts_with_given_name = name_words[0] in GIVEN_NAMES and other_words[0] not in GIVEN_NAMES
    return starts_with_given_name or not _OCCUPATION_WORDS.isdisjoint(other_words)
