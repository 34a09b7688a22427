"""Checks and parses the body of an import request."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from functools import partial

from warmlist.contacts.models import SourceKind
from warmlist.core.errors import InvalidInputError
from warmlist.imports.errors import ImportInputError, require_row_count_within_limit
from warmlist.imports.input_schemas import ImportRequest, StoredImportRequest
from warmlist.imports.parsing.table import TableOptions, parse_table
from warmlist.imports.parsing.table_layout import find_table_layout
from warmlist.imports.parsing.table_mapping import require_usable_mapping, suggest_table_mapping
from warmlist.imports.parsing.vcard import count_cards, parse_vcard_file
from warmlist.imports.parsing.vcard_lines import VcardChunks, compact_vcard_file
from warmlist.imports.phone_contacts import parse_phone_contacts
from warmlist.imports.row_list import ParsedImport

_INPUT_NAMES_BY_KIND: dict[SourceKind, list[str]] = {
    "network": ["rows"],
    "crm_csv": ["rows"],
    "addressbook": ["account"],
    "phone": ["contacts"],
    "mail": ["account"],
}


@dataclass(frozen=True)
class ImportInput:
    """An input of the right shape. `parse` does the slow work."""

    row_count: int
    parse: Callable[[], ParsedImport]


def require_input_of_kind(kind: SourceKind, request: ImportRequest) -> None:
    inputs = {
        "rows": request.rows,
        "contacts": request.contacts,
        "account": request.account,
    }
    given_names = [name for name, value in inputs.items() if value is not None]
    accepted_names = _INPUT_NAMES_BY_KIND[kind]
    if len(given_names) != 1 or given_names[0] not in accepted_names:
        raise InvalidInputError(
            f"kind {kind} takes {' or '.join(accepted_names)}, got {given_names or 'nothing'}"
        )
    if request.messages is not None and kind != "network":
        raise InvalidInputError(f"only kind network takes messages, got {kind}")


def open_input(
    kind: SourceKind, request: StoredImportRequest, phone_region: str, today: date
) -> ImportInput:
    """Raise `ImportInputError` for the wrong file, an empty one, or one past the row limit."""
    if request.rows is not None:
        options = TableOptions(kind == "network", phone_region, today, request.date_order)
        import_input = _open_table(request, options)
    elif request.vcard_parts is not None or request.vcard_text is not None:
        chunks = _get_vcard_chunks(request)
        parse_cards = partial(parse_vcard_file, chunks, phone_region, today, request.encoding)
        import_input = ImportInput(count_cards(chunks), parse_cards)
    else:
        contacts = request.contacts or []
        parse = partial(parse_phone_contacts, contacts, phone_region, today)
        import_input = ImportInput(len(contacts), parse)
    require_row_count_within_limit(import_input.row_count)
    return import_input


def require_contacts(parsed_import: ParsedImport) -> None:
    if not parsed_import.rows:
        raise ImportInputError(
            "no_contacts_found", "no row has a name, a company, an email or a phone"
        )


@dataclass(frozen=True)
class _StoredVcardChunks:
    parts: Sequence[str]

    def __iter__(self) -> Iterator[bytes]:
        return (part.encode(errors="surrogateescape") for part in self.parts)


def _get_vcard_chunks(request: StoredImportRequest) -> VcardChunks:
    if request.vcard_text is not None:
        return list(compact_vcard_file(request.vcard_text.encode(errors="surrogateescape")))
    return _StoredVcardChunks(request.vcard_parts or ())


def _open_table(request: ImportRequest, options: TableOptions) -> ImportInput:
    layout = find_table_layout(request.rows or [])
    if request.column_mapping is None:
        mapping = suggest_table_mapping(layout, is_network_export=options.is_network_export)
    else:
        mapping = {column.index: column.field for column in request.column_mapping}
    require_usable_mapping(layout, mapping)
    return ImportInput(len(layout.data_rows), partial(parse_table, layout, mapping, options))
