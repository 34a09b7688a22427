"""Reads cell values, undoing what spreadsheets do to them."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass

from warmlist.imports.parsing.columns import build_header_key
from warmlist.imports.parsing.emails_and_phones import is_fax_label, is_mobile_label, split_values

# The lowest rank gives the primary email or phone. Equal ranks keep the order of the columns.
_STARRED_RANK = 0
_MOBILE_RANK = 2
_DEFAULT_RANK = 3
_RANK_BY_HEADER_WORD = {
    **dict.fromkeys(("primary", "preferred"), 1),
    **dict.fromkeys(("secondary", "alternat", "additional", "company", "corporate", "firma"), 4),
}

# Formula errors, and what people, HubSpot and Salesforce put in a cell that has no value.
_PLACEHOLDERS = frozenset(
    {"#n/a", "#name?", "#ref!", "#value!", "#div/0!", "#num!", "#error!"}
    | {"-", "--", "\u2013", "\u2014", ".", "?", "n/a", "(no value)", "[not provided]"}
)
# What databases and scripts write for a missing value. The case tells them from "Null" and "Nan".
_NULL_LITERALS = frozenset({"NULL", "null", "None", "NaN", "nan", "undefined", "\\N"})
_TEXT_PREFIX_PATTERN = re.compile(r"'+[=+\-@]|'+\d+$")
_TEXT_FORMULA_PATTERN = re.compile(r'="(.*)"')


def read_cell(cells: Sequence[str], index: int) -> str:
    """Return the trimmed cell without a spreadsheet's "keep as text" marker."""
    text = cells[index].strip() if index < len(cells) else ""
    if not text.startswith(("'", "=")):
        return text
    if _TEXT_PREFIX_PATTERN.match(text):
        return text[1:]
    match = _TEXT_FORMULA_PATTERN.fullmatch(text)
    return match[1] if match else text


def is_placeholder(text: str) -> bool:
    return text in _NULL_LITERALS or text.lower() in _PLACEHOLDERS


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
    default_rank = _MOBILE_RANK if is_mobile_label(key) else _DEFAULT_RANK
    rank = next((rank for word, rank in _RANK_BY_HEADER_WORD.items() if word in key), default_rank)
    return ValueColumn(index, label_index, rank)


def read_ranked_values(
    cells: Sequence[str], columns: Sequence[ValueColumn], report_unused: Callable[[str], None]
) -> list[str]:
    """Return the values of `columns`, starred, primary and mobile ones first, without faxes."""
    ranked_values: list[tuple[int, str]] = []
    for column in columns:
        text = read_cell(cells, column.index)
        if not text:
            continue
        label = "" if column.label_index is None else read_cell(cells, column.label_index)
        if is_fax_label(label):
            report_unused("Fax")
            continue
        rank = min(column.rank, _rank_label(label)) if label else column.rank
        ranked_values.extend((rank, value) for value in split_values(text))
    ranked_values.sort(key=lambda ranked_value: ranked_value[0])
    return [value for _, value in ranked_values]


def _rank_label(label: str) -> int:
    if label.startswith("*"):
        return _STARRED_RANK
    return _MOBILE_RANK if is_mobile_label(label) else _DEFAULT_RANK
