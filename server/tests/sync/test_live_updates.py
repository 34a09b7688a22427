import json
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosedError
from websockets.sync.client import connect

TIMEOUT_SECONDS = 30


@contextmanager
def open_socket(server, token):
    with connect(f"ws://127.0.0.1:{server.port}/sync/live") as socket:
        socket.send(json.dumps({"token": token}))
        yield socket


def receive_version(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))["version"]


def receive_close_code(socket):
    with pytest.raises(ConnectionClosedError) as closure:  # noqa: PT012
        while True:
            socket.recv(TIMEOUT_SECONDS)
    return closure.value.rcvd.code


def test_socket_announces_a_change_made_through_another_process(server, account):
    with open_socket(server, account.token) as socket:
        first_version = receive_version(socket)

        contact = account.create_contact()

        while (version := receive_version(socket)) == first_version:
            pass
        assert version == contact["version"]


def test_socket_with_a_bad_token_is_closed(server):
    with open_socket(server, "not a token") as socket:
        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/signout"), ("DELETE", "/account")])
def test_revocation_closes_an_open_socket(server, account, method, path):
    with open_socket(server, account.token) as socket:
        receive_version(socket)

        account.client.request(method, path)

        assert receive_close_code(socket) == 4401
