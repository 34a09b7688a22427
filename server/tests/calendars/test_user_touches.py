"""A meeting's touch beside what the user logs, edits and deletes."""

from uuid import uuid4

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
