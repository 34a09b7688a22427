import pytest

from tests.imports.parsers import parse_card, parse_row


def parse_phones(cell, **options):
    return parse_row({"Name": "Ann", "Phone": cell}, **options).phones


@pytest.mark.parametrize(
    "cell",
    [
        *("Ann <ann@example.com>", "mailto:ann@example.com", "'ann@example.com'"),
        *('"ann@example.com"', "[ann@example.com]"),
    ],
)
def test_reads_a_decorated_email(cell):
    assert parse_row({"Email": cell}).emails == ("ann@example.com",)


@pytest.mark.parametrize(
    "cell", ["/o=Acme/cn=ann@example.com", "/o=Acme/ou=Group (FYD)/cn=ab12-ann@example.com"]
)
def test_exchange_path_is_not_an_email(cell):
    assert parse_row({"Name": "Ann", "Email": cell}).emails == ()


@pytest.mark.parametrize("separator", [" ", ",", "; ", "\n", " ::: ", "/"])
def test_reads_several_emails_from_one_cell(separator):
    row = parse_row({"Email": f"ann@example.com{separator}1a@example.com"})

    assert row.emails == ("ann@example.com", "1a@example.com")


@pytest.mark.parametrize(
    "cell",
    [
        *("'+1 202 555 0101", '="2025550101"', "2025550101.0", "2.025550101E+09", "2,025,550,101"),
        *("202-555-0101 (work)", "202-555-0101, ext. 4", "Fax: 202-555-0199; 202-555-0101"),
        *("202-555-0101 ask for Sue", "202-555-0101 (work mobile)", "2025550101p41"),
    ],
)
def test_reads_a_damaged_or_annotated_phone(cell):
    assert parse_phones(cell) == ("+12025550101",)


@pytest.mark.parametrize("cell", ["200 for Anna", "000-000-0000", "2.02556E+09"])
def test_text_that_only_resembles_a_phone_gives_none(cell):
    assert parse_phones(cell) == ()


def test_reads_the_00_prefix_in_a_region_that_dials_another_one():
    assert parse_phones("0044 20 7946 0129") == ("+442079460129",)


@pytest.mark.parametrize("separator", [", ", " / ", "/", " & ", " or ", " ::: "])
def test_reads_several_phones_from_one_cell(separator):
    assert parse_phones(f"202-555-0101{separator}202-555-0102") == ("+12025550101", "+12025550102")


def test_reads_labelled_phones_from_one_line_with_the_mobile_first():
    cell = "Phone: 202-555-0101 Fax: 202-555-0199 Mobile: 202-555-0102"

    assert parse_phones(cell) == ("+12025550102", "+12025550101")


@pytest.mark.parametrize("cell", ["030 / 23125001", "030/23125001", "+49 30 / 23125001"])
def test_slash_after_an_area_code_does_not_split_a_phone(cell):
    assert parse_phones(cell, phone_region="DE") == ("+493023125001",)


def test_reads_several_values_from_one_vcard_property():
    row = parse_card("EMAIL:ann@example.com\\, bo@example.com", "TEL:2025550101, 2025550102")

    assert row.emails == ("ann@example.com", "bo@example.com")
    assert row.phones == ("+12025550101", "+12025550102")


def test_tel_uri_keeps_its_phone_context():
    assert parse_card("TEL;VALUE=uri:tel:555-0101;phone-context=+1-202").phones == ("+12025550101",)
