"""Starts a server process on loopback and stops it afterwards."""

import socket
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from dev.server_process import wait_until

LOOPBACK_ADDRESS = "127.0.0.1"


@contextmanager
def run_server_process(command: list[str], port: int, **popen_arguments: Any) -> Iterator[None]:
    with subprocess.Popen(command, **popen_arguments) as process:
        try:
            wait_until(lambda: is_listening(process, port))
            yield
        finally:
            process.terminate()


def is_listening(process: subprocess.Popen[bytes], port: int) -> bool:
    if process.poll() is not None:
        raise RuntimeError(f"the server for port {port} exited with status {process.returncode}")
    with socket.socket() as probe_socket:
        return probe_socket.connect_ex((LOOPBACK_ADDRESS, port)) == 0
