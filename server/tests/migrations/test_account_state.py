import psycopg
import pytest
from psycopg import sql

from warmlist.migrations.runner import migrate_database

CONNECT_ADDRESS_BOOK = """
    INSERT INTO connector_accounts
    SELECT gen_random_uuid(), user_id, kind, 'other', '', '{}', %s
    FROM source_connections WHERE kind = 'addressbook' AND status = 'done'
"""


def upgrade_account(database_url, next_refresh_at):
    with psycopg.connect(database_url) as connection:
        connection.execute(CONNECT_ADDRESS_BOOK, [next_refresh_at])
    migrate_database(database_url)


def select_account_column(database_url, column_name):
    with psycopg.connect(database_url) as connection:
        [(value,)] = connection.execute(
            sql.SQL(
                "SELECT {} FROM connector_accounts JOIN source_connections USING (user_id, kind)"
            ).format(sql.Identifier(column_name))
        )
    return value


def test_upgraded_account_has_no_notes_consent(released_database_url):
    upgrade_account(released_database_url, "2027-01-13")

    assert select_account_column(released_database_url, "has_notes_consent") is False


@pytest.mark.parametrize(
    ("next_refresh_at", "expected_status"), [("2027-01-13", "done"), (None, "failed")]
)
def test_upgrade_fails_the_source_of_an_account_that_does_not_refresh(
    released_database_url, next_refresh_at, expected_status
):
    upgrade_account(released_database_url, next_refresh_at)

    assert select_account_column(released_database_url, "status") == expected_status
