"""Writes the visible sheets of the .xlsx file on standard input as lines of JSON.

A line is a sheet's name or one of its rows. It is a process of its own, with a memory limit,
because the library holds a sheet whole and copies a shared string into each cell that uses it.
It imports nothing of the server, so that it starts quickly.
"""

import json
import resource
import sys
from collections.abc import Iterator
from contextlib import suppress
from datetime import datetime

from python_calamine import CalamineError, CalamineWorkbook, SheetTypeEnum, SheetVisibleEnum

EXIT_CODE_UNREADABLE = 65


def write_sheets(max_memory_bytes: int, max_output_bytes: int) -> None:
    _set_limit(resource.RLIMIT_CORE, 0)
    _set_limit(resource.RLIMIT_DATA, max_memory_bytes)
    _set_limit(resource.RLIMIT_FSIZE, max_output_bytes)
    try:
        with CalamineWorkbook.from_filelike(sys.stdin.buffer) as workbook:
            for entry in workbook.sheets_metadata:
                if (entry.typ, entry.visible) == (
                    SheetTypeEnum.WorkSheet,
                    SheetVisibleEnum.Visible,
                ):
                    for value in _read_sheet(workbook, entry.name):
                        line = json.dumps(value, ensure_ascii=False, separators=(",", ":"))
                        sys.stdout.buffer.write(f"{line}\n".encode())
    except (CalamineError, RuntimeError):
        sys.exit(EXIT_CODE_UNREADABLE)


def _read_sheet(workbook: CalamineWorkbook, name: str) -> Iterator[str | list[str]]:
    """The empty rows and columns before the data stay, so that numbers match the spreadsheet's."""
    sheet = workbook.get_sheet_by_name(name, load_merged_cells=False)
    if sheet.start is None:
        return
    yield name
    empty_cells = [""] * sheet.start[1]
    for row in sheet.iter_rows():
        yield empty_cells + [cell if type(cell) is str else _format_cell(cell) for cell in row]


def _format_cell(value: object) -> str:
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return value.isoformat(" ", "minutes") if isinstance(value, datetime) else str(value)


def _set_limit(name: int, value: int) -> None:
    # macOS refuses some limits.
    with suppress(ValueError):
        resource.setrlimit(name, (value, value))


if __name__ == "__main__":
    write_sheets(*map(int, sys.argv[1:]))
