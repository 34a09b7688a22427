from datetime import date

from tests.support.imports import build_vcard
from warmlist.imports.inputs import open_input
from warmlist.imports.parsing.vcard import parse_vcard_text
from warmlist.imports.schemas import ImportRequest

TODAY = date(2027, 1, 12)


def parse_rows(*rows, phone_region="US", **options):
    request = ImportRequest(rows=list(rows), **options)
    return open_input("crm_csv", request, phone_region, TODAY).parse()


def parse_row(cells_by_header, **options):
    (row,) = parse_rows(list(cells_by_header), list(cells_by_header.values()), **options).rows
    return row


def parse_cards(text):
    return parse_vcard_text(text, "US", TODAY)


def parse_card(*lines):
    (row,) = parse_cards(build_vcard("FN:Ann Lee", *lines)).rows
    return row
