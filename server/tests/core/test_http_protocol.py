from unittest.mock import Mock

import pytest
import uvicorn
from uvicorn.server import ServerState

from warmlist.core.http_protocol import ReadTimeoutProtocol

UPLOAD_HEAD = b"POST / HTTP/1.1\r\nHost: test\r\nContent-Length: 25000000\r\n\r\n"
WHOLE_REQUEST = b"GET / HTTP/1.1\r\nHost: test\r\n\r\n"


async def run_app(scope, receive, send):
    raise AssertionError("the fake event loop runs no task")


class Connection:
    """The protocol on a fake event loop, whose timer fires only when the test says so."""

    def __init__(self):
        self.loop = Mock(create_task=lambda coroutine: Mock(closed=coroutine.close()))
        self.transport = Mock(get_extra_info=lambda *_: None, is_closing=lambda: False)
        config = uvicorn.Config(run_app, log_config=None)
        self.protocol = ReadTimeoutProtocol(config, ServerState(), {}, self.loop)
        self.protocol.connection_made(self.transport)

    def pass_timeout(self):
        _delay, callback = self.loop.call_later.call_args.args
        callback()


@pytest.mark.parametrize("content", [b"", b"GET / HTTP/1.1\r\nHo", UPLOAD_HEAD, UPLOAD_HEAD + b"x"])
def test_incomplete_request_is_closed(content):
    connection = Connection()
    connection.protocol.data_received(content)

    connection.pass_timeout()

    assert connection.transport.close.called


def test_slow_upload_stays_open_until_it_stops():
    connection = Connection()
    connection.protocol.data_received(UPLOAD_HEAD)

    for _ in range(10):
        connection.protocol.data_received(bytes(4096))
        connection.pass_timeout()
    assert not connection.transport.close.called

    connection.pass_timeout()
    assert connection.transport.close.called


def test_upload_stays_open_while_the_server_does_not_read():
    connection = Connection()
    connection.protocol.data_received(UPLOAD_HEAD + bytes(100_000))

    connection.pass_timeout()
    connection.pass_timeout()

    assert not connection.transport.close.called


def test_whole_request_stays_open_while_its_route_runs():
    connection = Connection()
    connection.protocol.data_received(WHOLE_REQUEST)

    connection.pass_timeout()

    assert not connection.transport.close.called
