"""Add draft templates."""

import sqlalchemy as sa
from alembic import op

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    op.create_table(
        "draft_templates",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("subject", sa.String()),
        sa.Column("body", sa.String(), nullable=False),
    )
    op.create_index(
        "ix_draft_templates_user_id_version_id", "draft_templates", ["user_id", "version", "id"]
    )
    op.create_index(
        "ix_draft_templates_deleted_at",
        "draft_templates",
        ["deleted_at"],
        postgresql_where=sa.text("deleted_at IS NOT NULL AND (name <> '')"),
    )
