import pytest

from tests.calendars.accounts import caldav, ics_server  # noqa: F401 (fixtures)
from tests.calendars.builders import build_phone_event, get_only_record, import_events
from tests.connectors.conftest import (  # noqa: F401 (fixtures)
    certificate_authority,
    radicale_server,
    services,
    settings,
    trust_certificate_authority,
)
from tests.support.jobs import run_job, run_queued_tasks


@pytest.fixture
def account(set_time, create_account):
    """A user in New York, on Tuesday 2027-01-12 at 09:00 UTC."""
    return create_account(timezone="America/New_York")


@pytest.fixture
def maya(account):
    return account.create_contact("Maya Okafor", email="maya@example.com")


@pytest.fixture
def touch(account, maya):
    import_events(account, build_phone_event())
    return get_only_record(account, "touches")


@pytest.fixture
def run_hourly_refresh(context, set_time):
    def run():
        set_time("2027-01-12T10:01Z")
        run_job(context, "account-refresh")
        run_queued_tasks(context)

    return run
