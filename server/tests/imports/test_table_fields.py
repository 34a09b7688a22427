"""The fields that a table spreads over columns, with the headers that real exporters write."""

import unicodedata

import pytest

from tests.imports.parsers import list_unused_names, parse_row, parse_rows

SALESFORCE_ID = "0035g00000AbCdE"


def parse_ann(cells_by_header, **options):
    return parse_row({"Name": "Ann Lee", **cells_by_header}, **options)


@pytest.mark.parametrize(
    "headers",
    [
        ("City", "State/Region", "Country/Region"),
        ("MailingCity", "MailingState", "MailingCountry"),
        ("Mailing City", "Mailing State/Province", "Mailing Country"),
        ("Business City", "Business State", "Business Country/Region"),
        ("Address 1 - City", "Address 1 - Region", "Address 1 - Country"),
        ("Address 1: City", "Address 1: State/Province", "Address 1: Country/Region"),
        ("Ort geschäftlich", "Region geschäftlich", "Land/Region geschäftlich"),
        ("Ciudad de trabajo", "Provincia de trabajo", "País o región del trabajo"),
        ("Ville (bureau)", "Dép/Région (bureau)", "Pays/Région (bureau)"),
        ("Default Address City", "Default Address Province Code", "Default Address Country Code"),
        (
            "Person - City/town/village/locality of Postal address",
            "Person - State/county of Postal address",
            "Person - Country of Postal address",
        ),
    ],
)
def test_location_joins_city_region_and_country(headers):
    row = parse_ann(dict(zip(headers, ["Boston", "MA", "USA"], strict=True)))

    assert row.location == "Boston, MA, USA"


def test_location_does_not_mix_two_addresses():
    cells = {"Work City": "", "Work Country": "France", "Home City": "Leeds", "Home Country": ""}

    assert parse_ann(cells).location == "Leeds"


def test_mailing_address_outranks_the_other_address():
    assert parse_ann({"OtherCity": "Lowell", "MailingCity": "Boston"}).location == "Boston"


def test_undivided_address_is_the_location():
    assert parse_ann({"Address": "1 Elm St\nBoston"}).location == "1 Elm St, Boston"


def test_address_beside_a_city_column_is_left_out():
    assert parse_ann({"Address": "1 Elm St", "City": ""}).location is None


def test_note_columns_are_joined():
    row = parse_ann({"Notes": "Met in May.\r\nSails.", "Description": "Buys oak."})

    assert row.about == "Met in May.\nSails.\n\nBuys oak."


def test_other_column_mapped_to_about_keeps_its_header():
    mapping = [{"index": 0, "field": "name"}, {"index": 1, "field": "about"}]

    assert parse_ann({"Spouse": "Jo"}, column_mapping=mapping).about == "Spouse: Jo"


def test_long_note_is_cut_and_reported():
    parsed = parse_rows(["Name", "Notes"], ["Ann", "a" * 10_001])

    assert (len(parsed.rows[0].about), parsed.report.counts) == (10_000, {"text_too_long": 1})


@pytest.mark.parametrize(
    "suffix", [" ext. 41", " x41", "x41", ";ext=41", ", ext 41", " #41", " (ext 41)", "p41", ",,41"]
)
def test_extension_goes_to_about(suffix):
    row = parse_ann({"Phone": f"202-555-0101{suffix}", "Notes": "Sails."})

    assert (row.phones, row.about) == (("+12025550101",), "Sails.\n+12025550101 ext. 41")


@pytest.mark.parametrize(
    "stage", ["Customer", "customer", "Active Client", "Closed Won", "Customer - Direct", "Kunde"]
)
def test_stage_names_a_customer(stage):
    assert parse_ann({"Lifecycle Stage": stage}).is_customer is True


@pytest.mark.parametrize(
    "stage", ["Lead", "Former customer", "Ex-client", "Potential client", "Non-customer", "Active"]
)
def test_stage_names_no_customer(stage):
    assert parse_ann({"Lifecycle Stage": stage}).is_customer is False


def test_status_column_of_sales_stages_is_the_stage():
    assert parse_ann({"Contact Type": "Client"}).is_customer is True


def test_client_column_of_answers_is_the_stage_and_not_the_name():
    row = parse_row({"Who": "Ann", "Client?": "Yes"})

    assert (row.name, row.is_customer) == ("Ann", True)


def test_status_column_of_other_values_is_no_stage():
    assert parse_ann({"Status": "Subscribed"}).is_customer is None


def test_customer_label_counts_without_a_stage():
    assert parse_ann({"Person - Label": "Customer"}).is_customer is True


def test_stage_outranks_a_customer_label():
    assert parse_ann({"Stage": "Former customer", "Tags": "Customer"}).is_customer is False


@pytest.mark.parametrize(
    ("day", "month", "year", "expected_birthday"),
    [
        ("9", "4", "1982", "1982-04-09"),
        ("09", "04", "", "--04-09"),
        ("9", "4", "82", "1982-04-09"),
        ("9.0", "4.0", "1982.0", "1982-04-09"),
        ("9", "April", "1982", "1982-04-09"),
        ("", "", "", None),
    ],
)
def test_birthday_joins_three_columns(day, month, year, expected_birthday):
    row = parse_ann({"Birth Year": year, "Birth Month": month, "Birth Day": day})

    assert row.birthday == expected_birthday


