"""Splits titles and company names into tokens, and compares tokens up to a misspelling."""

import re
import unicodedata
from collections.abc import Sequence

from rapidfuzz.distance import OSA

# Shorter words are often one edit from an unrelated word: writer and waiter, Stripe and Strike.
MIN_MISSPELLING_LENGTH = 7

_DROPPED_PUNCTUATION = re.compile(r"[.'\u2019]")
_ABBREVIATION_PERIOD = re.compile(r"(?<=\w\w)\.(?=\w\w)")
_TOKEN = re.compile(r"[^\W_]+")


def split_tokens(text: str) -> list[str]:
    """Return the words of `text` without case, accents, symbols or punctuation."""
    decomposed = unicodedata.normalize("NFKD", re.sub("[™®©]", "", text)).casefold()
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    separated = _ABBREVIATION_PERIOD.sub(" ", unaccented)
    return _TOKEN.findall(_DROPPED_PUNCTUATION.sub("", separated))


def is_same_token(first: str, second: str) -> bool:
    if first.removesuffix("s") == second.removesuffix("s"):
        return True
    if sorted(first) == sorted(second) and len(first) >= MIN_MISSPELLING_LENGTH - 2:
        return OSA.distance(first, second) == 1
    is_long = max(len(first), len(second)) >= MIN_MISSPELLING_LENGTH
    is_alphabetic = first.isalpha() and second.isalpha()
    return is_long and is_alphabetic and first[0] == second[0] and OSA.distance(first, second) == 1


def has_same_tokens(first: Sequence[str], second: Sequence[str]) -> bool:
    """Compare two token lists, ignoring order, word breaks and misspellings."""
    if "".join(first) == "".join(second):
        return True
    return contains_tokens(first, second) and contains_tokens(second, first)


def contains_tokens(tokens: Sequence[str], expected_tokens: Sequence[str]) -> bool:
    return all(
        any(is_same_token(token, expected) for token in tokens) for expected in expected_tokens
    )
