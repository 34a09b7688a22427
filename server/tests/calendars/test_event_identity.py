"""Which events are one meeting, within a source and across sources."""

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

pytestmark = pytest.mark.usefixtures("maya")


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
