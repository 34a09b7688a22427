"""CalDAV against Radicale."""

import pytest

from tests.calendars.accounts import (
    SERIES,
    SERIES_TOUCH_TIMES,
    connect_caldav,
)
from tests.calendars.builders import (
    build_ics,
    build_phone_event,
    build_vevent,
    get_only_record,
    import_events,
    list_touch_times,
)
from tests.connectors.builders import get_source_states, list_stored_accounts
from tests.support.imports import list_changed_collections

pytestmark = pytest.mark.usefixtures("maya")


def test_caldav_series_logs_each_occurrence_that_took_place(account, caldav):
    caldav.save_event("review", SERIES)

    connect_caldav(account, caldav)

    assert list_touch_times(account) == SERIES_TOUCH_TIMES


def test_caldav_reads_every_calendar(account, caldav):
    lunch = build_vevent(uid="lunch", start="20270106T170000Z")
    caldav.save_event("lunch", build_ics(lunch), calendar_name="home")
    caldav.add_cards()

    connect_caldav(account, caldav)

    assert list_touch_times(account) == ["2027-01-05T15:00", "2027-01-06T17:00"]


def test_caldav_leaves_out_a_colleagues_calendar(account, caldav):
    lunch = build_vevent(uid="lunch", start="20270106T170000Z")
    caldav.save_event("lunch", build_ics(lunch), calendar_name="work_shared_by_sam")

    connect_caldav(account, caldav)

    assert list_touch_times(account) == ["2027-01-05T15:00"]


def test_caldav_reports_a_bad_event_and_reads_the_rest(account, caldav):
    caldav.save_event("bad", build_ics(build_vevent("RRULE:FREQ=HOURLY;COUNT=3", uid="bad")))

    summary = connect_caldav(account, caldav)

    assert (summary["status"], summary["skippedRowCount"], summary["touchCount"]) == ("done", 1, 1)


def test_caldav_refresh_changes_nothing(account, caldav, run_hourly_refresh):
    caldav.save_event("review", SERIES)
    connect_caldav(account, caldav)
    _, cursor = account.pull()

    run_hourly_refresh()

    assert list_changed_collections(account, cursor) == []


def test_caldav_refresh_moves_a_touch(account, caldav, run_hourly_refresh):
    connect_caldav(account, caldav)
    caldav.save_event("review", build_ics(build_vevent("SEQUENCE:1", start="20270104T110000Z")))

    run_hourly_refresh()

    assert list_touch_times(account) == ["2027-01-04T11:00"]


def test_caldav_refresh_removes_the_touch_of_a_deleted_event(account, caldav, run_hourly_refresh):
    connect_caldav(account, caldav)
    caldav.delete_event("review")

    run_hourly_refresh()

    assert list_touch_times(account) == []


def test_event_from_the_phone_and_from_caldav_logs_one_touch(account, caldav, run_hourly_refresh):
    import_events(account, build_phone_event())
    touch = get_only_record(account, "touches")

    connect_caldav(account, caldav)
    import_events(account, build_phone_event(), isRefresh=True)
    run_hourly_refresh()

    assert account.list_records("touches") == [touch]


def test_wrong_caldav_password_is_named(account, caldav):
    assert connect_caldav(account, caldav, password="wrong")["error"] == "authentication_failed"


def test_account_without_a_calendar_is_named(account, radicale_server):
    assert (
        connect_caldav(account, radicale_server.create_account())["error"] == "calendar_not_found"
    )


def test_undo_of_an_account_erases_its_credentials(account, caldav, context):
    summary = connect_caldav(account, caldav)

    account.client.post(f"/imports/{summary['id']}/undo")

    assert list_touch_times(account) == list_stored_accounts(context) == []
    assert get_source_states(account) == {}


def test_disconnecting_erases_the_credentials(account, caldav, context):
    connect_caldav(account, caldav)

    account.client.delete("/sources/calendar")

    assert list_stored_accounts(context) == []
