from datetime import UTC, datetime

import psycopg
import pytest

from warmlist.migrations.runner import migrate_database

LAST_EDIT_TIME = datetime(2026, 3, 2, 9, tzinfo=UTC)


@pytest.mark.parametrize(("is_done", "expected_time"), [(True, LAST_EDIT_TIME), (False, None)])
def test_upgrade_dates_a_completion_by_the_last_edit(released_database_url, is_done, expected_time):
    with psycopg.connect(released_database_url) as connection:
        connection.execute(
            "UPDATE follow_ups SET done = %s, updated_at = %s", [is_done, LAST_EDIT_TIME]
        )

    migrate_database(released_database_url)

    with psycopg.connect(released_database_url) as connection:
        rows = connection.execute("SELECT DISTINCT completed_at FROM follow_ups").fetchall()
    assert rows == [(expected_time,)]
