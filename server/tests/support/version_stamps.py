"""Triggers that fail a write which changes a pulled column and leaves the row's version alone.

Devices would never pull that change. Transactions without `begin_write`, such as a test's own
set-up, are not checked.
"""

import psycopg

from warmlist.registry import COLLECTIONS

CREATE_FUNCTIONS = """
    CREATE FUNCTION mark_write() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        PERFORM set_config('warmlist_test.is_write', 'true', true);
        RETURN NULL;
    END $$;

    CREATE TRIGGER mark_write AFTER UPDATE OF sync_version ON users
    FOR EACH ROW EXECUTE FUNCTION mark_write();

    CREATE FUNCTION check_version_stamp() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
        is_stale boolean;
    BEGIN
        IF current_setting('warmlist_test.is_write', true) = 'true' THEN
            EXECUTE format(
                'SELECT changed.version <> users.sync_version FROM %I AS changed, users
                 WHERE changed.id = $1 AND users.id = changed.%I',
                TG_TABLE_NAME, TG_ARGV[0]
            ) INTO is_stale USING NEW.id;
            IF is_stale THEN
                RAISE 'row % of % changed without a new version', NEW.id, TG_TABLE_NAME;
            END IF;
        END IF;
        RETURN NULL;
    END $$;
"""

# Deferred, because a later statement of the same write may stamp the row.
CREATE_TRIGGER = """
    CREATE CONSTRAINT TRIGGER check_version_stamp AFTER UPDATE ON {table_name}
    INITIALLY DEFERRED FOR EACH ROW
    WHEN (OLD.version = NEW.version AND ({is_changed}))
    EXECUTE FUNCTION check_version_stamp({owner_column_name})
"""


def install_version_stamp_check(database_url):
    with psycopg.connect(database_url) as connection:
        connection.execute(CREATE_FUNCTIONS)
        for collection in COLLECTIONS:
            is_changed = " OR ".join(
                f'OLD."{name}" IS DISTINCT FROM NEW."{name}"'
                for name in collection.record_schema.model_fields
            )
            connection.execute(
                CREATE_TRIGGER.format(
                    table_name=collection.table.name,
                    is_changed=is_changed,
                    owner_column_name=collection.owner_column.name,
                )
            )
