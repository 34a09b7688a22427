import csv
import io

import pytest

from tests.shortlists.builders import add_contact, add_overdue_contacts, add_signal, list_names
from tests.support.imports import (
    complete_import,
    get_only_contact,
    import_crm,
    import_network,
    import_vcards,
    list_contacts,
)

MAYA = "Maya,Okafor,https://www.linkedin.com/in/maya,,Northwind,{title},14 Mar 2020"
CUSTOMER = ("Name,Email,Lifecycle Stage", "Maya Okafor,maya@example.com,Customer")


def set_archived(account, contact, is_archived=True):
    return account.save("contacts", id=contact["id"], isArchived=is_archived)


def test_archived_contact_is_never_listed(context, account):
    contact = add_contact(account, "Pizza Place", days_overdue=9, isArchived=True)
    add_signal(context, account, contact)
    account.save("followUps", contactId=contact["id"], text="Order", dueDate="2020-01-01")

    assert list_names(account) == []


def test_archiving_hides_a_listed_contact(account):
    contacts = add_overdue_contacts(account, 5)
    account.open_today()

    set_archived(account, contacts[2])

    assert list_names(account) == ["Overdue 5", "Overdue 4", "Overdue 2", "Overdue 1"]


def test_unarchiving_returns_the_item_to_its_rank(account):
    contacts = add_overdue_contacts(account, 5)
    expected_items = account.open_today()["items"]
    set_archived(account, contacts[2])
    account.open_today()

    set_archived(account, contacts[2], False)

    assert account.open_today()["items"] == expected_items


def test_archived_contact_follows_an_import_without_a_signal(account):
    import_network(account, MAYA.format(title="Manager"))
    set_archived(account, get_only_contact(account))

    import_network(account, MAYA.format(title="Director"))

    contact = get_only_contact(account)
    assert (contact["title"], contact["isArchived"]) == ("Director", True)
    assert account.list_records("signals") == []


def test_feed_omits_the_signals_of_an_archived_contact(context, account):
    add_signal(context, account, account.create_contact(isArchived=True))

    assert account.client.get("/signals").json()["signals"] == []


def test_picker_omits_an_archived_contact(account):
    import_crm(account, *CUSTOMER)

    set_archived(account, get_only_contact(account))

    assert account.client.get("/imports/tier-suggestions").json()["suggestions"] == []
    assert account.client.get("/key-people").json()["people"] == []


def test_confirmed_tier_gets_no_suggestion(account):
    import_crm(account, *CUSTOMER)

    account.save("contacts", id=get_only_contact(account)["id"], isTierConfirmed=True)

    assert account.client.get("/imports/tier-suggestions").json()["suggestions"] == []


def test_archived_contacts_count_towards_the_free_plan(create_account):
    account = create_account(plan="free")
    for index in range(50):
        account.create_contact(f"Shop {index}", isArchived=True)

    assert account.edit("contacts", name="Maya Okafor")["status"] != "applied"


def test_pick_takes_the_slot_of_an_archived_contact_first(create_account):
    account = create_account(plan="free")
    for index in range(49):
        account.create_contact(f"Person {index}")
    account.create_contact("Pizza Place", tier="top", isArchived=True)
    import_crm(account, *CUSTOMER)
    (suggestion,) = account.client.get("/imports/tier-suggestions").json()["suggestions"]

    picks = [{"contactId": suggestion["contactId"], "tier": "top"}]
    account.client.post("/key-people", json={"picks": picks})

    names = {contact["name"] for contact in list_contacts(account)}
    assert names & {"Maya Okafor", "Pizza Place"} == {"Maya Okafor"}


def test_undoing_an_import_removes_its_archived_contacts(account):
    summary = import_crm(account, *CUSTOMER)
    set_archived(account, get_only_contact(account))

    account.client.post(f"/imports/{summary['id']}/undo")

    assert list_contacts(account) == []


def test_merging_with_an_unarchived_contact_unarchives(account):
    target, source = account.create_contact(isArchived=True), account.create_contact("M Okafor")

    account.client.post(f"/contacts/{source['id']}/merge", json={"targetContactId": target["id"]})

    assert get_only_contact(account)["isArchived"] is False


@pytest.mark.parametrize("extension", ["csv", "vcf"])
def test_archive_survives_an_export_and_import(account, other_account, extension):
    account.create_contact("Maya Okafor")
    account.create_contact("Pizza Place", isArchived=True)
    text = account.client.get(f"/exports/contacts.{extension}").content.decode("utf-8-sig")

    if extension == "csv":
        complete_import(other_account, "crm_csv", rows=list(csv.reader(io.StringIO(text))))
    else:
        import_vcards(other_account, text)

    assert [contact["isArchived"] for contact in list_contacts(other_account)] == [False, True]
