import pytest

from dev.connector_servers.radicale import HOST
from tests.calendars.accounts import (
    SECRET_PATH,
    UNLISTED_HOST,
)
from tests.calendars.builders import (
    build_ics,
    build_vevent,
)
from tests.connectors.conftest import (  # noqa: F401 (fixtures)
    certificate_authority,
    radicale_server,
    services,
    settings,
    trust_certificate_authority,
)
from tests.connectors.stub_https import run_stub_https_server
from tests.support.jobs import run_job, run_queued_tasks


@pytest.fixture
def account(set_time, create_account):
    """A user in New York, on Tuesday 2027-01-12 at 09:00 UTC."""
    return create_account(timezone="America/New_York")


@pytest.fixture
def maya(account):
    return account.create_contact("Maya Okafor", email="maya@example.com")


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
