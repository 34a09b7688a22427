"""Erase what earlier releases kept of deleted records, after saving what imports match by."""

import sqlalchemy as sa
from alembic import op

# The hashes must equal those that imports compute, so they come from the same code.
from warmlist.contacts.match_keys import build_deletion_hashes
from warmlist.contacts.merging.state import ContactState

revision = "0006"
down_revision = "0005"

# A record id that two people shared was stored for the second as "<id>|<folded name>".
RESTORE_SHARED_RECORD_IDS = r"""
    WITH record_ids AS (
        SELECT id, user_id, source.key AS source, record_id, position
        FROM contacts, jsonb_each(external_ids) AS source,
             jsonb_array_elements_text(source.value) WITH ORDINALITY AS item (record_id, position)
        WHERE user_id IN (SELECT user_id FROM contacts WHERE CAST(external_ids AS text) LIKE '%|%')
    ), shared_ids AS (
        SELECT DISTINCT user_id, source, record_id FROM record_ids WHERE source <> 'network'
    ), restored AS (
        SELECT id, own.source, bool_or(shared.record_id IS NOT NULL) AS is_changed,
               jsonb_agg(coalesce(shared.record_id, own.record_id) ORDER BY position) AS record_ids
        FROM record_ids AS own
        LEFT JOIN shared_ids AS shared
            ON (shared.user_id, shared.source) = (own.user_id, own.source)
            AND shared.record_id = substring(own.record_id FROM '^(.*)\|')
        GROUP BY id, own.source
    )
    UPDATE contacts SET external_ids = external_ids || changed.source_ids
    FROM (
        SELECT id, jsonb_object_agg(source, record_ids) AS source_ids
        FROM restored WHERE is_changed GROUP BY id
    ) AS changed
    WHERE contacts.id = changed.id
"""

SHORTEN_MERGE_CHAINS = """
    UPDATE contacts SET merged_into_id = target.merged_into_id
    FROM contacts AS target
    WHERE target.id = contacts.merged_into_id AND target.merged_into_id IS NOT NULL
"""

# A merge moved every other key, and left the profile URL to match through the tombstone.
MOVE_MERGED_PROFILE_URLS = """
    UPDATE contacts SET alternate_profile_urls = array_remove(merged.urls, profile_url)
    FROM (
        SELECT merged_into_id, array_agg(DISTINCT profile_url) AS urls FROM contacts
        WHERE merged_into_id IS NOT NULL AND profile_url IS NOT NULL GROUP BY merged_into_id
    ) AS merged
    WHERE id = merged.merged_into_id
"""

SELECT_DELETED_CONTACTS = """
    SELECT match_key_secret, contacts.id, name, contacts.email, phone, profile_url, connected_on,
           external_ids, alternate_names, alternate_emails, alternate_phones, alternate_profile_urls
    FROM contacts JOIN users ON users.id = user_id
    WHERE contacts.deleted_at IS NOT NULL AND merged_into_id IS NULL
"""

ERASURES = (
    """
    UPDATE contacts SET
        name = '', nickname = NULL, email = NULL, phone = NULL, company = NULL, title = NULL,
        location = NULL, about = NULL, profile_url = NULL, birthday = NULL, connected_on = NULL,
        alternate_names = '{}', alternate_emails = '{}', alternate_phones = '{}',
        alternate_profile_urls = '{}', sources = '{}', external_ids = '{}', edited_fields = '{}',
        sent_mail_count = 0, is_crm_customer = false
    WHERE deleted_at IS NOT NULL
    """,
    """
    DELETE FROM profile_observations USING contacts
    WHERE contacts.id = contact_id AND contacts.deleted_at IS NOT NULL
    """,
    "UPDATE signals SET summary = '', opener = '', event = '{}' WHERE deleted_at IS NOT NULL",
    # A generated draft can quote any record of its contact that existed at the time.
    """
    UPDATE drafts SET deleted_at = now(), subject = NULL, body = '', based_on = '{}'
    FROM (
        SELECT contact_id, created_at, deleted_at FROM touches WHERE note <> ''
        UNION ALL SELECT contact_id, created_at, deleted_at FROM follow_ups
        UNION ALL SELECT contact_id, created_at, deleted_at FROM extractions
    ) AS source
    WHERE drafts.contact_id = source.contact_id AND drafts.deleted_at IS NULL AND is_generated
      AND drafts.created_at BETWEEN source.created_at AND source.deleted_at
      AND (sent OR updated_at <= drafts.created_at)
    """,
    "UPDATE touches SET note = NULL, shared_file_name = NULL WHERE deleted_at IS NOT NULL",
    "UPDATE follow_ups SET text = '' WHERE deleted_at IS NOT NULL",
    "UPDATE extractions SET text = '' WHERE deleted_at IS NOT NULL",
    "UPDATE tags SET name = '' WHERE deleted_at IS NOT NULL",
    """
    UPDATE touches SET shared_file_name = NULL WHERE (user_id, shared_file_name) IN (
        SELECT user_id, name FROM briefcase_files
        GROUP BY user_id, name HAVING bool_and(deleted_at IS NOT NULL)
    )
    """,
    "UPDATE briefcase_files SET name = '' WHERE deleted_at IS NOT NULL",
    # A report does not say whose cells it quotes.
    """
    UPDATE imports SET report = jsonb_set(report, '{examples}', (
        SELECT jsonb_object_agg(code, (
            SELECT jsonb_agg(example || '{"value": ""}') FROM jsonb_array_elements(examples) AS example
        ))
        FROM jsonb_each(report -> 'examples') AS issue (code, examples)
    ))
    WHERE report -> 'examples' <> '{}' AND user_id IN (
        SELECT user_id FROM contacts WHERE deleted_at IS NOT NULL AND merged_into_id IS NULL
    )
    """,
)


def upgrade() -> None:
    connection = op.get_bind()
    op.execute(RESTORE_SHARED_RECORD_IDS)
    while connection.execute(sa.text(SHORTEN_MERGE_CHAINS)).rowcount > 0:
        pass
    op.execute(MOVE_MERGED_PROFILE_URLS)
    _hash_deleted_contacts(connection)
    for statement in ERASURES:
        op.execute(statement)


def _hash_deleted_contacts(connection: sa.Connection) -> None:
    records = []
    for row in connection.execute(sa.text(SELECT_DELETED_CONTACTS)).mappings().all():
        values = dict(row)
        secret = values.pop("match_key_secret")
        hashes = build_deletion_hashes(secret, ContactState(**values))
        records.append({"id": row["id"], "hashes": hashes})
    if records:
        statement = sa.text("UPDATE contacts SET removed_key_hashes = :hashes WHERE id = :id")
        connection.execute(statement, records)
