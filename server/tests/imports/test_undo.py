import pytest

from tests.signals.helpers import import_maya, list_summaries
from tests.support.accounts import build_edit
from tests.support.database_dump import find_in_dump
from tests.support.imports import (
    build_rows,
    complete_import,
    complete_import_action,
    get_only_contact,
    get_summary,
    import_crm,
    list_contacts,
    request_import_action,
    start_import,
)
from tests.support.jobs import run_job, run_queued_tasks
from warmlist.imports.history import undo

HEADER = "Name,Email,Phone,Company,Tags,Last Contacted"
ANN = "Ann Lee,ann@example.com,202-555-0101,Acme,Golf,2026-03-14"
ID_HEADER = "Record ID,Name,Email"


def undo_import(account, summary):
    return complete_import_action(account, summary, "undo")


def count_records(account):
    return [
        len(account.list_records(name)) for name in ("contacts", "touches", "tags", "contactTags")
    ]


def test_undo_leaves_nothing_of_the_file(database_url, account):
    summary = undo_import(account, import_crm(account, HEADER, ANN, "Bo Park,bad address,,,,"))

    assert (summary["undoStatus"], summary["removedContactCount"]) == ("done", 2)
    assert find_in_dump(database_url, ["Ann Lee", "Golf", "bad address"]) == []


def test_device_learns_of_an_undo_through_a_full_pull(account):
    summary = import_crm(account, HEADER, ANN)
    _, cursor = account.pull()

    undo_import(account, summary)

    page = account.client.get("/sync", params={"since": cursor}).json()
    assert (page["isReset"], page["changes"]["contacts"]) == (True, [])


@pytest.mark.parametrize("deleted_collection", [None, "contacts", "touches", "tags", "contactTags"])
def test_same_file_imports_whole_after_an_undo(account, deleted_collection):
    summary = import_crm(account, HEADER, ANN)
    if deleted_collection:
        account.delete(deleted_collection, account.list_records(deleted_collection)[0]["id"])
    undo_import(account, summary)

    import_crm(account, HEADER, ANN)

    assert count_records(account) == [1, 1, 1, 1]


@pytest.mark.parametrize(
    "add_to_contact",
    [
        lambda account, contact_id: account.save("contacts", id=contact_id, tier="top"),
        lambda account, contact_id: account.log_touch(contact_id),
        lambda account, contact_id: account.save("followUps", contactId=contact_id, text="Call"),
        lambda account, _: account.save(
            "touches", id=account.list_records("touches")[0]["id"], note="Lunch"
        ),
        lambda account, _: complete_import(
            account, "phone", contacts=[{"emails": ["ann@example.com"]}]
        ),
        lambda account, _: import_crm(account, "Name,Email,City", "Ann Lee,ann@example.com,Boston"),
    ],
    ids=["edit", "touch", "follow-up", "note on an imported touch", "other source", "other file"],
)
def test_contact_that_has_since_been_added_to_stays(account, add_to_contact):
    summary = import_crm(account, HEADER, ANN)
    add_to_contact(account, get_only_contact(account)["id"])

    summary = undo_import(account, summary)

    assert (summary["keptContactCount"], get_only_contact(account)["name"]) == (1, "Ann Lee")


def test_contact_kept_for_a_later_import_goes_with_it(account):
    first_summary = import_crm(account, HEADER, ANN)
    second_summary = complete_import(account, "phone", contacts=[{"emails": ["ann@example.com"]}])
    undo_import(account, first_summary)

    undo_import(account, second_summary)

    assert list_contacts(account) == []


def test_imported_tag_stays_while_the_user_has_given_it_to_someone(account):
    summary = import_crm(account, HEADER, ANN)
    tag_id = account.list_records("tags")[0]["id"]
    account.save("contactTags", contactId=account.create_contact()["id"], tagId=tag_id)

    undo_import(account, summary)

    assert count_records(account) == [1, 0, 1, 1]


def test_value_that_the_user_has_since_changed_stays(account):
    contact = account.create_contact("Ann Lee", email="ann@example.com")
    summary = import_crm(account, HEADER, ANN)
    account.save("contacts", id=contact["id"], company="Globex")

    undo_import(account, summary)

    contact = get_only_contact(account)
    assert (contact["company"], contact["phone"], contact["sources"]) == ("Globex", None, [])


@pytest.mark.parametrize(
    ("edit", "expected_emails"),
    [
        ({}, ("old@example.com", [])),
        ({"alternateEmails": []}, (None, [])),
        ({"email": "own@example.com"}, ("own@example.com", ["old@example.com"])),
    ],
)
def test_replaced_email_returns_unless_the_user_has_removed_it(account, edit, expected_emails):
    import_crm(account, ID_HEADER, "7,Ann Lee,old@example.com")
    summary = import_crm(account, ID_HEADER, "7,Ann Lee,new@example.com")
    account.save("contacts", id=get_only_contact(account)["id"], **edit)

    undo_import(account, summary)

    contact = get_only_contact(account)
    assert (contact["email"], contact["alternateEmails"]) == expected_emails


