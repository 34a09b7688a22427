"""Meetings through merges, erasure, export, disconnecting and Undo."""

from uuid import uuid4

from tests.calendars.builders import (
    BEN,
    MAYA,
    NOOR,
    build_phone_event,
    build_vevent,
    build_weekly_events,
    get_only_record,
    import_events,
    import_ics,
    list_touch_times,
)
from tests.support.database_dump import find_in_dump
from tests.support.imports import import_crm, start_import
from tests.support.jobs import run_job, run_queued_tasks

UPCOMING_EVENT = build_phone_event("2027-01-14T15:00Z", id="upcoming")


def undo_import(account, summary):
    assert account.client.post(f"/imports/{summary['id']}/undo").json()["undoStatus"] == "done"


def send_refresh(account):
    return account.client.post("/imports/calendar", json={"events": [], "isRefresh": True})


def test_only_matched_people_are_stored(account, maya, database_url):
    import_ics(
        account, build_vevent("ATTENDEE;CN=Noor Haddad:mailto:noor@example.com", uid="uid-77")
    )

    assert find_in_dump(database_url, ["noor", "haddad", "uid-77"]) == []


def test_merged_contacts_share_one_touch(account, maya):
    duplicate = account.create_contact("Maya O", email="maya@home.example")
    import_events(account, build_phone_event(attendees=[MAYA, {"email": "maya@home.example"}]))

    account.client.post(f"/contacts/{duplicate['id']}/merge", json={"targetContactId": maya["id"]})

    assert get_only_record(account, "meetings")["contactIds"] == [maya["id"]]
    assert list_touch_times(account) == ["2027-01-05T15:00"]


def test_merged_contacts_of_a_note_share_one_touch(account, maya):
    duplicate = account.create_contact("Maya O", email="maya@home.example")
    import_events(account, build_phone_event(attendees=[MAYA, {"email": "maya@home.example"}]))
    link = {"voiceNoteId": str(uuid4()), "metAt": "2027-01-05T15:00:00Z"}
    for contact in (maya, duplicate):
        account.save("noteContacts", contactId=contact["id"], **link)

    account.client.post(f"/contacts/{duplicate['id']}/merge", json={"targetContactId": maya["id"]})

    assert list_touch_times(account) == ["2027-01-05T15:00"]


def test_merge_keeps_the_text_of_both_touches_of_a_meeting(account, maya):
    duplicate = account.create_contact("Maya O", email="maya@home.example")
    import_events(account, build_phone_event(attendees=[MAYA, {"email": "maya@home.example"}]))
    for touch, note in zip(account.list_records("touches"), ["Deck", "Quote"], strict=True):
        account.save("touches", id=touch["id"], note=note)

    account.client.post(f"/contacts/{duplicate['id']}/merge", json={"targetContactId": maya["id"]})

    assert {touch["note"] for touch in account.list_records("touches")} == {"Deck", "Quote"}


def test_deleted_contact_leaves_no_text_even_after_a_refresh(account, maya, database_url):
    account.create_contact(**BEN)
    events = [
        build_phone_event(title="Lunch with Maya"),
        build_phone_event("2027-01-06T15:00Z", [MAYA, BEN], id="2", title="Maya / Ben"),
    ]
    import_events(account, *events)

    account.delete("contacts", maya["id"])
    assert find_in_dump(database_url, ["maya"]) == []
    import_events(account, *events, isRefresh=True)
    assert find_in_dump(database_url, ["maya"]) == []


def test_refresh_restores_a_title_that_names_no_deleted_contact(account, maya):
    account.create_contact(**BEN)
    import_events(account, build_phone_event(attendees=[MAYA, BEN]))
    account.delete("contacts", maya["id"])

    import_events(account, build_phone_event(attendees=[MAYA, BEN]), isRefresh=True)

    assert get_only_record(account, "meetings")["title"] == "Review"


def test_refresh_restores_no_title_that_names_a_deleted_contact_without_an_email(account, maya):
    account.delete("contacts", account.create_contact("Ben Carter")["id"])
    event = build_phone_event(attendees=[MAYA, {"name": "Ben Carter"}], title="Lunch with Ben")

    import_events(account, event)

    assert get_only_record(account, "meetings")["title"] == ""


def test_export_holds_the_meetings(account, maya):
    import_events(account, build_phone_event())

    (meeting,) = account.client.get("/exports/records.json").json()["meetings"]

    assert (meeting["title"], meeting["contactIds"]) == ("Review", [maya["id"]])


def test_disconnecting_keeps_only_the_history(account, maya):
    stranger_events = build_weekly_events(3, [NOOR])[1:]
    import_events(account, build_phone_event(id="past"), UPCOMING_EVENT, *stranger_events)

    account.client.delete("/sources/calendar")

    assert get_only_record(account, "meetings")["startsAt"] == "2027-01-05T15:00:00.000Z"
    assert list_touch_times(account) == ["2027-01-05T15:00"]
    assert (
        account.list_records("contactSuggestions")
        == account.list_records("sourceConnections")
        == []
    )


def test_disconnected_phone_cannot_refresh(account, maya):
    import_events(account, build_phone_event())
    account.client.delete("/sources/calendar")

    assert send_refresh(account).json()["code"] == "calendar_not_connected"


def test_refresh_during_the_first_import_joins_it(account, maya):
    import_id = start_import(account, "calendar", events=[build_phone_event()])

    assert send_refresh(account).json() == {"id": import_id}


def test_disconnecting_stops_a_queued_import(account, maya, context):
    start_import(account, "calendar", events=[build_phone_event()])

    account.client.delete("/sources/calendar")
    run_queued_tasks(context)

    assert account.list_records("meetings") == []


def test_undo_removes_what_the_import_and_its_refreshes_added(account, maya):
    summary = import_events(account, build_phone_event(id="past"))
    later_events = [UPCOMING_EVENT, *build_weekly_events(3, [MAYA, NOOR])[1:]]
    import_events(account, build_phone_event(id="past"), *later_events, isRefresh=True)

    undo_import(account, summary)

    collections = ("meetings", "touches", "contactSuggestions", "sourceConnections")
    assert [name for name in collections if account.list_records(name)] == []
    assert account.get_record("contacts", maya["id"])["lastTouchAt"] is None


def test_undo_disconnects_the_phone(account, maya):
    undo_import(account, import_events(account, build_phone_event()))

    assert send_refresh(account).status_code == 409


def test_undo_forgets_that_a_touch_was_deleted(account, maya):
    summary = import_ics(account, build_vevent())
    account.delete("touches", get_only_record(account, "touches")["id"])

    undo_import(account, summary)
    import_ics(account, build_vevent())

    assert list_touch_times(account) == ["2027-01-05T15:00"]


def test_undo_and_a_second_import_leave_one_touch_with_its_note(account, maya, set_time):
    summary = import_ics(account, build_vevent())
    set_time("2027-01-12T10:00Z")
    account.save("touches", id=get_only_record(account, "touches")["id"], note="Wants a quote")

    undo_import(account, summary)
    import_ics(account, build_vevent())

    assert get_only_record(account, "touches")["note"] == "Wants a quote"


def test_undo_of_a_contact_import_removes_its_upcoming_meetings(account, context, set_time):
    summary = import_crm(account, "Name,Email", "Maya Okafor,maya@example.com")
    import_events(account, UPCOMING_EVENT)

    undo_import(account, summary)
    set_time("2027-01-15T09:00Z")
    run_job(context, "log-meetings")

    assert account.list_records("meetings") == account.list_records("touches") == []
