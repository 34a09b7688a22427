"""The CSV dialect of the exports, which a spreadsheet reads as UTF-8 and shows as text."""

import csv
import re
from collections.abc import Mapping, Sequence
from typing import TextIO

# Excel reads a CSV file as UTF-8 only when it starts with one.
BYTE_ORDER_MARK = "\ufeff"

# An import drops an apostrophe before digits, so a typed one gets a second.
_ESCAPED_CELL_PATTERN = re.compile(r"\s*'*[=+\-@]|[\t\r]|'+\d+$")


def create_csv_writer(output: TextIO, headers: Sequence[str]) -> "csv.DictWriter[str]":
    """Write the header row, and return the writer of the other rows."""
    output.write(BYTE_ORDER_MARK)
    writer = csv.DictWriter(output, headers, quoting=csv.QUOTE_ALL, extrasaction="ignore")
    writer.writeheader()
    return writer


def escape_cells(texts: Mapping[str, str | None]) -> dict[str, str]:
    """Put an apostrophe before text that a spreadsheet would run as a formula."""
    return {
        header: f"'{text}" if _ESCAPED_CELL_PATTERN.match(text) else text
        for header, text in texts.items()
        if text
    }
