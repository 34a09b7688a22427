"""A real IMAP server. Every account has the password PASSWORD."""

import grp
import os
import pwd
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from email.utils import format_datetime
from pathlib import Path
from string import Template
from tempfile import TemporaryDirectory
from typing import Any
from uuid import uuid4

import trustme
from imapclient import IMAPClient

from dev.connector_servers.process import LOOPBACK_ADDRESS, run_server_process
from dev.server_process import find_free_port
from warmlist.connectors.network import create_ssl_context

HOST = "imap.example.test"
PASSWORD = "correct-app-password"  # noqa: S105
SENT_MAILBOX = "Gesendet"
APPEND_BATCH_SIZE = 1000


def build_message(
    to: str, sent_at: datetime, *extra_headers: str, body: str = "Hello"
) -> dict[str, Any]:
    """Dovecot stores a `sent_at` that is after the real time as the real time."""
    headers = ["From: Jo <jo@example.com>", f"To: {to}", f"Date: {format_datetime(sent_at)}"]
    return {"msg": "\r\n".join([*headers, *extra_headers, "", body]).encode(), "date": sent_at}


@dataclass(frozen=True)
class DovecotAccount:
    port: int
    username: str
    home_directory: Path

    @contextmanager
    def open_client(self) -> Iterator[IMAPClient]:
        ssl_context = create_ssl_context(HOST)
        with IMAPClient(LOOPBACK_ADDRESS, self.port, ssl_context=ssl_context) as client:
            client.login(self.username, PASSWORD)
            yield client

    def add_messages(self, *messages: dict[str, Any], mailbox: str = SENT_MAILBOX) -> None:
        with self.open_client() as client:
            if not client.folder_exists(mailbox):
                client.create_folder(mailbox)
            for start_index in range(0, len(messages), APPEND_BATCH_SIZE):
                client.multiappend(mailbox, messages[start_index : start_index + APPEND_BATCH_SIZE])

    def make_messages_unreadable(self) -> None:
        """Deny the server the files of the messages that SENT_MAILBOX holds now."""
        for path in (self.home_directory / "Maildir" / f".{SENT_MAILBOX}").glob("*/*"):
            path.chmod(0)

    def build_credentials(self, **overrides: str) -> dict[str, str]:
        server = f"{HOST}:{self.port}"
        return {"server": server, "username": self.username, "password": PASSWORD} | overrides


@dataclass(frozen=True)
class DovecotServer:
    port: int
    directory: Path

    def create_account(self) -> DovecotAccount:
        username = f"user-{uuid4().hex}@example.com"
        return DovecotAccount(self.port, username, self.directory / "homes" / username)


@contextmanager
def run_dovecot(certificate_authority: trustme.CA) -> Iterator[DovecotServer]:
    executable = shutil.which("dovecot") or shutil.which("dovecot", path="/usr/sbin")
    if executable is None:
        raise RuntimeError("dovecot is not installed; on Debian it is in dovecot-imapd")
    # Dovecot refuses to handle mail as root.
    is_root = os.geteuid() == 0
    user = pwd.getpwnam("nobody") if is_root else pwd.getpwuid(os.geteuid())
    identity = {"user": user.pw_uid, "group": user.pw_gid, "extra_groups": []} if is_root else {}
    with TemporaryDirectory(prefix="dovecot-") as directory_name:
        directory = Path(directory_name)
        certificate = certificate_authority.issue_cert(HOST, LOOPBACK_ADDRESS)
        certificate.private_key_and_cert_chain_pem.write_to_path(directory / "server.pem")
        port = find_free_port()
        configuration = Template(Path(__file__).with_name("dovecot.conf").read_text()).substitute(
            directory=directory,
            user=user.pw_name,
            group=grp.getgrgid(user.pw_gid).gr_name,
            password=PASSWORD,
            port=port,
        )
        (directory / "dovecot.conf").write_text(configuration)
        for path in (directory, *directory.iterdir()):
            os.chown(path, user.pw_uid, user.pw_gid)
        command = [executable, "-F", "-c", str(directory / "dovecot.conf")]
        with run_server_process(command, port, cwd=directory, **identity):
            yield DovecotServer(port, directory)
