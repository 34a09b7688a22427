from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.billing.support import set_plan
from tests.shortlists.builders import add_contact, add_overdue_contacts, list_names, list_today
from warmlist.imports.models import SourceConnection


@pytest.fixture
def item(account):
    add_overdue_contacts(account, 1)
    return account.open_today()["items"][0]


def start_import(context, account):
    with context.open_session() as session:
        session.add(SourceConnection(user_id=account.id, kind="network", status="importing"))


def test_full_list_is_fixed_for_the_day(account):
    add_overdue_contacts(account, 5)
    shortlist = account.open_today()

    add_contact(account, "Far overdue", 300)

    assert account.open_today() == shortlist


def test_short_list_is_appended_to(account, item):
    add_contact(account, "Far overdue", 300)

    assert list_today(account, "rank") == [("Overdue 1", 1), ("Far overdue", 2)]


def test_opening_an_unchanged_short_list_makes_no_new_version(account, item):
    _, cursor = account.pull()

    account.open_today()

    assert account.pull(cursor)[1] == cursor


def test_first_list_waits_for_a_running_import(context, account):
    add_overdue_contacts(account, 1)
    start_import(context, account)

    assert list_names(account) == []


def test_later_list_does_not_wait_for_a_running_import(set_time, context, account, item):
    start_import(context, account)

    set_time("2027-01-13T09:00Z")

    assert list_names(account) == ["Overdue 1"]


def test_concurrent_opens_build_one_list(account):
    add_overdue_contacts(account, 8)

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda _: account.open_today(), range(8)))

    assert len(account.list_records("shortlistItems")) == 6


def test_touch_logged_elsewhere_marks_the_item_done(account, item):
    account.log_touch(item["contactId"])

    assert list_today(account, "state") == [("Overdue 1", "done")]


@pytest.mark.parametrize(("days_ago", "expected_state"), [(1, "done"), (29, "done"), (30, "open")])
def test_backdated_touch_settles_the_item_unless_the_contact_stays_due(
    account, item, days_ago, expected_state
):
    account.log_touch(item["contactId"], days_ago=days_ago)

    assert list_today(account, "state") == [("Overdue 1", expected_state)]


def test_deleting_the_touch_reopens_the_item(account, item):
    account.delete("touches", account.log_touch(item["contactId"])["id"])

    assert list_today(account, "state") == [("Overdue 1", "open")]


@pytest.mark.parametrize(("day", "expected_names"), [("14", []), ("15", ["Overdue 1"])])
def test_snooze_hides_the_contact_until_its_date(set_time, account, item, day, expected_names):
    account.save("shortlistItems", id=item["id"], state="snoozed", snoozedUntil="2027-01-15")

    set_time(f"2027-01-{day}T09:00Z")

    assert list_names(account) == expected_names


def test_undoing_a_snooze_clears_it_from_the_contact(account, item):
    account.save("shortlistItems", id=item["id"], state="snoozed", snoozedUntil="2027-01-15")

    account.save("shortlistItems", id=item["id"], state="open")

    assert account.get_record("contacts", item["contactId"])["snoozedUntil"] is None


def test_skipped_contact_returns_the_next_day(set_time, account, item):
    account.save("shortlistItems", id=item["id"], state="skipped")
    assert list_today(account, "state") == [("Overdue 1", "skipped")]

    set_time("2027-01-13T09:00Z")

    assert list_today(account, "state") == [("Overdue 1", "open")]


def test_yesterdays_list_shows_before_the_shortlist_hour(set_time, account, item):
    set_time("2027-01-13T07:59Z")

    assert account.open_today() == {"date": "2027-01-12", "items": [item]}


def test_todays_list_is_built_early_if_yesterday_has_none(set_time, account, item):
    set_time("2027-01-14T07:00Z")

    assert account.open_today()["date"] == "2027-01-14"


@pytest.mark.parametrize(
    ("timezone", "expected_date"),
    [("Pacific/Honolulu", "2027-01-11"), ("Asia/Calcutta", "2027-01-12")],
)
def test_list_has_the_users_local_date(create_account, timezone, expected_date):
    assert create_account(timezone=timezone).open_today()["date"] == expected_date


def test_backdated_touch_does_not_reopen_a_done_item(account, item):
    account.save("shortlistItems", id=item["id"], state="done")

    account.log_touch(item["contactId"], days_ago=3)

    assert list_today(account, "state") == [("Overdue 1", "done")]


def test_item_stays_done_while_another_touch_of_today_remains(account, item):
    account.log_touch(item["contactId"])

    account.delete("touches", account.log_touch(item["contactId"])["id"])

    assert list_today(account, "state") == [("Overdue 1", "done")]


def test_upgrade_does_not_bring_back_items_that_were_replaced(context, create_account):
    account = create_account(plan="free")
    add_overdue_contacts(account, 9)
    contact_ids = [item["contactId"] for item in account.open_today()["items"]]
    swap = {"activatedIds": [], "heldIds": contact_ids[:3]}
    account.client.post("/billing/contact-swaps", json=swap)
    refilled_list = account.open_today()

    set_plan(context, account, "pro")

    assert account.open_today() == refilled_list
