import psycopg
import pytest

from warmlist.migrations.runner import migrate_database

# Ann Lee is a lead of tier `other` from a CRM import of 3 rows, last contacted in February 2025.
ANN = "name = 'Ann Lee'"
HER_IMPORT = f"id = (SELECT import_id FROM contacts WHERE {ANN})"
HER_TOUCHES = f"contact_id = (SELECT id FROM contacts WHERE {ANN})"
MAKE_WARM = f"UPDATE contacts SET tier = 'warm' WHERE {ANN}"

CASES = {
    "small import": ([], True),
    "warm in a small import": ([MAKE_WARM], False),
    "warm in a large import": (
        [MAKE_WARM, f"UPDATE imports SET created_count = 101 WHERE {HER_IMPORT}"],
        True,
    ),
    "picked in a large import": (
        [
            f"UPDATE contacts SET tier = 'top', edited_fields = '{{tier}}' WHERE {ANN}",
            f"UPDATE imports SET created_count = 101 WHERE {HER_IMPORT}",
        ],
        False,
    ),
    "own cadence": ([f"UPDATE contacts SET cadence_days = 20 WHERE {ANN}"], False),
    "logged touch": ([f"UPDATE touches SET source = NULL WHERE {HER_TOUCHES}"], False),
    "cleared switch": ([f"UPDATE imports SET other_tier_count = 101 WHERE {HER_IMPORT}"], False),
    "deleted import record": ([f"DELETE FROM imports WHERE {HER_IMPORT}"], True),
    "typed, and overdue by an imported date": (
        [f"UPDATE contacts SET import_id = NULL, edited_fields = '{{name,tier}}' WHERE {ANN}"],
        True,
    ),
}


@pytest.mark.parametrize(("statements", "is_expected_deferred"), CASES.values(), ids=CASES.keys())
def test_upgrade_defers_the_backlog_that_the_user_has_not_scheduled(
    released_database_url, statements, is_expected_deferred
):
    with psycopg.connect(released_database_url) as connection:
        for statement in statements:
            connection.execute(statement)

    migrate_database(released_database_url)

    with psycopg.connect(released_database_url) as connection:
        row = connection.execute(f"SELECT is_cadence_deferred FROM contacts WHERE {ANN}").fetchone()
    assert row == (is_expected_deferred,)


def test_device_with_a_released_cursor_receives_the_deferral_and_relevance(open_account, released):
    changes, _ = open_account("pro").pull(released["pro"]["cursor"])

    (contact,) = (row for row in changes["contacts"] if row["name"] == "Søren Østergård")
    assert (contact["isCadenceDeferred"], contact["evidence"]) == (True, ["senior_title"])
