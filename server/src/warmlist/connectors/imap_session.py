"""Opens an authenticated IMAP connection and classifies its failures."""

import re
import ssl
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from typing import Any

from imapclient import IMAPClient, SocketTimeout
from imapclient.exceptions import IMAPClientAbortError, IMAPClientError, LoginError

from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode
from warmlist.connectors.network import (
    NetworkPolicy,
    connect_to_host,
    convert_socket_error,
    create_ssl_context,
)
from warmlist.imports.account_credentials import AccountCredentials

IMAPS_PORT = 993
MAX_SESSION_BYTES = 200 * 1024 * 1024
# imaplib sends the username of LOGIN unquoted, so it must be an atom (RFC 3501).
ATOM_PATTERN = re.compile(r'[^\s(){%*"\\]+')
# The response codes of RFC 5530, and the texts of servers that send none or only [ALERT].
THROTTLING_PATTERN = re.compile(
    r"\[(LIMIT|INUSE|OVERQUOTA|THROTTLED)\]|too many|number of connections|(rate|bandwidth) limit"
    r"|throttled",
    re.IGNORECASE,
)
OUTAGE_PATTERN = re.compile(r"\[UNAVAILABLE\]|temporar|try again later", re.IGNORECASE)
SERVER_FAULT_PATTERN = re.compile(r"\[SERVERBUG\]|(internal|system) error", re.IGNORECASE)


class _SizeLimitedSocket(ssl.SSLSocket):
    """Bounds the session, because imaplib buffers a response of any size."""

    received_byte_count = 0

    def recv_into(self, *args: Any, **kwargs: Any) -> int:
        byte_count = super().recv_into(*args, **kwargs)
        self.received_byte_count += byte_count
        if self.received_byte_count > MAX_SESSION_BYTES:
            raise ConnectorError(
                ConnectorErrorCode.ACCOUNT_TOO_LARGE,
                f"IMAP session exceeds {MAX_SESSION_BYTES} bytes",
            )
        return byte_count


class ImapSession:
    client: IMAPClient

    def __init__(self, policy: NetworkPolicy, credentials: AccountCredentials) -> None:
        self.host = credentials.server_url.raw_host.decode("ascii")
        self._policy = policy
        self._credentials = credentials
        self._exit_stack = ExitStack()

    def connect(self) -> None:
        """Replace `client` with a new, authenticated connection."""
        self.close()
        client = connect_to_host(self._policy, self.host, self._connect_to_address)
        self.client = self._exit_stack.enter_context(client)
        self.client.normalise_times = False
        self._log_in()

    def close(self) -> None:
        self._exit_stack.close()

    def _connect_to_address(self, address: str) -> IMAPClient:
        ssl_context = create_ssl_context(self.host)
        ssl_context.sslsocket_class = _SizeLimitedSocket
        port = self._credentials.server_url.port or IMAPS_PORT
        timeout = SocketTimeout(
            self._policy.connect_timeout_seconds, self._policy.read_timeout_seconds
        )
        with _convert_errors(self.host):
            return IMAPClient(address, port, ssl_context=ssl_context, timeout=timeout)

    def _log_in(self) -> None:
        """Prefer LOGIN, because iCloud advertises AUTH=PLAIN and refuses it."""
        username = self._credentials.username
        password = self._credentials.password.get_secret_value()
        is_login_possible = (
            (username + password).isascii()
            and ATOM_PATTERN.fullmatch(username)
            and not self.client.has_capability("LOGINDISABLED")
        )
        if is_login_possible or not self.client.has_capability("AUTH=PLAIN"):
            self.client.login(username, password)
        else:
            self.client.plain_login(username, password)


@contextmanager
def open_imap_session(
    policy: NetworkPolicy, credentials: AccountCredentials
) -> Iterator[ImapSession]:
    """Yield a connected session and convert its failures to `ConnectorError`."""
    session = ImapSession(policy, credentials)
    try:
        with _convert_errors(session.host):
            session.connect()
            yield session
    finally:
        session.close()


def is_temporary_failure(error: IMAPClientError) -> bool:
    return bool(THROTTLING_PATTERN.search(str(error)) or OUTAGE_PATTERN.search(str(error)))


@contextmanager
def _convert_errors(host: str) -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise convert_socket_error(error, host) from error
    except (IMAPClientError, UnicodeEncodeError) as error:
        # The original error is dropped because it can quote the login command.
        raise ConnectorError(
            _get_error_code(error), f"IMAP command on host {host!r} raised {type(error).__name__}"
        ) from None


def _get_error_code(error: IMAPClientError | UnicodeEncodeError) -> ConnectorErrorCode:
    # IMAPClient raises LoginError for every failure of a login, whatever its cause.
    text = str(error)
    if isinstance(error, UnicodeEncodeError) or "[AUTHENTICATIONFAILED]" in text:
        return ConnectorErrorCode.AUTHENTICATION_FAILED
    if THROTTLING_PATTERN.search(text):
        return ConnectorErrorCode.THROTTLED
    if any(isinstance(cause, IMAPClientAbortError) for cause in (error, error.__context__)):
        return ConnectorErrorCode.HOST_UNREACHABLE
    is_server_failure = OUTAGE_PATTERN.search(text) or SERVER_FAULT_PATTERN.search(text)
    if isinstance(error, LoginError) and not is_server_failure:
        return ConnectorErrorCode.AUTHENTICATION_FAILED
    return ConnectorErrorCode.UNEXPECTED_RESPONSE
