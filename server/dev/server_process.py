"""Runs `warmlist serve` on loopback, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable
from contextlib import suppress
from pathlib import Path
from typing import Self, TypeVar

import httpx

from warmlist.core.settings import Settings

T = TypeVar("T")

WARMLIST_COMMAND = Path(sys.executable).with_name("warmlist")


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(get_result: Callable[[], T | None], timeout_seconds: float = 90) -> T:
    """Poll `get_result` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"no result after {timeout_seconds} seconds")
        time.sleep(0.02)
    return result


def build_environment(settings: Settings) -> dict[str, str]:
    return {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "SMTP_URL": str(settings.smtp_url),
        "MAIL_FROM": settings.mail_from,
        "STORAGE_DIRECTORY": str(settings.storage_directory),
    }


class ServerProcess:
    """Use as a context manager. `kill` and `start` simulate a crash and a restart."""

    def __init__(self, settings: Settings, log_path: Path) -> None:
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self.log_path = log_path
        self._environment = build_environment(settings)

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_: object) -> None:
        self.stop()

    def start(self) -> None:
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                [WARMLIST_COMMAND, "serve", "--port", str(self.port)],
                env=self._environment,
                stdout=log_file,
                stderr=log_file,
            )
        wait_until(self._is_serving)

    def stop(self) -> None:
        self.process.terminate()
        self.process.wait()

    def kill(self) -> None:
        self.process.kill()
        self.process.wait()

    def create_client(self, token: str) -> httpx.Client:
        return httpx.Client(
            base_url=self.url, headers={"Authorization": f"Bearer {token}"}, timeout=120
        )

    def _is_serving(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"warmlist serve exited:\n{self.log_path.read_text()}")
        with suppress(OSError), socket.create_connection(("127.0.0.1", self.port)):
            return True
        return False
