"""Matches search words regardless of case, accents and punctuation, as the app does."""

import re
from typing import Any

from sqlalchemy import ColumnElement, String, and_, case, func, literal, literal_column, true

_COMBINING_ACCENTS = "[\u0300-\u036f]"
# Characters that Unicode does not decompose into a base letter and an accent.
_CHARACTER_REPLACEMENTS = {"ø": "o", "đ": "d", "ð": "d", "ł": "l", "ı": "i", "ς": "σ", "’": "'"}
_LIGATURE_REPLACEMENTS = {"ß": "ss", "æ": "ae", "œ": "oe", "þ": "th"}
_DIGRAPHS = {"ä": "ae", "ö": "oe", "ü": "ue", "ø": "oe", "å": "aa"}
# Punctuation that people leave out: O'Brien, J.P., AT&T.
_OMITTED_CHARACTERS = "'\u2018\u2019\u02bc\u02bb`\u00b4.&"
_HYPHENS = "-\u2010\u2011\u2012\u2013\u2014\u2015"
_WORD_PATTERN = re.compile(rf"[^\s,{re.escape(_HYPHENS)}]+")


def fold_search_text(text: ColumnElement[str]) -> ColumnElement[str]:
    """Return the SQL expression for `text` without case and accents."""
    decomposed_text = func.normalize(text, literal_column("NFKD"))
    folded_text = func.translate(
        func.lower(func.regexp_replace(decomposed_text, _COMBINING_ACCENTS, "", "g")),
        "".join(_CHARACTER_REPLACEMENTS.keys()),
        "".join(_CHARACTER_REPLACEMENTS.values()),
    )
    for ligature, letters in _LIGATURE_REPLACEMENTS.items():
        folded_text = func.replace(folded_text, ligature, letters)
    return case((_is_ascii(text), func.lower(text)), else_=folded_text)


def build_search_filter(query: str, *columns: Any) -> ColumnElement[bool]:
    """Return the condition for rows that have each word of `query` in one of `columns`."""
    text = func.concat_ws(" ", *columns)
    searched_text = case(
        (_is_ascii(text), _build_ascii_search_text(text)),
        else_=_build_search_text(_append_digraph_spelling(text)),
    )
    words = (_build_search_text(literal(word, String)) for word in _WORD_PATTERN.findall(query))
    return and_(true(), *(func.strpos(searched_text, word) > 0 for word in words))


def _is_ascii(text: ColumnElement[str]) -> ColumnElement[bool]:
    return func.octet_length(text) == func.length(text)


def _build_search_text(text: ColumnElement[str]) -> ColumnElement[str]:
    return fold_search_text(func.translate(text, _OMITTED_CHARACTERS + _HYPHENS, ""))


def _build_ascii_search_text(text: ColumnElement[str]) -> ColumnElement[str]:
    """Equal to `_build_search_text` for ASCII, at a fraction of the cost of `translate`."""
    for character in filter(str.isascii, _OMITTED_CHARACTERS + _HYPHENS):
        text = func.replace(text, character, "")
    return func.lower(text)


def _append_digraph_spelling(text: ColumnElement[str]) -> ColumnElement[str]:
    """Turn "Müller" into "Müller Mueller", so that both spellings find it."""
    expanded_text = text
    for letter, digraph in _DIGRAPHS.items():
        for cased_letter in (letter, letter.upper()):
            expanded_text = func.replace(expanded_text, cased_letter, digraph)
    return func.concat_ws(" ", text, expanded_text)
