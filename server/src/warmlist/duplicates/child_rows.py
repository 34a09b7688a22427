"""Moves the records of merged contacts to their targets, in a fixed number of statements."""

# The statements interpolate constants and table names only.
# ruff: noqa: S608

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import text
from sqlmodel import SQLModel

from warmlist.core.models import get_table
from warmlist.duplicates.models import DuplicatePair
from warmlist.sync.writes import WriteContext

# Each merged contact with its target, and each target with itself.
_WITH_MOVES = """
    WITH moves AS (
        SELECT *, contact_id <> target_id AS is_moved
        FROM unnest(CAST(:contact_ids AS uuid[]), CAST(:target_ids AS uuid[]))
            AS move (contact_id, target_id)
    )
"""


def _select_repeated_rows(table_name: str, unique_column: str) -> str:
    """Select each live row whose target would hold `unique_column` twice, with the one to keep."""
    return f"""
        SELECT * FROM (
            SELECT id, first_value(id) OVER (
                PARTITION BY target_id, {unique_column} ORDER BY is_moved, id
            ) AS kept_id
            FROM {table_name} JOIN moves USING (contact_id) WHERE deleted_at IS NULL
        ) AS ranked WHERE id <> kept_id
    """


# The tombstone redirects queued edits of a tag link to the target's link.
_MERGE_SHARED_TAG_LINKS = text(f"""{_WITH_MOVES}
    UPDATE contact_tags SET deleted_at = :now, merged_into_id = repeated.kept_id
    FROM ({_select_repeated_rows("contact_tags", "tag_id")}) AS repeated
    WHERE contact_tags.id = repeated.id
""")
_DELETE_SHARED_SHORTLIST_ITEMS = text(f"""{_WITH_MOVES}
    UPDATE shortlist_items SET deleted_at = :now
    FROM ({_select_repeated_rows("shortlist_items", "shortlist_id")}) AS repeated
    WHERE shortlist_items.id = repeated.id
""")

# A signal's key starts with its contact's id. An event that both contacts have stays once.
_REKEY_SIGNALS = text(f"""{_WITH_MOVES}, rekeyed AS (
        SELECT *, row_number() OVER (PARTITION BY new_key ORDER BY is_moved, id) AS rank
        FROM (
            SELECT id, is_moved, source_key,
                   replace(source_key, CAST(contact_id AS text), CAST(target_id AS text)) AS new_key
            FROM signals JOIN moves USING (contact_id)
        ) AS keyed
    )
    UPDATE signals
    SET source_key = CASE WHEN rank = 1 THEN new_key ELSE signals.source_key END,
        deleted_at = CASE WHEN rank = 1 THEN deleted_at ELSE :now END
    FROM rekeyed WHERE signals.id = rekeyed.id AND is_moved
""")

# The pairs of a merged contact become pairs of its target, and keep a "Keep both" answer.
_MOVE_PAIRS = text(f"""{_WITH_MOVES}, replaced AS (
        UPDATE duplicate_pairs SET deleted_at = :now, version = :version
        WHERE user_id = :user_id AND deleted_at IS NULL
          AND (contact_id IN (SELECT contact_id FROM moves WHERE is_moved)
               OR other_contact_id IN (SELECT contact_id FROM moves WHERE is_moved))
        RETURNING *
    ), moved AS (
        SELECT coalesce(first.target_id, replaced.contact_id) AS first_id,
               coalesce(second.target_id, other_contact_id) AS second_id,
               reason, confidence, is_dismissed, import_id
        FROM replaced
        LEFT JOIN moves AS first ON first.contact_id = replaced.contact_id
        LEFT JOIN moves AS second ON second.contact_id = replaced.other_contact_id
    )
    INSERT INTO duplicate_pairs (
        contact_id, other_contact_id, reason, confidence, is_dismissed, import_id,
        id, user_id, version, created_at, updated_at
    )
    SELECT least(first_id, second_id), greatest(first_id, second_id), reason,
           confidence, is_dismissed, import_id, gen_random_uuid(), :user_id, :version, :now, :now
    FROM moved WHERE first_id <> second_id ORDER BY is_dismissed DESC
    ON CONFLICT DO NOTHING
""")

# Keeps every chain of merges one step long.
_REDIRECT_TOMBSTONES = text(f"""{_WITH_MOVES}
    UPDATE contacts SET merged_into_id = target_id, version = :version FROM moves
    WHERE user_id = :user_id AND merged_into_id = contact_id AND is_moved
""")


def move_child_rows(write: WriteContext, target_ids: Mapping[UUID, UUID]) -> None:
    """Repoint every table that references contacts, including tables added later."""
    moves = {**target_ids, **{target_id: target_id for target_id in target_ids.values()}}
    parameters = {"contact_ids": list(moves), "target_ids": list(moves.values())}
    for statement in (
        _MERGE_SHARED_TAG_LINKS,
        _DELETE_SHARED_SHORTLIST_ITEMS,
        _REKEY_SIGNALS,
        _MOVE_PAIRS,
        _REDIRECT_TOMBSTONES,
    ):
        write.execute(statement, parameters)
    for table in SQLModel.metadata.tables.values():
        if "contact_id" in table.c and table is not get_table(DuplicatePair):
            stamp = ", version = :version" if "version" in table.c else ""
            statement = text(f"""{_WITH_MOVES}
                UPDATE {table.name} AS child SET contact_id = target_id{stamp}
                FROM moves WHERE child.contact_id = moves.contact_id AND is_moved
            """)
            write.execute(statement, parameters)
