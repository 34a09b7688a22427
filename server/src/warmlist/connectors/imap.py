"""Reads the address headers of sent mail over IMAP, without changing a mailbox."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime
from typing import NotRequired, TypedDict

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
    # The messages that the last read skipped. The next one tries them once more.
    retry_uids: NotRequired[list[int]]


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
            yield from self._read_mailbox(mailbox_name, since)

    def _read_mailbox(self, mailbox_name: str, since: date) -> Iterator[MessageHeaders]:
        cursor = self._select_mailbox(mailbox_name)
        new_uids = self._search_new_messages(cursor["last_uid"], since)
        for uid in cursor.get("retry_uids", ()):
            yield from self._fetch_headers(mailbox_name, [uid]) or ()

        unreadable_uids: list[int] = []

        def fetch_batch(uids: Sequence[int]) -> list[MessageHeaders] | None:
            headers = self._fetch_headers(mailbox_name, uids)
            if headers is None and len(uids) == 1:
                unreadable_uids.extend(uids)
            return headers

        yield from filter(None, read_in_batches(new_uids, FETCH_BATCH_SIZE, fetch_batch))
        self.unreadable_message_count += len(unreadable_uids)
        self.cursors[mailbox_name] = MailboxCursor(
            uid_validity=cursor["uid_validity"],
            last_uid=max(new_uids, default=cursor["last_uid"]),
            retry_uids=unreadable_uids,
        )

    def _select_mailbox(self, mailbox_name: str) -> MailboxCursor:
        """Return the stored cursor if it is still valid, or else one before the first message."""
        status = self._session.client.select_folder(mailbox_name, readonly=True)
        cursor = self.cursors.get(mailbox_name)
        if cursor is not None and cursor["uid_validity"] == status[b"UIDVALIDITY"]:
            return cursor
        return MailboxCursor(uid_validity=status[b"UIDVALIDITY"], last_uid=0)

    def _search_new_messages(self, last_uid: int, since: date) -> list[int]:
        # The range n:* includes the newest message even when its UID is below n.
        uids = self._session.client.search(["UID", f"{last_uid + 1}:*", "SINCE", since])
        return sorted(uid for uid in uids if uid > last_uid)[-MAX_MESSAGE_COUNT:]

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
