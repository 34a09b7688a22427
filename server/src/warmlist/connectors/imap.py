"""Reads the address headers of sent mail over IMAP, without changing a mailbox."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime
from functools import partial
from typing import TypedDict

from imapclient.exceptions import IMAPClientAbortError, IMAPClientError

from warmlist.connectors.batches import read_in_batches
from warmlist.connectors.imap_session import ImapSession, is_temporary_failure
from warmlist.connectors.sent_mailboxes import list_sent_mailboxes

FETCH_BATCH_SIZE = 500
MAX_MESSAGE_COUNT = 100_000
HEADER_NAMES = "FROM TO CC BCC DATE LIST-ID LIST-UNSUBSCRIBE PRECEDENCE AUTO-SUBMITTED"
DATA_ITEMS = ["INTERNALDATE", f"BODY.PEEK[HEADER.FIELDS ({HEADER_NAMES})]"]
# By default Dovecot answers the FETCH of an unreadable message with this BYE instead of a NO.
FETCH_DISCONNECT_TEXT = "FETCH failed"


class MailboxCursor(TypedDict):
    """The last message read. UIDs are comparable only while `uid_validity` is unchanged."""

    uid_validity: int
    last_uid: int


@dataclass(frozen=True)
class MessageHeaders:
    text: str
    stored_at: datetime


class SentMailReader:
    def __init__(self, session: ImapSession, cursors: Mapping[str, MailboxCursor]) -> None:
        self._session = session
        # By mailbox name. `read_headers` advances them.
        self.cursors = dict(cursors)
        self.unreadable_message_count = 0

    def read_headers(self, since: date) -> Iterator[MessageHeaders]:
        for mailbox_name in list_sent_mailboxes(self._session.client):
            uids = self._search_new_messages(mailbox_name, since)
            fetch_batch = partial(self._fetch_headers, mailbox_name)
            for headers in read_in_batches(uids, FETCH_BATCH_SIZE, fetch_batch):
                if headers is None:
                    self.unreadable_message_count += 1
                else:
                    yield headers

    def _search_new_messages(self, mailbox_name: str, since: date) -> list[int]:
        client = self._session.client
        uid_validity = client.select_folder(mailbox_name, readonly=True)[b"UIDVALIDITY"]
        cursor = self.cursors.get(mailbox_name)
        last_uid = cursor["last_uid"] if cursor and cursor["uid_validity"] == uid_validity else 0
        # The range n:* includes the newest message even when its UID is below n.
        matching_uids = client.search(["UID", f"{last_uid + 1}:*", "SINCE", since])
        new_uids = sorted(uid for uid in matching_uids if uid > last_uid)[-MAX_MESSAGE_COUNT:]
        self.cursors[mailbox_name] = MailboxCursor(
            uid_validity=uid_validity, last_uid=max(new_uids, default=last_uid)
        )
        return new_uids

    def _fetch_headers(self, mailbox_name: str, uids: Sequence[int]) -> list[MessageHeaders] | None:
        """Return None if the server cannot read one of the messages."""
        try:
            messages = self._session.client.fetch(uids, DATA_ITEMS)
        except IMAPClientAbortError as error:
            if FETCH_DISCONNECT_TEXT not in str(error):
                raise
            self._session.connect()
            self._session.client.select_folder(mailbox_name, readonly=True)
            return None
        except IMAPClientError as error:
            if is_temporary_failure(error):
                raise
            return None
        all_headers = []
        for message in messages.values():
            # Servers differ in how they quote the header names in the response key.
            data = next((data for key, data in message.items() if key.startswith(b"BODY[")), b"")
            stored_at = message.get(b"INTERNALDATE")
            if data and stored_at:
                text = data.decode(errors="replace")
                all_headers.append(MessageHeaders(text, stored_at.astimezone(UTC)))
        return all_headers
