"""Add a draft's purpose, facts and second contact, and the user's consent to a language model."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    for column in (
        sa.Column("purpose", sa.String()),
        sa.Column("other_contact_id", sa.Uuid()),
        sa.Column("introduction_step", sa.String()),
        sa.Column("topic", sa.String()),
        sa.Column("choices", JSONB(), nullable=False, server_default="{}"),
        sa.Column("input_hash", sa.String()),
        sa.Column("is_rewrite", sa.Boolean(), nullable=False, server_default=sa.false()),
        sa.Column("facts", JSONB(), nullable=False, server_default="[]"),
    ):
        op.add_column("drafts", column)
    op.create_index(
        "ix_drafts_other_contact_id",
        "drafts",
        ["other_contact_id"],
        postgresql_where=sa.text("other_contact_id IS NOT NULL"),
    )
    op.add_column("users", sa.Column("allowed_assistant_host", sa.String()))
