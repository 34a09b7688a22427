import logging
import threading
from dataclasses import replace
from datetime import datetime

import psycopg
import pytest
import time_machine
import uvicorn
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlmodel import SQLModel

from dev.accounts import create_signed_in_user
from dev.databases import create_temporary_database
from dev.demo.account import get_or_create_demo_user
from dev.server_process import ServerProcess, find_free_port, wait_until
from dev.services import create_dev_services
from dev.settings import create_dev_settings
from tests.support.accounts import Account
from tests.support.fake_mailer import FakeMailer
from tests.support.smtp_inbox import SmtpInbox
from tests.support.version_stamps import install_version_stamp_check
from warmlist.app import create_app
from warmlist.auth.large_bodies import PARSER_SLOTS, UPLOAD_SLOTS
from warmlist.auth.request_slots import REQUEST_SLOTS
from warmlist.auth.sessions import issue_token
from warmlist.core.logging import configure_logging

hypothesis_settings.register_profile(
    "repeatable", derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
hypothesis_settings.load_profile("repeatable")


@pytest.fixture(autouse=True)
def extend_slot_timeouts(monkeypatch):
    """On a loaded machine, a test's concurrent requests would otherwise get status 429."""
    for slots in (REQUEST_SLOTS, UPLOAD_SLOTS, PARSER_SLOTS):
        monkeypatch.setattr(slots, "timeout_seconds", 600)


@pytest.fixture(autouse=True)
def log_warnings():
    configure_logging(logging.WARNING)


@pytest.fixture(scope="session")
def session_database_url():
    with create_temporary_database() as url:
        install_version_stamp_check(url)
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
def base_url(app):
    """The API on loopback, without workers or a scheduler."""
    port = find_free_port()
    server = uvicorn.Server(uvicorn.Config(app, port=port, lifespan="off", log_config=None))
    thread = threading.Thread(target=server.run)
    thread.start()
    wait_until(lambda: server.started)
    yield f"http://127.0.0.1:{port}"
    server.should_exit = True
    thread.join()


@pytest.fixture
def create_account(app, context):
    def create(**user_options):
        return Account(app, *create_signed_in_user(context, **user_options))

    return create


@pytest.fixture
def account(create_account):
    return create_account()


@pytest.fixture
def other_account(create_account):
    return create_account()


@pytest.fixture
def demo_account(app, context):
    """An account that has records of most collections, and files."""
    user = get_or_create_demo_user(context)
    with context.open_session() as session:
        account = Account(app, user, issue_token(session, context.settings.secret_key, user.id))
    contact_id = account.open_today()["items"][0]["contactId"]
    account.save("drafts", contactId=contact_id, channel="email", body="Hello")
    return account


@pytest.fixture
def smtp_server():
    controller = Controller(SmtpInbox(), "127.0.0.1", find_free_port(), ready_timeout=30)
    controller.start()
    yield controller
    controller.stop()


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
