"""Reads one sheet of an .xlsx workbook as the rows that a CSV export of it would have."""

import json
import os
import re
import subprocess
import sys
import zlib
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from tempfile import TemporaryFile
from typing import IO
from zipfile import BadZipFile, ZipFile

import structlog

from warmlist.core.packed_lists import PackedList
from warmlist.imports.errors import ImportInputError
from warmlist.imports.parsing import workbook_process
from warmlist.imports.parsing.columns import IDENTITY_FIELDS, map_headers
from warmlist.imports.parsing.table_layout import (
    MAX_COLUMN_COUNT,
    list_header_candidates,
    require_line_count_within_limit,
)

MAX_UNPACKED_BYTE_COUNT = 200 * 1024 * 1024
MAX_WORKBOOK_CELL_COUNT = 3_000_000
MAX_TEXT_BYTE_COUNT = 100 * 1024 * 1024
# Reserved memory counts too. The largest workbook uses less than half.
MAX_MEMORY_BYTE_COUNT = 700 * 1024 * 1024
# Bounds how long other users wait for a parser. The largest workbook takes a tenth of it.
TIMEOUT_SECONDS = 45
MAX_COMPARED_SHEET_COUNT = 30

_SCAN_CHUNK_BYTE_COUNT = 1024 * 1024
# The start tag of a cell that has content. A cell with only a style closes its own tag.
_FILLED_CELL_PATTERN = re.compile(rb' r="([A-Z]{1,3})(\d{1,7})"[^>/]{0,200}>')

logger = structlog.get_logger(__name__)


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
    except (BadZipFile, zlib.error, EOFError, RuntimeError) as error:
        raise ImportInputError("not_workbook", f"file is no readable workbook: {error}") from None
    with TemporaryFile() as output:
        _convert_workbook(file, output)
        sheets = _read_sheets(output)
    if not sheets:
        raise ImportInputError("empty_file", "file has no visible sheet with cells")
    first_names = list(sheets)[:MAX_COMPARED_SHEET_COUNT]
    name = sheet_name or max(first_names, key=lambda name: _count_contact_fields(sheets[name]))
    if name not in sheets:
        raise ImportInputError("unknown_sheet", f"sheetName must be one of {list(sheets)}")
    require_line_count_within_limit(len(sheets[name]))
    return Sheet(name, sheets[name], list(sheets))


def _convert_workbook(file: IO[bytes], output: IO[bytes]) -> None:
    limits = (str(MAX_MEMORY_BYTE_COUNT), str(MAX_TEXT_BYTE_COUNT))
    command = [sys.executable, "-P", workbook_process.__file__, *limits]
    # A buffered `seek` may leave the descriptor, which the process reads, where it was.
    os.lseek(file.fileno(), 0, os.SEEK_SET)
    try:
        exit_code = subprocess.call(  # noqa: S603 - the arguments are constants
            command, stdin=file, stdout=output, stderr=subprocess.DEVNULL, timeout=TIMEOUT_SECONDS
        )
    except subprocess.TimeoutExpired:
        exit_code = None
    if exit_code == workbook_process.EXIT_CODE_UNREADABLE:
        raise ImportInputError("not_workbook", "file is no readable workbook")
    if exit_code != 0:
        logger.warning("workbook_process_failed", exit_code=exit_code)
        raise ImportInputError(
            "workbook_too_large",
            f"file must give at most {MAX_TEXT_BYTE_COUNT} bytes of text, within "
            f"{MAX_MEMORY_BYTE_COUNT} bytes of memory and {TIMEOUT_SECONDS} s",
            limit=MAX_TEXT_BYTE_COUNT,
        )
    output.seek(0)


def _read_sheets(lines: Iterable[bytes]) -> dict[str, PackedList[list[str]]]:
    sheets = {}
    for line in lines:
        if line.startswith(b'"'):
            rows = sheets[json.loads(line)] = PackedList[list[str]]()
        else:
            rows.append_json(line.rstrip())
    return sheets


def _count_contact_fields(rows: Sequence[list[str]]) -> int:
    field_sets = (set(map_headers(row).values()) for row in list_header_candidates(rows))
    return max((len(fields) for fields in field_sets if fields & IDENTITY_FIELDS), default=0)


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
