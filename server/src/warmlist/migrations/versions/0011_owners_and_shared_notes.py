"""Add the owner of a follow-up, and the voice note of a touch."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.add_column(
        "follow_ups", sa.Column("owner", sa.String(), nullable=False, server_default="user")
    )
    op.add_column("touches", sa.Column("voice_note_id", sa.Uuid()))
