import re
from typing import Annotated

import httpx
from pydantic import BaseModel, ConfigDict, Field, SecretStr, StringConstraints, field_validator

MAX_PORT = 65_535
# A control character in an IMAP LOGIN argument would start a second command.
Username = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=320, pattern=r"^[^\x00-\x1f]+$"
    ),
]


def parse_server_url(server: str) -> httpx.URL:
    """Parse `host`, `host:port` or an https URL."""
    try:
        url = httpx.URL(server if "://" in server else f"https://{server}")
    except httpx.InvalidURL as error:
        raise ValueError("server must be a host, host:port or an https URL") from error
    if url.scheme != "https" or not url.host or url.userinfo:
        raise ValueError("server must be a host, host:port or an https URL without credentials")
    if url.port is not None and not 1 <= url.port <= MAX_PORT:
        raise ValueError(f"server port must be between 1 and {MAX_PORT}, got {url.port}")
    return url


class AccountCredentials(BaseModel):
    """A CardDAV or IMAP account. Both protocols use TLS from the first byte."""

    model_config = ConfigDict(extra="forbid", hide_input_in_errors=True)

    server: Annotated[str, StringConstraints(strip_whitespace=True, max_length=2000)] = Field(
        description="`host` or `host:port`; for CardDAV also an https URL."
    )
    username: Username
    password: SecretStr = Field(min_length=1, max_length=1000)

    @field_validator("server")
    @classmethod
    def validate_server(cls, server: str) -> str:
        parse_server_url(server)
        return server

    @field_validator("password")
    @classmethod
    def validate_password(cls, password: SecretStr) -> SecretStr:
        if not password.get_secret_value().isprintable():
            raise ValueError("password must not contain control characters")
        return password

    @property
    def server_url(self) -> httpx.URL:
        return parse_server_url(self.server)


class SecretAddress(BaseModel):
    """The address of an ICS feed, whose path is its password."""

    model_config = ConfigDict(extra="forbid", hide_input_in_errors=True)

    url: SecretStr

    @property
    def server_url(self) -> httpx.URL:
        return parse_feed_url(self.url.get_secret_value())


def parse_feed_url(url: str) -> httpx.URL:
    """Parse an https or webcal URL. Both are read over TLS."""
    return parse_server_url(re.sub(r"(?i)^webcals?://", "https://", url.strip()))


Credentials = AccountCredentials | SecretAddress
