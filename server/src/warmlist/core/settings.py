from pathlib import Path
from typing import Annotated

from pydantic import AnyUrl, Field, HttpUrl, SecretStr, UrlConstraints, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

WEB_CLIENT_PATH = "/app"


class DatabaseSettings(BaseSettings):
    """The settings of the commands that only need PostgreSQL."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    """Read from environment variables of the same names, in upper case."""

    secret_key: SecretStr = Field(min_length=32)
    previous_secret_key: SecretStr | None = None
    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)
    ] = Field(repr=False)
    mail_from: str
    storage_directory: Path

    public_url: HttpUrl | None = None
    morning_mail_from: str | None = None
    web_client_directory: Path | None = None
    allowed_private_hosts: Annotated[tuple[str, ...], NoDecode] = ()
    play_notification_secret: SecretStr | None = Field(default=None, min_length=32)

    transcriber_url: HttpUrl | None = None
    transcriber_path: str = "/v1/audio/transcriptions"
    transcriber_model: str | None = None
    transcriber_api_key: SecretStr | None = None

    assistant_url: HttpUrl | None = None
    assistant_model: str | None = None
    assistant_api_key: SecretStr | None = None
    assistant_is_third_party: bool | None = None

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, url: HttpUrl | None) -> HttpUrl | None:
        # RFC 8058 requires HTTPS.
        if url and (url.scheme != "https" or url.username or url.query or url.fragment):
            raise ValueError("must be an https:// URL without credentials, query or fragment")
        return url

    @field_validator("allowed_private_hosts", mode="before")
    @classmethod
    def split_hosts(cls, value: object) -> object:
        return value.lower().replace(",", " ").split() if isinstance(value, str) else value
