"""Connects calendar accounts on loopback servers."""

import pytest

from dev.connector_servers.radicale import HOST
from tests.calendars.builders import (
    build_ics,
    build_vevent,
)
from tests.connectors.builders import import_account
from tests.connectors.stub_https import run_stub_https_server
from tests.support.imports import complete_import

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


def connect_caldav(account, caldav, **overrides):
    return import_account(
        account.client.app.state.context, account, "calendar", caldav.build_credentials(**overrides)
    )


def connect_address(account, server, path=SECRET_PATH):
    return complete_import(account, "calendar", url=server.build_url(HOST, path))