def test_name_keeps_its_suffix():
    row = parse_row({"First Name": "Robert", "Last Name": "King", "Suffix": "Jr."})

    assert row.name == "Robert King Jr."


def test_row_with_only_a_company_is_named_by_it():
    assert parse_row({"Name": "", "Company": "Acme"}).name == "Acme"


def test_mobile_label_outranks_an_earlier_phone():
    row = parse_ann(
        {
            **{"Phone 1 - Label": "Home", "Phone 1 - Value": "202-555-0101"},
            **{"Phone 2 - Label": "Mobile", "Phone 2 - Value": "202-555-0102"},
        }
    )

    assert row.phones == ("+12025550102", "+12025550101")


def test_primary_phone_outranks_a_mobile():
    row = parse_ann({"Mobile": "202-555-0101", "Primary Phone": "202-555-0102"})

    assert row.phones == ("+12025550102", "+12025550101")


def test_bare_salesforce_id_equals_the_id_of_a_report():
    data_export_row = parse_ann({"Id": f"{SALESFORCE_ID}AAZ"})

    assert data_export_row.external_id == parse_ann({"Contact ID": SALESFORCE_ID}).external_id


def test_bare_numeric_id_is_not_used():
    assert parse_ann({"ID": "2"}).external_id.startswith("content:")


def test_row_without_keys_is_identified_by_its_left_out_cells_too():
    assert parse_ann({"Member": "1"}).external_id != parse_ann({"Member": "2"}).external_id


def test_columns_with_values_that_are_left_out_are_reported():
    parsed = parse_rows(["Name", "Owner", "Empty", "Fax"], ["Ann", "Bo", "", "1", "stray"])

    assert list_unused_names(parsed, "unused_column") == ["Owner", "Fax", "Column 5"]


def test_website_that_is_no_profile_is_reported():
    parsed = parse_rows(["Name", "Website"], ["Ann", "example.com"], ["Bo", "example.org"])

    assert list_unused_names(parsed, "unused_property") == ["Website"]


def test_emails_past_the_limit_are_reported():
    emails = " ".join(f"ann{index}@example.com" for index in range(52))

    parsed = parse_rows(["Name", "Email"], ["Ann", emails])

    assert (len(parsed.rows[0].emails), parsed.report.counts) == (51, {"too_many_values": 1})


@pytest.mark.parametrize(
    "headers",
    [
        "Förnamn,Efternamn,E-postadress,Mobiltelefon,Företag",
        "Imię,Nazwisko,Adres e-mail,Telefon komórkowy,Firma",
        "Имя,Фамилия,Электронная почта,Телефон,Компания",
        "名,姓,メールアドレス,携帯電話,会社名",
        "이름,성,이메일,휴대폰,회사",
        "Attendee First Name,Attendee Last Name,Your email,Phone (optional),Current Company",
    ],
)
def test_maps_translated_and_form_headers(headers):
    cells = ["Ann", "Lee", "ann@example.com", "202-555-0101", "Acme"]

    (row,) = parse_rows(headers.split(","), cells).rows

    assert (row.name, row.company) == ("Ann Lee", "Acme")
    assert (row.emails, row.phones) == (("ann@example.com",), ("+12025550101",))


def test_numbered_and_qualified_note_columns_are_joined():
    row = parse_row({"Name": "Ann", "Notes 1": "Sails", "Internal Notes": "Skis"})

    assert row.about == "Sails\n\nSkis"


@pytest.mark.parametrize(
    ("value", "expected_phones"), [("(202) 555-0101", ("+12025550101",)), ("Room 12", ())]
)
def test_office_column_is_a_phone_if_it_holds_numbers(value, expected_phones):
    assert parse_row({"Name": "Ann", "Office": value}).phones == expected_phones


def test_social_column_gives_the_profile_url():
    row = parse_row({"Name": "Ann", "Social": "https://www.linkedin.com/in/ann"})

    assert row.profile_url == "https://www.linkedin.com/in/ann"


@pytest.mark.parametrize("literal", ["NULL", "None", "nan", "\\N"])
def test_null_literal_is_not_a_value(literal):
    assert parse_row({"Name": "Ann", "Company": literal}).company is None


def test_name_that_resembles_a_null_literal_is_kept():
    assert parse_row({"First Name": "Nan", "Last Name": "Null"}).name == "Nan Null"


def test_decomposed_korean_name_is_joined_family_name_first():
    given_name, family_name = (unicodedata.normalize("NFD", part) for part in ("도윤", "남궁"))

    assert parse_row({"First Name": given_name, "Last Name": family_name}).name == "남궁도윤"


def test_system_label_with_a_no_break_space_is_left_out():
    assert parse_row({"Name": "Ann", "Labels": "Choir ::: *\u00a0family"}).tags == ("Choir",)


def test_shortened_tag_is_reported():
    parsed_import = parse_rows(["Name", "Tags"], ["Ann Lee", "Golf;" + "x" * 41])

    assert parsed_import.rows[0].tags == ("Golf", "x" * 40)
    assert parsed_import.report.counts == {"text_too_long": 1}
