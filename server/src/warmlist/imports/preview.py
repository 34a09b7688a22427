"""Describes a table or a vCard file for the review step."""

import re
from collections.abc import Collection, Iterable, Sequence
from itertools import chain, compress, count, islice

from warmlist.core.text import clean_text
from warmlist.imports.errors import ImportInputError
from warmlist.imports.input_schemas import ColumnPreview, ImportPreview, TableKind
from warmlist.imports.parsing.columns import DATE_FIELDS, ColumnMapping, ContactField
from warmlist.imports.parsing.dates import detect_date_order, is_ambiguous_date
from warmlist.imports.parsing.table import collect_column_values
from warmlist.imports.parsing.table_cells import read_cell
from warmlist.imports.parsing.table_fields import build_name
from warmlist.imports.parsing.table_layout import TableLayout, find_table_layout
from warmlist.imports.parsing.table_mapping import SAMPLE_ROW_COUNT, suggest_table_mapping
from warmlist.imports.parsing.vcard import count_cards
from warmlist.imports.parsing.vcard_lines import VcardChunks, decode_vcard_lines
from warmlist.imports.parsing.vcard_properties import read_cards

SAMPLE_VALUE_COUNT = 3
MAX_PREVIEW_TEXT_LENGTH = 80
MAX_ACCENTED_LINE_COUNT = 200
# Other date columns are judged by their first values, so that one pass over the table is enough.
MAX_SCANNED_DATE_COLUMN_COUNT = 10

_NAME_FIELDS = (ContactField.NAME, ContactField.FIRST_NAME, ContactField.LAST_NAME)
_GROUP_CARD_PATTERN = re.compile(rb"\n(?:X-ADDRESSBOOKSERVER-)?KIND:group", re.IGNORECASE)


def build_table_preview(kind: TableKind, rows: Sequence[Sequence[str]]) -> ImportPreview:
    layout = find_table_layout(rows)
    mapping = suggest_table_mapping(layout, is_network_export=kind == "network")
    if not layout.data_rows:
        raise ImportInputError("no_contacts_found", "rows has a header and no data row")
    samples, accented_rows = _collect_samples(layout)
    return ImportPreview(
        header_row_index=layout.header_row_index,
        data_row_count=len(layout.data_rows),
        columns=_describe_columns(layout, mapping, samples),
        accented_names=_find_accented_names(accented_rows, mapping),
        encoding=None,
        sheet_name=None,
        sheet_names=[],
    )


def build_vcard_preview(
    chunks: VcardChunks, phone_region: str, encoding: str | None
) -> ImportPreview:
    card_count = count_cards(chunks)
    group_count = sum(len(_GROUP_CARD_PATTERN.findall(chunk)) for chunk in chunks)
    decoded = decode_vcard_lines(chunks, phone_region, encoding)
    sample_card = next(
        read_cards(["BEGIN:VCARD", *islice(decoded.accented_lines, MAX_ACCENTED_LINE_COUNT)])
    )
    properties = sample_card.get("FN") or chain.from_iterable(sample_card.values())
    return ImportPreview(
        header_row_index=None,
        data_row_count=card_count - group_count,
        columns=[],
        accented_names=_select_accented_texts(entry.text.replace(";", " ") for entry in properties),
        encoding=decoded.encoding,
        sheet_name=None,
        sheet_names=[],
    )


def _find_accented_names(
    accented_rows: Sequence[Sequence[str]], mapping: ColumnMapping
) -> list[str]:
    """Return other cells if no name has an accent, because a wrong encoding garbles them too."""
    name_columns = {index: field for index, field in mapping.items() if field in _NAME_FIELDS}
    names = (
        build_name(
            {field: text for i, field in name_columns.items() if (text := read_cell(row, i))}
        )
        for row in accented_rows
    )
    return _select_accented_texts(names) or _select_accented_texts(chain(*accented_rows))


def _select_accented_texts(texts: Iterable[str]) -> list[str]:
    distinct_texts = dict.fromkeys(map(_shorten_text, texts))
    return [text for text in distinct_texts if not text.isascii()][:SAMPLE_VALUE_COUNT]


def _describe_columns(
    layout: TableLayout, mapping: ColumnMapping, samples: Sequence[Sequence[str]]
) -> list[ColumnPreview]:
    ambiguous_indexes = _find_ambiguous_date_columns(layout, mapping, samples)
    return [
        ColumnPreview(
            index=index,
            header=_shorten_text(layout.headers[index]),
            sample_values=list(
                map(_shorten_text, islice(dict.fromkeys(values), SAMPLE_VALUE_COUNT))
            ),
            field=mapping.get(index),
            is_date_order_ambiguous=index in ambiguous_indexes,
        )
        for index, values in enumerate(samples)
    ]


def _collect_samples(layout: TableLayout) -> tuple[list[list[str]], list[Sequence[str]]]:
    """Return the first values of each column, and the first rows with non-ASCII text.

    Either can be far down the table, so one pass looks for both.
    """
    samples: list[list[str]] = [[] for _ in layout.headers]
    accented_rows: list[Sequence[str]] = []
    open_indexes = set(range(len(samples)))
    for cells in layout.iterate_cells():
        if len(accented_rows) < MAX_ACCENTED_LINE_COUNT and not "".join(cells).isascii():
            accented_rows.append(cells)
        if open_indexes:
            for index in open_indexes.intersection(compress(count(), map(str.strip, cells))):
                samples[index].append(read_cell(cells, index))
                if len(samples[index]) == SAMPLE_ROW_COUNT:
                    open_indexes.remove(index)
        elif len(accented_rows) == MAX_ACCENTED_LINE_COUNT:
            break
    return [list(filter(None, values)) for values in samples], accented_rows


def _find_ambiguous_date_columns(
    layout: TableLayout, mapping: ColumnMapping, samples: Sequence[Sequence[str]]
) -> set[int]:
    """A column that is wrongly listed only costs a question: its own values decide the import."""
    sampled_indexes = [index for index, values in enumerate(samples) if _is_order_open(values)]
    mapped_indexes = [index for index, field in mapping.items() if field in DATE_FIELDS]
    scanned_indexes = {*mapped_indexes, *sampled_indexes[:MAX_SCANNED_DATE_COLUMN_COUNT]}
    values_by_index = collect_column_values(layout, scanned_indexes)
    open_indexes = {index for index, values in values_by_index.items() if _is_order_open(values)}
    return open_indexes | (set(sampled_indexes) - scanned_indexes)


def _is_order_open(values: Collection[str]) -> bool:
    return any(map(is_ambiguous_date, values)) and detect_date_order(values) is None


def _shorten_text(text: str) -> str:
    return clean_text(text[:MAX_PREVIEW_TEXT_LENGTH])
