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


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/signout"), ("DELETE", "/account")])
def test_revocation_closes_an_open_socket(server, account, method, path):
    with open_socket(server, account.token) as socket:
        receive_version(socket)

        account.client.request(method, path)

        assert receive_close_code(socket) == 4401
