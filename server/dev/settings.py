from pathlib import Path

from pydantic import AnyUrl, SecretStr

from warmlist.core.settings import Settings


def create_dev_settings(database_url: str, storage_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SecretStr("a-secret-key-for-development-only"),
        smtp_url=AnyUrl("smtp://127.0.0.1:1025"),
        mail_from="Warmlist <hello@warmlist.example>",
        storage_directory=storage_directory,
    )
