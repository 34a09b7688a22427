import pytest

from tests.shortlists.builders import (
    add_contact,
    add_overdue_contacts,
    import_backlog,
    list_names,
    list_today,
    rebuild_today,
)
from tests.support.accounts import format_days_ago

BACKLOG_TITLES = [f"Clerk {letter}" for letter in "ABCDEFGHIJKL"]


@pytest.fixture
def fill_items(account):
    import_backlog(account, *BACKLOG_TITLES)
    return account.open_today()["items"]


def test_first_list_follows_contacts_that_are_typed_one_by_one(account):
    for number, days_ago in enumerate([20, 10, 5, *range(91, 100)]):
        contact = account.create_contact(f"Contact {number}")
        account.open_today()
        account.log_touch(contact["id"], days_ago=days_ago)
        account.open_today()

    assert {reason for _, reason in list_today(account)} == {"overdue"}


def test_first_list_takes_in_a_later_pick(account, fill_items):
    account.create_contact("Pick", tier="top")

    assert list_names(account)[0] == "Pick"
    assert len(account.list_records("shortlistItems")) == 6


def test_reopening_an_unchanged_first_list_changes_nothing(account, fill_items):
    _, cursor = account.pull()

    assert account.open_today()["items"] == fill_items
    assert account.pull(cursor)[1] == cursor


def test_first_list_is_fixed_by_a_skip(account, fill_items):
    account.save("shortlistItems", id=fill_items[3]["id"], state="skipped")

    account.create_contact("Pick", tier="top")

    assert "Pick" not in list_names(account)


@pytest.mark.parametrize("days_ago", [0, 1])
def test_first_list_is_fixed_by_a_recent_touch(account, fill_items, days_ago):
    account.log_touch(fill_items[3]["contactId"], days_ago=days_ago)

    account.create_contact("Pick", tier="top")

    assert "Pick" not in list_names(account)


def test_second_days_list_is_fixed(set_time, account, fill_items):
    set_time("2027-01-13T09:00Z")
    account.open_today()

    account.create_contact("Pick", tier="top")

    assert "Pick" not in list_names(account)


def test_rebuild_keeps_settled_items_at_their_ranks_and_chooses_the_rest(account):
    add_overdue_contacts(account, 6)
    items = account.open_today()["items"]
    account.log_touch(items[0]["contactId"])
    account.save("shortlistItems", id=items[2]["id"], state="skipped")
    account.save("shortlistItems", id=items[5]["id"], state="snoozed", snoozedUntil="2027-02-01")
    add_contact(account, "Far overdue", 300)

    rebuilt_list = rebuild_today(account)

    assert rebuilt_list == account.open_today()
    assert list_today(account, "state") == [
        ("Overdue 6", "done"),
        ("Far overdue", "open"),
        ("Overdue 4", "skipped"),
        ("Overdue 5", "open"),
        ("Overdue 3", "open"),
        ("Overdue 1", "snoozed"),
    ]


def test_rebuild_of_an_unchanged_account_keeps_the_list(account, fill_items):
    assert rebuild_today(account)["items"] == fill_items


def test_rebuild_follows_a_smaller_list_size(account, fill_items):
    account.save("users", id=str(account.id), shortlistSize=5)

    assert rebuild_today(account)["items"] == fill_items[:5]


def test_dropped_contact_keeps_their_turn(set_time, account, fill_items):
    account.create_contact("Pick", tier="top")
    rebuild_today(account)

    set_time("2027-01-13T09:00Z")

    assert account.open_today()["items"][1]["contactId"] == fill_items[5]["contactId"]


def test_snooze_of_a_dropped_item_still_snoozes_the_contact(account, fill_items):
    dropped_item = fill_items[5]
    account.create_contact("Pick", tier="top")
    rebuild_today(account)

    record = account.save(
        "shortlistItems", id=dropped_item["id"], state="snoozed", snoozedUntil="2027-02-01"
    )

    assert record["deletedAt"] == format_days_ago(0)
    assert account.get_record("contacts", dropped_item["contactId"])["snoozedUntil"] == "2027-02-01"
