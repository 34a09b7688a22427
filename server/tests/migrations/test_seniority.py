import psycopg

from warmlist.migrations.runner import migrate_database

SELECT_NEWER_CONTACTS = """
    SELECT title, relevance FROM contacts JOIN users ON users.id = user_id
    WHERE contacts.version = users.sync_version
"""


def test_upgrade_makes_devices_pull_only_the_contacts_whose_relevance_changes(
    released_database_url,
):
    migrate_database(released_database_url, "0030")
    with psycopg.connect(released_database_url) as connection:
        connection.execute("UPDATE contacts SET title = 'Talent Partner' WHERE name = 'Ann Lee'")

    migrate_database(released_database_url)

    with psycopg.connect(released_database_url) as connection:
        assert connection.execute(SELECT_NEWER_CONTACTS).fetchall() == [("Talent Partner", 0)]
