"""Holds the rows of a large import on disk, a page at a time."""

import pickle
import weakref
from bisect import bisect_right
from collections.abc import Callable, Iterator
from dataclasses import dataclass, field, fields
from functools import cached_property
from operator import attrgetter
from os import SEEK_END
from tempfile import TemporaryFile
from typing import IO, NamedTuple

from warmlist.imports.rows import ImportRow, IssueReport

MAX_PAGE_ROW_COUNT = 2000
MAX_PAGE_ABOUT_LENGTH = 1_000_000

# A tuple is pickled several times faster than a dataclass.
_get_row_values = attrgetter(*(item.name for item in fields(ImportRow)))


class _StoredPage(NamedTuple):
    first_row_index: int
    file_offset: int


class RowList:
    """A stored row is read as a copy, so change rows only through `update_rows`."""

    def __init__(self) -> None:
        self._stored_pages: list[_StoredPage] = []
        self._stored_row_count = 0
        self._last_page: list[ImportRow] = []
        self._last_page_about_length = 0

    def append(self, row: ImportRow) -> None:
        if (
            len(self._last_page) >= MAX_PAGE_ROW_COUNT
            or self._last_page_about_length >= MAX_PAGE_ABOUT_LENGTH
        ):
            self._stored_pages.append(self._write_page(self._stored_row_count, self._last_page))
            self._stored_row_count += len(self._last_page)
            self._last_page, self._last_page_about_length = [], 0
        self._last_page.append(row)
        self._last_page_about_length += len(row.about or "")

    def update_rows(self, update_row: Callable[[ImportRow], None]) -> None:
        for page_index, page in enumerate(self._stored_pages):
            rows = self._read_page(page)
            for row in rows:
                update_row(row)
            self._stored_pages[page_index] = self._write_page(page.first_row_index, rows)
        for row in self._last_page:
            update_row(row)

    def read_page_from(self, row_index: int) -> list[ImportRow]:
        """Return the rows from `row_index` to the end of its page, and none past the last row."""
        if row_index >= self._stored_row_count:
            return self._last_page[row_index - self._stored_row_count :]
        page_count = bisect_right(self._stored_pages, row_index, key=attrgetter("first_row_index"))
        page = self._stored_pages[page_count - 1]
        return self._read_page(page)[row_index - page.first_row_index :]

    def __len__(self) -> int:
        return self._stored_row_count + len(self._last_page)

    def __getitem__(self, row_index: int) -> ImportRow:
        return self.read_page_from(range(len(self))[row_index])[0]

    def __iter__(self) -> Iterator[ImportRow]:
        for page in self._stored_pages:
            yield from self._read_page(page)
        yield from self._last_page

    @cached_property
    def _file(self) -> IO[bytes]:
        file = TemporaryFile()  # noqa: SIM115 - it lives as long as the list
        weakref.finalize(self, file.close)
        return file

    def _write_page(self, first_row_index: int, rows: list[ImportRow]) -> _StoredPage:
        file_offset = self._file.seek(0, SEEK_END)
        pickle.dump(list(map(_get_row_values, rows)), self._file)
        return _StoredPage(first_row_index, file_offset)

    def _read_page(self, page: _StoredPage) -> list[ImportRow]:
        self._file.seek(page.file_offset)
        rows_values = pickle.load(self._file)  # noqa: S301 - this process wrote the unnamed file
        return [ImportRow(*values) for values in rows_values]


@dataclass
class ParsedImport:
    rows: RowList = field(default_factory=RowList)
    report: IssueReport = field(default_factory=IssueReport)
