import json

import pytest

from tests.support.imports import (
    NETWORK_HEADER,
    build_network_rows,
    build_rows,
    complete_import,
    get_only_contact,
    get_summary,
    import_crm,
    start_import,
)
from tests.support.jobs import run_queued_tasks
from warmlist.imports.rows import MAX_IMPORT_BYTE_COUNT


def preview_rows(account, *lines):
    return account.client.post("/imports/crm_csv/preview", json={"rows": build_rows(*lines)}).json()


@pytest.mark.parametrize(
    ("kind", "body", "expected_code"),
    [
        ("crm_csv", {"rows": [[" "]]}, "empty_file"),
        ("crm_csv", {"rows": [["BEGIN:VCARD"], ["FN:Ann"]]}, "unexpected_vcard"),
        ("crm_csv", {"rows": build_rows("Name,Job Title", ",Owner")}, "no_contacts_found"),
        ("network", {"rows": build_rows(NETWORK_HEADER)}, "no_contacts_found"),
        (
            "network",
            {"rows": build_rows("First Name,Last Name,Headline")},
            "not_connections_export",
        ),
        ("phone", {"contacts": []}, "no_contacts_found"),
        ("phone", {"rows": [["Name"], ["Ann"]]}, "validation_failed"),
        ("mail", {}, "validation_failed"),
        (
            "crm_csv",
            {"rows": [["Name"], ["Ann"]], "columnMapping": [{"index": 1, "field": "name"}]},
            "invalid_column_mapping",
        ),
    ],
)
def test_unusable_input_is_refused_with_its_cause(account, kind, body, expected_code):
    response = account.client.post(f"/imports/{kind}", json=body)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
    assert account.list_records("sourceConnections") == []


@pytest.mark.parametrize(
    ("kind", "body"),
    [
        ("crm_csv", {"rows": [["Name"]] + [["Ann"]] * 50_001}),
        ("phone", {"contacts": [{}] * 50_001}),
    ],
)
def test_more_than_50000_rows_are_refused_with_the_limit(account, kind, body):
    error = account.client.post(f"/imports/{kind}", json=body).json()

    assert (error["code"], error["details"]) == ("too_many_rows", {"limit": 50_000})


def test_more_than_50_megabytes_are_refused_with_the_limit(account):
    response = account.client.post("/imports/phone", content=bytes(MAX_IMPORT_BYTE_COUNT + 1))

    assert (response.status_code, response.json()["details"]) == (413, {"maxBytes": 52_428_800})


def test_short_rows_under_a_very_wide_header_are_refused(account):
    rows = [["Email"] * 2000] + [["Ann"]] * 10_001

    assert account.client.post("/imports/crm_csv", json={"rows": rows}).status_code == 413


def test_large_file_without_contacts_fails_in_the_job(account):
    summary = import_crm(account, "Name,Job Title", *[",Owner"] * 201)

    assert (summary["status"], summary["error"]) == ("failed", "no_contacts_found")


def test_nul_and_unpaired_surrogate_cost_no_row(context, account):
    body = json.dumps({"rows": [["Name", "Email"], ["A\x00nn\ud800", "\x00\ud800x"]]})

    account.client.post(
        "/imports/crm_csv", content=body, headers={"Content-Type": "application/json"}
    )
    run_queued_tasks(context)

    assert get_only_contact(account)["name"] == "Ann"


def test_column_mapping_replaces_the_suggestion(account):
    mapping = [{"index": 1, "field": "name"}, {"index": 0, "field": "company"}]

    import_crm(account, "Name,Who", "Acme,Ann Lee", columnMapping=mapping)

    contact = get_only_contact(account)
    assert (contact["name"], contact["company"]) == ("Ann Lee", "Acme")


def test_summary_lists_skipped_rows_before_dropped_values(account):
    summary = import_crm(account, "Name,Phone,Job Title", "Ann,none,", ",,Owner")

    assert [
        (issue["code"], issue["isRowSkipped"], issue["examples"]) for issue in summary["issues"]
    ] == [
        ("no_contact_data", True, [{"rowNumber": 3, "value": ""}]),
        ("invalid_phone", False, [{"rowNumber": 2, "value": "none"}]),
    ]


def test_source_connection_shows_importing_until_the_job_ends(account):
    import_id = start_import(account, "network", rows=build_network_rows(2))

    assert get_summary(account, import_id)["status"] == "importing"
    assert account.list_records("sourceConnections")[0]["status"] == "importing"


def test_source_connection_shows_the_result(account):
    summary = complete_import(account, "network", rows=build_network_rows(2))

    (connection,) = account.list_records("sourceConnections")
    assert (connection["status"], connection["createdCount"]) == ("done", 2)
    assert connection["lastImportId"] == summary["id"]


def test_another_user_cannot_read_an_import(account, other_account):
    import_id = start_import(account, "network", rows=build_network_rows(1))

    assert other_account.client.get(f"/imports/{import_id}").status_code == 404


def test_preview_describes_each_column(account):
    preview = preview_rows(account, "Clients", "Name,Born", "Ann,03/04/1980", "Bo,")

    assert (preview["headerRowIndex"], preview["dataRowCount"]) == (1, 2)
    assert [list(column.values()) for column in preview["columns"]] == [
        [0, "Name", ["Ann", "Bo"], "name", False],
        [1, "Born", ["03/04/1980"], None, True],
    ]


def test_preview_of_unknown_headers_leaves_the_mapping_to_the_user(account):
    preview = preview_rows(account, "Nor,Enpresa", "Ann,Acme")

    assert [column["field"] for column in preview["columns"]] == [None, None]
