"""Matches search words whatever their case and accents, as the app's `foldSearchText` does."""

from typing import Any

from sqlalchemy import ColumnElement, String, and_, case, func, literal, literal_column, true

_COMBINING_ACCENTS = "[\u0300-\u036f]"
# Characters that Unicode does not decompose into a base letter and an accent.
_CHARACTER_REPLACEMENTS = {"ø": "o", "đ": "d", "ð": "d", "ł": "l", "ı": "i", "ς": "σ", "’": "'"}
_LIGATURE_REPLACEMENTS = {"ß": "ss", "æ": "ae", "œ": "oe", "þ": "th"}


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
    is_ascii = func.octet_length(text) == func.length(text)
    return case((is_ascii, func.lower(text)), else_=folded_text)


def build_search_filter(query: str, *columns: Any) -> ColumnElement[bool]:
    """Return the condition for rows that have each word of `query` in one of `columns`."""
    searched_text = fold_search_text(func.concat_ws(" ", *columns))
    words = (fold_search_text(literal(word, String)) for word in query.split())
    return and_(true(), *(func.strpos(searched_text, word) > 0 for word in words))
