"""Builds the release receipt verifiers from the environment."""

from pathlib import Path
from typing import Self

from cryptography import x509
from pydantic import FilePath, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from warmlist.billing.stores.app_store import AppStoreVerifier
from warmlist.billing.stores.play import PlayVerifier
from warmlist.billing.stores.play_api import PlayApiClient, ServiceAccount
from warmlist.billing.verification import ReceiptVerifier, Store


class StoreSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    app_store_bundle_id: str | None = None
    app_store_root_certificate_file: FilePath | None = None
    app_store_accepts_sandbox: bool = False
    play_package_name: str | None = None
    play_service_account_file: FilePath | None = None
    play_accepts_test_purchases: bool = False

    @model_validator(mode="after")
    def require_complete_stores(self) -> Self:
        if (self.app_store_bundle_id is None) != (self.app_store_root_certificate_file is None):
            raise ValueError(
                "APP_STORE_BUNDLE_ID and APP_STORE_ROOT_CERTIFICATE_FILE must be set together"
            )
        if (self.play_package_name is None) != (self.play_service_account_file is None):
            raise ValueError("PLAY_PACKAGE_NAME and PLAY_SERVICE_ACCOUNT_FILE must be set together")
        return self


def build_receipt_verifiers() -> dict[Store, ReceiptVerifier]:
    """Return a verifier for each configured store. A store without one refuses all receipts."""
    settings = StoreSettings()
    verifiers: dict[Store, ReceiptVerifier] = {}
    if settings.app_store_bundle_id and settings.app_store_root_certificate_file:
        environments = {"Production"}
        if settings.app_store_accepts_sandbox:
            environments.add("Sandbox")
        verifiers[Store.APP_STORE] = AppStoreVerifier(
            bundle_id=settings.app_store_bundle_id,
            root_certificate_der=_read_root_certificate(settings.app_store_root_certificate_file),
            environments=frozenset(environments),
        )
    if settings.play_package_name and settings.play_service_account_file:
        account = ServiceAccount.model_validate_json(
            settings.play_service_account_file.read_bytes()
        )
        verifiers[Store.PLAY] = PlayVerifier(
            api=PlayApiClient(settings.play_package_name, account),
            accepts_test_purchases=settings.play_accepts_test_purchases,
        )
    return verifiers


def _read_root_certificate(path: Path) -> bytes:
    certificate_der = path.read_bytes()
    try:
        x509.load_der_x509_certificate(certificate_der)
    except ValueError as error:
        raise ValueError(
            f"APP_STORE_ROOT_CERTIFICATE_FILE must be a DER certificate, got {path}"
        ) from error
    return certificate_der
