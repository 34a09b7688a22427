import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from uuid import uuid4

import httpx
import psycopg
import pytest
from sqlalchemy import make_url

from dev.databases import get_database_url
from dev.server_process import wait_until
from tests.support.accounts import build_edit
from tests.sync.sockets import open_socket, receive_version


@contextmanager
def take_database_offline(database_url):
    """Drop and refuse every connection to the database, as a restart of PostgreSQL does."""
    name = make_url(database_url).database
    with psycopg.connect(get_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
                [name],
            )
            yield
        finally:
            connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


def has_open_write(database_url):
    with psycopg.connect(database_url) as connection:
        return connection.execute(
            "SELECT FROM pg_stat_activity"
            " WHERE datname = current_database() AND query LIKE 'INSERT INTO contacts%'"
        ).rowcount


def start_push(executor, server, database_url, account, body):
    """Return the pending response once the server is in the middle of applying `body`."""
    response = executor.submit(server.create_client(account.token).post, "/sync", json=body)
    wait_until(lambda: response.done() or has_open_write(database_url))
    return response


@pytest.fixture
def push_body():
    return {"edits": [build_edit("contacts", name=f"Contact {number}") for number in range(500)]}


def test_push_cut_off_by_a_crash_applies_once_when_repeated(
    server, database_url, account, push_body
):
    with ThreadPoolExecutor() as executor:
        response = start_push(executor, server, database_url, account, push_body)
        server.kill()
    assert isinstance(response.exception(), httpx.TransportError)
    server.start()

    server.create_client(account.token).post("/sync", json=push_body)

    assert len(account.list_records("contacts")) == 500


def test_shutdown_finishes_a_push_in_flight(server, database_url, account, push_body):
    with ThreadPoolExecutor() as executor:
        response = start_push(executor, server, database_url, account, push_body)
        server.stop()

    assert len(response.result().json()["results"]) == 500


def test_upload_cut_off_by_a_crash_leaves_nothing(server, context, account):
    with socket.create_connection(("127.0.0.1", server.port)) as connection:
        connection.sendall(
            f"POST /briefcase HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer {account.token}\r\n"
            "Content-Type: multipart/form-data; boundary=b\r\nContent-Length: 20000000\r\n\r\n"
            f'--b\r\nContent-Disposition: form-data; name="id"\r\n\r\n{uuid4()}\r\n'
            '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'.encode()
            + bytes(10_000_000)
        )
        server.kill()

    assert account.list_records("briefcaseFiles") == []
    assert list(context.storage.directory.rglob("*")) == []


def test_requests_get_503_during_a_database_outage_and_succeed_after_it(
    server, database_url, account
):
    client = server.create_client(account.token)

    with take_database_offline(database_url):
        assert client.get("/sync").json()["code"] == "service_unavailable"

    assert client.get("/sync").status_code == 200


def test_live_updates_resume_after_a_database_outage(server, database_url, account):
    with open_socket(server, account.token) as live_socket:
        wait_until(lambda: receive_version(live_socket))
        with take_database_offline(database_url):
            pass

        version = account.create_contact()["version"]

        assert wait_until(lambda: receive_version(live_socket) == version)


def test_workers_resume_after_a_database_outage(server, database_url, account):
    with take_database_offline(database_url):
        pass

    rows = [["Name", "Email"], ["Maya Okafor", "maya@example.com"]]
    account.client.post("/imports/crm_csv", json={"tier": "warm", "rows": rows})

    assert wait_until(lambda: account.list_records("contacts"))[0]["name"] == "Maya Okafor"
