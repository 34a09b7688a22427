"""Splits a contact's name into the parts that address books and CRMs store."""

import re

import nameparser

from warmlist.contacts.comma_names import is_name_and_description
from warmlist.imports.parsing.names import SALUTATIONS, NameParts

_TWO_PLAIN_WORDS_PATTERN = re.compile(r"([A-Z][a-zß-ÿ]+) ([A-Z][a-zß-ÿ]{3,})")
# What people add to their LinkedIn name: a slogan, and the trademark sign of a qualification.
_DECORATION_PATTERN = re.compile(r" [|•·\u2013\u2014-] .*|[®™]")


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
    if is_name_and_description(before_comma, after_comma):
        parsed = nameparser.parse(before_comma)
    if not (parsed.given or parsed.family):
        return NameParts(given=name)
    return NameParts(parsed.family, parsed.given, parsed.middle, parsed.title, suffix)
