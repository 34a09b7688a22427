"""Turns the rows of a network or CRM export into import rows."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from warmlist.core.text import fold_text
from warmlist.imports.parsing import dates
from warmlist.imports.parsing.columns import (
    DATE_FIELDS,
    WARMLIST_ID_HEADER_KEY,
    ColumnMapping,
    ContactField,
    build_header_key,
)
from warmlist.imports.parsing.dates import DateOrder
from warmlist.imports.parsing.emails_and_phones import LIST_SEPARATOR, restore_digits
from warmlist.imports.parsing.normalize_rows import RowCollector
from warmlist.imports.parsing.schedule import parse_cadence_days, parse_tier
from warmlist.imports.parsing.table_cells import (
    build_value_column,
    is_placeholder,
    read_cell,
    read_ranked_values,
    split_list,
)
from warmlist.imports.parsing.table_layout import TableLayout
from warmlist.imports.rows import ImportRow, ImportTouch, ParsedImport, RawContact

_NAME_PART_FIELDS = (ContactField.FIRST_NAME, ContactField.MIDDLE_NAME, ContactField.LAST_NAME)
# An id with no digit is a placeholder, and one in scientific notation has lost digits.
_USABLE_ID_PATTERN = re.compile(r"(?=.*[1-9])[\w:-]+")


@dataclass(frozen=True)
class TableOptions:
    is_network_export: bool
    phone_region: str
    today: date
    date_order: DateOrder | None = None


class NetworkRowCollector(RowCollector):
    def derive_external_id(self, row: ImportRow) -> str:
        if row.profile_url:
            return row.profile_url.lower()
        if row.connected_on:
            return f"{fold_text(row.name)}|{row.connected_on}"
        return super().derive_external_id(row)


def parse_table(layout: TableLayout, mapping: ColumnMapping, options: TableOptions) -> ParsedImport:
    collector_class = NetworkRowCollector if options.is_network_export else RowCollector
    collector = collector_class(options.phone_region)
    reader = _RowReader(layout, mapping, options, collector)
    for collector.row_number, cells in layout.data_rows:
        collector.add_contact(reader.read_contact(cells))
    return collector.parsed_import


def collect_column_values(layout: TableLayout, index: int) -> set[str]:
    return {read_cell(row.cells, index) for row in layout.data_rows}


def _choose_date_orders(
    layout: TableLayout, mapping: ColumnMapping, requested_order: DateOrder | None
) -> dict[ContactField, DateOrder | None]:
    """Prefer a column's own evidence, then `requested_order`, then the other date columns."""
    proven_orders = {
        field: dates.detect_date_order(collect_column_values(layout, index))
        for index, field in mapping.items()
        if field in DATE_FIELDS
    }
    distinct_orders = set(proven_orders.values()) - {None}
    file_order = distinct_orders.pop() if len(distinct_orders) == 1 else None
    return {field: order or requested_order or file_order for field, order in proven_orders.items()}


def _build_name(texts: dict[ContactField, str]) -> str:
    """Prefer a first and a last name to a name column, which can read "Lee, Ann"."""
    has_both_parts = ContactField.FIRST_NAME in texts and ContactField.LAST_NAME in texts
    if ContactField.NAME in texts and not has_both_parts:
        return texts[ContactField.NAME]
    return " ".join([texts.get(field, "") for field in _NAME_PART_FIELDS])


class _RowReader:
    def __init__(
        self,
        layout: TableLayout,
        mapping: ColumnMapping,
        options: TableOptions,
        collector: RowCollector,
    ) -> None:
        self._collector = collector
        self._today = options.today
        self._indexes: defaultdict[ContactField, list[int]] = defaultdict(list)
        for index, field in sorted(mapping.items()):
            self._indexes[field].append(index)
        self._email_columns, self._phone_columns = (
            [build_value_column(layout.headers, index) for index in self._indexes[field]]
            for field in (ContactField.EMAIL, ContactField.PHONE)
        )
        self._text_columns: list[tuple[int, ContactField]] = [
            (index, field)
            for index, field in sorted(mapping.items(), reverse=True)
            if field not in (ContactField.EMAIL, ContactField.PHONE)
        ]
        self._date_orders = _choose_date_orders(layout, mapping, options.date_order)
        id_indexes = self._indexes[ContactField.EXTERNAL_ID]
        self._id_namespace = build_header_key(layout.headers[id_indexes[0]]) if id_indexes else ""
        self._is_own_export = self._id_namespace == WARMLIST_ID_HEADER_KEY
        self._tag_separators = [LIST_SEPARATOR, *([] if self._is_own_export else ";,")]

    def read_contact(self, cells: Sequence[str]) -> RawContact:
        texts = {
            field: text
            for index, field in self._text_columns
            if (text := self._read_text(cells, index))
        }
        last_contacted = self._read_date(texts, ContactField.LAST_CONTACTED)
        return RawContact(
            name=_build_name(texts),
            emails=read_ranked_values(cells, self._email_columns),
            phones=read_ranked_values(cells, self._phone_columns),
            company=texts.get(ContactField.COMPANY, ""),
            title=texts.get(ContactField.TITLE, ""),
            profile_url=texts.get(ContactField.PROFILE_URL, ""),
            website_urls=self._read_list(cells, ContactField.WEBSITE, [LIST_SEPARATOR]),
            birthday=self._read_birthday(texts.get(ContactField.BIRTHDAY, "")),
            connected_on=self._read_date(texts, ContactField.CONNECTED_ON),
            external_id=self._build_external_id(texts.get(ContactField.EXTERNAL_ID, "")),
            tags=self._read_list(cells, ContactField.TAGS, self._tag_separators),
            tier=parse_tier(texts.get(ContactField.TIER, "")),
            cadence_days=parse_cadence_days(texts.get(ContactField.CADENCE_DAYS, "")),
            touches=[ImportTouch(last_contacted)] if last_contacted else (),
        )

    def _read_text(self, cells: Sequence[str], index: int) -> str:
        """Drop a placeholder, unless the user typed it in Warmlist."""
        text = read_cell(cells, index)
        return "" if is_placeholder(text) and not self._is_own_export else text

    def _read_list(
        self, cells: Sequence[str], field: ContactField, separators: Sequence[str]
    ) -> list[str]:
        values: list[str] = []
        for index in self._indexes[field]:
            if text := self._read_text(cells, index):
                values += split_list(text, separators)
        return values

    def _read_date(self, texts: dict[ContactField, str], field: ContactField) -> date | None:
        if field not in texts:
            return None
        order = self._date_orders[field]
        return self._collector.read_date(dates.parse_past_date, texts[field], order, self._today)

    def _read_birthday(self, text: str) -> str | None:
        order = self._date_orders.get(ContactField.BIRTHDAY)
        return self._collector.read_date(dates.parse_birthday, text, order, self._today)

    def _build_external_id(self, text: str) -> str:
        if not text:
            return ""
        record_id = restore_digits(text)
        is_usable = len(record_id) < 100 and _USABLE_ID_PATTERN.fullmatch(record_id)
        return f"{self._id_namespace}:{record_id}" if is_usable else ""
