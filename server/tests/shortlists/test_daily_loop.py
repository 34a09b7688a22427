"""The path from a new account to a logged touch."""

from tests.shortlists.builders import add_overdue_contacts, list_names, list_today
from tests.support.accounts import build_edit, format_days_ago


def test_new_account_has_no_contacts_and_nobody_due(account):
    assert account.list_records("contacts") == []
    assert account.open_today() == {"date": "2027-01-12", "items": []}


def test_top_contact_touched_8_days_ago_is_one_day_overdue(account):
    contact = account.create_contact("Maya", tier="top")
    account.log_touch(contact["id"], days_ago=8)

    assert list_today(account) == [("Maya", "overdue")]
    assert account.get_record("contacts", contact["id"])["nextDueAt"] == "2027-01-11"


def test_twelve_due_contacts_give_the_six_highest_scores(account):
    add_overdue_contacts(account, 12)

    assert list_names(account) == [f"Overdue {days}" for days in (12, 11, 10, 9, 8, 7)]


def test_mark_contacted_logs_a_touch_and_moves_the_due_date(account):
    [contact] = add_overdue_contacts(account, 1)
    [item] = account.open_today()["items"]

    touch_result, _ = account.push(
        build_edit("touches", contactId=contact["id"], at=format_days_ago(0), channel="email"),
        build_edit("shortlistItems", id=item["id"], state="done"),
    )

    assert touch_result["record"] in account.list_records("touches")
    assert account.get_record("contacts", contact["id"])["nextDueAt"] == "2027-02-11"
    assert list_today(account, "state") == [("Overdue 1", "done")]
