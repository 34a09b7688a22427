"""A read-only WebDAV client that applies the address guard to every request and redirect."""

from contextlib import ExitStack, closing
from dataclasses import dataclass
from http import HTTPStatus
from xml.etree.ElementTree import Element, ParseError

import httpx
from defusedxml import DefusedXmlException, ElementTree

from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode
from warmlist.connectors.network import (
    NetworkPolicy,
    connect_to_host,
    convert_socket_error,
    create_ssl_context,
)

MAX_REDIRECT_COUNT = 5
MAX_RESPONSE_BYTES = 50 * 1024 * 1024
# Providers that move an account to a sibling host during discovery.
PROVIDER_DOMAINS = ("icloud.com", "icloud.com.cn", "fastmail.com")


@dataclass(frozen=True)
class Resource:
    """One `response` element of a multistatus document."""

    url: httpx.URL
    element: Element


def is_related_host(host: str, account_host: str) -> bool:
    """Return whether `host` may receive the credentials entered for `account_host`."""

    def is_in_domain(candidate: str, domain: str) -> bool:
        return candidate == domain or candidate.endswith(f".{domain}")

    return is_in_domain(host, account_host) or any(
        is_in_domain(host, domain) and is_in_domain(account_host, domain)
        for domain in PROVIDER_DOMAINS
    )


def join_url(base_url: httpx.URL, href: str) -> httpx.URL:
    try:
        return base_url.join(href.strip())
    except (httpx.InvalidURL, ValueError) as error:
        raise ConnectorError(
            ConnectorErrorCode.UNEXPECTED_RESPONSE, f"host {base_url.host!r} sent an invalid URL"
        ) from error


class WebDavClient:
    def __init__(
        self, policy: NetworkPolicy, account_host: str, username: str, password: str
    ) -> None:
        self._policy = policy
        self._account_host = account_host
        self._auth = httpx.BasicAuth(username, password)
        self._clients_by_host: dict[str, httpx.Client] = {}
        self._exit_stack = ExitStack()

    def close(self) -> None:
        self._exit_stack.close()

    def query_resources(
        self, method: str, url: httpx.URL, body: str, *, depth: int
    ) -> list[Resource] | None:
        """Return the resources of the multistatus response, or None if `url` is not WebDAV."""
        for _ in range(MAX_REDIRECT_COUNT + 1):
            with closing(self._send_request(method, url, body, depth)) as response:
                if not response.has_redirect_location:
                    return _read_resources(response, url)
                url = join_url(url, response.headers["Location"])
        raise ConnectorError(
            ConnectorErrorCode.UNEXPECTED_RESPONSE, f"more than {MAX_REDIRECT_COUNT} redirects"
        )

    def _send_request(self, method: str, url: httpx.URL, body: str, depth: int) -> httpx.Response:
        if url.scheme != "https" or not is_related_host(url.host, self._account_host):
            raise ConnectorError(
                ConnectorErrorCode.UNSAFE_REDIRECT,
                f"credentials for {self._account_host!r} are not sent to {url.scheme}://{url.host}",
            )
        host = url.raw_host.decode("ascii")
        headers = {
            "Host": url.netloc.decode("ascii"),
            "Depth": str(depth),
            "Content-Type": "application/xml; charset=utf-8",
            # A compressed body could expand past MAX_RESPONSE_BYTES within one chunk.
            "Accept-Encoding": "identity",
        }

        def send_to_address(address: str) -> httpx.Response:
            client = self._get_client(host)
            request = client.build_request(
                method, url.copy_with(host=address), content=body, headers=headers
            )
            try:
                return client.send(request, stream=True)
            except httpx.TransportError as error:
                raise _convert_transport_error(error, host) from error

        return connect_to_host(self._policy, host, send_to_address)

    def _get_client(self, host: str) -> httpx.Client:
        # A pool is keyed by IP address, so a shared one would skip a second host's certificate.
        if host not in self._clients_by_host:
            client = httpx.Client(
                auth=self._auth,
                verify=create_ssl_context(host),
                timeout=httpx.Timeout(
                    self._policy.read_timeout_seconds, connect=self._policy.connect_timeout_seconds
                ),
                trust_env=False,
            )
            self._clients_by_host[host] = self._exit_stack.enter_context(client)
        return self._clients_by_host[host]


def _convert_transport_error(error: httpx.TransportError, host: str) -> ConnectorError:
    cause: BaseException | None = error
    while cause is not None:
        if isinstance(cause, OSError):
            return convert_socket_error(cause, host)
        cause = cause.__cause__ or cause.__context__
    return ConnectorError(
        ConnectorErrorCode.UNEXPECTED_RESPONSE, f"host {host!r} violated the HTTP protocol"
    )


def _read_resources(response: httpx.Response, url: httpx.URL) -> list[Resource] | None:
    status_message = f"host {url.host!r} returned status {response.status_code}"
    if response.status_code == HTTPStatus.UNAUTHORIZED:
        raise ConnectorError(ConnectorErrorCode.AUTHENTICATION_FAILED, status_message)
    if response.is_server_error or response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        raise ConnectorError(ConnectorErrorCode.UNEXPECTED_RESPONSE, status_message)
    if response.status_code != HTTPStatus.MULTI_STATUS:
        return None
    try:
        document = ElementTree.fromstring(_read_body(response, url.host), forbid_dtd=True)
    except (ParseError, DefusedXmlException) as error:
        raise ConnectorError(
            ConnectorErrorCode.UNEXPECTED_RESPONSE, f"host {url.host!r} sent invalid XML"
        ) from error
    return [
        Resource(join_url(url, element.findtext("{DAV:}href", "")), element)
        for element in document.iterfind("{DAV:}response")
    ]


def _read_body(response: httpx.Response, host: str) -> bytes:
    body = bytearray()
    try:
        for chunk in response.iter_raw():
            body += chunk
            if len(body) > MAX_RESPONSE_BYTES:
                raise ConnectorError(
                    ConnectorErrorCode.ACCOUNT_TOO_LARGE,
                    f"response of host {host!r} exceeds {MAX_RESPONSE_BYTES} bytes",
                )
    except httpx.TransportError as error:
        raise _convert_transport_error(error, host) from error
    return bytes(body)
