"""Add the transcript that a phone uploads with a recording."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.add_column("voice_notes", sa.Column("device_transcript", sa.String()))
