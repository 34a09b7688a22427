import psycopg
import pytest

from warmlist.accounts.sign_in_codes import code_hasher


@pytest.fixture
def released_database_url(released_database_url):
    with psycopg.connect(released_database_url) as connection:
        for email, attempt_count in [("unused@example.com", 0), ("exhausted@example.com", 5)]:
            connection.execute(
                "INSERT INTO sign_in_codes (email, code_hash, attempt_count, expires_at)"
                " VALUES (%s, %s, %s, '2027-01-12T09:05Z')",
                [email, code_hasher.hash("123456"), attempt_count],
            )
    return released_database_url


@pytest.mark.parametrize(
    ("email", "expected_status"), [("unused@example.com", 200), ("exhausted@example.com", 401)]
)
def test_code_mailed_before_the_upgrade_keeps_its_state(client, email, expected_status):
    body = {"email": email, "code": "123456", "timezone": "UTC", "phoneRegion": "US"}

    assert client.post("/auth/session", json=body).status_code == expected_status
