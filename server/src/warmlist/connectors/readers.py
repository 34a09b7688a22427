"""Turns a remote account into import rows, reading only what changed since the last cursor."""

from contextlib import closing
from dataclasses import asdict, dataclass
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

from warmlist.connectors import carddav, imap
from warmlist.connectors.correspondents import Correspondent, collect_correspondents
from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode
from warmlist.connectors.network import NetworkPolicy
from warmlist.connectors.webdav import WebDavClient
from warmlist.imports.account_credentials import AccountCredentials
from warmlist.imports.parsing.normalize_rows import normalize_contacts
from warmlist.imports.parsing.vcard import parse_vcard_file
from warmlist.imports.parsing.vcard_lines import compact_vcard_file
from warmlist.imports.rows import (
    MAX_IMPORT_BYTE_COUNT,
    MAX_IMPORT_ROW_COUNT,
    ImportTouch,
    ParsedImport,
    RawContact,
)

IMAPS_PORT = 993
MAIL_HISTORY = relativedelta(years=2)


@dataclass(frozen=True)
class ReadRequest:
    credentials: AccountCredentials
    # The cursor of the previous result; empty for a full read.
    cursor: dict[str, Any]
    timezone: ZoneInfo
    phone_region: str
    now: datetime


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
    text_length = 0
    with closing(client):
        address_books = carddav.discover_address_books(client, server_url)
        for book in address_books:
            if book.change_tag and book.change_tag == request.cursor.get(book.url.path):
                continue
            card_paths = carddav.list_card_paths(client, book)
            _require_within_limit("card count", len(cards) + len(card_paths), MAX_IMPORT_ROW_COUNT)
            for card in carddav.download_cards(client, book, card_paths):
                cards.append(compact_vcard_file(card.encode()))
                text_length += len(cards[-1])
                _require_within_limit("vCard text length", text_length, MAX_IMPORT_BYTE_COUNT)
    today = request.now.astimezone(request.timezone).date()
    return ReadResult(
        parse_vcard_file(b"\n".join(cards), request.phone_region, today),
        cursor={book.url.path: book.change_tag for book in address_books},
    )


def read_sent_mail(policy: NetworkPolicy, request: ReadRequest) -> ReadResult:
    """Read the headers of the messages that were added after the cursor."""
    credentials = request.credentials
    since = request.now - MAIL_HISTORY
    previous_cursor = imap.MailboxCursor(**request.cursor) if request.cursor else None
    with imap.open_imap_session(
        policy,
        credentials.server_url.raw_host.decode("ascii"),
        credentials.server_url.port or IMAPS_PORT,
        credentials.username,
        credentials.password.get_secret_value(),
    ) as client:
        uids, cursor = imap.search_sent_messages(client, since.date(), previous_cursor)
        correspondents = collect_correspondents(
            imap.fetch_headers(client, uids),
            account_address=credentials.username,
            timezone=request.timezone,
            since=since,
        )
    _require_within_limit("recipient count", len(correspondents), MAX_IMPORT_ROW_COUNT)
    raw_contacts = [_build_raw_contact(correspondent) for correspondent in correspondents]
    return ReadResult(normalize_contacts(raw_contacts, request.phone_region), asdict(cursor))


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
