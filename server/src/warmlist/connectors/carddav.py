"""Finds the address books of a CardDAV account (RFC 6352, RFC 6764) and downloads their cards."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from xml.sax.saxutils import escape

import httpx

from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode
from warmlist.connectors.webdav import Resource, WebDavClient, join_url

MULTIGET_BATCH_SIZE = 250
NAMESPACES = {
    "d": "DAV:",
    "card": "urn:ietf:params:xml:ns:carddav",
    "cs": "http://calendarserver.org/ns/",
}
NAMESPACE_ATTRIBUTES = " ".join(f'xmlns:{prefix}="{uri}"' for prefix, uri in NAMESPACES.items())
# Nextcloud lists its user directory and recent interactions beside the user's own books.
GENERATED_BOOK_MARKERS = ("/z-server-generated--", "/z-app-generated--")


@dataclass(frozen=True)
class AddressBook:
    url: httpx.URL
    # Changes whenever a card does. None if the server does not report it.
    change_tag: str | None


def discover_address_books(client: WebDavClient, server_url: httpx.URL) -> list[AddressBook]:
    """Return the books of the account, or only the one that `server_url` names."""
    well_known_url = server_url.join("/.well-known/carddav")
    has_path = server_url.path != "/"
    for start_url in (server_url, well_known_url) if has_path else (well_known_url, server_url):
        if address_books := _discover_from_url(client, start_url):
            return address_books
    raise ConnectorError(
        ConnectorErrorCode.ADDRESS_BOOK_NOT_FOUND, f"no address book on host {server_url.host!r}"
    )


def list_card_paths(client: WebDavClient, address_book: AddressBook) -> list[str]:
    resources = _find_properties(client, address_book.url, ["d:resourcetype"], depth=1)
    book_path = address_book.url.path.rstrip("/")
    # iCloud lists the book itself without marking it as a collection.
    return [
        resource.url.raw_path.decode("ascii")
        for resource in _require_resources(resources, address_book)
        if resource.url.path.rstrip("/") != book_path and not _has_type(resource, "d:collection")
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
            if vcard_text := _get_text(resource, "card:address-data"):
                yield vcard_text


def _discover_from_url(client: WebDavClient, url: httpx.URL) -> list[AddressBook]:
    property_names = ["d:resourcetype", "cs:getctag", "d:current-user-principal"]
    resources = _find_properties(client, url, property_names, depth=0) or []
    if address_books := _select_address_books(resources):
        return address_books
    return [
        address_book
        for principal_url in _get_urls(resources, "d:current-user-principal")
        for address_book in _list_principal_books(client, principal_url)
    ]


def _list_principal_books(client: WebDavClient, principal_url: httpx.URL) -> list[AddressBook]:
    principals = _find_properties(client, principal_url, ["card:addressbook-home-set"], depth=0)
    address_books: list[AddressBook] = []
    for home_url in _get_urls(principals or [], "card:addressbook-home-set"):
        members = _find_properties(client, home_url, ["d:resourcetype", "cs:getctag"], depth=1)
        address_books += _select_address_books(members or [])
    return address_books


def _select_address_books(resources: list[Resource]) -> list[AddressBook]:
    return [
        AddressBook(resource.url, _get_text(resource, "cs:getctag"))
        for resource in resources
        if _has_type(resource, "card:addressbook")
        and not any(marker in resource.url.path for marker in GENERATED_BOOK_MARKERS)
    ]


def _find_properties(
    client: WebDavClient, url: httpx.URL, property_names: list[str], *, depth: int
) -> list[Resource] | None:
    properties = "".join(f"<{name}/>" for name in property_names)
    body = f"<d:propfind {NAMESPACE_ATTRIBUTES}><d:prop>{properties}</d:prop></d:propfind>"
    return client.query_resources("PROPFIND", url, body, depth=depth)


def _require_resources(
    resources: list[Resource] | None, address_book: AddressBook
) -> list[Resource]:
    if resources is None:
        raise ConnectorError(
            ConnectorErrorCode.UNEXPECTED_RESPONSE,
            f"host {address_book.url.host!r} refused to read a listed address book",
        )
    return resources


def _has_type(resource: Resource, type_name: str) -> bool:
    return resource.element.find(f".//d:resourcetype/{type_name}", NAMESPACES) is not None


def _get_text(resource: Resource, property_name: str) -> str | None:
    return resource.element.findtext(f".//{property_name}", namespaces=NAMESPACES) or None


def _get_urls(resources: list[Resource], property_name: str) -> list[httpx.URL]:
    return [
        join_url(resource.url, href.text)
        for resource in resources
        for href in resource.element.iterfind(f".//{property_name}/d:href", NAMESPACES)
        if href.text
    ]
