"""Derives the name that a message greets from a contact's `name`.

The app repeats this, on `name-words.json` and `template-fields.json` in `rule-cases`.
"""

import re
import unicodedata

import nameparser

from warmlist.contacts.name_vocabulary import (
    LABEL_WORDS,
    RELATIVE_WORD_GROUPS,
    SURNAME_LIKE_LABEL_WORDS,
)

_NOT_A_PERSON = re.compile(
    r"[@\d]|\b(inc|llc|llp|ltd|plc|gmbh|corp|company|group|team|services|office|support|sales"
    r"|accounts|reception|info|admin|studio|agency|clinic|dental|plumbing|unknown|linkedin"
    r"|family|bakery|cafe|desk|garage|hotel|realty|restaurant|roofing|salon|do not|dog walker)\b"
    # The name may come before or after the description: "Mum of Ella", "Piano teacher Anna".
    r"|^\S+\s(of|cleaner|instructor|lead|sitter|teacher)\s|^ex\s"
    r"|^the\b|^\S+['\u2019]s\s|\s(guy|lady|bloke|people)$",
    re.I,
)
_ANNOTATION = re.compile(r"\s[-\u2013\u2014|]\s.*|\(.*?\)|\".*?\"")
_COUPLE = re.compile(r"(\w+)(?: \w+)? (?:&|and) (\w+)(?: \w+)?")
_ADDRESS_TITLES = {"dr", "prof", "professor", "mr", "mrs", "ms", "miss", "mx"}
# Kept in a formal greeting, and where no given name follows.
_FORMAL_TITLES = {
    *_ADDRESS_TITLES,
    "adv",
    "canon",
    "capt",
    "cllr",
    "col",
    "fr",
    "judge",
    "lady",
    "lord",
}
_FORMAL_TITLES |= {"pastor", "rabbi", "rev", "reverend"}
# Titles that the name parser takes for a given name.
_UNPARSED_TITLE = re.compile(
    r"^(?:CA|CS|(?i:(?:her|his) honou?r|imam|major|md\.|mohd\.?|revd\.?|shri|zz+)) (?=\S+ \S)"
)
# Words that people put before a name in a phone's address book, as in "Plumber Mike".
LEADING_LABELS = LABEL_WORDS.union(
    SURNAME_LIKE_LABEL_WORDS,
    """agent architect big boiler broker buyer client consultant customer decorator designer estate
    florist gas joiner lead lender little mortgage new old photographer plasterer prospect recruiter
    seller solicitor sparky supplier surveyor tenant tiler vendor wedding""".split(),  # noqa: SIM905
)


def get_form_of_address(
    name: str, company: str | None = None, *, prefers_title: bool = False
) -> str | None:
    """Return None if `name` names no person, such as an email address, a business or a trade."""
    plain_name = _UNPARSED_TITLE.sub("", _remove_symbols(_ANNOTATION.sub(" ", name)).strip())
    if "@" in name or _NOT_A_PERSON.search(plain_name):
        return None
    if name.casefold() == (company or "").casefold():
        return None
    if any(plain_name.lower() in group for group in RELATIVE_WORD_GROUPS):
        return _normalize_case(plain_name)
    couple = _COUPLE.fullmatch(plain_name)
    if couple and couple[1].lower() in _ADDRESS_TITLES:
        return plain_name
    if couple:
        return f"{_normalize_case(couple[1])} and {_normalize_case(couple[2])}"
    return _parse_given_name(_remove_labels(plain_name), prefers_title=prefers_title)


def _remove_symbols(name: str) -> str:
    """Keep combining marks, which spell the vowels of many scripts."""
    return "".join(
        character
        if unicodedata.category(character)[0] in "LMN" or character in ",.'\u2019&-"
        else " "
        for character in name.replace("\ufe0f", "")
    )


def _remove_labels(name: str) -> str:
    """Remove the labels before a name, and those in lower case after it: "Dr Patel dentist"."""
    words = name.split()
    while words and words[0].lower() in LEADING_LABELS:
        words.pop(0)
    return " ".join(word for word in words if word not in LEADING_LABELS)


def _parse_given_name(name: str, *, prefers_title: bool) -> str | None:
    before_comma = name.partition(",")[0]
    # "Okafor, Maya" puts the family name first; "Maya Okafor, Realtor" appends a description.
    is_full_name = sum(word[0].isupper() for word in before_comma.split()) > 1
    parts = nameparser.parse(before_comma if is_full_name else name)
    title = parts.title.rpartition(" ")[2].rstrip(".").lower()
    if prefers_title and title in ("sir", "dame") and parts.given:
        return f"{title.title()} {_normalize_case(parts.given)}"
    has_given_name = len(f"{parts.given}{parts.middle}".replace(".", "")) > 1
    if title in _FORMAL_TITLES and parts.family and (prefers_title or not has_given_name):
        return f"{_normalize_case(parts.title)} {_normalize_case(parts.family)}"
    candidates = [parts.given, parts.middle.partition(" ")[0]] if parts.given else [parts.family]
    return next((_normalize_case(word) for word in candidates if len(word.rstrip(".")) > 1), None)


def _normalize_case(word: str) -> str:
    is_uniform_case = word.islower() or (word.isupper() and len(word) > 2 and "." not in word)
    return word.title() if is_uniform_case else word
