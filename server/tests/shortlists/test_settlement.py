import pytest

from tests.shortlists.builders import (
    add_contact,
    add_overdue_contacts,
    add_signal,
    import_backlog,
    list_names,
    list_today,
)
from tests.support.imports import import_crm

YESTERDAY = "2027-01-12T10:00:00.000Z"


def get_state(account):
    ((_, state),) = list_today(account, "state")
    return state


@pytest.fixture
def item(account):
    add_overdue_contacts(account, 1)
    return account.open_today()["items"][0]


@pytest.fixture
def yesterdays_item(set_time, account, item):
    """The item that an offline device still shows, after the server has built the next list."""
    set_time("2027-01-13T09:00Z")
    account.open_today()
    return item


def test_late_touch_settles_the_new_item(account, yesterdays_item):
    account.log_touch(yesterdays_item["contactId"], at=YESTERDAY, updatedAt=YESTERDAY)

    assert get_state(account) == "done"


@pytest.mark.parametrize(("day", "expected_state"), [("19", "snoozed"), ("13", "open")])
def test_late_snooze_settles_the_new_item_while_it_lasts(
    account, yesterdays_item, day, expected_state
):
    fields = {"state": "snoozed", "snoozedUntil": f"2027-01-{day}", "updatedAt": YESTERDAY}

    account.save("shortlistItems", id=yesterdays_item["id"], **fields)

    assert get_state(account) == expected_state


def test_skip_made_today_on_an_old_list_settles_the_new_item(account, yesterdays_item):
    account.save("shortlistItems", id=yesterdays_item["id"], state="skipped")

    assert get_state(account) == "skipped"


def test_skip_made_yesterday_leaves_the_new_item_open(account, yesterdays_item):
    account.save("shortlistItems", id=yesterdays_item["id"], state="skipped", updatedAt=YESTERDAY)

    assert get_state(account) == "open"


@pytest.mark.parametrize(
    "fields", [{"state": "skipped"}, {"state": "snoozed", "snoozedUntil": "2027-01-19"}]
)
def test_putting_back_an_old_item_reopens_the_new_one(account, yesterdays_item, fields):
    account.save("shortlistItems", id=yesterdays_item["id"], **fields)

    account.save("shortlistItems", id=yesterdays_item["id"], state="open", snoozedUntil=None)

    assert get_state(account) == "open"


def test_skip_before_the_shortlist_hour_holds_for_that_day_only(set_time, account, item):
    set_time("2027-01-13T07:00Z")
    account.save("shortlistItems", id=item["id"], state="skipped")

    set_time("2027-01-13T08:05Z")
    names_on_the_day = list_names(account)
    set_time("2027-01-14T08:05Z")

    assert (names_on_the_day, list_names(account)) == ([], ["Overdue 1"])


def test_touch_before_the_shortlist_hour_settles_yesterdays_item(set_time, account, item):
    set_time("2027-01-13T07:00Z")

    account.log_touch(item["contactId"])

    assert get_state(account) == "done"


def test_snoozing_the_contact_settles_the_item(account, item):
    account.save("contacts", id=item["contactId"], snoozedUntil="2027-03-01")

    record = account.get_record("shortlistItems", item["id"])
    assert (record["state"], record["snoozedUntil"]) == ("snoozed", "2027-03-01")


def test_waking_the_contact_reopens_the_item(account, item):
    account.save("shortlistItems", id=item["id"], state="snoozed", snoozedUntil="2027-03-01")

    account.save("contacts", id=item["contactId"], snoozedUntil=None)

    assert get_state(account) == "open"


def test_deleting_a_backdated_touch_reopens_the_item(account, item):
    account.delete("touches", account.log_touch(item["contactId"], days_ago=2)["id"])

    assert get_state(account) == "open"


def test_deleting_the_touch_returns_a_skipped_item_to_skipped(account, item):
    account.save("shortlistItems", id=item["id"], state="skipped")

    account.delete("touches", account.log_touch(item["contactId"])["id"])

    assert get_state(account) == "skipped"


def test_touch_before_a_signal_leaves_the_item_open(context, account):
    contact = add_contact(account, "Signal", 1)
    add_signal(context, account, contact)
    account.open_today()

    account.log_touch(contact["id"], days_ago=2)

    assert get_state(account) == "open"


def test_touch_before_the_latest_one_leaves_an_upcoming_item_open(account):
    contact = add_contact(account, "Upcoming", -4)
    account.open_today()

    account.log_touch(contact["id"], days_ago=200)

    assert get_state(account) == "open"


def test_imported_date_leaves_a_deferred_item_open(set_time, account):
    import_backlog(account, "Clerk")
    account.open_today()
    set_time("2027-01-13T09:00Z")
    account.open_today()

    import_crm(account, "Email,Last Contacted", "person0@example.com,2026-12-20")

    assert get_state(account) == "open"


@pytest.fixture
def moved_account(set_time, create_account):
    """An account that opened Wednesday's list in Sydney, and is now on Tuesday in Los Angeles."""
    account = create_account(timezone="Australia/Sydney")
    add_overdue_contacts(account, 1)
    set_time("2027-01-12T23:00Z")
    assert account.open_today()["date"] == "2027-01-13"
    account.save("users", id=str(account.id), timezone="America/Los_Angeles")
    return account


def test_move_west_leaves_no_list_after_today(moved_account):
    moved_account.open_today()

    for collection in ("shortlists", "shortlistItems"):
        assert [row["date"] for row in moved_account.list_records(collection)] == ["2027-01-12"]


def test_touch_settles_the_item_after_a_move_west(moved_account):
    moved_account.log_touch(moved_account.open_today()["items"][0]["contactId"])

    assert get_state(moved_account) == "done"


def test_deleted_date_gets_a_new_list_when_it_comes(set_time, moved_account):
    set_time("2027-01-13T18:00Z")

    assert list_names(moved_account) == ["Overdue 1"]
    assert [row["date"] for row in moved_account.list_records("shortlists")] == ["2027-01-13"]


def test_move_west_settles_the_earlier_list_that_is_current_again(set_time, create_account):
    account = create_account(timezone="Australia/Sydney")
    (contact,) = add_overdue_contacts(account, 1)
    account.open_today()
    set_time("2027-01-12T23:00Z")
    account.open_today()
    account.log_touch(contact["id"])

    account.save("users", id=str(account.id), timezone="America/Los_Angeles")

    assert get_state(account) == "done"
