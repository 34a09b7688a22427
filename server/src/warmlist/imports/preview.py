"""Describes a table's columns for the mapping screen."""

from collections.abc import Sequence
from itertools import islice

from warmlist.core.text import clean_text
from warmlist.imports.errors import ImportInputError
from warmlist.imports.parsing.columns import DATE_FIELDS, ContactField
from warmlist.imports.parsing.dates import detect_date_order, is_ambiguous_date
from warmlist.imports.parsing.table import collect_column_values
from warmlist.imports.parsing.table_cells import read_cell
from warmlist.imports.parsing.table_layout import TableLayout, find_table_layout
from warmlist.imports.parsing.table_mapping import SAMPLE_ROW_COUNT, suggest_table_mapping
from warmlist.imports.schemas import ColumnPreview, ImportPreview, TableKind

SAMPLE_VALUE_COUNT = 3
MAX_PREVIEW_TEXT_LENGTH = 80


def build_preview(kind: TableKind, rows: Sequence[Sequence[str]]) -> ImportPreview:
    layout = find_table_layout(rows)
    mapping = suggest_table_mapping(layout, is_network_export=kind == "network")
    if not layout.data_rows:
        raise ImportInputError("no_contacts_found", "rows has a header and no data row")
    return ImportPreview(
        header_row_index=layout.header_row_index,
        data_row_count=len(layout.data_rows),
        columns=[
            _describe_column(layout, index, mapping.get(index))
            for index in range(len(layout.headers))
        ],
    )


def _describe_column(layout: TableLayout, index: int, field: ContactField | None) -> ColumnPreview:
    values = (read_cell(row.cells, index) for row in layout.data_rows[:SAMPLE_ROW_COUNT])
    distinct_values = dict.fromkeys(filter(None, values))
    may_hold_dates = field in DATE_FIELDS or any(map(is_ambiguous_date, distinct_values))
    return ColumnPreview(
        index=index,
        header=_shorten_text(layout.headers[index]),
        sample_values=[_shorten_text(text) for text in islice(distinct_values, SAMPLE_VALUE_COUNT)],
        field=field,
        is_date_order_ambiguous=may_hold_dates and _is_date_order_ambiguous(layout, index),
    )


def _is_date_order_ambiguous(layout: TableLayout, index: int) -> bool:
    values = collect_column_values(layout, index)
    return any(map(is_ambiguous_date, values)) and detect_date_order(values) is None


def _shorten_text(text: str) -> str:
    return clean_text(text[:MAX_PREVIEW_TEXT_LENGTH])
