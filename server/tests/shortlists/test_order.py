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


def test_list_holds_candidates_then_untouched_picks_then_deferred_then_upcoming(account):
    add_contact(account, "Upcoming", -4)
    import_backlog(account, "Deferred")
    account.create_contact("Warm", tier="warm")
    account.create_contact("Top", tier="top")
    add_contact(account, "Due", 0, tier="other")

    assert list_today(account) == [
        ("Due", "overdue"),
        ("Top", "upcoming"),
        ("Warm", "upcoming"),
        ("Deferred", "deferred"),
        ("Upcoming", "upcoming"),
    ]


def test_untouched_picks_fill_the_whole_list(account):
    for number in range(8):
        account.create_contact(f"Pick {number}", tier="warm")

    assert len(list_names(account)) == 6


def test_untouched_picks_take_turns(set_time, account):
    for number in range(12):
        account.create_contact(f"Pick {number}", tier="warm")
    first_names = list_names(account)

    set_time("2027-01-13T09:00Z")

    assert set(list_names(account)).isdisjoint(first_names)


def test_only_two_deferred_signals_compete_with_candidates(context, account):
    for contact in import_backlog(account, "Clerk", "Founder", "Manager", "Director").values():
        add_signal(context, account, contact)
    add_overdue_contacts(account, 3)

    assert list_names(account) == [
        *("Founder", "Director"),
        *("Overdue 3", "Overdue 2", "Overdue 1"),
        "Manager",
    ]


def test_deferred_contact_with_a_follow_up_is_not_limited_like_a_signal(context, account):
    contacts = import_backlog(account, "Clerk", "Founder", "Director")
    for contact in contacts.values():
        add_signal(context, account, contact)
    account.save("followUps", contactId=contacts["Clerk"]["id"], text="Call", dueDate="2027-01-12")
    add_overdue_contacts(account, 4)

    assert list_names(account)[:4] == ["Clerk", "Founder", "Director", "Overdue 4"]


def test_deferred_contacts_come_by_relevance(account):
    import_backlog(account, "Clerk", "Manager", "Founder", "Director")

    assert list_names(account) == ["Founder", "Director", "Manager", "Clerk"]


def test_top_and_warm_rows_of_a_large_import_precede_its_backlog(account):
    owners = (f"Owner No{index},owner{index}@example.com,Owner,other" for index in range(100))
    header = "Name,Email,Job Title,Tier"
    import_crm(account, header, *owners, "Wanda,w@example.com,,warm", "Tom,t@example.com,,top")

    assert list_today(account)[:2] == [("Tom", "deferred"), ("Wanda", "deferred")]


def test_default_tier_of_a_large_import_does_not_outrank_relevance(account):
    clerks = (f"Clerk No{index},clerk{index}@example.com" for index in range(101))
    import_crm(account, "Name,Email", *clerks, tier="top")
    import_crm(account, "Name,Email,Lifecycle Stage", "Cara,cara@example.com,Customer")

    assert list_names(account)[0] == "Cara"


def test_signal_of_a_deferred_top_contact_precedes_more_relevant_ones(context, account):
    owners = (f"Owner No{index},owner{index}@example.com,Owner,other" for index in range(100))
    import_crm(account, "Name,Email,Job Title,Tier", *owners, "Tom,t@example.com,,top")
    for contact in account.list_records("contacts"):
        add_signal(context, account, contact)

    assert list_names(account)[0] == "Tom"


def test_deferred_contact_who_was_never_listed_precedes_a_more_relevant_one(set_time, account):
    import_backlog(account, "Clerk", *(f"Founder {letter}" for letter in "ABCDEF"))
    account.open_today()

    set_time("2027-01-13T09:00Z")

    assert list_names(account)[0] == "Clerk"


@pytest.mark.parametrize(
    ("touch_day", "expected_reason"), [("12", "followup"), ("13", "upcoming"), ("15", "upcoming")]
)
def test_follow_up_counts_until_a_touch_on_or_after_its_first_day(
    set_time, account, touch_day, expected_reason
):
    contact_id = account.create_contact("Maya")["id"]
    account.save("followUps", contactId=contact_id, text="Call", dueDate="2027-01-15")
    set_time(f"2027-01-{touch_day}T09:00Z")
    account.log_touch(contact_id)

    set_time("2027-01-16T09:00Z")

    assert list_today(account) == [("Maya", expected_reason)]


def test_follow_up_that_is_added_late_counts_from_its_creation(account):
    contact_id = account.create_contact("Maya")["id"]
    account.log_touch(contact_id, days_ago=1)

    account.save("followUps", contactId=contact_id, text="Call", dueDate="2027-01-05")

    assert list_today(account) == [("Maya", "followup")]
