"""Add the revision number of a meeting's event."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.add_column(
        "meetings", sa.Column("sequence", sa.Integer(), nullable=False, server_default="0")
    )
    op.alter_column("meetings", "sequence", server_default=None)
