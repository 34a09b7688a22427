import pytest

from dev.stores.app_store_signer import AppStoreSigner
from dev.stores.play_api_mock import generate_service_account_key, run_play_api


@pytest.fixture(scope="session")
def signer():
    return AppStoreSigner()


@pytest.fixture(scope="session")
def service_account_key():
    return generate_service_account_key()


@pytest.fixture
def play_api(service_account_key):
    with run_play_api(service_account_key) as server:
        yield server


@pytest.fixture
def free_account(create_account):
    return create_account(plan="free")
