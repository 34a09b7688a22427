"""Finds the address books of a CardDAV account (RFC 6352, RFC 6764) and downloads their cards."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import partial
from http import HTTPStatus
from xml.sax.saxutils import escape

import httpx

from warmlist.connectors.batches import read_in_batches
from warmlist.connectors.discovery import DavService, discover_account
from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode
from warmlist.connectors.webdav import NAMESPACE_ATTRIBUTES, Resource, WebDavClient

MULTIGET_BATCH_SIZE = 250
# Photos can take a batch past the response limit, and one malformed card can fail its response.
BATCH_ERROR_CODES = (ConnectorErrorCode.ACCOUNT_TOO_LARGE, ConnectorErrorCode.UNEXPECTED_RESPONSE)
# Nextcloud lists its user directory and recent interactions beside the user's own books.
GENERATED_BOOK_MARKERS = ("/z-server-generated--", "/z-app-generated--")


@dataclass(frozen=True)
class AddressBook:
    url: httpx.URL
    # Changes whenever a card does. None if the server does not report it.
    change_tag: str | None


def discover_address_books(client: WebDavClient, server_url: httpx.URL) -> list[AddressBook]:
    """Return the books of the account, or only the one that `server_url` names."""
    service = DavService(
        "/.well-known/carddav", "card:addressbook-home-set", _is_own_address_book, ("cs:getctag",)
    )
    books = discover_account(client, server_url, service).collections
    if not books:
        raise ConnectorError(
            ConnectorErrorCode.ADDRESS_BOOK_NOT_FOUND,
            f"no address book on host {server_url.host!r}",
        )
    return [AddressBook(book.url, book.get_text("cs:getctag")) for book in books]


def list_card_paths(client: WebDavClient, address_book: AddressBook) -> list[str]:
    resources = client.find_properties(address_book.url, ["d:resourcetype"], depth=1)
    if resources is None:
        raise ConnectorError(
            ConnectorErrorCode.UNEXPECTED_RESPONSE,
            f"host {address_book.url.host!r} refused to list an address book",
        )
    book_path = address_book.url.path.rstrip("/")
    # iCloud lists the book itself without marking it as a collection.
    return [
        resource.url.raw_path.decode("ascii")
        for resource in resources
        if resource.url.path.rstrip("/") != book_path and not resource.has_type("d:collection")
    ]


def download_cards(
    client: WebDavClient, address_book: AddressBook, card_paths: Sequence[str]
) -> Iterator[str | None]:
    """Yield the vCard text of each path, or None if it is unreadable, one batch at a time."""
    return read_in_batches(
        card_paths, MULTIGET_BATCH_SIZE, partial(_download_batch, client, address_book)
    )


def _download_batch(
    client: WebDavClient, address_book: AddressBook, card_paths: Sequence[str]
) -> list[str] | None:
    hrefs = "".join(f"<d:href>{escape(path)}</d:href>" for path in card_paths)
    body = (
        f"<card:addressbook-multiget {NAMESPACE_ATTRIBUTES}>"
        f"<d:prop><d:getetag/><card:address-data/></d:prop>{hrefs}"
        "</card:addressbook-multiget>"
    )
    try:
        resources = client.query_resources("REPORT", address_book.url, body, depth=0)
    except ConnectorError as error:
        if error.code in BATCH_ERROR_CODES:
            return None
        raise
    if resources is None or any(map(_is_withheld_card, resources)):
        return None
    return [text for resource in resources if (text := resource.get_text("card:address-data"))]


def _is_withheld_card(resource: Resource) -> bool:
    """A response can fail for one card. Status 404 means that it was deleted after the listing."""
    return not resource.get_text("card:address-data") and any(
        code >= HTTPStatus.BAD_REQUEST and code != HTTPStatus.NOT_FOUND
        for code in resource.list_status_codes()
    )


def _is_own_address_book(resource: Resource) -> bool:
    is_generated = any(marker in resource.url.path for marker in GENERATED_BOOK_MARKERS)
    return resource.has_type("card:addressbook") and not is_generated
