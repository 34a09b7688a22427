import re
from dataclasses import dataclass
from itertools import count

import pytest
from fastapi.testclient import TestClient

from warmlist.accounts import sign_in_codes

EMAIL = "jo@example.com"
# The `hasher` fixture never issues this code.
WRONG_CODE = "000000"


@dataclass
class CountingHasher:
    """Replaces argon2, and counts the comparisons, each of which is one chance to guess."""

    comparison_count: int = 0

    def hash(self, code):
        return code

    def verify(self, code, code_hash):
        self.comparison_count += 1
        return code == code_hash


class SignInClient:
    """Calls the sign-in routes from one IP address."""

    def __init__(self, app, host):
        self.client = TestClient(app, client=(host, 50000))

    def request_code(self, email=EMAIL):
        return self.client.post("/auth/codes", json={"email": email})

    def submit_code(self, code, email=EMAIL):
        body = {"email": email, "code": code, "timezone": "UTC", "phoneRegion": "US"}
        return self.client.post("/auth/session", json=body)

    def submit_wrong_codes(self, guess_count):
        return [self.submit_code(WRONG_CODE).json()["code"] for _ in range(guess_count)]


def read_code(mail):
    return re.search(r"\d{6}", mail.body).group()


def read_backup_code(mail):
    return re.search(r"^\w{4}(-\w{4}){3}$", mail.body, re.MULTILINE).group()


@pytest.fixture
def hasher(monkeypatch):
    """Also makes the codes 000001, 000002 and so on, so that no two are equal by chance."""
    hasher = CountingHasher()
    numbers = count(1)
    monkeypatch.setattr(sign_in_codes, "code_hasher", hasher)
    monkeypatch.setattr(sign_in_codes.secrets, "randbelow", lambda _: next(numbers))
    return hasher


@pytest.fixture
def owner(app):
    return SignInClient(app, "192.0.2.1")


@pytest.fixture
def create_stranger(app):
    """Each stranger has a network of their own."""
    numbers = count(1)
    return lambda: SignInClient(app, f"2001:db8:{next(numbers):x}::1")
