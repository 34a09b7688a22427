"""An .ics file beside other files and a phone, any of which can be newer."""

import pytest

from tests.calendars.builders import (
    build_phone_event,
    build_vevent,
    get_only_record,
    import_events,
    import_ics,
    list_touch_times,
)

pytestmark = pytest.mark.usefixtures("maya")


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


def test_phone_corrects_the_time_of_an_earlier_file(account):
    import_ics(account, build_vevent(start="20270105T150000Z"))

    import_events(account, build_phone_event("2027-01-06T15:00Z"))

    assert list_touch_times(account) == ["2027-01-06T15:00"]


def test_same_file_does_not_restore_the_time_that_the_phone_corrected(account):
    import_ics(account, build_vevent(start="20270105T150000Z"))
    import_events(account, build_phone_event("2027-01-06T15:00Z"))

    import_ics(account, build_vevent(start="20270105T150000Z"))

    assert list_touch_times(account) == ["2027-01-06T15:00"]


def test_phone_leaves_a_file_meeting_that_the_user_reviewed(account):
    import_ics(account, build_vevent(start="20270105T150000Z"))
    account.save("meetings", id=get_only_record(account, "meetings")["id"], isReviewed=True)

    import_events(account, build_phone_event("2027-01-06T15:00Z"))

    assert list_touch_times(account) == ["2027-01-05T15:00", "2027-01-06T15:00"]


def test_new_event_of_a_refresh_leaves_a_file_meeting_with_its_title(account):
    import_ics(account, build_vevent(start="20270105T150000Z"))
    import_events(account)

    import_events(account, build_phone_event("2027-01-11T15:00Z"), isRefresh=True)

    assert list_touch_times(account) == ["2027-01-05T15:00", "2027-01-11T15:00"]
