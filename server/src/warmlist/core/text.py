"""Text cleaning shared by every source."""

import re
import unicodedata

# Zero-width joiners stay, because Persian and Indic names and emoji need them.
_INVISIBLE_CHARACTER_PATTERN = re.compile(
    "[\x00-\x08\x0e-\x1b\x7f-\x84\x86-\x9f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069"
    "\ufeff\ud800-\udfff]"
)
_DIACRITIC_PATTERN = re.compile("[\u0300-\u036f]")
_WORD_PATTERN = re.compile(r"[^\s!-/:-@\[-`{-~\u2010-\u2027]+")


def clean_text(value: str) -> str:
    """Return `value` on one line, in NFC, without control and direction characters."""
    if not (value.isascii() and value.isprintable()):
        value = _remove_invisible_characters(value)
    return " ".join(value.split())


def clean_multiline_text(value: str) -> str:
    """Clean `value` like `clean_text`, but keep its lines and their spacing."""
    return "\n".join(_remove_invisible_characters(value).splitlines()).strip()


def split_folded_words(value: str) -> list[str]:
    """Return the words of `value` without case, diacritics and punctuation."""
    if not value.isascii():
        value = _DIACRITIC_PATTERN.sub("", unicodedata.normalize("NFKD", clean_text(value)))
    return _WORD_PATTERN.findall(value.casefold())


def fold_text(value: str) -> str:
    return " ".join(split_folded_words(value))


def _remove_invisible_characters(value: str) -> str:
    return unicodedata.normalize("NFC", _INVISIBLE_CHARACTER_PATTERN.sub("", value))
