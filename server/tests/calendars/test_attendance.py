"""Which events log a touch, and for whom."""

import pytest

from tests.calendars.builders import (
    BEN,
    MAYA,
    USER,
    build_phone_event,
    build_vevent,
    get_only_record,
    import_events,
    import_ics,
    list_touch_times,
)
from tests.support.imports import upload_file


def build_strangers(person_count):
    return [{"email": f"guest{index}@example.org"} for index in range(person_count)]


def test_past_meeting_logs_a_touch_at_its_start(account, maya):
    import_events(account, build_phone_event())

    touch = get_only_record(account, "touches")
    assert (touch["contactId"], touch["at"]) == (maya["id"], "2027-01-05T15:00:00.000Z")
    assert (touch["channel"], touch["source"], touch["note"]) == ("meeting", "calendar", None)
    assert touch["meetingId"] == get_only_record(account, "meetings")["id"]


def test_meeting_moves_the_due_date(account, maya):
    import_events(account, build_phone_event())

    assert account.get_record("contacts", maya["id"])["nextDueAt"] == "2027-04-05"


def test_summary_counts_meetings_touches_and_contacts(account, maya):
    account.create_contact(**BEN)
    upcoming_event = build_phone_event("2027-01-14T15:00Z", id="2")

    summary = import_events(account, build_phone_event(attendees=[MAYA, BEN]), upcoming_event)

    assert (summary["meetingCount"], summary["touchCount"], summary["mergedCount"]) == (2, 2, 2)
    assert (summary["status"], summary["createdCount"]) == ("done", 0)


@pytest.mark.parametrize(
    "attendee",
    [
        {"email": "MAYA@example.com", "name": "Someone Else"},
        {"email": "maya@home.example"},
        {"email": "unknown@example.org", "name": "Okafor, Maya"},
        {"name": "maya okafor"},
        {"email": "maya.okafor@work.example"},
    ],
)
def test_attendee_is_matched_by_email_or_full_name(account, attendee):
    account.create_contact(**MAYA, alternateEmails=["maya@home.example"])

    import_events(account, build_phone_event(attendees=[attendee]))

    assert list_touch_times(account) == ["2027-01-05T15:00"]


@pytest.mark.parametrize(
    ("contact_names", "attendee_name"),
    [
        (["Ann Lee", "Ann Lee"], "Ann Lee"),
        (["Ann"], "Ann"),
        (["Ann Lee"], "A. Lee"),
        (["James Thomas"], "Thomas James"),
    ],
)
def test_uncertain_name_matches_nobody(account, contact_names, attendee_name):
    for name in contact_names:
        account.create_contact(name)

    import_events(account, build_phone_event(attendees=[{"name": attendee_name}]))

    assert list_touch_times(account) == []


def test_name_decides_between_contacts_who_share_an_email(account, maya):
    account.create_contact("Tom Okafor", email=MAYA["email"])

    import_events(account, build_phone_event())

    assert get_only_record(account, "touches")["contactId"] == maya["id"]


@pytest.mark.parametrize(
    "event",
    [
        build_phone_event(isCancelled=True),
        build_phone_event(title="Canceled: Review"),
        build_phone_event(title="Abgesagt: Review"),
        build_phone_event(attendees=[MAYA, {"email": "all-hands@example.com"}]),
        build_phone_event(attendees=[MAYA, {"email": "founders@googlegroups.com"}]),
        build_phone_event(isAllDay=True),
        build_phone_event(endsAt="2027-01-06T15:00Z"),
        build_phone_event(attendees=[USER | {"isDeclined": True}, MAYA]),
        build_phone_event(attendees=[MAYA | {"isDeclined": True}]),
        build_phone_event(attendees=[MAYA | {"isResource": True}]),
        build_phone_event(attendees=[MAYA, *build_strangers(9)]),
        build_phone_event("2026-01-11T15:00Z"),
        build_phone_event("2027-01-27T15:00Z"),
    ],
)
def test_event_is_not_a_meeting(account, maya, event):
    import_events(account, event)

    assert account.list_records("meetings") == []


