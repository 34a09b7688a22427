"""Reads cell values, undoing what spreadsheets do to them."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from warmlist.imports.parsing.columns import build_header_key
from warmlist.imports.parsing.emails_and_phones import split_values

# The lowest rank gives the primary email or phone. Equal ranks keep the order of the columns.
_STARRED_RANK = 0
_DEFAULT_RANK = 2
_RANK_BY_HEADER_WORD = {
    **dict.fromkeys(("primary", "preferred"), 1),
    **dict.fromkeys(("secondary", "alternat", "additional", "company", "firma"), 3),
}

# Formula errors, and what people, HubSpot and Salesforce put in a cell that has no value.
_PLACEHOLDERS = frozenset(
    {"#n/a", "#name?", "#ref!", "#value!", "#div/0!", "#num!", "#error!"}
    | {"-", "--", ".", "?", "n/a", "(no value)", "[not provided]"}
)
_TEXT_PREFIX_PATTERN = re.compile(r"'+[=+\-@]|'\d+$")
_TEXT_FORMULA_PATTERN = re.compile(r'="(.*)"')


def read_cell(cells: Sequence[str], index: int) -> str:
    """Return the trimmed cell without a spreadsheet's "keep as text" marker."""
    text = cells[index].strip() if index < len(cells) else ""
    if text.startswith("'") and _TEXT_PREFIX_PATTERN.match(text):
        return text[1:]
    if text.startswith("=") and (match := _TEXT_FORMULA_PATTERN.fullmatch(text)):
        return match[1]
    return text


def is_placeholder(text: str) -> bool:
    return text.lower() in _PLACEHOLDERS


def split_list(text: str, separators: Sequence[str]) -> list[str]:
    """Split at the first of `separators` that occurs in `text`."""
    separator = next((separator for separator in separators if separator in text), None)
    return text.split(separator) if separator else [text]


@dataclass(frozen=True)
class ValueColumn:
    """An email or phone column, with the "Label" or "Type" column that Google puts before it."""

    index: int
    label_index: int | None
    rank: int


def build_value_column(headers: Sequence[str], index: int) -> ValueColumn:
    key = build_header_key(headers[index])
    label_keys = {key.removesuffix("value") + suffix for suffix in ("label", "type")}
    neighbors = [i for i in (index - 1, index + 1) if 0 <= i < len(headers)]
    label_index = next((i for i in neighbors if build_header_key(headers[i]) in label_keys), None)
    rank = next((rank for word, rank in _RANK_BY_HEADER_WORD.items() if word in key), _DEFAULT_RANK)
    return ValueColumn(index, label_index, rank)


def read_ranked_values(cells: Sequence[str], columns: Sequence[ValueColumn]) -> list[str]:
    """Return the values of `columns`, starred and primary ones first, without fax numbers."""
    ranked_values: list[tuple[int, str]] = []
    for column in columns:
        text = read_cell(cells, column.index)
        if not text:
            continue
        label = "" if column.label_index is None else read_cell(cells, column.label_index)
        if "fax" in label.lower():
            continue
        rank = _STARRED_RANK if label.startswith("*") else column.rank
        ranked_values.extend((rank, value) for value in split_values(text))
    ranked_values.sort(key=lambda ranked_value: ranked_value[0])
    return [value for _, value in ranked_values]
