"""Finds the collections of a CardDAV or CalDAV account (RFC 6764)."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass, field

import httpx

from warmlist.connectors.https import join_url
from warmlist.connectors.webdav import Resource, WebDavClient


@dataclass(frozen=True)
class DavService:
    well_known_path: str
    home_set_property: str
    is_readable_collection: Callable[[Resource], bool]
    collection_properties: tuple[str, ...] = ()
    principal_properties: tuple[str, ...] = ()


@dataclass
class DavAccount:
    principals: list[Resource] = field(default_factory=list)
    collections: list[Resource] = field(default_factory=list)


def discover_account(
    client: WebDavClient, server_url: httpx.URL, service: DavService
) -> DavAccount:
    """Return the collections of the account, or only the one that `server_url` names."""
    well_known_url = server_url.join(service.well_known_path)
    has_path = server_url.path != "/"
    for start_url in (server_url, well_known_url) if has_path else (well_known_url, server_url):
        account = _discover_from_url(client, start_url, service)
        if account.collections:
            return account
    return DavAccount()


def _discover_from_url(client: WebDavClient, url: httpx.URL, service: DavService) -> DavAccount:
    properties = ["d:resourcetype", *service.collection_properties]
    resources = client.find_properties(url, [*properties, "d:current-user-principal"], depth=0)
    account = DavAccount(collections=list(filter(service.is_readable_collection, resources or [])))
    if account.collections:
        return account
    principal_properties = [service.home_set_property, *service.principal_properties]
    for principal_url in _list_urls(resources or [], "d:current-user-principal"):
        principals = client.find_properties(principal_url, principal_properties, depth=0)
        account.principals += principals or []
    for home_url in _list_urls(account.principals, service.home_set_property):
        members = client.find_properties(home_url, properties, depth=1)
        account.collections += filter(service.is_readable_collection, members or [])
    return account


def _list_urls(resources: list[Resource], property_name: str) -> Iterator[httpx.URL]:
    for resource in resources:
        yield from (join_url(resource.url, href) for href in resource.list_hrefs(property_name))
