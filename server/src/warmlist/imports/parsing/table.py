"""Turns the rows of a network or CRM export into import rows."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import compress, count

from warmlist.core.text import fold_text
from warmlist.imports.parsing import dates
from warmlist.imports.parsing.column_suggestions import SALESFORCE_ID_PATTERN
from warmlist.imports.parsing.columns import (
    DATE_FIELDS,
    MULTI_COLUMN_FIELDS,
    WARMLIST_ID_HEADER_KEY,
    ColumnMapping,
    ContactField,
    build_header_key,
)
from warmlist.imports.parsing.dates import DateOrder
from warmlist.imports.parsing.emails_and_phones import LIST_SEPARATOR, restore_digits
from warmlist.imports.parsing.locations import Address, choose_location
from warmlist.imports.parsing.normalize_rows import RowCollector
from warmlist.imports.parsing.schedule import parse_cadence_days, parse_is_archived, parse_tier
from warmlist.imports.parsing.stages import is_customer_stage, is_sales_stage
from warmlist.imports.parsing.table_cells import (
    build_value_column,
    is_placeholder,
    read_cell,
    read_ranked_values,
    split_list,
)
from warmlist.imports.parsing.table_fields import (
    BIRTHDAY_FIELDS,
    build_birthday_text,
    build_name,
    build_note_prefix,
    group_address_columns,
)
from warmlist.imports.parsing.table_layout import TableLayout
from warmlist.imports.row_list import ParsedImport
from warmlist.imports.rows import ImportRow, ImportTouch, IssueCode, RawContact

# An id with no digit is a placeholder, and one in scientific notation has lost digits.
_USABLE_ID_PATTERN = re.compile(r"(?=.*[1-9])[\w:-]+")
# Salesforce's reports give the first 15 characters of an id, under a header that names its type.
_SALESFORCE_NAMESPACES = {"003": "contactid", "00Q": "leadid"}
_SALESFORCE_ID_LENGTH = 15


@dataclass(frozen=True)
class TableOptions:
    is_network_export: bool
    phone_region: str
    today: date
    date_order: DateOrder | None = None


class NetworkRowCollector(RowCollector):
    def assign_derived_id(self, row: ImportRow, source_values: Iterable[str]) -> None:
        if row.profile_url:
            row.external_id = row.profile_url.lower()
        elif row.connected_on:
            row.external_id = f"{fold_text(row.name)}|{row.connected_on}"
        else:
            super().assign_derived_id(row, source_values)


def parse_table(layout: TableLayout, mapping: ColumnMapping, options: TableOptions) -> ParsedImport:
    collector_class = NetworkRowCollector if options.is_network_export else RowCollector
    collector = collector_class(options.phone_region)
    reader = _RowReader(layout, mapping, options, collector)
    # The columns that hold a value, those past the last header too.
    filled_indexes: set[int] = set()
    for row in layout.data_rows:
        cells = row.read_cells()
        collector.start_row(row.row_number)
        collector.add_contact(reader.read_contact(cells))
        filled_indexes.update(compress(count(), map(str.strip, cells)))
    for index in sorted(filled_indexes - reader.used_indexes):
        name = read_cell(layout.headers, index) or f"Column {index + 1}"
        collector.parsed_import.report.add_unused_name(IssueCode.UNUSED_COLUMN, name)
    return collector.parsed_import


def collect_column_values(layout: TableLayout, indexes: Iterable[int]) -> dict[int, set[str]]:
    values_by_index: dict[int, set[str]] = {index: set() for index in indexes}
    for cells in layout.iterate_cells() if values_by_index else ():
        for index, values in values_by_index.items():
            values.add(read_cell(cells, index))
    return values_by_index


def _choose_date_orders(
    layout: TableLayout, mapping: ColumnMapping, requested_order: DateOrder | None
) -> dict[ContactField, DateOrder | None]:
    """Prefer a column's own evidence, then `requested_order`, then the other date columns."""
    indexes = {field: index for index, field in mapping.items() if field in DATE_FIELDS}
    values_by_index = collect_column_values(layout, indexes.values())
    proven_orders = {
        field: dates.detect_date_order(values_by_index[index]) for field, index in indexes.items()
    }
    distinct_orders = set(proven_orders.values()) - {None}
    file_order = distinct_orders.pop() if len(distinct_orders) == 1 else None
    return {field: order or requested_order or file_order for field, order in proven_orders.items()}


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
            if field not in MULTI_COLUMN_FIELDS
        ]
        self._has_stage = ContactField.STAGE in mapping.values()
        self._has_birthday = not BIRTHDAY_FIELDS.isdisjoint(mapping.values())
        self._address_indexes = group_address_columns(layout.headers, mapping)
        self._note_prefixes = {
            index: build_note_prefix(layout.headers[index])
            for index in self._indexes[ContactField.ABOUT]
        }
        value_columns = [*self._email_columns, *self._phone_columns]
        self.used_indexes = {*mapping, *(column.label_index for column in value_columns)}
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
        tags = self._read_list(cells, ContactField.TAGS, self._tag_separators)
        report_unused = self._collector.add_unused_property
        # In Warmlist's own export, the name parts are only a guess at the name's structure.
        exact_name = texts.get(ContactField.NAME) if self._is_own_export else None
        return RawContact(
            name=exact_name or build_name(texts),
            nickname=texts.get(ContactField.NICKNAME, ""),
            emails=read_ranked_values(cells, self._email_columns, report_unused),
            phones=read_ranked_values(cells, self._phone_columns, report_unused),
            location=self._read_location(cells) if self._address_indexes else "",
            about=self._read_about(cells) if self._note_prefixes else "",
            company=texts.get(ContactField.COMPANY, ""),
            title=texts.get(ContactField.TITLE, ""),
            profile_url=texts.get(ContactField.PROFILE_URL, ""),
            website_urls=self._read_list(cells, ContactField.WEBSITE, [LIST_SEPARATOR]),
            birthday=self._read_birthday(texts) if self._has_birthday else None,
            connected_on=self._read_date(texts, ContactField.CONNECTED_ON),
            external_id=self._build_external_id(texts.get(ContactField.EXTERNAL_ID, "")),
            source_values=cells,
            is_own_export=self._is_own_export,
            # Mailchimp quotes each tag inside the cell.
            tags=tags if self._is_own_export else [tag.strip('" ') for tag in tags],
            is_customer=self._read_is_customer(cells, tags) if tags or self._has_stage else None,
            tier=parse_tier(texts.get(ContactField.TIER, "")),
            cadence_days=parse_cadence_days(texts.get(ContactField.CADENCE_DAYS, "")),
            is_archived=parse_is_archived(texts.get(ContactField.ARCHIVED, "")),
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

    def _read_location(self, cells: Sequence[str]) -> str:
        return choose_location(
            Address(*("" if index is None else self._read_text(cells, index) for index in indexes))
            for indexes in self._address_indexes
        )

    def _read_about(self, cells: Sequence[str]) -> str:
        return "\n\n".join(
            prefix + text
            for index, prefix in self._note_prefixes.items()
            if (text := self._read_text(cells, index))
        )

    def _read_is_customer(self, cells: Sequence[str], tags: Sequence[str]) -> bool | None:
        if stages := self._read_list(cells, ContactField.STAGE, ";"):
            return any(map(is_customer_stage, stages))
        # Pipedrive has no stage for a person, and gives the label "Customer" instead.
        labels = () if self._is_own_export else filter(is_sales_stage, tags)
        return any(map(is_customer_stage, labels)) or None

    def _read_date(self, texts: dict[ContactField, str], field: ContactField) -> date | None:
        if field not in texts:
            return None
        order = self._date_orders[field]
        return self._collector.read_date(dates.parse_past_date, texts[field], order, self._today)

    def _read_birthday(self, texts: dict[ContactField, str]) -> str | None:
        text = build_birthday_text(texts, self._today)
        order = self._date_orders.get(ContactField.BIRTHDAY)
        return self._collector.read_date(dates.parse_birthday, text, order, self._today)

    def _build_external_id(self, text: str) -> str:
        if not text:
            return ""
        if self._id_namespace == "id" and SALESFORCE_ID_PATTERN.fullmatch(text):
            return f"{_SALESFORCE_NAMESPACES[text[:3]]}:{text[:_SALESFORCE_ID_LENGTH]}"
        record_id = restore_digits(text)
        is_usable = len(record_id) < 100 and _USABLE_ID_PATTERN.fullmatch(record_id)
        return f"{self._id_namespace}:{record_id}" if is_usable else ""
