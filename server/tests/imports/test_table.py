from contextlib import suppress
from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from warmlist.imports.errors import ImportInputError
from warmlist.imports.inputs import open_input
from warmlist.imports.rows import IssueExample
from warmlist.imports.schemas import ImportRequest


def parse_rows(*rows, **options):
    request = ImportRequest(rows=list(rows), **options)
    return open_input("crm_csv", request, "US", date(2027, 1, 12)).parse()


def parse_row(cells_by_header):
    (row,) = parse_rows(list(cells_by_header), list(cells_by_header.values())).rows
    return row


@pytest.mark.parametrize("header", ["Email", "E-MAIL ADDRESS", "work_email", "Contact: Email"])
def test_maps_each_spelling_of_a_header(header):
    assert parse_row({"Name": "Ann", header: "ann@example.com"}).emails == ("ann@example.com",)


@pytest.mark.parametrize("header", ["Business Fax", "Assistant's Phone", "Pager", "Owner Phone"])
def test_ignores_numbers_that_do_not_reach_the_contact(header):
    assert parse_row({"Name": "Ann", header: "202-555-0101"}).phones == ()


def test_title_column_of_salutations_is_not_a_job_title():
    assert parse_row({"Title": "Ms.", "Name": "Ann Lee"}).title is None


@pytest.mark.parametrize(
    "cells",
    [
        {"Vorname": "Ann", "Name": "Lee"},
        {"Nombre": "Ann", "Apellidos": "Lee"},
        {"Name": "Ann Lee", "First Name": "Ann"},
        {"Name": "Lee, Ann", "First Name": "Ann", "Last Name": "Lee"},
        {"Name": "Ann Lee", "First Name": "Ann", "Last Name": "-"},
    ],
)
def test_name_column_beside_name_parts_gives_the_full_name(cells):
    assert parse_row(cells).name == "Ann Lee"


def test_secondary_email_is_not_primary_although_it_comes_first():
    row = parse_row({"Secondary Email": "old@example.com", "Email": "ann@example.com"})

    assert row.emails == ("ann@example.com", "old@example.com")


@pytest.mark.parametrize(
    "cell", ["Ann <ann@example.com>", "mailto:ann@example.com", "'ann@example.com'"]
)
def test_reads_a_decorated_email(cell):
    assert parse_row({"Email": cell}).emails == ("ann@example.com",)


@pytest.mark.parametrize(
    "cell",
    [
        *("'+1 202 555 0101", '="2025550101"', "2025550101.0", "2.025550101E+09", "2,025,550,101"),
        *("202-555-0101 (work)", "202-555-0101, ext. 4", "Fax: 202-555-0199; 202-555-0101"),
    ],
)
def test_reads_a_damaged_or_annotated_phone(cell):
    assert parse_row({"Name": "Ann", "Phone": cell}).phones == ("+12025550101",)


@pytest.mark.parametrize("separator", [" ", ",", "; ", "\n", " ::: "])
def test_reads_several_emails_from_one_cell(separator):
    row = parse_row({"Email": f"ann@example.com{separator}1a@example.com"})

    assert row.emails == ("ann@example.com", "1a@example.com")


def test_company_website_is_not_a_profile_url():
    assert parse_row({"Name": "Ann", "Website": "https://example.com"}).profile_url is None


def test_reads_tags_without_system_labels():
    row = parse_row({"Name": "Ann", "Labels": "Clients, UK ::: * myContacts ::: Golf"})

    assert row.tags == ("Clients, UK", "Golf")


def test_removes_control_characters_and_cuts_a_long_name():
    assert parse_row({"Name": "A\x00" + "n" * 200}).name == "A" + "n" * 119


def test_bad_value_is_reported_with_its_row_number_and_keeps_the_row():
    parsed = parse_rows(["Contacts"], ["Name", "Email"], ["Ann", "n/a"])

    assert [row.name for row in parsed.rows] == ["Ann"]
    assert parsed.report.examples == {"invalid_email": [IssueExample(3, "n/a")]}


def test_titles_repeated_headers_and_footers_are_not_data_rows():
    header = ["Name", "Email"]
    footer = [["Grand Totals (2 records)", ""], [""], ["My report"], ["Copyright (c) 2027 Acme"]]

    parsed = parse_rows(["Contact"], header, ["Ann", ""], ["", ""], header, ["Bo", ""], *footer)

    assert [row.name for row in parsed.rows] == ["Ann", "Bo"]
    assert parsed.report.skipped_row_count == 0


def test_one_value_decides_the_date_order_of_its_column_only():
    parsed = parse_rows(
        ["Name", "Birthday", "Connected On"],
        ["Ann", "03/04/1980", "03/04/2020"],
        ["Bo", "25/04/1980", "04/25/2020"],
    )

    assert parsed.rows[0].birthday == "1980-04-03"
    assert parsed.rows[0].connected_on == date(2020, 3, 4)


def test_ambiguous_date_is_reported_and_not_guessed():
    parsed = parse_rows(["Name", "Birthday"], ["Ann", "03/04/1980"])

    assert parsed.rows[0].birthday is None
    assert parsed.report.counts == {"ambiguous_date": 1}


def test_date_order_option_resolves_an_ambiguous_date():
    parsed = parse_rows(["Name", "Birthday"], ["Ann", "03/04/1980"], date_order="monthFirst")

    assert parsed.rows[0].birthday == "1980-03-04"


def test_file_without_a_header_keeps_its_first_row():
    mapping = [{"index": 0, "field": "name"}, {"index": 1, "field": "email"}]

    parsed = parse_rows(["Ann", "ann@example.com"], ["Bo", ""], column_mapping=mapping)

    assert [row.name for row in parsed.rows] == ["Ann", "Bo"]


@given(st.lists(st.lists(st.text(st.characters()), max_size=9), max_size=6))
def test_any_data_rows_give_storable_names(data_rows):
    header = ["Name", "Email", "Phone", "Birthday", "URL", "Tags", "Record ID", "Last Contacted"]

    with suppress(ImportInputError):
        for row in parse_rows(header, *data_rows).rows:
            assert 1 <= len(row.name) <= 120
            assert b"\x00" not in row.name.encode()
