import json
from datetime import date

import pytest

from tests.support.imports import build_vcard, get_only_contact, import_file, upload_file
from tests.support.workbooks import build_workbook
from warmlist.imports.parsing import workbook
from warmlist.imports.rows import MAX_IMPORT_BYTE_COUNT

POLISH_CARD = build_vcard("FN:Małgorzata Nowak").encode("cp1250")
TWO_SHEETS = build_workbook(
    Prices=[["Item", "Price"], ["Oak", 4]], People=[["Name", "Email"], ["Ann", "ann@example.com"]]
)


def preview_file(account, kind, content, **fields):
    return upload_file(account, f"/imports/{kind}/file/preview", content, **fields).json()


@pytest.mark.parametrize("path_suffix", ["", "/preview"])
@pytest.mark.parametrize(
    ("kind", "content", "expected_code"),
    [
        ("addressbook", b"Name,Email", "not_vcard"),
        ("addressbook", b"", "empty_file"),
        ("addressbook", build_vcard("FN:Ann").encode() * 50_001, "too_many_rows"),
        ("crm_csv", b"Name,Email", "not_workbook"),
        ("crm_csv", TWO_SHEETS[:-200], "not_workbook"),
        ("crm_csv", build_workbook(Empty=[]), "empty_file"),
        ("crm_csv", build_workbook(S={1: ["Name"] * 9, 1_048_576: ["x"]}), "workbook_too_large"),
        ("network", TWO_SHEETS, "not_connections_export"),
    ],
    ids=lambda value: value if isinstance(value, str) else "file",
)
def test_unusable_file_is_refused_with_its_cause(
    account, path_suffix, kind, content, expected_code
):
    response = upload_file(account, f"/imports/{kind}/file{path_suffix}", content)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


def test_file_past_50_megabytes_is_refused_with_the_limit(account):
    response = upload_file(account, "/imports/addressbook/file", bytes(MAX_IMPORT_BYTE_COUNT + 1))

    assert (response.status_code, response.json()["details"]) == (413, {"maxBytes": 52_428_800})


def test_workbook_that_unpacks_past_the_limit_is_refused(account, monkeypatch):
    monkeypatch.setattr(workbook, "MAX_UNPACKED_BYTE_COUNT", 100)

    assert preview_file(account, "crm_csv", TWO_SHEETS)["code"] == "workbook_too_large"


def test_file_is_imported_with_its_tier(account):
    import_file(account, "addressbook", build_vcard("FN:Ann").encode(), tier="warm")

    assert get_only_contact(account)["tier"] == "warm"


def test_vcard_preview_shows_accented_names_as_read(account):
    preview = preview_file(account, "addressbook", POLISH_CARD, encoding="windows-1252")

    assert (preview["accentedNames"], preview["encoding"]) == (["Ma³gorzata Nowak"], "windows-1252")


def test_vcard_preview_offers_no_encoding_for_utf8(account):
    preview = preview_file(account, "addressbook", build_vcard("FN:Zoë").encode())

    assert (preview["accentedNames"], preview["encoding"]) == (["Zoë"], None)


def test_vcard_preview_does_not_count_groups(account):
    text = build_vcard("FN:Ann") + build_vcard("FN:Golf", "KIND:group")

    assert preview_file(account, "addressbook", text.encode())["dataRowCount"] == 1


def test_chosen_encoding_reaches_the_job(account):
    import_file(account, "addressbook", POLISH_CARD, encoding="windows-1250")

    assert get_only_contact(account)["name"] == "Małgorzata Nowak"


def test_table_preview_shows_accented_names_before_other_cells(account):
    rows = [["First Name", "Last Name", "Company"], ["Ann", "Lee", "Café"], ["Søren", "Kjeld", ""]]

    preview = account.client.post("/imports/crm_csv/preview", json={"rows": rows}).json()

    assert preview["accentedNames"] == ["Søren Kjeld"]


def test_workbook_numbers_and_dates_keep_their_values(account):
    rows = [["Name", "Phone", "Birthday"], ["Ann", 442079460100, date(1980, 4, 3)]]

    import_file(account, "crm_csv", build_workbook(People=rows))

    contact = get_only_contact(account)
    assert (contact["phone"], contact["birthday"]) == ("+442079460100", "1980-04-03")


def test_workbook_issue_has_the_row_number_of_the_sheet(account):
    content = build_workbook(People={3: ["Name", "Email"], 7: ["Ann", "none"]})

    (issue,) = import_file(account, "crm_csv", content)["issues"]

    assert issue["examples"] == [{"rowNumber": 7, "value": "none"}]


def test_workbook_preview_opens_the_sheet_with_contacts(account):
    preview = preview_file(account, "crm_csv", TWO_SHEETS)

    assert (preview["sheetName"], preview["sheetNames"]) == ("People", ["Prices", "People"])


def test_workbook_is_imported_with_the_chosen_sheet_and_mapping(account):
    mapping = json.dumps([{"index": 0, "field": "name"}])

    import_file(account, "crm_csv", TWO_SHEETS, sheetName="Prices", columnMapping=mapping)

    assert get_only_contact(account)["name"] == "Oak"


def test_unknown_sheet_is_refused(account):
    assert preview_file(account, "crm_csv", TWO_SHEETS, sheetName="X")["code"] == "unknown_sheet"
