"""Finds the header row and the data rows of a table."""

import re
import string
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

from warmlist.contacts.normalization import normalize_email
from warmlist.core.errors import PayloadTooLargeError
from warmlist.imports.errors import ImportInputError, require_row_count_within_limit
from warmlist.imports.parsing.columns import IDENTITY_FIELDS, map_headers

MAX_COLUMN_COUNT = 2000
MAX_HEADER_SEARCH_ROW_COUNT = 30
# More than 50 MB can hold. Only short rows under a wide header reach it, and they cost as much.
MAX_CELL_COUNT = 20_000_000

_FOOTER_PATTERN = re.compile(
    r"(?:(?:grand |sub)?totals?|sum|count)[\W\d]*(?:(?:rows|records|contacts)[\W\d]*)?$|"
    r"(?:mon|tues|wednes|thurs|fri|satur|sun)day, .*\d{4}|"
    r"copyright\b|©|confidential\b|end of\b|# |"
    r"(?:generated|exported|printed|created)\b|(?:notes?|source):|page \d|\(?\d+ (?:rows|records)",
    re.IGNORECASE,
)
_CONTENT_PATTERN = re.compile(rf"[^\s{re.escape(string.punctuation)}]")
_EMAIL_OR_PHONE_PATTERN = re.compile(r"\w@\w|\d{3}[ .)-]*\d{4}")


class DataRow(NamedTuple):
    row_number: int
    cells: Sequence[str]


@dataclass(frozen=True)
class TableLayout:
    header_row_index: int | None
    headers: Sequence[str]
    data_rows: Sequence[DataRow]


def find_table_layout(rows: Sequence[Sequence[str]]) -> TableLayout:
    """Split `rows` into header and data, leaving out titles, empty rows and footers."""
    filled_rows = [DataRow(index + 1, row) for index, row in enumerate(rows) if _has_content(row)]
    if not filled_rows:
        raise ImportInputError("empty_file", "rows contains no text")
    if filled_rows[0].cells[0].strip().upper().startswith("BEGIN:VCARD"):
        raise ImportInputError("unexpected_vcard", "rows holds a vCard file, not a table")
    header = _find_header_row(filled_rows[:MAX_HEADER_SEARCH_ROW_COUNT])
    if header is None:
        column_count = max(len(row.cells) for row in filled_rows)
        layout = TableLayout(None, [""] * column_count, filled_rows)
    else:
        body_rows = filled_rows[filled_rows.index(header) + 1 :]
        data_rows = _remove_footer([row for row in body_rows if row.cells != header.cells], header)
        layout = TableLayout(header.row_number - 1, header.cells, data_rows)
    require_row_count_within_limit(len(layout.data_rows))
    if (cell_count := len(layout.headers) * len(layout.data_rows)) > MAX_CELL_COUNT:
        raise PayloadTooLargeError(
            f"rows must span at most {MAX_CELL_COUNT} cells, got {cell_count}",
            details={"limit": MAX_CELL_COUNT},
        )
    return layout


def _has_content(cells: Sequence[str]) -> bool:
    """Return False for an empty row and for a rule of dashes or other punctuation."""
    return _CONTENT_PATTERN.search("".join(cells)) is not None


def _find_header_row(rows: Sequence[DataRow]) -> DataRow | None:
    best_row = max(rows, key=_count_recognized_fields)
    if _count_recognized_fields(best_row) > 0:
        return best_row
    # With unknown headers, the header is the first row that is as full as the fullest one.
    fullest_row = max(rows, key=_count_filled_cells)
    return None if _has_email_or_phone(fullest_row.cells) else fullest_row


def _count_recognized_fields(row: DataRow) -> int:
    fields = set(map_headers(row.cells).values())
    # A data row can hold one header word, such as the label "Mobile" beside a number.
    is_data_row = len(fields) == 1 and _has_email_or_phone(row.cells)
    return len(fields) if fields & IDENTITY_FIELDS and not is_data_row else 0


def _count_filled_cells(row: DataRow) -> int:
    return sum(1 for cell in row.cells if cell.strip())


def _has_email_or_phone(cells: Sequence[str]) -> bool:
    return any(_EMAIL_OR_PHONE_PATTERN.search(cell) for cell in cells)


def _remove_footer(rows: list[DataRow], header: DataRow) -> list[DataRow]:
    """Cut the trailing block of total and copyright lines that reports end with."""
    footer_index = len(rows)
    for index in range(len(rows) - 1, -1, -1):
        row = rows[index]
        if _is_footer_text(row):
            footer_index = index
        elif _count_filled_cells(row) > 1:
            break
        elif footer_index < len(rows) and (
            len(row.cells) < len(header.cells) or _is_report_name(rows, index)
        ):
            footer_index = index
    return rows[:footer_index]


def _is_report_name(rows: Sequence[DataRow], index: int) -> bool:
    """Detect Salesforce's line between an empty row and the copyright, even if it is padded."""
    follows_empty_row = index > 0 and rows[index].row_number > rows[index - 1].row_number + 1
    return follows_empty_row and rows[index + 1].cells[0].lower().startswith("copyright")


def _is_footer_text(row: DataRow) -> bool:
    first_text, *other_texts = (cell.strip() for cell in row.cells if cell.strip())
    return (
        _FOOTER_PATTERN.match(first_text) is not None
        and normalize_email(first_text) is None
        and not any(character.isalpha() for text in other_texts for character in text)
        and not _has_email_or_phone(other_texts)
    )
