"""Add a contact's nickname, location and about text, and the confidence of a duplicate pair."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    for name in ("nickname", "location", "about"):
        op.add_column("contacts", sa.Column(name, sa.String(), nullable=True))
    op.add_column(
        "duplicate_pairs",
        sa.Column("confidence", sa.String(), server_default="medium", nullable=False),
    )
