"""The work on a wide table is counted, because a test measures no time."""

from tests.support.calls import record_results
from warmlist.imports import preview
from warmlist.imports.parsing import table_layout
from warmlist.imports.preview import build_table_preview

HEADER = ["Name", *(f"Custom {index}" for index in range(1999))]


def build_table(cell, row_count):
    return [HEADER, *[["Ann Lee", *[cell] * 1999]] * row_count]


def test_header_search_ends_after_the_first_full_rows(monkeypatch):
    mappings = record_results(monkeypatch, table_layout, "map_headers")
    title_rows = [["Report", *[""] * 1999]] * 10

    result = build_table_preview("crm_csv", [*title_rows, *build_table("x", 30)])

    assert (result.header_row_index, len(mappings)) == (10, 14)


def test_only_ten_of_many_date_columns_are_read_whole(monkeypatch):
    collected = record_results(monkeypatch, preview, "collect_column_values")

    result = build_table_preview("crm_csv", build_table("3/4/2020", 2))

    assert [len(values_by_index) for values_by_index in collected] == [10]
    assert sum(column.is_date_order_ambiguous for column in result.columns) == 1999


def test_blank_cells_are_not_read_as_samples(monkeypatch):
    texts = record_results(monkeypatch, preview, "read_cell")

    build_table_preview("crm_csv", build_table(" ", 2))

    assert texts == ["Ann Lee", "Ann Lee"]
