import re

import pytest

from tests.signals.helpers import import_maya, list_signals, list_summaries, run_check
from tests.support.imports import build_network_rows, complete_import


def test_birthday_is_raised_once_on_its_day(set_time, account):
    account.create_contact(birthday="1990-01-12")
    account.create_contact("Ben Carter", birthday="--01-13")

    run_check(account)
    run_check(account)

    (signal,) = list_signals(account)
    assert (signal["type"], signal["summary"]) == ("milestone", "Birthday on 12 January")


def test_birthday_follows_the_users_time_zone(set_time, create_account):
    tokyo_account = create_account(timezone="Asia/Tokyo")
    denver_account = create_account(timezone="America/Denver")
    tokyo_account.create_contact(birthday="--01-13")
    denver_account.create_contact(birthday="--01-13")
    set_time("2027-01-12T15:00Z")

    run_check(tokyo_account)

    assert list_summaries(tokyo_account) == ["Birthday on 13 January"]
    assert list_summaries(denver_account) == []


def test_leap_day_birthday_is_raised_on_28_february_in_other_years(set_time, account):
    account.create_contact(birthday="--02-29")
    set_time("2027-02-28T09:00Z")

    run_check(account)

    assert list_summaries(account) == ["Birthday on 28 February"]


def test_connection_anniversary_counts_the_years(set_time, create_account):
    set_time("2027-03-14T09:00Z")
    account = create_account()

    import_maya(account, "Manager", tier="warm")

    assert list_summaries(account) == ["3 years since you connected"]


@pytest.mark.parametrize(("days_ago", "is_expected_read"), [(2, True), (13, True), (14, False)])
def test_anniversary_soon_after_a_touch_is_read(set_time, account, days_ago, is_expected_read):
    contact = account.create_contact(connectedOn="2024-01-12")
    account.log_touch(contact["id"], days_ago=days_ago)

    run_check(account)

    assert [signal["read"] for signal in list_signals(account)] == [is_expected_read]


def test_birthday_soon_after_a_touch_is_unread(set_time, account):
    contact = account.create_contact(birthday="--01-12")
    account.log_touch(contact["id"], days_ago=2)

    run_check(account)

    assert [signal["read"] for signal in list_signals(account)] == [False]


def test_day_of_connecting_is_not_an_anniversary(set_time, create_account):
    set_time("2024-03-14T09:00Z")
    account = create_account()

    import_maya(account, "Manager", tier="warm")

    assert list_summaries(account) == []


def test_deferred_contacts_have_no_anniversaries(set_time, create_account):
    set_time("2027-03-14T09:00Z")
    account = create_account()

    complete_import(account, "network", rows=build_network_rows(101))

    assert list_summaries(account) == []


def test_milestone_becomes_read_after_seven_days(set_time, account):
    account.create_contact(birthday="--01-12")
    run_check(account)

    set_time("2027-01-19T08:00Z")
    run_check(account)
    is_read_before = list_signals(account)[0]["read"]
    set_time("2027-01-19T09:00Z")
    run_check(account)

    assert (is_read_before, list_signals(account)[0]["read"]) == (False, True)


def test_missed_birthday_is_raised_once_the_next_day_as_belated(set_time, account):
    account.create_contact(birthday="--01-13")
    set_time("2027-01-14T09:00Z")

    run_check(account)
    run_check(account)

    (signal,) = list_signals(account)
    assert signal["summary"] == "Birthday on 13 January"
    assert re.search("belated|late|you had", signal["opener"], re.I)


def test_birthday_missed_on_31_december_is_raised_in_the_new_year(set_time, create_account):
    set_time("2026-12-30T09:00Z")
    account = create_account()
    account.create_contact(birthday="--12-31")
    set_time("2027-01-02T09:00Z")

    run_check(account)

    assert list_summaries(account) == ["Birthday on 31 December"]


def test_birthday_missed_by_a_week_is_not_raised(set_time, account):
    account.create_contact(birthday="--01-13")
    set_time("2027-01-20T09:00Z")

    run_check(account)

    assert list_summaries(account) == []


def test_birthday_before_the_contact_was_added_is_not_raised(set_time, account):
    account.create_contact(birthday="--01-11")

    run_check(account)

    assert list_summaries(account) == []


def test_missed_birthday_is_not_raised_after_a_touch(set_time, account):
    contact_id = account.create_contact(birthday="--01-13")["id"]
    set_time("2027-01-14T09:00Z")
    account.log_touch(contact_id, days_ago=1)

    run_check(account)

    assert list_summaries(account) == []


def test_check_makes_no_new_version_once_the_milestone_is_raised(set_time, account):
    account.create_contact(birthday="--01-12")
    run_check(account)
    _, cursor = account.pull()

    run_check(account)

    assert account.pull(cursor)[1] == cursor
