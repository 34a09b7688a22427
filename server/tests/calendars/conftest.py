import pytest

from tests.connectors.conftest import (  # noqa: F401 (fixtures)
    certificate_authority,
    radicale_server,
    services,
    settings,
    trust_certificate_authority,
)


@pytest.fixture
def account(set_time, create_account):
    """A user in New York, on Tuesday 2027-01-12 at 09:00 UTC."""
    return create_account(timezone="America/New_York")


@pytest.fixture
def maya(account):
    return account.create_contact("Maya Okafor", email="maya@example.com")
