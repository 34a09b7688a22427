import json

import pytest

from tests.briefcase.support import upload_file
from tests.signals.helpers import run_check
from tests.support.accounts import format_days_ago
from tests.support.database_dump import find_in_dump
from tests.support.imports import get_only_contact, import_crm, import_network, list_contacts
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
