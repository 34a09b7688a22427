"""Chooses and checks the column mapping of a table."""

from warmlist.imports.errors import ImportInputError
from warmlist.imports.parsing.column_suggestions import suggest_column_mapping
from warmlist.imports.parsing.columns import (
    IDENTITY_FIELDS,
    ColumnMapping,
    ContactField,
)
from warmlist.imports.parsing.table_layout import TableLayout

SAMPLE_ROW_COUNT = 50

_NETWORK_NAME_FIELDS = frozenset({ContactField.FIRST_NAME, ContactField.LAST_NAME})
_NETWORK_DETAIL_FIELDS = frozenset(
    {ContactField.COMPANY, ContactField.TITLE, ContactField.PROFILE_URL, ContactField.CONNECTED_ON}
)


def suggest_table_mapping(layout: TableLayout, *, is_network_export: bool) -> ColumnMapping:
    sample_rows = [row.read_cells() for row in layout.data_rows[:SAMPLE_ROW_COUNT]]
    mapping = suggest_column_mapping(layout.headers, sample_rows)
    if is_network_export:
        _require_network_columns(set(mapping.values()))
    return mapping


def require_usable_mapping(layout: TableLayout, mapping: ColumnMapping) -> None:
    if mapping and max(mapping) >= len(layout.headers):
        raise ImportInputError(
            "invalid_column_mapping",
            f"columnMapping index must be below {len(layout.headers)}, got {max(mapping)}",
        )
    if not IDENTITY_FIELDS & set(mapping.values()):
        raise ImportInputError("no_contact_columns", "rows has no name, email or phone column")


def _require_network_columns(fields: set[ContactField]) -> None:
    if not fields >= _NETWORK_NAME_FIELDS:
        missing_columns = "First Name and Last Name columns"
    elif not fields & _NETWORK_DETAIL_FIELDS:
        missing_columns = "URL, Company, Position or Connected On column"
    else:
        return
    raise ImportInputError(
        "not_connections_export", f"rows is not a connections export: no {missing_columns}"
    )
