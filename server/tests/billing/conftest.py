from threading import Thread

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.billing.app_store_signer import AppStoreSigner
from tests.billing.play_api_mock import PlayApiMock


@pytest.fixture(scope="session")
def signer():
    return AppStoreSigner()


@pytest.fixture(scope="session")
def service_account_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def play_api(service_account_key):
    with PlayApiMock(service_account_key) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture
def free_account(create_account):
    return create_account(plan="free")
