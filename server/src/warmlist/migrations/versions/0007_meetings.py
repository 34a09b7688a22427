"""Add meetings, contact suggestions and calendar feeds."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    create_synced_table(
        "meetings",
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("contact_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_reviewed", sa.Boolean(), nullable=False),
        sa.Column("has_ended", sa.Boolean(), nullable=False),
        sa.Column("event_keys", postgresql.JSONB(), nullable=False),
        sa.Column("attendees_digest", sa.String(), nullable=False),
        sa.Column("import_id", sa.Uuid()),
    )
    op.create_index(
        "ix_meetings_pending",
        "meetings",
        ["user_id", "ends_at"],
        postgresql_where=sa.text("meetings.deleted_at IS NULL AND NOT meetings.has_ended"),
    )
    create_synced_table(
        "contact_suggestions",
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("meeting_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("meeting_count", sa.Integer(), nullable=False),
        sa.Column("last_met_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
        sa.Column("import_id", sa.Uuid()),
    )
    op.create_table(
        "calendar_feeds",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("key", sa.String(), primary_key=True),
        sa.Column("is_account", sa.Boolean(), nullable=False),
        sa.Column("import_id", sa.Uuid(), nullable=False),
    )
    op.add_column(
        "touches",
        sa.Column("meeting_id", sa.Uuid(), sa.ForeignKey("meetings.id", ondelete="SET NULL")),
    )
    op.create_index(
        "ix_touches_meeting_id",
        "touches",
        ["meeting_id"],
        postgresql_where=sa.text("meeting_id IS NOT NULL"),
    )
    add_counter("imports", "meeting_count")
    add_counter("imports", "touch_count")


def create_synced_table(table_name: str, *columns: sa.Column[Any]) -> None:
    op.create_table(
        table_name,
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        *columns,
    )
    op.create_index(f"ix_{table_name}_user_id_version_id", table_name, ["user_id", "version", "id"])


def add_counter(table_name: str, column_name: str) -> None:
    op.add_column(
        table_name, sa.Column(column_name, sa.Integer(), nullable=False, server_default="0")
    )
