"""Meetings as evidence, and their effect on the shortlist."""

import pytest

from tests.calendars.builders import (
    MAYA,
    build_phone_event,
    build_weekly_events,
    get_only_record,
    import_events,
)


@pytest.fixture
def overdue_contact(account, set_time):
    set_time("2027-01-12T14:00Z")
    contact = account.create_contact(**MAYA, tier="top")
    account.log_touch(contact["id"], days_ago=20)
    return contact


def list_reasons(account):
    return [item["reason"] for item in account.open_today()["items"]]


def test_meetings_are_evidence(account, maya):
    import_events(account, *build_weekly_events(3, [MAYA]))

    contact = account.get_record("contacts", maya["id"])
    assert (contact["meetingCount"], contact["evidence"], contact["relevance"]) == (
        3,
        ["meetings"],
        120,
    )


def test_deleted_touch_is_no_evidence(account, maya):
    import_events(account, build_phone_event())

    account.delete("touches", get_only_record(account, "touches")["id"])

    assert account.get_record("contacts", maya["id"])["evidence"] == []


@pytest.mark.parametrize(("meeting_count", "expected_tier"), [(2, "warm"), (6, "top")])
def test_meetings_suggest_a_tier(account, maya, meeting_count, expected_tier):
    import_events(account, *build_weekly_events(meeting_count, [MAYA]))

    (suggestion,) = account.client.get("/imports/tier-suggestions").json()["suggestions"]

    assert (suggestion["tier"], suggestion["reason"]) == (expected_tier, "frequent_meetings")


@pytest.mark.parametrize(
    ("starts_at", "expected_reasons"),
    [("2027-01-12T20:00Z", []), ("2027-01-19T20:00Z", []), ("2027-01-20T20:00Z", ["overdue"])],
)
def test_meeting_within_the_cadence_keeps_a_contact_off_the_list(
    account, overdue_contact, starts_at, expected_reasons
):
    import_events(account, build_phone_event(starts_at))

    assert list_reasons(account) == expected_reasons


def test_cancelled_meeting_lets_the_contact_be_listed(account, overdue_contact):
    import_events(account, build_phone_event("2027-01-14T20:00Z"))

    import_events(account, isRefresh=True)

    assert list_reasons(account) == ["overdue"]


def test_due_follow_up_is_listed_despite_a_meeting(account, overdue_contact):
    account.save(
        "followUps", contactId=overdue_contact["id"], text="Send deck", dueDate="2027-01-12"
    )

    import_events(account, build_phone_event("2027-01-14T20:00Z"))

    assert list_reasons(account) == ["followup"]


def test_new_meeting_takes_a_listed_contact_off_the_list(account, overdue_contact):
    assert list_reasons(account) == ["overdue"]

    import_events(account, build_phone_event("2027-01-12T20:00Z"))

    assert account.list_records("shortlistItems") == []


def test_new_meeting_leaves_an_item_that_is_done(account, overdue_contact):
    account.open_today()
    account.log_touch(overdue_contact["id"])

    import_events(account, build_phone_event("2027-01-12T20:00Z"))

    assert get_only_record(account, "shortlistItems")["state"] == "done"
