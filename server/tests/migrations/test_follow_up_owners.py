import psycopg
import pytest

from warmlist.migrations.runner import migrate_database


@pytest.mark.parametrize(
    ("text", "expected_owner"),
    [
        ("Waiting for her to sign the contract", "contact"),
        ("waiting on the brief", "contact"),
        ("Hear back from him about the budget", "contact"),
        ("Send the waiting list", "user"),
        ("Waiting room quote", "user"),
    ],
)
def test_upgrade_derives_the_owner_from_the_text(released_database_url, text, expected_owner):
    with psycopg.connect(released_database_url) as connection:
        connection.execute("UPDATE follow_ups SET text = %s", [text])
        connection.execute("UPDATE extractions SET text = %s", [text])

    migrate_database(released_database_url)

    with psycopg.connect(released_database_url) as connection:
        rows = connection.execute(
            "SELECT owner FROM follow_ups"
            " UNION SELECT owner FROM extractions WHERE kind = 'followup'"
        ).fetchall()
    assert rows == [(expected_owner,)]
