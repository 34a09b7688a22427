"""An HTTPS client that applies the address guard to every request and redirect."""

from collections.abc import Callable, Iterator, Mapping
from contextlib import ExitStack, closing, contextmanager
from datetime import timedelta
from time import sleep

import httpx

from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode
from warmlist.connectors.network import (
    NetworkPolicy,
    connect_to_host,
    convert_socket_error,
    create_ssl_context,
)
from warmlist.connectors.throttling import is_throttled, read_retry_delay

MAX_REDIRECT_COUNT = 5
MAX_RESPONSE_BYTES = 50 * 1024 * 1024
# The total time for which one client waits out Retry-After headers.
MAX_WAIT_DURATION = timedelta(seconds=60)


def join_url(base_url: httpx.URL, href: str) -> httpx.URL:
    try:
        return base_url.join(href.strip())
    except (httpx.InvalidURL, ValueError) as error:
        raise ConnectorError(
            ConnectorErrorCode.UNEXPECTED_RESPONSE, f"host {base_url.host!r} sent an invalid URL"
        ) from error


def read_body(response: httpx.Response, host: str) -> bytes:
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


class HttpsClient:
    def __init__(
        self,
        policy: NetworkPolicy,
        is_allowed_host: Callable[[str], bool] = lambda _host: True,
        auth: httpx.Auth | None = None,
    ) -> None:
        self._policy = policy
        self._is_allowed_host = is_allowed_host
        self._auth = auth
        self._clients_by_host: dict[str, httpx.Client] = {}
        self._exit_stack = ExitStack()
        self._wait_duration = timedelta()

    def close(self) -> None:
        self._exit_stack.close()

    @contextmanager
    def open_response(
        self, method: str, url: httpx.URL, headers: Mapping[str, str], body: str | None = None
    ) -> Iterator[tuple[httpx.Response, httpx.URL]]:
        """Follow redirects, and yield the unread response with the URL that gave it."""
        for _ in range(MAX_REDIRECT_COUNT + 1):
            with closing(self._send_with_retries(method, url, headers, body)) as response:
                if not response.has_redirect_location:
                    yield response, url
                    return
                url = join_url(url, response.headers["Location"])
        raise ConnectorError(
            ConnectorErrorCode.UNEXPECTED_RESPONSE, f"more than {MAX_REDIRECT_COUNT} redirects"
        )

    def _send_with_retries(
        self, method: str, url: httpx.URL, headers: Mapping[str, str], body: str | None
    ) -> httpx.Response:
        while is_throttled(response := self._send_request(method, url, headers, body)):
            response.close()
            delay = read_retry_delay(response)
            if delay is None or self._wait_duration + delay > MAX_WAIT_DURATION:
                raise ConnectorError(
                    ConnectorErrorCode.THROTTLED,
                    f"host {url.host!r} returned status {response.status_code}",
                    retry_delay=delay,
                )
            self._wait_duration += delay
            sleep(delay.total_seconds())
        return response

    def _send_request(
        self, method: str, url: httpx.URL, headers: Mapping[str, str], body: str | None
    ) -> httpx.Response:
        if url.scheme != "https" or not self._is_allowed_host(url.host):
            raise ConnectorError(
                ConnectorErrorCode.UNSAFE_REDIRECT,
                f"credentials are not sent to {url.scheme}://{url.host}",
            )
        host = url.raw_host.decode("ascii")
        all_headers = {
            **headers,
            "Host": url.netloc.decode("ascii"),
            # A compressed body could expand past MAX_RESPONSE_BYTES within one chunk.
            "Accept-Encoding": "identity",
        }

        def send_to_address(address: str) -> httpx.Response:
            client = self._get_client(host)
            request = client.build_request(
                method, url.copy_with(host=address), content=body, headers=all_headers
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
