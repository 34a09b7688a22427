from datetime import date

from tests.support.imports import build_vcard
from warmlist.imports.input_schemas import StoredImportRequest
from warmlist.imports.inputs import open_input
from warmlist.imports.parsing.vcard import parse_vcard_file
from warmlist.imports.parsing.vcard_lines import compact_vcard_file

TODAY = date(2027, 1, 12)


def parse_rows(*rows, phone_region="US", **options):
    request = StoredImportRequest(rows=list(rows), **options)
    return open_input("crm_csv", request, phone_region, TODAY).parse()


def parse_row(cells_by_header, **options):
    (row,) = parse_rows(list(cells_by_header), list(cells_by_header.values()), **options).rows
    return row


def parse_cards(content, phone_region="US", encoding=None):
    content = content.encode() if isinstance(content, str) else content
    return parse_vcard_file(list(compact_vcard_file(content)), phone_region, TODAY, encoding)


def parse_card(*lines):
    (row,) = parse_cards(build_vcard("FN:Ann Lee", *lines)).rows
    return row


def list_unused_names(parsed_import, code):
    return [example.value for example in parsed_import.report.examples[code]]
