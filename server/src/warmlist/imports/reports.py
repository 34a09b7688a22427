"""An import's stored `IssueReport`, whose examples quote cells of the file."""

from collections.abc import Collection
from dataclasses import replace

from pydantic import TypeAdapter

from warmlist.imports.models import Import
from warmlist.imports.rows import IssueReport

_REPORT_ADAPTER = TypeAdapter(IssueReport)


def load_report(current_import: Import) -> IssueReport:
    return _REPORT_ADAPTER.validate_python(current_import.report)


def store_report(current_import: Import, report: IssueReport) -> None:
    current_import.report = _REPORT_ADAPTER.dump_python(report, mode="json")


def erase_cell_values(
    current_import: Import, row_numbers: Collection[int | None] | None = None
) -> None:
    """Blank the examples from `row_numbers`, or from all rows. Column names have no row number."""
    report = load_report(current_import)
    for examples in report.examples.values():
        for index, example in enumerate(examples):
            is_selected = row_numbers is None or example.row_number in row_numbers
            if example.row_number is not None and is_selected:
                examples[index] = replace(example, value="")
    store_report(current_import, report)
