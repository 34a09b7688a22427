import pytest


@pytest.fixture(autouse=True)
def freeze_clock(set_time):
    """Every test here starts on Tuesday 2027-01-12 at 09:00 UTC."""
