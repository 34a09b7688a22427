"""A read-only WebDAV client."""

import re
from dataclasses import dataclass
from functools import partial
from http import HTTPStatus
from xml.etree.ElementTree import Element, ParseError

import httpx
from defusedxml import DefusedXmlException, ElementTree

from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode
from warmlist.connectors.https import HttpsClient, join_url, read_body
from warmlist.connectors.network import NetworkPolicy

NAMESPACES = {
    "d": "DAV:",
    "card": "urn:ietf:params:xml:ns:carddav",
    "cal": "urn:ietf:params:xml:ns:caldav",
    "cs": "http://calendarserver.org/ns/",
}
NAMESPACE_ATTRIBUTES = " ".join(f'xmlns:{prefix}="{uri}"' for prefix, uri in NAMESPACES.items())
# XML cannot hold these, but servers copy them from a card or an event into the response.
INVALID_CHARACTER_PATTERN = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
CONTROL_REFERENCE_PATTERN = re.compile(
    r"&#(?:0*(?:[0-8]|1[124-9]|2\d|3[01])|x0*(?:[0-8bcef]|1[\da-f]));", re.IGNORECASE
)
STATUS_CODE_PATTERN = re.compile(r" ([0-9]{3})\b")
# Providers that move an account to a sibling host during discovery.
PROVIDER_DOMAINS = ("icloud.com", "icloud.com.cn", "fastmail.com")


@dataclass(frozen=True)
class Resource:
    """One `response` element of a multistatus document."""

    url: httpx.URL
    element: Element

    def has_type(self, type_name: str) -> bool:
        return self.element.find(f".//d:resourcetype/{type_name}", NAMESPACES) is not None

    def get_text(self, property_name: str) -> str | None:
        return self.element.findtext(f".//{property_name}", namespaces=NAMESPACES) or None

    def list_status_codes(self) -> list[int]:
        """Return the status of the resource, or those of its properties."""
        lines = (status.text or "" for status in self.element.iterfind(".//d:status", NAMESPACES))
        return [int(match[1]) for line in lines if (match := STATUS_CODE_PATTERN.search(line))]

    def list_hrefs(self, property_name: str) -> list[str]:
        hrefs = self.element.iterfind(f".//{property_name}/d:href", NAMESPACES)
        return [href.text for href in hrefs if href.text]


def is_related_host(host: str, account_host: str) -> bool:
    """Return whether `host` may receive the credentials entered for `account_host`."""

    def is_in_domain(candidate: str, domain: str) -> bool:
        return candidate == domain or candidate.endswith(f".{domain}")

    return is_in_domain(host, account_host) or any(
        is_in_domain(host, domain) and is_in_domain(account_host, domain)
        for domain in PROVIDER_DOMAINS
    )


class WebDavClient:
    def __init__(
        self, policy: NetworkPolicy, account_host: str, username: str, password: str
    ) -> None:
        is_allowed_host = partial(is_related_host, account_host=account_host)
        self._client = HttpsClient(policy, is_allowed_host, httpx.BasicAuth(username, password))

    def close(self) -> None:
        self._client.close()

    def query_resources(
        self, method: str, url: httpx.URL, body: str, *, depth: int
    ) -> list[Resource] | None:
        """Return the resources of the multistatus response, or None if `url` is not WebDAV."""
        headers = {"Depth": str(depth), "Content-Type": "application/xml; charset=utf-8"}
        with self._client.open_response(method, url, headers, body) as (response, final_url):
            return _read_resources(response, final_url)

    def find_properties(
        self, url: httpx.URL, property_names: list[str], *, depth: int
    ) -> list[Resource] | None:
        properties = "".join(f"<{name}/>" for name in property_names)
        body = f"<d:propfind {NAMESPACE_ATTRIBUTES}><d:prop>{properties}</d:prop></d:propfind>"
        return self.query_resources("PROPFIND", url, body, depth=depth)


def _read_resources(response: httpx.Response, url: httpx.URL) -> list[Resource] | None:
    status_message = f"host {url.host!r} returned status {response.status_code}"
    if response.status_code == HTTPStatus.UNAUTHORIZED:
        raise ConnectorError(ConnectorErrorCode.AUTHENTICATION_FAILED, status_message)
    if response.is_server_error:
        raise ConnectorError(ConnectorErrorCode.UNEXPECTED_RESPONSE, status_message)
    if response.status_code != HTTPStatus.MULTI_STATUS:
        return None
    body = read_body(response, url.host).decode(response.encoding or "utf-8", errors="replace")
    body = CONTROL_REFERENCE_PATTERN.sub("", INVALID_CHARACTER_PATTERN.sub("", body))
    try:
        document = ElementTree.fromstring(body, forbid_dtd=True)
    except (ParseError, DefusedXmlException) as error:
        raise ConnectorError(
            ConnectorErrorCode.UNEXPECTED_RESPONSE, f"host {url.host!r} sent invalid XML"
        ) from error
    return [
        Resource(join_url(url, element.findtext("{DAV:}href", "")), element)
        for element in document.iterfind("{DAV:}response")
    ]
