"""CalDAV responses of iCloud that Radicale does not give."""

import pytest

from dev.connector_servers.radicale import HOST
from tests.calendars.builders import build_ics, build_vevent, list_touch_times
from tests.connectors.builders import import_account
from tests.connectors.stub_https import run_stub_https_server

pytestmark = pytest.mark.usefixtures("maya")

PRINCIPAL_PROPERTIES = (
    "<c:calendar-home-set><href>/42/calendars/</href></c:calendar-home-set>"
    "<c:calendar-user-address-set><href>/42/principal/</href><href>urn:uuid:42</href>"
    "<href>mailto:jo@work.example</href></c:calendar-user-address-set>"
)
SHARING_TYPES = {"/42/calendars/own/": "<cs:shared-owner/>", "/42/calendars/other/": "<cs:shared/>"}


def add_properties(server, request_path, properties_by_path):
    responses = "".join(
        f"<response><href>{path}</href><propstat><prop>{properties}</prop>"
        "<status>HTTP/1.1 200 OK</status></propstat></response>"
        for path, properties in properties_by_path.items()
    )
    body = (
        '<multistatus xmlns="DAV:" xmlns:c="urn:ietf:params:xml:ns:caldav"'
        f' xmlns:cs="http://calendarserver.org/ns/">{responses}</multistatus>'
    )
    server.add_response(HOST, request_path, 207, body)


def add_events(server, calendar_name, *events):
    path = f"/42/calendars/{calendar_name}/"
    calendar_data = f"<c:calendar-data>{build_ics(*events)}</c:calendar-data>"
    add_properties(server, path, {f"{path}1.ics": calendar_data})


def connect_account(account, server):
    credentials = {"server": server.build_url(HOST), "username": "jo", "password": "secret"}
    import_account(account.client.app.state.context, account, "calendar", credentials)


@pytest.fixture
def server(certificate_authority):
    with run_stub_https_server(certificate_authority.issue_cert(HOST)) as server:
        principal = "<current-user-principal><href>/42/principal/</href></current-user-principal>"
        add_properties(server, "/.well-known/caldav", {"/": principal})
        add_properties(server, "/42/principal/", {"/42/principal/": PRINCIPAL_PROPERTIES})
        calendars = {
            path: f"<resourcetype><collection/><c:calendar/>{sharing_type}</resourcetype>"
            for path, sharing_type in SHARING_TYPES.items()
        }
        add_properties(server, "/42/calendars/", calendars)
        yield server


def test_address_set_tells_which_attendee_declined_as_the_user(account, server):
    user_line = "ATTENDEE;PARTSTAT=DECLINED;EMAIL=jo@work.example:/42/principal/"
    declined_event = build_vevent(user_line, uid="declined", start="20270106T150000Z")
    add_events(server, "own", build_vevent(), declined_event)

    connect_account(account, server)

    assert list_touch_times(account) == ["2027-01-05T15:00"]


def test_calendar_that_someone_else_shares_is_left_out(account, server):
    add_events(server, "own", build_vevent())
    add_events(server, "other", build_vevent(uid="other", start="20270106T150000Z"))

    connect_account(account, server)

    assert list_touch_times(account) == ["2027-01-05T15:00"]
