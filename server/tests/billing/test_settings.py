import json

import pytest

from warmlist.billing.settings import build_receipt_verifiers
from warmlist.billing.verification import Store


@pytest.fixture
def root_certificate_file(monkeypatch, tmp_path, signer):
    path = tmp_path / "root.cer"
    path.write_bytes(signer.root_certificate_der)
    monkeypatch.setenv("APP_STORE_BUNDLE_ID", "app.warmlist.test")
    monkeypatch.setenv("APP_STORE_ROOT_CERTIFICATE_FILE", str(path))
    return path


def test_no_store_is_configured_by_default():
    assert build_receipt_verifiers() == {}


@pytest.mark.usefixtures("root_certificate_file")
def test_app_store_accepts_only_production_by_default():
    assert build_receipt_verifiers()[Store.APP_STORE].environments == {"Production"}


@pytest.mark.usefixtures("root_certificate_file")
def test_app_store_accepts_sandbox_when_enabled(monkeypatch):
    monkeypatch.setenv("APP_STORE_ACCEPTS_SANDBOX", "true")

    assert build_receipt_verifiers()[Store.APP_STORE].environments == {"Production", "Sandbox"}


def test_root_certificate_that_is_not_der_is_refused(root_certificate_file):
    root_certificate_file.write_text("not a certificate")

    with pytest.raises(ValueError, match="must be a DER certificate"):
        build_receipt_verifiers()


def test_play_reads_the_service_account_file(monkeypatch, tmp_path):
    path = tmp_path / "account.json"
    account = {"client_email": "a@example.com", "private_key": "key", "token_uri": "uri"}
    path.write_text(json.dumps(account))
    monkeypatch.setenv("PLAY_PACKAGE_NAME", "app.warmlist.test")
    monkeypatch.setenv("PLAY_SERVICE_ACCOUNT_FILE", str(path))

    api = build_receipt_verifiers()[Store.PLAY].api

    assert api.service_account.client_email == "a@example.com"


@pytest.mark.parametrize("variable", ["APP_STORE_BUNDLE_ID", "PLAY_PACKAGE_NAME"])
def test_partly_configured_store_is_refused(monkeypatch, variable):
    monkeypatch.setenv(variable, "app.warmlist.test")

    with pytest.raises(ValueError, match="must be set together"):
        build_receipt_verifiers()
