"""Add the import history, and the columns that matching and erasure keep on the server."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"

# An import of an earlier release recorded no replaced values, so it stays without `undoable_until`.
FILL_IMPORTS = """
    UPDATE imports SET
        started_at = progressed_at,
        applied_count = applied_count + created_count,
        latest_connected_on = network.latest_connected_on
    FROM (
        SELECT imports.id, max(connected_on) AS latest_connected_on
        FROM imports LEFT JOIN contacts ON import_id = imports.id AND kind = 'network'
        GROUP BY imports.id
    ) AS network
    WHERE imports.id = network.id
"""

# Two contacts from different imports with one full name and company, and no third like them.
RATE_PAIRS = """
    WITH pairs AS (
        SELECT * FROM duplicate_pairs WHERE deleted_at IS NULL AND NOT is_dismissed
    ), singly_paired AS (
        SELECT unnest(ARRAY[contact_id, other_contact_id]) AS id FROM pairs
        GROUP BY 1 HAVING count(*) = 1
    )
    UPDATE duplicate_pairs SET confidence = 'high'
    FROM contacts AS first, contacts AS second
    WHERE first.id = contact_id AND second.id = other_contact_id
      AND reason = 'same_name_and_company' AND first.name LIKE '% %'
      AND first.id IN (SELECT id FROM singly_paired) AND second.id IN (SELECT id FROM singly_paired)
      AND first.import_id IS DISTINCT FROM second.import_id
      AND (first.profile_url IS NULL OR second.profile_url IS NULL)
"""


def upgrade() -> None:
    op.add_column(
        "users",
        sa.Column(
            "match_key_secret", sa.Uuid(), server_default=sa.func.gen_random_uuid(), nullable=False
        ),
    )
    for name in ("alternate_profile_urls", "removed_key_hashes"):
        op.add_column(
            "contacts",
            sa.Column(name, postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        )
    for table_name in ("touches", "tags", "contact_tags", "duplicate_pairs"):
        op.add_column(table_name, sa.Column("import_id", sa.Uuid()))
    op.execute(RATE_PAIRS)
    _create_erasure_indexes()
    _extend_imports()
    _create_history_tables()


def _create_erasure_indexes() -> None:
    for table_name, has_text in (
        ("touches", "note IS NOT NULL OR shared_file_name IS NOT NULL"),
        ("follow_ups", "text <> ''"),
        ("extractions", "text <> ''"),
    ):
        op.create_index(
            f"ix_{table_name}_deleted_at",
            table_name,
            ["deleted_at"],
            postgresql_where=sa.text(f"deleted_at IS NOT NULL AND ({has_text})"),
        )


def _extend_imports() -> None:
    op.alter_column("imports", "merged_count", new_column_name="applied_count")
    op.add_column("imports", sa.Column("label", sa.String()))
    op.add_column("imports", sa.Column("latest_connected_on", sa.Date()))
    op.add_column("imports", sa.Column("undoable_until", sa.DateTime(timezone=True)))
    op.add_column("imports", sa.Column("undo_status", sa.String()))
    for name, column_type, initial_value in (
        ("started_at", sa.DateTime(timezone=True), "now"),
        ("is_older_export", sa.Boolean(), "false"),
        ("restorable_contact_count", sa.Integer(), "0"),
        ("removed_contact_count", sa.Integer(), "0"),
        ("kept_contact_count", sa.Integer(), "0"),
        ("restored_contact_count", sa.Integer(), "0"),
    ):
        op.add_column(
            "imports", sa.Column(name, column_type, server_default=initial_value, nullable=False)
        )
        op.alter_column("imports", name, server_default=None)
    op.execute(FILL_IMPORTS)


def _create_history_tables() -> None:
    op.create_table(
        "import_merges",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        _build_reference("import_id", "imports.id"),
        _build_reference("contact_id", "contacts.id"),
        sa.Column("imported_name", sa.String(), nullable=False),
        sa.Column("matched_by", sa.String(), nullable=False),
        sa.Column("title", sa.String()),
        sa.Column("company", sa.String()),
        sa.Column("previous_values", postgresql.JSONB(), nullable=False),
        sa.Column("written_values", postgresql.JSONB(), nullable=False),
    )
    op.create_table(
        "skipped_row_batches",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        _build_reference("import_id", "imports.id"),
        sa.Column("content", sa.LargeBinary(), nullable=False),
    )


def _build_reference(name: str, target: str) -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey(target, ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), foreign_key, nullable=False, index=True)