def test_ten_people_and_a_room_are_a_meeting(account, maya):
    attendees = [MAYA, MAYA, *build_strangers(8), {"name": "Board Room", "isResource": True}]

    import_events(account, build_phone_event(attendees=attendees))

    assert list_touch_times(account) == ["2027-01-05T15:00"]


def test_users_own_contact_gets_no_touch(account):
    account.create_contact("Me", email=account.email)

    import_ics(account, build_vevent(attendee=f"ORGANIZER:mailto:{account.email}"))

    assert list_touch_times(account) == []


@pytest.mark.parametrize(
    "owner_line",
    [
        "X-WR-CALNAME:jo.reed@gmail.com",
        "X-WR-CALNAME:joreed@googlemail.com",
        'X-OWNER;CN="Reed, Jo":mailto:Jo.Reed@gmail.com',
    ],
)
def test_calendars_owner_tells_which_attendee_declined_as_the_user(account, maya, owner_line):
    event = build_vevent("ATTENDEE;PARTSTAT=DECLINED:mailto:jo.reed@gmail.com")

    import_ics(account, owner_line, event)

    assert list_touch_times(account) == []


def test_address_in_most_events_is_taken_for_the_users(account, maya):
    events = [
        build_vevent(
            "ORGANIZER:mailto:jo@work.example",
            uid=str(day),
            start=f"2027010{day}T150000Z",
            attendee=f"ATTENDEE:mailto:guest{day}@example.org",
        )
        for day in (4, 5, 6)
    ]

    import_ics(account, *events)

    assert account.list_records("contactSuggestions") == []


def test_another_users_contact_is_not_matched(account, maya, other_account):
    import_events(other_account, build_phone_event())

    assert account.list_records("meetings") == other_account.list_records("meetings") == []


def test_bad_phone_event_is_reported_and_the_next_is_read(account, maya):
    bad_event = build_phone_event(id="bad", endsAt="Invalid Date")

    summary = import_events(account, bad_event, build_phone_event(title="Re\x00view"))

    assert [(issue["code"], issue["count"]) for issue in summary["issues"]] == [
        ("unreadable_event", 1)
    ]
    assert get_only_record(account, "meetings")["title"] == "Review"


@pytest.mark.parametrize(
    ("components", "expected_error"),
    [([], "no_events_found"), ([build_vevent(attendee=None)], "no_attendees_found")],
)
def test_calendar_with_nothing_to_read_fails_with_the_cause(account, components, expected_error):
    assert import_ics(account, *components)["error"] == expected_error


def test_other_file_is_refused(account):
    response = upload_file(account, "/imports/calendar/file", b"BEGIN:VCARD\r\nEND:VCARD")

    assert (response.status_code, response.json()["code"]) == (422, "not_a_calendar")


def test_file_with_too_many_events_is_refused_in_the_request(account):
    content = b"BEGIN:VCALENDAR\n" + b"BEGIN:VEVENT\nEND:VEVENT\n" * 100_001

    error = upload_file(account, "/imports/calendar/file", content).json()

    assert (error["code"], error["details"]) == ("too_many_events", {"limit": 100_000})


def test_too_many_phone_events_are_refused_in_the_request(account):
    events = [{"id": "1", "startsAt": "", "endsAt": ""}] * 20_001

    error = account.client.post("/imports/calendar", json={"events": events}).json()

    assert (error["code"], error["details"]) == ("too_many_events", {"limit": 20_000})


@pytest.mark.parametrize(
    "body",
    [{}, {"events": [], "url": "https://dav.example.test/a"}, {"url": "http://dav.example.test/a"}],
)
def test_request_takes_exactly_one_valid_input(account, body):
    assert account.client.post("/imports/calendar", json=body).status_code == 422
