import json

import pytest

from tests.briefcase.support import upload_file
from tests.drafts.helpers import create_draft
from tests.signals.helpers import run_check
from tests.support.accounts import format_days_ago
from tests.support.database_dump import find_in_dump
from tests.support.imports import (
    build_vcard,
    get_only_contact,
    import_crm,
    import_network,
    list_contacts,
)
from tests.support.jobs import run_job, run_queued_tasks

CRM_LINES = (
    "Record ID,Name,Nickname,Email,Email 2,Phone,Work Phone,City,Notes,Birthday",
    "ZQ771,Hesper Dunmoor,Hessie,hesper@tallow.example,hd@moor.example,202-555-0141,ask Corvane,"
    "Tucson,Keeps alpacas,1981-04-17",
)
NETWORK_LINE = "Hesper,Dunmoor,linkedin.com/in/hdmoor,hesper@tallow.example,{},{},14 Mar 2019"
PERSONAL_VALUES = [
    *("Hesper", "Dunmoor", "Hessie", "tallow.example", "moor.example", "2025550141", "Corvane"),
    *("Tucson", "alpacas", "1981-04-17", "ZQ771", "hdmoor"),
    *("Thistledown", "Foreman", "Ombry", "Surveyor", "harbour", "kayak", "lighthouse", "marmalade"),
]


@pytest.fixture
def contact_id(context, account):
    """A contact with two sources, a job change, and one of each kind of record."""
    import_network(account, NETWORK_LINE.format("Thistledown", "Foreman"))
    import_crm(account, *CRM_LINES)
    import_network(account, NETWORK_LINE.format("Ombry", "Surveyor"))
    contact_id = get_only_contact(account)["id"]
    account.open_today()
    account.log_touch(contact_id, note="Met at the harbour")
    account.save("followUps", contactId=contact_id, text="Lend the kayak")
    account.save("drafts", contactId=contact_id, channel="email", body="See the lighthouse")
    note = {"contactId": contact_id, "text": "Loves marmalade", "recordedAt": format_days_ago(0)}
    account.client.post("/extractions", json=note)
    run_queued_tasks(context)
    run_check(account)
    return contact_id


def test_dump_holds_every_value_of_a_live_contact(database_url, contact_id):
    assert find_in_dump(database_url, PERSONAL_VALUES) == PERSONAL_VALUES


def test_dump_holds_no_value_of_a_deleted_contact(database_url, account, contact_id):
    account.delete("contacts", contact_id)

    assert find_in_dump(database_url, PERSONAL_VALUES) == []


def test_import_that_skips_a_deleted_contact_stores_none_of_its_values(
    database_url, account, contact_id
):
    account.delete("contacts", contact_id)

    import_crm(account, *CRM_LINES)

    assert find_in_dump(database_url, PERSONAL_VALUES) == []


def test_deletion_erases_a_contact_that_was_merged_into_it(database_url, account, contact_id):
    target_id = account.create_contact("Ann Lee")["id"]
    account.client.post(f"/contacts/{contact_id}/merge", json={"targetContactId": target_id})

    account.delete("contacts", target_id)

    assert find_in_dump(database_url, PERSONAL_VALUES) == []


def test_full_pull_holds_no_value_of_a_deleted_contact(account, contact_id):
    account.delete("contacts", contact_id)

    pulled_text = json.dumps(account.pull()[0])

    assert [value for value in PERSONAL_VALUES if value in pulled_text] == []


def test_removed_email_leaves_the_database(database_url, account):
    contact = account.create_contact(email="maya@acme.con")

    account.save("contacts", id=contact["id"], email="maya@acme.com")

    assert find_in_dump(database_url, ["acme.con"]) == []


def test_deleted_tag_and_file_keep_no_name(database_url, account):
    tag_id = account.save("tags", name="Divorce clients")["id"]
    file_id = upload_file(account.client, filename="Dunmoor offer.pdf").json()["id"]

    account.delete("tags", tag_id)
    account.delete("briefcaseFiles", file_id)

    assert find_in_dump(database_url, ["Divorce", "Dunmoor"]) == []


