"""What later reads and the clock do to a meeting's touch."""

import pytest

from tests.calendars.builders import (
    BEN,
    build_phone_event,
    get_only_record,
    import_events,
    list_touch_times,
)
from tests.support.imports import list_changed_collections
from tests.support.jobs import run_job

pytestmark = pytest.mark.usefixtures("maya")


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
