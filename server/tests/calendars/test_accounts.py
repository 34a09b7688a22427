"""CalDAV against Radicale, and a secret ICS address against a loopback server."""

import pytest

from dev.connector_servers.radicale import HOST, PASSWORD
from tests.calendars.builders import (
    build_ics,
    build_phone_event,
    build_vevent,
    get_only_record,
    import_events,
    import_ics,
    list_touch_times,
)
from tests.connectors.builders import get_source_states, import_account, list_stored_accounts
from tests.connectors.stub_https import run_stub_https_server
from tests.support.database_dump import find_in_dump
from tests.support.imports import complete_import, list_changed_collections
from tests.support.jobs import run_job, run_queued_tasks

pytestmark = pytest.mark.usefixtures("maya")

SECRET_PATH = "/private-5f1c9e/basic.ics"
UNLISTED_HOST = "internal.example.test"
# Mondays at 10:00 in Berlin, whose summer time ends on 25 October. The third is excluded, the
# fourth moved and the fifth cancelled.
SERIES = build_ics(
    build_vevent(
        "RRULE:FREQ=WEEKLY;COUNT=5",
        "EXDATE;TZID=Europe/Berlin:20261102T100000",
        start=";TZID=Europe/Berlin:20261019T100000",
    ),
    build_vevent(
        "RECURRENCE-ID;TZID=Europe/Berlin:20261109T100000",
        start=";TZID=Europe/Berlin:20261110T160000",
    ),
    build_vevent(
        "RECURRENCE-ID;TZID=Europe/Berlin:20261116T100000",
        "STATUS:CANCELLED",
        start=";TZID=Europe/Berlin:20261116T100000",
    ),
)
SERIES_TOUCH_TIMES = ["2026-10-19T08:00", "2026-10-26T09:00", "2026-11-10T15:00"]


@pytest.fixture
def caldav(radicale_server):
    caldav_account = radicale_server.create_account()
    caldav_account.save_event("review", build_ics(build_vevent()))
    return caldav_account


@pytest.fixture
def ics_server(certificate_authority):
    with run_stub_https_server(certificate_authority.issue_cert(HOST, UNLISTED_HOST)) as server:
        server.add_response(HOST, SECRET_PATH, 200, build_ics(build_vevent()))
        yield server


@pytest.fixture
def run_hourly_refresh(context, set_time):
    def run():
        set_time("2027-01-12T10:01Z")
        run_job(context, "account-refresh")
        run_queued_tasks(context)

    return run


def connect_caldav(account, caldav, **overrides):
    return import_account(
        account.client.app.state.context, account, "calendar", caldav.build_credentials(**overrides)
    )


def connect_address(account, server, path=SECRET_PATH):
    return complete_import(account, "calendar", url=server.build_url(HOST, path))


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


def test_address_series_logs_each_occurrence_that_took_place(account, ics_server):
    ics_server.add_response(HOST, SECRET_PATH, 200, SERIES)

    connect_address(account, ics_server)

    assert list_touch_times(account) == SERIES_TOUCH_TIMES


def test_webcal_address_is_read_over_tls(account, ics_server):
    url = ics_server.build_url(HOST, SECRET_PATH).replace("https:", "webcal:")

    assert complete_import(account, "calendar", url=url)["touchCount"] == 1


def test_address_refresh_removes_a_cancelled_touch(account, ics_server, run_hourly_refresh):
    connect_address(account, ics_server)
    ics_server.add_response(HOST, SECRET_PATH, 200, build_ics(build_vevent("STATUS:CANCELLED")))

    run_hourly_refresh()

    assert list_touch_times(account) == []


@pytest.mark.parametrize(
    ("status", "body", "expected_error"),
    [
        (404, "", "calendar_address_refused"),
        (500, "", "unexpected_response"),
        (200, "<html>Sign in</html>", "not_a_calendar"),
        (200, "BEGIN:VCALENDAR\r\nVERSION:2.0\r\n", "unexpected_response"),
    ],
)
def test_failed_refresh_names_its_cause_and_cancels_nothing(
    account, ics_server, run_hourly_refresh, status, body, expected_error
):
    connect_address(account, ics_server)
    ics_server.add_response(HOST, SECRET_PATH, status, body)

    run_hourly_refresh()

    assert get_source_states(account) == {"calendar": ("failed", expected_error)}
    assert list_touch_times(account) == ["2027-01-05T15:00"]


def test_address_of_a_web_page_does_not_replace_a_working_one(account, ics_server, context):
    connect_address(account, ics_server)
    ics_server.add_response(HOST, "/page", 200, "<html></html>")

    connect_address(account, ics_server, "/page")

    assert [stored.is_candidate for stored in list_stored_accounts(context)] == [False]


def test_address_guard_applies_to_a_redirect(account, ics_server):
    ics_server.add_redirect(HOST, SECRET_PATH, ics_server.build_url(UNLISTED_HOST))

    assert connect_address(account, ics_server)["error"] == "host_not_allowed"
    assert ics_server.requested_hosts == [HOST]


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