@pytest.mark.parametrize(
    ("job_time", "expected_values"),
    [("2027-01-12T09:59Z", ["harbour", "kayak"]), ("2027-01-12T10:01Z", [])],
)
def test_deleted_touch_and_follow_up_are_erased_after_an_hour(
    set_time, database_url, context, account, job_time, expected_values
):
    contact_id = account.create_contact()["id"]
    account.delete("touches", account.log_touch(contact_id, note="Met at the harbour")["id"])
    account.delete("followUps", account.save("followUps", contactId=contact_id, text="kayak")["id"])
    set_time(job_time)

    run_job(context, "erase-deleted-records")

    assert find_in_dump(database_url, ["harbour", "kayak"]) == expected_values


@pytest.mark.parametrize("new_name", ["Dunmoor offer.pdf", "Dunmoor final.pdf"])
def test_deleted_file_leaves_no_name_in_the_touch_that_shared_it(database_url, account, new_name):
    file_id = upload_file(account.client, filename="Dunmoor offer.pdf").json()["id"]
    account.log_touch(account.create_contact()["id"], sharedFileName="Dunmoor offer.pdf")
    account.save("briefcaseFiles", id=file_id, name=new_name)

    account.delete("briefcaseFiles", file_id)

    assert find_in_dump(database_url, ["Dunmoor"]) == []


def test_touch_keeps_a_name_that_another_file_still_has(account):
    file_ids = [upload_file(account.client, filename="Deck.pdf").json()["id"] for _ in range(2)]
    touch = account.log_touch(account.create_contact()["id"], sharedFileName="Deck.pdf")

    account.delete("briefcaseFiles", file_ids[0])

    assert account.get_record("touches", touch["id"])["sharedFileName"] == "Deck.pdf"


@pytest.fixture
def draft_from_note(account):
    contact_id = account.create_contact()["id"]
    note = {"contactId": contact_id, "text": "She loves sailing", "recordedAt": format_days_ago(0)}
    account.client.post("/extractions", json=note)
    account.save("extractions", id=account.list_records("extractions")[0]["id"], accepted=True)
    draft = create_draft(account, contact_id)
    assert draft["basedOn"] == ["Sailing"]
    return draft


@pytest.mark.usefixtures("draft_from_note")
def test_deleted_note_leaves_no_text_in_a_draft(database_url, account):
    account.delete("voiceNotes", account.list_records("voiceNotes")[0]["id"])

    assert find_in_dump(database_url, ["sailing", "Sailing"]) == []


def test_deleted_note_spares_a_draft_that_the_user_is_editing(set_time, account, draft_from_note):
    set_time("2027-01-12T09:05Z")
    account.save("drafts", id=draft_from_note["id"], body="My own words")

    account.delete("voiceNotes", account.list_records("voiceNotes")[0]["id"])

    (draft,) = account.list_records("drafts")
    assert (draft["body"], draft["basedOn"]) == ("My own words", [])


def test_erased_touch_deletes_only_the_drafts_that_could_quote_it(set_time, context, account):
    contact_id = account.create_contact()["id"]
    touch = account.log_touch(contact_id, note="She loves sailing")
    create_draft(account, contact_id)
    account.delete("touches", touch["id"])
    set_time("2027-01-12T10:01Z")
    later_draft = create_draft(account, contact_id)

    run_job(context, "erase-deleted-records")

    assert account.list_records("drafts") == [later_draft]


@pytest.mark.parametrize("is_imported_again", [False, True])
def test_deleted_contact_leaves_no_name_in_the_import_history(
    database_url, context, account, is_imported_again
):
    def import_card():
        file = ("Hesper Dunmoor.vcf", build_vcard("FN:Hesper Dunmoor"))
        account.client.post("/imports/addressbook/file", files={"file": file})
        run_queued_tasks(context)

    import_card()
    account.delete("contacts", get_only_contact(account)["id"])
    if is_imported_again:
        import_card()

    assert find_in_dump(database_url, ["Dunmoor"]) == []


def test_contacts_over_the_plan_limit_can_be_deleted_and_are_erased(database_url, create_account):
    account = create_account(plan="free")
    import_crm(account, "Name", *(f"Ann Lee{index:02}" for index in range(60)))

    response = account.client.post("/contacts/delete-over-plan-limit", json={})

    assert response.json() == {"deletedCount": 10}
    names = [f"Ann Lee{index:02}" for index in range(60)]
    assert find_in_dump(database_url, names) == [item["name"] for item in list_contacts(account)]


def test_deletion_over_the_plan_limit_ignores_an_active_contact(account):
    body = {"contactIds": [account.create_contact()["id"]]}

    response = account.client.post("/contacts/delete-over-plan-limit", json=body)

    assert response.json() == {"deletedCount": 0}
