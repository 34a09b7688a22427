"""Turns a remote account into import rows, reading only what changed since the last cursor."""

from contextlib import closing
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

from warmlist.connectors import carddav, imap
from warmlist.connectors.correspondents import Correspondent, collect_correspondents
from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode
from warmlist.connectors.imap_session import open_imap_session
from warmlist.connectors.mail_addresses import build_mailbox_key
from warmlist.connectors.network import NetworkPolicy
from warmlist.connectors.webdav import WebDavClient
from warmlist.imports.account_credentials import AccountCredentials
from warmlist.imports.parsing.normalize_rows import normalize_contacts
from warmlist.imports.parsing.vcard import parse_vcard_file
from warmlist.imports.parsing.vcard_lines import compact_vcard_file
from warmlist.imports.row_list import ParsedImport
from warmlist.imports.rows import (
    MAX_IMPORT_BYTE_COUNT,
    MAX_IMPORT_ROW_COUNT,
    ImportTouch,
    IssueCode,
    RawContact,
)

NOTE_AND_ADDRESS_PROPERTIES = ("NOTE", "ADR", "LABEL")
MAIL_HISTORY = relativedelta(years=2)


@dataclass(frozen=True)
class ReadRequest:
    credentials: AccountCredentials
    # The cursor of the previous result; empty for a full read.
    cursor: dict[str, Any]
    timezone: ZoneInfo
    phone_region: str
    now: datetime
    user_email: str
    has_notes_consent: bool


@dataclass(frozen=True)
class ReadResult:
    parsed_import: ParsedImport
    cursor: dict[str, Any]


def read_address_book(policy: NetworkPolicy, request: ReadRequest) -> ReadResult:
    """Read each book whose change tag differs from the one in the cursor."""
    server_url = request.credentials.server_url
    password = request.credentials.password.get_secret_value()
    client = WebDavClient(policy, server_url.host, request.credentials.username, password)
    cards: list[bytes] = []
    text_length = unreadable_card_count = 0
    with closing(client):
        address_books = carddav.discover_address_books(client, server_url)
        cursor = {book.url.path: book.change_tag for book in address_books}
        for book in address_books:
            if book.change_tag and book.change_tag == request.cursor.get(book.url.path):
                continue
            card_paths = carddav.list_card_paths(client, book)
            _require_within_limit("card count", len(cards) + len(card_paths), MAX_IMPORT_ROW_COUNT)
            for card in carddav.download_cards(client, book, card_paths):
                if card is None:
                    unreadable_card_count += 1
                    # The next refresh reads the book again, in case the failure was temporary.
                    cursor[book.url.path] = None
                    continue
                cards.append(b"".join(compact_vcard_file(card.encode())))
                text_length += len(cards[-1])
                _require_within_limit("vCard text length", text_length, MAX_IMPORT_BYTE_COUNT)
    if unreadable_card_count > 0 and not cards:
        raise ConnectorError(ConnectorErrorCode.UNEXPECTED_RESPONSE, "no listed card is readable")
    today = request.now.astimezone(request.timezone).date()
    parsed_import = parse_vcard_file(
        cards,
        request.phone_region,
        today,
        ignored_properties=() if request.has_notes_consent else NOTE_AND_ADDRESS_PROPERTIES,
    )
    _report_unreadable_records(parsed_import, unreadable_card_count)
    return ReadResult(parsed_import, cursor)


def read_sent_mail(policy: NetworkPolicy, request: ReadRequest) -> ReadResult:
    """Read the headers of the messages that were added after the cursor."""
    since = request.now - MAIL_HISTORY
    own_mailbox_keys = {
        *map(build_mailbox_key, (request.credentials.username, request.user_email)),
        # A refresh may read no message from an alias that earlier mail was sent from.
        *request.cursor.get("own_mailbox_keys", ()),
    }
    with open_imap_session(policy, request.credentials) as session:
        reader = imap.SentMailReader(session, request.cursor.get("mailboxes", {}))
        correspondents = collect_correspondents(
            reader.read_headers(since.date()),
            own_mailbox_keys=own_mailbox_keys,
            timezone=request.timezone,
            since=since,
        )
    _require_within_limit("recipient count", len(correspondents), MAX_IMPORT_ROW_COUNT)
    raw_contacts = [_build_raw_contact(correspondent) for correspondent in correspondents]
    parsed_import = normalize_contacts(raw_contacts, request.phone_region)
    _report_unreadable_records(parsed_import, reader.unreadable_message_count)
    cursor = {"mailboxes": reader.cursors, "own_mailbox_keys": sorted(own_mailbox_keys)}
    return ReadResult(parsed_import, cursor)


def _report_unreadable_records(parsed_import: ParsedImport, record_count: int) -> None:
    if record_count > 0:
        parsed_import.report.counts[IssueCode.UNREADABLE_RECORD] = record_count


def _build_raw_contact(correspondent: Correspondent) -> RawContact:
    sent_times = correspondent.last_sent_at_by_date.values()
    return RawContact(
        name=correspondent.name or "",
        emails=[correspondent.email],
        external_id=correspondent.email,
        touches=[ImportTouch(at=sent_at, channel="email") for sent_at in sent_times],
        sent_mail_count=correspondent.sent_mail_count,
    )


def _require_within_limit(quantity_name: str, value: int, limit: int) -> None:
    if value > limit:
        raise ConnectorError(
            ConnectorErrorCode.ACCOUNT_TOO_LARGE,
            f"{quantity_name} must be at most {limit}, got {value}",
        )
