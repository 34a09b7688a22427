"""Finds the header row and the data rows of a table."""

import re
import string
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, islice

from warmlist.contacts.normalization import normalize_email
from warmlist.core.errors import PayloadTooLargeError
from warmlist.imports.errors import ImportInputError, require_row_count_within_limit
from warmlist.imports.parsing.columns import IDENTITY_FIELDS, map_headers

MAX_COLUMN_COUNT = 2000
MAX_LINE_COUNT = 200_000
MAX_HEADER_SEARCH_ROW_COUNT = 30
# Titles have few cells, so the header of a wide table is among its first full rows.
MAX_HEADER_SEARCH_CELL_COUNT = 6000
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


@dataclass(slots=True, eq=False)
class DataRow:
    """Refers to its cells, because a packed table is too large to hold decoded."""

    row_number: int
    table: Sequence[Sequence[str]]

    def read_cells(self) -> Sequence[str]:
        return self.table[self.row_number - 1]


@dataclass(frozen=True)
class TableLayout:
    header_row_index: int | None
    headers: Sequence[str]
    data_rows: Sequence[DataRow]

    def iterate_cells(self) -> Iterator[Sequence[str]]:
        """Yield the cells of each data row. A pass decodes the table, so make none per column."""
        return map(DataRow.read_cells, self.data_rows)


def require_line_count_within_limit(line_count: int) -> None:
    """Refuse a table, before its layout is known, by its rows with the empty ones."""
    if line_count > MAX_LINE_COUNT:
        require_row_count_within_limit(line_count)


def find_table_layout(rows: Sequence[Sequence[str]]) -> TableLayout:
    """Split `rows` into header and data, leaving out titles, empty rows and footers."""
    filled_rows = (
        (DataRow(number, rows), cells)
        for number, cells in enumerate(rows, start=1)
        if _has_content(cells)
    )
    first_rows = list(islice(filled_rows, MAX_HEADER_SEARCH_ROW_COUNT))
    if not first_rows:
        raise ImportInputError("empty_file", "rows contains no text")
    if first_rows[0][1][0].strip().upper().startswith("BEGIN:VCARD"):
        raise ImportInputError("unexpected_vcard", "rows holds a vCard file, not a table")
    header_index = _find_header_index(list_header_candidates(cells for _, cells in first_rows))
    if header_index is None:
        widths = {row: len(cells) for row, cells in chain(first_rows, filled_rows)}
        layout = TableLayout(None, [""] * max(widths.values()), list(widths))
    else:
        header, headers = first_rows[header_index]
        body_rows = chain(first_rows[header_index + 1 :], filled_rows)
        data_rows = _remove_footer([row for row, cells in body_rows if cells != headers], headers)
        layout = TableLayout(header.row_number - 1, headers, data_rows)
    require_row_count_within_limit(len(layout.data_rows))
    if (cell_count := len(layout.headers) * len(layout.data_rows)) > MAX_CELL_COUNT:
        raise PayloadTooLargeError(
            f"rows must span at most {MAX_CELL_COUNT} cells, got {cell_count}",
            details={"limit": MAX_CELL_COUNT},
        )
    return layout


def list_header_candidates(rows: Iterable[Sequence[str]]) -> list[Sequence[str]]:
    candidates = []
    cell_count = 0
    for cells in islice(rows, MAX_HEADER_SEARCH_ROW_COUNT):
        candidates.append(cells)
        cell_count += len(cells) - cells.count("")
        if cell_count >= MAX_HEADER_SEARCH_CELL_COUNT:
            break
    return candidates


def _has_content(cells: Sequence[str]) -> bool:
    """Return False for an empty row and for a rule of dashes or other punctuation."""
    return _CONTENT_PATTERN.search("".join(cells)) is not None


def _find_header_index(rows: Sequence[Sequence[str]]) -> int | None:
    best_row = max(rows, key=_count_recognized_fields)
    if _count_recognized_fields(best_row) > 0:
        return rows.index(best_row)
    # With unknown headers, the header is the first row that is as full as the fullest one.
    fullest_row = max(rows, key=_count_filled_cells)
    return None if _has_email_or_phone(fullest_row) else rows.index(fullest_row)


def _count_recognized_fields(cells: Sequence[str]) -> int:
    fields = set(map_headers(cells).values())
    # A data row can hold one header word, such as the label "Mobile" beside a number.
    is_data_row = len(fields) == 1 and _has_email_or_phone(cells)
    return len(fields) if fields & IDENTITY_FIELDS and not is_data_row else 0


def _count_filled_cells(cells: Sequence[str]) -> int:
    return sum(1 for cell in cells if cell.strip())


def _has_email_or_phone(cells: Sequence[str]) -> bool:
    return any(_EMAIL_OR_PHONE_PATTERN.search(cell) for cell in cells)


def _remove_footer(rows: list[DataRow], headers: Sequence[str]) -> list[DataRow]:
    """Cut the trailing block of total and copyright lines that reports end with."""
    footer_index = len(rows)
    for index in range(len(rows) - 1, -1, -1):
        cells = rows[index].read_cells()
        if _is_footer_text(cells):
            footer_index = index
        elif _count_filled_cells(cells) > 1:
            break
        elif footer_index < len(rows) and (
            len(cells) < len(headers) or _is_report_name(rows, index)
        ):
            footer_index = index
    return rows[:footer_index]


def _is_report_name(rows: Sequence[DataRow], index: int) -> bool:
    """Detect Salesforce's line between an empty row and the copyright, even if it is padded."""
    follows_empty_row = index > 0 and rows[index].row_number > rows[index - 1].row_number + 1
    return follows_empty_row and rows[index + 1].read_cells()[0].lower().startswith("copyright")


def _is_footer_text(cells: Sequence[str]) -> bool:
    first_text, *other_texts = (cell.strip() for cell in cells if cell.strip())
    return (
        _FOOTER_PATTERN.match(first_text) is not None
        and normalize_email(first_text) is None
        and not any(character.isalpha() for text in other_texts for character in text)
        and not _has_email_or_phone(other_texts)
    )
