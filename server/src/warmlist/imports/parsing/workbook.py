"""Reads one sheet of an .xlsx workbook as the rows that a CSV export of it would have."""

import re
import zlib
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import islice
from typing import IO
from zipfile import BadZipFile, ZipFile

from pydantic_core import to_json
from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from warmlist.core.packed_lists import PackedList
from warmlist.imports.errors import ImportInputError
from warmlist.imports.parsing.columns import IDENTITY_FIELDS, map_headers
from warmlist.imports.parsing.table_layout import (
    MAX_COLUMN_COUNT,
    MAX_HEADER_SEARCH_ROW_COUNT,
    require_line_count_within_limit,
)

MAX_UNPACKED_BYTE_COUNT = 200 * 1024 * 1024
MAX_WORKBOOK_CELL_COUNT = 5_000_000
MAX_TEXT_BYTE_COUNT = 100 * 1024 * 1024

_SCAN_CHUNK_BYTE_COUNT = 1024 * 1024
# The start tag of a cell that has content. A cell with only a style closes its own tag.
_FILLED_CELL_PATTERN = re.compile(rb' r="([A-Z]{1,3})(\d{1,7})"[^>/]{0,200}>')


@dataclass(frozen=True)
class Sheet:
    name: str
    rows: Sequence[list[str]]
    # Every visible sheet of the workbook that has cells, this one included.
    sheet_names: list[str]


def read_sheet(file: IO[bytes], sheet_name: str | None) -> Sheet:
    """Without `sheet_name`, read the sheet whose header names the most contact fields."""
    try:
        _require_size_within_limits(file)
        file.seek(0)
        with CalamineWorkbook.from_filelike(file) as workbook:
            return _read_workbook(workbook, sheet_name)
    except (BadZipFile, CalamineError, zlib.error, EOFError, RuntimeError) as error:
        raise ImportInputError("not_workbook", f"file is no readable workbook: {error}") from None


def _read_workbook(workbook: CalamineWorkbook, requested_name: str | None) -> Sheet:
    sheets = {
        entry.name: sheet
        for entry in workbook.sheets_metadata
        if (entry.typ, entry.visible) == (SheetTypeEnum.WorkSheet, SheetVisibleEnum.Visible)
        and (sheet := workbook.get_sheet_by_name(entry.name, load_merged_cells=False)).height > 0
    }
    if not sheets:
        raise ImportInputError("empty_file", "file has no visible sheet with cells")

    name = requested_name or max(sheets, key=lambda name: _count_contact_fields(sheets[name]))
    if name not in sheets:
        raise ImportInputError("unknown_sheet", f"sheetName must be one of {list(sheets)}")
    return Sheet(name, _pack_rows(sheets[name]), list(sheets))


def _read_rows(sheet: CalamineSheet) -> Iterator[list[str]]:
    """The empty rows and columns before the data stay, so that numbers match the spreadsheet's."""
    _, column_index = sheet.start or (0, 0)
    for row in sheet.iter_rows():
        yield [""] * column_index + [_format_cell(value) for value in row]


def _pack_rows(sheet: CalamineSheet) -> PackedList[list[str]]:
    rows = PackedList[list[str]](list)
    byte_count = 0
    for cells in _read_rows(sheet):
        row_json = to_json(cells)
        rows.append_json(row_json)
        byte_count += len(row_json)
        require_line_count_within_limit(len(rows))
        # Many cells can share one long string.
        if byte_count > MAX_TEXT_BYTE_COUNT:
            message = f"a sheet must hold at most {MAX_TEXT_BYTE_COUNT} bytes of text"
            raise ImportInputError("workbook_too_large", message, limit=MAX_TEXT_BYTE_COUNT)
    return rows


def _count_contact_fields(sheet: CalamineSheet) -> int:
    rows = islice(_read_rows(sheet), MAX_HEADER_SEARCH_ROW_COUNT)
    field_sets = (set(map_headers(row).values()) for row in rows)
    return max((len(fields) for fields in field_sets if fields & IDENTITY_FIELDS), default=0)


def _format_cell(value: object) -> str:
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return value.isoformat(" ", "minutes") if isinstance(value, datetime) else str(value)


def _require_size_within_limits(file: IO[bytes]) -> None:
    """Check before parsing: the library allocates every cell from A1 to the farthest value."""
    with ZipFile(file) as archive:
        entries = [entry for entry in archive.infolist() if entry.filename.endswith(".xml")]
        if not any(entry.filename.startswith("xl/workbook") for entry in entries):
            raise BadZipFile("the archive has no xl/workbook.xml")
        if (byte_count := sum(entry.file_size for entry in entries)) > MAX_UNPACKED_BYTE_COUNT:
            raise ImportInputError(
                "workbook_too_large",
                f"file must unpack to at most {MAX_UNPACKED_BYTE_COUNT} bytes, got {byte_count}",
                limit=MAX_UNPACKED_BYTE_COUNT,
            )
        remaining_cell_count = MAX_WORKBOOK_CELL_COUNT
        for entry in entries:
            if "worksheets/" in entry.filename:
                with archive.open(entry) as sheet_xml:
                    remaining_cell_count -= _measure_sheet(sheet_xml, remaining_cell_count)


def _measure_sheet(sheet_xml: IO[bytes], max_cell_count: int) -> int:
    """Return the cell count of the sheet's range. Raise as soon as it passes `max_cell_count`."""
    row_count = column_count = 0
    while chunk := sheet_xml.read(_SCAN_CHUNK_BYTE_COUNT):
        if references := _FILLED_CELL_PATTERN.findall(chunk):
            column_names = {column_name for column_name, _ in references}
            column_count = max(column_count, *map(_parse_column_number, column_names))
            row_count = max(row_count, int(references[-1][1]))
        if column_count > MAX_COLUMN_COUNT or row_count * column_count > max_cell_count:
            raise ImportInputError(
                "workbook_too_large",
                f"file must span at most {MAX_WORKBOOK_CELL_COUNT} cells and {MAX_COLUMN_COUNT} "
                f"columns, got a sheet of {row_count} rows and {column_count} columns",
                limit=MAX_WORKBOOK_CELL_COUNT,
            )
    return row_count * column_count


def _parse_column_number(column_name: bytes) -> int:
    number = 0
    for letter in column_name:
        number = number * 26 + letter - ord("A") + 1
    return number
