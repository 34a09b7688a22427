"""A calendar account's credentials and state, beside other calendar sources."""

import pytest

from dev.connector_servers.radicale import HOST, PASSWORD
from tests.calendars.accounts import (
    SECRET_PATH,
    connect_address,
    connect_caldav,
)
from tests.calendars.builders import (
    build_ics,
    build_phone_event,
    build_vevent,
    get_only_record,
    import_events,
    import_ics,
    list_touch_times,
)
from tests.connectors.builders import get_source_states, list_stored_accounts
from tests.support.database_dump import find_in_dump

pytestmark = pytest.mark.usefixtures("maya")


def test_credentials_are_stored_encrypted(account, other_account, ics_server, caldav, database_url):
    connect_address(account, ics_server)
    connect_caldav(other_account, caldav)

    assert find_in_dump(database_url, ["private-5f1c9e", PASSWORD]) == []
    assert get_only_record(account, "sourceConnections")["accountLabel"] == HOST


def test_another_account_replaces_only_the_upcoming_meetings(account, ics_server, caldav):
    caldav.save_event("next", build_ics(build_vevent(uid="next", start="20270114T150000Z")))
    connect_caldav(account, caldav)
    lunch = build_vevent(uid="lunch", start="20270106T170000Z")
    ics_server.add_response(HOST, SECRET_PATH, 200, build_ics(lunch))

    connect_address(account, ics_server)

    start_dates = sorted(meeting["startsAt"][:10] for meeting in account.list_records("meetings"))
    assert start_dates == ["2027-01-05", "2027-01-06"]


def test_mistyped_caldav_password_leaves_the_working_account(account, caldav, run_hourly_refresh):
    connect_caldav(account, caldav)
    connect_caldav(account, caldav, password="typo")
    caldav.save_event("review", build_ics(build_vevent(start="20270106T170000Z")))

    run_hourly_refresh()

    assert list_touch_times(account) == ["2027-01-06T17:00"]


def test_refresh_waits_for_retry_after(account, ics_server, run_hourly_refresh, context):
    connect_address(account, ics_server)
    ics_server.responses[HOST, SECRET_PATH] = (429, {"Retry-After": "10800"}, "")

    run_hourly_refresh()

    [stored_account] = list_stored_accounts(context)
    assert get_source_states(account) == {"calendar": ("failed", "throttled")}
    assert stored_account.next_refresh_at.isoformat() == "2027-01-12T13:01:00+00:00"


def test_file_leaves_a_failed_account_failed(account, caldav):
    connect_caldav(account, caldav, password="typo")

    import_ics(account, build_vevent())

    assert get_source_states(account) == {"calendar": ("failed", "authentication_failed")}


def test_phone_refresh_leaves_a_failed_account_failed(account, caldav):
    import_events(account, build_phone_event())
    connect_caldav(account, caldav, password="typo")

    import_events(account, build_phone_event(), isRefresh=True)

    assert get_source_states(account) == {"calendar": ("failed", "authentication_failed")}


def test_account_details_omit_the_secret_address(account, ics_server):
    connect_address(account, ics_server)

    details = account.client.get("/sources/calendar/account").json()

    assert (details["server"], details["username"]) == (None, None)


def test_file_does_not_restore_an_event_that_the_account_has_deleted(
    account, ics_server, run_hourly_refresh
):
    connect_address(account, ics_server)
    ics_server.add_response(HOST, SECRET_PATH, 200, build_ics())
    run_hourly_refresh()

    import_ics(account, build_vevent())

    assert list_touch_times(account) == []


def test_file_with_a_later_revision_moves_the_accounts_meeting(account, ics_server):
    connect_address(account, ics_server)

    import_ics(account, build_vevent("SEQUENCE:1", start="20270106T150000Z"))

    assert list_touch_times(account) == ["2027-01-06T15:00"]


def test_phone_replaces_an_account_that_never_connected(account, caldav, context):
    connect_caldav(account, caldav, password="typo")

    import_events(account, build_phone_event())

    source = get_only_record(account, "sourceConnections")
    assert (source["status"], source["accountLabel"]) == ("done", None)
    assert list_stored_accounts(context) == []


def test_phone_leaves_a_failed_account_that_once_worked(account, ics_server, run_hourly_refresh):
    connect_address(account, ics_server)
    ics_server.add_response(HOST, SECRET_PATH, 404)
    run_hourly_refresh()

    import_events(account, build_phone_event())

    assert get_source_states(account) == {"calendar": ("failed", "calendar_address_refused")}
