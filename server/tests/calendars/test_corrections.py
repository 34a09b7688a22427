"""What later reads, the clock and the user's own touches do to a meeting's touch."""

from uuid import uuid4

import pytest

from tests.calendars.builders import (
    BEN,
    MAYA,
    build_phone_event,
    build_vevent,
    get_only_record,
    import_events,
    import_ics,
    list_touch_times,
)
from tests.support.imports import list_changed_collections
from tests.support.jobs import run_job

pytestmark = pytest.mark.usefixtures("maya")


@pytest.fixture
def touch(account, maya):
    import_events(account, build_phone_event())
    return get_only_record(account, "touches")


def test_refresh_changes_nothing(account, touch):
    _, cursor = account.pull()

    import_events(account, build_phone_event(), isRefresh=True)

    assert list_changed_collections(account, cursor) == []


def test_meeting_logs_its_touch_only_once_it_has_ended(account, context, set_time):
    import_events(account, build_phone_event("2027-01-12T10:00Z"))

    set_time("2027-01-12T10:59Z")
    run_job(context, "log-meetings")
    assert list_touch_times(account) == []
    set_time("2027-01-12T11:00Z")
    run_job(context, "log-meetings")
    assert list_touch_times(account) == ["2027-01-12T10:00"]


def test_moved_event_moves_its_touch(account, maya, touch):
    import_events(account, build_phone_event("2027-01-04T11:00Z"))

    assert account.get_record("touches", touch["id"])["at"] == "2027-01-04T11:00:00.000Z"
    assert account.get_record("contacts", maya["id"])["lastTouchAt"] == "2027-01-04T11:00:00.000Z"


def test_moved_event_leaves_a_time_that_the_user_set(account, touch):
    account.save("touches", id=touch["id"], at="2027-01-05T16:30:00Z")

    import_events(account, build_phone_event("2027-01-04T11:00Z"))

    assert list_touch_times(account) == ["2027-01-05T16:30"]


def test_postponed_event_loses_its_touch_and_is_asked_about_again(account, touch):
    account.save("meetings", id=touch["meetingId"], isReviewed=True)

    import_events(account, build_phone_event("2027-01-14T15:00Z"))

    assert list_touch_times(account) == []
    assert get_only_record(account, "meetings")["isReviewed"] is False


@pytest.mark.parametrize("events", [[build_phone_event(isCancelled=True)], []])
def test_cancelled_or_deleted_event_loses_its_touch(account, maya, touch, events):
    import_events(account, *events)

    assert account.list_records("meetings") == []
    assert account.get_record("contacts", maya["id"])["lastTouchAt"] is None


def test_restored_event_logs_its_touch_again(account, touch):
    import_events(account)

    import_events(account, build_phone_event())

    assert list_touch_times(account) == ["2027-01-05T15:00"]


def test_event_that_became_unreadable_keeps_its_touch(account, touch):
    import_events(account, build_phone_event(endsAt="Invalid Date"))

    assert list_touch_times(account) == ["2027-01-05T15:00"]


def test_old_event_that_the_phone_has_dropped_keeps_its_touch(account, touch, set_time):
    set_time("2027-02-12T09:00Z")

    import_events(account, isRefresh=True)

    assert list_touch_times(account) == ["2027-01-05T15:00"]


def test_second_phone_cancels_nothing_of_the_first(account, touch):
    import_events(account, build_phone_event("2027-01-06T15:00Z"), deviceId="tablet")

    assert list_touch_times(account) == ["2027-01-05T15:00", "2027-01-06T15:00"]


def test_replaced_attendee_loses_the_touch(account, touch):
    ben = account.create_contact(**BEN)

    import_events(account, build_phone_event(attendees=[BEN]))

    assert get_only_record(account, "touches")["contactId"] == ben["id"]


def test_contact_with_a_new_name_and_email_keeps_the_touch(account, maya, touch):
    account.save("contacts", id=maya["id"], name="Maya Stone", email="maya@new.example")

    import_events(account, build_phone_event())

    assert list_touch_times(account) == ["2027-01-05T15:00"]


def test_refresh_logs_the_history_of_a_new_contact(account):
    import_events(account, build_phone_event(attendees=[BEN]))
    account.create_contact(**BEN)

    import_events(account, build_phone_event(attendees=[BEN]), isRefresh=True)

    assert list_touch_times(account) == ["2027-01-05T15:00"]


def test_deleted_touch_stays_deleted_when_its_event_moves(account, touch):
    account.delete("touches", touch["id"])

    import_events(account, build_phone_event("2027-01-04T11:00Z"))

    assert list_touch_times(account) == []


def test_deleted_touch_stays_deleted_when_another_source_has_the_event(account, touch):
    account.delete("touches", touch["id"])

    import_ics(account, build_vevent())

    assert list_touch_times(account) == []


@pytest.mark.parametrize(
    "event", [build_phone_event(isCancelled=True), build_phone_event("2027-01-14T15:00Z")]
)
def test_touch_with_a_note_outlives_its_meeting(account, touch, event):
    account.save("touches", id=touch["id"], note="Wants a quote")

    import_events(account, event)

    assert get_only_record(account, "touches")["note"] == "Wants a quote"


def test_touch_that_the_user_logged_that_day_stands_for_the_meeting(account, maya):
    own_touch = account.log_touch(maya["id"], at="2027-01-06T01:00:00Z", channel="meeting")

    import_events(account, build_phone_event())

    assert get_only_record(account, "touches")["id"] == own_touch["id"]


