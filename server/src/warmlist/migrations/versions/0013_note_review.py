"""Add notes of touches, the text that a note's items came from, and the parts of an item."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"

ERASURE_INDEX = "ix_extractions_deleted_at"
NEEDS_ERASURE = """
    deleted_at IS NOT NULL
    AND (text <> '' OR source_text IS NOT NULL OR verb IS NOT NULL OR object IS NOT NULL)
"""


def upgrade() -> None:
    op.add_column(
        "voice_notes",
        sa.Column("is_touch_note", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    for name in ("extracted_text", "mentioned_location", "mentioned_birthday"):
        op.add_column("voice_notes", sa.Column(name, sa.String()))
    op.execute("UPDATE voice_notes SET extracted_text = transcript WHERE status = 'done'")

    op.add_column(
        "extractions", sa.Column("owner", sa.String(), nullable=False, server_default="user")
    )
    for name in ("source_text", "verb", "object"):
        op.add_column("extractions", sa.Column(name, sa.String()))
    op.drop_index(ERASURE_INDEX, "extractions")
    op.create_index(
        ERASURE_INDEX, "extractions", ["deleted_at"], postgresql_where=sa.text(NEEDS_ERASURE)
    )