def test_undo_restores_the_job_and_removes_its_signal(account):
    import_maya(account, "Manager")

    undo_import(account, import_maya(account, "Director"))

    assert (get_only_contact(account)["title"], list_summaries(account)) == ("Manager", [])


def test_undo_keeps_a_contact_that_the_user_merged_another_into(account):
    source_id = account.create_contact("Ann Lee", about="Typed by hand")["id"]
    summary = import_crm(account, HEADER, ANN)
    target_id = next(item["id"] for item in list_contacts(account) if item["id"] != source_id)
    account.client.post(f"/contacts/{source_id}/merge", json={"targetContactId": target_id})

    undo_import(account, summary)

    assert get_only_contact(account)["about"] == "Typed by hand"


def test_undo_counts_every_created_contact_after_merges(account):
    account.create_contact("Ann Lee")
    account.create_contact("Fay Gold")
    summary = import_crm(account, "Name", "Bo Park", "Cy Diaz", "Di Egan", "Ed Fox", "Gus Hale")
    ann, bo, cy, di, ed, fay, _ = (contact["id"] for contact in list_contacts(account))
    for source_id, target_id in ((bo, ann), (cy, di), (fay, ed)):
        account.client.post(f"/contacts/{source_id}/merge", json={"targetContactId": target_id})

    summary = undo_import(account, summary)

    assert (summary["removedContactCount"], summary["keptContactCount"]) == (3, 2)


@pytest.mark.parametrize("fields", [{"name": "Annie Lee"}, {"about": "Sails"}])
def test_update_queued_for_a_removed_contact_creates_nothing(account, fields):
    summary = import_crm(account, HEADER, ANN)
    contact_id = get_only_contact(account)["id"]
    undo_import(account, summary)

    (result,) = account.push({**build_edit("contacts", id=contact_id, **fields), "isUpdate": True})

    assert (result["error"]["code"], list_contacts(account)) == ("not_found", [])


def test_edit_queued_for_a_removed_contact_is_rejected(account):
    summary = import_crm(account, "Name,Company,Title", "Ann Lee,Acme,Owner", "Ann Lee,Acme,CEO")
    source_id, target_id = (contact["id"] for contact in list_contacts(account))
    account.client.post(f"/contacts/{source_id}/merge", json={"targetContactId": target_id})
    undo_import(account, summary)

    (result,) = account.push(build_edit("followUps", contactId=source_id, text="Call"))

    assert result["error"]["code"] == "parent_not_found"


def test_undo_on_the_free_plan_gives_the_slots_to_a_later_import(create_account):
    account = create_account(plan="free")
    summary = import_crm(account, "Name", *(f"Wrong Person{index}" for index in range(120)))
    import_crm(account, HEADER, ANN)

    summary = undo_import(account, summary)

    assert (summary["removedContactCount"], get_only_contact(account)["name"]) == (120, "Ann Lee")


def test_undo_shows_the_sources_previous_import(account):
    first_summary = import_crm(account, HEADER, ANN)

    undo_import(account, import_crm(account, "Name", "Bo Park", "Cy Diaz"))

    (connection,) = account.list_records("sourceConnections")
    assert (connection["lastImportId"], connection["createdCount"]) == (first_summary["id"], 1)


def test_large_import_is_undone_by_a_worker(context, account, monkeypatch):
    monkeypatch.setattr(undo, "MAX_INLINE_ROW_COUNT", 1)
    import_id = import_crm(account, "Name", "Bo Park", "Cy Diaz")["id"]

    assert request_import_action(account, import_id, "undo").json()["undoStatus"] == "running"
    run_queued_tasks(context)

    assert (get_summary(account, import_id)["undoStatus"], list_contacts(account)) == ("done", [])


def test_repeated_undo_spares_a_second_import_of_the_file(account):
    summary = undo_import(account, import_crm(account, HEADER, ANN))
    import_crm(account, HEADER, ANN)

    undo_import(account, summary)

    assert len(list_contacts(account)) == 1


def test_running_import_cannot_be_undone(account):
    import_id = start_import(account, "crm_csv", rows=build_rows(HEADER, ANN))

    assert request_import_action(account, import_id, "undo").json()["code"] == "import_not_undoable"


def test_import_cannot_be_undone_after_30_days(set_time, account):
    import_id = import_crm(account, HEADER, ANN)["id"]

    set_time("2027-02-11T09:01Z")

    assert request_import_action(account, import_id, "undo").json()["code"] == "import_not_undoable"


def test_sweep_forgets_the_replaced_values_after_30_days(set_time, database_url, context, account):
    import_crm(account, "Record ID,Name,City", "7,Ann Lee,Tucson")
    import_crm(account, "Record ID,Name,City", "7,Ann Lee,Boston")
    set_time("2027-02-11T09:01Z")

    run_job(context, "import-sweep")

    assert find_in_dump(database_url, ["Tucson"]) == []
