"""A real CardDAV and CalDAV server. Every account has the password PASSWORD."""

import json
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import trustme

from dev.connector_servers.process import LOOPBACK_ADDRESS, run_server_process
from dev.server_process import find_free_port

HOST = "dav.example.test"
PASSWORD = "correct-app-password"  # noqa: S105


def build_vcard(name: str, email: str, *extra_lines: str) -> str:
    lines = ["BEGIN:VCARD", "VERSION:3.0", f"UID:{email}", f"FN:{name}", f"N:{name};;;;"]
    return "\r\n".join([*lines, f"EMAIL:{email}", *extra_lines, "END:VCARD", ""])


@dataclass(frozen=True)
class RadicaleAccount:
    server: str
    username: str
    home_directory: Path

    def add_cards(self, *cards: str, book_name: str = "contacts") -> None:
        book_directory = self.home_directory / book_name
        book_directory.mkdir(parents=True, exist_ok=True)
        (book_directory / ".Radicale.props").write_text(json.dumps({"tag": "VADDRESSBOOK"}))
        for card in cards:
            (book_directory / f"{uuid4()}.vcf").write_bytes(card.encode())

    def save_event(self, name: str, ics_text: str, calendar_name: str = "work") -> None:
        calendar_directory = self.home_directory / calendar_name
        calendar_directory.mkdir(parents=True, exist_ok=True)
        (calendar_directory / ".Radicale.props").write_text(json.dumps({"tag": "VCALENDAR"}))
        (calendar_directory / f"{name}.ics").write_bytes(ics_text.encode())

    def delete_event(self, name: str, calendar_name: str = "work") -> None:
        (self.home_directory / calendar_name / f"{name}.ics").unlink()

    def build_credentials(self, **overrides: str) -> dict[str, str]:
        return {"server": self.server, "username": self.username, "password": PASSWORD} | overrides


@dataclass(frozen=True)
class RadicaleServer:
    port: int
    directory: Path

    def create_account(self) -> RadicaleAccount:
        username = f"user-{uuid4().hex}"
        with (self.directory / "users").open("a") as users_file:
            users_file.write(f"{username}:{PASSWORD}\n")
        home_directory = self.directory / "storage" / "collection-root" / username
        return RadicaleAccount(f"{HOST}:{self.port}", username, home_directory)


@contextmanager
def run_radicale(certificate_authority: trustme.CA) -> Iterator[RadicaleServer]:
    with TemporaryDirectory(prefix="radicale-") as directory_name:
        directory = Path(directory_name)
        certificate_path = directory / "server.pem"
        certificate = certificate_authority.issue_cert(HOST, LOOPBACK_ADDRESS)
        certificate.private_key_and_cert_chain_pem.write_to_path(certificate_path)
        (directory / "users").touch()
        port = find_free_port()
        command = [
            *(sys.executable, "-m", "radicale", "--config", ""),
            f"--server-hosts={LOOPBACK_ADDRESS}:{port}",
            "--server-ssl",
            f"--server-certificate={certificate_path}",
            f"--server-key={certificate_path}",
            "--auth-type=htpasswd",
            f"--auth-htpasswd-filename={directory / 'users'}",
            "--auth-htpasswd-encryption=plain",
            "--auth-delay=0",
            f"--storage-filesystem-folder={directory / 'storage'}",
            "--logging-level=critical",
        ]
        with run_server_process(command, port, stderr=subprocess.DEVNULL):
            yield RadicaleServer(port, directory)
