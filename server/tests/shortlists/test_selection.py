import pytest

from tests.shortlists.builders import (
    add_contact,
    add_overdue_contacts,
    add_signal,
    defer_cadence,
    list_names,
    list_today,
)


def test_score_divides_days_overdue_by_the_cadence(account):
    add_contact(account, "Quarterly", 20, tier="other")
    add_contact(account, "Weekly", 2, tier="top")
    add_contact(account, "Own cadence", 4, tier="other", cadenceDays=10)

    assert list_names(account) == ["Own cadence", "Weekly", "Quarterly"]


def test_equal_scores_break_by_tier(account):
    for tier in ("other", "top", "warm"):
        add_contact(account, tier, 0, tier=tier)

    assert list_names(account) == ["top", "warm", "other"]


def test_equal_scores_break_by_least_recently_listed(set_time, account):
    for number in range(12):
        add_contact(account, f"Contact {number}", 1)
    first_names = list_names(account)

    set_time("2027-01-13T09:00Z")

    assert set(list_names(account)).isdisjoint(first_names)


def test_unread_signal_adds_one_to_the_score(context, account):
    add_contact(account, "Above", 31)
    add_contact(account, "Below", 29)
    add_signal(context, account, add_contact(account, "Signal", -10))

    assert list_today(account) == [("Above", "overdue"), ("Signal", "signal"), ("Below", "overdue")]


def test_signal_does_not_count_on_the_free_plan(context, create_account):
    account = create_account(plan="free")
    add_signal(context, account, add_contact(account, "Signal", -10))

    assert list_today(account) == [("Signal", "upcoming")]


def test_touch_marks_earlier_signals_read(context, account):
    contact = account.create_contact()
    add_signal(context, account, contact)

    account.log_touch(contact["id"])

    assert account.list_records("signals")[0]["read"] is True


def test_due_follow_up_adds_half_to_the_score(account):
    add_contact(account, "Above", 16)
    add_contact(account, "Below", 14)
    contact = add_contact(account, "Follow-up", -10)
    account.save("followUps", contactId=contact["id"], text="Call", dueDate="2027-01-14")

    assert list_names(account) == ["Above", "Follow-up", "Below"]


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"dueDate": "2027-01-01"}, "followup"),
        ({"dueDate": "2027-01-14"}, "followup"),
        ({"dueDate": "2027-01-15"}, "upcoming"),
        ({"dueDate": "2027-01-12", "done": True}, "upcoming"),
        ({}, "upcoming"),
    ],
)
def test_open_follow_up_counts_from_two_days_before(account, fields, expected_reason):
    account.save("followUps", contactId=account.create_contact("Maya")["id"], text="Call", **fields)

    assert list_today(account) == [("Maya", expected_reason)]


def test_short_list_is_filled_to_five_with_the_nearest_to_due(account):
    add_overdue_contacts(account, 3)
    for days in (9, 2, 4):
        add_contact(account, f"In {days}", -days)

    assert list_today(account)[3:] == [("In 2", "upcoming"), ("In 4", "upcoming")]


def test_snoozed_contact_is_not_listed_for_any_reason(context, account):
    add_signal(context, account, add_contact(account, "Snoozed", 5, snoozedUntil="2027-01-13"))

    assert list_names(account) == []


def test_deleted_contact_is_not_listed(account):
    account.delete("contacts", add_contact(account, "Deleted", 5)["id"])

    assert list_names(account) == []


def test_deferred_contacts_take_the_free_slots_before_the_fill(context, account):
    add_overdue_contacts(account, 2)
    add_contact(account, "Upcoming", -1)
    for _ in range(5):
        defer_cadence(context, add_contact(account, "Deferred", 500, tier="other"))

    assert [reason for _, reason in list_today(account)] == ["overdue"] * 2 + ["deferred"] * 4


def test_logged_touch_clears_the_deferred_cadence(context, account):
    contact = account.create_contact()
    defer_cadence(context, contact)

    account.log_touch(contact["id"])

    assert account.get_record("contacts", contact["id"])["isCadenceDeferred"] is False


@pytest.mark.parametrize(
    ("fields", "is_still_deferred"),
    [({"tier": "top"}, False), ({"cadenceDays": 20}, False), ({"name": "New"}, True)],
)
def test_cadence_edit_clears_the_deferred_cadence(context, account, fields, is_still_deferred):
    contact = account.create_contact()
    defer_cadence(context, contact)

    edited = account.save("contacts", id=contact["id"], **fields)

    assert edited["isCadenceDeferred"] is is_still_deferred
