from dataclasses import replace
from datetime import datetime

import psycopg
import pytest
import time_machine
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlmodel import SQLModel

from dev.accounts import create_signed_in_user
from dev.databases import create_temporary_database
from dev.server_process import ServerProcess
from dev.services import create_dev_services
from dev.settings import create_dev_settings
from tests.support.accounts import Account
from tests.support.fake_mailer import FakeMailer
from warmlist.app import create_app

hypothesis_settings.register_profile(
    "repeatable", derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
hypothesis_settings.load_profile("repeatable")


@pytest.fixture(scope="session")
def session_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def database_url(session_database_url):
    """The URL of a migrated database without rows."""
    with psycopg.connect(session_database_url) as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(f"DELETE FROM {table.name}")
    return session_database_url


@pytest.fixture
def settings(database_url, tmp_path):
    return create_dev_settings(database_url, tmp_path / "storage")


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def services(settings, mailer):
    return replace(create_dev_services(settings), mailer=mailer)


@pytest.fixture
def app(settings, services):
    app = create_app(settings, services)
    yield app
    app.state.context.engine.dispose()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def client(app):
    """A client without a token. No worker or scheduler runs behind it."""
    return TestClient(app)


@pytest.fixture
def create_account(app, context):
    def create(**user_options):
        user, token = create_signed_in_user(context, **user_options)
        return Account(TestClient(app, headers={"Authorization": f"Bearer {token}"}), user, token)

    return create


@pytest.fixture
def account(create_account):
    return create_account()


@pytest.fixture
def other_account(create_account):
    return create_account()


@pytest.fixture
def server(settings, tmp_path):
    """The release server, with its workers, on the same database and storage as `app`."""
    with ServerProcess(settings, tmp_path / "server.log") as process:
        yield process


@pytest.fixture
def set_time():
    """Freeze the clock at 2027-01-12 09:00 UTC, a Tuesday. Call it with an ISO instant to move."""
    with time_machine.travel(datetime.fromisoformat("2027-01-12T09:00Z"), tick=False) as clock:
        yield lambda instant: clock.move_to(datetime.fromisoformat(instant))
