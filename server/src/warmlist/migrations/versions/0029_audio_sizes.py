"""Add the size of a note's recording, for the account's limit."""

import sqlalchemy as sa
from alembic import op

revision = "0029"
down_revision = "0028"


def upgrade() -> None:
    op.add_column("voice_notes", sa.Column("audio_size_bytes", sa.Integer(), nullable=True))