def test_touch_that_arrives_late_replaces_the_calendars(account, maya, touch):
    own_touch = account.log_touch(maya["id"], at=touch["at"], channel="meeting", note="Went well")

    assert get_only_record(account, "touches")["id"] == own_touch["id"]
    assert own_touch["meetingId"] == touch["meetingId"]


def test_meeting_that_two_devices_logged_has_one_touch(account, maya, touch):
    first_touch = account.log_touch(maya["id"], at=touch["at"], channel="meeting")

    account.log_touch(maya["id"], at=touch["at"], channel="meeting")

    assert get_only_record(account, "touches")["id"] == first_touch["id"]


def test_second_touch_of_a_meeting_stays_if_it_has_text(account, maya, touch):
    account.log_touch(maya["id"], at=touch["at"], channel="meeting")

    account.log_touch(maya["id"], at=touch["at"], channel="meeting", note="Went well")

    assert len(account.list_records("touches")) == 2


def test_touch_of_a_meeting_with_a_note_survives_its_cancellation(account, maya, touch):
    account.save("noteContacts", voiceNoteId=str(uuid4()), contactId=maya["id"], metAt=touch["at"])

    import_events(account, build_phone_event(isCancelled=True))

    assert get_only_record(account, "touches")["id"] == touch["id"]


def test_call_on_the_same_day_is_another_touch(account, maya, touch):
    account.log_touch(maya["id"], at="2027-01-05T20:00:00Z", channel="call")

    assert list_touch_times(account) == ["2027-01-05T15:00", "2027-01-05T20:00"]


def test_occurrences_that_share_an_id_are_separate_meetings(account):
    import_events(account, build_phone_event(), build_phone_event("2027-01-06T15:00Z"))

    assert list_touch_times(account) == ["2027-01-05T15:00", "2027-01-06T15:00"]


def test_event_in_two_calendars_of_a_phone_is_one_meeting(account):
    import_events(account, build_phone_event(), build_phone_event(id="2", title="Busy"))

    assert list_touch_times(account) == ["2027-01-05T15:00"]


def test_two_sources_that_saw_a_move_at_different_times_agree(account, touch):
    import_ics(account, build_vevent(start="20270106T150000Z"))

    import_events(account, build_phone_event("2027-01-06T15:00Z"))

    assert list_touch_times(account) == ["2027-01-06T15:00"]


def test_event_that_is_sent_again_under_a_new_id_keeps_its_touch(account, touch):
    import_events(account, build_phone_event(isCancelled=True), build_phone_event(id="2"))

    assert get_only_record(account, "touches")["id"] == touch["id"]


def test_events_that_swap_times_stay_two_meetings(account):
    first_time, second_time = "2027-01-05T15:00Z", "2027-01-06T15:00Z"
    import_events(account, build_phone_event(first_time), build_phone_event(second_time, id="2"))

    import_events(account, build_phone_event(second_time), build_phone_event(first_time, id="2"))

    assert list_touch_times(account) == ["2027-01-05T15:00", "2027-01-06T15:00"]


def test_simultaneous_events_with_other_people_stay_apart(account):
    account.create_contact(**BEN)

    import_events(
        account, build_phone_event(attendees=[MAYA]), build_phone_event(attendees=[BEN], id="2")
    )

    assert len(account.list_records("meetings")) == 2


def test_second_file_leaves_the_events_of_the_first(account):
    import_ics(account, build_vevent())

    import_ics(account, build_vevent(uid="lunch", start="20270106T150000Z"))

    assert list_touch_times(account) == ["2027-01-05T15:00", "2027-01-06T15:00"]


def test_newer_file_removes_an_excluded_occurrence(account):
    import_ics(account, build_vevent("RRULE:FREQ=DAILY;COUNT=2"))

    import_ics(account, build_vevent("RRULE:FREQ=DAILY;COUNT=2", "EXDATE:20270106T150000Z"))

    assert list_touch_times(account) == ["2027-01-05T15:00"]


def test_old_file_does_not_move_a_meeting_back(account):
    import_ics(account, build_vevent("SEQUENCE:1", start="20270106T150000Z"))

    import_ics(account, build_vevent("SEQUENCE:0"))

    assert list_touch_times(account) == ["2027-01-06T15:00"]


def test_old_file_does_not_restore_a_cancelled_meeting(account):
    import_ics(account, build_vevent())
    import_ics(account, build_vevent("SEQUENCE:1", "STATUS:CANCELLED"))

    import_ics(account, build_vevent())

    assert list_touch_times(account) == []


def test_old_file_does_not_add_a_meeting_that_moved_on_the_phone(account):
    import_events(account, build_phone_event("2027-01-06T15:00Z"))

    import_ics(account, build_vevent(start="20270105T150000Z"))

    assert list_touch_times(account) == ["2027-01-06T15:00"]


def test_file_adds_an_occurrence_beside_the_one_that_the_phone_has(account):
    import_events(account, build_phone_event("2027-01-06T15:00Z"))

    import_ics(account, build_vevent("RRULE:FREQ=DAILY;COUNT=2"))

    assert list_touch_times(account) == ["2027-01-05T15:00", "2027-01-06T15:00"]


def test_file_adds_a_meeting_with_another_title_beside_the_phones(account):
    import_events(account, build_phone_event("2027-01-06T15:00Z"))

    import_ics(account, build_vevent("SUMMARY:Lunch"))

    assert list_touch_times(account) == ["2027-01-05T15:00", "2027-01-06T15:00"]


def test_file_adds_a_meeting_from_before_the_phones_history(account):
    import_events(account, build_phone_event("2027-01-06T15:00Z"))

    import_ics(account, build_vevent(start="20261220T150000Z"))

    assert list_touch_times(account) == ["2026-12-20T15:00", "2027-01-06T15:00"]
