"""Derives the form of address from `contact.name`."""

import re

import nameparser

from warmlist.drafts.generator import ContactFact

_NOT_A_PERSON = re.compile(
    r"[@\d]|\b(inc|llc|llp|ltd|plc|gmbh|corp|company|group|team|services|office|support|sales"
    r"|accounts|reception|info|admin|studio|agency|clinic|dental|plumbing|unknown|linkedin)\b|^the\b",
    re.I,
)
_ANNOTATION = re.compile(r"\s[-\u2013\u2014|]\s.*|\(.*?\)|\".*?\"|[^\w\s,.'\u2019&-]")
_ADDRESS_TITLES = {"dr", "prof", "professor", "mr", "mrs", "ms", "miss", "mx"}


def get_form_of_address(contact: ContactFact, *, is_formal: bool) -> str | None:
    """Return None when the record has no usable name, such as an email address or a business."""
    if contact.name.casefold() == (contact.company or "").casefold():
        return None
    return get_first_name(contact.name, prefers_title=is_formal)


def get_first_name(full_name: str, *, prefers_title: bool = False) -> str | None:
    plain_name = _ANNOTATION.sub(" ", full_name).strip()
    if _NOT_A_PERSON.search(plain_name) or "@" in full_name:
        return None
    before_comma = plain_name.partition(",")[0]
    # "Okafor, Maya" puts the family name first; "Maya Okafor, Realtor" appends a description.
    name = nameparser.parse(before_comma if _is_full_name(before_comma) else plain_name)
    has_title = name.title.rstrip(".").lower() in _ADDRESS_TITLES
    if has_title and name.family and (prefers_title or not name.given):
        return f"{name.title} {_normalize_case(name.family)}"
    candidates = [name.given, name.middle.partition(" ")[0]] if name.given else [name.family]
    return next((_normalize_case(word) for word in candidates if not _is_initial(word)), None)


def _is_full_name(text: str) -> bool:
    return sum(word[0].isupper() for word in text.split()) > 1


def _is_initial(word: str) -> bool:
    return len(word.rstrip(".")) <= 1


def _normalize_case(word: str) -> str:
    is_uniform_case = word.islower() or (word.isupper() and len(word) > 2 and "." not in word)
    return word.title() if is_uniform_case else word
