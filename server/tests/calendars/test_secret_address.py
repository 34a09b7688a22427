"""A secret ICS address against a loopback server."""

import pytest

from dev.connector_servers.radicale import HOST
from tests.calendars.accounts import (
    SECRET_PATH,
    SERIES,
    SERIES_TOUCH_TIMES,
    UNLISTED_HOST,
    connect_address,
)
from tests.calendars.builders import (
    build_ics,
    build_vevent,
    list_touch_times,
)
from tests.connectors.builders import get_source_states, list_stored_accounts
from tests.support.imports import complete_import

pytestmark = pytest.mark.usefixtures("maya")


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
