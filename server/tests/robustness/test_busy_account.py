import asyncio
from contextlib import ExitStack, contextmanager
from dataclasses import replace
from uuid import uuid4

import httpx
import psycopg
import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosedError

from dev.server_process import wait_until
from tests.support.accounts import build_edit
from tests.sync.sockets import open_socket, receive_version
from warmlist.core.database import (
    NO_TIMEOUTS,
    REQUEST_TIMEOUTS,
    create_database_engine,
    set_transaction_timeouts,
)
from warmlist.core.errors import AccountBusyError
from warmlist.core.user_slots import UserSlots
from warmlist.jobs.scheduler import write_for_each_user
from warmlist.lifespan import build_worker_context_factory
from warmlist.sync.writes import begin_write

SHOW_TIMEOUTS = text(
    "SELECT current_setting('lock_timeout'), current_setting('statement_timeout'),"
    " current_setting('idle_in_transaction_session_timeout')"
)


@pytest.fixture
def use_timeouts(app, context):
    """Return a function that gives `app` other database timeouts, and returns its context."""

    def use(timeouts):
        context.engine.dispose()
        engine = create_database_engine(context.settings.database_url, timeouts)
        app.state.context = replace(context, engine=engine)
        return app.state.context

    return use


@contextmanager
def hold_write_lock(database_url, account):
    with psycopg.connect(database_url) as connection:
        connection.execute("SELECT FROM users WHERE id = %s FOR NO KEY UPDATE", [account.id])
        yield


def count_lock_waiters(database_url):
    with psycopg.connect(database_url) as connection:
        return connection.execute(
            "SELECT FROM pg_stat_activity"
            " WHERE datname = current_database() AND wait_event_type = 'Lock'"
        ).rowcount


def create_async_client(app, account):
    headers = {"Authorization": f"Bearer {account.token}"}
    return httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="http://test", headers=headers
    )


def test_blocked_writes_wait_on_four_connections_while_another_user_is_served(
    app, database_url, account, other_account, use_timeouts
):
    use_timeouts(NO_TIMEOUTS)
    client, other_client = (create_async_client(app, item) for item in (account, other_account))

    async def run_requests():
        with hold_write_lock(database_url, account):
            bodies = ({"edits": [build_edit("tags", name=f"{index}")]} for index in range(25))
            pushes = asyncio.gather(*(client.post("/sync", json=body) for body in bodies))
            await asyncio.to_thread(wait_until, lambda: count_lock_waiters(database_url) >= 4)
            assert (await other_client.get("/shortlists/today")).status_code == 200
            assert count_lock_waiters(database_url) == 4
        await pushes

    asyncio.run(run_requests())

    assert len(account.list_records("tags")) == 25


def test_push_that_times_out_on_the_lock_applies_when_retried(database_url, account, use_timeouts):
    use_timeouts(replace(REQUEST_TIMEOUTS, lock_timeout="10ms"))
    edit = build_edit("contacts", name="Ann")

    with hold_write_lock(database_url, account):
        response = account.client.post("/sync", json={"edits": [edit]})
    # A commit with a notification waits for a lock that all databases of the cluster share.
    use_timeouts(REQUEST_TIMEOUTS)

    assert (response.status_code, response.json()["code"]) == (429, "account_busy")
    assert account.push(edit)[0]["status"] == "applied"


def test_frozen_process_loses_the_write_lock(context, account):
    timeouts = replace(REQUEST_TIMEOUTS, idle_in_transaction_session_timeout="10ms")
    with context.open_session() as frozen_session:
        begin_write(frozen_session, account.id)
        # The last statement, so that no pause between earlier ones can reach the timeout.
        set_transaction_timeouts(frozen_session, timeouts)

        assert account.create_contact()["name"] == "Maya Okafor"
        frozen_session.invalidate()


def test_scheduled_job_skips_a_locked_user(database_url, account, other_account, use_timeouts):
    context = use_timeouts(replace(REQUEST_TIMEOUTS, lock_timeout="10ms"))
    served_ids = []

    with hold_write_lock(database_url, account):
        write_for_each_user(
            context, [account.id, other_account.id], lambda write: served_ids.append(write.user.id)
        )

    assert served_ids == [other_account.id]


def test_write_runs_under_the_request_timeouts(context, account):
    with context.open_session() as session:
        assert begin_write(session, account.id).execute(SHOW_TIMEOUTS).one() == (
            "10s",
            "1min",
            "30s",
        )


def test_worker_has_longer_timeouts(context):
    engine = build_worker_context_factory(context)().engine

    with engine.connect() as connection:
        assert connection.execute(SHOW_TIMEOUTS).one() == ("2min", "15min", "5min")
    engine.dispose()


@pytest.mark.parametrize("limit", [{"max_waiting_count": 0}, {"timeout_seconds": 0}])
def test_slot_is_refused_past_a_limit_and_granted_again_afterwards(limit):
    slots, user_id = UserSlots("requests", capacity=1, **limit), uuid4()

    async def hold_slot():
        async with slots.hold_slot(user_id):
            return "held"

    async def compete():
        async with slots.hold_slot(user_id):
            with pytest.raises(AccountBusyError):
                await hold_slot()
        return await hold_slot()

    assert asyncio.run(compete()) == "held"


def test_socket_past_twenty_is_closed_for_that_user_only(server, account, other_account):
    with ExitStack() as stack:
        for _ in range(20):
            receive_version(stack.enter_context(open_socket(server, account.token)))

        with pytest.raises(ConnectionClosedError) as closure:
            receive_version(stack.enter_context(open_socket(server, account.token)))

        assert closure.value.rcvd.code == 1013
        assert receive_version(stack.enter_context(open_socket(server, other_account.token))) >= 0
