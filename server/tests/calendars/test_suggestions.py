import pytest

from tests.calendars.builders import (
    NOOR,
    build_phone_event,
    build_weekly_events,
    get_only_record,
    import_events,
    list_touch_times,
)
from tests.support.imports import import_crm, list_changed_collections


@pytest.fixture
def suggestion(account):
    import_events(account, *build_weekly_events(2, [NOOR]))
    return get_only_record(account, "contactSuggestions")


def test_person_met_twice_is_suggested_and_not_added(account, suggestion):
    assert (suggestion["name"], suggestion["email"]) == ("Noor Haddad", "noor@example.com")
    assert (suggestion["meetingCount"], suggestion["lastMetAt"]) == (2, "2027-01-05T15:00:00.000Z")
    assert account.list_records("contacts") == []


def test_person_met_once_is_not_suggested(account):
    upcoming_event = build_phone_event("2027-01-14T15:00Z", [NOOR], id="2")

    import_events(account, build_phone_event(attendees=[NOOR]), upcoming_event)

    assert account.list_records("contactSuggestions") == account.list_records("meetings") == []


@pytest.mark.parametrize(
    "attendee",
    [
        {"name": "Noor Haddad"},
        {"email": "info@example.com"},
        {"email": "unknownorganizer@calendar.google.com"},
        {"email": "2_gezdgnbv@imip.me.com", "name": "Noor Haddad"},
        {"email": "fred@fireflies.ai"},
    ],
)
def test_attendee_without_a_personal_address_is_not_suggested(account, attendee):
    import_events(account, *build_weekly_events(3, [attendee]))

    assert account.list_records("contactSuggestions") == []


def test_refresh_leaves_a_suggestion_unchanged(account, suggestion):
    _, cursor = account.pull()

    import_events(account, *build_weekly_events(2, [NOOR]), isRefresh=True)

    assert list_changed_collections(account, cursor) == []


def test_added_person_gets_their_history(account, suggestion):
    account.create_contact(**NOOR)

    assert list_touch_times(account) == ["2026-12-29T15:00", "2027-01-05T15:00"]
    assert account.list_records("contactSuggestions") == []


def test_imported_person_gets_their_history(account, suggestion):
    import_crm(account, "Name,Company", "Noor Haddad,Cedar")

    assert list_touch_times(account) == ["2026-12-29T15:00", "2027-01-05T15:00"]


def test_dismissed_person_stays_dismissed(account, suggestion):
    account.save("contactSuggestions", id=suggestion["id"], isDismissed=True)

    import_events(account, *build_weekly_events(3, [NOOR]))

    assert get_only_record(account, "contactSuggestions")["isDismissed"] is True


def test_suggestion_goes_with_a_cancelled_meeting(account, suggestion):
    import_events(account, *build_weekly_events(2, [NOOR])[1:])

    assert account.get_record("contactSuggestions", suggestion["id"])["email"] == ""


@pytest.mark.parametrize("contact", [NOOR, {"name": NOOR["name"]}])
def test_deleted_contact_is_not_suggested(account, contact):
    account.delete("contacts", account.create_contact(**contact)["id"])

    import_events(account, *build_weekly_events(3, [NOOR]))

    assert account.list_records("contactSuggestions") == []
