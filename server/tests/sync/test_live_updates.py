import pytest
from websockets.exceptions import ConnectionClosedError

from dev.server_process import wait_until
from tests.sync.sockets import open_socket, receive_version


def receive_close_code(socket):
    with pytest.raises(ConnectionClosedError) as closure:
        wait_until(lambda: not receive_version(socket))
    return closure.value.rcvd.code


def test_socket_announces_a_change_made_through_another_process(server, account):
    with open_socket(server, account.token) as socket:
        receive_version(socket)

        contact = account.create_contact()

        assert wait_until(lambda: receive_version(socket) == contact["version"])


def test_socket_with_a_bad_token_is_closed(server):
    with open_socket(server, "not a token") as socket:
        assert receive_close_code(socket) == 4401


def test_sign_out_closes_an_open_socket(server, account):
    with open_socket(server, account.token) as socket:
        receive_version(socket)

        account.client.post("/auth/signout")

        assert receive_close_code(socket) == 4401


def test_account_deletion_closes_an_open_socket_with_its_own_code(server, account):
    with open_socket(server, account.token) as socket:
        receive_version(socket)

        account.client.delete("/account")

        assert receive_close_code(socket) == 4410
