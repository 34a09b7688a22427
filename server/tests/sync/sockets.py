import json
from contextlib import contextmanager

from websockets.sync.client import connect

TIMEOUT_SECONDS = 30


@contextmanager
def open_socket(server, token):
    with connect(f"ws://127.0.0.1:{server.port}/sync/live") as socket:
        socket.send(json.dumps({"token": token}))
        yield socket


def receive_version(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))["version"]
