"""Link notes to the contacts that they cover, so that a meeting can have several notes."""

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"


def upgrade() -> None:
    op.create_table(
        "note_contacts",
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
            index=True,
        ),
        sa.Column("voice_note_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("met_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(
        "ix_note_contacts_user_id_version_id", "note_contacts", ["user_id", "version", "id"]
    )
    op.execute("""
        INSERT INTO note_contacts (
            id, created_at, updated_at, version, user_id, contact_id, voice_note_id, met_at
        )
        SELECT gen_random_uuid(), created_at, updated_at, version, user_id, contact_id,
               voice_note_id, at
        FROM touches WHERE voice_note_id IS NOT NULL AND deleted_at IS NULL
    """)
