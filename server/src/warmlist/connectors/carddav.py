"""Finds the address books of a CardDAV account (RFC 6352, RFC 6764) and downloads their cards."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from xml.sax.saxutils import escape

import httpx

from warmlist.connectors.discovery import DavService, discover_account
from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode
from warmlist.connectors.webdav import NAMESPACE_ATTRIBUTES, Resource, WebDavClient

MULTIGET_BATCH_SIZE = 250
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
    book_path = address_book.url.path.rstrip("/")
    # iCloud lists the book itself without marking it as a collection.
    return [
        resource.url.raw_path.decode("ascii")
        for resource in _require_resources(resources, address_book)
        if resource.url.path.rstrip("/") != book_path and not resource.has_type("d:collection")
    ]


def download_cards(
    client: WebDavClient, address_book: AddressBook, card_paths: Sequence[str]
) -> Iterator[str]:
    """Yield the vCard text of each path, holding one batch in memory at a time."""
    for start_index in range(0, len(card_paths), MULTIGET_BATCH_SIZE):
        batch_paths = card_paths[start_index : start_index + MULTIGET_BATCH_SIZE]
        hrefs = "".join(f"<d:href>{escape(path)}</d:href>" for path in batch_paths)
        body = (
            f"<card:addressbook-multiget {NAMESPACE_ATTRIBUTES}>"
            f"<d:prop><d:getetag/><card:address-data/></d:prop>{hrefs}"
            "</card:addressbook-multiget>"
        )
        resources = client.query_resources("REPORT", address_book.url, body, depth=0)
        for resource in _require_resources(resources, address_book):
            if vcard_text := resource.get_text("card:address-data"):
                yield vcard_text


def _is_own_address_book(resource: Resource) -> bool:
    is_generated = any(marker in resource.url.path for marker in GENERATED_BOOK_MARKERS)
    return resource.has_type("card:addressbook") and not is_generated


def _require_resources(
    resources: list[Resource] | None, address_book: AddressBook
) -> list[Resource]:
    if resources is None:
        raise ConnectorError(
            ConnectorErrorCode.UNEXPECTED_RESPONSE,
            f"host {address_book.url.host!r} refused to read a listed address book",
        )
    return resources
