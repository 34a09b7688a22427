"""Add wins, each contact's referrer, and the dates of a user's pause."""

import sqlalchemy as sa
from alembic import op

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.create_table(
        "wins",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column(
            "contact_id",
            sa.Uuid(),
            sa.ForeignKey("contacts.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("won_on", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric()),
        sa.Column("currency", sa.String()),
    )
    op.create_index("ix_wins_user_id_version_id", "wins", ["user_id", "version", "id"])
    op.create_index("ix_wins_contact_id", "wins", ["contact_id"])
    op.create_index(
        "ix_wins_deleted_at",
        "wins",
        ["deleted_at"],
        postgresql_where=sa.text("deleted_at IS NOT NULL AND (text <> '' OR amount IS NOT NULL)"),
    )

    op.add_column("contacts", sa.Column("referred_by_contact_id", sa.Uuid()))
    op.create_index(
        "ix_contacts_referred",
        "contacts",
        ["user_id", "referred_by_contact_id"],
        postgresql_where=sa.text("referred_by_contact_id IS NOT NULL"),
    )

    op.add_column("users", sa.Column("paused_since", sa.Date()))
    op.add_column("users", sa.Column("paused_until", sa.Date()))
