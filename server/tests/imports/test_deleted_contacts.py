import pytest

from tests.support.imports import (
    complete_import,
    complete_import_action,
    get_only_contact,
    get_summary,
    import_crm,
    import_network,
    list_contacts,
    request_import_action,
)
from tests.support.jobs import run_job

HEADER = "Record ID,Name,Email,Phone,Tags,Last Contacted"
ROBERT = "7,Robert Lee,lees@example.com,202-555-0101,Golf,2026-03-14"


def delete_all_contacts(account):
    for contact in list_contacts(account):
        account.delete("contacts", contact["id"])


@pytest.fixture
def deleted_robert(account):
    import_crm(account, HEADER, ROBERT)
    delete_all_contacts(account)


def test_reimport_skips_a_deleted_contact_and_offers_it(account, deleted_robert):
    summary = import_crm(account, HEADER, ROBERT)

    assert list_contacts(account) == []
    assert (summary["skippedRowCount"], summary["restorableContactCount"]) == (1, 1)


@pytest.mark.parametrize(
    ("phone_contact", "expected_count"),
    [
        ({"name": "Bob Lee", "emails": ["lees@example.com"]}, 0),
        ({"name": "Lee, Robert", "phones": ["202-555-0101"]}, 0),
        ({"emails": ["lees@example.com"]}, 0),
        ({"name": "Ann Lee", "emails": ["lees@example.com"], "phones": ["202-555-0101"]}, 1),
        ({"name": "Robert Lee", "emails": ["other@example.com"]}, 1),
    ],
)
def test_other_source_skips_only_the_deleted_person(
    account, deleted_robert, phone_contact, expected_count
):
    assert (
        complete_import(account, "phone", contacts=[phone_contact])["createdCount"]
        == expected_count
    )


def test_record_id_of_a_deleted_contact_does_not_block_a_stranger(account, deleted_robert):
    assert import_crm(account, "Record ID,Name", "7,John Alvarez")["createdCount"] == 1


def test_network_export_without_urls_skips_a_deleted_connection(account):
    import_network(account, "Ann,Lee,linkedin.com/in/ann,,Acme,Owner,14 Mar 2024")
    delete_all_contacts(account)

    assert import_network(account, "Ann,Lee,,,Acme,Owner,14 Mar 2024")["createdCount"] == 0


def test_deletion_does_not_affect_another_account(other_account, deleted_robert):
    assert import_crm(other_account, HEADER, ROBERT)["createdCount"] == 1


def test_live_contact_wins_over_a_deleted_one(account, deleted_robert):
    account.create_contact("Robert Lee", email="lees@example.com")

    import_crm(account, HEADER, ROBERT)

    assert get_only_contact(account)["sources"] == ["crm_csv"]


def test_adding_back_imports_the_whole_row(create_account):
    account = create_account(timezone="America/Los_Angeles")
    import_crm(account, HEADER, ROBERT)
    original = get_only_contact(account)
    delete_all_contacts(account)

    complete_import_action(account, import_crm(account, HEADER, ROBERT), "restore-deleted")

    compared_fields = ("name", "email", "phone", "lastTouchAt")
    restored = get_only_contact(account)
    assert [restored[name] for name in compared_fields] == [
        original[name] for name in compared_fields
    ]
    assert len(account.list_records("contactTags")) == 1


def test_adding_back_corrects_the_summary(account, deleted_robert):
    summary = import_crm(account, HEADER, ROBERT, "8,Bo Park,,,,")

    summary = complete_import_action(account, summary, "restore-deleted")

    counts = [
        summary[name] for name in ("createdCount", "skippedRowCount", "restorableContactCount")
    ]
    assert (summary["status"], counts) == ("done", [2, 0, 0])


def test_offer_to_add_back_ends_after_a_day(set_time, context, account, deleted_robert):
    import_id = import_crm(account, HEADER, ROBERT)["id"]
    set_time("2027-01-13T09:01Z")

    run_job(context, "import-sweep")

    assert get_summary(account, import_id)["restorableContactCount"] == 0
    response = request_import_action(account, import_id, "restore-deleted")
    assert response.json()["code"] == "nothing_to_restore"


def test_rows_of_an_import_deleted_by_hand_do_not_take_the_free_slots(create_account):
    account = create_account(plan="free")
    import_crm(account, "Name", *(f"Wrong Person{index}" for index in range(120)))
    delete_all_contacts(account)

    import_crm(account, "Name", "Ann Lee", "Bo Park")

    assert [contact["name"] for contact in list_contacts(account)] == ["Ann Lee", "Bo Park"]
