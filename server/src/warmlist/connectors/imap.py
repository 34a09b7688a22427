"""Reads the address headers of sent mail over IMAP, without changing the mailbox."""

import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, date, datetime
from typing import Any

from imapclient import SENT, IMAPClient, SocketTimeout
from imapclient.exceptions import IMAPClientAbortError, IMAPClientError, LoginError

from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode
from warmlist.connectors.network import (
    NetworkPolicy,
    connect_to_host,
    convert_socket_error,
    create_ssl_context,
)

FETCH_BATCH_SIZE = 500
MAX_MESSAGE_COUNT = 100_000
MAX_SESSION_BYTES = 200 * 1024 * 1024
HEADER_NAMES = "FROM TO CC BCC DATE LIST-ID LIST-UNSUBSCRIBE PRECEDENCE AUTO-SUBMITTED"


@dataclass(frozen=True)
class MailboxCursor:
    """The last message read. UIDs are comparable only while `uid_validity` is unchanged."""

    uid_validity: int
    last_uid: int


@dataclass(frozen=True)
class MessageHeaders:
    text: str
    stored_at: datetime


class _SizeLimitedSocket(ssl.SSLSocket):
    """Bounds the session, because imaplib buffers a response of any size."""

    received_byte_count = 0

    def recv_into(self, *args: Any, **kwargs: Any) -> int:
        byte_count = super().recv_into(*args, **kwargs)
        self.received_byte_count += byte_count
        if self.received_byte_count > MAX_SESSION_BYTES:
            raise ConnectorError(
                ConnectorErrorCode.ACCOUNT_TOO_LARGE,
                f"IMAP session exceeds {MAX_SESSION_BYTES} bytes",
            )
        return byte_count


@contextmanager
def open_imap_session(
    policy: NetworkPolicy, host: str, port: int, username: str, password: str
) -> Iterator[IMAPClient]:
    """Yield an authenticated client and convert its failures to `ConnectorError`."""
    ssl_context = create_ssl_context(host)
    ssl_context.sslsocket_class = _SizeLimitedSocket
    timeout = SocketTimeout(policy.connect_timeout_seconds, policy.read_timeout_seconds)

    def connect_to_address(address: str) -> IMAPClient:
        with _convert_errors(host):
            return IMAPClient(address, port, ssl_context=ssl_context, timeout=timeout)

    client = connect_to_host(policy, host, connect_to_address)
    client.normalise_times = False
    with client, _convert_errors(host):
        if client.has_capability("AUTH=PLAIN"):
            client.plain_login(username, password)
        else:
            client.login(username, password)
        yield client


def search_sent_messages(
    client: IMAPClient, since: date, cursor: MailboxCursor | None
) -> tuple[list[int], MailboxCursor]:
    """Open the sent mailbox read-only; return the UIDs after `cursor` and the next cursor."""
    mailbox_name = client.find_special_folder(SENT)
    if mailbox_name is None:
        raise ConnectorError(ConnectorErrorCode.SENT_MAILBOX_NOT_FOUND, "no \\Sent mailbox")
    uid_validity = client.select_folder(mailbox_name, readonly=True)[b"UIDVALIDITY"]
    last_uid = cursor.last_uid if cursor and cursor.uid_validity == uid_validity else 0
    # The range n:* includes the newest message even when its UID is below n.
    matching_uids = client.search(["UID", f"{last_uid + 1}:*", "SINCE", since])
    new_uids = sorted(uid for uid in matching_uids if uid > last_uid)[-MAX_MESSAGE_COUNT:]
    return new_uids, MailboxCursor(uid_validity, max(new_uids, default=last_uid))


def fetch_headers(client: IMAPClient, uids: list[int]) -> Iterator[MessageHeaders]:
    data_items = ["INTERNALDATE", f"BODY.PEEK[HEADER.FIELDS ({HEADER_NAMES})]"]
    for start_index in range(0, len(uids), FETCH_BATCH_SIZE):
        batch_uids = uids[start_index : start_index + FETCH_BATCH_SIZE]
        for message in client.fetch(batch_uids, data_items).values():
            # Servers differ in how they quote the header names in the response key.
            headers = next((data for key, data in message.items() if key.startswith(b"BODY[")), b"")
            stored_at = message.get(b"INTERNALDATE")
            if headers and stored_at:
                yield MessageHeaders(headers.decode(errors="replace"), stored_at.astimezone(UTC))


@contextmanager
def _convert_errors(host: str) -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise convert_socket_error(error, host) from error
    except (IMAPClientError, UnicodeEncodeError) as error:
        # The original error is dropped because it can quote the login command.
        raise ConnectorError(
            _get_error_code(error), f"IMAP command on host {host!r} raised {type(error).__name__}"
        ) from None


def _get_error_code(error: Exception) -> ConnectorErrorCode:
    # IMAPClient also raises LoginError for a dropped connection and for an outage (RFC 5530).
    if isinstance(error, IMAPClientAbortError) or isinstance(
        error.__context__, IMAPClientAbortError
    ):
        return ConnectorErrorCode.HOST_UNREACHABLE
    if isinstance(error, LoginError | UnicodeEncodeError) and "[UNAVAILABLE]" not in str(error):
        return ConnectorErrorCode.AUTHENTICATION_FAILED
    return ConnectorErrorCode.UNEXPECTED_RESPONSE
