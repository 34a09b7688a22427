from datetime import timedelta

import psycopg
import pytest

from warmlist.migrations.runner import migrate_database


@pytest.mark.parametrize(("edit_delay_minutes", "is_edited"), [(5, True), (0, False)])
def test_upgrade_marks_a_draft_edited_if_it_changed_after_creation(
    released_database_url, edit_delay_minutes, is_edited
):
    with psycopg.connect(released_database_url) as connection:
        connection.execute(
            "UPDATE drafts SET updated_at = created_at + %s",
            [timedelta(minutes=edit_delay_minutes)],
        )

    migrate_database(released_database_url)

    with psycopg.connect(released_database_url) as connection:
        rows = connection.execute("SELECT DISTINCT is_edited FROM drafts").fetchall()
    assert rows == [(is_edited,)]
